import type { Term } from './terms';
import {
  COUNTS,
  DRY,
  FACTORS,
  FRACTIONS,
  HELPINGS,
  MEASURES,
  PADDING,
  PIECES,
  SAME_UNITS,
  SIZES,
  WEIGHTS,
} from './vocabulary';

const MAX_COUNT = 50;
const MAX_FACTOR = 10;
/** More than this is somebody's own weight, or a slip. */
const MAX_GRAMS = 5000;

export type Quantity = (
  { kind: 'weight'; grams: number } | { kind: 'count'; count: number; unit: string | null }
) & {
  /** Measured before cooking. */
  isDry?: true;
  /** What was left over, and not what was eaten. */
  isLeft?: true;
};

export type Amount =
  | Quantity
  /** A multiple of what the photo shows. */
  | { kind: 'factor'; factor: number };

const isUnit = (word: string) => [WEIGHTS, MEASURES, PIECES, HELPINGS].some((units) => units.has(word));

export function unitOf(word: string): string | undefined {
  return [word, word.replace(/s$/, ''), word.replace(/es$/, '')]
    .map((form) => SAME_UNITS.get(form) ?? form)
    .find(isUnit);
}

const numberOf = ({ text, value }: Term) => value ?? COUNTS.get(text) ?? FRACTIONS.get(text);

export const isAmountTerm = (term: Term): boolean =>
  numberOf(term) !== undefined ||
  unitOf(term.text) !== undefined ||
  term.text === '%' ||
  [FACTORS, SIZES, PADDING, DRY].some((known) => known.has(term.text));

/** The number at `start`, with the fraction after it, as in "1 1/2" and "two thirds". */
function numberAt(terms: readonly Term[], start: number): { value: number; end: number } | null {
  const [first, second] = terms.slice(start);
  const value = first && numberOf(first);
  if (value === undefined) return null;
  if (second?.text.includes('/')) return { value: value + (second.value ?? 0), end: start + 2 };
  const fraction = second && FRACTIONS.get(second.text);
  return fraction ? { value: value * fraction, end: start + 2 } : { value, end: start + 1 };
}

const factorOf = (factor: number | undefined): Amount | null =>
  factor && factor <= MAX_FACTOR ? { kind: 'factor', factor } : null;

function numberedAmount(terms: readonly Term[], start: number): Amount | null {
  const number = numberAt(terms, start);
  if (!number || !(number.value > 0 && Number.isFinite(number.value))) return null;
  const { value, end } = number;
  const next = terms.slice(end).find(({ text }) => !PADDING.has(text) && !SIZES.has(text));
  const unit = next && unitOf(next.text);
  const weight = WEIGHTS.get(unit ?? '');
  const foodAt = terms.findIndex((term) => term.food);
  if (weight) return value * weight <= MAX_GRAMS ? { kind: 'weight', grams: value * weight } : null;
  // "2% milk" and "chocolate 70%" name kinds of food, unlike "50% of the rice".
  if (next?.text === '%') return foodAt < 0 || terms[end + 1]?.text === 'of' ? factorOf(value / 100) : null;
  if (unit && HELPINGS.has(unit) && (unit !== 'x' || foodAt < 0)) return factorOf(value);
  // "Half an egg" and "1/2 avocado" are shares of one, while "half the rice" is a share of what is seen.
  const isOneFruit = terms[end]?.food?.group === 'fruit' && !terms[end].text.endsWith('s');
  const isOfOne = isOneFruit || ['a', 'an'].includes(terms[foodAt - 1]?.text ?? '');
  if (!unit && value < 1 && !isOfOne) return factorOf(value);
  if (!unit && foodAt < 0) return terms[start - 1]?.text === 'x' ? factorOf(value) : null;
  // A number after the food counts it only at the very end ("eggs x2"), and not in "eggs at 7".
  const isStray = !unit && foodAt < start && (next || !terms.slice(foodAt + 1, start).every(isAmountTerm));
  return isStray || value > MAX_COUNT ? null : { kind: 'count', count: value, unit: unit ?? null };
}

/** "60 g each" after a count of two is 120 g. */
export const timesCount = (each: Amount, counted: Amount | null | undefined): Amount =>
  each.kind === 'weight' && counted?.kind === 'count' ? { ...each, grams: each.grams * counted.count } : each;

/** The amount that one clause gives. A weight wins over a count, as in "2 fillets 250 g". */
export function amountOf(terms: readonly Term[]): Amount | null {
  const numbered = terms.flatMap((_, start) => numberedAmount(terms, start) ?? []);
  const given = numbered.find(({ kind }) => kind === 'weight') ?? numbered[0];
  const words = terms.map(({ text }) => text);
  if (given) return words.includes('each') ? timesCount(given, numbered[0]) : given;
  const unit = words.map(unitOf).find((word = '') => MEASURES.has(word) || PIECES.has(word));
  if (unit && words.some((word) => (SAME_UNITS.get(word) ?? word) === unit))
    return { kind: 'count', count: 1, unit };
  return factorOf(words.map((word) => FACTORS.get(word) ?? SIZES.get(word)).find(Boolean));
}
