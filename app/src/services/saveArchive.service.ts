import {
  createArchiveWriter,
  daysCsv,
  inParts,
  mealsCsv,
  type ArchiveWriter,
  type Diary,
} from '@health-trends/core/archive';
import type { Meal } from '@health-trends/core/meals';
import { sum } from '@health-trends/core/numbers';
import { selectRecords } from '@/data/archive/records.repo';
import { SAVED_TABLES, TABLE_NAMES, emptyRecords, photosOf, type Records } from '@/data/archive/savedTables';
import { contentsOf, type ArchiveContents } from './archiveContents';
import { ROWS_PER_PHOTO, trackProgress, type ArchiveTask } from './archiveProgress';
import type { Context } from './context';

export interface SavedArchive {
  contents: ArchiveContents;
  /** Rows and photos that could not be read, and photos for which there was no room. */
  leftOut: { entries: number; photos: number };
}

type Step = ReturnType<typeof trackProgress>;

const countRows = (records: Records) => sum(TABLE_NAMES.map((table) => records[table].length));

const newestPhotos = ({ meals, meal_drafts }: Records) =>
  photosOf([...meals, ...meal_drafts].sort((a, b) => Number(b.takenAt) - Number(a.takenAt)));

/** Leaves out a row that the app cannot read, since a restore would refuse the whole file for it. */
async function addRecords(archive: ArchiveWriter, stored: Records, step: Step): Promise<Records> {
  const records = emptyRecords();
  const meals: Meal[] = [];
  for (const table of TABLE_NAMES) {
    for (const part of inParts(stored[table])) {
      const readable = part.filter((row) => {
        const { success, data } = SAVED_TABLES[table].schema.safeParse(row);
        if (success && table === 'meals') meals.push(data as Meal);
        return success;
      });
      if (readable.length > 0) archive.addRows(table, readable);
      records[table].push(...readable);
      await step(part.length);
    }
  }
  archive.addText('meals.csv', mealsCsv(meals));
  return records;
}

/** Writes the zip, with one photo in memory at a time, and hands it to the share sheet. */
export async function saveArchive(
  { db, devices, settings }: Context,
  diary: Diary,
  task: ArchiveTask,
): Promise<SavedArchive> {
  const { archives, clock, files } = devices;
  const now = clock.now();
  const stored = await db.read(selectRecords);
  const step = trackProgress(task, countRows(stored) + newestPhotos(stored).length * ROWS_PER_PHOTO);

  const file = archives.create(`Health Trends ${clock.calendar().dateOf(now)}.zip`);
  try {
    const archive = createArchiveWriter(file.write, now);
    archive.addText('days.csv', daysCsv(diary));
    const records = await addRecords(archive, stored, step);
    const photos = newestPhotos(records);
    let savedPhotos = 0;
    for (const name of photos) {
      const jpeg = await files.read(name).catch(() => null);
      if (jpeg && archive.addPhoto(name, jpeg)) savedPhotos += 1;
      await step(ROWS_PER_PHOTO);
    }
    archive.end(settings());
    await step(0);
    task.onProgress(1);
    await file.share();
    return {
      contents: contentsOf(records, savedPhotos),
      leftOut: { entries: countRows(stored) - countRows(records), photos: photos.length - savedPhotos },
    };
  } finally {
    file.release();
  }
}
