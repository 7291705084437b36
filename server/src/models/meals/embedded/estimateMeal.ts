import type { MealAnalysis } from '@health-trends/core/contract';
import { NOT_FOOD, toMealAnalysis } from '../mealAnalysis';
import { applyNote, type Note } from '../note';
import { assess } from './doubt';
import { gatherEvidence } from './evidence';
import type { Lexicon } from './lexicon';
import { familiarityOf, weigh, type PortionModel } from './portionModel';

import type { Sight } from './siglip/visionEncoder';
import { sizeMeal } from './sizeMeal';
import { foodMargin } from './views';

interface Knowledge {
  lexicon: Lexicon;
  portions: PortionModel;
}

/** A morsel on a large plate reads as "an empty plate", so a photo much like the training plates passes too. */
export function showsFood(sight: Sight, { lexicon, portions }: Knowledge): boolean {
  const { minFoodMargin, familiarAbove } = portions.calibration;
  return foodMargin(sight, lexicon) >= minFoodMargin || weigh(sight, portions).likeness >= familiarAbove;
}

export function estimateMeal(sight: Sight, note: Note, knowledge: Knowledge): MealAnalysis {
  if (!showsFood(sight, knowledge)) return NOT_FOOD;
  const { calibration } = knowledge.portions;
  const weighing = weigh(sight, knowledge.portions);
  const evidence = gatherEvidence(sight, knowledge.lexicon, {
    weighing,
    familiarity: familiarityOf(weighing.likeness, calibration),
    named: note.mentions.filter(({ isExtra }) => !isExtra).map(({ food }) => food),
  });
  const seen = sizeMeal(evidence, calibration);
  return toMealAnalysis({ servings: applyNote(seen, note), ...assess(evidence, seen, calibration) });
}
