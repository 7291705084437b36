import { strFromU8 } from 'fflate';
import * as z from 'zod';
import { ArchiveError } from './archiveError';
import { ARCHIVE_FORMAT, manifestSchema, type Manifest, type Row } from './layout';
import { ARCHIVE_LIMITS } from './limits';
import { MANIFEST, photoPath, recordsPath } from './paths';
import { listZipEntries, orDamaged, readZipEntry, type ZipEntry, type ZipFile } from './zip/zipReader';
import type { Bytes } from './zip/zipFormat';

/** Whatever is wrong with the file is an ArchiveError. */
export interface ArchiveReader {
  manifest: Manifest;
  photoCount: number;
  /** Hands over a table's rows part by part. */
  readRows(table: string, onPart: (rows: Row[]) => Promise<void>): Promise<void>;
  hasPhoto(name: string): boolean;
  readPhoto(name: string): Promise<Bytes>;
}

const isCell = (value: unknown) => value === null || typeof value === 'string' || typeof value === 'number';
const isRow = (value: unknown) =>
  typeof value === 'object' && value !== null && Object.values(value).every(isCell);
const rowsSchema = z.array(z.custom<Row>(isRow)).min(1);
const formatSchema = z.object({ format: z.number() });

/** By their paths from the manifest, since a file that was unzipped and zipped again has gained a folder. */
function entriesOfArchive(entries: ZipEntry[]): Map<string, ZipEntry> {
  const [manifest] = entries
    .filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST}`))
    .sort((a, b) => a.name.length - b.name.length);
  if (!manifest) throw new ArchiveError('foreign');
  const folder = manifest.name.slice(0, -MANIFEST.length);
  const inFolder = entries.filter(({ name }) => name.startsWith(folder));
  return new Map(inFolder.map((entry) => [entry.name.slice(folder.length), entry]));
}

export async function openArchive(file: ZipFile): Promise<ArchiveReader> {
  if (file.size > ARCHIVE_LIMITS.bytes) throw new ArchiveError('oversized');
  const entries = entriesOfArchive(await listZipEntries(file));
  const bytesIn = (folder: string) =>
    [...entries].reduce((sum, [path, { size }]) => sum + (path.startsWith(folder) ? size : 0), 0);
  if (bytesIn('') > ARCHIVE_LIMITS.bytes) throw new ArchiveError('oversized');
  if (bytesIn('records/') > ARCHIVE_LIMITS.recordBytes) throw new ArchiveError('overfull');

  async function read(path: string): Promise<Bytes> {
    const entry = entries.get(path);
    if (!entry) throw new ArchiveError('damaged');
    return readZipEntry(file, entry);
  }
  async function readJson(path: string): Promise<unknown> {
    const bytes = await read(path);
    return orDamaged((): unknown => JSON.parse(strFromU8(bytes)));
  }

  const json = await readJson(MANIFEST);
  if (orDamaged(() => formatSchema.parse(json)).format > ARCHIVE_FORMAT) throw new ArchiveError('newer');
  const manifest = orDamaged(() => manifestSchema.parse(json));

  return {
    manifest,
    photoCount: [...entries.keys()].filter((path) => path.startsWith(photoPath(''))).length,
    async readRows(table, onPart) {
      let left = manifest.rows[table] ?? 0;
      for (let part = 0; left > 0; part++) {
        const content = await readJson(recordsPath(table, part));
        const rows = orDamaged(() => rowsSchema.parse(content));
        left -= rows.length;
        await onPart(rows);
      }
    },
    hasPhoto: (name) => entries.has(photoPath(name)),
    readPhoto: (name) => read(photoPath(name)),
  };
}
