import type { EatenFood, OwnFood } from '@health-trends/core/meals';
import { allOwnFoods, deleteOwnFood, eatenFoods, putOwnFood } from '@/data/ownFoods.repo';
import type { Context } from './context';

/** About a year of meals. It keeps the cost of opening the search from growing with the log. */
const HABIT_MEALS = 1000;

export interface UsersFoods {
  /** By name. */
  ownFoods: OwnFood[];
  /** The latest first. */
  eaten: EatenFood[];
}

export const readUsersFoods = ({ db }: Context): Promise<UsersFoods> =>
  db.read(async (sql) => ({ ownFoods: await allOwnFoods(sql), eaten: await eatenFoods(sql, HABIT_MEALS) }));

export const storeOwnFood = ({ db }: Context, own: OwnFood): Promise<void> =>
  db.write((sql) => putOwnFood(sql, own));

export const removeOwnFood = ({ db }: Context, id: string): Promise<void> =>
  db.write((sql) => deleteOwnFood(sql, id));
