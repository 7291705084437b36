import type { EstimatedItem, MealAnalysis } from '@health-trends/core/contract';
import { applyNote, itemOf, withoutState } from '@health-trends/core/foods';
import { diskCatalogue } from '@health-trends/core/foods/disk';
import { rangeAfter } from '@health-trends/core/learning';
import { MAX_NAME_LENGTH } from '@health-trends/core/model';
import { clamp, roundTo, sum } from '@health-trends/core/numbers';
import type { Serving } from './serving';

const MAX_ALTERNATIVES = 4;
const MAX_ITEMS_IN_NAME = 3;

export const NOT_FOOD: MealAnalysis = { isFood: false, confidence: 0, name: '', items: [], kcalRange: null };

interface Estimate {
  servings: readonly Serving[];
  confidence: number;
  /** The likely range runs from the total divided by `1 + kcalSpread` to the total multiplied by it. */
  kcalSpread: number;
  note: string;
}

function mergeRepeats(servings: readonly Serving[]): Serving[] {
  const byName = new Map<string, Serving>();
  for (const serving of servings) {
    const earlier = byName.get(serving.food.name);
    byName.set(serving.food.name, earlier ? { ...earlier, grams: earlier.grams + serving.grams } : serving);
  }
  return [...byName.values()];
}

function toItem({ food, grams, alternatives = [] }: Serving, meal: readonly Serving[]): EstimatedItem {
  const { foodId, ...item } = itemOf(food, Math.max(1, grams));
  const others = alternatives.filter(({ name }) => !meal.some((serving) => serving.food.name === name));
  return {
    ...item,
    ...(food.source.kind !== 'own' && { foodId }),
    alternatives: others.slice(0, MAX_ALTERNATIVES).map((other) => itemOf(other, item.grams)),
  };
}

const PROPER_START =
  /^(\p{Lu}{2}|(Brussels|Caesar|Chinese|English|French|General|Greek|Indian|Irish|Italian|Spanish|Swiss|Thai)\b)/u;
const inSentence = (name: string) =>
  PROPER_START.test(name) ? name : name.charAt(0).toLowerCase() + name.slice(1);

/** "Salmon with white rice and broccoli", with as many items as fit. */
function nameOf(names: readonly string[]): string {
  const [first = '', ...rest] = names;
  if (rest.length === 0) return first;
  const name = `${first}${first.includes(' with ') ? ', ' : ' with '}${rest.map(inSentence).join(' and ')}`;
  return name.length <= MAX_NAME_LENGTH ? name : nameOf(names.slice(0, -1));
}

function namesOf(items: readonly EstimatedItem[], meal: readonly Serving[]): string[] {
  const names = items.flatMap(({ name, foodId }) => {
    const serving = meal.find(({ food }) => food.id === foodId);
    return serving?.isPresumed && items.length > 1 ? [] : (serving?.title ?? withoutState(name));
  });
  return [...new Set(names)].slice(0, MAX_ITEMS_IN_NAME);
}

/** Turns either model's estimate, as the user's note amends it, into an answer that keeps the contract's limits. */
export function toMealAnalysis({ servings, confidence, kcalSpread, note }: Estimate): MealAnalysis {
  const meal = mergeRepeats(servings);
  if (meal.length === 0) return NOT_FOOD;
  const seen = meal.map((serving) => toItem(serving, meal));
  const kcal = sum(seen.map((item) => item.kcal));
  const kcalRange = { low: kcal / (1 + kcalSpread), high: kcal * (1 + kcalSpread) };
  const { items } = applyNote(diskCatalogue(), seen, note);
  return {
    isFood: true,
    confidence: roundTo(clamp(confidence, 0, 1), 2),
    name: nameOf(namesOf(items, meal)),
    items,
    kcalRange: rangeAfter({ items: seen, kcalRange }, items),
  };
}
