import type { FoodItem } from '../../model';
import { sum } from '../../numbers';
import { measureOf, type Amount } from '../amounts/units';
import type { Catalogue, Food, OfferedItem } from '../food.types';
import { itemOf } from '../itemOf';
import { foodOf, type Seen } from './seen';

export interface NotedItem extends OfferedItem {
  /** The user gave its weight. */
  isWeighed?: true;
}

/** One food of the meal while a note is applied. */
export interface Serving {
  /** Null for a food that the note adds. */
  seen: Seen | null;
  /** Null once it is ruled out. */
  food: Food | null;
  grams: number;
  alternatives: Food[];
  /** As the user said it, while it still holds. */
  amount?: Amount | undefined;
  isWeighed?: boolean;
  /** The note names it. */
  isNamed?: boolean;
}

export const servingsOf = (catalogue: Catalogue, items: readonly Seen['item'][]): Serving[] =>
  items.map((item) => {
    const food = foodOf(catalogue, item);
    const alternatives = (item.alternatives ?? []).map((other) => foodOf(catalogue, other));
    return { seen: { item, food }, food, grams: item.grams, alternatives };
  });

export const gramsOf = (servings: readonly Serving[]): number => sum(servings.map(({ grams }) => grams));
export const kcalOf = ({ food, grams }: Serving): number => ((food?.per100g.kcal ?? 0) * grams) / 100;

export function scale(servings: readonly Serving[], factor: number): void {
  servings.forEach((serving) => {
    serving.grams *= factor;
    serving.amount = undefined;
  });
}

/** The food that was there becomes the first alternative. */
export function replace(serving: Serving, food: Food, others: readonly Food[]): void {
  const offered = [...(serving.food ? [serving.food] : []), ...others, ...serving.alternatives];
  serving.alternatives = offered.filter(
    ({ name }, at) => offered[at]?.id !== food.id && offered.findIndex((other) => other.name === name) === at,
  );
  serving.food = food;
}

const MAX_ALTERNATIVES = 4;

function itemWith(food: Food, grams: number): FoodItem {
  const { foodId, ...item } = itemOf(food, Math.max(1, grams));
  return foodId ? { ...item, foodId } : item;
}

const isAsSeen = ({ seen, food, grams }: Serving) =>
  seen?.food === food && Math.round(grams) === Math.round(seen.item.grams);

export function itemsOf(serving: Serving): NotedItem[] {
  const { seen, food, grams, amount, alternatives, isWeighed } = serving;
  if (!food) return [];
  const weighed = isWeighed ? { isWeighed } : {};
  if (seen && isAsSeen(serving))
    return [{ ...seen.item, alternatives: [...(seen.item.alternatives ?? [])], ...weighed }];
  const item = itemWith(food, grams);
  const isAsSaid = amount && Math.abs(amount.grams - item.grams) <= 1;
  const others = alternatives.slice(0, MAX_ALTERNATIVES).map((other) => itemWith(other, item.grams));
  return [{ ...item, ...(isAsSaid && measureOf(amount)), alternatives: others, ...weighed }];
}

/** What the note did to a serving, in a sentence. */
export function changesOf(serving: Serving, weightText: (grams: number) => string): string[] {
  const [item] = itemsOf(serving);
  const before = serving.seen?.item;
  if (!item) return before ? [`Removed ${before.name}`] : [];
  const weight = weightText(item.grams);
  if (!before) return [`Added ${item.name}, ${weight}`];
  if (serving.food !== serving.seen?.food) return [`Changed ${before.name} to ${item.name}, ${weight}`];
  if (!isAsSeen(serving)) return [`Changed ${item.name} from ${weightText(before.grams)} to ${weight}`];
  return serving.isNamed ? [`${item.name} is already counted`] : [];
}
