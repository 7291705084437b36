import { kcalOf, type Serving } from '../serving';
import type { Evidence } from './evidence';
import { predict, type ErrorModel } from './portionModel';

// Errors are measured in the square root of the energy, where small and large meals err about alike.

const MIN_ERROR = 0.5;
/** An error of this size is 75 kcal on a meal of 150, and 150 kcal on one of 600. */
const CLOSE_ERROR = 3;

/** What makes an estimate less sure. */
export function doubtsOf({ recognition, familiarity }: Evidence, servings: readonly Serving[]): Float32Array {
  return Float32Array.of(
    Math.sqrt(kcalOf(servings)),
    1 - familiarity,
    1 - recognition.certainty,
    servings.length,
  );
}

export const likelyError = (doubts: Float32Array, error: ErrorModel['error']): number =>
  Math.max(MIN_ERROR, predict(error, doubts));

/** The error that a range stands for, given the log of the ratio between its top and the estimate. */
export const errorOfLogRatio = (logRatio: number, kcal: number): number =>
  (logRatio * Math.sqrt(Math.max(kcal, 20))) / 2;

/** Confidence is the geometric mean of two chances: that the energy is close, and that the foods are right. */
export function assess(evidence: Evidence, servings: readonly Serving[], { error, rangeWidth }: ErrorModel) {
  const likely = likelyError(doubtsOf(evidence, servings), error);
  return {
    // Errors fall off about exponentially, which gives the chance of a close one.
    confidence: Math.sqrt((1 - Math.exp(-CLOSE_ERROR / likely)) * evidence.recognition.certainty),
    kcalSpread: Math.expm1((rangeWidth * likely) / errorOfLogRatio(1, kcalOf(servings))),
  };
}
