import * as z from 'zod';
import { numberField } from '../fields';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MEAL_TYPES, type FoodItem, type Units } from '../model';
import type { Instant } from '../time';
import { FIGURE_RULES, type ItemForm } from './itemForm';
import { perNutrient } from './totals';
import { WEIGHT_RULES } from './weight';

const textUpTo = (length: number) => z.string().trim().max(length, `At most ${length} characters`);

const itemSchema = (units: Units) =>
  z
    .object({
      name: textUpTo(MAX_NAME_LENGTH).min(1, 'Name this food'),
      amount: numberField(WEIGHT_RULES[units]),
      grams: z.number(),
      perGram: z.custom<ItemForm['perGram']>(),
      alternatives: z.custom<ItemForm['alternatives']>(),
      ...perNutrient((nutrient) => numberField(FIGURE_RULES[nutrient])),
    })
    .transform(({ name, grams, kcal, protein, carbs, fat }): FoodItem => ({
      name,
      grams,
      kcal,
      protein,
      carbs,
      fat,
    }));

/** The rules of the meal form. `latest` is the last instant at which the meal can have been eaten. */
export const mealFormSchema = (units: Units, latest: Instant) =>
  z.object({
    name: textUpTo(MAX_NAME_LENGTH),
    note: textUpTo(MAX_NOTE_LENGTH),
    mealType: z.enum(MEAL_TYPES),
    time: z
      .object({ takenAt: z.number(), date: z.string(), minute: z.number() })
      .refine(({ takenAt }) => takenAt <= latest, 'This time has not come yet'),
    items: z.array(itemSchema(units)).min(1, 'Add at least one food'),
    isForHealth: z.boolean(),
  });

export type MealForm = z.input<ReturnType<typeof mealFormSchema>>;
export type MealFormValues = z.output<ReturnType<typeof mealFormSchema>>;
