import { rm } from 'node:fs/promises';
import BetterSqlite from 'better-sqlite3';
import type { Sql } from '@/data/database';

let file = new BetterSqlite(':memory:');

/** The database as it lies on the phone. It outlives a restart of the app. */
export const databaseFile = () => file;

/** Takes a file's contents, or the path of a real one. */
export function replaceDatabaseFile(contents?: Buffer | string): void {
  file.close();
  file = new BetterSqlite(contents ?? ':memory:');
}

/** Rejects where there is no such file, as the library does. */
export const deleteDatabaseAsync = (name: string, folder = ''): Promise<void> => rm(`${folder}/${name}`);

/** expo-sqlite takes an array, an object with prefixed names or loose values, and turns booleans into numbers. */
function bound(params: unknown[]): unknown[] {
  const plain = (value: unknown) => (typeof value === 'boolean' ? Number(value) : value);
  const [first] = params;
  if (Array.isArray(first)) return first.map(plain);
  if (typeof first !== 'object' || first === null || first instanceof Uint8Array) return params.map(plain);
  return [Object.fromEntries(Object.entries(first).map(([name, value]) => [name.slice(1), plain(value)]))];
}

/** Stands in for expo-sqlite's native connection, and runs the real SQL. */
export async function openDatabaseAsync(): Promise<Sql> {
  const connection = file;
  // A killed process leaves its open transaction to be rolled back by the next one.
  if (connection.inTransaction) connection.exec('ROLLBACK');
  const prepare = <Row>(source: string) => connection.prepare<unknown[], Row>(source);
  return {
    execAsync: async (source) => void connection.exec(source),
    async runAsync(source: string, ...params: unknown[]) {
      const { changes, lastInsertRowid } = prepare(source).run(...bound(params));
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    getAllAsync: async <Row>(source: string, ...params: unknown[]) =>
      prepare<Row>(source).all(...bound(params)),
    getFirstAsync: async <Row>(source: string, ...params: unknown[]) =>
      prepare<Row>(source).get(...bound(params)) ?? null,
  };
}
