import {
  isClinicalName,
  readExport,
  setInflater,
  type ExportFile,
  type HealthExport,
} from '@health-trends/core/localHealth/export';
import { open, readdir, stat, type FileHandle } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { LargePieceInflater } from './largePieceInflater';
import { UsageError } from './usageError';

const UNZIPPED_FOLDER = 'apple_health_export';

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

/** The main file of an unzipped export. Its name depends on the phone's language, but the folder's does not. */
async function mainFileIn(folder: string): Promise<string> {
  const names = await readdir(folder).catch(refuse(folder));
  const [only, ...others] = names.filter((name) => /^[^.].*\.xml$/i.test(name) && !isClinicalName(name));
  if (others.length > 0)
    throw new UsageError(`${folder} holds several XML files: name the export among them.`);
  if (only) return join(folder, only);
  if (names.includes(UNZIPPED_FOLDER)) return mainFileIn(join(folder, UNZIPPED_FOLDER));
  throw new UsageError(`${folder} holds no export.xml: name export.zip, or the folder that it unzips to.`);
}

/** This project's npm scripts run in its root, and npm keeps the folder that the user typed in as INIT_CWD. */
const typedIn = ({ npm_package_name: project, INIT_CWD = '' } = process.env) =>
  project === 'health-trends' ? INIT_CWD : '';

/** The full path of the export that the user named. */
export async function findExport(typedPath: string): Promise<string> {
  const path = resolve(typedIn(), typedPath);
  const found = await stat(path).catch(refuse(path));
  if (found.isDirectory()) return mainFileIn(path);
  if (found.isFile()) return path;
  throw new UsageError(`${path} is a pipe or a device: save the export to a file first.`);
}

export async function readExportAt(typedPath: string): Promise<HealthExport> {
  setInflater(LargePieceInflater);
  const path = await findExport(typedPath);
  const handle = await open(path).catch(refuse(path));
  try {
    return await readExport(slicesOf(handle, (await handle.stat()).size));
  } finally {
    await handle.close();
  }
}
