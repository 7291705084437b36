// The tables are one ASCII text that is read in place, so opening them parses nothing.

const ZERO = 48;
/** Four base-64 digits hold a number below 2^24. */
const WIDTH = 4;

export const packNumbers = (numbers: readonly number[]): string =>
  numbers
    .map((n) => String.fromCharCode(...[18, 12, 6, 0].map((shift) => ZERO + ((n >> shift) & 63))))
    .join('');

/** The number at `index` among those packed from `start` on. */
export function numberAt(text: string, index: number, start = 0): number {
  const at = start + index * WIDTH;
  return (
    ((text.charCodeAt(at) - ZERO) << 18) |
    ((text.charCodeAt(at + 1) - ZERO) << 12) |
    ((text.charCodeAt(at + 2) - ZERO) << 6) |
    (text.charCodeAt(at + 3) - ZERO)
  );
}

/** Rising numbers, up to the first that is not below `limit`. */
export function unpackNumbers(text: string, limit = Infinity): Int32Array {
  const numbers = new Int32Array(text.length / WIDTH);
  for (let index = 0; index < numbers.length; index++) {
    const number = numberAt(text, index);
    if (number >= limit) return numbers.subarray(0, index);
    numbers[index] = number;
  }
  return numbers;
}

/** A count and offsets, then the entries, one a line. An entry can be another list. */
export function packList(entries: readonly string[]): string {
  const offsets = [0];
  let offset = 0;
  entries.forEach((entry) => offsets.push((offset += entry.length + 1)));
  return `${packNumbers([entries.length, ...offsets])}\n${entries.map((entry) => `${entry}\n`).join('')}`;
}

export interface PackedList {
  length: number;
  /** Where an entry starts in the whole text. */
  startOf(index: number): number;
  at(index: number): string;
}

export function openList(text: string, start = 0): PackedList {
  const length = numberAt(text, 0, start);
  const body = start + (length + 2) * WIDTH + 1;
  const startOf = (index: number) => body + numberAt(text, index + 1, start);
  return { length, startOf, at: (index) => text.slice(startOf(index), startOf(index + 1) - 1) };
}

/** The first of `length` sorted keys that is not below `key`. */
export function lowerBound(length: number, keyAt: (index: number) => string, key: string): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keyAt(middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}
