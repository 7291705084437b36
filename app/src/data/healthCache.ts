import { deleteDatabaseAsync } from 'expo-sqlite';
import { cachePathOf } from '@/device/files/cachePath';
import type { Sql } from './database';
import { CACHE_VERSION, healthCacheTables, markCacheOutdated } from './schema/days.schema';

const FILE_NAME = 'health-days.db';

const attachSql = (path: string) => `ATTACH '${path.replace(/'/g, "''")}' AS cache; ${healthCacheTables}`;

/** Health's figures may not be stored in iCloud, so their tables are in a file that no backup holds. */
export const attachCacheSql = (): string => attachSql(cachePathOf(FILE_NAME));

const ignore = () => undefined;

const isCacheWhole = (sql: Sql) =>
  sql.getFirstAsync<{ quick_check: string }>('PRAGMA cache.quick_check(1)').then(
    (row) => row?.quick_check === 'ok',
    () => false,
  );

/** Health can be read again, so nothing about its cache may shut the user out of their meals. */
async function replaceCache(sql: Sql): Promise<void> {
  const detach = () => sql.execAsync('DETACH cache').catch(ignore);
  const attach = (path: string) =>
    sql.execAsync(`${attachSql(path)} PRAGMA cache.user_version = ${CACHE_VERSION};`);
  const path = cachePathOf(FILE_NAME);
  const nameAt = path.lastIndexOf('/') + 1;

  await detach();
  await deleteDatabaseAsync(path.slice(nameAt), path.slice(0, nameAt) || undefined).catch(ignore);
  const isReplaced = await attach(path).then(
    () => isCacheWhole(sql),
    () => false,
  );
  if (isReplaced) return;
  // The disk is full, or the file cannot be deleted.
  await detach();
  await attach(':memory:');
}

/** For when attaching has failed. A database that is opened again in one run has its cache already. */
export const recoverCache = (sql: Sql): Promise<void> =>
  sql.execAsync(healthCacheTables).catch(() => replaceCache(sql));

/** An older version's days are shown until they have been read again. A newer one's are dropped. */
export async function upgradeCache(sql: Sql): Promise<void> {
  try {
    const row = await sql.getFirstAsync<{ user_version: number }>('PRAGMA cache.user_version');
    const version = row?.user_version ?? 0;
    if (version > CACHE_VERSION) await replaceCache(sql);
    else if (version < CACHE_VERSION)
      await sql.execAsync(`${markCacheOutdated} PRAGMA cache.user_version = ${CACHE_VERSION};`);
  } catch {
    await replaceCache(sql);
  }
}

/** The library's errors carry no code, and not always the cause, so each file is tried by itself. */
const isCacheToBlame = (sql: Sql) =>
  sql.execAsync('PRAGMA main.user_version').then(
    async () => !(await isCacheWhole(sql)),
    () => false,
  );

/** SQLite finds a damaged page only on reaching it. Work that fails so runs once more, on an empty cache. */
export async function despiteDamagedCache<Result>(sql: Sql, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (!(await isCacheToBlame(sql))) throw error;
    await replaceCache(sql);
    return work();
  }
}
