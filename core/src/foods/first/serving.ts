import type { Food } from './old';
import { sum } from '../../numbers';

/** An amount of one food in a meal. */
export interface Serving {
  food: Food;
  grams: number;
  /** What else it could be, likeliest first. */
  alternatives?: Food[];
  /** The user gave the weight. */
  isWeighed?: boolean;
}

export const kcalOf = (servings: readonly Serving[]): number =>
  sum(servings.map(({ food, grams }) => (food.per100g.kcal * grams) / 100));

export const gramsOf = (servings: readonly Serving[]): number => sum(servings.map(({ grams }) => grams));

export const scaleServings = (servings: readonly Serving[], factor: number): Serving[] =>
  servings.map((serving) => ({ ...serving, grams: serving.grams * factor }));
