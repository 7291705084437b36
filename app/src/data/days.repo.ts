import { dailyMetricsSchema, type DailyMetrics } from '@health-trends/core/model';
import type { DateRange, Instant } from '@health-trends/core/time';
import * as z from 'zod';
import type { Sql } from './database';

interface HealthSync {
  syncedAt: Instant;
  lastHeartRateAt: Instant | null;
  /** Stands for the date and time zone in which the whole span was last read. Null when that is due. */
  fullReadStamp: string | null;
}

/** In date order. A damaged row is left out, and a refresh replaces it. */
export async function selectDays(sql: Sql, { first, last }: DateRange): Promise<DailyMetrics[]> {
  const row = await sql.getFirstAsync<{ days: string }>(
    `SELECT json_group_array(json_set(metrics, '$.syncedAt', synced_at)) AS days
     FROM days WHERE date BETWEEN ? AND ? AND json_valid(metrics)`,
    [first, last],
  );
  return z
    .array(dailyMetricsSchema.nullable().catch(null))
    .parse(JSON.parse(row?.days ?? '[]'))
    .filter((day) => day !== null)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** Makes these the range's only days, and tells whether any value changed. */
export async function replaceDays(
  sql: Sql,
  { first, last }: DateRange,
  days: readonly DailyMetrics[],
  syncedAt: Instant,
): Promise<boolean> {
  const removed = await sql.runAsync(
    'DELETE FROM days WHERE date BETWEEN ? AND ? AND date NOT IN (SELECT value FROM json_each(?))',
    [first, last, JSON.stringify(days.map((day) => day.date))],
  );
  const written = await sql.runAsync(
    `INSERT INTO days (date, metrics, synced_at) SELECT value ->> 'date', value, ? FROM json_each(?) WHERE true
     ON CONFLICT (date) DO UPDATE SET metrics = excluded.metrics WHERE metrics != excluded.metrics`,
    [syncedAt, JSON.stringify(days.map(({ syncedAt, ...metrics }) => metrics))],
  );
  await sql.runAsync('UPDATE days SET synced_at = ? WHERE date BETWEEN ? AND ?', [syncedAt, first, last]);
  return removed.changes + written.changes > 0;
}

export const healthSync = (sql: Sql): Promise<HealthSync | null> =>
  sql.getFirstAsync<HealthSync>(
    `SELECT synced_at AS syncedAt, last_heart_rate_at AS lastHeartRateAt, full_read_stamp AS fullReadStamp
     FROM health_sync`,
  );

export async function saveSync(sql: Sql, syncedAt: Instant, lastHeartRateAt: Instant | null): Promise<void> {
  await sql.runAsync(
    `INSERT INTO health_sync (id, synced_at, last_heart_rate_at) VALUES (1, ?, ?)
     ON CONFLICT (id) DO UPDATE SET synced_at = excluded.synced_at, last_heart_rate_at = excluded.last_heart_rate_at`,
    [syncedAt, lastHeartRateAt],
  );
}

export async function saveFullReadStamp(sql: Sql, stamp: string | null): Promise<void> {
  await sql.runAsync('UPDATE health_sync SET full_read_stamp = ?', [stamp]);
}

export const clearDays = (sql: Sql): Promise<void> =>
  sql.execAsync('DELETE FROM days; DELETE FROM health_sync;');
