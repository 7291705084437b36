import { mean, median, standardDeviation } from '../numbers';
import { BASELINE } from './formulas';
import type { Comparison, Usual } from './types';

export type HeartMetric = keyof typeof BASELINE.minSd;

const { windowDays, minDays, minDaysForArtefact } = BASELINE;
const SLOTS = windowDays + 1;

function comparison(
  value: number | null,
  usual: Usual | null,
  baselineDays: number,
  isArtefact: boolean,
): Comparison {
  if (value === null) return { status: 'noReading', value, usual, z: null, baselineDays };
  if (isArtefact) return { status: 'artefact', value, usual, z: null, baselineDays };
  if (usual === null) return { status: 'building', value, usual, z: null, baselineDays };
  return { status: 'compared', value, usual, z: (value - usual.mean) / usual.sd, baselineDays };
}

/**
 * Like readings of the last 28 days. They are summed as they come and go, since this runs for every day
 * in an engine without a JIT, and are gone through again only where one may be an artefact.
 */
export class BaselineWindow {
  size = 0;
  private first = 0;
  private readonly values = new Float64Array(SLOTS);
  private readonly days = new Int32Array(SLOTS);
  private total = 0;
  private squares = 0;
  private min = Infinity;
  private max = -Infinity;
  private readonly minSd: number;
  private readonly credible: { low: number; high: number };

  constructor(metric: HeartMetric) {
    this.minSd = BASELINE.minSd[metric];
    this.credible = BASELINE.credible[metric];
  }

  add(day: number, value: number): void {
    const slot = (this.first + this.size++) % SLOTS;
    this.days[slot] = day;
    this.values[slot] = value;
    this.total += value;
    this.squares += value * value;
    if (value < this.min) this.min = value;
    if (value > this.max) this.max = value;
  }

  /** Drops what is too old to be in this day's baseline. */
  moveTo(day: number): void {
    while (this.size > 0 && (this.days[this.first] ?? day) < day - windowDays) {
      const value = this.values[this.first] ?? 0;
      this.first = (this.first + 1) % SLOTS;
      this.size--;
      this.total -= value;
      this.squares -= value * value;
      if (value === this.min || value === this.max) this.sumAgain();
    }
  }

  compare(value: number | null): Comparison {
    const { size, total, minSd, min, max } = this;
    const { low, high } = this.credible;
    const average = total / size;
    const sd = Math.sqrt(Math.max(0, this.squares - total * average) / (size - 1));
    // A median lies within one standard deviation of the mean, so this shows that nothing is an artefact.
    const isClean =
      (value !== null && value < min ? value : min) >= low * (average + sd) &&
      (value !== null && value > max ? value : max) <= high * (average - sd);
    if (!isClean) return this.compareWithoutArtefacts(value);
    return comparison(
      value,
      size < minDays ? null : { mean: average, sd: sd > minSd ? sd : minSd },
      size,
      false,
    );
  }

  private compareWithoutArtefacts(value: number | null): Comparison {
    const all = Array.from({ length: this.size }, (_, at) => this.values[(this.first + at) % SLOTS] ?? 0);
    const middle = median(all) ?? 0;
    const isCredible = (one: number) =>
      one >= this.credible.low * middle && one <= this.credible.high * middle;
    const kept = all.filter(isCredible);
    const usual = { mean: mean(kept) ?? 0, sd: Math.max(this.minSd, standardDeviation(kept) ?? 0) };
    const isArtefact = value !== null && all.length >= minDaysForArtefact && !isCredible(value);
    return comparison(value, kept.length < minDays ? null : usual, kept.length, isArtefact);
  }

  /** Finds the new extremes, and sheds the rounding error that a huge reading leaves in the sums. */
  private sumAgain(): void {
    const { values, first, size } = this;
    let total = 0;
    let squares = 0;
    let min = Infinity;
    let max = -Infinity;
    for (let at = first; at < first + size; at++) {
      const value = values[at % SLOTS] ?? 0;
      total += value;
      squares += value * value;
      if (value < min) min = value;
      if (value > max) max = value;
    }
    this.total = total;
    this.squares = squares;
    this.min = min;
    this.max = max;
  }
}
