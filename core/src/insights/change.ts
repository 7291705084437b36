import type { WindowDays } from '../model';
import { quantile } from '../numbers';
import type { MetricId, ScoredDay } from '../scores';
import { rangeEnding, type LocalDate } from '../time';
import { countedColumn, knownIn, type Column } from './columns';
import { CHANGE, HISTORY_DAYS, USUAL_RANGE } from './rules';
import { differenceOf } from './statistics/difference';
import { byGroup } from './statistics/splits';

export interface UsualRange {
  low: number;
  high: number;
}

/** The range that holds the middle 80% of the last 90 days. Of heart readings, it takes the window's kind. */
export function usualRangeOf(
  days: readonly ScoredDay[],
  metric: MetricId,
  windowDays: number,
  today: LocalDate,
): UsualRange | null {
  const values = knownIn(
    countedColumn(days, metric, rangeEnding(today, HISTORY_DAYS), rangeEnding(today, windowDays)),
  );
  const tail = (1 - USUAL_RANGE.share) / 2;
  const [low, high] = [quantile(values, tail), quantile(values, 1 - tail)];
  return low === null || high === null || values.length < USUAL_RANGE.minDays ? null : { low, high };
}

export interface WindowAverage {
  average: number;
  days: number;
}

export interface ComparedWindows {
  status: 'higher' | 'lower' | 'steady';
  current: WindowAverage;
  previous: WindowAverage;
  difference: number;
  /** A difference up to this size is ordinary variation. */
  margin: number;
}

export type Change = ComparedWindows | { status: 'needsDays'; missingDays: number };

/** How many more days with a value it takes until both windows, and the history, have enough. */
function daysUntilComparable(column: Column, windowDays: WindowDays): number {
  const needed = Math.max(CHANGE.minDays, Math.ceil(CHANGE.minShare * windowDays));
  const { length } = column;
  const counts = [0];
  column.forEach((value, day) => counts.push((counts[day] ?? 0) + (value === null ? 0 : 1)));
  const countBefore = (day: number) => counts[day] ?? (counts[length] ?? 0) + day - length;
  const countIn = (end: number, days: number) => countBefore(end) - countBefore(end - days);
  const isEnough = (end: number) =>
    countIn(end, windowDays) >= needed &&
    countIn(end - windowDays, windowDays) >= needed &&
    countIn(end, length) >= CHANGE.minHistoryDays;

  let wait = 0;
  while (!isEnough(length + wait)) wait++;
  return wait;
}

/** The window that ends today against the one before it. Its average is the one that `summaryOf` gives. */
export function changeOf(
  days: readonly ScoredDay[],
  metric: MetricId,
  windowDays: WindowDays,
  today: LocalDate,
): Change {
  const length = Math.max(HISTORY_DAYS, 2 * windowDays);
  const column = countedColumn(days, metric, rangeEnding(today, length), rangeEnding(today, windowDays));
  const windows = column.map((_, day) =>
    day >= length - windowDays ? 1 : day >= length - 2 * windowDays ? 0 : null,
  );
  const [previous, current] = byGroup(column, windows);

  const missingDays = daysUntilComparable(column, windowDays);
  if (missingDays > 0) return { status: 'needsDays', missingDays };

  const { averages, difference, margin, standsOut } = differenceOf(column, windows, {
    falseAlarmRate: CHANGE.falseAlarmRate,
    allowsForWeekdays: true,
  });
  return {
    status: standsOut ? (difference > 0 ? 'higher' : 'lower') : 'steady',
    previous: { average: averages[0], days: previous.length },
    current: { average: averages[1], days: current.length },
    difference,
    margin,
  };
}
