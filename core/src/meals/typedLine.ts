import { itemOf, parseLine, stemsOf, usualAmount, type Catalogue, type Food } from '../foods';
import type { FoodItem } from '../model';
import type { ItemWithAlternatives } from './itemForm';
import type { EatenFood } from './meal';
import { ownCountOf, ownItemsOf, usualOf, type OwnFood } from './ownFood';
import { isWeightUnit } from './weight';

export interface TypedLine {
  items: ItemWithAlternatives[];
  /** Words that became no food. */
  unplaced: string[];
  /** It says how much, which a search for its words would lose. */
  hasAmount: boolean;
}

/** A food's usual amount, in the unit in which people say it. */
export function usualItemOf(food: Food): FoodItem {
  const { count, unit, grams } = usualAmount(food);
  return { ...itemOf(food, grams), ...(!isWeightUnit(unit) && { measure: { count, unit: unit.name } }) };
}

/** What a typed or dictated line puts into a meal. `catalogue` must hold `ownFoods`. */
export function readTypedLine(catalogue: Catalogue, ownFoods: readonly OwnFood[], text: string): TypedLine {
  const line = parseLine(catalogue, text);
  const ownOf = ({ foodId }: FoodItem) => ownFoods.find(({ id }) => id === foodId);
  const unplaced = [...line.unplaced];

  const items = line.items.flatMap(({ amount, said, ...item }): ItemWithAlternatives[] => {
    // An alternative is one item with a weight, which not all of the user's own are.
    const alternatives = item.alternatives.filter((other) => {
      const own = ownOf(other);
      return !own || (own.kind !== 'meal' && usualOf(own).grams !== null);
    });
    const own = ownOf(item);
    if (!own) return [{ ...item, alternatives }];
    const isWeighed = isWeightUnit(amount.unit) || amount.unit.name === 'ml';
    if (isWeighed && usualOf(own).grams === null) {
      unplaced.push(said);
      return [];
    }
    if (isWeighed && own.kind !== 'meal') return [{ ...item, alternatives }];
    const parts = ownItemsOf(own, ownCountOf(own, amount.grams));
    return own.kind === 'meal' ? parts : parts.map((part) => ({ ...part, alternatives }));
  });

  const hasAmount = line.items.some(({ foodId, amount, said }) => {
    if (/^\d/.test(said)) return true;
    const food = catalogue.byId(foodId);
    return food !== null && Math.abs(amount.grams - usualAmount(food).grams) >= 0.5;
  });
  return { items, unplaced, hasAmount };
}

/** Worked out once, since every key looks through all of them. */
const stemsByItem = new WeakMap<FoodItem, string[]>();

/** Earlier foods that search would not find, since they were typed by hand or logged before foods had IDs. */
export function eatenMatches(eaten: readonly EatenFood[], query: string): FoodItem[] {
  const typed = stemsOf(query);
  if (typed.length === 0) return [];
  return eaten
    .map(({ item }) => item)
    .filter((item) => {
      const words = stemsByItem.get(item) ?? (item.foodId ? [] : stemsOf(item.name));
      stemsByItem.set(item, words);
      return typed.every((start) => words.some((word) => word.startsWith(start)));
    });
}
