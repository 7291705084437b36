import type { MealAnalysis } from '../contract';
import type { FoodItem } from '../model';
import { kcalOf } from './memory';

const STEP_KCAL = 10;
/** Of the doubt about a food's energy, what is left once its weight is known: the recipe. */
const DOUBT_WHEN_WEIGHED = 0.6;

/** An estimate's range, carried over to its items as a note has left them. Weighed items narrow it. */
export function rangeAfter(
  { items: before, kcalRange }: { items: readonly FoodItem[]; kcalRange: MealAnalysis['kcalRange'] },
  after: readonly (FoodItem & { isWeighed?: boolean })[],
): MealAnalysis['kcalRange'] {
  if (!kcalRange) return null;
  const [was, total] = [kcalOf(before), kcalOf(after)];
  if (was === 0) return { low: total, high: total + kcalRange.high };
  const weighedShare = kcalOf(after.filter(({ isWeighed }) => isWeighed)) / total || 0;
  const doubt = 1 - weighedShare * (1 - DOUBT_WHEN_WEIGHED);
  // A small total's range is mostly its floor of a few kcal, which must not grow with what the note adds.
  const reach = (end: number) => doubt * (end - was) * Math.min(total / was, Math.sqrt(total / was));
  return {
    low: Math.max(0, Math.floor((total + reach(kcalRange.low)) / STEP_KCAL) * STEP_KCAL),
    high: Math.ceil((total + reach(kcalRange.high)) / STEP_KCAL) * STEP_KCAL,
  };
}
