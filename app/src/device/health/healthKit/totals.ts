import { dayGrid, distinctSources, groupByDate, type GridDay } from '@health-trends/core/days';
import { QUANTITIES, type DailyTotal, type TotalId } from '@health-trends/core/model';
import { sum } from '@health-trends/core/numbers';
import {
  HOUR_MS,
  MINUTE_MS,
  QUARTER_HOUR_MS,
  addDays,
  type Calendar,
  type DateRange,
  type Instant,
} from '@health-trends/core/time';
import type { IntervalComponents } from '@kingstinct/react-native-healthkit/types';
import type { HealthKit } from './library';
import { overlapping } from './queries';
import type { SourceKinds } from './sources';

/** How Health is to divide time, so that each of its sums lies within one date of the grid. */
interface Buckets {
  grid: readonly GridDay[];
  start: Instant;
  end: Instant;
  anchor: Instant;
  interval: IntervalComponents;
}

/** Health's days are those of the phone's present zone. Dates lived in another are summed from parts of a day. */
export function bucketsFor(range: DateRange, lived: Calendar, phone: Calendar): Buckets {
  const grid = dayGrid(range, lived);
  const start = lived.startOf(range.first);
  const end = lived.startOf(addDays(range.last, 1));
  const isAsOnPhone =
    lived === phone ||
    dayGrid(range, phone).every(
      (day, index) => day.start === grid[index]?.start && day.end === grid[index].end,
    );
  if (isAsOnPhone) {
    // Where the clocks skip midnight the date starts at 01:00, and so would every bucket anchored to it.
    const anchor = phone.minuteOf(start) === 0 ? start : phone.startOf(addDays(range.first, -1));
    return { grid, start, end, anchor, interval: { day: 1 } };
  }
  const fits = (length: number) => grid.every((day) => (day.end - start) % length === 0);
  const length = [HOUR_MS, HOUR_MS / 2].find(fits) ?? QUARTER_HOUR_MS;
  return { grid, start, end, anchor: start, interval: { minute: length / MINUTE_MS } };
}

/** Health's own sums, which count a walk once when both the phone and the watch saw it. */
export async function dailyTotals(
  kit: HealthKit,
  sourceKinds: SourceKinds,
  quantity: TotalId,
  buckets: Buckets,
): Promise<DailyTotal[]> {
  const { healthId, unit } = QUANTITIES[quantity];
  const { grid, anchor, interval } = buckets;
  // Any filter but the dates risks sums that are no longer merged.
  const options = { unit, filter: overlapping(buckets) };
  const rows = await kit.queryStatisticsCollectionForQuantity(
    healthId,
    ['cumulativeSum'],
    new Date(anchor),
    interval,
    options,
  );
  await sourceKinds.learn(
    quantity,
    rows.flatMap((row) => row.sources),
  );

  const sums = rows.flatMap(({ startDate, endDate, sumQuantity, sources }) => {
    if (!startDate || !endDate || !sumQuantity) return [];
    // The middle stays on its date even if a clock change moves a day's bucket by an hour.
    return [{ middle: (startDate.getTime() + endDate.getTime()) / 2, value: sumQuantity.quantity, sources }];
  });
  const sumsOn = groupByDate(sums, grid, ({ middle }) => middle);
  return grid.flatMap(({ date }) => {
    const parts = sumsOn(date);
    if (parts.length === 0) return [];
    const sources = distinctSources(parts.flatMap((part) => part.sources.map(sourceKinds.kindOf)));
    return [{ date, value: sum(parts.map((part) => part.value)), sources }];
  });
}
