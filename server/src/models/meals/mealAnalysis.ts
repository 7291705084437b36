import type { EstimatedItem, MealAnalysis } from '@health-trends/core/contract';
import { itemOf } from '@health-trends/core/foods';
import { MAX_NAME_LENGTH } from '@health-trends/core/model';
import { clamp, roundTo, sum } from '@health-trends/core/numbers';
import { kcalOf, type Serving } from './serving';

const MAX_ALTERNATIVES = 4;
const MAX_ITEMS_IN_NAME = 3;
const RANGE_STEP_KCAL = 10;
/** Of the doubt about a food's energy, what is left once its weight is known: the recipe. */
const DOUBT_WHEN_WEIGHED = 0.6;

export const NOT_FOOD: MealAnalysis = { isFood: false, confidence: 0, name: '', items: [], kcalRange: null };

interface Estimate {
  servings: readonly Serving[];
  confidence: number;
  /** The likely range runs from the total divided by `1 + kcalSpread` to the total multiplied by it. */
  kcalSpread: number;
  /** Made from the first items when left out. */
  name?: string | undefined;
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
  const item = itemOf(food, Math.max(1, grams));
  const others = alternatives.filter(({ name }) => !meal.some((serving) => serving.food.name === name));
  return {
    ...item,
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

/** Turns either model's estimate into an answer that keeps the contract's limits. */
export function toMealAnalysis({ servings, confidence, kcalSpread, name }: Estimate): MealAnalysis {
  const meal = mergeRepeats(servings);
  if (meal.length === 0) return NOT_FOOD;
  const items = meal.map((serving) => toItem(serving, meal));
  const steps = sum(items.map((item) => item.kcal)) / RANGE_STEP_KCAL;
  const weighedShare = kcalOf(servings.filter(({ isWeighed }) => isWeighed)) / kcalOf(servings) || 0;
  const ratio = (1 + kcalSpread) ** (1 - weighedShare * (1 - DOUBT_WHEN_WEIGHED));
  return {
    isFood: true,
    confidence: roundTo(clamp(confidence, 0, 1), 2),
    name:
      name?.trim().slice(0, MAX_NAME_LENGTH) || nameOf(items.slice(0, MAX_ITEMS_IN_NAME).map((i) => i.name)),
    items,
    kcalRange: {
      low: Math.floor(steps / ratio) * RANGE_STEP_KCAL,
      high: Math.ceil(steps * ratio) * RANGE_STEP_KCAL,
    },
  };
}
