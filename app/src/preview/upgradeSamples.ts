import {
  EMPTY_SAMPLES,
  sampleSetOf,
  type LocalSample,
  type SampleSet,
} from '@health-trends/core/localHealth';
import type { SourceKind } from '@health-trends/core/model';

/** As version 1.1.0 left them in the browser. A workout was a row of start, end, minutes and source. */
interface OldSampleSet extends Pick<SampleSet, 'latestHeartRateAt'> {
  tables: Partial<SampleSet['tables']> & { workout: Float64Array };
  sources: { kind: SourceKind; name: string }[];
}

const ROW_WIDTH = 4;

function fromOld({ tables: { workout, ...tables }, ...old }: OldSampleSet): SampleSet {
  const sources = old.sources.map(({ kind, name }) => ({ source: kind, sourceName: name }));
  const workouts = Array.from({ length: workout.length / ROW_WIDTH }, (_, row): LocalSample => {
    const [start = 0, end = 0, value = 0, source = 0] = workout.subarray(row * ROW_WIDTH);
    return { type: 'workout', start, end, value, source: 'other', ...sources[source] };
  });
  return {
    ...old,
    tables: { ...EMPTY_SAMPLES.tables, ...tables },
    sources,
    workouts: sampleSetOf(workouts).workouts,
  };
}

export const upgradeSamples = (stored: SampleSet | OldSampleSet): SampleSet =>
  'workouts' in stored ? stored : fromOld(stored);
