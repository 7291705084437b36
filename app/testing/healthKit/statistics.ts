import { datesOf, readingOf, sampleSetOf } from '@health-trends/core/localHealth';
import { sum } from '@health-trends/core/numbers';
import {
  MINUTE_MS,
  addDays,
  dateOfDayNumber,
  dayNumber,
  type Calendar,
  type Instant,
} from '@health-trends/core/time';
import type {
  IntervalComponents,
  QueryStatisticsResponse,
  Source,
} from '@kingstinct/react-native-healthkit/types';
import type { HealthRecord } from './records';

export const sourcesOf = (records: readonly HealthRecord[]): Source[] => [
  ...new Map(records.map(({ sourceRevision: { source } }) => [source.bundleIdentifier, source])).values(),
];

/** A calendar whose dates are the query's buckets. A bucket of a day is one in the phone's present zone. */
export function bucketsOf(anchor: Instant, interval: IntervalComponents, phone: Calendar): Calendar {
  const { day, hour = 0, minute = 0 } = interval;
  const length = (hour * 60 + minute) * MINUTE_MS;
  if (day === 1 && length === 0 && phone.minuteOf(anchor) === 0) return phone;
  if (day || length === 0) throw new Error('These would be neither dates nor parts of a day.');
  return {
    ...phone,
    dateOf: (instant) => dateOfDayNumber(Math.floor((instant - anchor) / length)),
    startOf: (date) => anchor + dayNumber(date) * length,
  };
}

interface Query {
  calendar: Calendar;
  /** False where a filter other than dates makes every source count, as has been reported of the library. */
  isMerged: boolean;
  unit: string;
  factor: number;
}

/** One row for each bucket that the records touch, also outside the dates that they were filtered by. */
export function statisticsOf(records: readonly HealthRecord[], query: Query): QueryStatisticsResponse[] {
  const { calendar, isMerged, unit, factor } = query;
  const samples = sampleSetOf(records.flatMap(({ seed }) => seed ?? []));
  const dates = datesOf(samples, calendar);
  if (!dates) return [];
  const { steps, activeKcal } = readingOf(samples, dates, calendar);
  return [...steps, ...activeKcal].map(({ date, value, sources }) => {
    const startDate = new Date(calendar.startOf(date));
    const endDate = new Date(calendar.startOf(addDays(date, 1)));
    const ofDay = records.filter((record) => record.endDate >= startDate && record.startDate < endDate);
    const total = isMerged ? value : sum(ofDay.map((record) => record.value));
    const counted = ofDay.filter(({ seed }) => seed && sources.includes(seed.source));
    return {
      startDate,
      endDate,
      sumQuantity: { unit, quantity: total * factor },
      sources: sourcesOf(counted),
    };
  });
}
