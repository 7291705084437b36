import type { MealAnalysis } from '@health-trends/core/contract';
import { quantile } from '@health-trends/core/numbers';
import {
  COVERAGE,
  assess,
  familiarityOf,
  rootErrorOf,
  type Calibration,
} from '../src/models/meals/embedded/calibration';
import type { Lexicon } from '../src/models/meals/embedded/lexicon';
import { toWeigher, type Amounts } from '../src/models/meals/embedded/portionModel';
import { sizeMeal } from '../src/models/meals/embedded/sizeMeal';
import { foodMargin } from '../src/models/meals/embedded/views';
import { toMealAnalysis } from '../src/models/meals/mealAnalysis';
import { kcalOf } from '../src/models/meals/serving';
import { ridge, tidy } from './algebra';
import { fitRegression, type Plate, type TextHints } from './fitRegression';

const FOLDS = 5;
const SLIGHT_PENALTY = 0.01;
/** The shares of weighed plates that fall below each threshold. */
const BELOW = { familiar: 0.95, unfamiliar: 0.99, foodMargin: 0.01 };

/** Weighs each plate with a regression that saw nothing from that plate's day: a plate was photographed as it grew. */
function weighUnseen(plates: readonly Plate[], hints: TextHints) {
  const days = [...new Set(plates.map(({ day }) => day))].sort((a, b) => a - b);
  return Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const isInFold = ({ day }: Plate) => days.indexOf(day) % FOLDS === fold;
    const weigh = toWeigher(
      fitRegression(
        plates.filter((plate) => !isInFold(plate)),
        hints,
      ),
    );
    return plates.filter(isInFold).map((plate) => ({ ...plate, weighing: weigh(plate.sight) }));
  });
}

const levelOf = (values: number[], shareBelow: number) => tidy(quantile(values, shareBelow) ?? 0);

function fitHalfWidth(outcomes: readonly { kcal: number; truth: number }[]): Calibration['halfWidth'] {
  // A morsel can be estimated at 0 kcal, which has no logarithm.
  const errors = outcomes.map(({ kcal, truth }) =>
    rootErrorOf(Math.abs(Math.log1p(truth) - Math.log1p(kcal)), kcal),
  );
  const roots = outcomes.map(({ kcal }) => Math.sqrt(kcal));
  const {
    bias,
    weights: [slope = 0],
  } = ridge(
    roots.map((root) => Float32Array.of(root)),
    SLIGHT_PENALTY,
  )(errors);
  const width = levelOf(
    errors.map((error, at) => error / (bias + slope * (roots[at] ?? 0))),
    COVERAGE,
  );
  return { bias: tidy(width * bias), slope: tidy(width * slope) };
}

/** Sets the thresholds and the range by cross-validation, and gives the answers that it got on the way. */
export function calibrate(plates: readonly Plate[], lexicon: Lexicon, hints: TextHints) {
  const unseen = weighUnseen(plates, hints);
  const novelties = unseen.map(({ weighing }) => weighing.novelty);
  const thresholds = {
    familiarBelow: levelOf(novelties, BELOW.familiar),
    unfamiliarAbove: levelOf(novelties, BELOW.unfamiliar),
    minFoodMargin: levelOf(
      plates.map(({ sight }) => foodMargin(sight, lexicon)),
      BELOW.foodMargin,
    ),
  };
  const trials = unseen.map(({ sight, weighing, truth }) => {
    const familiarity = familiarityOf(weighing.novelty, thresholds);
    const servings = sizeMeal(sight, lexicon, weighing, familiarity);
    return { servings, kcal: kcalOf(servings), familiarity, truth };
  });
  const halfWidth = fitHalfWidth(trials.map(({ kcal, truth }) => ({ kcal, truth: truth.kcal })));
  const calibration: Calibration = { ...thresholds, halfWidth };
  const answers = trials.map(({ servings, kcal, familiarity, truth }): Amounts & { meal: MealAnalysis } => ({
    ...truth,
    meal: toMealAnalysis({ servings, note: '', ...assess(kcal, familiarity, calibration) }),
  }));
  return { calibration, answers };
}
