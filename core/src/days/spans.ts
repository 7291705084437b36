import type { Instant } from '../time';

export interface Span {
  start: Instant;
  end: Instant;
}

export const byStart = (a: Span, b: Span): number => a.start - b.start;

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

/** The last sample by one of its ends. Ties are settled too, so that the store's order never matters. */
export const lastBy = <T extends Span & { value: number }>(edge: keyof Span, samples: readonly T[]) =>
  samples
    .slice()
    .sort((a, b) => b[edge] - a[edge] || b.end - a.end || b.start - a.start || b.value - a.value)
    .shift();

export interface Cluster<T> extends Span {
  members: T[];
}

/** Groups spans in time order. A gap longer than `maxGap` starts a new group. */
export function clusters<T extends Span>(spans: readonly T[], maxGap = 0): Cluster<T>[] {
  const found: Cluster<T>[] = [];
  let current: Cluster<T> | undefined;
  for (const span of spans.slice().sort(byStart)) {
    if (current && span.start - current.end <= maxGap) {
      if (span.end > current.end) current.end = span.end;
      current.members.push(span);
    } else {
      current = { start: span.start, end: span.end, members: [span] };
      found.push(current);
    }
  }
  return found;
}

/** The time that any of the spans covers, as disjoint spans in order. */
export const union = (spans: readonly Span[]): Span[] => clusters(spans);

export const lengthOf = (spans: readonly Span[]): number =>
  spans.reduce((total, span) => total + span.end - span.start, 0);

/** The index of the first item that passes, where all that pass stand after all that fail. */
export function firstPassing<T>(items: ArrayLike<T>, passes: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const item = items[middle];
    if (item !== undefined && passes(item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Whether the instant lies in a union, ends included. */
export function isCovered(instant: Instant, cover: readonly Span[]): boolean {
  const candidate = cover[firstPassing(cover, (span) => span.end >= instant)];
  return candidate !== undefined && candidate.start <= instant;
}

/** How much of the span a union leaves uncovered, in ms. */
export function uncoveredLength({ start, end }: Span, cover: readonly Span[]): number {
  let length = end - start;
  for (let index = firstPassing(cover, (span) => span.end > start); ; index++) {
    const span = cover[index];
    if (span === undefined || span.start >= end) return length;
    length -= Math.min(end, span.end) - Math.max(start, span.start);
  }
}

/** The share of the span that a union leaves uncovered. An instant is either covered or not. */
export function uncoveredShare(span: Span, cover: readonly Span[]): number {
  if (span.end > span.start) return uncoveredLength(span, cover) / (span.end - span.start);
  return isCovered(span.start, cover) ? 0 : 1;
}
