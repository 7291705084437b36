import type { Food, Portion } from '../foods';
import type { FoodItem, Nutrition } from '../model';
import { roundTo, sum } from '../numbers';
import type { Instant } from '../time';
import { asShown, perNutrient, totalsOf } from './totals';

interface Kept {
  id: string;
  name: string;
  updatedAt: Instant;
}

export interface LabelFood extends Kept {
  kind: 'food';
  per: 'serving' | '100g';
  figures: Nutrition;
  servingGrams: number | null;
}

/** It has servings, a cooked weight, or both. */
export interface Recipe extends Kept {
  kind: 'recipe';
  items: FoodItem[];
  servings: number | null;
  cookedGrams: number | null;
}

export interface FavouriteMeal extends Kept {
  kind: 'meal';
  items: FoodItem[];
}

/** What the user keeps for good. Meals hold copies of its figures, so changing it changes no meal. */
export type OwnFood = LabelFood | Recipe | FavouriteMeal;

export const SERVING = 'serving';

/** The catalogue knows foods only by weight, so a serving that has none is given this one there. */
const STAND_IN_GRAMS = 100;

const times = (figures: Nutrition, factor: number) => perNutrient((nutrient) => figures[nutrient] * factor);

const weightOf = (items: readonly FoodItem[]) =>
  items.every(({ grams }) => grams > 0) ? sum(items.map(({ grams }) => grams)) : null;

/** The usual amount: one serving, or 100 g where there are no servings. Its weight may be unknown. */
export function usualOf(own: OwnFood): { figures: Nutrition; grams: number | null; isServing: boolean } {
  if (own.kind === 'meal')
    return { figures: totalsOf(own.items), grams: weightOf(own.items), isServing: true };
  if (own.kind === 'food') {
    const { per, figures, servingGrams } = own;
    if (per === 'serving') return { figures, grams: servingGrams, isServing: true };
    const grams = servingGrams ?? 100;
    return { figures: times(figures, grams / 100), grams, isServing: servingGrams !== null };
  }
  // Cooking adds or drives off water, so the ingredients' weight would not do.
  const whole = own.cookedGrams;
  const parts = own.servings ?? (whole ?? 100) / 100;
  return {
    figures: times(totalsOf(own.items), 1 / parts),
    grams: whole && whole / parts,
    isServing: own.servings !== null,
  };
}

/** As search and the parser take it. */
export function foodOf(own: OwnFood): Food {
  const usual = usualOf(own);
  const grams = usual.grams ?? STAND_IN_GRAMS;
  const portion: Portion = { label: usual.isServing ? `1 ${SERVING}` : '100 g', grams };
  return {
    id: own.id,
    name: own.name,
    aliases: [],
    group: 'main',
    per100g: times(usual.figures, 100 / grams),
    portions: [portion],
    source: { kind: 'own' },
  };
}

const shownTimes = (figures: Nutrition, factor: number) =>
  perNutrient((nutrient) => asShown(nutrient, figures[nutrient] * factor));

/** So many of its usual amount, as one item. */
export function ownItemOf(own: OwnFood, count = 1): FoodItem {
  const { figures, grams, isServing } = usualOf(own);
  return {
    foodId: own.id,
    name: own.name,
    grams: roundTo((grams ?? 0) * count, 2),
    ...shownTimes(figures, count),
    ...(isServing && { measure: { count, unit: SERVING } }),
  };
}

/** What it puts into a meal. A favourite meal comes apart into its foods. */
export function ownItemsOf(own: OwnFood, count = 1): FoodItem[] {
  if (own.kind !== 'meal') return [ownItemOf(own, count)];
  if (count === 1) return own.items;
  return own.items.map(({ measure, ...item }) => ({
    ...item,
    ...shownTimes(item, count),
    grams: roundTo(item.grams * count, 2),
    ...(measure && { measure: { ...measure, count: measure.count * count } }),
  }));
}

/** How many of its usual amount a weight from the catalogue stands for. */
export const ownCountOf = (own: OwnFood, grams: number): number =>
  roundTo(grams / (usualOf(own).grams ?? STAND_IN_GRAMS), 2);
