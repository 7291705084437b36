import { MAX_DECIMALS, parseNumber } from '../fields';
import type { Unit } from '../foods';
import {
  MAX_NAME_LENGTH,
  NUTRIENTS,
  type FoodItem,
  type Nutrient,
  type Nutrition,
  type Units,
} from '../model';
import { roundTo } from '../numbers';
import { figureErrors, figuresOf, whyImpossible, type FigureFields } from './figures';
import { perNutrient, totalsOf } from './totals';
import { WEIGHT_UNITS, amountRule, fromGrams, hasWeight, isWeightUnit } from './weight';

/** A food as its fields hold it, which may be half typed. */
export interface FoodForm extends FigureFields {
  name: string;
  foodId?: string;
  /** How many of `unit`. */
  amount: string;
  unit: Unit;
  /** The last valid amount: grams, or a count where the unit has no weight. Showing it in a unit changes nothing. */
  size: number;
  /** For a size of 1, unrounded so that rescaling never drifts. Null while the figures belong to no size yet. */
  density: Nutrition | null;
}

export interface ItemForm extends FoodForm {
  key: string;
  /** What else it could be. These follow the item's portion, ready to be swapped in. */
  alternatives: FoodForm[];
  /** Saving the meal also keeps it as one of the user's own foods. */
  isKept: boolean;
}

export type ItemWithAlternatives = FoodItem & { alternatives?: FoodItem[] };

export const gramsOf = ({ unit, size }: FoodForm): number => (hasWeight(unit) ? size : 0);

export const countOf = ({ unit, size }: Pick<FoodForm, 'unit' | 'size'>): number =>
  hasWeight(unit) ? fromGrams(size, unit) : size;

export const densityOf = (figures: Nutrition, size: number): Nutrition | null =>
  size > 0 ? perNutrient((nutrient) => figures[nutrient] / size) : null;

function foodFormOf(item: FoodItem, units: Units): FoodForm {
  const { name, foodId, measure } = item;
  const grams = roundTo(item.grams, MAX_DECIMALS);
  const isCounted = measure && !isWeightUnit({ name: measure.unit });
  const unit = isCounted ? { name: measure.unit, grams: grams / measure.count } : WEIGHT_UNITS[units];
  const size = isCounted && grams === 0 ? measure.count : grams;
  return {
    name,
    foodId,
    unit,
    size,
    amount: size > 0 ? String(countOf({ unit, size })) : '',
    ...perNutrient((nutrient) => String(roundTo(item[nutrient], MAX_DECIMALS))),
    energyUnit: 'kcal',
    density: densityOf(item, size),
  };
}

export const itemFormOf = (item: ItemWithAlternatives, units: Units, key: string): ItemForm => ({
  ...foodFormOf(item, units),
  key,
  alternatives: (item.alternatives ?? []).map((other) => foodFormOf(other, units)),
  isKept: false,
});

/** Keyed by name, so that a food has the same key in each estimate of one photo. */
export function itemFormsOf(items: readonly ItemWithAlternatives[], units: Units): ItemForm[] {
  const seen = new Map<string, number>();
  return items.map((item) => {
    const repeat = seen.get(item.name) ?? 0;
    seen.set(item.name, repeat + 1);
    return itemFormOf(item, units, `${item.name} ${repeat}`);
  });
}

export const blankItem = (name: string): FoodItem => ({ name, grams: 0, ...totalsOf([]) });

/** What is stored of a form that has no errors. */
export function foodItemOf(food: FoodForm): FoodItem {
  const { name, foodId, unit, size } = food;
  const count = roundTo(hasWeight(unit) ? size / unit.grams : size, 4);
  return {
    name: name.trim(),
    grams: gramsOf(food),
    ...figuresOf(food),
    ...(foodId && { foodId }),
    ...(!isWeightUnit(unit) && count > 0 && { measure: { count, unit: unit.name } }),
  };
}

export type ItemErrors = Partial<Record<Nutrient | 'name' | 'amount', string>>;

/** Figures typed by hand need no weight. */
export const isAmountLeftOut = ({ amount, density }: FoodForm): boolean => !density && amount.trim() === '';

/** What is wrong with the text of a field, which can be said while it is typed. */
export const typingErrors = (food: FoodForm): ItemErrors => ({
  ...figureErrors(food),
  amount: isAmountLeftOut(food) ? undefined : parseNumber(food.amount, amountRule(food.unit)).error,
  name: food.name.trim().length > MAX_NAME_LENGTH ? `At most ${MAX_NAME_LENGTH} characters` : undefined,
});

function amountError(food: FoodForm): string | undefined {
  // Saved at nothing, it would lose its figures for good.
  if (food.size === 0) return food.density ? 'Enter an amount above 0, or remove this food' : undefined;
  return hasWeight(food.unit) ? whyImpossible(figuresOf(food), food.size) : undefined;
}

/** All that keeps it from being saved, some of which every food passes through while it is typed. */
export function savingErrors(food: FoodForm): ItemErrors {
  const errors = typingErrors(food);
  const hasFigures = NUTRIENTS.every((nutrient) => !errors[nutrient]);
  return {
    ...errors,
    name: food.name.trim() ? errors.name : 'Name this food',
    amount: errors.amount ?? (hasFigures ? amountError(food) : undefined),
  };
}

export const canBeSaved = (food: FoodForm): boolean => !Object.values(savingErrors(food)).some(Boolean);
