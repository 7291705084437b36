import type { Sample, SleepStage, SourceKind } from '../model';
import type { Calendar, DateRange, Instant } from '../time';
import { Table, forEachRow } from './table';

export const SLEEP_STAGES: readonly SleepStage[] = ['inBed', 'asleep', 'awake', 'core', 'deep', 'rem'];

const forEachType = <T>(make: (type: SampleType) => T): Record<SampleType, T> => ({
  steps: make('steps'),
  activeKcal: make('activeKcal'),
  restingHr: make('restingHr'),
  hrv: make('hrv'),
  vo2max: make('vo2max'),
  sleep: make('sleep'),
  workout: make('workout'),
  kcal: make('kcal'),
  protein: make('protein'),
  carbs: make('carbs'),
  fat: make('fat'),
});

export type QuantityType =
  'steps' | 'activeKcal' | 'restingHr' | 'hrv' | 'vo2max' | 'workout' | 'kcal' | 'protein' | 'carbs' | 'fat';

export type SampleType = QuantityType | 'sleep';

/** Values are in a `HealthReading`'s units, and a workout's is its minutes. */
export type LocalSample = Sample & { sourceName?: string } & (
    | { type: QuantityType; value: number }
    | { type: 'sleep'; stage: SleepStage }
    | { type: 'heartRate'; value?: number }
  );

export interface Source {
  kind: SourceKind;
  name: string;
}

/** Samples at 32 bytes each, in a shape that passes to and from a worker or IndexedDB as it is. */
export interface SampleSet {
  tables: Record<SampleType, Float64Array>;
  sources: Source[];
  /** Heart-rate samples are most of an export, and only tell whether there is a watch. So only this is kept. */
  latestHeartRateAt: Instant | null;
}

export class SampleSetBuilder {
  private readonly tables = forEachType(() => new Table());
  private readonly sources: Source[] = [];
  private readonly sourceIndexes: Record<SourceKind, Map<string, number>> = {
    watch: new Map(),
    phone: new Map(),
    manual: new Map(),
    other: new Map(),
  };
  private latestHeartRateAt: Instant | null = null;

  add(sample: LocalSample): void {
    if (sample.type === 'heartRate') return this.noteHeartRate(sample.end);
    const value = sample.type === 'sleep' ? SLEEP_STAGES.indexOf(sample.stage) : sample.value;
    const source = this.indexOf(sample.source, sample.sourceName ?? '');
    this.tables[sample.type].add(sample.start, sample.end, value, source);
  }

  noteHeartRate(at: Instant): void {
    this.latestHeartRateAt = Math.max(at, this.latestHeartRateAt ?? at);
  }

  finish(): SampleSet {
    const { sources, latestHeartRateAt } = this;
    return { tables: forEachType((type) => this.tables[type].sorted()), sources, latestHeartRateAt };
  }

  private indexOf(kind: SourceKind, name: string): number {
    const indexes = this.sourceIndexes[kind];
    if (!indexes.has(name)) indexes.set(name, this.sources.push({ kind, name }) - 1);
    return indexes.get(name) ?? 0;
  }
}

export function sampleSetOf(samples: Iterable<LocalSample>): SampleSet {
  const builder = new SampleSetBuilder();
  for (const sample of samples) builder.add(sample);
  return builder.finish();
}

export const EMPTY_SAMPLES: SampleSet = sampleSetOf([]);

/** The first and the last date that a sample can count towards, or null without samples. */
export function datesOf({ tables }: SampleSet, calendar: Calendar): DateRange | null {
  let first = Infinity;
  let last = -Infinity;
  const include = (instant: Instant) => {
    first = Math.min(first, instant);
    last = Math.max(last, instant);
  };
  forEachType((type) =>
    forEachRow(tables[type], (start, end) => {
      if (type === 'sleep') include(end);
      else if (type === 'restingHr') include((start + end) / 2);
      else include(start);
      if ((type === 'steps' || type === 'activeKcal') && end > start) include(end - 1);
    }),
  );
  return first > last ? null : { first: calendar.dateOf(first), last: calendar.dateOf(last) };
}
