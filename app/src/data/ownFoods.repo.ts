import type { EatenFood, OwnFood } from '@health-trends/core/meals';
import * as z from 'zod';
import type { Sql } from './database';
import { jsonColumn, ownFoodRowSchema, readableRows, storedItemSchema } from './mealRows';

export const allOwnFoods = async (sql: Sql): Promise<OwnFood[]> =>
  readableRows(
    ownFoodRowSchema,
    await sql.getAllAsync('SELECT * FROM own_foods ORDER BY name COLLATE NOCASE'),
  );

/** Adds it, or replaces the one with its ID. */
export async function putOwnFood(
  sql: Sql,
  { id, kind, name, updatedAt, ...details }: OwnFood,
): Promise<void> {
  await sql.runAsync(
    'INSERT OR REPLACE INTO own_foods (id, kind, name, details, updatedAt) VALUES (?, ?, ?, ?, ?)',
    [id, kind, name, JSON.stringify(details), updatedAt],
  );
}

export async function deleteOwnFood(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM own_foods WHERE id = ?', [id]);
}

const eatenRowSchema = z.object({ item: jsonColumn(storedItemSchema), times: z.number() });

/** Each food of the newest meals as it was last eaten, the latest first. */
export async function eatenFoods(sql: Sql, mealCount: number): Promise<EatenFood[]> {
  // With MAX, SQLite takes the bare `value` from the row that holds the maximum.
  const rows = await sql.getAllAsync(
    `SELECT value AS item, COUNT(*) AS times, MAX(takenAt) AS lastAt
     FROM (SELECT items, takenAt FROM meals WHERE deletedAt IS NULL AND json_valid(items)
           ORDER BY date DESC, minute DESC LIMIT ?), json_each(items)
     WHERE type = 'object' GROUP BY lower(value ->> 'name') ORDER BY lastAt DESC`,
    [mealCount],
  );
  return readableRows(eatenRowSchema, rows);
}
