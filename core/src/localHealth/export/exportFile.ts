/** The part of `Blob` that the reader uses, so a browser's `File` fits as it is. */
export interface ExportFile {
  readonly size: number;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}

/** An XML document that can be streamed. */
export interface XmlSource {
  size: number;
  stream(onBytes: (bytes: Uint8Array) => void): Promise<void>;
}

/** The document that stands beside the main file, and holds none of the records that we read. */
export const isClinicalName = (name: string): boolean => /_cda\.xml$/i.test(name);

const READ_SIZE = 1 << 20;

export const readBytes = async (file: ExportFile, start: number, length: number) =>
  new Uint8Array(await file.slice(start, Math.min(start + length, file.size)).arrayBuffer());

export const plainXml = (file: ExportFile): XmlSource => ({
  size: file.size,
  async stream(onBytes) {
    const consume = async (bytes: Uint8Array) => onBytes(bytes);
    let bytes = await readBytes(file, 0, READ_SIZE);
    // The next piece is on its way from the disk while this one is parsed.
    for (let next = READ_SIZE; next < file.size; next += READ_SIZE) {
      [bytes] = await Promise.all([readBytes(file, next, READ_SIZE), consume(bytes)]);
    }
    onBytes(bytes);
  },
});
