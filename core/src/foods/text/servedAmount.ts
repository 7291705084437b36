import { amountOf } from '../amounts/amountOf';
import { amountIn, portionUnitsOf, usualAmount, type Amount } from '../amounts/units';
import type { Food } from '../food.types';
import { contentOf, wordsIn } from './clauses';
import type { Mention } from './mention';
import type { Phrase } from './phrases';

/** Milk on cereal is about half a glass. */
const MILK_ON_CEREAL = { name: 'ml', grams: 1, count: 150 };

/** Where no amount is given, it depends on what the food comes with: milk in coffee is a splash. */
function besideAmount(food: Food, host: Food | undefined): Amount | null {
  const splash = portionUnitsOf(food).find(({ name }) => name === 'splash');
  if (!splash || !host) return null;
  if (host.group === 'drink') return amountIn({ name: splash.name, grams: splash.grams }, 1);
  const { count, ...unit } = MILK_ON_CEREAL;
  return host.group === 'breakfast' && host.portions[0].grams < count ? amountIn(unit, count) : null;
}

/** "Eggs" are two, where the usual portion is one and the food lists a pair. */
function pluralAmount(phrase: Phrase, food: Food): Amount | null {
  const isPlural = contentOf(phrase).some(
    ({ text, term }) => text.endsWith('s') && term === portionUnitsOf(food)[0]?.terms[0],
  );
  const pair =
    isPlural && usualAmount(food).count === 1 && portionUnitsOf(food).find(({ count }) => count === 2);
  return pair ? amountIn({ name: pair.name, grams: pair.grams }, 2) : null;
}

/** How much of a mentioned food there is, or null where its amount cannot be told. `host` is the food before it. */
export function servedAmount(phrase: Phrase, { food, quantity }: Mention, host?: Food): Amount | null {
  const isUnsaid = quantity.count === null && !quantity.isStated && !quantity.size && !quantity.inches;
  const isBeside =
    ['with', 'inside', 'madeOf', 'none'].includes(phrase.clause.join) || host?.group === 'breakfast';
  const implied = isUnsaid
    ? ((isBeside ? besideAmount(food, host) : null) ?? pluralAmount(phrase, food))
    : null;
  return (
    implied ??
    amountOf(
      quantity,
      food,
      wordsIn(phrase).map(({ term }) => term),
    )
  );
}
