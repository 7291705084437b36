export interface Trailing {
  count: number;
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
  return { count, mean: count === 0 ? null : total / count };
}
