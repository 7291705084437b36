import { WorkoutActivityType, type WorkoutProxyTyped } from '@kingstinct/react-native-healthkit/types';
import type { FakeStore } from './fakeStore';
import { IDENTIFIERS, factorOf, type HealthRecord } from './records';

const activityOf = (sport?: string) =>
  Object.values(WorkoutActivityType).find(
    (type): type is WorkoutActivityType => typeof type === 'number' && WorkoutActivityType[type] === sport,
  ) ?? WorkoutActivityType.other;

const quantityOf = (amount: number | null | undefined, unit: string, factor = 1) =>
  typeof amount === 'number' ? { unit, quantity: amount * factor } : undefined;

/** A native object, which must be disposed of. Its statistics come with it, and cost no query. */
export function asWorkout(store: FakeStore, { value, seed, ...base }: HealthRecord): WorkoutProxyTyped {
  const details = seed?.type === 'workout' ? seed : undefined;
  const workout = {
    ...base,
    workoutActivityType: activityOf(details?.sport),
    duration: { unit: 's', quantity: value },
    totalEnergyBurned: quantityOf(details?.kcal, 'kcal'),
    totalDistance: quantityOf(details?.distanceKm, 'meters', 1000),
  };
  const unused = () => Promise.reject(new Error('The fake has no routes or plans.'));
  let isDisposed = false;
  function assertAlive() {
    if (isDisposed) throw new Error('The workout has been disposed of.');
  }
  store.undisposedWorkouts++;
  return {
    ...workout,
    name: 'WorkoutProxy',
    equals: () => false,
    toJSON() {
      assertAlive();
      return workout;
    },
    async getStatistic(type, unit) {
      assertAlive();
      if (type !== IDENTIFIERS.heartRate || store.deniedReads.has(type) || !details?.averageHr)
        return undefined;
      const inUnit = (rate?: number | null) => quantityOf(rate, unit ?? 'preferred', factorOf(type, unit));
      return {
        averageQuantity: inUnit(details.averageHr),
        maximumQuantity: inUnit(details.maxHr),
        sources: [],
      };
    },
    dispose() {
      isDisposed = true;
      store.undisposedWorkouts--;
    },
    saveWorkoutRoute: unused,
    getWorkoutPlan: unused,
    getWorkoutRoutes: unused,
    getAllStatistics: unused,
  };
}
