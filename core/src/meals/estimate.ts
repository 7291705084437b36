import type { MealAnalysis } from '../contract';
import { applyNote, type Catalogue, type NotedMeal } from '../foods';
import {
  keptEstimateOf,
  personalise,
  rangeAfter,
  type Basis,
  type KeptEstimate,
  type RememberedMeal,
} from '../learning';
import type { MealEntry } from '../model';
import type { NamedFoods } from './mealName';

export type EarlierMeal = RememberedMeal & Pick<MealEntry, 'date' | 'mealType'>;

export interface EstimateInputs {
  analysis: MealAnalysis;
  /** Newest first. */
  history: readonly EarlierMeal[];
  /** Without one, the note is left aside. */
  catalogue: Catalogue | null;
  note: string;
  /** The user has turned down what their earlier meals suggest. */
  isPlain: boolean;
  /** How a weight reads in what the note did. */
  weightText: (grams: number) => string;
}

export interface Estimate extends NotedMeal {
  named: NamedFoods;
  kcalRange: MealAnalysis['kcalRange'];
  /** What the user's earlier meals suggest, whether or not it is taken. */
  basis: Basis<EarlierMeal> | null;
  /** To be remembered with the meal. */
  kept: KeptEstimate;
}

/** The server's answer, amended by the user's earlier meals and then by their note. It needs no analysis. */
export function estimateOf({
  analysis,
  history,
  catalogue,
  note: typed,
  isPlain,
  weightText,
}: EstimateInputs): Estimate {
  const note = typed.trim();
  const suggested = personalise(analysis, history, note);
  const personal = suggested?.items.length ? suggested : null;
  const taken = isPlain ? null : personal;
  const offered = taken ?? analysis;
  const noted =
    catalogue && note && !taken?.isNoteApplied
      ? applyNote(catalogue, offered.items, note, weightText)
      : { items: offered.items, changes: [], unplaced: [] };
  return {
    ...noted,
    named: { name: offered.name, foods: offered.items.map(({ name }) => name) },
    kcalRange: noted.changes.length > 0 ? rangeAfter(offered, noted.items) : offered.kcalRange,
    basis: personal?.basis ?? null,
    kept: keptEstimateOf(analysis.items, offered.items),
  };
}
