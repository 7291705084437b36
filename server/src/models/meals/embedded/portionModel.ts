import type { Nutrition } from '@health-trends/core/model';
import { clamp } from '@health-trends/core/numbers';
import type { Sight } from './siglip/visionEncoder';
import { dot, unpack } from './vectors';

export interface Linear {
  bias: number;
  weights: number[];
}

export type Amounts = Nutrition & { grams: number };

/** What `npm run train:meals` learns from weighed plates. */
export interface PortionModel {
  /** Each predicts the square root of its amount from a photo's features. */
  amounts: Record<keyof Amounts, Linear>;
  /** Near 1 on photos like the training photos, and lower on others. */
  likeness: Linear;
  /** By food name: each predicts the chance that the plate holds that food. The weights are packed. */
  ingredients: Record<string, { bias: number; weights: string }>;
  calibration: Calibration & ErrorModel;
}

export interface Calibration {
  /** The likeness at which familiarity leaves 0, and at which it reaches 1. */
  unfamiliarBelow: number;
  familiarAbove: number;
  minFoodMargin: number;
  /** The rise in a meal's log size for each point of fullness. */
  fullnessSlope: number;
}

export interface ErrorModel {
  /** Predicts the error in the square root of the energy, from `doubtsOf`. */
  error: Linear;
  /** The likely range's half-width, in predicted errors. */
  rangeWidth: number;
}

export const predict = ({ bias, weights }: Linear, features: Float32Array): number =>
  bias + dot(Float32Array.from(weights), features);

export const eachAmount = <T>(valueOf: (key: keyof Amounts) => T): Record<keyof Amounts, T> => ({
  kcal: valueOf('kcal'),
  grams: valueOf('grams'),
  protein: valueOf('protein'),
  carbs: valueOf('carbs'),
  fat: valueOf('fat'),
});

/** The trained regression's reading of a photo. */
export interface Weighing {
  amounts: Amounts;
  likeness: number;
  ingredients: Map<string, number>;
}

export const weigh = (sight: Sight, model: Omit<PortionModel, 'calibration'>): Weighing => ({
  amounts: eachAmount((key) => Math.max(1, predict(model.amounts[key], sight.features)) ** 2),
  likeness: predict(model.likeness, sight.whole),
  ingredients: new Map(
    Object.entries(model.ingredients).map(([name, { bias, weights }]) => [
      name,
      clamp(bias + dot(unpack(weights), sight.whole), 0, 1),
    ]),
  ),
});

/** From 0 to 1: how far the regression can be taken at its word. */
export const familiarityOf = (likeness: number, { unfamiliarBelow, familiarAbove }: Calibration): number =>
  clamp((likeness - unfamiliarBelow) / (familiarAbove - unfamiliarBelow), 0, 1);
