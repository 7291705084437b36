import type { EstimatedItem } from '../contract';
import type { FoodItem } from '../model';
import { clamp, sum } from '../numbers';
import type { Match } from './fingerprint';
import { isCorrected, kcalOf, namesake, type RememberedMeal } from './memory';
import { resized } from './resize';

/** A corrected meal at this distance counts as much as the photo's own estimate. */
const EVEN_DISTANCE = 0.13;
/** A meal's say falls to 1/e over this distance. */
const REACH = 0.028;
/** What meals saved unchanged count for together, in corrected ones: many are saved without a look. */
const UNCHANGED_SAY = 0.2;
/** How far the true energy follows the estimate: what is assumed, how firmly, and the reach of the meals that test it. */
const SLOPE = { assumed: 0.5, firmness: 3, reach: 0.06 };

const MIN_RESIZED_KCAL = 10;

export interface Neighbour<Meal = RememberedMeal> {
  meal: Meal;
  distance: number;
  /** Against 1 for the photo's own estimate. */
  say: number;
}

export function toNeighbours<Meal extends RememberedMeal>(
  matches: readonly Match<Meal>[],
): Neighbour<Meal>[] {
  const unchanged = matches.filter(({ candidate }) => !isCorrected(candidate));
  return matches.map((match) => ({
    meal: match.candidate,
    distance: match.distance,
    say:
      Math.exp((EVEN_DISTANCE - match.distance) / REACH) *
      (unchanged.includes(match) ? UNCHANGED_SAY / unchanged.length : 1),
  }));
}

export const sayOf = (
  neighbours: readonly Neighbour[],
  holds: (meal: RememberedMeal) => unknown = () => true,
): number => sum(neighbours.filter(({ meal }) => holds(meal)).map(({ say }) => say));

// Energies are compared by their square roots, in which small and large meals err about alike.
const rootsOf = ({ items, estimate }: RememberedMeal) => ({
  eaten: Math.sqrt(kcalOf(items)),
  estimated: Math.sqrt(kcalOf(estimate.plain)),
});

/** Near 1 where a larger estimate has meant a larger meal, and near 0 where the meal was the same anyway. */
function slopeOf(neighbours: readonly Neighbour[]): number {
  const points = neighbours.map(({ meal, distance }) => ({
    ...rootsOf(meal),
    weight: Math.exp(-distance / SLOPE.reach),
  }));
  const meanOf = (valueOf: (point: (typeof points)[number]) => number) =>
    sum(points.map((point) => point.weight * valueOf(point))) / sum(points.map(({ weight }) => weight));
  const centre = meanOf(({ estimated }) => estimated);
  const covariance = meanOf(({ estimated, eaten }) => (estimated - centre) * eaten);
  const variance = meanOf(({ estimated }) => (estimated - centre) ** 2);
  return clamp((covariance + SLOPE.assumed * SLOPE.firmness) / (variance + SLOPE.firmness), 0, 1);
}

/** Kernel regression: each neighbour proposes its own energy, moved by how this photo's estimate differs from its own. */
function energyOf(plainKcal: number, ownKcal: number, neighbours: readonly Neighbour[]): number {
  const slope = slopeOf(neighbours);
  const proposals = neighbours.map(({ meal, say }) => {
    const { eaten, estimated } = rootsOf(meal);
    return say * Math.max(0, eaten + slope * (Math.sqrt(plainKcal) - estimated));
  });
  return ((Math.sqrt(ownKcal) + sum(proposals)) / (1 + sayOf(neighbours))) ** 2;
}

/** The foods as the user's edits of similar meals would have them, where those outvote the estimate. */
function foodsOf(items: readonly EstimatedItem[], neighbours: readonly Neighbour[]): EstimatedItem[] {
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

export function shiftedBy(
  items: readonly EstimatedItem[],
  plainKcal: number,
  neighbours: readonly Neighbour[],
): EstimatedItem[] {
  if (neighbours.length === 0) return [...items];
  const foods = foodsOf(items, neighbours).map((item) => resized(item, portionFactor(item, neighbours)));
  const factor = energyOf(plainKcal, kcalOf(items), neighbours) / kcalOf(foods);
  // A cup of tea cannot be brought to any energy by pouring more.
  return foods.map((item) => (item.kcal < MIN_RESIZED_KCAL ? item : resized(item, factor)));
}
