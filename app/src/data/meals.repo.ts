import type { LoggedMeal, Meal } from '@health-trends/core/meals';
import { foodItemSchema, type LoggedDay } from '@health-trends/core/model';
import type { DateRange, Instant, LocalDate } from '@health-trends/core/time';
import * as z from 'zod';
import type { Sql } from './database';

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

const SELECT_MEALS = `SELECT ${DECIDED.join()}, isHealthPending, healthSync, healthSampleIds FROM meals`;

/** Part of every change to a row, so that no change is ever stored without its intent. */
const WITH_INTENT = `isHealthPending = 1, healthVersion = healthVersion + 1, healthSync = 'local'`;

type MealRow = Omit<LoggedMeal, 'items' | 'healthSampleIds' | 'isForHealth' | 'isHealthPending'> &
  Record<'items' | 'healthSampleIds', string> &
  Record<'isForHealth' | 'isHealthPending', number>;

const itemsSchema = z.array(foodItemSchema);
const idsSchema = z.array(z.string());

const mealFrom = (row: MealRow): LoggedMeal => ({
  ...row,
  items: itemsSchema.parse(JSON.parse(row.items)),
  healthSampleIds: idsSchema.parse(JSON.parse(row.healthSampleIds)),
  isForHealth: row.isForHealth === 1,
  isHealthPending: row.isHealthPending === 1,
});

/** Adds the meal, or replaces the one with its ID. */
export async function putMeal(sql: Sql, meal: Meal): Promise<void> {
  // Checked on the way in, so that no row can be stored that could not be read back.
  const row = { ...meal, items: JSON.stringify(itemsSchema.parse(meal.items)) };
  await sql.runAsync(
    `INSERT INTO meals (${DECIDED.join()}, isHealthPending) VALUES (${DECIDED.map(() => '?').join()}, 1)
     ON CONFLICT (id) DO UPDATE SET ${DECIDED.map((column) => `${column} = excluded.${column}`).join()},
       deletedAt = NULL, ${WITH_INTENT}`,
    DECIDED.map((column) => row[column]),
  );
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

export async function mealById(sql: Sql, id: string): Promise<LoggedMeal | null> {
  const row = await sql.getFirstAsync<MealRow>(`${SELECT_MEALS} WHERE id = ? AND deletedAt IS NULL`, [id]);
  return row && mealFrom(row);
}

/** Newest first. */
export async function mealsSince(sql: Sql, first: LocalDate): Promise<LoggedMeal[]> {
  const rows = await sql.getAllAsync<MealRow>(
    `${SELECT_MEALS} WHERE deletedAt IS NULL AND date >= ? ORDER BY date DESC, minute DESC, rowid DESC`,
    [first],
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
