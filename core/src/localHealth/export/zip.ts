import { Reader, ZipReader, configure, type Configuration, type FileEntry } from '@zip.js/zip.js';
import { ExportError } from './errors';
import { isClinicalName, readBytes, type ExportFile, type XmlSource } from './exportFile';

class FileSlices extends Reader<ExportFile> {
  private readonly file: ExportFile;

  constructor(file: ExportFile) {
    super(file);
    this.file = file;
    this.size = file.size;
  }

  override readUint8Array(start: number, length: number) {
    return readBytes(this.file, start, length);
  }
}

/** Takes the place of the platform's `DecompressionStream`. */
export const setInflater = (DecompressionStream: Configuration['DecompressionStream']): void =>
  configure({ DecompressionStream });

export async function isZip(file: ExportFile): Promise<boolean> {
  return String.fromCharCode(...(await readBytes(file, 0, 2))) === 'PK';
}

const sourceOf = (entry: FileEntry): XmlSource => ({
  size: entry.uncompressedSize,
  async stream(onBytes) {
    if (entry.encrypted) throw new ExportError('encrypted');
    await entry.getData(new WritableStream<Uint8Array>({ write: onBytes })).catch((error: unknown) => {
      throw error instanceof ExportError ? error : new ExportError('damagedZip');
    });
  },
});

/** The zip's XML files, likeliest first. The main file's name is localised, so only its content can tell. */
export async function xmlInZip(file: ExportFile): Promise<XmlSource[]> {
  const reader = new ZipReader(new FileSlices(file), { useWebWorkers: false, checkCrc32: true });
  const entries = await reader.getEntries().catch(() => {
    throw new ExportError('damagedZip');
  });
  return entries
    .filter((entry) => !entry.directory)
    .filter(({ filename }) => /\.xml$/i.test(filename) && !filename.includes('__MACOSX/'))
    .sort(
      (a, b) =>
        Number(isClinicalName(a.filename)) - Number(isClinicalName(b.filename)) ||
        b.uncompressedSize - a.uncompressedSize,
    )
    .map(sourceOf);
}
