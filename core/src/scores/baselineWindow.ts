import { BASELINE } from './formulas';
import type { Comparison, Usual } from './types';

export type HeartMetric = keyof typeof BASELINE.minSd;

interface Sums {
  count: number;
  total: number;
  squares: number;
}

function sumsWithin(values: readonly number[], low: number, high: number): Sums {
  const sums = { count: 0, total: 0, squares: 0 };
  for (const value of values) {
    if (value < low || value > high) continue;
    sums.count++;
    sums.total += value;
    sums.squares += value * value;
  }
  return sums;
}

function usualOf({ count, total, squares }: Sums, minSd: number): Usual | null {
  if (count < BASELINE.minDays) return null;
  const variance = (squares - (total * total) / count) / (count - 1);
  return { mean: total / count, sd: variance > minSd * minSd ? Math.sqrt(variance) : minSd };
}

/**
 * The like readings of the last 28 days, kept sorted and summed as they come and go.
 * Plain loops instead of the shared statistics: this runs for every day, in an engine without a JIT.
 */
export class BaselineWindow {
  private readonly sorted: number[] = [];
  private sums: Sums = { count: 0, total: 0, squares: 0 };
  private readonly minSd: number;
  private readonly credible: { low: number; high: number };

  constructor(metric: HeartMetric) {
    this.minSd = BASELINE.minSd[metric];
    this.credible = BASELINE.credible[metric];
  }

  get size(): number {
    return this.sorted.length;
  }

  add(value: number): void {
    const { sorted } = this;
    let at = sorted.length;
    for (; at > 0; at--) {
      const below = sorted[at - 1] ?? value;
      if (below <= value) break;
      sorted[at] = below;
    }
    sorted[at] = value;
    this.count(value, 1);
  }

  remove(value: number): void {
    const { sorted } = this;
    let carried = sorted.pop() ?? value;
    if (carried === value) {
      // Subtracting a huge artefact would leave its rounding error behind.
      this.sums = sumsWithin(sorted, -Infinity, Infinity);
      return;
    }
    for (let at = sorted.length - 1; carried !== value; at--) {
      const below = sorted[at] ?? value;
      sorted[at] = carried;
      carried = below;
    }
    this.count(value, -1);
  }

  compare(value: number | null): Comparison {
    const { sorted } = this;
    const size = sorted.length;
    const median = size === 0 ? 0 : ((sorted[(size - 1) >> 1] ?? 0) + (sorted[size >> 1] ?? 0)) / 2;
    const low = this.credible.low * median;
    const high = this.credible.high * median;
    const hasArtefacts = (sorted[0] ?? low) < low || (sorted[size - 1] ?? high) > high;
    const sums = hasArtefacts ? sumsWithin(sorted, low, high) : this.sums;
    const baselineDays = sums.count;
    const usual = usualOf(sums, this.minSd);

    if (value === null) return { status: 'noReading', value, usual, z: null, baselineDays };
    if ((value < low || value > high) && size >= BASELINE.minDaysForArtefact) {
      return { status: 'artefact', value, usual, z: null, baselineDays };
    }
    if (usual === null) return { status: 'building', value, usual, z: null, baselineDays };
    return { status: 'compared', value, usual, z: (value - usual.mean) / usual.sd, baselineDays };
  }

  private count(value: number, sign: 1 | -1): void {
    const { sums } = this;
    sums.count += sign;
    sums.total += sign * value;
    sums.squares += sign * value * value;
  }
}
