import type { Span } from '@health-trends/core/days';
import type { HealthType, WorkoutSample } from '@health-trends/core/model';
import { WorkoutActivityType, type WorkoutProxyTyped } from '@kingstinct/react-native-healthkit/types';
import { KIT_QUANTITIES, type HealthKit } from './library';
import { NO_LIMIT, overlapping } from './queries';
import { sampleOf } from './sources';

async function workoutOf(proxy: WorkoutProxyTyped, asked: readonly HealthType[]): Promise<WorkoutSample> {
  const workout = proxy.toJSON();
  // A workout carries its statistics with it, so this is no query.
  const statistic = async (type: 'heartRate' | 'activeKcal') =>
    asked.includes(type)
      ? proxy.getStatistic(KIT_QUANTITIES[type].healthId, KIT_QUANTITIES[type].unit)
      : undefined;
  const heart = await statistic('heartRate');
  const energy = workout.totalEnergyBurned ?? (await statistic('activeKcal'))?.sumQuantity;
  return {
    ...sampleOf(workout),
    sport: WorkoutActivityType[workout.workoutActivityType] ?? 'other',
    // The library gives these in seconds, kcal and metres.
    minutes: workout.duration.quantity / 60,
    kcal: energy?.quantity ?? null,
    distanceKm: workout.totalDistance ? workout.totalDistance.quantity / 1000 : null,
    averageHr: heart?.averageQuantity?.quantity ?? null,
    maxHr: heart?.maximumQuantity?.quantity ?? null,
  };
}

export async function workoutSamples(
  kit: HealthKit,
  span: Span,
  asked: readonly HealthType[],
): Promise<WorkoutSample[]> {
  const proxies = await kit.queryWorkoutSamples({ limit: NO_LIMIT, filter: overlapping(span) });
  return Promise.all(proxies.map((proxy) => workoutOf(proxy, asked).finally(() => proxy.dispose())));
}
