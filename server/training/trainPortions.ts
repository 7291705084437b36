import { quantile } from '@health-trends/core/numbers';
import { doubtsOf, errorOfLogRatio, likelyError } from '../src/models/meals/embedded/doubt';
import { gatherEvidence, type Evidence } from '../src/models/meals/embedded/evidence';
import type { Lexicon } from '../src/models/meals/embedded/lexicon';
import {
  familiarityOf,
  weigh,
  type Calibration,
  type ErrorModel,
  type PortionModel,
} from '../src/models/meals/embedded/portionModel';
import { sizeMeal } from '../src/models/meals/embedded/sizeMeal';
import { foodMargin } from '../src/models/meals/embedded/views';
import { kcalOf } from '../src/models/meals/serving';
import { fitRegression, type Plate } from './fitRegression';
import { ridge, tidy } from './ridge';

const FOLDS = 5;
const SLIGHT_PENALTY = 0.01;
/** Rounding a range outwards brings this to about four in five. */
const RANGE_COVERAGE = 0.76;
/** Smaller plates are a few bites, for which nobody would expect usual portions to hold. */
const MIN_MEAL_KCAL = 200;
/** The shares of weighed plates that fall below each threshold. */
const BELOW = { unfamiliar: 0.05, familiar: 0.15, foodMargin: 0.01 };

interface Trial {
  evidence: Evidence;
  truth: number;
}

/** Weighs each plate with a regression that saw nothing from that plate's day. */
function weighUnseen(plates: readonly Plate[]) {
  const days = [...new Set(plates.map(({ day }) => day))].sort((a, b) => a - b);
  return Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const isInFold = ({ day }: Plate) => days.indexOf(day) % FOLDS === fold;
    const regression = fitRegression(plates.filter((plate) => !isInFold(plate)));
    return plates.filter(isInFold).map((plate) => ({ ...plate, weighing: weigh(plate.sight, regression) }));
  });
}

const levelOf = (values: number[], shareBelow: number) => tidy(quantile(values, shareBelow) ?? 0);

function fitFullnessSlope(trials: readonly Trial[]): number {
  const fit = ridge(
    trials.map(({ evidence }) => Float32Array.of(evidence.recognition.fullness)),
    SLIGHT_PENALTY,
  );
  const [slope = 0] = fit(
    trials.map(({ truth, evidence }) => Math.log(truth / evidence.recognition.usual.kcal)),
  ).weights;
  return slope;
}

function fitErrors(trials: readonly Trial[], calibration: Calibration): ErrorModel {
  const outcomes = trials.map(({ evidence, truth }) => {
    const servings = sizeMeal(evidence, calibration);
    return { doubts: doubtsOf(evidence, servings), kcal: kcalOf(servings), truth };
  });
  const fit = ridge(
    outcomes.map(({ doubts }) => doubts),
    SLIGHT_PENALTY,
  );
  const error = fit(outcomes.map(({ kcal, truth }) => Math.abs(Math.sqrt(kcal) - Math.sqrt(truth))));
  const widths = outcomes.map(
    ({ doubts, kcal, truth }) =>
      errorOfLogRatio(Math.abs(Math.log(truth / kcal)), kcal) / likelyError(doubts, error),
  );
  return { error, rangeWidth: levelOf(widths, RANGE_COVERAGE) };
}

export function trainPortions(plates: readonly Plate[], lexicon: Lexicon): PortionModel {
  const unseen = weighUnseen(plates);
  const likenesses = unseen.map(({ weighing }) => weighing.likeness);
  const thresholds = {
    unfamiliarBelow: levelOf(likenesses, BELOW.unfamiliar),
    familiarAbove: levelOf(likenesses, BELOW.familiar),
    minFoodMargin: levelOf(
      plates.map(({ sight }) => foodMargin(sight, lexicon)),
      BELOW.foodMargin,
    ),
  };
  const trialsAt = (familiarityAt: (likeness: number) => number) =>
    unseen.map(({ sight, weighing, truth }): Trial => ({
      evidence: gatherEvidence(sight, lexicon, { weighing, familiarity: familiarityAt(weighing.likeness) }),
      truth: truth.kcal,
    }));

  // Most real meals arrive as unfamiliar photos, so each plate is also tried as if it were one.
  const asUnfamiliar = trialsAt(() => 0);
  const calibration = { ...thresholds, fullnessSlope: fitFullnessSlope(asUnfamiliar) };
  const trials = [
    ...trialsAt((likeness) => familiarityOf(likeness, calibration)),
    ...asUnfamiliar.filter(({ truth }) => truth >= MIN_MEAL_KCAL),
  ];
  return { calibration: { ...calibration, ...fitErrors(trials, calibration) }, ...fitRegression(plates) };
}
