export interface KnownMean {
  /** How many of the days have a value. */
  count: number;
  mean: number | null;
}

/** Means over any stretch of a run of days, in constant time. Null is a gap. */
export class RunningMeans {
  private length = 0;
  /** Each holds the sum over all days before its index. */
  private readonly totals: Float64Array;
  private readonly counts: Int32Array;

  constructor(days: number) {
    this.totals = new Float64Array(days + 1);
    this.counts = new Int32Array(days + 1);
  }

  push(value: number | null): void {
    const { totals, counts } = this;
    const at = this.length++;
    totals[at + 1] = (totals[at] ?? 0) + (value ?? 0);
    counts[at + 1] = (counts[at] ?? 0) + (value === null ? 0 : 1);
  }

  /** The last `days`, or those that end `ago` days earlier. */
  over(days: number, ago = 0): KnownMean {
    const { totals, counts, length } = this;
    const end = length > ago ? length - ago : 0;
    const start = end > days ? end - days : 0;
    const count = (counts[end] ?? 0) - (counts[start] ?? 0);
    return { count, mean: count === 0 ? null : ((totals[end] ?? 0) - (totals[start] ?? 0)) / count };
  }
}
