import { distinctSources, type Span } from '@health-trends/core/days';
import type {
  DailyTotal,
  QuantitySample,
  SleepSample,
  SleepStage,
  WorkoutSample,
} from '@health-trends/core/model';
import { addDays, isInRange, type Calendar, type DateRange } from '@health-trends/core/time';
import { CategoryValueSleepAnalysis, type FilterForSamples } from '@kingstinct/react-native-healthkit/types';
import { QUANTITIES, SLEEP, type HealthKit, type Quantity } from './library';
import { sampleOf, type SourceKinds } from './sources';

const NO_LIMIT = 0;

const STAGES = new Map<number, SleepStage>([
  [CategoryValueSleepAnalysis.inBed, 'inBed'],
  [CategoryValueSleepAnalysis.asleepUnspecified, 'asleep'],
  [CategoryValueSleepAnalysis.awake, 'awake'],
  [CategoryValueSleepAnalysis.asleepCore, 'core'],
  [CategoryValueSleepAnalysis.asleepDeep, 'deep'],
  [CategoryValueSleepAnalysis.asleepREM, 'rem'],
]);

export const overlapping = ({ start, end }: Span) => ({
  date: { startDate: new Date(start), endDate: new Date(end) },
});

/** Newest first, so a limit keeps the newest. */
export async function quantitySamples(
  kit: HealthKit,
  quantity: Quantity,
  filter: FilterForSamples | undefined,
  limit = NO_LIMIT,
): Promise<QuantitySample[]> {
  const { id, unit } = QUANTITIES[quantity];
  const samples = await kit.queryQuantitySamples(id, { limit, unit, filter, ascending: false });
  return samples.map((sample) => ({ ...sampleOf(sample), value: sample.quantity }));
}

export async function sleepSamples(kit: HealthKit, span: Span): Promise<SleepSample[]> {
  const samples = await kit.queryCategorySamples(SLEEP, { limit: NO_LIMIT, filter: overlapping(span) });
  return samples.flatMap((sample) => {
    const stage = STAGES.get(sample.value);
    return stage ? [{ ...sampleOf(sample), stage }] : [];
  });
}

export async function workoutSamples(kit: HealthKit, span: Span): Promise<WorkoutSample[]> {
  const proxies = await kit.queryWorkoutSamples({ limit: NO_LIMIT, filter: overlapping(span) });
  try {
    return proxies.map((proxy) => {
      const workout = proxy.toJSON();
      return { ...sampleOf(workout), minutes: workout.duration.quantity / 60 };
    });
  } finally {
    proxies.forEach((proxy) => proxy.dispose());
  }
}

/** Health's own sums, which count a walk once when both the phone and the watch saw it. */
export async function dailyTotals(
  kit: HealthKit,
  sourceKinds: SourceKinds,
  quantity: 'steps' | 'activeKcal',
  range: DateRange,
  calendar: Calendar,
): Promise<DailyTotal[]> {
  const { id, unit } = QUANTITIES[quantity];
  const start = calendar.startOf(range.first);
  const end = calendar.startOf(addDays(range.last, 1));
  // Where the clocks skip midnight the date starts at 01:00, and so would every bucket anchored to it.
  const midnight = calendar.minuteOf(start) === 0 ? start : calendar.startOf(addDays(range.first, -1));
  // Any filter but the dates risks sums that are no longer merged.
  const options = { unit, filter: overlapping({ start, end }) };
  const rows = await kit.queryStatisticsCollectionForQuantity(
    id,
    ['cumulativeSum'],
    new Date(midnight),
    { day: 1 },
    options,
  );
  await sourceKinds.learn(
    quantity,
    rows.flatMap((row) => row.sources),
  );

  return rows.flatMap(({ startDate, endDate, sumQuantity, sources }) => {
    if (!startDate || !endDate || !sumQuantity) return [];
    // The middle stays on its date even if a clock change moves the bucket by an hour.
    const date = calendar.dateOf((startDate.getTime() + endDate.getTime()) / 2);
    if (!isInRange(date, range)) return [];
    return [{ date, value: sumQuantity.quantity, sources: distinctSources(sources.map(sourceKinds.kindOf)) }];
  });
}
