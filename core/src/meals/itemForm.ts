import { MAX_DECIMALS, parseNumber, type NumberRule } from '../fields';
import { ITEM_LIMITS, type FoodItem, type Nutrient, type Nutrition, type Units } from '../model';
import { roundTo } from '../numbers';
import { asShown, perNutrient } from './totals';
import { WEIGHT_RULES, fromGrams, toGrams } from './weight';

/** A food as its fields hold it, which may be half typed. */
export interface FoodForm extends Record<Nutrient, string> {
  name: string;
  /** In the user's units. */
  amount: string;
  /** The last valid amount. It is what gets stored, so showing ounces changes nothing. */
  grams: number;
  /** Unrounded, so that rescaling never drifts. Null for a figure that was given without a weight. */
  perGram: Record<Nutrient, number | null>;
}

export interface ItemForm extends FoodForm {
  /** What else it could be. These follow the item's portion, ready to be swapped in. */
  alternatives: FoodForm[];
}

export const FIGURE_RULES = perNutrient((nutrient): NumberRule => ({
  max: ITEM_LIMITS[nutrient],
  unit: nutrient === 'kcal' ? 'kcal' : 'g',
}));

const shown = (nutrient: Nutrient, value: number) => String(asShown(nutrient, value));
const densityOf = (figure: number, grams: number) => (grams > 0 ? figure / grams : null);
const numberIn = (text: string) => parseNumber(text, { max: Infinity }).value;

/** What a row adds to the live totals. A field that holds no number adds nothing. */
export const figuresOf = (food: FoodForm): Nutrition =>
  perNutrient((nutrient) => numberIn(food[nutrient]) ?? 0);

function foodFormOf(item: FoodItem, units: Units): FoodForm {
  const grams = roundTo(item.grams, MAX_DECIMALS);
  return {
    name: item.name,
    amount: String(fromGrams(grams, units)),
    grams,
    ...perNutrient((nutrient) => String(roundTo(item[nutrient], MAX_DECIMALS))),
    perGram: perNutrient((nutrient) => densityOf(item[nutrient], grams)),
  };
}

export const itemFormOf = (item: FoodItem & { alternatives?: FoodItem[] }, units: Units): ItemForm => ({
  ...foodFormOf(item, units),
  alternatives: (item.alternatives ?? []).map((other) => foodFormOf(other, units)),
});

function weighing(food: FoodForm, grams: number, amount: string): FoodForm {
  const figures = perNutrient((nutrient) => {
    const density = food.perGram[nutrient];
    return density === null || grams === food.grams ? food[nutrient] : shown(nutrient, density * grams);
  });
  return { ...food, ...figures, grams, amount };
}

const withEach = (item: ItemForm, change: (food: FoodForm) => FoodForm): ItemForm => ({
  ...change(item),
  alternatives: item.alternatives.map(change),
});

export function withAmount(item: ItemForm, amount: string, units: Units): ItemForm {
  const { value } = parseNumber(amount, WEIGHT_RULES[units]);
  if (value === undefined) return { ...item, amount };
  return withEach(item, (food) => weighing(food, toGrams(value, units), amount));
}

/** A figure typed by hand sets the item's new density. */
export function withFigure(item: ItemForm, nutrient: Nutrient, text: string): ItemForm {
  const { value } = parseNumber(text, FIGURE_RULES[nutrient]);
  const density = value === undefined ? item.perGram[nutrient] : densityOf(value, item.grams);
  return { ...item, [nutrient]: text, perGram: { ...item.perGram, [nutrient]: density } };
}

/**
 * Ties figures that came before the weight to that weight. It runs before the next change of weight,
 * and not on each key, or the "1" of "150" would be taken for the weight that they belong to.
 */
export function withDensities(item: ItemForm): ItemForm {
  const figures = figuresOf(item);
  const perGram = perNutrient(
    (nutrient) => item.perGram[nutrient] ?? densityOf(figures[nutrient], item.grams),
  );
  return { ...item, perGram };
}

export const scaled = (item: ItemForm, factor: number, units: Units): ItemForm =>
  withEach(withDensities(item), (food) => {
    const grams = roundTo(food.grams * factor, MAX_DECIMALS);
    if (grams > 0) return weighing(food, grams, String(fromGrams(grams, units)));
    const figures = figuresOf(food);
    return { ...food, ...perNutrient((nutrient) => shown(nutrient, figures[nutrient] * factor)) };
  });

/** The two change places, so a second tap on the same spot swaps them back. */
export function swapped({ alternatives, ...current }: ItemForm, index: number): ItemForm {
  return {
    ...(alternatives[index] ?? current),
    alternatives: alternatives.map((other, place) => (place === index ? current : other)),
  };
}
