import * as z from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MEAL_TYPES } from '../model';
import type { Instant } from '../time';

export const textUpTo = (length: number) => z.string().trim().max(length, `At most ${length} characters`);

/** The rules of a meal's fields besides its foods. `latest` is the last instant at which it can have been eaten. */
export const mealFormSchema = (latest: Instant) =>
  z.object({
    /** Null until the user types one. Until then the name follows the foods. */
    name: textUpTo(MAX_NAME_LENGTH).nullable(),
    note: textUpTo(MAX_NOTE_LENGTH),
    mealType: z.enum(MEAL_TYPES),
    /** The time no longer suggests the type. */
    isTypeChosen: z.boolean(),
    time: z
      .object({ takenAt: z.number(), date: z.string(), minute: z.number() })
      .refine(({ takenAt }) => takenAt <= latest, 'This time has not come yet'),
    isForHealth: z.boolean(),
    /** Saving also keeps it among the favourites. */
    isFavourite: z.boolean(),
  });

export type MealForm = z.infer<ReturnType<typeof mealFormSchema>>;
