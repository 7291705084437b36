import type { EstimatedItem, MealAnalysis } from '../contract';
import { mealNameOf } from '../meals/mealName';
import { nearest, type Match } from './fingerprint';
import { isCorrected, kcalOf, namesake, type RememberedMeal } from './memory';
import { rangeAfter } from './range';
import { sayOf, shiftedBy, toNeighbours } from './similarMeals';
import { withUsualPortions } from './usualPortions';

const NEIGHBOURS = { count: 24, within: 0.3 };
/**
 * Either this distance between fingerprints or this log ratio between plain estimates rules out the same meal.
 * The second tells a full plate from the same plate half filled.
 */
const SAME = { distance: 0.08, logRatio: 0.4 };
/** Estimates of a few kcal differ by large ratios. */
const SLACK_KCAL = 30;
/** A smaller change of a weight is not worth the user's attention. */
const NOTICEABLE = 0.04;
/** Below this say, similar meals are not what moved the estimate. */
const MIN_NAMED_SAY = 0.1;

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

function matchesOf<Meal extends RememberedMeal>(
  { fingerprint }: MealAnalysis,
  history: readonly Meal[],
  isUsable: (meal: Meal) => boolean,
) {
  if (!fingerprint) return [];
  const codeOf = (meal: Meal) =>
    meal.fingerprint?.model === fingerprint.model && isUsable(meal) ? meal.fingerprint.code : null;
  return nearest(fingerprint.code, history, codeOf, NEIGHBOURS).filter(
    ({ candidate }) => candidate.items.length > 0,
  );
}

/** Of the close matches, the one that the user corrected last. One saved unchanged must be twice as close. */
function sameMeal<Meal extends RememberedMeal>(
  plainKcal: number,
  matches: readonly Match<Meal>[],
  history: readonly Meal[],
) {
  const gapOf = ({ candidate, distance }: Match<Meal>) =>
    distance / SAME.distance +
    Math.abs(Math.log((plainKcal + SLACK_KCAL) / (kcalOf(candidate.estimate.plain) + SLACK_KCAL))) /
      SAME.logRatio;
  const close = matches
    .filter((match) => gapOf(match) < (isCorrected(match.candidate) ? 1 : 0.5))
    .map(({ candidate }) => candidate)
    .sort((a, b) => history.indexOf(a) - history.indexOf(b));
  return close.find(isCorrected) ?? close[0];
}

const isNoticeable = (item: EstimatedItem, plain: MealAnalysis) =>
  !(Math.abs(item.grams / (namesake(item, plain.items)?.grams ?? 0) - 1) < NOTICEABLE);

/** The plain estimate as the user's earlier meals, newest first, amend it. Null where they change nothing. */
export function personalise<Meal extends RememberedMeal>(
  plain: MealAnalysis,
  history: readonly Meal[],
  note = '',
): PersonalEstimate<Meal> | null {
  if (!plain.isFood) return null;
  const plainKcal = kcalOf(plain.items);
  const wordsOf = (text: string) => text.trim().toLowerCase();
  const words = wordsOf(note);
  // This photo's note is applied afterwards, and must not come on top of an earlier meal's.
  const isUsable = (meal: RememberedMeal) => !words || !meal.note;
  const isNoteShared = (meal: Meal) => !isUsable(meal) && wordsOf(meal.note) === words;
  const matches = matchesOf(plain, history, (meal) => isUsable(meal) || isNoteShared(meal));
  const amended = (name: string, items: EstimatedItem[], basis: Basis<Meal>, isNoteApplied = false) => ({
    name,
    items,
    kcalRange: rangeAfter(plain, items),
    basis,
    isNoteApplied,
  });

  const same = sameMeal(plainKcal, matches, history);
  if (same) {
    const items = same.items.map((item) => ({ ...item, alternatives: [] }));
    return amended(same.name, items, { kind: 'same', meal: same }, isNoteShared(same));
  }

  const neighbours = toNeighbours(matches.filter(({ candidate }) => isUsable(candidate)));
  const usual = withUsualPortions(plain.items, history, isUsable);
  const [strongest] = sayOf(neighbours) < MIN_NAMED_SAY ? [] : [...neighbours].sort((a, b) => b.say - a.say);
  const items = strongest ? shiftedBy(usual, plainKcal, neighbours) : usual;
  const foods = items.filter((item) => isNoticeable(item, plain)).map(({ name }) => name);
  const hasSameFoods =
    items.length === plain.items.length && items.every((item) => namesake(item, plain.items));
  if (hasSameFoods && foods.length === 0) return null;
  return amended(
    hasSameFoods ? plain.name : mealNameOf(items.map(({ name }) => name)),
    items,
    strongest ? { kind: 'similar', meal: strongest.meal } : { kind: 'portions', foods },
  );
}
