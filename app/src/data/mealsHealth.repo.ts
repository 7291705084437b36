import { NUTRIENTS, type MealEntry, type Nutrient } from '@health-trends/core/model';
import * as z from 'zod';
import type { Sql } from './database';
import { healthMealRowSchema, jsonColumn } from './mealRows';
import { WITH_INTENT } from './meals.repo';

/** Where the list is damaged, Health may hold any of them. */
const heldSchema = jsonColumn(z.array(z.enum(NUTRIENTS))).catch([...NUTRIENTS]);

export type HealthMeal = z.infer<typeof healthMealRowSchema>;

/** What Health should hold. Null for a meal that is deleted, is not meant for Health, or has no totals to give. */
export async function mealForHealth(sql: Sql, id: string): Promise<HealthMeal | null> {
  const row = await sql.getFirstAsync(
    'SELECT * FROM meals WHERE id = ? AND deletedAt IS NULL AND isForHealth',
    [id],
  );
  return healthMealRowSchema.safeParse(row).data ?? null;
}

/** Null stands for every meal that was held back. */
export async function markForHealth(sql: Sql, id: string | null): Promise<void> {
  await sql.runAsync(
    `UPDATE meals SET isForHealth = 1, isHeldBack = 0, ${WITH_INTENT}
     WHERE deletedAt IS NULL AND ${id === null ? 'isHeldBack' : 'id = ?'}`,
    id === null ? [] : [id],
  );
}

export async function keepHeldBackLocal(sql: Sql): Promise<void> {
  await sql.runAsync('UPDATE meals SET isHeldBack = 0 WHERE isHeldBack AND deletedAt IS NULL');
}

/** Gives an intent to meals that were saved in part, and lack a nutrient that is allowed now. */
export async function reopenPartialMeals(sql: Sql, writable: Nutrient[]): Promise<void> {
  await sql.runAsync(
    `UPDATE meals SET isHealthPending = 1
     WHERE healthSync = 'saved' AND json_array_length(healthNutrients) < 4
       AND EXISTS (SELECT value FROM json_each(?) EXCEPT SELECT value FROM json_each(healthNutrients))`,
    [JSON.stringify(writable)],
  );
}

export async function pendingMealIds(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>('SELECT id FROM meals WHERE isHealthPending');
  return rows.map(({ id }) => id);
}

/** The nutrients of which Health may hold a sample of this meal. */
export async function heldNutrients(sql: Sql, id: string): Promise<Nutrient[]> {
  const row = await sql.getFirstAsync<{ held: string }>(
    'SELECT healthNutrients AS held FROM meals WHERE id = ?',
    [id],
  );
  return heldSchema.parse(row?.held ?? '[]');
}

/** Notes, before Health is touched, what it may hold afterwards. Returns the attempt's version. */
export async function beginAttempt(sql: Sql, id: string, mayHold: Nutrient[]): Promise<number> {
  const [row] = await sql.getAllAsync<{ healthVersion: number }>(
    'UPDATE meals SET healthVersion = healthVersion + 1, healthNutrients = ? WHERE id = ? RETURNING healthVersion',
    [JSON.stringify(mayHold), id],
  );
  return row?.healthVersion ?? 0;
}

export interface AttemptOutcome extends Pick<MealEntry, 'healthSync' | 'healthSampleIds'> {
  held: Nutrient[];
}

/** A meal that changed during the attempt has a newer version, and stays pending. */
export async function endAttempt(
  sql: Sql,
  id: string,
  version: number,
  outcome: AttemptOutcome,
): Promise<void> {
  const { healthSync, healthSampleIds, held } = outcome;
  await sql.runAsync(
    `UPDATE meals SET isHealthPending = ?, healthSync = ?, healthSampleIds = ?, healthNutrients = ?
     WHERE id = ? AND healthVersion = ?`,
    [healthSync === 'failed', healthSync, JSON.stringify(healthSampleIds), JSON.stringify(held), id, version],
  );
}

async function countMeals(sql: Sql, condition: string): Promise<number> {
  const row = await sql.getFirstAsync<{ count: number }>(
    `SELECT COUNT(*) AS count FROM meals WHERE ${condition}`,
  );
  return row?.count ?? 0;
}

/** Deleted meals whose samples Health would not give up. */
export const countStrandedMeals = (sql: Sql) =>
  countMeals(sql, `deletedAt IS NOT NULL AND healthSync = 'failed'`);

export const countHeldBackMeals = (sql: Sql) => countMeals(sql, 'isHeldBack AND deletedAt IS NULL');

export async function isHealthPending(sql: Sql, id: string): Promise<boolean> {
  return (await sql.getFirstAsync(`SELECT 1 FROM meals WHERE id = ? AND isHealthPending`, [id])) !== null;
}
