import * as z from 'zod';
import type { Instant, LocalDate } from '../time';

export const NUTRIENTS = ['kcal', 'protein', 'carbs', 'fat'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];
export type Nutrition = Record<Nutrient, number>;

export const ITEM_LIMITS = { grams: 2000, kcal: 3000, protein: 500, carbs: 500, fat: 500 } as const;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

const upTo = (limit: number) => z.number().min(0).max(limit);

export const foodItemSchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  grams: upTo(ITEM_LIMITS.grams),
  kcal: upTo(ITEM_LIMITS.kcal),
  protein: upTo(ITEM_LIMITS.protein),
  carbs: upTo(ITEM_LIMITS.carbs),
  fat: upTo(ITEM_LIMITS.fat),
  /** The catalogue's food, or the user's own, that the figures came from. */
  foodId: z.string().optional(),
  /** The amount as it was said, such as 3 of "slice". The unit is singular. */
  measure: z.object({ count: z.number().positive(), unit: z.string() }).optional(),
});
export type FoodItem = z.infer<typeof foodItemSchema>;

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export interface MealEntry {
  id: string;
  takenAt: Instant;
  /** The local date and wall-clock minute at which it was eaten, wherever the phone is now. */
  date: LocalDate;
  minute: number;
  mealType: MealType;
  name: string;
  note: string;
  /** A name inside the app's photo folder, since the folder's own path changes between installs. */
  photoUri: string | null;
  items: FoodItem[];
  totalKcal: number;
  protein: number;
  carbs: number;
  fat: number;
  origin: 'photo' | 'manual' | 'autoscan';
  aiConfidence: number | null;
  healthSync: 'local' | 'saved' | 'failed';
  healthSampleIds: string[];
  updatedAt: Instant;
}

/** The meal log's sum for one date. */
export interface LoggedDay extends Nutrition {
  date: LocalDate;
  lastMealMinute: number;
}
