import type { Quantity } from '../amounts/quantity';
import { HELPINGS, SIZES } from '../amounts/vocabulary';
import { says, wordsIn } from './clauses';
import type { Phrase } from './phrases';
import { LEAVING, MORE, SHARES_EATEN } from './vocabulary';

const MAX_FACTOR = 10;
const FACTOR = { more: 1.5, less: 0.7 };

/** The amount is what was not eaten: "left half", "50 g less". */
export const isLeaving = (phrase: Phrase): boolean =>
  says(phrase, LEAVING) || LEAVING.has(phrase.clause.rulingOut?.term ?? '');

function statedFactor(
  phrase: Phrase,
  { count, unit, size, measured, inches, isOfOne, isMultiple, isStated }: Quantity,
) {
  if (measured || inches || (unit && !HELPINGS.has(unit))) return null;
  const sizeFactor = SIZES.get(size ?? '');
  if (unit || isMultiple) return (count ?? 1) * (sizeFactor ?? 1);
  if (isStated) return count !== null && count < 1 && !isOfOne ? count : null;
  if (says(phrase, MORE)) return count === null ? FACTOR.more : null;
  return sizeFactor ?? null;
}

/** By how much a phrase scales what is already there: "half", "x2", "extra", "left a quarter". */
export function factorOf(phrase: Phrase, quantity: Quantity): number | null {
  const eaten = wordsIn(phrase)
    .map(({ term }) => SHARES_EATEN.get(term))
    .find(Boolean);
  if (eaten) return eaten;
  const stated = statedFactor(phrase, quantity);
  if (!isLeaving(phrase)) return stated && stated <= MAX_FACTOR && !phrase.clause.rulingOut ? stated : null;
  if (stated === null) return says(phrase, LEAVING) && !quantity.isStated ? FACTOR.less : null;
  return stated > 0 && stated < 1 ? 1 - stated : null;
}
