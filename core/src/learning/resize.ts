import type { EstimatedItem } from '../contract';
import { asShown, perNutrient } from '../meals/totals';
import { ITEM_LIMITS, NUTRIENTS, type FoodItem } from '../model';

/** Whole grams, within every limit. The amount as it was said no longer holds. */
function resizedFood(food: FoodItem, factor: number): FoodItem {
  const { measure, ...rest } = food;
  const most = Math.min(...(['grams', ...NUTRIENTS] as const).map((key) => ITEM_LIMITS[key] / food[key]));
  const grams = Math.min(Math.max(1, Math.round(food.grams * factor)), Math.floor(food.grams * most) || 0);
  // A food that was typed without a weight has only its figures.
  const exact = grams > 0 ? grams / food.grams : Math.min(factor, most);
  if (exact === 1) return food;
  return {
    ...rest,
    grams,
    ...perNutrient((nutrient) => Math.min(ITEM_LIMITS[nutrient], asShown(nutrient, food[nutrient] * exact))),
  };
}

export const resized = ({ alternatives, ...food }: EstimatedItem, factor: number): EstimatedItem => ({
  ...resizedFood(food, factor),
  alternatives: alternatives.map((other) => resizedFood(other, factor)),
});
