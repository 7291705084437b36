import { MAX_DECIMALS, parseNumber } from '../fields';
import type { Unit } from '../foods';
import { NUTRIENTS, type Nutrient } from '../model';
import { roundTo } from '../numbers';
import {
  energyIn,
  exactFiguresOf,
  figureErrors,
  figureText,
  whyImpossible,
  type EnergyUnit,
} from './figures';
import { countOf, densityOf, isAmountLeftOut, type FoodForm, type ItemForm } from './itemForm';
import { perNutrient } from './totals';
import { amountRule, hasWeight, isWeightUnit, steppedCount, toGrams } from './weight';

function resized<Form extends FoodForm>(food: Form, size: number): Form {
  const { density, unit, energyUnit } = food;
  const figures =
    density &&
    size !== food.size &&
    perNutrient((nutrient) => figureText(nutrient, density[nutrient] * size, energyUnit));
  return { ...food, ...figures, size, amount: String(countOf({ unit, size })) };
}

const sizeOf = (count: number, unit: Unit) => (hasWeight(unit) ? toGrams(count, unit) : count);

/** Three of one kind of slice stand for three of another. Otherwise an alternative takes the same weight. */
function following(other: FoodForm, item: FoodForm): FoodForm {
  if (!isWeightUnit(item.unit) && other.unit.name === item.unit.name)
    return resized(other, sizeOf(countOf(item), other.unit));
  return hasWeight(item.unit) && hasWeight(other.unit) ? resized(other, item.size) : other;
}

function withSize(item: ItemForm, size: number): ItemForm {
  const changed = resized(item, size);
  return { ...changed, alternatives: item.alternatives.map((other) => following(other, changed)) };
}

export function withAmount(item: ItemForm, amount: string): ItemForm {
  if (isAmountLeftOut({ ...item, amount })) return { ...item, amount, size: 0 };
  const { value } = parseNumber(amount, amountRule(item.unit));
  return { ...(value === undefined ? item : withSize(item, sizeOf(value, item.unit))), amount };
}

export const stepped = (item: ItemForm, direction: 1 | -1): ItemForm =>
  withAmount(item, String(steppedCount(countOf(item), direction, item.unit)));

/** The same weight in another unit. */
export const withUnit = (item: ItemForm, unit: Unit): ItemForm => resized({ ...item, unit }, item.size);

export const withName = (item: ItemForm, name: string): ItemForm => ({ ...item, name, foodId: undefined });

function densityShown(food: FoodForm): FoodForm['density'] {
  const figures = exactFiguresOf(food);
  return hasWeight(food.unit) && whyImpossible(figures, food.size) ? null : densityOf(figures, food.size);
}

/**
 * Ties figures that came before their weight to it, once that weight is finished: the "1" of "150" is not,
 * and nor is a step on the way up from nothing.
 */
export const withDensity = (item: ItemForm): ItemForm =>
  item.density ? item : { ...item, density: densityShown(item) };

/** A figure typed by hand sets the new density. One that cannot fit the weight waits for a weight that it fits. */
export function withFigure(item: ItemForm, nutrient: Nutrient, text: string): ItemForm {
  const typed = { ...item, [nutrient]: text };
  if (figureErrors(typed)[nutrient] || (item.density && item.size === 0)) return typed;
  const shown = densityShown(typed);
  return { ...typed, density: shown && { ...(item.density ?? shown), [nutrient]: shown[nutrient] } };
}

/** `text` is the energy in that unit. Where it is the same energy, the density stays as exact as it was. */
export function withEnergyUnit(
  item: ItemForm,
  energyUnit: EnergyUnit,
  text = energyIn(item, energyUnit),
): ItemForm {
  const changed = { ...item, energyUnit, kcal: text };
  return text === energyIn(item, energyUnit) ? changed : withFigure(changed, 'kcal', text);
}

function scaledFood<Form extends FoodForm>(food: Form, factor: number): Form {
  const size = roundTo(food.size * factor, MAX_DECIMALS);
  if (food.density) return resized(food, size);
  const figures = exactFiguresOf(food);
  return {
    ...(size > 0 ? resized(food, size) : food),
    ...perNutrient((nutrient) => figureText(nutrient, figures[nutrient] * factor, food.energyUnit)),
  };
}

export const scaled = (item: ItemForm, factor: number): ItemForm => ({
  ...scaledFood(withDensity(item), factor),
  alternatives: item.alternatives.map((other) => scaledFood(other, factor)),
});

/** The two change places, so a second tap on the same spot swaps them back. */
export function swapped({ alternatives, key, isKept, ...current }: ItemForm, index: number): ItemForm {
  return {
    ...(alternatives[index] ?? current),
    key,
    isKept,
    alternatives: alternatives.map((other, place) => (place === index ? current : other)),
  };
}

const isSame = (a: FoodForm, b: FoodForm) =>
  a.name === b.name && a.size === b.size && NUTRIENTS.every((nutrient) => a[nutrient] === b[nutrient]);

/**
 * Carries the user's changes from one estimate over to the next, as when the note changes. What they added or
 * removed stays so. A food that they corrected is resized as its estimate was, unless the note weighs it.
 */
export function withNewEstimate(
  items: readonly ItemForm[],
  before: readonly ItemForm[],
  after: readonly ItemForm[],
  weighedKeys: readonly string[] = [],
): ItemForm[] {
  const current = new Map(items.map((item) => [item.key, item]));
  const earlier = new Map(before.map((item) => [item.key, item]));
  const estimated = after.flatMap((next) => {
    const was = earlier.get(next.key);
    const item = current.get(next.key);
    if (!was) return [next];
    if (!item) return [];
    if (isSame(was, next)) return [item];
    if (isSame(was, item) || was.size === 0) return [next];
    return [weighedKeys.includes(next.key) ? withSize(item, next.size) : scaled(item, next.size / was.size)];
  });
  return [...estimated, ...items.filter(({ key }) => !earlier.has(key))];
}
