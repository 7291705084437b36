import {
  NUTRIENTS,
  type DailyMetrics,
  type DailyTotal,
  type HealthReading,
  type QuantitySample,
  type SourceGroup,
  type SourceKind,
} from '../model';
import { isKnown, median, sum } from '../numbers';
import {
  DAY_MS,
  MINUTE_MS,
  addDays,
  daysBetween,
  type Calendar,
  type DateRange,
  type Instant,
  type LocalDate,
} from '../time';
import { dayGrid, groupByDate } from './dayGrid';
import { mainSleep, sessionsOf, type Night } from './nights';
import { distinctSources, sourcesOf } from './sources';
import { isCovered, type Span } from './spans';
import { withoutOverlaps } from './workouts';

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
const valuesOf = (samples: readonly QuantitySample[]) => samples.map((sample) => sample.value);
const totalOf = (samples: readonly QuantitySample[]) =>
  samples.length === 0 ? null : sum(valuesOf(samples));
const minutesOf = (ms: number | null | undefined) => (isKnown(ms) ? Math.round(ms / MINUTE_MS) : null);
const byDate = (totals: readonly DailyTotal[]) => new Map(totals.map((total) => [total.date, total]));

/** The last sample by one of its ends. Ties are settled too, so that the store's order never matters. */
const lastBy = (edge: keyof Span, samples: readonly QuantitySample[]): QuantitySample | undefined =>
  samples
    .slice()
    .sort((a, b) => b[edge] - a[edge] || b.end - a.end || b.start - a.start || b.value - a.value)[0];

function sourceFields(groups: [SourceGroup, SourceKind[] | undefined][]) {
  const sourcesByGroup: DailyMetrics['sourcesByGroup'] = {};
  for (const [group, kinds] of groups) if (kinds?.length) sourcesByGroup[group] = kinds;
  return { sources: distinctSources(Object.values(sourcesByGroup).flat()), sourcesByGroup };
}

function sleepFields(night: Night | undefined, date: LocalDate, calendar: Calendar) {
  const wallMinute = (instant: Instant) =>
    daysBetween(date, calendar.dateOf(instant)) * (DAY_MS / MINUTE_MS) + calendar.minuteOf(instant);
  return {
    sleepMinutes: minutesOf(night?.asleep),
    inBedMinutes: minutesOf(night?.inBed),
    sleepEfficiency: night?.efficiency ?? null,
    deepMinutes: minutesOf(night?.deep),
    isNightIncomplete: night?.isIncomplete ?? false,
    bedMinute: night?.sleepSpan ? wallMinute(night.sleepSpan.start) : null,
    wakeMinute: night?.sleepSpan ? wallMinute(night.sleepSpan.end) : null,
  };
}

/** One day for every date of the range, from a reading of its `readingSpan`. */
export function buildDays(
  reading: HealthReading,
  range: DateRange,
  calendar: Calendar,
  syncedAt: Instant,
): DailyMetrics[] {
  const grid = dayGrid(withMargin(range), calendar);
  const sessionsOn = groupByDate(sessionsOf(reading.sleep), grid, (session) => session.end);
  const nightOn = new Map(grid.map(({ date }) => [date, mainSleep(sessionsOn(date))]));
  // A night includes its last instant, which a grid's day does not.
  const nightGrid = [...nightOn].flatMap(([date, night]) =>
    night ? [{ date, start: night.start, end: night.end + 1 }] : [],
  );
  const nights = [...nightOn.values()].filter(isKnown);
  const nightHrvOn = groupByDate(reading.hrv, nightGrid, startOf);
  const daytimeHrv = reading.hrv.filter((sample) => !isCovered(sample.start, nights));
  const daytimeHrvOn = groupByDate(daytimeHrv, grid, startOf);
  const restingOn = groupByDate(reading.restingHr, grid, (sample) => (sample.start + sample.end) / 2);
  const vo2maxOn = groupByDate(reading.vo2max, grid, startOf);
  const workoutsOn = groupByDate(withoutOverlaps(reading.workouts), grid, startOf);
  const nutrientsOn = NUTRIENTS.map((nutrient) => groupByDate(reading.diet[nutrient], grid, startOf));
  const stepsOn = byDate(reading.steps);
  const energyOn = byDate(reading.activeKcal);

  return grid.slice(MARGIN_DAYS, -MARGIN_DAYS).map(({ date }): DailyMetrics => {
    const steps = stepsOn.get(date);
    const energy = energyOn.get(date);
    const night = nightOn.get(date);
    const nightHrv = nightHrvOn(date);
    const hrv = nightHrv.length > 0 ? nightHrv : daytimeHrvOn(date);
    const resting = lastBy('end', restingOn(date));
    const vo2max = lastBy('start', vo2maxOn(date));
    const workouts = workoutsOn(date);
    const [kcal = [], protein = [], carbs = [], fat = []] = nutrientsOn.map((samplesOn) => samplesOn(date));
    const food = [...kcal, ...protein, ...carbs, ...fat];
    const lastFood = lastBy('start', food);
    return {
      date,
      steps: steps ? Math.round(steps.value) : null,
      activeKcal: energy?.value ?? null,
      restingHr: resting?.value ?? null,
      hrvMs: median(valuesOf(hrv)),
      hrvTiming: hrv.length === 0 ? null : hrv === nightHrv ? 'night' : 'daytime',
      ...sleepFields(night, date, calendar),
      workoutMinutes: Math.round(sum(workouts.map((workout) => workout.minutes))),
      vo2max: vo2max?.value ?? null,
      dietKcal: totalOf(kcal),
      protein: totalOf(protein),
      carbs: totalOf(carbs),
      fat: totalOf(fat),
      lastMealMinute: lastFood ? calendar.minuteOf(lastFood.start) : null,
      ...sourceFields([
        ['steps', steps?.sources],
        ['activeKcal', energy?.sources],
        ['restingHr', resting && [resting.source]],
        ['hrv', sourcesOf(hrv)],
        ['sleep', night && sourcesOf(night.members)],
        ['workouts', sourcesOf(workouts)],
        ['vo2max', vo2max && [vo2max.source]],
        ['diet', sourcesOf(food)],
      ]),
      syncedAt,
    };
  });
}
