import { ITEM_LIMITS, NUTRIENTS, type FoodItem, type Nutrient } from '../model';
import { clamp, roundTo } from '../numbers';
import type { Food } from './food.types';

/** The most of a food that one item can hold before any of its figures passes a limit. */
const maxGrams = ({ per100g }: Food): number =>
  Math.floor(Math.min(ITEM_LIMITS.grams, ...NUTRIENTS.map((key) => (100 * ITEM_LIMITS[key]) / per100g[key])));

/** An amount of a food, rounded as shown. Too much is cut by weight, so the figures still agree. */
export function itemOf(food: Food, grams: number): FoodItem {
  const weight = clamp(roundTo(grams, 0) || 0, 0, maxGrams(food));
  const amount = (key: Nutrient, decimals: number) => roundTo((food.per100g[key] * weight) / 100, decimals);
  return {
    name: food.name,
    grams: weight,
    kcal: amount('kcal', 0),
    protein: amount('protein', 1),
    carbs: amount('carbs', 1),
    fat: amount('fat', 1),
  };
}
