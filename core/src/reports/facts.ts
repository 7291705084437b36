import { recordedNumbersSchema, type ReportDay, type ReportInputs, type ReportUsual } from '../contract';
import { isKnown, mean, standardDeviation, sum } from '../numbers';
import type { Reading } from '../scores';
import { ALL_MEASURES, type Measure } from './measures';

export const MIN_REPORT_DAYS = 3;

export type { Reading };

export interface MeasureFacts {
  /** Those that count, oldest first. */
  readings: Reading[];
  average: number;
  /** Of equals, the latest. */
  lowest: Reading;
  highest: Reading;
  latest: Reading;
  /** How many values do not count. */
  leftOutCount: number;
  /** No value counts, so the readings are those that would have been left out. */
  isProvisional: boolean;
  usual: ReportUsual | null;
}

export interface ReportFacts extends ReportInputs {
  recordedDays: number;
  /** A measure without a reading is absent. */
  measures: Partial<Record<Measure, MeasureFacts>>;
}

const RECORDED_FIELDS = recordedNumbersSchema.keyof().options;

/** Zero workout minutes is what every empty day holds, so it is not data. Nor is a score. */
const hasData = (day: ReportDay): boolean =>
  RECORDED_FIELDS.some((field) => (field === 'workoutMinutes' ? Boolean(day[field]) : isKnown(day[field])));

export const countDaysWithData = (days: readonly ReportDay[]): number => days.filter(hasData).length;

export const hasEnoughDays = (days: readonly ReportDay[]): boolean =>
  countDaysWithData(days) >= MIN_REPORT_DAYS;

export const valuesOf = (readings: readonly Reading[]): number[] => readings.map(({ value }) => value);

/** The size, mean and spread of some values, or null without any. */
export function sampleOf(values: readonly number[]): ReportUsual | null {
  const average = mean(values);
  return average === null ? null : { mean: average, sd: standardDeviation(values) ?? 0, days: values.length };
}

function measureFacts(measure: Measure, { days, usual }: ReportInputs): MeasureFacts | null {
  const readingsIn = (some: readonly ReportDay[]) =>
    some.flatMap(({ date, [measure]: value }) => (isKnown(value) ? [{ date, value }] : []));
  const all = readingsIn(days);
  const counting = readingsIn(days.filter(({ leftOut }) => !leftOut?.includes(measure)));
  const readings = counting.length > 0 ? counting : all;
  const latest = readings.at(-1);
  if (!latest) return null;

  return {
    readings,
    average: sum(valuesOf(readings)) / readings.length,
    lowest: readings.reduce((low, reading) => (reading.value <= low.value ? reading : low)),
    highest: readings.reduce((high, reading) => (reading.value >= high.value ? reading : high)),
    latest,
    leftOutCount: all.length - readings.length,
    isProvisional: counting.length === 0,
    usual: usual?.[measure] ?? null,
  };
}

/** Unknown values are left out of every figure, never counted as zero. */
export function reportFacts(request: ReportInputs): ReportFacts {
  const inputs = { ...request, days: [...request.days].sort((a, b) => a.date.localeCompare(b.date)) };
  const measures: ReportFacts['measures'] = {};
  for (const measure of ALL_MEASURES) {
    const facts = measureFacts(measure, inputs);
    if (facts) measures[measure] = facts;
  }
  return { ...inputs, recordedDays: countDaysWithData(inputs.days), measures };
}
