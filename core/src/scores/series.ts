import type { SourceKind } from '../model';
import { isKnown, sum } from '../numbers';
import { addDays, datesIn, rangeEnding, type DateRange, type LocalDate } from '../time';
import {
  countedReadings,
  countingRule,
  type CountedReadings,
  type LeftOutReason,
  type Reading,
} from './counting';
import { CARDIO_CAPACITY_DAYS } from './formulas';
import { METRICS, type MetricId } from './metrics';
import { movingMean } from './movingMean';
import { daysIn } from './scoreDays';
import type { ScoredDay } from './types';

const AVERAGE_DAYS = 7;

export interface SeriesPoint {
  date: LocalDate;
  /** Null is a gap. */
  value: number | null;
  /** The mean of the values that count among the 7 days ending here, also from before the window. */
  average: number | null;
  /** Why the value does not count. Such a point is drawn hollow. */
  leftOut: LeftOutReason | null;
}

export interface SeriesSummary extends Pick<CountedReadings, 'despite'> {
  min: number;
  max: number;
  average: number;
  /** The newest value that counts, and how many days do. */
  latest: Reading;
  days: number;
}

export interface Series {
  /** One for every date of the range. */
  points: SeriesPoint[];
  /** Null where the window has no value. */
  summary: SeriesSummary | null;
  sources: SourceKind[];
}

/** A metric's figures over a window, for every tile, chart, comparison and report. */
export function summaryOf(days: readonly ScoredDay[], id: MetricId, range: DateRange): SeriesSummary | null {
  const { readings, despite } = countedReadings(days, id, range);
  const values = readings.map((reading) => reading.value);
  const latest = readings[readings.length - 1];
  if (latest === undefined) return null;
  return {
    min: Math.min(...values),
    max: Math.max(...values),
    average: sum(values) / values.length,
    latest,
    days: values.length,
    despite,
  };
}

/** A metric over a range of dates, which may reach beyond `days`, the result of `scoreDays`. */
export function seriesOf(days: readonly ScoredDay[], id: MetricId, range: DateRange): Series {
  const { read, groups } = METRICS[id];
  const leftOutOn = countingRule(days, id, range);
  const lead = AVERAGE_DAYS - 1;
  const span = daysIn(days, { first: addDays(range.first, -lead), last: range.last });
  const counted = movingMean(AVERAGE_DAYS);
  const averages = span.map((day) => {
    counted.push(day && !leftOutOn(day) ? read(day) : null);
    return counted.mean;
  });

  const points = datesIn(range).map((date, index): SeriesPoint => {
    const day = span[lead + index];
    const value = day ? read(day) : null;
    return {
      date,
      value,
      average: averages[lead + index] ?? null,
      leftOut: day && value !== null ? leftOutOn(day) : null,
    };
  });
  const sources = span
    .slice(lead)
    .filter(isKnown)
    .filter((day) => read(day) !== null)
    .flatMap((day) => groups.flatMap((group) => day.metrics.sourcesByGroup[group] ?? []));
  return { points, summary: summaryOf(days, id, range), sources: [...new Set(sources)] };
}

export type CardioCapacity =
  | { kind: 'recent'; series: Series; readings: Reading[]; latest: Reading }
  | { kind: 'older'; latest: Reading }
  | { kind: 'none' };

/** VO2max readings are sparse, so this ignores the tier's window: the last 90 days, or else the latest one. */
export function cardioCapacityOf(days: readonly ScoredDay[], today: LocalDate): CardioCapacity {
  const range = rangeEnding(today, CARDIO_CAPACITY_DAYS);
  const series = seriesOf(days, 'vo2max', range);
  if (series.summary) {
    const { readings } = countedReadings(days, 'vo2max', range);
    return { kind: 'recent', series, readings, latest: series.summary.latest };
  }
  const latest = days.reduce<Reading | null>(
    (found, { date, metrics }) =>
      metrics.vo2max === null || date > today ? found : { date, value: metrics.vo2max },
    null,
  );
  return latest ? { kind: 'older', latest } : { kind: 'none' };
}
