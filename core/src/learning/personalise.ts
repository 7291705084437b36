import type { MealAnalysis } from '../contract';
import { nearest } from './fingerprint';
import { isCorrected, type RememberedMeal } from './memory';
import { rangeAfter } from './range';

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

/** The plain estimate as the user's earlier meals, newest first, amend it. Null where they change nothing. */
export function personalise<Meal extends RememberedMeal>(
  plain: MealAnalysis,
  history: readonly Meal[],
  note = '',
): PersonalEstimate<Meal> | null {
  const { fingerprint } = plain;
  if (!fingerprint) return null;
  const codeOf = (meal: Meal) =>
    meal.fingerprint?.model === fingerprint.model ? meal.fingerprint.code : null;
  const meal = nearest(fingerprint.code, history, codeOf, { count: 16, within: 0.1 })
    .map(({ candidate }) => candidate)
    .find((one) => isCorrected(one) && (!note || !one.note || one.note === note));
  if (!meal) return null;
  const items = meal.items.map((item) => ({ ...item, alternatives: [] }));
  const isNoteApplied = note !== '' && meal.note === note;
  return {
    name: meal.name,
    items,
    kcalRange: rangeAfter(plain, items),
    basis: { kind: 'same', meal },
    isNoteApplied,
  };
}
