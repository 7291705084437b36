import {
  QUANTITY_IDS,
  SOURCE_KINDS,
  TOTAL_IDS,
  recordOf,
  type QuantityId,
  type Sample,
  type SleepStage,
  type SourceKind,
  type WorkoutSample,
  type WorkoutStatistics,
} from '../model';
import type { Calendar, DateRange, Instant } from '../time';
import { Table, forEachRow } from './table';

export const SLEEP_STAGES: readonly SleepStage[] = ['inBed', 'asleep', 'awake', 'core', 'deep', 'rem'];

const TABLE_TYPES = [...QUANTITY_IDS, 'sleep', 'mindful'] as const;
export type TableType = (typeof TABLE_TYPES)[number];

/** Values are in the units of `QUANTITIES`, and a workout's is its minutes. */
export type LocalSample = Omit<Sample, 'sourceName'> & { sourceName?: string } & (
    | { type: QuantityId; value: number }
    | ({ type: 'workout'; value: number; sport?: string } & Partial<WorkoutStatistics>)
    | { type: 'sleep'; stage: SleepStage }
    | { type: 'mindful' }
    | { type: 'heartRate'; value?: number }
  );

export type Source = Pick<Sample, 'source' | 'sourceName'>;

/** Samples at 32 bytes each, in a shape that passes to and from a worker or IndexedDB as it is. */
export interface SampleSet {
  tables: Record<TableType, Float64Array>;
  /** In time order. */
  workouts: WorkoutSample[];
  sources: Source[];
  /** Heart-rate samples are most of an export, and only tell whether there is a watch. So only this is kept. */
  latestHeartRateAt: Instant | null;
}

export class SampleSetBuilder {
  private readonly tables = recordOf(TABLE_TYPES, () => new Table());
  private readonly workouts: WorkoutSample[] = [];
  private readonly sources: Source[] = [];
  private readonly sourceIndexes = recordOf(SOURCE_KINDS, () => new Map<string, number>());
  private latestHeartRateAt: Instant | null = null;

  add(sample: LocalSample): void {
    if (sample.type === 'heartRate') return this.noteHeartRate(sample.end);
    const { start, end } = sample;
    const source = this.indexOf(sample.source, sample.sourceName ?? '');
    if (sample.type === 'workout') return this.addWorkout(sample, this.sources[source]?.sourceName ?? '');
    if (sample.type === 'sleep')
      return this.tables.sleep.add(start, end, SLEEP_STAGES.indexOf(sample.stage), source);
    this.tables[sample.type].add(start, end, sample.type === 'mindful' ? 0 : sample.value, source);
  }

  noteHeartRate(at: Instant): void {
    this.latestHeartRateAt = Math.max(at, this.latestHeartRateAt ?? at);
  }

  finish(): SampleSet {
    const { sources, latestHeartRateAt } = this;
    const tables = recordOf(TABLE_TYPES, (type) => this.tables[type].sorted());
    return { tables, workouts: this.workouts.sort((a, b) => a.start - b.start), sources, latestHeartRateAt };
  }

  private addWorkout(workout: Extract<LocalSample, { type: 'workout' }>, sourceName: string): void {
    const { start, end, source, value: minutes, sport = 'other' } = workout;
    const { kcal = null, distanceKm = null, averageHr = null, maxHr = null } = workout;
    this.workouts.push({
      start,
      end,
      source,
      sourceName,
      sport,
      minutes,
      kcal,
      distanceKm,
      averageHr,
      maxHr,
    });
  }

  private indexOf(kind: SourceKind, name: string): number {
    const indexes = this.sourceIndexes[kind];
    let index = indexes.get(name);
    if (index === undefined)
      indexes.set(name, (index = this.sources.push({ source: kind, sourceName: name }) - 1));
    return index;
  }
}

export function sampleSetOf(samples: Iterable<LocalSample>): SampleSet {
  const builder = new SampleSetBuilder();
  for (const sample of samples) builder.add(sample);
  return builder.finish();
}

export const EMPTY_SAMPLES: SampleSet = sampleSetOf([]);

/** The first and the last date that a sample can count towards, or null without samples. */
export function datesOf({ tables, workouts }: SampleSet, calendar: Calendar): DateRange | null {
  let first = Infinity;
  let last = -Infinity;
  const include = (instant: Instant) => {
    first = Math.min(first, instant);
    last = Math.max(last, instant);
  };
  for (const type of QUANTITY_IDS) {
    const isSplit = TOTAL_IDS.some((id) => id === type);
    forEachRow(tables[type], (start, end) => {
      include(type === 'restingHr' ? (start + end) / 2 : start);
      if (isSplit && end > start) include(end - 1);
    });
  }
  forEachRow(tables.sleep, (_, end) => include(end));
  for (const { start } of workouts) include(start);
  return first > last ? null : { first: calendar.dateOf(first), last: calendar.dateOf(last) };
}
