import type { FoodGroup } from '@health-trends/core/foods';
import { sum } from '@health-trends/core/numbers';
import { usualKcalOf, type KnownFood } from './lexicon';
import type { Weighing } from './portionModel';

/**
 * All three readings run low on real meals: diaries leave food out, and the weighed plates are small.
 * Chosen on half of the restaurant photos, to err a little high there: undercounting is the worse error.
 */
const UNDERCOUNT = 1.35;
/** A group of foods that fills this share of a photo is about two thirds of a portion. */
const PORTION_SHARE = 0.3;
/** Richer foods are mostly dry and light for their bulk, so their weight is overread. */
const MAX_KCAL_PER_GRAM = 2.5;
/** A reading from the plates can shrink a meal, but not a snack: they hold few things that small and rich. */
const SNACK_KCAL = 200;
/** These come in their own sizes, whatever else is in the photo. */
const SELF_PORTIONED: readonly FoodGroup[] = ['drink', 'fruit', 'snack'];

const portionsAt = (share: number) => Math.expm1(-share / PORTION_SHARE) / Math.expm1(-1 / PORTION_SHARE);

/**
 * The energy of a meal that is unlike the weighed plates. It is the mean of three readings that err in
 * different ways: usual portions, the meal's bulk, and its weight times its richness.
 * `shares` are those of `foods`. Counting by group keeps two names for one dish from being two portions.
 */
export function everydayKcal(
  foods: readonly KnownFood[],
  shares: readonly number[],
  { amounts, bulkKcal }: Weighing,
  presumedKcal: number,
): number {
  const expected = (among: readonly KnownFood[], valueOf: (known: KnownFood) => number) =>
    sum(among.map((known) => (shares[known.at] ?? 0) * valueOf(known)));
  const groupKcal = (group: FoodGroup) => {
    const members = foods.filter(({ food }) => food.group === group);
    const share = expected(members, () => 1);
    return share > 0 ? (portionsAt(share) * expected(members, usualKcalOf)) / share : 0;
  };

  const byPortions = presumedKcal + sum([...new Set(foods.map(({ food }) => food.group))].map(groupKcal));
  const kcalPerGram = Math.min(
    MAX_KCAL_PER_GRAM,
    expected(foods, ({ food }) => food.per100g.kcal / 100),
  );
  const least = Math.min(byPortions, SNACK_KCAL);
  const mean = (byPortions + Math.max(least, bulkKcal) + Math.max(least, amounts.grams * kcalPerGram)) / 3;
  const selfPortioned = expected(foods, ({ food }) => Number(SELF_PORTIONED.includes(food.group)));
  return selfPortioned * byPortions + (1 - selfPortioned) * UNDERCOUNT * mean;
}
