import { sum } from '@health-trends/core/numbers';
import type { KnownFood, Lexicon } from './lexicon';
import type { Sight } from './siglip/visionEncoder';
import { dot, softmax } from './vectors';

const WHOLE_WEIGHT = 0.3;
/** How far a region leans on the whole photo. A few patches alone are easily misread. */
const CONTEXT = 0.3;

/** The whole photo, or one region of it. */
export interface View {
  /** Its share of the photo's food. The weights add up to 1. */
  weight: number;
  /** For each food of the lexicon, the log odds against this view's best food. */
  scores: number[];
}

/** A view's best score for anything that is food, and for anything that is not. */
function bestOf(scores: Float32Array, { notFood }: Lexicon) {
  return {
    food: Math.max(...scores.subarray(0, -notFood.length)),
    other: Math.max(...scores.subarray(-notFood.length)),
  };
}

function belowBest(scores: readonly number[]): number[] {
  const best = Math.max(...scores);
  return scores.map((score) => score - best);
}

/** How much better the photo fits food than anything else. */
export function foodMargin(
  { whole, scores: [ofWhole = new Float32Array()] }: Sight,
  lexicon: Lexicon,
): number {
  const { food, other } = bestOf(ofWhole, lexicon);
  return food - other + dot(lexicon.foodness, whole);
}

/** Scores every food in every view. The whole photo comes first. A hint is in log odds. */
export function viewsOf(sight: Sight, lexicon: Lexicon, hintOf: (known: KnownFood) => number): View[] {
  const priors = lexicon.foods.map((known) => known.habit.prior + hintOf(known));
  const withPriors = (scores: Float32Array) => priors.map((prior, at) => prior + (scores[at] ?? 0));
  const [ofWhole = new Float32Array(), ...ofRegions] = sight.scores;

  const whole = belowBest(withPriors(ofWhole));
  const regions = ofRegions.map((ofRegion) => {
    const scores = withPriors(ofRegion);
    return {
      foodChance: 1 / (1 + Math.exp(bestOf(ofRegion, lexicon).other - Math.max(...scores))),
      scores: belowBest(scores.map((score, at) => score + CONTEXT * (whole[at] ?? 0))),
    };
  });
  const foodArea = sum(regions.map((region) => region.foodChance));
  return [
    { weight: WHOLE_WEIGHT, scores: whole },
    ...regions.map(({ foodChance, scores }) => ({
      weight: ((1 - WHOLE_WEIGHT) * foodChance) / foodArea,
      scores,
    })),
  ];
}

/** For each food of the lexicon, the share of the photo's food that it is expected to be. */
export function sharesOf(views: readonly View[]): number[] {
  const chances = views.map(({ scores }) => softmax(scores));
  return (chances[0] ?? []).map((_, food) =>
    views.reduce((total, { weight }, at) => total + weight * (chances[at]?.[food] ?? 0), 0),
  );
}
