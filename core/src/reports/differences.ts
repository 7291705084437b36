import type { ReportUsual } from '../contract';
import { sampleOf, valuesOf, type MeasureFacts, type Reading } from './facts';
import { MEASURES, type Measure } from './measures';

export type Direction = 'up' | 'down' | 'steady';

export interface Difference {
  /** Steady where it is too small to notice, or could well be chance. */
  direction: Direction;
  from: number;
  to: number;
  amount: number;
  /** From 1 for a difference that is only just clear, so that measures can be ranked. */
  size: number;
}

const MIN_READINGS = 3;
/** With a dozen measures in a report, a lower bar would announce a change in most weeks of pure noise. */
const MIN_STANDARD_ERRORS = 3;

const sampleOfReadings = (readings: readonly Reading[]) => sampleOf(valuesOf(readings));

function differenceOf(measure: Measure, from: ReportUsual | null, to: ReportUsual | null): Difference | null {
  if (!from || !to || Math.min(from.days, to.days) < MIN_READINGS) return null;
  const amount = Math.abs(to.mean - from.mean);
  const standardError = Math.sqrt(from.sd ** 2 / from.days + to.sd ** 2 / to.days);
  const size = amount / Math.max(MEASURES[measure].noticeable, MIN_STANDARD_ERRORS * standardError);
  const direction = size < 1 ? 'steady' : to.mean > from.mean ? 'up' : 'down';
  return { direction, from: from.mean, to: to.mean, amount, size };
}

/** The later half of the readings against the earlier half. */
export function trendOf(measure: Measure, { readings }: MeasureFacts): Difference | null {
  const half = Math.floor(readings.length / 2);
  const [earlier, later] = [readings.slice(0, half), readings.slice(readings.length - half)];
  return differenceOf(measure, sampleOfReadings(earlier), sampleOfReadings(later));
}

export const changeFromUsual = (measure: Measure, facts: MeasureFacts): Difference | null =>
  facts.isProvisional ? null : differenceOf(measure, facts.usual, sampleOfReadings(facts.readings));

/** The readings that are picked, against the others. */
export const differenceOn = (
  measure: Measure,
  { readings }: MeasureFacts,
  isPicked: (reading: Reading) => boolean,
): Difference | null =>
  differenceOf(
    measure,
    sampleOfReadings(readings.filter((reading) => !isPicked(reading))),
    sampleOfReadings(readings.filter(isPicked)),
  );

export const isClear = (difference: Difference | null): difference is Difference =>
  difference !== null && difference.direction !== 'steady';
