import type { MealAnalysis } from '../contract';
import type { FoodItem, MealEntry } from '../model';
import type { Instant, LocalDate } from '../time';
import { mealNameOf } from './mealName';
import { mealTypeAt, typeAfterMove, type MealTime } from './mealTime';
import { totalsOf } from './totals';

/** A meal as the user decides it. The rest of an entry is Health's side. */
export type Meal = Omit<MealEntry, 'healthSync' | 'healthSampleIds'> & { isForHealth: boolean };

export interface LoggedMeal extends MealEntry, Meal {
  /** Health does not match this entry yet. */
  isHealthPending: boolean;
  /** It is local only because Health allowed no writes when it was saved. */
  isHeldBack: boolean;
}

/** A stored row that is no longer a whole meal. Its totals still count. */
export interface UnreadableMeal extends Pick<Meal, 'id' | 'totalKcal' | 'protein' | 'carbs' | 'fat'> {
  isUnreadable: true;
  date: LocalDate | null;
}

/** A food as it was last eaten, with the user's own corrections. */
export interface EatenFood {
  item: FoodItem;
  times: number;
}

/** A photo that is not a meal yet. It becomes one under the same ID. */
export interface MealDraft extends MealTime {
  id: string;
  note: string;
  photoUri: string;
  origin: 'photo' | 'autoscan';
  analysis: MealAnalysis | null;
  /** Before version 1.2 the server applied the note. */
  isNoteInAnalysis: boolean;
  /** The photo's ID in the library, where it came from there. */
  assetId: string | null;
}

/** What the form does not change. */
export type MealIdentity = Pick<Meal, 'id' | 'photoUri' | 'origin' | 'aiConfidence'>;

export type MealValues = Pick<Meal, 'name' | 'note' | 'mealType' | 'items' | 'isForHealth'> & {
  time: MealTime;
};

export function mealOf(identity: MealIdentity, { time, ...values }: MealValues, now: Instant): Meal {
  const { kcal, ...macros } = totalsOf(values.items);
  const name = values.name || mealNameOf(values.items.map((item) => item.name));
  return { ...identity, ...values, ...time, ...macros, name, totalKcal: kcal, updatedAt: now };
}

/** The same food, eaten again. The note and the choice about Health were for the first time. */
export const repeatOf = (meal: Meal, id: string, time: MealTime, canWriteHealth: boolean): Meal =>
  mealOf(
    { id, photoUri: meal.photoUri, origin: 'manual', aiConfidence: null },
    {
      name: meal.name,
      note: '',
      mealType: meal.mealType === 'snack' ? 'snack' : typeAfterMove(meal.mealType, time.minute),
      time,
      items: meal.items,
      isForHealth: canWriteHealth,
    },
    time.takenAt,
  );

/** The latest of each name, from a log that is newest first. Those eaten at this time of day lead. */
export function recentMeals(log: readonly Meal[], minute: number): Meal[] {
  const isTimely = (meal: Meal) => meal.mealType === mealTypeAt(minute);
  const latest = new Map<string, Meal>();
  for (const meal of log) if (!latest.has(meal.name.toLowerCase())) latest.set(meal.name.toLowerCase(), meal);
  const meals = [...latest.values()];
  return [...meals.filter(isTimely), ...meals.filter((meal) => !isTimely(meal))];
}
