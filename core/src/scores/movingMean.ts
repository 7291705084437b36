export interface KnownMean {
  /** How many of the days have a value. */
  count: number;
  mean: number | null;
}

interface MovingMean extends KnownMean {
  /** Moves on by a day, and returns the value that has left the window. */
  push(value: number | null): number | null;
}

/** The mean of the last `days` values, kept up in constant time. Null is a gap. */
export function movingMean(days: number): MovingMean {
  const values = new Array<number | null>(days).fill(null);
  let slot = 0;
  // Two sums of the same values in the same order, so that a window of zeros gives exactly 0.
  let entered = 0;
  let left = 0;
  let count = 0;

  const window: MovingMean = {
    count,
    mean: null,
    push(value) {
      const oldest = values[slot] ?? null;
      values[slot] = value;
      if (++slot === days) slot = 0;
      if (value !== null) {
        entered += value;
        count++;
      }
      if (oldest !== null) {
        left += oldest;
        count--;
      }
      window.count = count;
      window.mean = count === 0 ? null : (entered - left) / count;
      return oldest;
    },
  };
  return window;
}
