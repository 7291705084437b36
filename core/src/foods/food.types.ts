import type { FoodItem, Nutrition } from '../model';
import type { QueryWord } from './search/query';
import type { Ranking } from './search/rank';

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

/** The groups whose foods are made of others. */
export const DISHES: readonly FoodGroup[] = ['main', 'soup', 'salad', 'starter', 'breakfast', 'dessert'];

export interface Portion {
  label: string;
  grams: number;
}

export const FOOD_TABLES = ['fndds', 'sr28', 'cofid'] as const;
export type FoodTable = (typeof FOOD_TABLES)[number];

export interface Ingredient {
  foodId: string;
  name: string;
  grams: number;
}

/** Where a food's figures come from. A recipe's ingredients make its usual portion. */
export type FoodSource =
  | { kind: 'table'; table: FoodTable; code: string; description: string }
  | { kind: 'recipe'; ingredients: Ingredient[] }
  | { kind: 'own' };

export const FOOD_STATES = ['cooked', 'raw', 'dry'] as const;
export type FoodState = (typeof FOOD_STATES)[number];

export interface Food {
  /** Stable across releases: `plain:white-rice`, `fndds:11100000`, `sr28:09522`, `cofid:13-145`. */
  id: string;
  name: string;
  /** Set where the name leaves it open and the figures depend on it. */
  state?: FoodState;
  aliases: string[];
  group: FoodGroup;
  per100g: Nutrition;
  /** The usual portion comes first. */
  portions: [Portion, ...Portion[]];
  source: FoodSource;
}

export interface UserFoods {
  /** Foods from labels, recipes and saved meals. */
  ownFoods: readonly Food[];
  /** By food ID. */
  timesEaten: ReadonlyMap<string, number>;
}

export interface Catalogue {
  byId(id: string): Food | null;
  /** The foods that a person typing `query` may mean, best first. Empty where nothing fits. */
  search(query: string, limit?: number): Food[];
  /** The food of this very name, give or take word order, plurals and a typo. */
  match(name: string): Food | null;
  /** The front of the catalogue: everyday foods under short names. */
  plainFoods(): readonly Food[];
  /** The same tables, with the user's own foods first and their habits in the ranking. */
  withUser(user: UserFoods): Catalogue;
  /** What search and the parser are built on. */
  rank(query: readonly QueryWord[], limit: number): Ranking;
}

/** An item with other foods that it could be, each complete and ready to swap in. */
export interface OfferedItem extends FoodItem {
  alternatives: FoodItem[];
}
