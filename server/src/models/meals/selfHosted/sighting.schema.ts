import { ITEM_LIMITS, MAX_NAME_LENGTH } from '@health-trends/core/model';
import * as z from 'zod';

const MAX_ITEMS = 8;
/** Pure fat. */
const MAX_KCAL_PER_100G = 900;

// Whole numbers, because the grammars that enforce a schema keep ranges only for those.
const upTo = (limit: number) => z.int().min(0).max(limit);

const seenItemSchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  grams: z.int().min(1).max(ITEM_LIMITS.grams),
  kcalPer100g: upTo(MAX_KCAL_PER_100G),
  proteinPer100g: upTo(100),
  carbsPer100g: upTo(100),
  fatPer100g: upTo(100),
});
export type SeenItem = z.infer<typeof seenItemSchema>;

export const verdictSchema = z.object({ isFood: z.boolean() });

export const sightingSchema = verdictSchema.extend({
  items: z.array(seenItemSchema).max(MAX_ITEMS),
  certainty: z.enum(['low', 'medium', 'high']),
});
export type Sighting = z.infer<typeof sightingSchema>;
