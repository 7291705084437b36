import * as z from 'zod';
import type { Fingerprint } from '../contract';
import type { FoodItem, MealEntry } from '../model';
import { sum } from '../numbers';

const keptItemsSchema = z.array(z.object({ name: z.string(), grams: z.number(), kcal: z.number() }));

export const keptEstimateSchema = z.object({
  /** The server's estimate. */
  plain: keptItemsSchema,
  /** What the user was shown before any note or edit. */
  offered: keptItemsSchema,
  /** What earlier meals made of its energy, whether or not that was offered. */
  proposedKcal: z.number().optional(),
});
export type KeptEstimate = z.infer<typeof keptEstimateSchema>;
type KeptItem = KeptEstimate['plain'][number];

/** A meal as it now stands in the log, with what was made of its photo. */
export interface RememberedMeal extends Pick<MealEntry, 'id' | 'name' | 'note' | 'items'> {
  fingerprint: Fingerprint | null;
  estimate: KeptEstimate;
}

const keep = (items: readonly FoodItem[]) => items.map(({ name, grams, kcal }) => ({ name, grams, kcal }));

export const keptEstimateOf = (
  plain: readonly FoodItem[],
  offered: readonly FoodItem[],
  proposedKcal?: number,
): KeptEstimate => ({
  plain: keep(plain),
  offered: keep(offered),
  ...(proposedKcal !== undefined && { proposedKcal }),
});

export const kcalOf = (items: readonly KeptItem[]): number => sum(items.map(({ kcal }) => kcal));

const isSameItem = (a: KeptItem, b?: KeptItem) =>
  a.name === b?.name && a.grams === b.grams && a.kcal === b.kcal;

export const isCorrected = ({ items, estimate: { offered } }: RememberedMeal): boolean =>
  items.length !== offered.length || items.some((item, at) => !isSameItem(item, offered[at]));

export const namesake = <Item extends KeptItem>(
  { name }: KeptItem,
  items: readonly Item[],
): Item | undefined => items.find((item) => item.name === name);
