import type { SQLiteDatabase } from 'expo-sqlite';
import { cachePathOf } from '@/device/files/cachePath';
import { healthCacheTables } from './schema/days.schema';

const FILE_NAME = 'health-days.db';

/** Health's figures may not be stored in iCloud, so their tables are in a file that no backup holds. */
export const attachCacheSql = (path = cachePathOf(FILE_NAME)): string =>
  `ATTACH '${path.replace(/'/g, "''")}' AS cache; ${healthCacheTables}`;

/** For when attaching has failed. */
export async function recoverCache(connection: SQLiteDatabase): Promise<void> {
  try {
    // A database that is opened again in one run gets the same connection, which has the cache already.
    await connection.execAsync(healthCacheTables);
  } catch {
    // Health can be read again, so a damaged cache or a full disk must not shut the user out of their meals.
    await connection.execAsync('DETACH cache').catch(() => undefined);
    await connection.execAsync(attachCacheSql(':memory:'));
  }
}
