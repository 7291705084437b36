import type { Food } from '@health-trends/core/foods';
import { sum } from '@health-trends/core/numbers';
import type { Serving } from '../serving';
import { expected, guessesFor, type Finding } from './findFoods';
import type { Lexicon } from './lexicon';
import type { Sight } from './siglip/visionEncoder';
import { dot, softmax } from './vectors';
import type { View } from './views';

/** A lesser food that covers this share of the meal is a whole portion. */
const FULL_PORTION_SHARE = 0.25;
/** Of its usual portion, a main dish that shares the plate with another. */
const SHARED_PLATE = 0.7;

const SERVED_ON_RICE =
  /(?<!katsu) curry$|curry goat|stir-fry|(orange|sesame|cashew|basil|butter|pao|tso's) chicken|sweet and sour|mapo|and broccoli|(mongolian|szechuan) beef|pepper steak|masala$|korma|teriyaki$|adobo|rendang|^dal$|rajma|palak|garlic sauce|bulgogi/i;
const STARCH = /rice|noodle|chow|soba|biryani|naan|roti|pasta|potato|fries|quinoa|couscous/i;
const PLAIN_RICE = /^(white|brown) rice$/i;
/** How near the best food rice must score, in some region, to count as showing under a sauce. */
const RICE_GLIMPSE = -8;

/** The foods found, each at its usual portion. */
export interface UsualMeal {
  servings: Serving[];
  /** Averaged over what each food could be, so steadier than the servings' own sum. */
  kcal: number;
}

/** Pizza comes as anything from a slice to a whole one, and the model can tell which. */
function pizzaGrams({ whole }: Sight, { pizzaAmounts }: Lexicon): number {
  const chances = softmax(pizzaAmounts.map(({ vector }) => dot(vector, whole)));
  return sum(pizzaAmounts.map(({ grams }, at) => grams * (chances[at] ?? 0)));
}

/** Rice mostly hides under a curry or stir-fry, so a glimpse of it is enough. */
function hiddenRice(findings: readonly Finding[], views: readonly View[], lexicon: Lexicon): Finding[] {
  const isOnRice = ({ guesses }: Finding) =>
    expected(guesses, (food) => Number(SERVED_ON_RICE.test(food.name))) > 0.5;
  if (!findings.some(isOnRice) || findings.some(({ food }) => STARCH.test(food.name))) return [];
  const rices = lexicon.foods.flatMap((known, at) =>
    PLAIN_RICE.test(known.food.name) ? { ...known, at } : [],
  );
  const glimpses = views
    .map(({ weight, scores }) => ({ weight, scores: rices.map(({ at }) => scores[at] ?? -Infinity) }))
    .filter(({ scores }) => Math.max(...scores) > RICE_GLIMPSE);
  if (glimpses.length === 0) return [];
  const guesses = guessesFor(glimpses, rices);
  return guesses.slice(0, 1).map(({ food }) => ({ food, share: FULL_PORTION_SHARE, guesses }));
}

export function usualMeal(
  findings: readonly Finding[],
  { sight, views, lexicon }: { sight: Sight; views: readonly View[]; lexicon: Lexicon },
): UsualMeal {
  const pizza = pizzaGrams(sight, lexicon);
  const portionOf = (food: Food) => (food.name.endsWith(' pizza') ? pizza : food.portions[0].grams);
  const mains = findings.filter(({ food }) => food.group === 'main').length;

  const parts = [...findings, ...hiddenRice(findings, views, lexicon)].map(
    ({ food, share, guesses }, place) => {
      const isShared = mains > 1 && food.group === 'main';
      const portions =
        (place === 0 ? 1 : Math.min(1, share / FULL_PORTION_SHARE)) * (isShared ? SHARED_PLATE : 1);
      const alternatives = guesses.map((guess) => guess.food).filter((other) => other !== food);
      return {
        serving: { food, grams: portions * portionOf(food), alternatives },
        kcal: portions * expected(guesses, (guess) => (portionOf(guess) * guess.per100g.kcal) / 100),
      };
    },
  );
  return { servings: parts.map((part) => part.serving), kcal: sum(parts.map((part) => part.kcal)) };
}
