import type { SourceKind } from '../model';
import { isKnown, mean } from '../numbers';
import { datesIn, daysBetween, rangeEnding, type DateRange, type LocalDate } from '../time';
import { CARDIO_CAPACITY_DAYS } from './formulas';
import { METRICS, type MetricId } from './metrics';
import { trailing } from './trailing';
import type { ScoredDay } from './types';

const AVERAGE_DAYS = 7;

export interface Reading {
  date: LocalDate;
  value: number;
}

export interface SeriesPoint {
  date: LocalDate;
  /** Null is a gap. */
  value: number | null;
  /** The mean of the finished values among the 7 days ending here, also from before the window. */
  average: number | null;
  /** Today's unfinished activity or nutrition. */
  isSoFar: boolean;
  /** An HRV reading that was not taken during the night. */
  isDaytime: boolean;
}

export interface SeriesSummary {
  min: number;
  max: number;
  average: number;
  /** The newest value that counts, and how many days do. */
  latest: Reading;
  days: number;
  /** Today's unfinished value is all there is. */
  isSoFar: boolean;
}

export interface Series {
  /** One for every date of the range. */
  points: SeriesPoint[];
  /** Null where the window has no value. */
  summary: SeriesSummary | null;
  sources: SourceKind[];
}

const readingsOf = (points: readonly SeriesPoint[]): Reading[] =>
  points.flatMap(({ date, value }) => (value === null ? [] : [{ date, value }]));

function summarise(points: readonly SeriesPoint[]): SeriesSummary | null {
  const finished = readingsOf(points.filter((point) => !point.isSoFar));
  const readings = finished.length > 0 ? finished : readingsOf(points);
  const values = readings.map((reading) => reading.value);
  const average = mean(values);
  const latest = readings[readings.length - 1];
  if (average === null || latest === undefined) return null;
  return {
    min: Math.min(...values),
    max: Math.max(...values),
    average,
    latest,
    days: values.length,
    isSoFar: finished.length === 0,
  };
}

/** A metric over a range of dates, which may reach beyond `days`, the result of `scoreDays`. */
export function seriesOf(
  days: readonly ScoredDay[],
  id: MetricId,
  range: DateRange,
  today: LocalDate,
): Series {
  const { read, groups, accrues } = METRICS[id];
  const dates = datesIn(range);
  const lead = AVERAGE_DAYS - 1;
  const start = days[0] ? daysBetween(days[0].date, range.first) - lead : 0;
  const span = Array.from({ length: lead + dates.length }, (_, index) => days[start + index]);
  const isUnfinished = (date: LocalDate) => accrues && date === today;
  const finished = span.map((day) => (day && !isUnfinished(day.date) ? read(day) : null));

  const points = dates.map((date, index): SeriesPoint => {
    const day = span[lead + index];
    const value = day ? read(day) : null;
    return {
      date,
      value,
      average: trailing(finished, lead + index, AVERAGE_DAYS).mean,
      isSoFar: value !== null && isUnfinished(date),
      isDaytime: id === 'hrv' && day?.metrics.hrvTiming === 'daytime',
    };
  });
  const sources = span
    .slice(lead)
    .filter(isKnown)
    .filter((day) => read(day) !== null)
    .flatMap((day) => groups.flatMap((group) => day.metrics.sourcesByGroup[group] ?? []));
  return { points, summary: summarise(points), sources: [...new Set(sources)] };
}

export type CardioCapacity =
  | { kind: 'recent'; series: Series; readings: Reading[]; latest: Reading }
  | { kind: 'older'; latest: Reading }
  | { kind: 'none' };

/** VO2max readings are sparse, so this ignores the tier's window: the last 90 days, or else the latest one. */
export function cardioCapacityOf(days: readonly ScoredDay[], today: LocalDate): CardioCapacity {
  const series = seriesOf(days, 'vo2max', rangeEnding(today, CARDIO_CAPACITY_DAYS), today);
  if (series.summary) {
    return { kind: 'recent', series, readings: readingsOf(series.points), latest: series.summary.latest };
  }
  const latest = days.reduce<Reading | null>(
    (found, { date, metrics }) =>
      metrics.vo2max === null || date > today ? found : { date, value: metrics.vo2max },
    null,
  );
  return latest ? { kind: 'older', latest } : { kind: 'none' };
}
