import type { LocalSample } from '@health-trends/core/localHealth';
import {
  QUANTITIES,
  QUANTITY_IDS,
  recordOf,
  type SleepStage,
  type SourceKind,
} from '@health-trends/core/model';
import type { BaseSample, SampleTypeIdentifier, Source } from '@kingstinct/react-native-healthkit/types';
import { randomUUID } from 'expo-crypto';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
export const WORKOUT = 'HKWorkoutTypeIdentifier';

export const IDENTIFIERS = {
  ...recordOf(QUANTITY_IDS, (id) => QUANTITIES[id].healthId),
  heartRate: 'HKQuantityTypeIdentifierHeartRate',
  mindful: 'HKCategoryTypeIdentifierMindfulSession',
  sleep: SLEEP,
  workout: WORKOUT,
} as const satisfies Record<LocalSample['type'], SampleTypeIdentifier>;

/** How many of each unit make one of ours. The first stands for the user's preference, and is never ours. */
function unitsOf(type: string): Record<string, number> {
  if (type.includes('Energy')) return { kJ: 4.184, kcal: 1, Cal: 1, cal: 1000 };
  if (type.includes('Dietary')) return { oz: 1 / 28.35, g: 1, mg: 1000 };
  if (type === IDENTIFIERS.hrv) return { s: 0.001, ms: 1 };
  if (type === IDENTIFIERS.vo2max) return { 'L/(kg*min)': 0.001, 'ml/(kg*min)': 1 };
  if (type.includes('HeartRate')) return { 'count/s': 1 / 60, 'count/min': 1 };
  return { [Object.values(QUANTITIES).find(({ healthId }) => healthId === type)?.unit ?? 'count']: 1 };
}

export function factorOf(type: string, unit: string | undefined): number {
  const units = unitsOf(type);
  const factor = unit === undefined ? Object.values(units)[0] : units[unit];
  if (factor === undefined) throw new Error(`The app would abort: ${unit} does not fit ${type}.`);
  return factor;
}

export interface HealthRecord extends BaseSample {
  /** In our unit. For sleep, HealthKit's number for the stage; for a workout, seconds. */
  value: number;
  /** What it was made from, unless the app wrote it. */
  seed?: LocalSample;
}

export const OWN_SOURCE: Source = { name: 'Health Trends', bundleIdentifier: 'app.healthtrends.iphone' };

const STAGE_VALUES: Record<SleepStage, number> = { inBed: 0, asleep: 1, awake: 2, core: 3, deep: 4, rem: 5 };

/** The names mislead, as real ones can, and a wearable's app reports the phone that it runs on. */
const ORIGINS: Record<SourceKind, Source & { productType: string; model?: string }> = {
  watch: { name: 'Wrist', bundleIdentifier: 'com.apple.health.A1', productType: 'Watch6,2' },
  phone: {
    name: 'Watchman',
    bundleIdentifier: 'com.apple.health.B2',
    productType: 'iPhone15,2',
    model: 'iPhone',
  },
  manual: { name: 'Health', bundleIdentifier: 'com.apple.Health', productType: 'iPhone15,2' },
  other: { name: 'Ring', bundleIdentifier: 'com.example.ring', productType: 'iPhone15,2' },
};

export function newRecord(type: string, value: number, startDate: Date, endDate: Date): HealthRecord {
  return {
    uuid: randomUUID(),
    sampleType: {
      identifier: type,
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
    value,
    startDate,
    endDate,
    hasUndeterminedDuration: false,
    metadata: {},
    sourceRevision: { source: OWN_SOURCE, operatingSystemVersion: '26.0', productType: 'iPhone15,2' },
  };
}

function valueOf(seed: LocalSample): number {
  if (seed.type === 'sleep') return STAGE_VALUES[seed.stage];
  if (seed.type === 'mindful') return 0;
  return seed.type === 'workout' ? seed.value * 60 : (seed.value ?? 60);
}

export function seededRecord(seed: LocalSample): HealthRecord {
  const { productType, model, name, bundleIdentifier } = ORIGINS[seed.source];
  const source = { name: seed.sourceName ?? name, bundleIdentifier };
  return {
    ...newRecord(IDENTIFIERS[seed.type], valueOf(seed), new Date(seed.start), new Date(seed.end)),
    seed,
    metadata: seed.source === 'manual' ? { HKWasUserEntered: true } : {},
    device: model ? { model } : undefined,
    sourceRevision: { source, productType, operatingSystemVersion: '26.0' },
  };
}
