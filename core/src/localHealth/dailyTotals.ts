import {
  bySourceRank,
  distinctSources,
  groupBy,
  uncoveredLength,
  uncoveredShare,
  union,
  type GridDay,
  type Span,
} from '../days';
import type { DailyTotal, SourceKind } from '../model';
import type { Instant } from '../time';
import type { Source } from './sampleSet';
import { forEachRow } from './table';

interface Amount extends Span {
  value: number;
  source: Source;
}

/** The share of a sample's whole time that falls on the day and is not covered. */
function countedShare(sample: Amount, day: GridDay, cover: readonly Span[]): number {
  if (sample.end === sample.start) return uncoveredShare(sample, cover);
  const part = { start: Math.max(sample.start, day.start), end: Math.min(sample.end, day.end) };
  return uncoveredLength(part, cover) / (sample.end - sample.start);
}

function totalOf(day: GridDay, touching: readonly Amount[]): DailyTotal[] {
  const bySource = groupBy(touching, (sample) => sample.source);
  let value = 0;
  let cover: Span[] = [];
  const counted: SourceKind[] = [];
  for (const [source, samples] of [...bySource].sort(([a], [b]) => bySourceRank(a, b))) {
    for (const sample of samples) {
      const share = countedShare(sample, day, cover);
      value += sample.value * share;
      if (share > 0 && !counted.includes(source.source)) counted.push(source.source);
    }
    cover = union(cover.concat(samples));
  }
  return counted.length === 0 ? [] : [{ date: day.date, value, sources: distinctSources(counted) }];
}

/**
 * Sums steps or energy by date, as Health's own statistics do: where sources overlap, the time counts
 * for the highest-ranked of them only. Just one day's samples are held as objects at a time.
 */
export function dailyTotals(
  table: Float64Array,
  sources: readonly Source[],
  grid: readonly GridDay[],
  until: Instant,
): DailyTotal[] {
  const totals: DailyTotal[] = [];
  let touching: Amount[] = [];
  let index = 0;
  let day = grid[index];

  function closeDaysUpTo(instant: Instant) {
    while (day && day.end <= instant) {
      const { end } = day;
      totals.push(...totalOf(day, touching));
      // One that ends at midnight stays too, since it covers an instant sample there.
      touching = touching.filter((sample) => sample.end >= end);
      day = grid[++index];
    }
  }

  forEachRow(table, (start, end, value, sourceIndex) => {
    closeDaysUpTo(start);
    const source = sources[sourceIndex];
    if (!day || !source || end < day.start || end > until) return;
    const last = touching[touching.length - 1];
    const isRepeat =
      last?.start === start && last.end === end && last.value === value && last.source === source;
    if (!isRepeat) touching.push({ start, end, value, source });
  });
  closeDaysUpTo(Infinity);
  return totals;
}
