import type { Food } from '@health-trends/core/foods';
import { sum } from '@health-trends/core/numbers';
import { expected, findFoods, guessesFor } from './findFoods';
import type { Lexicon } from './lexicon';
import type { Sight } from './siglip/visionEncoder';
import { usualMeal, type UsualMeal } from './usualMeal';
import { dot } from './vectors';
import { viewsOf, type Hints } from './views';

/** What the image-text model says of a meal, before its size is settled. */
export interface Recognition {
  usual: UsualMeal;
  kcalPerGram: number;
  /** Above 0, the photo is more like a heaped plate than a light snack. */
  fullness: number;
  /** The chance that the foods are the ones found, averaged over their shares. */
  certainty: number;
}

export function recognise(sight: Sight, lexicon: Lexicon, hintOf: Hints): Recognition {
  const views = viewsOf(sight, lexicon, hintOf);
  const findings = findFoods(views, lexicon.foods);
  const densityOf = (food: Food) => food.per100g.kcal / 100;
  return {
    usual: usualMeal(findings, { sight, views, lexicon }),
    kcalPerGram: sum(
      views.map((view) => view.weight * expected(guessesFor([view], lexicon.foods), densityOf)),
    ),
    fullness: dot(lexicon.fullness, sight.whole),
    certainty: sum(
      findings.map(
        ({ food, share, guesses }) => share * expected(guesses, (guess) => Number(guess === food)),
      ),
    ),
  };
}
