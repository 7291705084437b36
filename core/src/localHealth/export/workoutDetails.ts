import { decode, type Attributes } from 'saxen';
import { QUANTITIES, type WorkoutStatistics } from '../../model';
import { isKnown, sum } from '../../numbers';
import { decimalOf } from './decimal';
import type { ExportElement } from './element';
import { HEART_RATE, factorTo } from './recordTypes';

const DISTANCE = 'HKQuantityTypeIdentifierDistance';

/** `HKWorkoutActivityTypeCrossTraining` is `crossTraining`, as HealthKit names it. */
const sportOf = (type = '') =>
  type.replace(/^HKWorkoutActivityType/, '').replace(/^./, (first) => first.toLowerCase()) || 'other';

/** Old exports have these as attributes, and new ones as children. An unreadable one is unknown. */
export function workoutDetailsOf(
  { attributes, statistics }: ExportElement,
  isCommaLocale: boolean,
): WorkoutStatistics & { sport: string } {
  function amountIn(wanted: string, text = '', unit = wanted): number | null {
    const amount = decimalOf(text, isCommaLocale) * (factorTo(wanted)(decode(unit)) ?? NaN);
    return amount > 0 && Number.isFinite(amount) ? amount : null;
  }
  const statisticOf = (wanted: string): Attributes => statistics.find(({ type }) => type === wanted) ?? {};
  const energy = statisticOf(QUANTITIES.activeKcal.healthId);
  const heart = statisticOf(HEART_RATE);
  // A triathlon has one distance for each sport.
  const distances = statistics
    .filter(({ type }) => type?.startsWith(DISTANCE))
    .map((distance) => amountIn('km', distance.sum, distance.unit))
    .filter(isKnown);

  return {
    sport: sportOf(attributes.workoutActivityType),
    kcal:
      amountIn('kcal', attributes.totalEnergyBurned, attributes.totalEnergyBurnedUnit) ??
      amountIn('kcal', energy.sum, energy.unit),
    distanceKm:
      amountIn('km', attributes.totalDistance, attributes.totalDistanceUnit) ?? (sum(distances) || null),
    averageHr: amountIn('count/min', heart.average, heart.unit),
    maxHr: amountIn('count/min', heart.maximum, heart.unit),
  };
}
