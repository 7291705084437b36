import { DISHES, type Food } from '../food.types';
import { stem, stemSet } from '../words/stem';
import { nounOf, stemsOf, wordsOf } from '../words/words';
import type { Quantity } from './quantity';
import { portionUnitsOf, type PortionUnit } from './units';
import { HELPINGS, MEASURES, PACKAGING, SIZES, VOLUMES, WEIGHTS, isUnit } from './vocabulary';

/** A food with the way its amount was said. `terms` are those of the whole phrase. */
export interface Asked {
  food: Food;
  quantity: Quantity;
  terms: readonly string[];
}

/** What a portion gains in being chosen. */
const FIT = {
  counted: 8,
  size: 4,
  otherSize: -2.5,
  noun: 3,
  usual: 2.2,
  whole: 2,
  half: -5,
  said: 1.2,
  unsaid: -0.3,
  later: -0.02,
};
/** "A cake" is a piece of one, while "a pizza" is the whole. */
const MAX_OF_ONE = { kcal: 2200, servings: 3.2 };
const WHOLE = stemSet('whole fruit item regular medium each bean pea nut berry');
const PARTS = stemSet('slice piece wedge square');
const BABY = stem('baby');
const HEAPS = stemSet('handful bunch splash');

export const sizeOf = (term: string | null): number => SIZES.get(term ?? '') ?? 1;

export const hasSize = ({ terms }: PortionUnit, size: string | null): boolean =>
  terms.some((term) => term === size || (SIZES.get(size ?? '') === 1 && SIZES.get(term) === 1));

function best(
  portions: readonly PortionUnit[],
  { food, quantity, terms }: Asked,
  bonus: (portion: PortionUnit) => number,
) {
  const [usual] = portionUnitsOf(food);
  const fitOf = (portion: PortionUnit, at: number) => {
    const sizes = portion.terms.filter((term) => SIZES.has(term));
    const isOdd =
      sizes.length > 0
        ? sizes.every((term) => sizeOf(term) !== 1)
        : portion.terms.includes(BABY) && !terms.includes(BABY);
    const isOtherSize = isOdd && (portion !== usual || quantity.size !== null);
    const wordFit = portion.terms
      .filter((term) => !SIZES.has(term) && !isUnit(term))
      .reduce((fit, term) => fit + (terms.includes(term) ? FIT.said : FIT.unsaid), 0);
    return (
      (hasSize(portion, quantity.size) ? FIT.size : isOtherSize ? FIT.otherSize : 0) +
      wordFit +
      bonus(portion) +
      at * FIT.later
    );
  };
  const fits = portions.map(fitOf);
  return portions[fits.indexOf(Math.max(...fits))];
}

/** The portion for "2 slices" or "a cup". One kind of packaging stands for another. */
export function portionIn(unit: string, asked: Asked): PortionUnit | undefined {
  const portions = portionUnitsOf(asked.food);
  const [usual] = portions;
  const named = portions.filter(({ measure = '', terms }, at) => {
    if (MEASURES.has(unit)) return measure === unit;
    return (
      (terms.includes(unit) && !MEASURES.has(measure)) ||
      (at === 0 && unit === 'package' && PACKAGING.has(measure))
    );
  });
  return best(
    named,
    asked,
    (portion) => Number(portion === usual) + (MEASURES.has(unit) && portion.terms[0] === unit ? FIT.noun : 0),
  );
}

/** A cup or a serving is no one thing, but a "medium cup" of coffee is. */
const isBulk = ({ measure = '', terms }: PortionUnit) =>
  [VOLUMES, WEIGHTS, HELPINGS, HEAPS].some((units) => units.has(measure)) || MEASURES.has(terms[0] ?? '');

/** The portion for a count with no unit, which is of the food itself: eggs, grapes, mugs of coffee. */
export function countedPortion(asked: Asked): PortionUnit | undefined {
  const { food, quantity, terms } = asked;
  const { size, inches, isPlural, counted } = quantity;
  const count = quantity.count ?? 1;
  const portions = portionUnitsOf(food);
  const [usual] = portions;
  const isPlain = food.id.startsWith('plain:');
  // "Medium fries" are not one fry.
  const nouns =
    isPlural && count === 1
      ? []
      : [...terms.slice(-1), ...(isPlain ? [nounOf(wordsOf(food.name))?.term] : stemsOf(food.name))];
  const isSaid = ({ terms: own }: PortionUnit) =>
    own.length === 1 && terms.includes(own[0] ?? '') && (!isPlural || count !== 1);
  const isOne = (portion: PortionUnit) =>
    isSaid(portion) ||
    portion.terms.some((term) => nouns.includes(term) && (!portion.measure || term === portion.measure));
  const isWhole = ({ terms: own, measure }: PortionUnit) => !measure && own.some((term) => WHOLE.has(term));
  const mayBeHuge = count < 1 || quantity.isWhole || size !== null || inches !== null;
  const isPlainDish = isPlain && DISHES.includes(food.group);
  const isHuge = ({ grams }: PortionUnit) =>
    (grams * food.per100g.kcal) / 100 > MAX_OF_ONE.kcal ||
    (isPlainDish && grams > MAX_OF_ONE.servings * food.portions[0].grams);
  const isServedInBulk = usual !== undefined && isBulk(usual) && count <= 1;

  const countable = portions.filter((portion) => {
    if (!mayBeHuge && isHuge(portion)) return false;
    if (count > 1 && portion !== usual && PACKAGING.has(portion.measure ?? '') && !isOne(portion))
      return false;
    if (hasSize(portion, size)) return !MEASURES.has(portion.terms[0] ?? '');
    return (
      !isBulk(portion) &&
      (!isServedInBulk || isOne(portion) || (isWhole(portion) && !isPlural && !isPlainDish))
    );
  });
  // "Half a pizza" is not half a slice.
  const isUsualAPart =
    PARTS.has(usual?.measure ?? '') &&
    countable.some((other) => isOne(other) || (count < 1 && isWhole(other)));
  return best(
    countable,
    asked,
    (portion) =>
      Math.max(isOne(portion) ? FIT.noun : 0, isWhole(portion) ? FIT.whole : 0) +
      (portion === usual && !isUsualAPart ? FIT.usual : 0) +
      (portion.terms.length === 1 && portion.terms[0] === counted && quantity.isStated ? FIT.counted : 0) +
      (portion.terms.includes('half') ? FIT.half : 0),
  );
}

/** Whether the tables weigh a food in this unit, which speaks for its being the food meant. */
export const hasUnit = (food: Food, unit: string): boolean =>
  portionUnitsOf(food).some(({ terms }) =>
    terms.some((term) => term === unit || (PACKAGING.has(unit) && PACKAGING.has(term))),
  );
