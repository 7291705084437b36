import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { databaseFile, replaceDatabaseFile } from '../../testing/sqlite';
import { openDatabase } from './database';
import { healthSync, latestDays, replaceDays } from './days.repo';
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
    days: await latestDays(sql, TODAY, 400),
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
