import type { Food } from '@health-trends/core/foods';
import { sum } from '@health-trends/core/numbers';

/** An amount of one food in a meal. */
export interface Serving {
  food: Food;
  grams: number;
  /** What else it could be, likeliest first. */
  alternatives?: Food[];
  /** What the meal's name calls it, where that is less exact than the food's own name. */
  title?: string | undefined;
  /** It was not seen, but usually comes with what was. */
  isPresumed?: boolean;
}

export const kcalOf = (servings: readonly Serving[]): number =>
  sum(servings.map(({ food, grams }) => (food.per100g.kcal * grams) / 100));

export const gramsOf = (servings: readonly Serving[]): number => sum(servings.map(({ grams }) => grams));
