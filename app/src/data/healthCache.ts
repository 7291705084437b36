import type { SQLiteDatabase } from 'expo-sqlite';
import { cachePathOf } from '@/device/files/cachePath';
import { healthCacheTables } from './schema/days.schema';

const FILE_NAME = 'health-days.db';

async function attach(connection: SQLiteDatabase, path: string): Promise<void> {
  await connection.runAsync('ATTACH ? AS cache', [path]);
  try {
    await connection.execAsync(healthCacheTables);
  } catch (error) {
    await connection.execAsync('DETACH cache');
    throw error;
  }
}

/** Health's figures may not be stored in iCloud, so their tables are in a file that no backup holds. */
export async function attachHealthCache(connection: SQLiteDatabase): Promise<void> {
  // A database that is opened again in one run gets the same connection.
  if (await connection.getFirstAsync(`SELECT 1 FROM pragma_database_list WHERE name = 'cache'`)) return;
  // Health can be read again, so a damaged cache or a full disk must not shut the user out of their meals.
  await attach(connection, cachePathOf(FILE_NAME)).catch(() => attach(connection, ':memory:'));
}
