import type { Calendar } from '@health-trends/core/time';
import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  type CategorySample,
  type CategorySampleTyped,
  type CategoryTypeIdentifier,
  type QuantitySample,
  type QuantitySampleTyped,
  type QuantityTypeIdentifier,
} from '@kingstinct/react-native-healthkit/types';
import type { HealthKit } from '@/device/health/healthKit/library';
import type { FakeStore } from './fakeStore';
import { proxyOf } from './filters';
import { OWN_SOURCE, WORKOUT, factorOf, newRecord, type HealthRecord } from './records';
import { bucketsOf, sourcesOf, statisticsOf } from './statistics';
import { asWorkout } from './workouts';

// The library's native modules return the plain sample types, and it narrows them by identifier just so.
function asQuantity<Type extends QuantityTypeIdentifier>(
  type: Type,
  record: HealthRecord,
  unit?: string,
): QuantitySampleTyped<Type>;
function asQuantity(
  type: QuantityTypeIdentifier,
  { value, seed, ...base }: HealthRecord,
  unit?: string,
): QuantitySample {
  return { ...base, quantityType: type, quantity: value * factorOf(type, unit), unit: unit ?? 'preferred' };
}

function asCategory<Type extends CategoryTypeIdentifier>(
  type: Type,
  record: HealthRecord,
): CategorySampleTyped<Type>;
function asCategory(categoryType: CategoryTypeIdentifier, { seed, ...base }: HealthRecord): CategorySample {
  return { ...base, categoryType };
}

/** Stands in for the library's module, traps included. It is written from its source, and not from a device. */
export function createFakeHealthKit(store: FakeStore, calendar: () => Calendar): HealthKit {
  return {
    isHealthDataAvailable: () => store.isAvailable,
    isProtectedDataAvailableAsync: async () => !store.isLocked,
    currentAppSource: () => proxyOf(OWN_SOURCE),
    getEarliestAuthorizedSampleDates: async () => store.earliest,

    async requestAuthorization({ toRead = [], toShare = [] }) {
      if (!store.isAvailable || [...toRead, ...toShare].some((type) => type.includes('Correlation'))) {
        throw new Error('Authorization is disallowed.');
      }
      toRead.forEach((type) => store.askedToRead.add(type));
      toShare.forEach((type) => store.askedToShare.add(type));
      return true;
    },
    getRequestStatusForAuthorization: async ({ toRead = [], toShare = [] }) =>
      toRead.every((type) => store.askedToRead.has(type)) &&
      toShare.every((type) => store.askedToShare.has(type))
        ? AuthorizationRequestStatus.unnecessary
        : AuthorizationRequestStatus.shouldRequest,
    authorizationStatusFor(type) {
      if (!store.askedToShare.has(type)) return AuthorizationStatus.notDetermined;
      return store.deniedWrites.has(type)
        ? AuthorizationStatus.sharingDenied
        : AuthorizationStatus.sharingAuthorized;
    },

    querySources: async (type, filter) => sourcesOf(store.query(type, { filter })).map(proxyOf),
    queryQuantitySamples: async (type, options) =>
      store.query(type, options).map((record) => asQuantity(type, record, options.unit)),
    queryCategorySamples: async (type, options) =>
      store.query(type, options).map((record) => asCategory(type, record)),
    queryWorkoutSamples: async (options) =>
      store.query(WORKOUT, options).map((record) => asWorkout(store, record)),
    async queryStatisticsCollectionForQuantity(type, statistics, anchor, interval, { unit, filter } = {}) {
      if (!statistics.includes('cumulativeSum')) throw new Error('These would not be sums.');
      return statisticsOf(store.query(type, { filter }), {
        calendar: bucketsOf(anchor.getTime(), interval, calendar()),
        isMerged: Object.keys(filter ?? {}).every((key) => key === 'date'),
        unit: unit ?? 'preferred',
        factor: factorOf(type, unit),
      });
    },

    async saveQuantitySample(type, unit, value, start, end, metadata) {
      store.assertShared(type);
      if (store.failingWrites-- > 0) return undefined;
      const record = {
        ...newRecord(type, value / factorOf(type, unit), start, end),
        metadata: { ...metadata },
      };
      store.save(record);
      // The ID is the new object's, even where Health kept an earlier sample instead.
      return asQuantity(type, record, unit);
    },
    deleteObjects: async (type, filter) => store.delete(type, filter),
  };
}
