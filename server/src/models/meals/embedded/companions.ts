import { sum } from '@health-trends/core/numbers';
import type { Serving } from '../serving';
import type { Finding } from './findFoods';
import type { Companions, KnownFood, Lexicon } from './lexicon';
import { maxBy } from './vectors';
import type { View } from './views';

/** A photo says nothing of oil, butter or dressing, so the diary's word is enough. */
const MIN_CONDIMENT_CHANCE = 0.4;
/** A food whose best view scores it this far below the top is as likely there as the diary says. */
const FAINT_GLIMPSE = -7;
/** Log odds for each point of score. Scores that far from the top are weak evidence. */
const GLIMPSE_WEIGHT = 0.25;

const logOdds = (chance: number) => Math.log(chance / (1 - chance));

/** What the found foods expect of one group, each having its share of the say. */
function expectationOf(findings: readonly Finding[], group: string) {
  const expected = (valueOf: (companions: Companions) => number) =>
    sum(
      findings.flatMap(({ known, share }) =>
        known.habit.companions.filter((some) => some.group === group).map((some) => share * valueOf(some)),
      ),
    );
  return {
    chance: expected(({ chance }) => chance),
    kcal: expected(({ chance, kcal }) => chance * kcal),
    chanceOf: ({ food }: KnownFood) => expected(({ foods }) => foods[food.id] ?? 0),
  };
}

/** What a photo hides but the diary expects: the milk under cereal, the rice under a curry, the butter on toast. */
export function presumedServings(
  findings: readonly Finding[],
  views: readonly View[],
  lexicon: Lexicon,
): Serving[] {
  const glimpseOf = ({ at }: KnownFood) =>
    GLIMPSE_WEIGHT * (Math.max(...views.map(({ scores }) => scores[at] ?? -Infinity)) - FAINT_GLIMPSE);
  const groups = new Set(findings.flatMap(({ known }) => known.habit.companions.map(({ group }) => group)));

  return [...groups].flatMap((group) => {
    if (findings.some(({ known }) => known.food.group === group)) return [];
    const { chance, kcal, chanceOf } = expectationOf(findings, group);
    const candidates = lexicon.foods.filter((known) => known.food.group === group && chanceOf(known) > 0);
    const best = maxBy(candidates, (known) => Math.log(chanceOf(known)) + glimpseOf(known));
    if (!best) return [];
    const isCondiment = group === 'condiment';
    if (isCondiment ? chance < MIN_CONDIMENT_CHANCE : logOdds(chance) + glimpseOf(best) < 0) return [];
    // A condiment stays a guess, so it counts for what it adds on average.
    const grams = (100 * (isCondiment ? kcal : kcal / chance)) / best.food.per100g.kcal;
    const alternatives = candidates.filter((known) => known !== best).map(({ food }) => food);
    return { food: best.food, grams: Math.min(grams, best.habit.grams), alternatives, isPresumed: true };
  });
}
