import {
  HEALTH_TYPES,
  NUTRIENTS,
  QUANTITIES,
  type HealthType,
  type Nutrient,
} from '@health-trends/core/model';
import type { Calendar } from '@health-trends/core/time';
import { AuthorizationStatus, type FilterForSamples } from '@kingstinct/react-native-healthkit/types';
import type { HealthDevice } from '../health.types';
import { assertEntryId, assertNoneLeft, assertSavable, assertWritable } from '../writeRules';
import { accessTo, askedTypes, isAsked } from './access';
import { isHealthKitError, whileUnlocked } from './errors';
import type { HealthKit, Quantity } from './library';
import { NO_LIMIT, quantitySamples } from './queries';
import { readHealthKit } from './reading';
import { createSourceKinds } from './sources';

export function createHealthKitDevice(kit: HealthKit, phoneCalendar: () => Calendar): HealthDevice {
  const sourceKinds = createSourceKinds(kit);
  const ownSource = () => ({ sources: [kit.currentAppSource()] });

  async function newest(type: HealthType, quantity: Quantity, filter?: FilterForSamples) {
    if (!(await isAsked(kit, type))) return null;
    return (await whileUnlocked(kit, () => quantitySamples(kit, quantity, filter, 1)))[0] ?? null;
  }

  async function unaskedTypes(): Promise<HealthType[]> {
    const asked = await askedTypes(kit);
    return HEALTH_TYPES.filter((type) => !asked.includes(type));
  }

  const writableNutrients = () =>
    NUTRIENTS.filter(
      (nutrient) =>
        kit.isHealthDataAvailable() &&
        kit.authorizationStatusFor(QUANTITIES[nutrient].healthId) === AuthorizationStatus.sharingAuthorized,
    );

  async function deleteOwn(nutrient: Nutrient, filter?: Pick<FilterForSamples, 'metadata'>): Promise<void> {
    assertWritable(nutrient, writableNutrients());
    try {
      await whileUnlocked(kit, () =>
        kit.deleteObjects(QUANTITIES[nutrient].healthId, { ...filter, ...ownSource() }),
      );
    } catch (error) {
      if (!isHealthKitError(error, 'noData')) throw error;
    }
  }

  return {
    unaskedTypes,
    async requestAccess() {
      // The sheet lists only the unasked types. The result is true after a refusal too, so it says nothing.
      if (kit.isHealthDataAvailable()) await kit.requestAuthorization(accessTo(HEALTH_TYPES));
    },
    read: (range, calendar) =>
      whileUnlocked(kit, () =>
        readHealthKit(kit, sourceKinds, { range, calendar, phoneCalendar: phoneCalendar() }),
      ),
    lastHeartRateAt: async () => (await newest('heartRate', 'heartRate'))?.end ?? null,
    async lastVo2maxBefore(instant) {
      const sample = await newest('vo2max', 'vo2max', {
        date: { endDate: new Date(instant), strictStartDate: true },
      });
      return sample && sample.value > 0 ? sample : null;
    },
    writableNutrients,
    async savedEntryIds() {
      if (!(await isAsked(kit, 'diet'))) return new Set();
      // An entry has a sample of each nutrient that may be written, so one nutrient tells.
      const { healthId, unit } = QUANTITIES[writableNutrients()[0] ?? 'kcal'];
      const samples = await whileUnlocked(kit, () =>
        kit.queryQuantitySamples(healthId, { limit: NO_LIMIT, unit, filter: ownSource() }),
      );
      return new Set(samples.flatMap(({ metadata }) => metadata.HKExternalUUID ?? []));
    },
    async saveNutrient(sample) {
      assertSavable(sample);
      assertWritable(sample.nutrient, writableNutrients());
      const { healthId, unit } = QUANTITIES[sample.nutrient];
      const time = new Date(sample.takenAt);
      const saved = await kit.saveQuantitySample(healthId, unit, sample.value, time, time, {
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
      const left = await Promise.all(denied.map((nutrient) => newest('diet', nutrient, ownSource())));
      assertNoneLeft(left.filter((sample) => sample !== null));
    },
  };
}
