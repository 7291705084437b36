import type { SourceKind } from '../model';

const SHOWN_ORDER: readonly SourceKind[] = ['watch', 'phone', 'manual', 'other'];

/** Each kind once, in a fixed order. */
export const distinctSources = (kinds: readonly SourceKind[]): SourceKind[] =>
  SHOWN_ORDER.filter((kind) => kinds.includes(kind));

export const sourcesOf = (samples: readonly { source: SourceKind }[]): SourceKind[] =>
  distinctSources(samples.map((sample) => sample.source));
