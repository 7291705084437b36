import {
  columnOf,
  comparable,
  comparableDays,
  totalLoadOf,
  fullyLogged,
  type Column,
  type Run,
} from './columns';

export const OUTCOMES = ['hrv', 'restingHr', 'sleepMinutes', 'sleepEfficiency'] as const;
export const DRIVERS = [
  'load',
  'steps',
  'dietKcal',
  'protein',
  'lastMeal',
  'bedtime',
  'sleepMinutes',
] as const;

export type Outcome = (typeof OUTCOMES)[number];
export type Driver = (typeof DRIVERS)[number];

export interface Pair {
  driver: Driver;
  outcome: Outcome;
}

/**
 * A night's bedtime, duration and efficiency come from the same clock times: with the alarm fixed, a later
 * bedtime is a shorter night, and the same minutes awake are a larger share of it.
 */
const isLinkedByFormula = ({ driver, outcome }: Pair) =>
  (driver === 'bedtime' || driver === 'sleepMinutes') &&
  (outcome === 'sleepMinutes' || outcome === 'sleepEfficiency');

export const PAIRS: readonly Pair[] = DRIVERS.flatMap((driver) =>
  OUTCOMES.map((outcome) => ({ driver, outcome })),
).filter((pair) => !isLinkedByFormula(pair));

/** Each driver's value ahead of each morning. `eves` holds the day before each of `mornings`. */
export const driverColumns = (eves: Run, mornings: Run): Record<Driver, Column> => ({
  load: columnOf(eves, totalLoadOf),
  steps: comparable(eves, 'steps'),
  dietKcal: comparable(eves, 'dietKcal'),
  protein: comparable(eves, 'protein'),
  lastMeal: columnOf(fullyLogged(eves), (day) => day.metrics.lastMealMinute),
  bedtime: columnOf(comparableDays(mornings, 'sleepMinutes'), (day) => day.metrics.bedMinute),
  sleepMinutes: comparable(mornings, 'sleepMinutes'),
});
