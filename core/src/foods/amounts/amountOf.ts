import { DISHES, type Food } from '../food.types';
import { stemSet } from '../words/stem';
import { stemsOf } from '../words/words';
import { countedPortion, hasSize, portionIn, sizeOf, type Asked } from './portions';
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
import { HELPINGS, KINDRED_UNITS, LOOSE_MEASURES, MEASURES, PIECES, SHOWN_AS, VESSELS } from './vocabulary';

/** "2 salads" are two servings, but "12 noodles" are not twelve. */
const MAX_COUNTED_SERVINGS = 4;
/** "Chicken 200" is in grams. */
const MIN_BARE_GRAMS = 30;
const GRAMS_IN_SLICE = 25;

/** "3 cheese omelette" is one omelette. */
const VARIETIES = stemSet('cheese meat bean topping season spice grain layer berry');

const shown = (term: string) => SHOWN_AS.get(term) ?? term;

/** A size that the portion does not name scales it. */
function sized(unit: Unit | PortionUnit, { size, count }: Quantity): Amount {
  const factor = 'terms' in unit && hasSize(unit, size) ? 1 : sizeOf(size);
  const name =
    factor === 1
      ? unit.name
      : `${shown(size ?? '')} ${unit.name.replace(/^(small|medium|regular|large) /, '')}`;
  return amountIn({ name, grams: unit.grams * factor }, count ?? 1);
}

function servings({ food, quantity }: Asked): Amount {
  const usual = usualAmount(food);
  return sized(usual.count === 1 ? usual.unit : { name: 'serving', grams: usual.grams }, quantity);
}

function counted(asked: Asked): Amount | null {
  const { food, quantity } = asked;
  const portion = countedPortion(asked);
  if (portion) return sized(portion, quantity);
  return (quantity.count ?? 1) <= MAX_COUNTED_SERVINGS || food.group === 'drink' ? servings(asked) : null;
}

/** The food's own portion of that name, or else the nearest that can be told. */
function inUnit(unit: string, asked: Asked): Amount | null {
  const { food, quantity } = asked;
  const name = shown(unit);
  const own = portionIn(unit, asked);
  if (own) return sized(MEASURES.has(unit) && own.terms[0] === unit ? { ...own, name } : own, quantity);
  const isDish = DISHES.includes(food.group);
  if (HELPINGS.has(unit) || (unit === 'bowl' && isDish && food.group !== 'soup')) return servings(asked);

  const kin =
    KINDRED_UNITS.find(([first]) => first === unit) ?? KINDRED_UNITS.find((units) => units.includes(unit));
  const kindred = kin?.map((other) => portionIn(other, asked)).find(Boolean);
  const millilitres =
    MEASURES.get(unit) ?? (kindred && food.group !== 'drink' ? undefined : VESSELS.get(unit));
  if (millilitres) return sized({ name, grams: millilitres * densityOf(food) }, quantity);
  if (kindred) return sized(kindred, quantity);
  const grams = LOOSE_MEASURES.get(unit) ?? (unit === 'slice' && !isDish ? GRAMS_IN_SLICE : undefined);
  if (grams) return sized({ name, grams }, quantity);
  return PIECES.has(unit) && unit !== 'slice' ? counted(asked) : servings(asked);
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

/** With no number, a portion may still be named: "footlong sub". */
function unnumbered({ food, terms }: Asked): Amount {
  const names = stemsOf([food.name, ...food.aliases].join(' '));
  const named = portionUnitsOf(food).find(({ name }) => terms.includes(name) && !names.includes(name));
  return named ? amountIn({ name: named.name, grams: named.grams }, 1) : usualAmount(food);
}

/** How much of a food a quantity is, or null where that cannot be told. `terms` are those of the whole phrase. */
export function amountOf(quantity: Quantity, food: Food, terms: readonly string[]): Amount | null {
  const { measured, unit, count, inches, size, isPlural, isMultiple, isWhole } = quantity;
  const asked = { food, quantity, terms };
  if (quantity.isAbsurd) return null;
  if (measured) return weighedAmount(measured, food);
  // "Fish sticks" are a usual helping of them, and not one stick.
  if (unit && PIECES.has(unit) && count === null && isPlural && usualAmount(food).count > 1)
    return usualAmount(food);
  if (unit) return inUnit(unit, asked);
  if (inches) return inInches(food, inches, count ?? 1) ?? counted(asked);
  // "Whole pizza" is one, but "whole almonds" are not.
  if (count === null) return size || (isWhole && !isPlural) ? counted(asked) : unnumbered(asked);
  if (count > 2 && !isPlural && VARIETIES.has(quantity.counted ?? '') && DISHES.includes(food.group))
    return null;
  if (count >= MIN_BARE_GRAMS && quantity.counted === null) return amountIn(GRAM, count);
  const usual = usualAmount(food);
  // "Double bacon" is twice the usual three slices.
  return isMultiple && usual.count !== 1 && !terms.includes(usual.unit.name)
    ? servings(asked)
    : counted(asked);
}
