import { MAX_DECIMALS } from '../fields';
import type { MealEntry, Nutrient, Nutrition } from '../model';
import { roundTo, sum } from '../numbers';

export const perNutrient = <Value>(valueOf: (nutrient: Nutrient) => Value): Record<Nutrient, Value> => ({
  kcal: valueOf('kcal'),
  protein: valueOf('protein'),
  carbs: valueOf('carbs'),
  fat: valueOf('fat'),
});

/** A figure that was worked out, not typed: whole calories, and tenths of a gram. */
export const asShown = (nutrient: Nutrient, value: number): number =>
  roundTo(value, nutrient === 'kcal' ? 0 : 1);

/** The sum of what is shown. Rounding only removes the dust of binary addition. */
export const totalsOf = (parts: readonly Nutrition[]): Nutrition =>
  perNutrient((nutrient) => roundTo(sum(parts.map((part) => part[nutrient])), MAX_DECIMALS));

export const nutritionOf = (meal: Pick<MealEntry, 'totalKcal' | 'protein' | 'carbs' | 'fat'>): Nutrition =>
  perNutrient((nutrient) => meal[nutrient === 'kcal' ? 'totalKcal' : nutrient]);

export const MACROS = ['protein', 'carbs', 'fat'] as const;
export type Macro = (typeof MACROS)[number];

const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

/**
 * The share of the calories that a macro gives, from 0 to 1. The shares fall short of the whole where calories
 * have no macros, as in wine or a figure typed alone, and never pass it.
 */
export function energyShare(nutrition: Nutrition, macro: Macro): number {
  const kcalFrom = (part: Macro) => nutrition[part] * KCAL_PER_GRAM[part];
  return kcalFrom(macro) / Math.max(nutrition.kcal, sum(MACROS.map(kcalFrom))) || 0;
}
