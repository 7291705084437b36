import { SOURCE_KINDS, type Sample, type SourceKind, type Tracker } from '../model';

type Source = Pick<Sample, 'source' | 'sourceName'>;

const SHOWN_ORDER: readonly SourceKind[] = ['watch', 'phone', 'manual', 'other'];
const APP = 'app:';

/** Each kind once, in a fixed order. */
export const distinctSources = (kinds: readonly SourceKind[]): SourceKind[] =>
  SHOWN_ORDER.filter((kind) => kinds.includes(kind));

export const sourcesOf = (samples: readonly { source: SourceKind }[]): SourceKind[] =>
  distinctSources(samples.map((sample) => sample.source));

/** JavaScript's own order goes by UTF-16 units, which puts an emoji before some letters. */
export function byCodePoints(a: string, b: string): number {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return (a.codePointAt(at) ?? -1) - (b.codePointAt(at) ?? -1);
}

export const byKindRank = (a: SourceKind, b: SourceKind): number =>
  SOURCE_KINDS.indexOf(a) - SOURCE_KINDS.indexOf(b);

export const bySourceRank = (a: Source, b: Source): number =>
  byKindRank(a.source, b.source) || byCodePoints(a.sourceName, b.sourceName);

export const trackerOf = ({ source, sourceName }: Source): Tracker =>
  source === 'other' ? `${APP}${sourceName}` : source;

/** A tracker's kind, and for another app its name. */
export const sourceOfTracker = (tracker: Tracker): Source =>
  tracker === 'manual' || tracker === 'watch' || tracker === 'phone'
    ? { source: tracker, sourceName: '' }
    : { source: 'other', sourceName: tracker.slice(APP.length) };

export const byTrackerRank = (a: Tracker, b: Tracker): number =>
  a === b ? 0 : bySourceRank(sourceOfTracker(a), sourceOfTracker(b));

/** The samples of the highest tracker among them. */
export function ofHighestTracker<T extends Source>(samples: readonly T[]): T[] {
  const [highest] = samples.map(trackerOf).sort(byTrackerRank);
  return samples.filter((sample) => trackerOf(sample) === highest);
}
