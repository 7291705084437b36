import { EMPTY_SAMPLES, latestVo2max, readingOf, type SampleSet } from '@health-trends/core/localHealth';
import { NUTRIENTS, emptyReading, type HealthReading, type Nutrient } from '@health-trends/core/model';
import type { Instant } from '@health-trends/core/time';
import { randomUUID } from 'expo-crypto';
import type { Clock } from '../clock/clock.types';
import { HealthLockedError, type HealthDevice, type NutrientSample } from './health.types';
import { assertEntryId, assertNoneLeft, assertSavable, assertWritable } from './writeRules';

export const READ_TYPES = [
  'steps',
  'activeKcal',
  'heartRate',
  'restingHr',
  'hrv',
  'sleep',
  'workouts',
  'vo2max',
  'diet',
] as const;

export type ReadType = (typeof READ_TYPES)[number];

export interface OwnSample extends NutrientSample {
  id: string;
}

export interface LocalHealthSetup {
  samples: SampleSet;
  /** Samples that end later have not happened yet. */
  visibleUntil(): Instant;
  /** What the app has written. */
  ownSamples: readonly OwnSample[];
  /** Kinds that the user has refused. As on an iPhone, they read as empty. */
  deniedReads: readonly ReadType[];
  deniedWrites: readonly Nutrient[];
  isAsked: boolean;
  isLocked: boolean;
  /** This many of the coming saves and deletes are rejected. */
  failingWrites: number;
}

interface LocalHealth extends HealthDevice {
  set(changes: Partial<LocalHealthSetup>): void;
  ownSamples(): readonly OwnSample[];
  onOwnSamplesChange(listener: (samples: readonly OwnSample[]) => void): void;
}

export function createLocalHealth(clock: Clock): LocalHealth {
  const setup: LocalHealthSetup = {
    samples: EMPTY_SAMPLES,
    visibleUntil: () => Infinity,
    ownSamples: [],
    deniedReads: [],
    deniedWrites: [],
    isAsked: true,
    isLocked: false,
    failingWrites: 0,
  };
  let onOwnSamplesChange: ((samples: readonly OwnSample[]) => void) | undefined;

  const canRead = (type: ReadType) => setup.isAsked && !setup.deniedReads.includes(type);
  const writableNutrients = () => NUTRIENTS.filter((it) => setup.isAsked && !setup.deniedWrites.includes(it));

  function assertUnlocked() {
    if (setup.isLocked) throw new HealthLockedError();
  }

  function write(nutrient: Nutrient, ownSamples: readonly OwnSample[]) {
    assertWritable(nutrient, writableNutrients());
    if (setup.failingWrites > 0) {
      setup.failingWrites--;
      throw new Error('Health could not store the change.');
    }
    setup.ownSamples = ownSamples;
    onOwnSamplesChange?.(ownSamples);
  }

  function remove(nutrient: Nutrient, isMatch: (sample: OwnSample) => boolean) {
    assertUnlocked();
    write(
      nutrient,
      setup.ownSamples.filter((sample) => !(sample.nutrient === nutrient && isMatch(sample))),
    );
  }

  function permitted(reading: HealthReading): HealthReading {
    const only = <Item>(type: ReadType, items: Item[]) => (canRead(type) ? items : []);
    return {
      steps: only('steps', reading.steps),
      activeKcal: only('activeKcal', reading.activeKcal),
      restingHr: only('restingHr', reading.restingHr),
      hrv: only('hrv', reading.hrv),
      vo2max: only('vo2max', reading.vo2max),
      sleep: only('sleep', reading.sleep),
      mindful: reading.mindful,
      workouts: only('workouts', reading.workouts),
      diet: canRead('diet') ? reading.diet : emptyReading().diet,
    };
  }

  return {
    hasAsked: async () => setup.isAsked,
    async requestAccess() {
      setup.isAsked = true;
    },
    async read(range, calendar) {
      assertUnlocked();
      return permitted(readingOf(setup.samples, range, calendar, setup.visibleUntil()));
    },
    async lastHeartRateAt() {
      assertUnlocked();
      const latest = canRead('heartRate') ? setup.samples.latestHeartRateAt : null;
      // Only the newest is kept, and the clock may have been set back to before it.
      return latest === null ? null : Math.min(latest, clock.now());
    },
    async lastVo2maxBefore(instant) {
      assertUnlocked();
      return canRead('vo2max') ? latestVo2max(setup.samples, instant) : null;
    },
    writableNutrients,
    async saveNutrient(sample) {
      assertSavable(sample);
      const saved = { ...sample, id: randomUUID() };
      const earlier = setup.ownSamples.find(
        ({ entryId, nutrient }) => entryId === sample.entryId && nutrient === sample.nutrient,
      );
      const isStale = earlier !== undefined && earlier.version >= sample.version;
      write(
        sample.nutrient,
        isStale ? setup.ownSamples : [...setup.ownSamples.filter((it) => it !== earlier), saved],
      );
      return saved.id;
    },
    async deleteNutrient(entryId, nutrient) {
      assertEntryId(entryId);
      remove(nutrient, (sample) => sample.entryId === entryId);
    },
    async deleteOwnSamples() {
      writableNutrients().forEach((nutrient) => remove(nutrient, () => true));
      assertNoneLeft(setup.ownSamples);
    },
    set: (changes) => void Object.assign(setup, changes),
    ownSamples: () => setup.ownSamples,
    onOwnSamplesChange(listener) {
      onOwnSamplesChange = listener;
    },
  };
}
