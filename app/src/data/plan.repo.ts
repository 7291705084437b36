import { NO_ENTITLEMENT, type Counter, type Entitlement, type Usage } from '@health-trends/core/plan';
import { addDays, type LocalDate } from '@health-trends/core/time';
import * as z from 'zod';
import { subscriptionSchema } from '@/device/billing/billing.types';
import type { Sql } from './database';

// Each value falls back by itself, so a corrupt one costs no other.
const entitlementSchema = subscriptionSchema.extend({ lastVerifiedAt: z.number() }).catch(NO_ENTITLEMENT);
const lastReportSchema = z.iso.date().nullable().catch(null);
const useSchema = z.object({
  date: z.iso.date(),
  counter: z.enum(['photos', 'reports']),
  count: z.int().min(0),
});

/** Travel can take the date back while the app is open. */
const DAYS_BEHIND = 2;

async function readValue(sql: Sql, name: string): Promise<unknown> {
  const row = await sql.getFirstAsync<{ json: string }>(
    `SELECT json FROM plan_values WHERE name = ? AND typeof(json) = 'text' AND json_valid(json)`,
    [name],
  );
  return row && JSON.parse(row.json);
}

async function writeValue(sql: Sql, name: string, value: unknown): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO plan_values (name, json) VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}

export const readEntitlement = async (sql: Sql): Promise<Entitlement> =>
  entitlementSchema.parse(await readValue(sql, 'entitlement'));

export const writeEntitlement = (sql: Sql, entitlement: Entitlement): Promise<void> =>
  writeValue(sql, 'entitlement', entitlement);

export const writeLastReportOn = (sql: Sql, date: LocalDate | null): Promise<void> =>
  writeValue(sql, 'lastReportOn', date);

/** Older dates stay stored, and count again if the clock is set back to them. */
export async function readUsage(sql: Sql, today: LocalDate): Promise<Usage> {
  const rows = await sql.getAllAsync('SELECT date, counter, count FROM plan_uses WHERE date >= ?', [
    addDays(today, -DAYS_BEHIND),
  ]);
  const uses: Record<Counter, Record<LocalDate, number>> = { photos: {}, reports: {} };
  for (const row of rows) {
    const { data } = useSchema.safeParse(row);
    if (data) uses[data.counter][data.date] = data.count;
  }
  return { ...uses, lastReportOn: lastReportSchema.parse(await readValue(sql, 'lastReportOn')) };
}

export async function addUse(sql: Sql, counter: Counter, date: LocalDate): Promise<void> {
  // Counting on from the parsed value mends a corrupt one.
  const count = ((await readUsage(sql, date))[counter][date] ?? 0) + 1;
  await sql.runAsync('INSERT OR REPLACE INTO plan_uses (date, counter, count) VALUES (?, ?, ?)', [
    date,
    counter,
    count,
  ]);
  if (counter === 'reports') await writeLastReportOn(sql, date);
}
