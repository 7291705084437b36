import type { EstimatedItem, MealAnalysis } from '../contract';
import { mealNameOf } from '../meals/mealName';
import { haveProposalsPaid, proposedEnergy } from './energy';
import { nearest, type Match } from './fingerprint';
import { isCorrected, kcalOf, namesake, type RememberedMeal } from './memory';
import { sayOf, toNeighbours, type Neighbour } from './neighbours';
import { rangeAfter } from './range';
import { resizedTo, votedFoods } from './similarMeals';
import { withUsualPortions } from './usualPortions';

/** Habits change, and each meal that is looked into has to be read from storage. */
const RECENT_MEALS = 100;
const NEIGHBOURS = { count: 24, within: 0.4 };
/**
 * Either this distance between fingerprints or this log ratio between plain estimates rules out the same meal.
 * The second tells a full plate from the same plate half filled.
 */
const SAME = { distance: 0.05, logRatio: 0.4 };
/** Estimates of a few kcal differ by large ratios. */
const SLACK_KCAL = 30;
/** A smaller change of a weight is not worth the user's attention. */
const NOTICEABLE = 0.04;
/** Below this say, similar meals are not what moved the estimate. */
const MIN_NAMED_SAY = 0.25;

/** Why an estimate differs from the plain one. */
export type Basis<Meal> =
  /** The items are this meal's own. */
  | { kind: 'same'; meal: Meal }
  /** Similar meals shifted it, this one most. */
  | { kind: 'similar'; meal: Meal }
  /** These foods, by name, moved towards the user's usual portions. */
  | { kind: 'portions'; foods: string[] };

export interface PersonalEstimate<Meal> extends Pick<MealAnalysis, 'name' | 'items' | 'kcalRange'> {
  basis: Basis<Meal>;
  /** The earlier meal had this very note, so its items already follow it. */
  isNoteApplied: boolean;
}

function matchesOf<Meal extends RememberedMeal>({ fingerprint }: MealAnalysis, history: readonly Meal[]) {
  if (!fingerprint) return [];
  const codeOf = (meal: Meal) =>
    meal.fingerprint?.model === fingerprint.model ? meal.fingerprint.code : null;
  return nearest(fingerprint.code, history, codeOf, NEIGHBOURS).filter(
    ({ candidate }) => candidate.items.length > 0,
  );
}

/** Of the close matches, the one that the user corrected last. A weaker witness must be twice as close. */
function sameMeal<Meal extends RememberedMeal>(
  plainKcal: number,
  matches: readonly Match<Meal>[],
  history: readonly Meal[],
  isTrusted: boolean,
) {
  const gapOf = ({ candidate, distance }: Match<Meal>) =>
    distance / SAME.distance +
    Math.abs(Math.log((plainKcal + SLACK_KCAL) / (kcalOf(candidate.estimate.plain) + SLACK_KCAL))) /
      SAME.logRatio;
  const close = matches
    .filter((match) => gapOf(match) < (isTrusted && isCorrected(match.candidate) ? 1 : 0.5))
    .map(({ candidate }) => candidate)
    .sort((a, b) => history.indexOf(a) - history.indexOf(b));
  return close.find(isCorrected) ?? close[0];
}

const isNoticeable = (item: EstimatedItem, plain: MealAnalysis) =>
  !(Math.abs(item.grams / (namesake(item, plain.items)?.grams ?? 0) - 1) < NOTICEABLE);

function basisOf<Meal extends RememberedMeal>(
  neighbours: readonly Neighbour<Meal>[],
  foods: string[],
): Basis<Meal> {
  const [strongest] = [...neighbours].sort((a, b) => b.say - a.say);
  return strongest && sayOf(neighbours) >= MIN_NAMED_SAY
    ? { kind: 'similar', meal: strongest.meal }
    : { kind: 'portions', foods };
}

const wordsOf = (note: string) => note.trim().toLowerCase();

export interface Recall<Meal> {
  /** Null where the earlier meals change nothing. */
  suggestion: PersonalEstimate<Meal> | null;
  /** To be kept with the meal, which then shows whether such proposals come true. */
  proposedKcal: number;
}

/** What the user's earlier meals, newest first, make of a plain estimate. */
export function recall<Meal extends RememberedMeal>(
  plain: MealAnalysis,
  history: readonly Meal[],
  note = '',
): Recall<Meal> {
  if (!plain.isFood) return { suggestion: null, proposedKcal: 0 };
  const plainKcal = kcalOf(plain.items);
  const words = wordsOf(note);
  // This photo's note is applied afterwards, and must not come on top of an earlier meal's.
  const isUsable = (meal: Meal) => !words || !meal.note;
  const isNoteShared = (meal: Meal) => !isUsable(meal) && wordsOf(meal.note) === words;
  const matches = matchesOf(
    plain,
    words ? history.filter((meal) => isUsable(meal) || isNoteShared(meal)) : history,
  );
  const neighbours = toNeighbours(matches.filter(({ candidate }) => isUsable(candidate)));
  const corrected = history.slice(0, RECENT_MEALS).filter((meal) => isUsable(meal) && isCorrected(meal));

  const usual = withUsualPortions(votedFoods(plain.items, neighbours), corrected);
  const [byFoods, byEnergy] = [kcalOf(usual), proposedEnergy(plainKcal, neighbours)];
  // Both may have learnt the same lesson, so the larger change stands and they are not added.
  const proposedKcal = Math.abs(byEnergy - plainKcal) > Math.abs(byFoods - plainKcal) ? byEnergy : byFoods;
  const suggest = (name: string, items: EstimatedItem[], basis: Basis<Meal>, isNoteApplied = false) => ({
    suggestion: { name, items, kcalRange: rangeAfter(plain, items), basis, isNoteApplied },
    proposedKcal,
  });

  const isTrusted = haveProposalsPaid(corrected);
  const same = sameMeal(plainKcal, matches, history, isTrusted);
  if (same) {
    const items = same.items.map((item) => ({ ...item, alternatives: [] }));
    return suggest(same.name, items, { kind: 'same', meal: same }, isNoteShared(same));
  }

  if (!isTrusted) return { suggestion: null, proposedKcal };
  const items = proposedKcal === byFoods ? usual : resizedTo(proposedKcal, usual, neighbours);
  const changed = items.filter((item) => isNoticeable(item, plain)).map(({ name }) => name);
  const hasSameFoods =
    items.length === plain.items.length && items.every((item) => namesake(item, plain.items));
  if (hasSameFoods && changed.length === 0) return { suggestion: null, proposedKcal };
  const name = hasSameFoods ? plain.name : mealNameOf(items.map((item) => item.name));
  return suggest(name, items, basisOf(neighbours, changed));
}

export const personalise = <Meal extends RememberedMeal>(
  plain: MealAnalysis,
  history: readonly Meal[],
  note = '',
) => recall(plain, history, note).suggestion;
