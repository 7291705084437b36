import type { Fingerprint } from '@health-trends/core/contract';
import { keptEstimateSchema, type KeptEstimate } from '@health-trends/core/learning';
import type { EarlierMeal } from '@health-trends/core/meals';
import type { FoodItem } from '@health-trends/core/model';
import type { Sql } from './database';
import { jsonColumn, storedItemsSchema } from './mealRows';

type MemoryRow = Pick<EarlierMeal, 'id' | 'name' | 'note' | 'date' | 'mealType'> &
  Record<'items' | 'estimate' | 'model' | 'fingerprint', string>;

const itemsColumn = jsonColumn(storedItemsSchema).catch([]);
const estimateColumn = jsonColumn(keptEstimateSchema).catch({ plain: [], offered: [] });

/** Most are only ever compared by fingerprint, so their JSON is read when it is asked for. */
function earlierMealFrom(row: MemoryRow): EarlierMeal {
  let items: FoodItem[] | undefined;
  let estimate: KeptEstimate | undefined;
  return {
    id: row.id,
    name: row.name,
    note: row.note,
    date: row.date,
    mealType: row.mealType,
    fingerprint: row.fingerprint ? { model: row.model, code: row.fingerprint } : null,
    get items() {
      return (items ??= itemsColumn.parse(row.items));
    },
    get estimate() {
      return (estimate ??= estimateColumn.parse(row.estimate));
    },
  };
}

/** Newest first. A deleted meal is forgotten at once, and its row goes when the meal's does. */
export async function rememberedMeals(sql: Sql, limit: number): Promise<EarlierMeal[]> {
  const rows = await sql.getAllAsync<MemoryRow>(
    `SELECT id, name, note, date, mealType, items, estimate, model, fingerprint
     FROM meal_memories JOIN meals ON id = mealId
     WHERE deletedAt IS NULL AND date(date) IS NOT NULL ORDER BY takenAt DESC, meals.rowid DESC LIMIT ?`,
    [limit],
  );
  return rows.map(earlierMealFrom);
}

export async function putMemory(
  sql: Sql,
  mealId: string,
  fingerprint: Fingerprint | undefined,
  estimate: KeptEstimate,
): Promise<void> {
  await sql.runAsync(
    'INSERT OR REPLACE INTO meal_memories (mealId, model, fingerprint, estimate) VALUES (?, ?, ?, ?)',
    [mealId, fingerprint?.model ?? '', fingerprint?.code ?? '', JSON.stringify(estimate)],
  );
}
