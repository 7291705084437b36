import type { LoggedMeal, Meal, UnreadableMeal } from '@health-trends/core/meals';
import type { LoggedDay } from '@health-trends/core/model';
import type { DateRange, Instant, LocalDate } from '@health-trends/core/time';
import type { Sql } from './database';
import { mealRowSchema, storedItemsSchema, unreadableMealRowSchema } from './mealRows';

const DECIDED = [
  'id',
  'takenAt',
  'date',
  'minute',
  'mealType',
  'name',
  'note',
  'photoUri',
  'items',
  'totalKcal',
  'protein',
  'carbs',
  'fat',
  'origin',
  'aiConfidence',
  'updatedAt',
  'isForHealth',
] as const satisfies (keyof Meal)[];

/** Part of every change to a row, so that no change is ever stored without its intent. */
export const WITH_INTENT = `isHealthPending = 1, healthVersion = healthVersion + 1, healthSync = 'local'`;

/** So that a row whose date is damaged is still found, and reported. */
const AFTER_ANY_TEXT = '\uffff';

const mealFrom = (row: unknown): LoggedMeal | UnreadableMeal =>
  mealRowSchema.safeParse(row).data ?? unreadableMealRowSchema.parse(row);

/** Adds the meal, or replaces the one with its ID. Only a new meal can become held back. */
export async function putMeal(sql: Sql, meal: Meal, isHeldBack = false): Promise<void> {
  // Checked on the way in, so that no row can be stored that could not be read back.
  const row = { ...meal, items: JSON.stringify(storedItemsSchema.parse(meal.items)) };
  await sql.runAsync(
    `INSERT INTO meals (${DECIDED.join()}, isHeldBack, isHealthPending)
     VALUES (${DECIDED.map(() => '?').join()}, ?, 1)
     ON CONFLICT (id) DO UPDATE SET ${DECIDED.map((column) => `${column} = excluded.${column}`).join()},
       isHeldBack = isHeldBack AND NOT excluded.isForHealth, deletedAt = NULL, ${WITH_INTENT}`,
    [...DECIDED.map((column) => row[column]), isHeldBack],
  );
}

export async function setMealAsset(sql: Sql, id: string, assetId: string): Promise<void> {
  await sql.runAsync('UPDATE meals SET assetId = ? WHERE id = ?', [assetId, id]);
}

/** Null brings the meal back. */
export async function setDeletedAt(sql: Sql, id: string, deletedAt: Instant | null): Promise<void> {
  await sql.runAsync(`UPDATE meals SET deletedAt = ?, ${WITH_INTENT} WHERE id = ?`, [deletedAt, id]);
}

/** Drops deleted meals that Health has let go of, and returns the photos that no meal shows any more. */
export async function purgeMeals(sql: Sql, deletedBefore: Instant): Promise<string[]> {
  const purged = await sql.getAllAsync<Pick<Meal, 'photoUri'>>(
    'DELETE FROM meals WHERE deletedAt < ? AND NOT isHealthPending RETURNING photoUri',
    [deletedBefore],
  );
  const unused = await sql.getAllAsync<{ name: string }>(
    `SELECT DISTINCT value AS name FROM json_each(?)
     WHERE value IS NOT NULL AND NOT EXISTS (SELECT 1 FROM meals WHERE photoUri = value)`,
    [JSON.stringify(purged.map(({ photoUri }) => photoUri))],
  );
  return unused.map(({ name }) => name);
}

/** Newest first. */
export async function mealsSince(
  sql: Sql,
  first: LocalDate,
  last: LocalDate = AFTER_ANY_TEXT,
): Promise<(LoggedMeal | UnreadableMeal)[]> {
  const rows = await sql.getAllAsync(
    `SELECT * FROM meals WHERE deletedAt IS NULL AND date BETWEEN ? AND ?
     ORDER BY date DESC, minute DESC, rowid DESC`,
    [first, last],
  );
  return rows.map(mealFrom);
}

export async function latestMealDates(sql: Sql, limit: number): Promise<LocalDate[]> {
  const rows = await sql.getAllAsync<{ date: LocalDate }>(
    'SELECT DISTINCT date FROM meals WHERE deletedAt IS NULL ORDER BY date DESC LIMIT ?',
    [limit],
  );
  return rows.map(({ date }) => date);
}

/** The log's sums for each date of the range that has a meal, oldest first. */
export const loggedDays = (sql: Sql, { first, last }: DateRange): Promise<LoggedDay[]> =>
  sql.getAllAsync<LoggedDay>(
    `SELECT date, ROUND(SUM(totalKcal), 2) AS kcal, ROUND(SUM(protein), 2) AS protein,
       ROUND(SUM(carbs), 2) AS carbs, ROUND(SUM(fat), 2) AS fat, MAX(minute) AS lastMealMinute
     FROM meals WHERE deletedAt IS NULL AND date BETWEEN ? AND ? GROUP BY date ORDER BY date`,
    [first, last],
  );
