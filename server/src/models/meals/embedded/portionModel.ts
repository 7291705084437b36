import type { Nutrition } from '@health-trends/core/model';
import { clamp } from '@health-trends/core/numbers';
import type { Sight } from './siglip/visionEncoder';
import { average, coordinatesOf, dot, unpack } from './vectors';

export type Amounts = Nutrition & { grams: number };

/** Its weights are packed. */
export interface Linear {
  bias: number;
  weights: string;
}

/** Kernel regression on weighed plates. Its vectors are packed. */
export interface Regression {
  /** The mean and the inverse spread of each of a photo's features. */
  centres: number[];
  scales: number[];
  /** The directions in which the plates' features vary most, and each plate's place along them. */
  axes: string[];
  plates: string[];
  /** Each predicts the square root of its amount, by a line and by nearness to each plate. */
  amounts: Record<keyof Amounts, Linear & { byPlate: number[] }>;
  /** By food ID: each predicts the chance that the plate holds that food. */
  ingredients: Record<string, Linear>;
  /** Predicts the square root of the energy from `gistOf`. It is coarse, but holds on any kind of photo. */
  bulk: Linear;
}

/** The regression's reading of a photo. */
export interface Weighing {
  amounts: Amounts;
  bulkKcal: number;
  /** How much of the photo's features lies off the plates' axes. */
  novelty: number;
  ingredients: Map<string, number>;
}

/** The squared distance over which one plate's say falls to 1/e. */
const KERNEL_REACH = 3;

export const eachAmount = <T>(valueOf: (key: keyof Amounts) => T): Record<keyof Amounts, T> => ({
  kcal: valueOf('kcal'),
  grams: valueOf('grams'),
  protein: valueOf('protein'),
  carbs: valueOf('carbs'),
  fat: valueOf('fat'),
});

export const gistOf = ({ whole, regions }: Sight): Float32Array => average([whole, average(regions)]);

export const standardise = (
  { features }: Sight,
  { centres, scales }: Pick<Regression, 'centres' | 'scales'>,
) => features.map((value, at) => (value - (centres[at] ?? 0)) * (scales[at] ?? 0));

export const nearness = (a: Float32Array, b: Float32Array): number =>
  Math.exp((2 * dot(a, b) - dot(a, a) - dot(b, b)) / KERNEL_REACH);

function toLine({ bias, weights }: Linear) {
  const unpacked = unpack(weights);
  return (features: Float32Array) => bias + dot(unpacked, features);
}

const squared = (root: number) => Math.max(1, root) ** 2;

export function toWeigher(regression: Regression): (sight: Sight) => Weighing {
  const axes = regression.axes.map(unpack);
  const plates = regression.plates.map(unpack);
  const lines = eachAmount((key) => toLine(regression.amounts[key]));
  const byPlate = eachAmount((key) => Float32Array.from(regression.amounts[key].byPlate));
  const ingredients = Object.entries(regression.ingredients).map(([id, line]) => [id, toLine(line)] as const);
  const bulk = toLine(regression.bulk);

  return (sight) => {
    const features = standardise(sight, regression);
    const place = coordinatesOf(features, axes);
    const nearnesses = Float32Array.from(plates, (plate) => nearness(plate, place));
    return {
      amounts: eachAmount((key) => squared(lines[key](features) + dot(byPlate[key], nearnesses))),
      bulkKcal: squared(bulk(gistOf(sight))),
      novelty: dot(features, features) - dot(place, place),
      ingredients: new Map(ingredients.map(([id, line]) => [id, clamp(line(sight.whole), 0, 1)])),
    };
  };
}
