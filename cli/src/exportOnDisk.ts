import { readExport, type ExportFile, type HealthExport } from '@health-trends/core/localHealth';
import { open, stat, type FileHandle } from 'node:fs/promises';
import { resolve } from 'node:path';
import { UsageError } from './usageError';

/** Not `fs.openAsBlob`, which gets the size of a file above 4 GB wrong in Node 20. */
const slicesOf = (handle: FileHandle, size: number): ExportFile => ({
  size,
  slice: (start, end) => ({
    async arrayBuffer() {
      const bytes = new Uint8Array(Math.max(0, end - start));
      const { bytesRead } = await handle.read(bytes, 0, bytes.length, start);
      return bytesRead === bytes.length ? bytes.buffer : bytes.buffer.slice(0, bytesRead);
    },
  }),
});

const refuse =
  (path: string) =>
  ({ code }: NodeJS.ErrnoException): never => {
    throw new UsageError(
      code === 'ENOENT' ? `There is no file at ${path}.` : `${path} cannot be opened (${code}).`,
    );
  };

/** The full path of the file that the user named. */
export async function findExport(typedPath: string): Promise<string> {
  // npm runs scripts in the project's root, and keeps the folder that the user typed in as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', typedPath);
  if ((await stat(path).catch(refuse(path))).isFile()) return path;
  throw new UsageError(`${path} is not a file: name export.zip, or the export.xml inside it.`);
}

export async function readExportAt(typedPath: string): Promise<HealthExport> {
  const path = await findExport(typedPath);
  const handle = await open(path).catch(refuse(path));
  try {
    return await readExport(slicesOf(handle, (await handle.stat()).size));
  } finally {
    await handle.close();
  }
}
