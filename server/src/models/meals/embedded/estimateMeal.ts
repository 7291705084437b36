import type { MealAnalysis } from '@health-trends/core/contract';
import { encodeFingerprint } from '@health-trends/core/learning';
import { NOT_FOOD, toMealAnalysis } from '../mealAnalysis';
import { kcalOf } from '../serving';
import { assess, familiarityOf } from './calibration';
import type { Knowledge } from './knowledge';
import type { Sight } from './siglip/visionEncoder';
import { sizeMeal } from './sizeMeal';
import { coordinatesOf } from './vectors';
import { foodMargin } from './views';

/** A morsel on a large plate reads as "an empty plate", so a photo much like the training plates passes too. */
export const showsFood = (sight: Sight, { lexicon, weigh, calibration }: Knowledge): boolean =>
  foodMargin(sight, lexicon) >= calibration.minFoodMargin ||
  weigh(sight).novelty <= calibration.unfamiliarAbove;

export function estimateMeal(sight: Sight, note: string, knowledge: Knowledge): MealAnalysis {
  if (!showsFood(sight, knowledge)) return NOT_FOOD;
  const { lexicon, weigh, calibration, fingerprint } = knowledge;
  const weighing = weigh(sight);
  const familiarity = familiarityOf(weighing.novelty, calibration);
  const servings = sizeMeal(sight, lexicon, weighing, familiarity);
  return {
    ...toMealAnalysis({ servings, note, ...assess(kcalOf(servings), familiarity, calibration) }),
    fingerprint: {
      model: fingerprint.model,
      code: encodeFingerprint([...coordinatesOf(sight.whole, fingerprint.axes)]),
    },
  };
}
