import { sampleSetOf, type LocalSample } from '@health-trends/core/localHealth';
import { HEALTH_TYPES, NUTRIENTS, type HealthType } from '@health-trends/core/model';
import type { Clock } from '@/device/clock/clock.types';
import type { HealthDevice } from '@/device/health/health.types';
import { createHealthKitDevice } from '@/device/health/healthKit/device';
import { createLocalHealth, type LocalHealthSetup, type OwnSample } from '@/device/health/localHealth';
import { createFakeHealthKit } from './fakeHealthKit';
import { FakeStore, isOwn } from './fakeStore';
import { IDENTIFIERS, WORKOUT, seededRecord } from './records';

export const HEALTH_VERSIONS = ['local', 'iphone'] as const;

type Switches = Pick<
  LocalHealthSetup,
  'unasked' | 'deniedReads' | 'deniedWrites' | 'isLocked' | 'failingWrites'
>;

/** Either version of the health store, behind the same controls. */
interface TestHealth {
  device: HealthDevice;
  /** Replaces what other apps and devices have recorded. */
  seed(samples: LocalSample[]): void;
  set(switches: Partial<Switches>): void;
  ownSamples(): readonly OwnSample[];
}

function localVersion(clock: Clock): TestHealth {
  const device = createLocalHealth(clock);
  device.set({ unasked: HEALTH_TYPES });
  const { set, ownSamples } = device;
  return { device, set, ownSamples, seed: (samples) => set({ samples: sampleSetOf(samples) }) };
}

function identifiersOf(type: HealthType): string[] {
  if (type === 'diet') return NUTRIENTS.map((nutrient) => IDENTIFIERS[nutrient]);
  return [type === 'workouts' ? WORKOUT : IDENTIFIERS[type]];
}

export function iphoneVersion(clock: Clock): TestHealth & { store: FakeStore } {
  const store = new FakeStore();
  return {
    store,
    device: createHealthKitDevice(createFakeHealthKit(store, clock.calendar), clock.calendar),
    seed(samples) {
      store.records = [...store.records.filter(isOwn), ...samples.map(seededRecord)];
    },
    set({ unasked, deniedReads, deniedWrites, ...rest }) {
      unasked?.flatMap(identifiersOf).forEach((type) => store.askedToRead.delete(type));
      if (deniedReads) store.deniedReads = new Set(deniedReads.flatMap(identifiersOf));
      if (deniedWrites) store.deniedWrites = new Set(deniedWrites.map((nutrient) => IDENTIFIERS[nutrient]));
      Object.assign(store, rest);
    },
    ownSamples: () =>
      store.records.filter(isOwn).flatMap(({ uuid, sampleType, value, startDate, metadata }) =>
        NUTRIENTS.filter((nutrient) => IDENTIFIERS[nutrient] === sampleType.identifier).map((nutrient) => ({
          id: uuid,
          entryId: String(metadata.HKExternalUUID),
          mealName: String(metadata.HKFoodType),
          nutrient,
          value,
          takenAt: startDate.getTime(),
          version: Number(metadata.HKMetadataKeySyncVersion),
        })),
      ),
  };
}

/** As on a fresh install: nothing works until `device.requestAccess()`. */
export const createTestHealth = (version: (typeof HEALTH_VERSIONS)[number], clock: Clock): TestHealth =>
  version === 'local' ? localVersion(clock) : iphoneVersion(clock);
