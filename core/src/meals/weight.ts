import { MAX_DECIMALS, type NumberRule } from '../fields';
import type { Unit } from '../foods';
import { ITEM_LIMITS, type Units } from '../model';
import { clamp, roundTo } from '../numbers';

export const WEIGHT_UNITS: Record<Units, Unit> = {
  metric: { name: 'g', grams: 1 },
  imperial: { name: 'oz', grams: 28.349523125 },
};

export const isWeightUnit = ({ name }: Pick<Unit, 'name'>): boolean => name === 'g' || name === 'oz';

/** A serving whose label gives no weight has a unit of 0 g. */
export const hasWeight = (unit: Unit): boolean => unit.grams > 0;

const MOST_SERVINGS = 100;

export const amountRule = (unit: Unit): NumberRule => ({
  max: hasWeight(unit) ? Math.floor((100 * ITEM_LIMITS.grams) / unit.grams) / 100 : MOST_SERVINGS,
  unit: isWeightUnit(unit) ? unit.name : undefined,
});

export const toGrams = (count: number, unit: Unit): number => roundTo(count * unit.grams, MAX_DECIMALS);

export function fromGrams(grams: number, unit: Unit): number {
  const count = roundTo(grams / unit.grams, MAX_DECIMALS);
  // The limit itself must not round up into a refusal.
  return grams <= ITEM_LIMITS.grams ? Math.min(count, amountRule(unit).max) : count;
}

/** Steps grow with the portion, so that a few taps always make a difference. */
function stepAt(count: number, { name }: Unit): number {
  if (name === 'g' || name === 'ml') return count < 50 ? 5 : count < 200 ? 10 : 25;
  if (name === 'oz' || name === 'cup') return count < 2 ? 0.25 : count < 8 ? 0.5 : 1;
  return count < (name === 'serving' ? 3 : 1) ? 0.5 : 1;
}

/** The next round amount above or below. */
export function steppedCount(count: number, direction: 1 | -1, unit: Unit): number {
  const step = stepAt(count + direction * 1e-6, unit);
  const steps = direction > 0 ? Math.floor(count / step) + 1 : Math.ceil(count / step) - 1;
  return clamp(steps * step, 0, amountRule(unit).max);
}
