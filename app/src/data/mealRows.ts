import type { LoggedMeal, MealDraft, OwnFood, UnreadableMeal } from '@health-trends/core/meals';
import * as z from 'zod';

// What is stored has schemas of its own, so that a stricter API or form never makes an old row unreadable.

export const jsonColumn = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('Not JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);

const amount = z.number().min(0);
const flag = z.number().transform(Boolean);
const time = { takenAt: z.number(), date: z.iso.date(), minute: z.number() };
const nutrition = { kcal: amount, protein: amount, carbs: amount, fat: amount };
const totals = { totalKcal: amount, protein: amount, carbs: amount, fat: amount };

export const storedItemSchema = z.object({
  name: z.string(),
  grams: amount,
  ...nutrition,
  foodId: z.string().optional(),
  measure: z.object({ count: z.number().positive(), unit: z.string() }).optional(),
});
export const storedItemsSchema = z.array(storedItemSchema);

export const mealRowSchema = z.object({
  id: z.string(),
  ...time,
  mealType: z.enum(['breakfast', 'lunch', 'dinner', 'snack']),
  name: z.string(),
  note: z.string(),
  photoUri: z.string().nullable(),
  items: jsonColumn(storedItemsSchema),
  ...totals,
  origin: z.enum(['photo', 'manual', 'autoscan']),
  aiConfidence: z.number().nullable(),
  updatedAt: z.number(),
  isForHealth: flag,
  isHeldBack: flag.catch(false),
  isHealthPending: flag,
  healthSync: z.enum(['local', 'saved', 'failed']),
  healthSampleIds: jsonColumn(z.array(z.string())),
}) satisfies z.ZodType<LoggedMeal>;

/** What can still be told of a row that is not a whole meal. SQL sums the same columns for the scores. */
export const unreadableMealRowSchema = z
  .object({
    id: z.coerce.string(),
    date: z.iso.date().nullable().catch(null),
    totalKcal: amount.catch(0),
    protein: amount.catch(0),
    carbs: amount.catch(0),
    fat: amount.catch(0),
  })
  .transform((row): UnreadableMeal => ({ ...row, isUnreadable: true }));

/** All that Health is given, so that a meal whose foods cannot be read keeps its samples. */
export const healthMealRowSchema = z.object({ name: z.string(), takenAt: z.number(), ...totals });

const storedAnalysisSchema = z.object({
  isFood: z.boolean(),
  confidence: z.number(),
  name: z.string(),
  items: z.array(storedItemSchema.extend({ alternatives: storedItemsSchema.default([]) })),
  kcalRange: z.object({ low: amount, high: amount }).nullable().default(null),
  fingerprint: z.object({ model: z.string(), code: z.string() }).optional(),
});

export const draftRowSchema = z.object({
  id: z.string(),
  ...time,
  note: z.string(),
  photoUri: z.string(),
  origin: z.enum(['photo', 'autoscan']),
  // The photo is still there, to be analysed again or logged by hand.
  analysis: jsonColumn(storedAnalysisSchema).nullable().catch(null),
  isNoteInAnalysis: flag,
  assetId: z.string().nullable(),
}) satisfies z.ZodType<MealDraft>;

const kept = { id: z.string(), name: z.string(), updatedAt: z.number() };
const size = z.number().positive().nullable();

export const ownFoodRowSchema = z
  .object({ ...kept, kind: z.string(), details: jsonColumn(z.looseObject({})) })
  .transform(({ details, ...row }): unknown => ({ ...details, ...row }))
  .pipe(
    z.discriminatedUnion('kind', [
      z.object({
        ...kept,
        kind: z.literal('food'),
        per: z.enum(['serving', '100g']),
        figures: z.object(nutrition),
        servingGrams: size,
      }),
      z.object({
        ...kept,
        kind: z.literal('recipe'),
        items: storedItemsSchema,
        servings: size,
        cookedGrams: size,
      }),
      z.object({ ...kept, kind: z.literal('meal'), items: storedItemsSchema }),
    ]),
  ) satisfies z.ZodType<OwnFood>;

/** A row that cannot be read is left out, and stays stored. */
export const readableRows = <Row>(schema: z.ZodType<Row>, rows: readonly unknown[]): Row[] =>
  rows.flatMap((row) => {
    const { success, data } = schema.safeParse(row);
    return success ? [data] : [];
  });
