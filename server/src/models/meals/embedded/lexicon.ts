import { FOODS, type Food } from '@health-trends/core/foods';
import { unpack } from './vectors';

/** Packed text embeddings. Their dot product with a photo's embedding is a score in natural-log odds. */
export interface TextVectors {
  foods: Record<string, string>;
  meals: string[];
  notFood: string[];
  /** From the average thing that is not food to the average food. */
  foodness: string;
  /** From a light snack to a heaped plate. */
  fullness: string;
  pizzaAmounts: { grams: number; vector: string }[];
}

export interface KnownFood {
  food: Food;
  vector: Float32Array;
}

export const toLexicon = (text: TextVectors) => ({
  foods: FOODS.flatMap((food): KnownFood[] => {
    const packed = text.foods[food.name];
    return packed ? [{ food, vector: unpack(packed) }] : [];
  }),
  meals: text.meals.map(unpack),
  notFood: text.notFood.map(unpack),
  foodness: unpack(text.foodness),
  fullness: unpack(text.fullness),
  pizzaAmounts: text.pizzaAmounts.map(({ grams, vector }) => ({ grams, vector: unpack(vector) })),
});

export type Lexicon = ReturnType<typeof toLexicon>;
