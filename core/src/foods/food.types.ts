import type { Nutrition } from '../model';

/** Plain foods come before dishes, which is also how search breaks ties. */
export const FOOD_GROUPS = [
  'protein',
  'fruit',
  'vegetable',
  'dairy',
  'side',
  'bread',
  'breakfast',
  'main',
  'soup',
  'salad',
  'starter',
  'drink',
  'snack',
  'dessert',
  'condiment',
] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

export interface Portion {
  label: string;
  grams: number;
}

export interface Food {
  /** The FNDDS 2021-2023 food code that the figures come from. Several foods can share one. */
  code: number;
  /** Unique in the catalogue. */
  name: string;
  aliases: string[];
  group: FoodGroup;
  per100g: Nutrition;
  /** The usual portion comes first. */
  portions: [Portion, ...Portion[]];
}

export type PortionRow = [label: string, grams: number];

/** A food as the generated catalogue stores it. */
export type FoodRow = [
  name: string,
  aliases: string[],
  code: number,
  per100g: [kcal: number, protein: number, carbs: number, fat: number],
  portions: [PortionRow, ...PortionRow[]],
];
