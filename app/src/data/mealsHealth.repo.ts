import { NUTRIENTS, type MealEntry, type Nutrient } from '@health-trends/core/model';
import * as z from 'zod';
import type { Sql } from './database';

const nutrientsSchema = z.array(z.enum(NUTRIENTS));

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
  return nutrientsSchema.parse(JSON.parse(row?.held ?? '[]'));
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

/** Deleted meals whose samples Health would not give up. */
export async function countStrandedMeals(sql: Sql): Promise<number> {
  const row = await sql.getFirstAsync<{ count: number }>(
    `SELECT COUNT(*) AS count FROM meals WHERE deletedAt IS NOT NULL AND healthSync = 'failed'`,
  );
  return row?.count ?? 0;
}
