import { clamp } from '@health-trends/core/numbers';

/** Set by training, on plates that the regression had not seen. */
export interface Calibration {
  /** The novelty at which familiarity leaves 1, and at which it reaches 0. */
  familiarBelow: number;
  unfamiliarAbove: number;
  minFoodMargin: number;
  /** The half-width of a familiar plate's range, in the square root of the energy, as a line in that root. */
  halfWidth: { bias: number; slope: number };
}

/** The share of meals whose true energy the range holds. */
export const COVERAGE = 0.8;
/** How much wider the range is on an unfamiliar photo. Chosen on half of the restaurant photos. */
const UNFAMILIAR_WIDENING = 1.25;
/** Below this, a range is set as for this much, so that a cup of tea does not get one of a thousandfold. */
const SMALL_KCAL = 40;

/** From 0 to 1: how far the regression can be taken at its word. */
export const familiarityOf = (
  novelty: number,
  { familiarBelow, unfamiliarAbove }: Omit<Calibration, 'halfWidth'>,
): number => clamp((unfamiliarAbove - novelty) / (unfamiliarAbove - familiarBelow), 0, 1);

/** How far the truth may lie from an estimate that is called close. */
export const closeKcal = (kcal: number): number => Math.max(50, kcal / 4);

/** A miss by this ratio, as a distance in the square root of the energy, where all meals err about alike. */
export const rootErrorOf = (logRatio: number, kcal: number): number =>
  (logRatio * Math.sqrt(Math.max(kcal, SMALL_KCAL))) / 2;

/** The range's spread, and as confidence the chance that the estimate is close. Errors are taken as logistic. */
export function assess(kcal: number, familiarity: number, { halfWidth }: Calibration) {
  const widening = UNFAMILIAR_WIDENING ** (1 - familiarity);
  const logRatio = (widening * (halfWidth.bias + halfWidth.slope * Math.sqrt(kcal))) / rootErrorOf(1, kcal);
  const closeLogRatio = closeKcal(kcal) / Math.max(kcal, SMALL_KCAL);
  return {
    confidence: Math.tanh((Math.atanh(COVERAGE) * closeLogRatio) / logRatio),
    kcalSpread: Math.expm1(logRatio),
  };
}
