import { buf as crc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface ZipWriter {
  add(name: string, bytes: Bytes): void;
  end(): void;
}

/**
 * Hands each entry to `write` as it is added. Nothing is compressed: photos would not shrink, and deflating
 * takes the phone's JavaScript longer than all the rest.
 */
export function createZipWriter(write: (bytes: Bytes) => void): ZipWriter {
  const chunks: Bytes[] = [];
  // The library would pass an error of `write` back to this callback, so it is called outside.
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk as Bytes);
  });
  const flush = () => chunks.splice(0).forEach((chunk) => write(chunk));
  return {
    add(filename, bytes) {
      // The library's own entry classes have a slower checksum.
      const entry: ZipInputFile = { filename, size: bytes.length, crc: crc32(bytes), compression: 0 };
      zip.add(entry);
      entry.ondata?.(null, bytes, true);
      flush();
    },
    end() {
      zip.end();
      flush();
    },
  };
}
