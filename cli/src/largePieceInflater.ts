import { Duplex } from 'node:stream';
import { createGunzip, createInflateRaw } from 'node:zlib';

const PIECE_BYTES = 1 << 18;

/** Node's own `DecompressionStream` changes threads for every 16 kB, which takes as long as reading the XML. */
export class LargePieceInflater {
  static supportedFormats = ['gzip', 'deflate-raw'];
  readonly readable: ReadableStream;
  readonly writable: WritableStream;

  constructor(format?: string) {
    const create = format === 'gzip' ? createGunzip : createInflateRaw;
    const { readable, writable } = Duplex.toWeb(create({ chunkSize: PIECE_BYTES }));
    // Node's types and the DOM's each declare this one class.
    this.readable = readable as ReadableStream;
    this.writable = writable;
  }
}
