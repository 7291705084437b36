import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { attachCacheSql, despiteDamagedCache, recoverCache, upgradeCache } from './healthCache';
import { runInQueue } from './runInQueue';
import { MIGRATIONS } from './migrations';

export type Sql = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

/**
 * All work takes its turn in one queue, since a transaction does not keep other queries out.
 * Work must not call `read` or `write` itself: it would wait for its own turn to end.
 * It runs a second time if it finds the Health cache damaged.
 */
export interface Database {
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** One transaction: all of it is stored, or none. */
  write<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

const FILE_NAME = 'health-trends.db';

async function inTransaction<Result>(sql: Sql, work: (sql: Sql) => Promise<Result>): Promise<Result> {
  // Not IMMEDIATE, which would make every commit a slower one across both files.
  await sql.execAsync('BEGIN');
  try {
    const result = await work(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this second error would hide the cause.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Sql, migrations: readonly string[]): Promise<void> {
  const version =
    (await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > migrations.length) throw new Error('Your data was saved by a newer version of the app.');
  if (version === migrations.length) return;
  await inTransaction(sql, () =>
    sql.execAsync(`${migrations.slice(version).join('\n')}\nPRAGMA user_version = ${migrations.length};`),
  );
}

export async function openDatabase(migrations = MIGRATIONS): Promise<Database> {
  const connection = await openDatabaseAsync(FILE_NAME);
  // Deleted rows are overwritten, so erased health data does not linger in either file.
  await connection
    .execAsync(`PRAGMA secure_delete = ON; ${attachCacheSql()}`)
    .catch(() => recoverCache(connection));
  await despiteDamagedCache(connection, () => migrate(connection, migrations));
  await upgradeCache(connection);
  const enqueue = <Result>(work: () => Promise<Result>) =>
    runInQueue(connection, () => despiteDamagedCache(connection, work));
  return {
    read: (work) => enqueue(() => work(connection)),
    write: (work) => enqueue(() => inTransaction(connection, work)),
  };
}
