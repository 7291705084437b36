import type { Sql } from './database';
import { PLAN_TABLES } from './schema/plan.schema';

export interface EraseOrder {
  installId: string;
  removesHealthSamples: boolean;
}

export async function readEraseOrder(sql: Sql): Promise<EraseOrder | null> {
  const row = await sql.getFirstAsync<{ installId: string; removesHealthSamples: number }>(
    'SELECT * FROM erase_order',
  );
  return row && { installId: row.installId, removesHealthSamples: row.removesHealthSamples === 1 };
}

export async function writeEraseOrder(sql: Sql, order: EraseOrder): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO erase_order VALUES (1, ?, ?)', [
    order.installId,
    order.removesHealthSamples,
  ]);
}

export const deleteEraseOrder = (sql: Sql): Promise<void> => sql.execAsync('DELETE FROM erase_order');

/** Asks SQLite for the tables of both files, so one that is added later is emptied too. */
export async function emptyAllButPlan(sql: Sql): Promise<void> {
  const tables = await sql.getAllAsync<{ schema: string; name: string }>(
    `SELECT schema, name FROM pragma_table_list
     WHERE schema IN ('main', 'cache') AND type IN ('table', 'virtual') AND name NOT GLOB 'sqlite_*'`,
  );
  const deletes = tables
    .filter(({ name }) => !PLAN_TABLES.includes(name))
    .map(({ schema, name }) => `DELETE FROM ${schema}."${name.replace(/"/g, '""')}";`);
  await sql.execAsync(['PRAGMA defer_foreign_keys = ON;', ...deletes].join('\n'));
}
