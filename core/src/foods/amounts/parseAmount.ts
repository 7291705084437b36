import type { Food } from '../food.types';
import { NARRATIVE } from '../text/vocabulary';
import { normalised, stemsOf, wordsOf } from '../words/words';
import { amountOf, weighedAmount } from './amountOf';
import { numberAt } from './numbers';
import { partsOf, quantityOf } from './quantity';
import { GRAM, amountIn, portionUnitsOf, unitNameFor, unitsOf, type Amount, type Unit } from './units';
import { isAmountWord } from './vocabulary';

const MAX_AMOUNT_LENGTH = 100;

function numberIn(text: string): number | null {
  const words = wordsOf(text);
  const number = numberAt(words, 0);
  return number?.end === words.length ? number.value : null;
}

/** What `formatAmount` writes reads back, whatever words the unit's name holds. */
function amountInListed(text: string, unit: Unit): Amount | null {
  const name = [1, 2]
    .map((count) => ` ${normalised(unitNameFor(unit, count)).trim().toLowerCase()}`)
    .find((ending) => text.endsWith(ending));
  const count =
    name && /^[\d.,/ ]+$/.test(text.slice(0, -name.length)) ? numberIn(text.slice(0, -name.length)) : null;
  return count === null ? null : amountIn(unit, count);
}

/** An amount typed for a known food: "1,5 cups", "3 slices", "half". Null where any of it is not understood. */
export function parseAmount(typed: string, food: Food | null, bareUnit: Unit = GRAM): Amount | null {
  if (typed.length > MAX_AMOUNT_LENGTH || /^\s*[-–−]/.test(typed)) return null;
  const text = normalised(typed).trim().toLowerCase();
  const bare = numberIn(text);
  const [listed] = [bareUnit, ...unitsOf(food)].flatMap((unit) => amountInListed(text, unit) ?? []);
  if (listed) return listed;
  if (bare !== null) return amountIn(bareUnit, bare);

  const words = wordsOf(text);
  const parts = partsOf(words);
  const known = food ? [...stemsOf(food.name), ...portionUnitsOf(food).flatMap(({ terms }) => terms)] : [];
  const isUnderstood = parts.every((part) => {
    if (part.kind !== 'word') return part.kind !== 'stray';
    const { term } = part.word;
    return isAmountWord(term) || NARRATIVE.has(term) || known.includes(term);
  });
  const quantity = quantityOf(parts);
  if (!isUnderstood || quantity.isAbsurd || (!quantity.isStated && quantity.count === null && !quantity.size))
    return null;
  if (food)
    return amountOf(
      quantity,
      food,
      words.map(({ term }) => term),
    );
  return quantity.measured && weighedAmount(quantity.measured, null);
}
