import { isKnown } from '../numbers';
import { METRICS, countingRule, daysIn, type MetricId, type ScoredDay } from '../scores';
import type { DateRange } from '../time';

/** One value for each of a run of consecutive dates. Null is a gap. */
export type Column = readonly (number | null)[];

/** One entry for each of a run of consecutive dates, of which some may lie outside the history. */
export type Run = readonly (ScoredDay | undefined)[];

export const columnOf = (run: Run, read: (day: ScoredDay) => number | null): Column =>
  run.map((day) => (day ? read(day) : null));

export const knownIn = (column: Column): number[] => column.filter(isKnown);

/** The range's days, blank where the metric does not count. `window` settles the usual kind of heart reading. */
export function countedDays(
  days: readonly ScoredDay[],
  metric: MetricId,
  range: DateRange,
  window = range,
): Run {
  const leftOutOn = countingRule(days, metric, window);
  return daysIn(days, range).map((day) => (day && leftOutOn(day) === null ? day : undefined));
}

export const countedColumn = (
  days: readonly ScoredDay[],
  metric: MetricId,
  range: DateRange,
  window = range,
): Column => columnOf(countedDays(days, metric, range, window), METRICS[metric].read);

export const totalLoadOf = ({ load, isUnfinished }: ScoredDay): number | null =>
  load.day && !isUnfinished ? load.day.total : null;
