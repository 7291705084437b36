import type { ReportDay } from '../contract';
import { isKnown, mean, standardDeviation, sum } from '../numbers';
import type { LocalDate } from '../time';
import { ALL_MEASURES, MEASURES, type Measure } from './measures';
import { hasData } from './reportDays';

export type Direction = 'up' | 'down' | 'steady';

export interface Reading {
  date: LocalDate;
  value: number;
}

/** The earlier half of the readings against the later half. */
export interface Trend {
  direction: Direction;
  earlier: number;
  later: number;
  /** The change as a multiple of the least noticeable one, so that measures can be ranked. */
  size: number;
}

export interface MeasureFacts {
  count: number;
  total: number;
  average: number;
  lowest: Reading;
  highest: Reading;
  latest: Reading;
  trend: Trend | null;
}

export interface ReportFacts {
  windowDays: number;
  recordedDays: number;
  /** A measure without a reading is absent. */
  measures: Partial<Record<Measure, MeasureFacts>>;
}

const MIN_READINGS_PER_HALF = 3;
/** With a dozen measures in a report, a lower bar would announce a change in most weeks of pure noise. */
const MIN_STANDARD_ERRORS = 3;

function trendOf(measure: Measure, values: number[]): Trend | null {
  const half = Math.floor(values.length / 2);
  const halves = [values.slice(0, half), values.slice(values.length - half)];
  const [earlier, later] = halves.map(mean);
  if (half < MIN_READINGS_PER_HALF || !isKnown(earlier) || !isKnown(later)) return null;

  const standardError = Math.sqrt(sum(halves.map((part) => (standardDeviation(part) ?? 0) ** 2 / half)));
  const change = Math.abs(later - earlier);
  const size = change / MEASURES[measure].noticeable;
  const isClear = size >= 1 && change >= MIN_STANDARD_ERRORS * standardError;
  return { direction: !isClear ? 'steady' : later > earlier ? 'up' : 'down', earlier, later, size };
}

function measureFacts(measure: Measure, days: readonly ReportDay[]): MeasureFacts | null {
  const isWorkout = measure === 'workoutMinutes';
  const readings = days.flatMap(({ date, [measure]: value }) =>
    isKnown(value) && !(isWorkout && value === 0) ? [{ date, value }] : [],
  );
  const latest = readings.at(-1);
  if (!latest) return null;

  const values = readings.map(({ value }) => value);
  return {
    count: values.length,
    total: sum(values),
    average: sum(values) / values.length,
    lowest: readings.reduce((low, reading) => (reading.value < low.value ? reading : low)),
    highest: readings.reduce((high, reading) => (reading.value > high.value ? reading : high)),
    latest,
    // Rest days are no workouts, but they do belong to the trend of workout time.
    trend: trendOf(measure, isWorkout ? days.map((day) => day.workoutMinutes).filter(isKnown) : values),
  };
}

/** Unknown values are left out of every figure, never counted as zero. */
export function reportFacts(days: readonly ReportDay[], windowDays: number): ReportFacts {
  const recorded = days.filter(hasData).sort((a, b) => a.date.localeCompare(b.date));
  const measures: ReportFacts['measures'] = {};
  for (const measure of ALL_MEASURES) {
    const facts = measureFacts(measure, recorded);
    if (facts) measures[measure] = facts;
  }
  return { windowDays, recordedDays: recorded.length, measures };
}
