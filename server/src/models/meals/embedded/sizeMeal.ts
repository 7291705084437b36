import { clamp } from '@health-trends/core/numbers';
import { gramsOf, type Serving } from '../serving';
import type { Evidence } from './evidence';
import { fitServings } from './fitServings';
import type { Calibration } from './portionModel';

/** The regression's say on an unfamiliar photo. It knows only small cafeteria plates, and undercounts meals. */
const UNFAMILIAR_SAY = 0.3;
const MAX_FULLNESS_FACTOR = 1.3;
/** A lesser item this small is more often a misreading than a food. */
const MIN_ITEM_GRAMS = 15;

const mix = (from: number, to: number, share: number) => from + (to - from) * share;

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
  const fitted = fitServings(usual.servings, target, familiarity);
  const kept = usual.servings.filter((_, at) => at === 0 || (fitted[at]?.grams ?? 0) >= MIN_ITEM_GRAMS);
  return kept.length === fitted.length ? fitted : fitServings(kept, target, familiarity);
}
