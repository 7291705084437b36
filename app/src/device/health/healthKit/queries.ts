import type { Span } from '@health-trends/core/days';
import type { QuantitySample, Sample, SleepSample, SleepStage } from '@health-trends/core/model';
import { CategoryValueSleepAnalysis, type FilterForSamples } from '@kingstinct/react-native-healthkit/types';
import { KIT_QUANTITIES, MINDFUL, SLEEP, type HealthKit, type Quantity } from './library';
import { sampleOf } from './sources';

export const NO_LIMIT = 0;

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
  const { healthId, unit } = KIT_QUANTITIES[quantity];
  const samples = await kit.queryQuantitySamples(healthId, { limit, unit, filter, ascending: false });
  return samples.map((sample) => ({ ...sampleOf(sample), value: sample.quantity }));
}

export async function sleepSamples(kit: HealthKit, span: Span): Promise<SleepSample[]> {
  const samples = await kit.queryCategorySamples(SLEEP, { limit: NO_LIMIT, filter: overlapping(span) });
  return samples.flatMap((sample) => {
    const stage = STAGES.get(sample.value);
    return stage ? [{ ...sampleOf(sample), stage }] : [];
  });
}

export async function mindfulSessions(kit: HealthKit, span: Span): Promise<Sample[]> {
  const sessions = await kit.queryCategorySamples(MINDFUL, { limit: NO_LIMIT, filter: overlapping(span) });
  return sessions.map(sampleOf);
}
