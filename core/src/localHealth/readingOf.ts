import { buildDays, dayGrid, hasData, readingSpan } from '../days';
import {
  NUTRIENTS,
  TOTAL_IDS,
  VITAL_IDS,
  recordOf,
  type DailyMetrics,
  type HealthReading,
  type QuantitySample,
} from '../model';
import type { Calendar, DateRange, Instant } from '../time';
import { dailyTotals } from './dailyTotals';
import { SLEEP_STAGES, datesOf, type SampleSet, type TableType } from './sampleSet';
import { forEachRow } from './table';

/**
 * What Health would answer for the range: merged totals for its dates, and the samples of its `readingSpan`.
 * Samples that end after `until` do not exist yet.
 */
export function readingOf(
  { tables, workouts, sources }: SampleSet,
  range: DateRange,
  calendar: Calendar,
  until: Instant = Infinity,
): HealthReading {
  const grid = dayGrid(range, calendar);
  const span = readingSpan(range, calendar);

  const isRead = (start: Instant, end: Instant) => end >= span.start && start < span.end && end <= until;

  function samplesOf(type: TableType): QuantitySample[] {
    const found: QuantitySample[] = [];
    forEachRow(tables[type], (start, end, value, index) => {
      const source = sources[index];
      if (source && isRead(start, end)) found.push({ start, end, value, ...source });
    });
    return found;
  }

  return {
    ...recordOf(TOTAL_IDS, (id) => dailyTotals(tables[id], sources, grid, until)),
    ...recordOf(VITAL_IDS, samplesOf),
    sleep: samplesOf('sleep').map(({ value, ...sample }) => ({
      ...sample,
      stage: SLEEP_STAGES[value] ?? 'inBed',
    })),
    mindful: samplesOf('mindful').map(({ value, ...session }) => session),
    workouts: workouts.filter(({ start, end }) => isRead(start, end)),
    diet: recordOf(NUTRIENTS, samplesOf),
  };
}

/** The newest VO2max sample that starts before an instant. */
export function latestVo2max({ tables, sources }: SampleSet, before: Instant): QuantitySample | null {
  let latest: QuantitySample | null = null;
  forEachRow(tables.vo2max, (start, end, value, index) => {
    const source = sources[index];
    if (source && start < before) latest = { start, end, value, ...source };
  });
  return latest;
}

/** Every date from the first that has data to the last. */
export function daysOf(samples: SampleSet, calendar: Calendar, syncedAt: Instant): DailyMetrics[] {
  const range = datesOf(samples, calendar);
  if (range === null) return [];
  const days = buildDays(readingOf(samples, range, calendar), range, calendar, syncedAt);
  const known = days.map(hasData);
  return days.slice(known.indexOf(true), known.lastIndexOf(true) + 1);
}
