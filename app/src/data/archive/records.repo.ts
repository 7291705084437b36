import { inParts, type Row } from '@health-trends/core/archive';
import type { Sql } from '../database';
import {
  SAVED_TABLES,
  TABLE_NAMES,
  emptyRecords,
  photosOf,
  type Records,
  type TableName,
} from './savedTables';

const selectFrom = (sql: Sql, table: TableName, columns: string) =>
  sql.getAllAsync<Row>(`SELECT ${columns} FROM ${table} WHERE ${SAVED_TABLES[table].where ?? 'true'}`);

export async function selectRecords(sql: Sql): Promise<Records> {
  const records = emptyRecords();
  for (const table of TABLE_NAMES) records[table] = await selectFrom(sql, table, '*');
  return records;
}

/** Those of the rows that the phone lacks, or holds in an older version. */
export async function newRows(sql: Sql, table: TableName, rows: readonly Row[]): Promise<Row[]> {
  if (rows.length === 0) return [];
  const { key, version } = SAVED_TABLES[table];
  const keyOf = (row: Row) => JSON.stringify(key.map((column) => row[column]));
  const stored = await selectFrom(sql, table, [...key, version ?? 'NULL'].join());
  const own = new Map(stored.map((row) => [keyOf(row), row]));
  return rows.filter((row) => {
    const rival = own.get(keyOf(row));
    return !rival || (version !== undefined && Number(row[version]) > Number(rival[version]));
  });
}

/** Column names come from the database and never from the file. One that the file lacks takes its default. */
export async function putRows(sql: Sql, table: TableName, rows: readonly Row[]): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const known = await sql.getAllAsync<{ name: string }>('SELECT name FROM pragma_table_info(?)', [table]);
  const columns = known.map(({ name }) => name).filter((name) => name in first);
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const part of inParts(rows)) {
    await sql.runAsync(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${part.map(() => placeholders).join()}
       ON CONFLICT DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
      part.flatMap((row) => columns.map((name) => row[name] ?? null)),
    );
  }
}

/** Deleted meals' too, since their files stay until they are purged. */
export const photosInUse = async (sql: Sql): Promise<Set<string>> =>
  new Set(
    photosOf(await sql.getAllAsync<Row>('SELECT photoUri FROM meals UNION SELECT photoUri FROM meal_drafts')),
  );
