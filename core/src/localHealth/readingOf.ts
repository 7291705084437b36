import { buildDays, dayGrid, hasData, readingSpan } from '../days';
import type { DailyMetrics, HealthReading, QuantitySample } from '../model';
import type { Calendar, DateRange, Instant } from '../time';
import { dailyTotals } from './dailyTotals';
import { SLEEP_STAGES, datesOf, type SampleSet, type SampleType } from './sampleSet';
import { forEachRow } from './table';

/**
 * What Health would answer for the range: merged totals for its dates, and the samples of its `readingSpan`.
 * Samples that end after `until` do not exist yet.
 */
export function readingOf(
  { tables, sources }: SampleSet,
  range: DateRange,
  calendar: Calendar,
  until: Instant = Infinity,
): HealthReading {
  const grid = dayGrid(range, calendar);
  const span = readingSpan(range, calendar);

  function samplesOf(type: SampleType): QuantitySample[] {
    const found: QuantitySample[] = [];
    forEachRow(tables[type], (start, end, value, source) => {
      if (end >= span.start && start < span.end && end <= until) {
        found.push({ start, end, value, source: sources[source]?.kind ?? 'other' });
      }
    });
    return found;
  }

  return {
    steps: dailyTotals(tables.steps, sources, grid, until),
    activeKcal: dailyTotals(tables.activeKcal, sources, grid, until),
    restingHr: samplesOf('restingHr'),
    hrv: samplesOf('hrv'),
    vo2max: samplesOf('vo2max'),
    sleep: samplesOf('sleep').map(({ value, ...sample }) => ({
      ...sample,
      stage: SLEEP_STAGES[value] ?? 'inBed',
    })),
    workouts: samplesOf('workout').map(({ value, ...sample }) => ({ ...sample, minutes: value })),
    diet: {
      kcal: samplesOf('kcal'),
      protein: samplesOf('protein'),
      carbs: samplesOf('carbs'),
      fat: samplesOf('fat'),
    },
  };
}

/** The newest VO2max sample that starts before an instant. */
export function latestVo2max({ tables, sources }: SampleSet, before: Instant): QuantitySample | null {
  let latest: QuantitySample | null = null;
  forEachRow(tables.vo2max, (start, end, value, source) => {
    if (start < before) latest = { start, end, value, source: sources[source]?.kind ?? 'other' };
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
