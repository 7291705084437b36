import type { Food, FoodGroup } from '../food.types';
import { stemSet } from '../words/stem';
import { stemsOf } from '../words/words';
import type { Measured, Quantity } from './quantity';
import {
  GRAM,
  amountIn,
  densityOf,
  portionUnitsOf,
  usualAmount,
  type Amount,
  type PortionUnit,
  type Unit,
} from './units';
import {
  HELPINGS,
  KINDRED_UNITS,
  LOOSE_MEASURES,
  MEASURES,
  PIECES,
  SHOWN_AS,
  SIZES,
  VESSELS,
  VOLUMES,
  WEIGHTS,
} from './vocabulary';

/** "2 salads" are two servings, but "12 noodles" are not twelve. */
const MAX_COUNTED_SERVINGS = 4;
/** "Chicken 200" is in grams. */
const MIN_BARE_GRAMS = 30;
/** "A cake" is a piece of one, while "a pizza" is the whole. */
const MAX_KCAL_OF_ONE = 2200;
const GRAMS_IN_SLICE = 25;

export const DISHES: readonly FoodGroup[] = ['main', 'soup', 'salad', 'starter', 'breakfast', 'dessert'];
/** "3 cheese omelette" is one omelette. */
const VARIETIES = stemSet('cheese meat bean topping season spice grain layer berry');
const WHOLE = stemSet('whole fruit item regular medium each');

/** What a portion gains in being chosen. */
const FIT = {
  size: 4,
  otherSize: -2.5,
  counted: 5,
  noun: 3,
  usual: 2.2,
  whole: 2,
  saidWord: 1.2,
  unsaidWord: -0.3,
  later: -0.02,
};

const sizeOf = (term: string | null) => SIZES.get(term ?? '') ?? 1;
const hasSize = ({ terms }: PortionUnit, size: string | null) =>
  size !== null && terms.some((term) => term === size || (sizeOf(size) === 1 && SIZES.get(term) === 1));

function best(
  units: readonly PortionUnit[],
  quantity: Quantity,
  said: readonly string[],
  bonus: (unit: PortionUnit) => number,
) {
  let chosen: PortionUnit | undefined;
  let most = -Infinity;
  units.forEach((unit, at) => {
    const sizes = unit.terms.filter((term) => SIZES.has(term));
    const isOtherSize = sizes.length > 0 && sizes.every((term) => sizeOf(term) !== 1);
    const sizeFit = hasSize(unit, quantity.size) ? FIT.size : isOtherSize ? FIT.otherSize : 0;
    const wordFit = unit.terms.reduce(
      (fit, term) =>
        fit +
        (SIZES.has(term) || term === unit.measure ? 0 : said.includes(term) ? FIT.saidWord : FIT.unsaidWord),
      0,
    );
    const fit = sizeFit + wordFit + bonus(unit) + at * FIT.later;
    if (fit > most) [chosen, most] = [unit, fit];
  });
  return chosen;
}

/** A size that the portion does not name scales it. */
function sized(unit: Unit | PortionUnit, { size, count }: Quantity): Amount {
  const factor = 'terms' in unit && hasSize(unit, size) ? 1 : sizeOf(size);
  const name = factor === 1 ? unit.name : `${SHOWN_AS.get(size ?? '') ?? size} ${unit.name}`;
  return amountIn({ name, grams: unit.grams * factor }, count ?? 1);
}

function servings(food: Food, quantity: Quantity): Amount {
  const usual = usualAmount(food);
  return sized(usual.count === 1 ? usual.unit : { name: 'serving', grams: usual.grams }, quantity);
}

const isBulk = ({ measure = '' }: PortionUnit) =>
  [MEASURES, VOLUMES, WEIGHTS, HELPINGS].some((units) => units.has(measure)) ||
  /^(handful|bunch|splash)$/.test(measure);

/** A count with no unit is of the food itself: eggs, grapes, mugs of coffee. */
function counted(food: Food, quantity: Quantity, said: readonly string[]): Amount | null {
  const { count, size } = quantity;
  const units = portionUnitsOf(food);
  const nouns = [...said.slice(-1), ...stemsOf(food.name)];
  const isShare = (count ?? 1) < 1;
  const mayBeHuge = isShare || said.includes('whole') || size !== null || quantity.inches !== null;
  const countable = units.filter(
    (unit) =>
      (!isBulk(unit) || (hasSize(unit, size) && !MEASURES.has(unit.terms[0] ?? ''))) &&
      (mayBeHuge || (unit.grams * food.per100g.kcal) / 100 <= MAX_KCAL_OF_ONE),
  );
  const [usual] = units;
  const isOne = ({ terms, measure }: PortionUnit) =>
    terms.some((term) => nouns.includes(term) && (!measure || term === measure));
  const isWhole = ({ terms, measure }: PortionUnit) => !measure && terms.some((term) => WHOLE.has(term));
  const isServedInBulk = usual !== undefined && isBulk(usual) && (count ?? 1) <= 2;
  const chosen = best(
    countable.filter(
      (unit) => !isServedInBulk || isOne(unit) || isWhole(unit) || hasSize(unit, size) || (count ?? 1) > 1,
    ),
    quantity,
    said,
    (unit) =>
      Math.max(isOne(unit) ? FIT.noun : 0, isWhole(unit) ? FIT.whole : 0) +
      (unit === usual
        ? FIT.usual *
          Number(
            !unit.measure ||
              !PIECES.has(unit.measure) ||
              !countable.some((other) => isOne(other) || (isShare && isWhole(other))),
          )
        : 0) +
      (unit.name === quantity.counted && (count ?? 1) > 1 ? FIT.counted : 0) -
      (unit.terms.includes('half') ? FIT.usual + FIT.noun : 0),
  );
  if (chosen) return sized(chosen, quantity);
  return (count ?? 1) <= MAX_COUNTED_SERVINGS || food.group === 'drink' ? servings(food, quantity) : null;
}

