import { matchFood } from '@health-trends/core/foods';
import { eachAmount, type Amounts, type PortionModel } from '../src/models/meals/embedded/portionModel';
import type { Sight } from '../src/models/meals/embedded/siglip/visionEncoder';
import { pack } from '../src/models/meals/embedded/vectors';
import { oneClassRidge, ridge } from './ridge';

const PENALTY = 0.5;
const LIKENESS_PENALTY = 0.3;
const MIN_VISIBLE_GRAMS = 15;
const MIN_PLATES_WITH_FOOD = 5;
/** Labels that mean another food than the catalogue takes them for. */
const RELABELLED: Record<string, string> = { eggs: 'scrambled eggs', chicken: 'grilled chicken' };

export interface Plate {
  sight: Sight;
  truth: Amounts;
  /** The catalogue's names for what is on it. */
  foods: string[];
  day: number;
}

export const visibleFoods = (ingredients: readonly { name: string; grams: number }[]): string[] =>
  ingredients
    .filter(({ grams }) => grams >= MIN_VISIBLE_GRAMS)
    .flatMap(({ name }) => matchFood(RELABELLED[name] ?? name)?.name ?? []);

function fitIngredients(plates: readonly Plate[]): PortionModel['ingredients'] {
  const fit = ridge(
    plates.map(({ sight }) => sight.whole),
    PENALTY,
  );
  const learnable = [...new Set(plates.flatMap(({ foods }) => foods))]
    .filter((name) => plates.filter(({ foods }) => foods.includes(name)).length >= MIN_PLATES_WITH_FOOD)
    .sort();
  return Object.fromEntries(
    learnable.map((name) => {
      const { bias, weights } = fit(plates.map(({ foods }) => Number(foods.includes(name))));
      return [name, { bias, weights: pack(Float32Array.from(weights)) }];
    }),
  );
}

export function fitRegression(plates: readonly Plate[]): Omit<PortionModel, 'calibration'> {
  const fit = ridge(
    plates.map(({ sight }) => sight.features),
    PENALTY,
  );
  return {
    amounts: eachAmount((key) => fit(plates.map(({ truth }) => Math.sqrt(truth[key])))),
    likeness: oneClassRidge(
      plates.map(({ sight }) => sight.whole),
      LIKENESS_PENALTY,
    ),
    ingredients: fitIngredients(plates),
  };
}
