import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { databaseFile, replaceDatabaseFile } from '../../testing/sqlite';
import { openDatabase } from './database';
import { healthSync, replaceDays, selectDays } from './days.repo';
import { emptyAllButPlan } from './erase.repo';
import { mealsSince } from './meals.repo';
import { MIGRATIONS } from './migrations';

let mockFolder;
jest.mock('@/device/files/cachePath', () => ({ cachePathOf: (name) => `${mockFolder}/${name}` }));

const TODAY = '2026-05-12';
const backedUp = () => join(mockFolder, 'health-trends.db');
const cache = () => join(mockFolder, 'health-days.db');
const holdsDays = (path) => readFileSync(path).includes('hrvMs');

/** A new process, on real files. */
function launch(migrations = MIGRATIONS) {
  replaceDatabaseFile(backedUp());
  return openDatabase(migrations);
}

const stored = (db) =>
  db.read(async (sql) => ({
    days: await selectDays(sql, { first: '', last: TODAY }),
    sync: await healthSync(sql),
    meals: (await mealsSince(sql, '')).map(({ name }) => name),
  }));

const MEALS = ['Banana', 'Salmon with rice'];

beforeEach(() => {
  mockFolder = mkdtempSync(join(tmpdir(), "Ann's database-"));
  copyFileSync(join(__dirname, '../../testing/releases/1.0.0/health-trends.db'), backedUp());
});

afterEach(() => {
  replaceDatabaseFile();
  rmSync(mockFolder, { recursive: true });
});

test('the days of release 1.0.0 move whole to the cache, and leave no trace in the file that is backed up', async () => {
  const released = await stored(await launch(MIGRATIONS.slice(0, 1)));
  expect([released.days.length, released.meals, holdsDays(backedUp())]).toEqual([21, MEALS, true]);

  // That release had no second file.
  rmSync(cache());
  released.sync.fullReadStamp = null;
  released.days.at(-1).isUnfinished = true;
  expect(await stored(await launch())).toEqual(released);
  expect(await stored(await launch())).toEqual(released);
  expect([holdsDays(backedUp()), holdsDays(cache())]).toEqual([false, true]);
});

test('a failed upgrade leaves the days where they were', async () => {
  const before = readFileSync(backedUp());
  await expect(launch([...MIGRATIONS, 'DROP TABLE missing;'])).rejects.toMatchObject({
    message: 'no such table: missing',
  });
  expect(readFileSync(backedUp()).equals(before)).toBe(true);
  expect((await stored(await launch())).days).toHaveLength(21);
});

test.each([
  ['missing, as on a new phone', () => rmSync(cache())],
  ['damaged', () => writeFileSync(cache(), 'not a database'.repeat(100))],
])('with a cache that is %s, the meals open and days can be stored again', async (_, spoil) => {
  const { days } = await stored(await launch());
  replaceDatabaseFile();
  spoil();

  const db = await launch();
  expect(await stored(db)).toEqual({ days: [], sync: null, meals: MEALS });
  await db.write((sql) => replaceDays(sql, { first: '', last: TODAY }, days, days[0].syncedAt));
  expect((await stored(db)).days).toHaveLength(21);
  expect(holdsDays(backedUp())).toBe(false);
});

test('opening again in one run keeps the cache', async () => {
  await launch();
  expect((await stored(await openDatabase())).days).toHaveLength(21);
  expect(databaseFile().pragma('database_list').at(-1).file).toMatch(/health-days\.db$/);
});

test('an erase overwrites the days in the cache', async () => {
  await (await launch()).write(emptyAllButPlan);
  expect(holdsDays(cache())).toBe(false);
});

const PAGE_BYTES = 4096;

/** Leaves a cache of several pages, and gives a copy of it for each of them, with that page zeroed. */
async function cachesWithOneZeroedPage() {
  await launch();
  replaceDatabaseFile();
  const whole = readFileSync(cache());
  return Array.from({ length: whole.length / PAGE_BYTES }, (_, page) =>
    Buffer.from(whole).fill(0, page * PAGE_BYTES, (page + 1) * PAGE_BYTES),
  );
}

test.each(['before', 'after'])(
  'no page zeroed %s opening hides the meals or stops an erase',
  async (when) => {
    const caches = await cachesWithOneZeroedPage();
    const main = readFileSync(backedUp());
    const { days } = await stored(await launch());
    expect(caches.length).toBeGreaterThan(4);

    async function launchWith(damaged) {
      replaceDatabaseFile();
      writeFileSync(backedUp(), main);
      if (when === 'before') writeFileSync(cache(), damaged);
      const db = await launch();
      if (when === 'after') writeFileSync(cache(), damaged);
      databaseFile().pragma('shrink_memory');
      return db;
    }

    for (const damaged of caches) {
      await (await launchWith(damaged)).write(emptyAllButPlan);
      expect(holdsDays(cache())).toBe(false);

      const db = await launchWith(damaged);
      expect((await stored(db)).meals).toEqual(MEALS);
      await db.write((sql) => replaceDays(sql, { first: '', last: TODAY }, days, days[0].syncedAt));
      expect((await stored(await launch())).days).toHaveLength(21);
    }
  },
);

test('a cache from a newer version is started afresh', async () => {
  await launch();
  databaseFile().pragma('cache.user_version = 999');
  expect(await stored(await launch())).toEqual({ days: [], sync: null, meals: MEALS });
});
