export interface Trailing {
  count: number;
  total: number;
  mean: number | null;
}

/** The mean of the known values among the `length` that end at index `last`. */
export function trailing(column: readonly (number | null)[], last: number, length: number): Trailing {
  let count = 0;
  let total = 0;
  for (let index = last < length ? 0 : last - length + 1; index <= last; index++) {
    const value = column[index];
    if (typeof value === 'number') {
      count++;
      total += value;
    }
  }
  return { count, total, mean: count === 0 ? null : total / count };
}

const WEEK = 7;

/** Trailing means over whole weeks. A month is four stored weeks: quicker than 28 days, and with no drift. */
export class WeeklyMeans {
  private readonly values: (number | null)[] = [];
  private readonly weeks: Trailing[] = [];

  /** Takes the next day's value. */
  push(value: number | null): void {
    this.weeks.push(trailing(this.values, this.values.push(value) - 1, WEEK));
  }

  /** The mean of the known values among the last `days`, a multiple of 7. */
  over(days: number): Trailing {
    const { weeks } = this;
    let count = 0;
    let total = 0;
    for (let at = weeks.length - 1; at >= 0 && at >= weeks.length - days; at -= WEEK) {
      const week = weeks[at];
      if (week === undefined) break;
      count += week.count;
      total += week.total;
    }
    return { count, total, mean: count === 0 ? null : total / count };
  }
}
