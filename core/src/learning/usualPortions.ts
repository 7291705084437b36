import type { EstimatedItem } from '../contract';
import { mean, median, sum } from '../numbers';
import { namesake, type RememberedMeal } from './memory';
import { resized } from './resize';

const HELPINGS = { min: 2, max: 8 };
/** Added to the sum of squares of a food's log weights: two equal helpings do not prove a habit. */
const PRIOR_SPREAD = 0.03;
/** From this say on, the usual portion is taken as it is. */
const FULL_SAY = 0.8;

/** The usual portion has a say as far as it has varied less than the estimates have missed. */
function usualFactor(item: EstimatedItem, corrected: readonly RememberedMeal[]): number {
  const helpings = corrected
    .flatMap(({ items, estimate }) => {
      const grams = namesake(item, items)?.grams;
      return grams
        ? { eaten: Math.log(grams), estimated: Math.log(namesake(item, estimate.plain)?.grams || item.grams) }
        : [];
    })
    .slice(0, HELPINGS.max);
  const { length } = helpings;
  if (length < HELPINGS.min || item.grams === 0) return 1;
  const usual = median(helpings.map(({ eaten }) => eaten)) ?? 0;
  const spread = (PRIOR_SPREAD + sum(helpings.map(({ eaten }) => (eaten - usual) ** 2))) / (length - 1);
  const miss = mean(helpings.map(({ eaten, estimated }) => (eaten - estimated) ** 2)) ?? 0;
  const say = miss / (miss + spread * (1 + 2 / length));
  return (Math.exp(usual) / item.grams) ** (say < FULL_SAY ? say ** 2 : 1);
}

/** `corrected` is newest first. */
export const withUsualPortions = (
  items: readonly EstimatedItem[],
  corrected: readonly RememberedMeal[],
): EstimatedItem[] => items.map((item) => resized(item, usualFactor(item, corrected)));
