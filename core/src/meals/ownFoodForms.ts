import * as z from 'zod';
import { numberField, parseNumber, type NumberRule } from '../fields';
import { MAX_NAME_LENGTH, NUTRIENTS, type FoodItem, type Units } from '../model';
import { ENERGY_UNITS, figureErrors, figuresOf, whyImpossible } from './figures';
import { textUpTo } from './mealForm';
import type { LabelFood, Recipe } from './ownFood';
import { perNutrient } from './totals';
import { WEIGHT_UNITS, amountRule, fromGrams, toGrams } from './weight';

const SERVINGS = { min: 0.1, max: 100 };
const MOST_COOKED_GRAMS = 20_000;

const optionalNumber = (rule: NumberRule) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(numberField({ min: 0.1, ...rule }).nullable());

function optionalWeight(units: Units, rule = amountRule(WEIGHT_UNITS[units])) {
  return optionalNumber(rule).transform((count) => count && toGrams(count, WEIGHT_UNITS[units]));
}

export const weightText = (grams: number | null | undefined, units: Units): string =>
  grams ? String(fromGrams(grams, WEIGHT_UNITS[units])) : '';

export const servingsIn = (text: string): number | undefined => parseNumber(text, SERVINGS).value;

export const isSameName = (a: string, b: string): boolean =>
  a.trim().toLowerCase() === b.trim().toLowerCase();

/** Two of one name could not be told apart in search. */
const ownNameSchema = (takenNames: readonly string[]) =>
  textUpTo(MAX_NAME_LENGTH)
    .min(1, 'Give it a name')
    .refine((name) => !takenNames.some((taken) => isSameName(taken, name)), 'My foods already has this name');

/** Labels leave out what a food has none of. */
const macroField = z.string().transform((text) => text.trim() || '0');

export const labelFormSchema = (units: Units, takenNames: readonly string[]) =>
  z
    .object({
      name: ownNameSchema(takenNames),
      per: z.enum(['serving', '100g']),
      servingWeight: optionalWeight(units),
      energyUnit: z.enum(ENERGY_UNITS),
      ...perNutrient((nutrient) => (nutrient === 'kcal' ? z.string() : macroField)),
    })
    .superRefine((form, context) => {
      const errors = figureErrors(form);
      const wrong = NUTRIENTS.filter((nutrient) => errors[nutrient]);
      for (const nutrient of wrong)
        context.addIssue({ code: 'custom', path: [nutrient], message: errors[nutrient] });
      const grams = form.per === '100g' ? 100 : form.servingWeight;
      const message = wrong.length === 0 && grams && whyImpossible(figuresOf(form), grams);
      if (!message) return;
      const isEnergy = !whyImpossible({ ...figuresOf(form), kcal: 0 }, grams);
      const field = form.per === 'serving' ? 'servingWeight' : isEnergy ? 'kcal' : 'per';
      context.addIssue({ code: 'custom', path: [field], message });
    })
    .transform((form): Omit<LabelFood, 'id' | 'updatedAt'> => ({
      kind: 'food',
      name: form.name,
      per: form.per,
      servingGrams: form.servingWeight,
      figures: figuresOf(form),
    }));

export type LabelForm = z.input<ReturnType<typeof labelFormSchema>>;

/** A favourite meal has the same form, without the two sizes. */
export const recipeFormSchema = (units: Units, takenNames: readonly string[], needsSize: boolean) =>
  z
    .object({
      name: ownNameSchema(takenNames),
      servings: optionalNumber(SERVINGS),
      cookedWeight: optionalWeight(units, {
        max: Math.floor(MOST_COOKED_GRAMS / WEIGHT_UNITS[units].grams),
        unit: WEIGHT_UNITS[units].name,
      }),
    })
    .refine(({ servings, cookedWeight }) => !needsSize || servings !== null || cookedWeight !== null, {
      path: ['servings'],
      message: 'Give the servings, the cooked weight, or both',
    })
    .transform(({ name, servings, cookedWeight }): Pick<Recipe, 'name' | 'servings' | 'cookedGrams'> => ({
      name,
      servings,
      cookedGrams: cookedWeight,
    }));

export type RecipeForm = z.input<ReturnType<typeof recipeFormSchema>>;

/** A food that was typed into a meal, with that amount as its serving. */
export const labelFoodOf = (item: FoodItem): Omit<LabelFood, 'id' | 'updatedAt'> => ({
  kind: 'food',
  name: item.name,
  per: 'serving',
  servingGrams: item.grams || null,
  figures: perNutrient((nutrient) => item[nutrient]),
});
