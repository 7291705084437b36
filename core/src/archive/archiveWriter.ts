import { strToU8 } from 'fflate';
import type { Instant } from '../time';
import { ARCHIVE_FORMAT, manifestSchema, type Manifest, type Row } from './layout';
import { ARCHIVE_LIMITS } from './limits';
import { MANIFEST, photoPath, recordsPath } from './paths';
import type { Bytes } from './zip/zipFormat';
import { createZipWriter } from './zip/zipWriter';

export interface ArchiveWriter {
  addText(name: string, text: string): void;
  /** One part of a table. */
  addRows(table: string, rows: readonly Row[]): void;
  /** Tells whether there was room for it. */
  addPhoto(name: string, jpeg: Bytes): boolean;
  end(settings: Manifest['settings']): void;
}

export function createArchiveWriter(write: (bytes: Bytes) => void, savedAt: Instant): ArchiveWriter {
  const zip = createZipWriter(write, savedAt);
  const addText = (name: string, text: string) => zip.add(name, strToU8(text) as Bytes);
  const rowCounts: Record<string, number> = {};
  const partCounts: Record<string, number> = {};
  const photos = { count: 0, bytes: 0 };
  return {
    addText,
    addRows(table, rows) {
      const part = partCounts[table] ?? 0;
      addText(recordsPath(table, part), JSON.stringify(rows));
      partCounts[table] = part + 1;
      rowCounts[table] = (rowCounts[table] ?? 0) + rows.length;
    },
    addPhoto(name, jpeg) {
      photos.count += 1;
      photos.bytes += jpeg.length;
      const hasRoom = photos.count <= ARCHIVE_LIMITS.photos && photos.bytes <= ARCHIVE_LIMITS.photoBytes;
      if (hasRoom) zip.add(photoPath(name), jpeg);
      return hasRoom;
    },
    end(settings) {
      // Parsing drops the settings that stay on the phone.
      const manifest = manifestSchema.parse({ format: ARCHIVE_FORMAT, savedAt, settings, rows: rowCounts });
      addText(MANIFEST, JSON.stringify(manifest, null, 2));
      zip.end();
    },
  };
}
