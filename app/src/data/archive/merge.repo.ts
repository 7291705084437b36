import { mergeStays } from '@health-trends/core/archive';
import type { Instant } from '@health-trends/core/time';
import type { Sql } from '../database';
import { replaceStays, selectStays } from '../travel.repo';
import { newRows, putRows } from './records.repo';
import { restoredMeal, type HealthTrace } from './restoredMeal';
import { TABLE_NAMES, emptyRecords, type Records } from './savedTables';

const ROW_BY_ROW = TABLE_NAMES.filter((table) => table !== 'zone_stays');

/** What a restore would store. A draft that has since become a meal is not new. */
export async function newRecords(sql: Sql, saved: Records): Promise<Records> {
  const records = emptyRecords();
  for (const table of ROW_BY_ROW) records[table] = await newRows(sql, table, saved[table]);
  const mealIds = new Set(
    (await sql.getAllAsync<{ id: unknown }>('SELECT id FROM meals')).map(({ id }) => id),
  );
  return { ...records, meal_drafts: records.meal_drafts.filter(({ id }) => !mealIds.has(id)) };
}

async function selectHealthTraces(sql: Sql): Promise<Map<string, HealthTrace>> {
  const rows = await sql.getAllAsync<HealthTrace & { id: string }>(
    'SELECT id, healthVersion, healthNutrients FROM meals',
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns the rows that were stored. Nothing of the phone's is lost to an older row. */
export async function mergeRecords(
  sql: Sql,
  saved: Records,
  savedAt: Instant,
  idsInHealth: ReadonlySet<string>,
): Promise<Records> {
  const records = await newRecords(sql, saved);
  const traces = await selectHealthTraces(sql);
  records.meals = records.meals.map((meal) =>
    restoredMeal(meal, idsInHealth.has(String(meal.id)), traces.get(String(meal.id))),
  );
  for (const table of ROW_BY_ROW) await putRows(sql, table, records[table]);
  await sql.execAsync('DELETE FROM meal_drafts WHERE id IN (SELECT id FROM meals)');

  const stays = saved.zone_stays.map(({ since, zone }) => ({ since: Number(since), zone: String(zone) }));
  await replaceStays(sql, mergeStays(await selectStays(sql), stays, savedAt));
  return records;
}
