import type { Food } from '@health-trends/core/foods';
import { diskCatalogue } from '@health-trends/core/foods/disk';
import { unpack } from './vectors';

/** Packed text embeddings. Their dot product with a photo's embedding is a score in natural-log odds. */
export interface TextVectors {
  /** By food ID. These are the foods that a photo can be taken for. */
  foods: Record<string, string>;
  meals: string[];
  notFood: string[];
  /** From the average thing that is not food to the average food. */
  foodness: string;
}

/** Foods of one group that come with another food. */
export interface Companions {
  group: string;
  /** The share of that food's meals which hold any of the group. */
  chance: number;
  /** What they then add. */
  kcal: number;
  /** The likeliest of them: by food ID, the share of the meals that hold it. */
  foods: Record<string, number | undefined>;
}

/** How people eat a food, by their diaries. */
export interface Habit {
  /** Log odds, for how often it is eaten. */
  prior: number;
  grams: number;
  companions: Companions[];
}

export interface KnownFood {
  food: Food;
  /** Its place in the lexicon, and in a view's scores. */
  at: number;
  vector: Float32Array;
  stems: string[];
  habit: Habit;
}

export function catalogueFood(id: string): Food {
  const food = diskCatalogue().byId(id);
  if (!food) throw new Error(`The catalogue has no ${id}`);
  return food;
}

export const usualKcalOf = ({ food, habit }: KnownFood): number => (habit.grams * food.per100g.kcal) / 100;

export const toLexicon = (text: TextVectors, habits: Record<string, Habit>) => ({
  foods: Object.entries(text.foods).map(([id, packed], at): KnownFood => {
    const [food, habit] = [catalogueFood(id), habits[id]];
    if (!habit) throw new Error(`The habits have no ${id}`);
    const stems = food.name
      .toLowerCase()
      .split(/[ -]/)
      .map((word) => word.replace(/e?s?$/, ''));
    return { food, at, vector: unpack(packed), stems, habit };
  }),
  meals: text.meals.map(unpack),
  notFood: text.notFood.map(unpack),
  foodness: unpack(text.foodness),
});

export type Lexicon = ReturnType<typeof toLexicon>;

/** What a photo's views are scored against. A food's place is its place here too. */
export const textsOf = ({ foods, meals, notFood }: Lexicon): Float32Array[] => [
  ...foods.map(({ vector }) => vector),
  ...meals,
  ...notFood,
];
