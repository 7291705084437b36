import { MAX_DECIMALS, type NumberRule } from '../fields';
import { ITEM_LIMITS, type Units } from '../model';
import { clamp, roundTo } from '../numbers';

const GRAMS_PER_UNIT: Record<Units, number> = { metric: 1, imperial: 28.349523125 };

export const WEIGHT_RULES = {
  metric: { max: ITEM_LIMITS.grams, unit: 'g' },
  imperial: { max: Math.floor((100 * ITEM_LIMITS.grams) / GRAMS_PER_UNIT.imperial) / 100, unit: 'oz' },
} as const satisfies Record<Units, NumberRule>;

export const toGrams = (amount: number, units: Units): number =>
  roundTo(amount * GRAMS_PER_UNIT[units], MAX_DECIMALS);

export function fromGrams(grams: number, units: Units): number {
  const amount = roundTo(grams / GRAMS_PER_UNIT[units], MAX_DECIMALS);
  // The limit itself must not round up into a refusal.
  return grams <= ITEM_LIMITS.grams ? Math.min(amount, WEIGHT_RULES[units].max) : amount;
}

/** Steps grow with the portion, so that a few taps always make a difference. */
const STEPS: Record<Units, [upTo: number, step: number][]> = {
  metric: [
    [50, 5],
    [200, 10],
    [Infinity, 25],
  ],
  imperial: [
    [2, 0.25],
    [8, 0.5],
    [Infinity, 1],
  ],
};

/** The next round amount above or below a weight, in the user's units. */
export function steppedAmount(grams: number, direction: 1 | -1, units: Units): number {
  const amount = fromGrams(grams, units);
  const step = STEPS[units].find(([upTo]) => (direction > 0 ? amount < upTo : amount <= upTo))?.[1] ?? 1;
  const steps = direction > 0 ? Math.floor(amount / step) + 1 : Math.ceil(amount / step) - 1;
  return clamp(steps * step, 0, WEIGHT_RULES[units].max);
}
