import type { DailyMetrics } from '../model';
import { BASELINE } from './formulas';
import type { Comparison, Usual } from './types';

type Column = readonly (number | null)[];

interface Baseline {
  days: number;
  usual: Usual | null;
  /** Readings above this are artefacts. */
  ceiling: number;
}

// These two shift by hand, since `splice` is slow in Hermes.
function insertSorted(sorted: number[], value: number): void {
  let at = sorted.length;
  for (; at > 0; at--) {
    const below = sorted[at - 1];
    if (below === undefined || below <= value) break;
    sorted[at] = below;
  }
  sorted[at] = value;
}

function removeSorted(sorted: number[], value: number): void {
  let carried = sorted.pop();
  for (let at = sorted.length - 1; carried !== undefined && carried !== value; at--) {
    const below = sorted[at];
    sorted[at] = carried;
    carried = below;
  }
}

/** Calls `visit` for each date with the ascending values of the 28 days before it. */
function slideSorted<T>(column: Column, visit: (sorted: readonly number[]) => T): T[] {
  const sorted: number[] = [];
  return column.map((value, index) => {
    const result = visit(sorted);
    const leaving = index >= BASELINE.windowDays ? column[index - BASELINE.windowDays] : null;
    if (typeof leaving === 'number') removeSorted(sorted, leaving);
    if (value !== null) insertSorted(sorted, value);
    return result;
  });
}

function middleOf(sorted: readonly number[]): number {
  const half = sorted.length >> 1;
  const upper = sorted[half] ?? 0;
  return sorted.length % 2 === 1 ? upper : ((sorted[half - 1] ?? 0) + upper) / 2;
}

// Plain loops instead of the shared statistics: this runs for every day, in an engine without a JIT.
function baselineOf(sorted: readonly number[], minSd: number, ceiling: number): Baseline {
  let days = sorted.length;
  while (days > 0 && (sorted[days - 1] ?? 0) > ceiling) days--;
  if (days < BASELINE.minDays) return { days, usual: null, ceiling };

  const origin = sorted[0] ?? 0;
  let total = 0;
  let squares = 0;
  for (let index = 0; index < days; index++) {
    const offset = (sorted[index] ?? 0) - origin;
    total += offset;
    squares += offset * offset;
  }
  const variance = (squares - (total * total) / days) / (days - 1);
  const sd = variance > minSd * minSd ? Math.sqrt(variance) : minSd;
  return { days, usual: { mean: origin + total / days, sd }, ceiling };
}

function compare(value: number | null, { days: baselineDays, usual, ceiling }: Baseline): Comparison {
  if (value === null) return { status: 'noReading', value, usual, z: null, baselineDays };
  if (usual === null) return { status: 'building', value, usual, z: null, baselineDays };
  if (value > ceiling) return { status: 'artefact', value, usual, z: null, baselineDays };
  return { status: 'compared', value, usual, z: (value - usual.mean) / usual.sd, baselineDays };
}

const NO_BASELINE: Baseline = { days: 0, usual: null, ceiling: Infinity };

/** The two comparisons for each of a run of consecutive days, by index. */
export function comparisonsFor(days: readonly DailyMetrics[]) {
  const hrvBaselines = (timing: DailyMetrics['hrvTiming']) =>
    slideSorted(
      days.map((day) => (day.hrvTiming === timing ? day.hrvMs : null)),
      (sorted) => baselineOf(sorted, BASELINE.minSd.hrv, BASELINE.artefactFactor * middleOf(sorted)),
    );
  const nightly = hrvBaselines('night');
  const daytime = hrvBaselines('daytime');
  const resting = slideSorted(
    days.map((day) => day.restingHr),
    (sorted) => baselineOf(sorted, BASELINE.minSd.restingHr, Infinity),
  );

  return {
    hrv({ hrvMs, hrvTiming }: DailyMetrics, index: number): Comparison {
      const night = nightly[index] ?? NO_BASELINE;
      const day = daytime[index] ?? NO_BASELINE;
      // Without a reading, the usual that is shown is the kind that the user has more of.
      const isDaytime = hrvTiming === null ? day.days > night.days : hrvTiming === 'daytime';
      return compare(hrvMs, isDaytime ? day : night);
    },
    restingHr: ({ restingHr }: DailyMetrics, index: number): Comparison =>
      compare(restingHr, resting[index] ?? NO_BASELINE),
  };
}
