import { daysIn, type ScoredDay } from '../scores';
import { knownTags, type TagsByDate } from '../tags';
import { datesIn, type DateRange } from '../time';
import { columnOf, countedColumn, countedDays, totalLoadOf, type Column } from './columns';

export const OUTCOMES = ['hrv', 'restingHr', 'sleepMinutes', 'sleepEfficiency'] as const;
const MEASURED_DRIVERS = [
  'load',
  'steps',
  'dietKcal',
  'protein',
  'lastMeal',
  'bedtime',
  'sleepMinutes',
] as const;

export type Outcome = (typeof OUTCOMES)[number];
export type MeasuredDriver = (typeof MEASURED_DRIVERS)[number];
export type TagDriver = `tag:${string}`;
export type Driver = MeasuredDriver | TagDriver;

export const isTagDriver = (driver: Driver): driver is TagDriver => driver.startsWith('tag:');
export const tagOfDriver = (driver: TagDriver): string => driver.slice('tag:'.length);

export interface Pair {
  driver: Driver;
  outcome: Outcome;
}

/**
 * A night's bedtime, duration and efficiency come from the same clock times: with the alarm fixed, a later
 * bedtime is a shorter night, and the same minutes awake are a larger share of it.
 */
export const isLinkedByFormula = ({ driver, outcome }: Pair): boolean =>
  (driver === 'bedtime' || driver === 'sleepMinutes') &&
  (outcome === 'sleepMinutes' || outcome === 'sleepEfficiency');

/** The pairs that are tried for everyone. Each tag in use adds one for each outcome. */
export const MEASURED_PAIRS: readonly (Pair & { driver: MeasuredDriver })[] = MEASURED_DRIVERS.flatMap(
  (driver) => OUTCOMES.map((outcome) => ({ driver, outcome })),
).filter((pair) => !isLinkedByFormula(pair));

export interface DriverColumn {
  driver: Driver;
  /** Its value ahead of each morning. */
  column: Column;
}

/** `eves` holds the day before each of `mornings`. */
export function measuredColumns(
  days: readonly ScoredDay[],
  eves: DateRange,
  mornings: DateRange,
): DriverColumn[] {
  const columns: Record<MeasuredDriver, Column> = {
    load: columnOf(daysIn(days, eves), totalLoadOf),
    steps: countedColumn(days, 'steps', eves),
    dietKcal: countedColumn(days, 'dietKcal', eves),
    protein: countedColumn(days, 'protein', eves),
    lastMeal: columnOf(countedDays(days, 'dietKcal', eves), (day) => day.metrics.lastMealMinute),
    bedtime: columnOf(countedDays(days, 'sleepMinutes', mornings), (day) => day.metrics.bedMinute),
    sleepMinutes: countedColumn(days, 'sleepMinutes', mornings),
  };
  return MEASURED_DRIVERS.map((driver) => ({ driver, column: columns[driver] }));
}

/** 1 or 0 for each tag used on `eves`. Before the user's first tag of any kind, an untagged day says nothing. */
export function tagColumns(tags: TagsByDate, eves: DateRange): DriverColumn[] {
  const [firstTagged = ''] = [...tags.keys()].sort();
  const dates = datesIn(eves);
  return knownTags(tags)
    .map((tag): DriverColumn => ({
      driver: `tag:${tag}`,
      column: dates.map((date) =>
        date < firstTagged ? null : Number(tags.get(date)?.includes(tag) ?? false),
      ),
    }))
    .filter(({ column }) => column.includes(1));
}
