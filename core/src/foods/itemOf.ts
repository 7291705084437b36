import { ITEM_LIMITS, NUTRIENTS, type FoodItem, type Nutrient } from '../model';
import { clamp, roundTo } from '../numbers';
import { FOOD_STATES, type Food } from './food.types';

/** The most of a food that one item can hold before any of its figures passes a limit. */
export const maxGramsOf = ({ per100g }: Food): number =>
  Math.floor(Math.min(ITEM_LIMITS.grams, ...NUTRIENTS.map((key) => (100 * ITEM_LIMITS[key]) / per100g[key])));

export const shownName = ({ name, state }: Food): string => (state ? `${name} (${state})` : name);

const STATE_ENDING = new RegExp(` \\((${FOOD_STATES.join('|')})\\)$`);

/** An item's name as it reads in a meal's name: "White rice" for "White rice (cooked)". */
export const withoutState = (name: string): string => name.replace(STATE_ENDING, '');

/** An amount of a food, rounded as shown. Too much is cut by weight, so the figures still agree. */
export function itemOf(food: Food, grams: number): FoodItem & { foodId: string } {
  const weight = clamp(roundTo(grams, 0) || 0, 0, maxGramsOf(food));
  const amount = (key: Nutrient, decimals: number) => roundTo((food.per100g[key] * weight) / 100, decimals);
  return {
    foodId: food.id,
    name: shownName(food),
    grams: weight,
    kcal: amount('kcal', 0),
    protein: amount('protein', 1),
    carbs: amount('carbs', 1),
    fat: amount('fat', 1),
  };
}
