import { clamp } from '@health-trends/core/numbers';
import { gramsOf, kcalOf, type Serving } from '../serving';
import { presumedServings } from './companions';
import { everydayKcal } from './everydayKcal';
import { findFoods } from './findFoods';
import { fitServings, isDrink } from './fitServings';
import type { Lexicon } from './lexicon';
import type { Weighing } from './portionModel';
import type { Sight } from './siglip/visionEncoder';
import { usualServings } from './usualServings';
import { sharesOf, viewsOf } from './views';

/** Log odds for a food that the regression is sure of. */
const SURE_INGREDIENT = 8;
/** A lesser food this small is more often a misreading. */
const MIN_ITEM = { grams: 15, kcal: 40 };
/** The weight that is expected of an unfamiliar meal, in usual portions: a photo of a roll is not a meal of them. */
const PORTIONS = { min: 0.5, max: 1.5 };

const mix = (from: number, to: number, share: number) => from + (to - from) * share;

function gramsFor(usual: readonly Serving[], kcal: number): number {
  const [drinks, foods] = [usual.filter(isDrink), usual.filter((serving) => !isDrink(serving))];
  const portions = (kcal - kcalOf(drinks)) / Math.max(1, kcalOf(foods));
  return gramsOf(drinks) + gramsOf(foods) * clamp(portions, PORTIONS.min, PORTIONS.max);
}

/** Finds a photo's foods, and sizes them by the regression as far as the photo is familiar to it. */
export function sizeMeal(sight: Sight, lexicon: Lexicon, weighing: Weighing, familiarity: number): Serving[] {
  const views = viewsOf(
    sight,
    lexicon,
    ({ food }) => SURE_INGREDIENT * familiarity * (weighing.ingredients.get(food.id) ?? 0),
  );
  const findings = findFoods(views, lexicon.foods);
  const presumed = presumedServings(findings, views, lexicon);
  const usual = [...usualServings(findings), ...presumed];

  const kcal = everydayKcal(lexicon.foods, sharesOf(views), weighing, kcalOf(presumed));
  const grams = gramsFor(usual, kcal);
  const target = {
    ...weighing.amounts,
    kcal: mix(kcal, weighing.amounts.kcal, familiarity),
    grams: mix(grams, weighing.amounts.grams, familiarity),
  };
  const fitted = fitServings(usual, target, familiarity);
  const isSlight = (serving?: Serving) =>
    serving && !serving.isPresumed && serving.grams < MIN_ITEM.grams && kcalOf([serving]) < MIN_ITEM.kcal;
  const kept = usual.filter((_, at) => at === 0 || !isSlight(fitted[at]));
  return kept.length === fitted.length ? fitted : fitServings(kept, target, familiarity);
}
