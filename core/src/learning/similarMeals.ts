import type { EstimatedItem } from '../contract';
import type { FoodItem } from '../model';
import { sum } from '../numbers';
import { kcalOf, namesake, type RememberedMeal } from './memory';
import { sayOf, type Neighbour } from './neighbours';
import { resized } from './resize';

/** A cup of tea cannot be brought to any energy by pouring more. */
const MIN_RESIZED_KCAL = 10;

/** The foods as the user's edits of similar meals would have them, where those outvote the estimate. */
export function votedFoods(
  items: readonly EstimatedItem[],
  neighbours: readonly Neighbour[],
): EstimatedItem[] {
  const majority = (1 + sayOf(neighbours)) / 2;
  const isAddedTo = (food: FoodItem, meal: RememberedMeal) =>
    namesake(food, meal.items) && !namesake(food, meal.estimate.plain);
  const isRuledOutBy = (food: FoodItem, meal: RememberedMeal) =>
    !namesake(food, meal.items) &&
    (namesake(food, meal.estimate.plain) || meal.estimate.plain.every((seen) => !namesake(seen, meal.items)));

  const kept = items.filter((item) => sayOf(neighbours, (meal) => isRuledOutBy(item, meal)) <= majority);
  const added = neighbours
    .flatMap(({ meal }) => meal.items.filter((food) => isAddedTo(food, meal)))
    .filter((food, _, all) => namesake(food, all) === food && !namesake(food, items))
    .filter((food) => sayOf(neighbours, (meal) => isAddedTo(food, meal)) > majority);
  const foods = [...kept, ...added.map((food) => ({ ...food, alternatives: [] }))];
  return foods.length > 0 ? foods : [...items];
}

/** Moves a food towards its weight in similar meals, so that a change of total falls on the food that was changed. */
function portionFactor(item: EstimatedItem, neighbours: readonly Neighbour[]): number {
  const holding = neighbours.filter(({ meal }) => namesake(item, meal.items)?.kcal);
  const logs = holding.map(
    ({ meal, say }) => say * Math.log((namesake(item, meal.items)?.kcal ?? 0) / item.kcal),
  );
  return item.kcal > 0 ? Math.exp(sum(logs) / (1 + sayOf(holding))) : 1;
}

export function resizedTo(
  kcal: number,
  items: readonly EstimatedItem[],
  neighbours: readonly Neighbour[],
): EstimatedItem[] {
  const shifted = items.map((item) => resized(item, portionFactor(item, neighbours)));
  const factor = kcal / kcalOf(shifted);
  return shifted.map((item) => (item.kcal < MIN_RESIZED_KCAL ? item : resized(item, factor)));
}
