import { quantile } from '@health-trends/core/numbers';
import { doubtsOf, errorOfLogRatio, likelyError } from '../src/models/meals/embedded/doubt';
import type { Lexicon } from '../src/models/meals/embedded/lexicon';
import {
  eachAmount,
  familiarityOf,
  weigh,
  type Amounts,
  type Calibration,
  type PortionModel,
} from '../src/models/meals/embedded/portionModel';
import { recognise } from '../src/models/meals/embedded/recognise';
import type { Sight } from '../src/models/meals/embedded/siglip/visionEncoder';
import { sizeMeal } from '../src/models/meals/embedded/sizeMeal';
import { foodMargin } from '../src/models/meals/embedded/views';
import { kcalOf } from '../src/models/meals/serving';
import { oneClassRidge, ridge, tidy } from './ridge';

const FOLDS = 5;
const AMOUNT_PENALTY = 0.5;
const LIKENESS_PENALTY = 0.3;
const SLIGHT_PENALTY = 0.01;
const RANGE_COVERAGE = 0.82;
/** The shares of weighed plates that fall below each threshold. */
const BELOW = { unfamiliar: 0.02, familiar: 0.15, foodMargin: 0.01 };

export interface Plate {
  sight: Sight;
  truth: Amounts;
  day: number;
}

function fitRegression(plates: readonly Plate[]) {
  const sights = plates.map(({ sight }) => sight);
  const fit = ridge(
    sights.map((sight) => sight.features),
    AMOUNT_PENALTY,
  );
  return {
    amounts: eachAmount((key) => fit(plates.map(({ truth }) => Math.sqrt(truth[key])))),
    likeness: oneClassRidge(
      sights.map((sight) => sight.whole),
      LIKENESS_PENALTY,
    ),
  };
}

/** Reads each plate with a regression that saw nothing from that plate's day. */
function readUnseen(plates: readonly Plate[], lexicon: Lexicon) {
  const days = [...new Set(plates.map(({ day }) => day))].sort((a, b) => a - b);
  return Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const isInFold = ({ day }: Plate) => days.indexOf(day) % FOLDS === fold;
    const regression = fitRegression(plates.filter((plate) => !isInFold(plate)));
    return plates.filter(isInFold).map(({ sight, truth }) => ({
      truth,
      ...weigh(sight, regression),
      recognition: recognise(sight, lexicon),
      margin: foodMargin(sight, lexicon),
    }));
  });
}

type Reading = ReturnType<typeof readUnseen>[number];

const share = (values: number[], below: number) => tidy(quantile(values, below) ?? 0);

function fitFullnessSlope(readings: readonly Reading[]): number {
  const fit = ridge(
    readings.map(({ recognition }) => Float32Array.of(recognition.fullness)),
    SLIGHT_PENALTY,
  );
  const [slope = 0] = fit(
    readings.map(({ truth, recognition }) => Math.log(truth.kcal / recognition.usual.kcal)),
  ).weights;
  return slope;
}

/** Each plate counts twice: as it is, and as if it were unfamiliar, which is how most real meals arrive. */
function fitErrors(readings: readonly Reading[], sizing: Calibration) {
  const outcomes = readings.flatMap((reading) =>
    [familiarityOf(reading.likeness, sizing), 0].map((familiarity) => {
      const evidence = { ...reading, familiarity };
      const servings = sizeMeal(evidence, sizing);
      return { doubts: doubtsOf(evidence, servings), kcal: kcalOf(servings), truth: reading.truth.kcal };
    }),
  );
  const fit = ridge(
    outcomes.map(({ doubts }) => doubts),
    SLIGHT_PENALTY,
  );
  const error = fit(outcomes.map(({ kcal, truth }) => Math.abs(Math.sqrt(kcal) - Math.sqrt(truth))));
  const widths = outcomes.map(
    ({ doubts, kcal, truth }) =>
      errorOfLogRatio(Math.abs(Math.log(truth / kcal)), kcal) / likelyError(doubts, error),
  );
  return { error, rangeWidth: share(widths, RANGE_COVERAGE) };
}

export function trainPortions(plates: readonly Plate[], lexicon: Lexicon): PortionModel {
  const readings = readUnseen(plates, lexicon);
  const likenesses = readings.map(({ likeness }) => likeness);
  const sizing = {
    unfamiliarBelow: share(likenesses, BELOW.unfamiliar),
    familiarAbove: share(likenesses, BELOW.familiar),
    minFoodMargin: share(
      readings.map(({ margin }) => margin),
      BELOW.foodMargin,
    ),
    fullnessSlope: fitFullnessSlope(readings),
  };
  return { calibration: { ...sizing, ...fitErrors(readings, sizing) }, ...fitRegression(plates) };
}
