import * as z from 'zod';
import type { Sql } from './database';
import { readValue, writeValue } from './plan.repo';
import { PLAN_TABLES } from './schema/plan.schema';

const eraseOrderSchema = z.object({ installId: z.string(), removesHealthSamples: z.boolean() });

/** The part of an erase that lies outside the database, stored until it is done. */
export type EraseOrder = z.infer<typeof eraseOrderSchema>;

export const readEraseOrder = async (sql: Sql): Promise<EraseOrder | null> =>
  eraseOrderSchema.safeParse(await readValue(sql, 'eraseOrder')).data ?? null;

export const writeEraseOrder = (sql: Sql, order: EraseOrder | null): Promise<void> =>
  writeValue(sql, 'eraseOrder', order);

/** Asks SQLite for the tables of both files, so one that is added later is emptied too. */
export async function emptyAllButPlan(sql: Sql): Promise<void> {
  const tables = await sql.getAllAsync<{ schema: string; name: string }>(
    `SELECT schema, name FROM pragma_table_list
     WHERE type IN ('table', 'virtual') AND name NOT GLOB 'sqlite_*'`,
  );
  const deletes = tables
    .filter(({ name }) => !PLAN_TABLES.includes(name))
    .map(({ schema, name }) => `DELETE FROM ${schema}."${name.replace(/"/g, '""')}";`);
  await sql.execAsync(['PRAGMA defer_foreign_keys = ON;', ...deletes].join('\n'));
}
