import { clamp } from '@health-trends/core/numbers';
import { gramsOf, type Serving } from '../serving';
import { fitServings } from './fitServings';
import type { Amounts, Calibration } from './portionModel';
import type { Recognition } from './recognise';

/** The regression's say on an unfamiliar photo. It knows only small cafeteria plates, and undercounts meals. */
const UNFAMILIAR_SAY = 0.3;
const MAX_FULLNESS_FACTOR = 1.3;

const mix = (from: number, to: number, share: number) => from + (to - from) * share;

export interface Evidence {
  recognition: Recognition;
  amounts: Amounts;
  familiarity: number;
}

/** Trusts the regression on photos like those it was trained on, and mostly usual portions on the rest. */
export function sizeMeal(
  { recognition, amounts, familiarity }: Evidence,
  { fullnessSlope }: Calibration,
): Serving[] {
  const { usual, kcalPerGram, fullness } = recognition;
  const size = clamp(Math.exp(fullnessSlope * fullness), 1 / MAX_FULLNESS_FACTOR, MAX_FULLNESS_FACTOR);
  const unfamiliar = {
    kcal: mix(size * usual.kcal, amounts.grams * kcalPerGram, UNFAMILIAR_SAY),
    grams: mix(size * gramsOf(usual.servings), amounts.grams, UNFAMILIAR_SAY),
  };
  const target = {
    ...amounts,
    kcal: mix(unfamiliar.kcal, amounts.kcal, familiarity),
    grams: mix(unfamiliar.grams, amounts.grams, familiarity),
  };
  return fitServings(usual.servings, target, familiarity);
}
