import type * as Library from '@kingstinct/react-native-healthkit';
import { QUANTITIES } from '@health-trends/core/model';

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

const HEART_RATE = { healthId: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' } as const;

/** Every call names its unit, since Health would otherwise answer in the user's own, such as kJ. */
export const KIT_QUANTITIES = { ...QUANTITIES, heartRate: HEART_RATE };

export type Quantity = keyof typeof KIT_QUANTITIES;

export const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
export const MINDFUL = 'HKCategoryTypeIdentifierMindfulSession';
