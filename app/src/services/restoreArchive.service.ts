import {
  ArchiveError,
  openArchive,
  type ArchiveReader,
  type Manifest,
  type Row,
} from '@health-trends/core/archive';
import { sum } from '@health-trends/core/numbers';
import { mergeRecords, newRecords } from '@/data/archive/merge.repo';
import { photosInUse } from '@/data/archive/records.repo';
import { SAVED_TABLES, TABLE_NAMES, emptyRecords, photosOf, type Records } from '@/data/archive/savedTables';
import { contentsOf, type ArchiveContents } from './archiveContents';
import { ROWS_PER_PHOTO, trackProgress, type ArchiveTask } from './archiveProgress';
import type { Context } from './context';

export interface RestoredArchive extends Pick<Manifest, 'savedAt' | 'settings'> {
  added: ArchiveContents;
  /** Photos of the added meals that are not in the file. */
  missingPhotos: number;
  /** Added meals that were meant for Health, and that it does not hold. */
  mealsNotInHealth: number;
}

type Step = ReturnType<typeof trackProgress>;

async function readRecords(archive: ArchiveReader, step: Step): Promise<Records> {
  const records = emptyRecords();
  for (const table of TABLE_NAMES) {
    await archive.readRows(table, async (rows) => {
      if (!rows.every((row) => SAVED_TABLES[table].schema.safeParse(row).success))
        throw new ArchiveError('damaged');
      records[table].push(...rows);
      await step(rows.length);
    });
  }
  return records;
}

/** A meal is kept without its photo. A draft is nothing else. */
function withoutPhotos(records: Records, missing: ReadonlySet<unknown>): Records {
  const isMissing = ({ photoUri }: Row) => missing.has(photoUri);
  return {
    ...records,
    meals: records.meals.map((meal) => (isMissing(meal) ? { ...meal, photoUri: null } : meal)),
    meal_drafts: records.meal_drafts.filter((draft) => !isMissing(draft)),
  };
}

async function restore(
  { db, devices: { files, health } }: Context,
  archive: ArchiveReader,
  task: ArchiveTask,
): Promise<RestoredArchive> {
  const { rows, savedAt, settings } = archive.manifest;
  const step = trackProgress(task, sum(Object.values(rows)) + archive.photoCount * ROWS_PER_PHOTO);
  const saved = await readRecords(archive, step);
  const lacking = await db.read(async (sql) => {
    const { meals, meal_drafts } = await newRecords(sql, saved);
    const inUse = await photosInUse(sql);
    return photosOf([...meals, ...meal_drafts]).filter((name) => !inUse.has(name));
  });
  const missing = new Set(lacking.filter((name) => !archive.hasPhoto(name)));

  const copied: string[] = [];
  try {
    for (const name of lacking.filter(archive.hasPhoto)) {
      copied.push(name);
      await files.write(name, await archive.readPhoto(name));
      await step(ROWS_PER_PHOTO);
    }
    // Where Health cannot be asked, the meals count as not in it, which writes nothing.
    const idsInHealth = await health.savedEntryIds().catch(() => new Set<string>());
    await step(0);
    task.onProgress(1);
    const added = await db.write((sql) =>
      mergeRecords(sql, withoutPhotos(saved, missing), savedAt, idsInHealth),
    );
    return {
      savedAt,
      settings,
      added: contentsOf(added, copied.length),
      missingPhotos: missing.size,
      mealsNotInHealth: added.meals.filter(({ isHeldBack }) => isHeldBack).length,
    };
  } catch (error) {
    await Promise.allSettled(copied.map((name) => files.remove(name)));
    throw error;
  }
}

/**
 * Checks every record, copies the photos, and then merges in one transaction. Where it rejects, nothing has
 * changed. Null when the user picks no file.
 */
export async function restoreArchive(context: Context, task: ArchiveTask): Promise<RestoredArchive | null> {
  const file = await context.devices.archives.pick();
  if (!file) return null;
  try {
    task.onProgress(0);
    return await restore(context, await openArchive(file), task);
  } finally {
    file.release();
  }
}
