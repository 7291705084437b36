import type { Food } from '@health-trends/core/foods';
import type { Lexicon } from './lexicon';
import type { Amounts, Weighing } from './portionModel';
import { recognise, type Recognition } from './recognise';
import type { Sight } from './siglip/visionEncoder';

/** Log odds for a food that the note names, and for one that the regression is sure of. */
const NAMED_IN_NOTE = 3;
const SURE_INGREDIENT = 8;

export interface Evidence {
  recognition: Recognition;
  amounts: Amounts;
  familiarity: number;
}

export function gatherEvidence(
  sight: Sight,
  lexicon: Lexicon,
  { weighing, familiarity, named = [] }: { weighing: Weighing; familiarity: number; named?: readonly Food[] },
): Evidence {
  const hintOf = (food: Food) =>
    (named.includes(food) ? NAMED_IN_NOTE : 0) +
    SURE_INGREDIENT * familiarity * (weighing.ingredients.get(food.name) ?? 0);
  return { recognition: recognise(sight, lexicon, hintOf), amounts: weighing.amounts, familiarity };
}
