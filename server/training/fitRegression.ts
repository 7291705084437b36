import { standardDeviation } from '@health-trends/core/numbers';
import { usualKcalOf, type Lexicon } from '../src/models/meals/embedded/lexicon';
import {
  eachAmount,
  gistOf,
  nearness,
  standardise,
  type Amounts,
  type Linear,
  type Regression,
} from '../src/models/meals/embedded/portionModel';
import type { Sight } from '../src/models/meals/embedded/siglip/visionEncoder';
import { average, coordinatesOf, dot, pack, unpack, weightedSum } from '../src/models/meals/embedded/vectors';
import { kernelRidge, principalAxes, ridge, tidy } from './algebra';

const AXES = 128;
const AXIS_ROUNDS = 3;
/** The straight line's part in the kernel. It carries on where no plate is near. */
const LINE_WEIGHT = 0.2;
const PENALTIES = { amounts: 0.1, ingredients: 0.0007, bulkByNames: 0.004, bulkByPlates: 0.04, line: 1e-6 };
const MIN_PLATES_WITH_FOOD = 5;

export interface Plate {
  sight: Sight;
  truth: Amounts;
  /** The IDs of what can be seen on it. */
  foods: string[];
  day: number;
}

/** What text alone says of a meal's size. */
export interface TextHints {
  /** Directions in which meals grow. */
  directions: Float32Array[];
  /** The directions in which foods' names differ. */
  axes: Float32Array[];
}

const toLinear = ({ bias, weights }: { bias: number; weights: Float32Array }): Linear => ({
  bias: tidy(bias),
  weights: pack(weights),
});

/** The direction from the names of light portions to those of heavy ones. */
export const portionDirection = ({ foods }: Lexicon): Float32Array =>
  ridge(
    foods.map(({ vector }) => vector),
    PENALTIES.bulkByNames,
  )(foods.map((known) => Math.log(usualKcalOf(known) + 50))).weights;

function fitIngredients(plates: readonly Plate[]): Regression['ingredients'] {
  const fit = ridge(
    plates.map(({ sight }) => sight.whole),
    PENALTIES.ingredients,
  );
  const learnable = [...new Set(plates.flatMap(({ foods }) => foods))]
    .filter((id) => plates.filter(({ foods }) => foods.includes(id)).length >= MIN_PLATES_WITH_FOOD)
    .sort();
  return Object.fromEntries(
    learnable.map((id) => [id, toLinear(fit(plates.map(({ foods }) => Number(foods.includes(id)))))]),
  );
}

/** The plates' own direction is kept to what names can say, and has no more weight than each of the text's. */
function fitBulk(plates: readonly Plate[], { directions, axes }: TextHints): Linear {
  const gists = plates.map(({ sight }) => gistOf(sight));
  const roots = plates.map(({ truth }) => Math.sqrt(truth.kcal));
  const { weights } = ridge(
    gists.map((gist) => coordinatesOf(gist, axes)),
    PENALTIES.bulkByPlates,
  )(roots);
  const all = [...directions, weightedSum(axes, (at) => weights[at] ?? 0)];
  const spreads = all.map((direction) => standardDeviation(gists.map((gist) => dot(gist, direction))) ?? 1);
  const direction = weightedSum(all, (at) => 1 / (spreads[at] ?? 1));
  const line = ridge(
    gists.map((gist) => Float32Array.of(dot(gist, direction))),
    PENALTIES.line,
  )(roots);
  return toLinear({ bias: line.bias, weights: weightedSum([direction], () => line.weights[0] ?? 0) });
}

function fitScaling(plates: readonly Plate[]): Pick<Regression, 'centres' | 'scales'> {
  const centres = [...average(plates.map(({ sight }) => sight.features))];
  const spreadAt = (at: number) => standardDeviation(plates.map(({ sight }) => sight.features[at] ?? 0)) ?? 1;
  return {
    centres: centres.map((centre) => tidy(centre)),
    scales: centres.map((_, at) => tidy(1 / (spreadAt(at) * Math.sqrt(centres.length)), 3)),
  };
}

export function fitRegression(plates: readonly Plate[], hints: TextHints): Regression {
  const scaling = fitScaling(plates);
  const features = plates.map(({ sight }) => standardise(sight, scaling));
  // The fit uses axes and places as they will be after packing.
  const axes = principalAxes(features, AXES, AXIS_ROUNDS).map(pack);
  const unpacked = axes.map(unpack);
  const rows = features.map((row) => ({ row, place: unpack(pack(coordinatesOf(row, unpacked))) }));
  const solve = kernelRidge(
    rows,
    (a, b) => nearness(a.place, b.place) + LINE_WEIGHT * dot(a.row, b.row),
    PENALTIES.amounts,
  );
  return {
    ...scaling,
    axes,
    plates: rows.map(({ place }) => pack(place)),
    amounts: eachAmount((key) => {
      const { centre, byRow } = solve(plates.map(({ truth }) => Math.sqrt(truth[key])));
      const weights = weightedSum(features, (at) => LINE_WEIGHT * (byRow[at] ?? 0));
      return { ...toLinear({ bias: centre, weights }), byPlate: byRow.map((weight) => tidy(weight)) };
    }),
    ingredients: fitIngredients(plates),
    bulk: fitBulk(plates, hints),
  };
}