function portionNamed(food: Food, unit: string, quantity: Quantity, said: readonly string[]) {
  const units = portionUnitsOf(food);
  const named = units.filter(({ measure, terms }) =>
    MEASURES.has(unit) ? measure === unit : terms.includes(unit) && !MEASURES.has(measure ?? ''),
  );
  return best(named, quantity, said, (portion) => Number(portion === units[0]));
}

/** Whether the tables weigh a food in this unit, which speaks for its being the food meant. */
export const hasUnit = (food: Food, unit: string): boolean =>
  portionUnitsOf(food).some(({ terms }) => terms.includes(unit));

function inUnit(
  food: Food,
  unit: string,
  name: string,
  quantity: Quantity,
  said: readonly string[],
): Amount | null {
  const own = portionNamed(food, unit, quantity, said);
  if (own) return sized(MEASURES.has(unit) && own.terms[0] === unit ? { ...own, name } : own, quantity);
  const isDish = DISHES.includes(food.group);
  if (HELPINGS.has(unit) || (unit === 'bowl' && isDish && food.group !== 'soup'))
    return servings(food, quantity);
  const measure = MEASURES.get(unit);
  if (measure) return sized({ name, grams: measure * densityOf(food) }, quantity);
  const kindred = (
    KINDRED_UNITS.find(([first]) => first === unit) ??
    KINDRED_UNITS.find((kin) => kin.includes(unit)) ??
    []
  )
    .map((other) => portionNamed(food, other, quantity, said))
    .find(Boolean);
  const vessel = VESSELS.get(unit);
  if (vessel && (!kindred || food.group === 'drink'))
    return sized({ name, grams: vessel * densityOf(food) }, quantity);
  if (kindred) return sized(kindred, quantity);
  const grams = LOOSE_MEASURES.get(unit) ?? (unit === 'slice' && !isDish ? GRAMS_IN_SLICE : undefined);
  if (grams) return sized({ name, grams }, quantity);
  return PIECES.has(unit) && unit !== 'slice' ? counted(food, quantity, said) : servings(food, quantity);
}

/** A pizza grows with the square of its width, and a sub with its length. */
function inInches(food: Food, inches: number, count: number): Amount | null {
  const widths = portionUnitsOf(food).flatMap((unit) => {
    const width = unit.measure ? null : /(\d+)(?:"|-inch)/.exec(unit.name);
    return width ? { unit, width: Number(width[1]) } : [];
  });
  const [nearest] = widths.sort((a, b) => Math.abs(a.width - inches) - Math.abs(b.width - inches));
  if (!nearest || inches < nearest.width / 2 || inches > nearest.width * 2) return null;
  const isRound = nearest.unit.terms.includes('pizza');
  const grams = nearest.unit.grams * (inches / nearest.width) ** (isRound ? 2 : 1);
  return amountIn({ name: `${inches}-inch${isRound ? ' pizza' : ''}`, grams }, count);
}

export const weighedAmount = ({ value, unit, size, isVolume }: Measured, food: Food | null): Amount =>
  amountIn({ name: unit, grams: size * (isVolume && food ? densityOf(food) : 1) }, value);

/** How much of a food a quantity is, or null where that cannot be told. `said` are the terms of the whole phrase. */
export function amountOf(quantity: Quantity, food: Food, said: readonly string[]): Amount | null {
  const { measured, unit, count, inches, size } = quantity;
  if (quantity.isAbsurd) return null;
  if (measured) return weighedAmount(measured, food);
  if (unit) return inUnit(food, unit, SHOWN_AS.get(unit) ?? unit, quantity, said);
  const wide = inches && inInches(food, inches, count ?? 1);
  if (wide) return wide;
  if (count === null && size === null && !inches) return usualAmount(food);
  if (
    (count ?? 0) > 1 &&
    !quantity.isPlural &&
    VARIETIES.has(quantity.counted ?? '') &&
    DISHES.includes(food.group)
  )
    return null;
  if (count !== null && count >= MIN_BARE_GRAMS && quantity.counted === null) return amountIn(GRAM, count);
  return quantity.isMultiple && usualAmount(food).count !== 1 && !said.includes(usualAmount(food).unit.name)
    ? servings(food, quantity)
    : counted(food, quantity, said);
}
