import type { Catalogue } from '@health-trends/core/foods';
import {
  foodOf,
  isSameName,
  labelFoodOf,
  type FavouriteMeal,
  type Meal,
  type OwnFood,
} from '@health-trends/core/meals';
import type { FoodItem } from '@health-trends/core/model';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { readUsersFoods, removeOwnFood, storeOwnFood, type UsersFoods } from '@/services/ownFoods.service';
import { useCatalogue } from './catalogue.store';
import { createStore } from './createStore';
import { context } from './runtime';

export const useOwnFoods = createStore<UsersFoods & { reading: 'waiting' | 'done' | 'failed' }>({
  ownFoods: [],
  eaten: [],
  reading: 'waiting',
});

export async function loadOwnFoods(): Promise<void> {
  try {
    useOwnFoods.setState({ ...(await readUsersFoods(context())), reading: 'done' });
  } catch {
    useOwnFoods.setState({ reading: 'failed' });
  }
}

export interface UsersCatalogue {
  /** Null until the tables are read. */
  catalogue: Catalogue | null;
  hasFailed: boolean;
  retry(): void;
}

/** The catalogue with the user's own foods and habits. Neither is read before a screen needs them. */
export function useUsersCatalogue(): UsersCatalogue {
  const { catalogue: tables, hasFailed, retry } = useCatalogue();
  const { ownFoods, eaten } = useOwnFoods();
  useEffect(() => void loadOwnFoods(), []);
  // The catalogue keeps its index of these for as long as they are the same array.
  const asFoods = useMemo(() => ownFoods.map(foodOf), [ownFoods]);
  const catalogue = useMemo(() => {
    const timesEaten = new Map(
      eaten.flatMap(({ item, times }) => (item.foodId ? [[item.foodId, times]] : [])),
    );
    return tables?.withUser({ ownFoods: asFoods, timesEaten }) ?? null;
  }, [tables, asFoods, eaten]);
  return useMemo(() => ({ catalogue, hasFailed, retry }), [catalogue, hasFailed, retry]);
}

const OWN = 'own:';

export const isOwnFoodId = (id: string | undefined): boolean => id?.startsWith(OWN) ?? false;

/** The ID and time with which a food is kept now. */
export const keptAs = (earlier?: OwnFood) => ({
  id: earlier?.id ?? `${OWN}${randomUUID()}`,
  updatedAt: context().devices.clock.now(),
});

export const favouriteNamed = (ownFoods: readonly OwnFood[], name: string) =>
  ownFoods.find((own) => own.kind === 'meal' && isSameName(own.name, name));

/** It takes the place of a favourite of the same name. */
export const favouriteOf = ({ name, items }: Meal): FavouriteMeal => ({
  ...keptAs(favouriteNamed(useOwnFoods.getState().ownFoods, name)),
  kind: 'meal',
  name,
  items,
});

/** Makes own foods of the items that were typed by hand to be kept, and gives those items their IDs. */
export function withKeptFoods(typed: readonly FoodItem[], isKept: (index: number) => boolean) {
  const kept: OwnFood[] = [];
  const items = typed.map((item, index) => {
    const isNameTaken = () =>
      [...useOwnFoods.getState().ownFoods, ...kept].some(({ name }) => isSameName(name, item.name));
    if (!isKept(index) || item.foodId || isNameTaken()) return item;
    const own = { ...labelFoodOf(item), ...keptAs() };
    kept.push(own);
    return { ...item, foodId: own.id };
  });
  return { items, kept };
}

export const saveOwnFood = (own: OwnFood): Promise<void> => storeOwnFood(context(), own).then(loadOwnFoods);

export const deleteOwnFood = (id: string): Promise<void> => removeOwnFood(context(), id).then(loadOwnFoods);

/** Resolves to what takes it back. */
export async function addFavourite(meal: Meal): Promise<() => Promise<void>> {
  await loadOwnFoods();
  const replaced = favouriteNamed(useOwnFoods.getState().ownFoods, meal.name);
  const favourite = favouriteOf(meal);
  await saveOwnFood(favourite);
  return () => (replaced ? saveOwnFood(replaced) : deleteOwnFood(favourite.id));
}
