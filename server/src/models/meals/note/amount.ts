import type { Food } from '@health-trends/core/foods';
import type { Term } from './terms';
import {
  COUNTS,
  FACTORS,
  FRACTIONS,
  HELPINGS,
  MEASURES,
  PADDING,
  PIECES,
  SIZES,
  WEIGHTS,
} from './vocabulary';

const MAX_COUNT = 50;
const MAX_FACTOR = 10;

export type Amount =
  | { kind: 'weight'; grams: number }
  | { kind: 'count'; count: number; unit: string | null }
  /** A multiple of what the photo shows. */
  | { kind: 'factor'; factor: number };

const isUnit = (word: string) => [WEIGHTS, MEASURES, PIECES, HELPINGS].some((units) => units.has(word));

function unitOf(word: string): string | undefined {
  return [word, word.replace(/s$/, ''), word.replace(/es$/, '')].find(isUnit);
}

const numberOf = ({ text, value }: Term) => value ?? COUNTS.get(text) ?? FRACTIONS.get(text);

export const isAmountTerm = (term: Term): boolean =>
  numberOf(term) !== undefined ||
  unitOf(term.text) !== undefined ||
  term.text === '%' ||
  [FACTORS, SIZES, PADDING].some((known) => known.has(term.text));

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
  if (weight) return { kind: 'weight', grams: value * weight };
  // "2% milk" names a kind of milk.
  if (next?.text === '%') return foodAt === end + 1 ? null : factorOf(value / 100);
  if (unit && HELPINGS.has(unit) && (unit !== 'x' || foodAt < 0)) return factorOf(value);
  const isOfOne = ['a', 'an'].includes(terms[foodAt - 1]?.text ?? '');
  if (!unit && value < 1 && !isOfOne) return factorOf(value);
  if (!unit && foodAt < 0) return terms[start - 1]?.text === 'x' ? factorOf(value) : null;
  // A number after the food counts it only at the very end ("eggs x2"), and not in "eggs at 7".
  const isStray = !unit && foodAt < start && (next || !terms.slice(foodAt + 1, start).every(isAmountTerm));
  return isStray || value > MAX_COUNT ? null : { kind: 'count', count: value, unit: unit ?? null };
}

/** The amount that one clause gives. A weight wins over a count, as in "2 fillets 250 g". */
export function amountOf(terms: readonly Term[]): Amount | null {
  const numbered = terms.flatMap((_, start) => numberedAmount(terms, start) ?? []);
  const given = numbered.find(({ kind }) => kind === 'weight') ?? numbered[0];
  if (given) return given;
  const words = terms.map(({ text }) => text);
  const unit = words.map(unitOf).find((word = '') => MEASURES.has(word) || PIECES.has(word));
  if (unit && words.includes(unit)) return { kind: 'count', count: 1, unit };
  return factorOf(words.map((word) => FACTORS.get(word) ?? SIZES.get(word)).find(Boolean));
}

/** The weight of one egg, slice or cup of a food. */
function gramsEach(food: Food, unit: string | null, count: number): number {
  const portions = food.portions.map(({ label, grams }) => {
    const [number = '', ...rest] = label.split(' ');
    const [top = 1, bottom = 1] = number.replace('½', '1/2').split('/').map(Number);
    return { each: grams / (top / bottom || 1), unit: rest.map(unitOf).find(Boolean) };
  });
  const named = portions.find((portion) => portion.unit === unit);
  // "2 toasts" are two slices, but "half a pizza" is not half a slice.
  const isPiece = (name = '') => count >= 1 && PIECES.has(name) && name !== 'bowl';
  const whole = portions.find((portion) => !portion.unit);
  const piece = portions.find((portion) => isPiece(portion.unit));
  const single = unit ? (piece ?? whole) : (whole ?? piece);
  return named?.each ?? MEASURES.get(unit ?? '') ?? single?.each ?? food.portions[0].grams;
}

export function gramsFor(amount: Amount | null, food: Food, seenGrams: number): number {
  if (!amount) return seenGrams;
  if (amount.kind === 'weight') return amount.grams;
  return amount.kind === 'factor'
    ? seenGrams * amount.factor
    : amount.count * gramsEach(food, amount.unit, amount.count);
}
