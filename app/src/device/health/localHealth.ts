import { EMPTY_SAMPLES, latestVo2max, readingOf, type SampleSet } from '@health-trends/core/localHealth';
import {
  HEALTH_TYPES,
  NUTRIENTS,
  emptyReading,
  type HealthReading,
  type HealthType,
  type Nutrient,
} from '@health-trends/core/model';
import type { Instant } from '@health-trends/core/time';
import { randomUUID } from 'expo-crypto';
import type { Clock } from '../clock/clock.types';
import { HealthLockedError, type HealthDevice, type NutrientSample } from './health.types';
import { assertEntryId, assertNoneLeft, assertSavable, assertWritable } from './writeRules';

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
  deniedReads: readonly HealthType[];
  deniedWrites: readonly Nutrient[];
  unasked: readonly HealthType[];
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
    unasked: [],
    isLocked: false,
    failingWrites: 0,
  };
  let onOwnSamplesChange: ((samples: readonly OwnSample[]) => void) | undefined;

  const isAsked = (type: HealthType) => !setup.unasked.includes(type);
  const canRead = (type: HealthType) => isAsked(type) && !setup.deniedReads.includes(type);
  const writableNutrients = () =>
    NUTRIENTS.filter((it) => isAsked('diet') && !setup.deniedWrites.includes(it));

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
    const empty = emptyReading();
    const withheld = HEALTH_TYPES.flatMap((type) =>
      type === 'heartRate' || canRead(type) ? [] : [[type, empty[type]] as const],
    );
    return { ...reading, ...Object.fromEntries(withheld) };
  }

  return {
    unaskedTypes: async () => setup.unasked,
    async requestAccess() {
      setup.unasked = [];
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
    async savedEntryIds() {
      assertUnlocked();
      return new Set(isAsked('diet') ? setup.ownSamples.map(({ entryId }) => entryId) : []);
    },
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
