import { stemsOf, type Food, type FoodGroup } from './old';
import type { Serving } from './serving';

/** A meal seldom has two foods from one of these, so a named one corrects the one seen. */
const SINGLE_GROUPS: readonly FoodGroup[] = ['main', 'soup', 'salad', 'protein', 'dessert'];
/** Bacon or an egg goes beside a steak, while salmon takes its place. */
const LIKE_SIZE_RATIO = 2;

const nounOf = (text: string) => (/ (and|with|on) /.test(text) ? text : stemsOf(text).at(-1));

/** Whether the words name this food: "rice" names brown rice, but "cheese" does not name cheese pizza. */
export function isNamedBy(food: Food, text: string): boolean {
  const said = stemsOf(text);
  const isCombination = nounOf(food.name) === food.name;
  return [food.name, ...food.aliases].some((label) => {
    const stems = stemsOf(label);
    const endsAlike = !isCombination && nounOf(label) === said.at(-1);
    return (stems.length === said.length || endsAlike) && said.every((stem) => stems.includes(stem));
  });
}

/** The servings whose names together hold all the words: "chicken and rice", or "chicken" for a chicken curry. */
export function describedBy(meal: readonly Serving[], text: string): Serving[] {
  const byPart = text.split(/ (?:and|with|&) /).map((part) => meal.find(({ food }) => isNamedBy(food, part)));
  const byWord = stemsOf(text).map((stem) => meal.find(({ food }) => stemsOf(food.name).includes(stem)));
  const holders = byPart.includes(undefined) ? byWord : byPart;
  return holders.includes(undefined) ? [] : meal.filter((serving) => holders.includes(serving));
}

function couldReplace(food: Food, seen: Food): boolean {
  const ratio = food.portions[0].grams / seen.portions[0].grams;
  const isLikeSize = Math.max(ratio, 1 / ratio) < LIKE_SIZE_RATIO;
  return (
    food.group === seen.group &&
    SINGLE_GROUPS.includes(food.group) &&
    (isLikeSize || food.group !== 'protein')
  );
}

/** The serving that the model most likely saw in this food's place. */
export const mistakenFor = (food: Food, servings: readonly Serving[]): Serving | undefined =>
  servings.find((seen) => nounOf(seen.food.name) === nounOf(food.name)) ??
  servings.find((seen) => seen.alternatives?.some(({ name }) => name === food.name)) ??
  servings.find((seen) => couldReplace(food, seen.food));
