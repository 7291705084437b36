import { buildDays, hasData } from '@health-trends/core/days';
import { emptyDay, type DailyMetrics, type QuantitySample } from '@health-trends/core/model';
import { addDays, type Calendar, type DateRange, type LocalDate } from '@health-trends/core/time';
import type { Sql } from '@/data/database';
import { healthSync, replaceDays, saveFullReadStamp, saveSync } from '@/data/days.repo';
import type { Context } from './context';
import { letScreenUpdate } from './letScreenUpdate';

/** A year, and the baseline of its first day. */
export const CACHED_DAYS = 400;

/** Days ago, from and up to. Health is read in slices, newest first, so that no step holds up the screen. */
type Slice = readonly [number, number];
/** Today's cards and their baselines. */
const RECENT: Slice = [0, 42];
/** The rest of the longest chart and its baselines. */
const CHARTED: Slice = [42, 126];
const OLDER: readonly Slice[] = [
  [126, 217],
  [217, 308],
  [308, CACHED_DAYS],
];

export const ALL_TIME: DateRange = { first: '0000-01-01', last: '9999-12-31' };

interface RefreshOptions {
  /** Cuts each date in the zone in which it was lived. */
  calendar: Calendar;
  /** Read the older days even where nothing suggests that they have changed. */
  isFull: boolean;
  /** Once this is aborted, nothing more is stored. */
  signal: AbortSignal;
  /** Called after each slice is stored, with its range if any value has changed. */
  onStored(changed: DateRange | null): Promise<void>;
}

/**
 * Changes when the older days are due: with the date, with the time zone (by a winter and a summer midnight),
 * and with their last VO2max, the one value of theirs that a screen shows.
 */
const stampOf = (today: LocalDate, calendar: Calendar, olderVo2max: QuantitySample | null) =>
  JSON.stringify([calendar.startOf(today), calendar.startOf(addDays(today, -182)), olderVo2max]);

/**
 * Re-reads whole days into the cache. Every day that a chart can show is read each time. Older days are read
 * once a day, after a change of time zone, on request, and when settled days turn out to have changed.
 */
async function readSlices({ db, devices }: Context, options: RefreshOptions): Promise<void> {
  const { health, clock } = devices;
  const { calendar, isFull, signal, onStored } = options;
  const now = clock.now();
  const today = calendar.dateOf(now);

  const rangeOf = ([from, to]: Slice) => ({ first: addDays(today, 1 - to), last: addDays(today, -from) });

  async function read(range: DateRange): Promise<DailyMetrics[]> {
    if (signal.aborted) return [];
    return buildDays(await health.read(range, calendar), range, calendar, now).filter(hasData);
  }

  async function store(
    range: DateRange,
    days: DailyMetrics[],
    also?: (sql: Sql, hasChanged: boolean) => unknown,
  ) {
    if (signal.aborted) return;
    const hasChanged = await db.write(async (sql) => {
      if (signal.aborted) return false;
      const hasChanged = await replaceDays(sql, range, days, now);
      await also?.(sql, hasChanged);
      return hasChanged;
    });
    if (!signal.aborted) await onStored(hasChanged ? range : null);
  }

  const [recentDays, lastHeartRateAt, olderVo2max] = await Promise.all([
    read(rangeOf(RECENT)),
    health.lastHeartRateAt(),
    health.lastVo2maxBefore(calendar.startOf(rangeOf(CHARTED).first)),
  ]);
  const stamp = stampOf(today, calendar, olderVo2max);
  // Days after today are left over from another time zone or a wrong clock.
  await store({ first: rangeOf(RECENT).first, last: ALL_TIME.last }, recentDays, async (sql) => {
    await saveSync(sql, now, lastHeartRateAt);
    // Storing what is due, and not only acting on it, lets the next refresh finish an interrupted one.
    if (isFull || (await healthSync(sql))?.fullReadStamp !== stamp) await saveFullReadStamp(sql, null);
  });

  await letScreenUpdate();
  await store(rangeOf(CHARTED), await read(rangeOf(CHARTED)), (sql, hasChanged) =>
    hasChanged ? saveFullReadStamp(sql, null) : undefined,
  );
  if (signal.aborted || (await db.read(healthSync))?.fullReadStamp === stamp) return;

  for (const range of OLDER.map(rangeOf)) {
    await letScreenUpdate();
    await store(range, await read(range));
  }

  // Of the time before, only the last VO2max is kept: Cardio Capacity shows it however old it is.
  const before = { first: ALL_TIME.first, last: addDays(today, -CACHED_DAYS) };
  const vo2max = await health.lastVo2maxBefore(calendar.startOf(addDays(before.last, 1)));
  const kept = vo2max ? [{ ...emptyDay(calendar.dateOf(vo2max.start), now), vo2max: vo2max.value }] : [];
  await store(before, kept, (sql) => saveFullReadStamp(sql, stamp));
}

export async function refreshDays(context: Context, options: RefreshOptions): Promise<void> {
  await readSlices(context, options);
  // A cache that was found damaged on the way has been replaced, and has lost the slices before.
  if (!options.signal.aborted && !(await context.db.read(healthSync))) await readSlices(context, options);
}
