import type { Word } from '../words/words';
import { ARTICLES, FRACTIONS, LOOSE_COUNTS, SPELLED_NUMBERS, VOLUMES, WEIGHTS, isUnit } from './vocabulary';

/** "80/20" is a kind of mince, and "12/25" a date. */
const MAX_DENOMINATOR = 16;
const DOZEN = 12;

export interface ReadNumber {
  value: number;
  /** The place of the first word after it. */
  end: number;
}

const termAt = (words: readonly Word[], at: number) => words[at]?.term ?? '';

function digitsAt(words: readonly Word[], at: number): ReadNumber | null {
  const term = termAt(words, at);
  const unit = WEIGHTS.get(termAt(words, at + 1)) ?? VOLUMES.get(termAt(words, at + 1));
  // Nobody weighs food to the milligram, so "1.200 g" holds a thousands mark. "1,200 kg" does not.
  if (unit?.size === 1 && /^[1-9]\d?[.,]\d{3}$/.test(term))
    return { value: Number(term.replace(/\D/, '')), end: at + 1 };
  return /^(\d+|\d*[.,]\d+)$/.test(term) ? { value: Number(term.replace(',', '.')), end: at + 1 } : null;
}

function belowHundredAt(words: readonly Word[], at: number): ReadNumber | null {
  const value = SPELLED_NUMBERS.get(termAt(words, at));
  if (value === undefined) return null;
  const ones = SPELLED_NUMBERS.get(termAt(words, at + 1)) ?? Infinity;
  return value >= 20 && ones < 10 ? { value: value + ones, end: at + 2 } : { value, end: at + 1 };
}

function spelledAt(words: readonly Word[], at: number): ReadNumber | null {
  const first = belowHundredAt(words, at);
  const next = first?.end ?? at;
  if (termAt(words, next) === 'hundred') {
    const rest = belowHundredAt(words, next + (termAt(words, next + 1) === 'and' ? 2 : 1));
    return { value: 100 * (first?.value ?? 1) + (rest?.value ?? 0), end: rest?.end ?? next + 1 };
  }
  const tenths = termAt(words, next) === 'point' ? belowHundredAt(words, next + 1) : null;
  return tenths ? { value: Number(`${first?.value ?? 0}.${tenths.value}`), end: tenths.end } : first;
}

/** "1/2", "half", "a third", "three quarters". */
function fractionAt(words: readonly Word[], at: number): ReadNumber | null {
  const term = termAt(words, at);
  const written = /^(\d+)\/(\d+)$/.exec(term);
  if (written) {
    const bottom = Number(written[2]);
    return bottom > 0 && bottom <= MAX_DENOMINATOR
      ? { value: Number(written[1]) / bottom, end: at + 1 }
      : null;
  }
  const alone = FRACTIONS.get(term);
  // "Third" by itself is more often a place in a row.
  if (
    alone &&
    (alone >= 1 / 2 || term === 'quarter' || isUnit(termAt(words, at + 1)) || termAt(words, at + 1) === 'of')
  )
    return { value: alone, end: at + 1 };
  const part = FRACTIONS.get(termAt(words, at + 1));
  const parts = ARTICLES.has(term) ? 1 : (SPELLED_NUMBERS.get(term) ?? digitsAt(words, at)?.value);
  return part && parts ? { value: parts * part, end: at + 2 } : null;
}

/** The "and a half" of "two and a half" or "a cup and a half". */
export function addedFractionAt(words: readonly Word[], at: number): ReadNumber | null {
  const fraction = /^(and|&)$/.test(termAt(words, at)) ? fractionAt(words, at + 1) : null;
  return fraction && fraction.value < 1 ? fraction : null;
}

function singleAt(words: readonly Word[], at: number): ReadNumber | null {
  const start = ARTICLES.has(termAt(words, at)) ? at + 1 : at;
  const loose = LOOSE_COUNTS.get(termAt(words, start));
  if (loose) return { value: loose, end: start + 1 };
  const fraction = fractionAt(words, at);
  if (fraction) return fraction;
  const whole =
    termAt(words, start) === 'hundred'
      ? spelledAt(words, start)
      : (digitsAt(words, at) ?? spelledAt(words, at));
  if (!whole) return null;
  const afterDash = termAt(words, whole.end) === '-' ? whole.end + 1 : whole.end;
  const rest = termAt(words, afterDash).includes('/')
    ? fractionAt(words, afterDash)
    : addedFractionAt(words, whole.end);
  return rest ? { value: whole.value + rest.value, end: rest.end } : whole;
}

/** The number that starts at a word, in digits or spelt out. A range counts as its middle. */
export function numberAt(words: readonly Word[], at: number): ReadNumber | null {
  const low = singleAt(words, at);
  if (!low) return null;
  const dozenAt = ARTICLES.has(termAt(words, low.end)) ? low.end + 1 : low.end;
  if (termAt(words, dozenAt) === 'dozen') return { value: low.value * DOZEN, end: dozenAt + 1 };
  const high = /^([-–]|to|or)$/.test(termAt(words, low.end)) ? singleAt(words, low.end + 1) : null;
  return high && high.value > low.value ? { value: (low.value + high.value) / 2, end: high.end } : low;
}
