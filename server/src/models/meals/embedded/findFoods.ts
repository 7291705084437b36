import type { FoodGroup } from '@health-trends/core/foods';
import { sum } from '@health-trends/core/numbers';
import type { KnownFood } from './lexicon';
import { cosine, maxBy, softmax } from './vectors';
import type { View } from './views';

const MAX_FOODS = 5;
/** A food that scores this far below a view's best explains none of that view. */
const REACH = 4;
/** What a further food must explain to be listed. */
const MIN_GAIN = 0.2;
/** A second main dish is rarer than a side, and costs more when it is wrong. */
const MIN_GAIN_OF_MAIN = 0.35;
const LOOKALIKE_COSINE = 0.55;
const ONE_A_MEAL: readonly FoodGroup[] = ['soup', 'bread', 'salad', 'drink', 'dessert'];
const KEPT_GUESSES = 20;

interface Guess {
  known: KnownFood;
  probability: number;
}

export interface Finding {
  known: KnownFood;
  /** Its share of the food in the photo. */
  share: number;
  /** What that part of the photo could be, likeliest first. */
  guesses: Guess[];
}

/** Two readings of one thing, such as two curries, or rice beside "Chicken and rice". */
function overlaps(a: KnownFood, b: KnownFood): boolean {
  const endsIn = (one: KnownFood, other: KnownFood) => other.stems.includes(one.stems.at(-1) ?? '');
  return (
    (a.food.group === b.food.group && ONE_A_MEAL.includes(a.food.group)) ||
    endsIn(a, b) ||
    endsIn(b, a) ||
    cosine(a.vector, b.vector) > LOOKALIKE_COSINE
  );
}

const fitOf = (view: View, { at }: KnownFood) => Math.max(0, REACH + (view.scores[at] ?? -REACH));

/** Greedily takes the food that best explains the views which the foods so far do not. */
function cover(views: readonly View[], foods: readonly KnownFood[]): KnownFood[] {
  const chosen: KnownFood[] = [];
  let open = foods.filter((food) => views.some((view) => fitOf(view, food)));
  while (chosen.length < MAX_FOODS) {
    const explained = views.map((view) => Math.max(0, ...chosen.map((food) => fitOf(view, food))));
    const gainOf = (food: KnownFood) =>
      sum(views.map((view, at) => view.weight * Math.max(0, fitOf(view, food) - (explained[at] ?? 0))));
    const barOf = ({ food }: KnownFood) => (food.group === 'main' ? MIN_GAIN_OF_MAIN : MIN_GAIN);
    const best = maxBy(
      chosen.length === 0 ? open : open.filter((food) => gainOf(food) >= barOf(food)),
      gainOf,
    );
    if (!best) break;
    chosen.push(best);
    open = open.filter((food) => !overlaps(food, best));
  }
  return chosen;
}

const weightOf = (views: readonly View[]) => sum(views.map((view) => view.weight));

function guessesFor(views: readonly View[], foods: readonly KnownFood[]): Guess[] {
  const weight = weightOf(views);
  const ranked = foods
    .map((known) => ({
      known,
      score: sum(views.map((view) => view.weight * (view.scores[known.at] ?? 0))) / weight,
    }))
    .sort((a, b) => b.score - a.score)
    .slice(0, KEPT_GUESSES);
  const probabilities = softmax(ranked.map(({ score }) => score));
  return ranked.map(({ known }, at) => ({ known, probability: probabilities[at] ?? 0 }));
}

/** The few foods that account for a photo, the main one first. */
export function findFoods(views: readonly View[], foods: readonly KnownFood[]): Finding[] {
  const chosen = cover(views, foods);
  const explained = views.filter((view) => chosen.some((food) => fitOf(view, food) > 0));
  return chosen.flatMap((candidate) => {
    const own = explained.filter((view) => maxBy(chosen, (food) => fitOf(view, food)) === candidate);
    if (own.length === 0) return [];
    return {
      known: candidate,
      share: weightOf(own) / weightOf(explained),
      guesses: guessesFor(own, foods),
    };
  });
}
