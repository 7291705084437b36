import { NUTRIENTS, emptyReading, type Nutrient } from '@health-trends/core/model';
import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  type FilterForSamples,
} from '@kingstinct/react-native-healthkit/types';
import { type HealthDevice } from '../health.types';
import { assertEntryId, assertNoneLeft, assertSavable, assertWritable } from '../writeRules';
import { isHealthKitError, whileUnlocked } from './errors';
import { ACCESS, QUANTITIES, type HealthKit } from './library';
import { quantitySamples } from './queries';
import { readHealthKit } from './reading';
import { createSourceKinds } from './sources';

export function createHealthKitDevice(kit: HealthKit): HealthDevice {
  const sourceKinds = createSourceKinds(kit);
  const ownSource = () => ({ sources: [kit.currentAppSource()] });

  async function hasAsked(): Promise<boolean> {
    if (!kit.isHealthDataAvailable()) return false;
    const status = await kit.getRequestStatusForAuthorization(ACCESS);
    // Reading this as "not asked" would replace the cached days with empty ones.
    if (status === AuthorizationRequestStatus.unknown) throw new Error('Health did not answer.');
    return status === AuthorizationRequestStatus.unnecessary;
  }

  /** Querying a type that was never asked for is an error. */
  const ifAsked = async <Result>(query: () => Promise<Result>, otherwise: Result) =>
    (await hasAsked()) ? whileUnlocked(kit, query) : otherwise;

  const newest = (quantity: 'heartRate' | 'vo2max' | Nutrient, filter?: FilterForSamples) =>
    ifAsked(async () => (await quantitySamples(kit, quantity, filter, 1))[0] ?? null, null);

  const writableNutrients = () =>
    NUTRIENTS.filter(
      (nutrient) =>
        kit.isHealthDataAvailable() &&
        kit.authorizationStatusFor(QUANTITIES[nutrient].id) === AuthorizationStatus.sharingAuthorized,
    );

  async function deleteOwn(nutrient: Nutrient, filter?: Pick<FilterForSamples, 'metadata'>): Promise<void> {
    assertWritable(nutrient, writableNutrients());
    try {
      await whileUnlocked(kit, () =>
        kit.deleteObjects(QUANTITIES[nutrient].id, { ...filter, ...ownSource() }),
      );
    } catch (error) {
      if (!isHealthKitError(error, 'noData')) throw error;
    }
  }

  return {
    hasAsked,
    async requestAccess() {
      // The result is true after a refusal too, so it says nothing.
      if (kit.isHealthDataAvailable()) await kit.requestAuthorization(ACCESS);
    },
    read: (range, calendar) =>
      ifAsked(() => readHealthKit(kit, sourceKinds, range, calendar), emptyReading()),
    lastHeartRateAt: async () => (await newest('heartRate'))?.end ?? null,
    async lastVo2maxBefore(instant) {
      const sample = await newest('vo2max', { date: { endDate: new Date(instant), strictStartDate: true } });
      return sample && sample.value > 0 ? sample : null;
    },
    writableNutrients,
    async saveNutrient(sample) {
      assertSavable(sample);
      assertWritable(sample.nutrient, writableNutrients());
      const { id, unit } = QUANTITIES[sample.nutrient];
      const time = new Date(sample.takenAt);
      const saved = await kit.saveQuantitySample(id, unit, sample.value, time, time, {
        HKExternalUUID: sample.entryId,
        HKFoodType: sample.mealName,
        // The library's typed keys for these two are misspelt, and Health would ignore them.
        HKMetadataKeySyncIdentifier: `${sample.entryId}:${sample.nutrient}`,
        HKMetadataKeySyncVersion: sample.version,
      });
      if (!saved) throw new Error('Health did not store the sample.');
      return saved.uuid;
    },
    async deleteNutrient(entryId, nutrient) {
      assertEntryId(entryId);
      await deleteOwn(nutrient, { metadata: { withMetadataKey: 'HKExternalUUID', value: entryId } });
    },
    async deleteOwnSamples() {
      const writable = writableNutrients();
      for (const nutrient of writable) await deleteOwn(nutrient);
      const denied = NUTRIENTS.filter((nutrient) => !writable.includes(nutrient));
      const left = await Promise.all(denied.map((nutrient) => newest(nutrient, ownSource())));
      assertNoneLeft(left.filter((sample) => sample !== null));
    },
  };
}
