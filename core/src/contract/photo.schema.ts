import * as z from 'zod';
import { MAX_NAME_LENGTH, foodItemSchema } from '../model';

export const UPLOAD_LONG_EDGE_PX = 1024;
export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

export const estimatedItemSchema = foodItemSchema.extend({
  /** Other foods that this item could be, each complete and ready to swap in. */
  alternatives: z.array(foodItemSchema).default([]),
});
export type EstimatedItem = z.infer<typeof estimatedItemSchema>;

/** What a photo looks like, to be compared with others. Only codes of one `model` can be compared. */
export const fingerprintSchema = z.object({
  model: z.string().min(1).max(100),
  code: z.string().min(1).max(1024),
});
export type Fingerprint = z.infer<typeof fingerprintSchema>;

export const mealAnalysisSchema = z
  .object({
    isFood: z.boolean(),
    confidence: z.number().min(0).max(1),
    name: z.string().max(MAX_NAME_LENGTH),
    items: z.array(estimatedItemSchema),
    /** Holds the meal's true energy about four times in five. */
    kcalRange: z
      .object({ low: z.number().min(0), high: z.number().min(0) })
      .nullable()
      .default(null),
    fingerprint: fingerprintSchema.optional(),
  })
  .refine((meal) => !meal.isFood || meal.items.length > 0, 'Food needs at least one item');
export type MealAnalysis = z.infer<typeof mealAnalysisSchema>;

export const scanVerdictSchema = z.object({ verdict: z.enum(['food', 'not_food']) });
export type ScanVerdict = z.infer<typeof scanVerdictSchema>;
