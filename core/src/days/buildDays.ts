import {
  LATEST_IDS,
  NUTRIENTS,
  PLAIN_IDS,
  TOTAL_IDS,
  recordOf,
  type DailyMetrics,
  type DailyTotal,
  type HealthReading,
  type PlainId,
} from '../model';
import { addDays, type Calendar, type DateRange, type Instant, type LocalDate } from '../time';
import { dayGrid, groupByDate, type GridDay } from './dayGrid';
import { sourceFields } from './daySources';
import { foodFields, sumFoodByApp } from './foodFields';
import { heartByDate } from './heartFields';
import { sleepByDate } from './sleepFields';
import { lastBy, type Span } from './spans';
import { countWorkouts, toDayWorkout, workoutFields } from './workouts';

/** The first date's night begins the evening before, and the next night claims the last evening's HRV. */
const MARGIN_DAYS = 2;

const withMargin = ({ first, last }: DateRange): DateRange => ({
  first: addDays(first, -MARGIN_DAYS),
  last: addDays(last, MARGIN_DAYS),
});

/** The time whose samples a store must read, by overlap, for the range's days to come out as in a longer read. */
export function readingSpan(range: DateRange, calendar: Calendar): Span {
  const { first, last } = withMargin(range);
  return { start: calendar.startOf(first), end: calendar.startOf(addDays(last, 1)) };
}

const startOf = (sample: Span) => sample.start;

type PlainValueOn = (date: LocalDate) => Omit<DailyTotal, 'date'> | undefined;

/** The quantities whose day is Health's total, or the last sample. */
const plainValuesOf = (reading: HealthReading, grid: readonly GridDay[]): Record<PlainId, PlainValueOn> => ({
  ...recordOf(TOTAL_IDS, (id): PlainValueOn => {
    const totals = new Map(reading[id].map((total) => [total.date, total]));
    return (date) => totals.get(date);
  }),
  ...recordOf(LATEST_IDS, (id): PlainValueOn => {
    const samplesOn = groupByDate(reading[id], grid, startOf);
    return (date) => {
      const last = lastBy('start', samplesOn(date));
      return last && { value: last.value, sources: [last.source] };
    };
  }),
});

/** One day for every date of the range, from a reading of its `readingSpan`. */
export function buildDays(
  reading: HealthReading,
  range: DateRange,
  calendar: Calendar,
  syncedAt: Instant,
): DailyMetrics[] {
  const grid = dayGrid(withMargin(range), calendar);
  const plainOn = plainValuesOf(reading, grid);
  const sleep = sleepByDate(reading.sleep, grid, calendar);
  const heartFieldsAt = heartByDate(reading, grid, sleep.nights);
  const workouts = reading.workouts.map((sample) => toDayWorkout(sample, calendar.minuteOf(sample.start)));
  const workoutsOn = groupByDate(countWorkouts(workouts), grid, startOf);
  const foodOn = recordOf(NUTRIENTS, (nutrient) => groupByDate(reading.diet[nutrient], grid, startOf));

  return grid.slice(MARGIN_DAYS, -MARGIN_DAYS).map(({ date, end }, offset): DailyMetrics => {
    const index = MARGIN_DAYS + offset;
    const plain = recordOf(PLAIN_IDS, (id) => plainOn[id](date));
    const day = {
      date,
      ...recordOf(PLAIN_IDS, (id) => plain[id]?.value ?? null),
      steps: plain.steps ? Math.round(plain.steps.value) : null,
      ...heartFieldsAt(index, date),
      ...sleep.fieldsAt(index, date),
      ...workoutFields(workoutsOn(date)),
      ...foodFields(sumFoodByApp((nutrient) => foodOn[nutrient](date), calendar)),
      isUnfinished: syncedAt < end,
      syncedAt,
    };
    const plainSources = recordOf(PLAIN_IDS, (id) => plain[id]?.sources ?? []);
    return Object.assign(day, sourceFields(day, plainSources));
  });
}
