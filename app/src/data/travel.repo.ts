import type { Stay } from '@health-trends/core/time';
import type { Sql } from './database';

export const selectStays = (sql: Sql): Promise<Stay[]> =>
  sql.getAllAsync<Stay>('SELECT since, zone FROM zone_stays ORDER BY since');

export async function replaceStays(sql: Sql, stays: readonly Stay[]): Promise<void> {
  await sql.execAsync('DELETE FROM zone_stays');
  await sql.runAsync(
    `INSERT INTO zone_stays (since, zone) SELECT value ->> 'since', value ->> 'zone' FROM json_each(?)`,
    [JSON.stringify(stays)],
  );
}
