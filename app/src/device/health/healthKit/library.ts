import type * as Library from '@kingstinct/react-native-healthkit';
import { NUTRIENTS } from '@health-trends/core/model';

/** The part of the library that the app calls. */
export type HealthKit = Pick<
  typeof Library,
  | 'authorizationStatusFor'
  | 'currentAppSource'
  | 'deleteObjects'
  | 'getEarliestAuthorizedSampleDates'
  | 'getRequestStatusForAuthorization'
  | 'isHealthDataAvailable'
  | 'isProtectedDataAvailableAsync'
  | 'queryCategorySamples'
  | 'queryQuantitySamples'
  | 'querySources'
  | 'queryStatisticsCollectionForQuantity'
  | 'queryWorkoutSamples'
  | 'requestAuthorization'
  | 'saveQuantitySample'
>;

/** Every call names its unit, since Health would otherwise answer in the user's own, such as kJ. */
export const QUANTITIES = {
  steps: { id: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  activeKcal: { id: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
  heartRate: { id: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  restingHr: { id: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
  hrv: { id: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms' },
  vo2max: { id: 'HKQuantityTypeIdentifierVO2Max', unit: 'ml/(kg*min)' },
  kcal: { id: 'HKQuantityTypeIdentifierDietaryEnergyConsumed', unit: 'kcal' },
  protein: { id: 'HKQuantityTypeIdentifierDietaryProtein', unit: 'g' },
  carbs: { id: 'HKQuantityTypeIdentifierDietaryCarbohydrates', unit: 'g' },
  fat: { id: 'HKQuantityTypeIdentifierDietaryFatTotal', unit: 'g' },
} as const;

export type Quantity = keyof typeof QUANTITIES;

export const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

/** The food correlation is left out: asking for one fails the whole request. */
export const ACCESS = {
  toRead: [...Object.values(QUANTITIES).map(({ id }) => id), SLEEP, 'HKWorkoutTypeIdentifier'],
  toShare: NUTRIENTS.map((nutrient) => QUANTITIES[nutrient].id),
} as const;
