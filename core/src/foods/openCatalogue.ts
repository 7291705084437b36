import { FOODS } from './catalogue';
import type { Catalogue, Food } from './food.types';
import { matchFood } from './matchFood';
import { searchFoods } from './search';

const catalogueWith = (own: readonly Food[]): Catalogue => ({
  byId: (id) => [...own, ...FOODS].find((food) => food.id === id) ?? null,
  search: (query, limit = 20) =>
    [
      ...own.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase())),
      ...searchFoods(query),
    ].slice(0, limit),
  match: (name) => own.find((food) => food.name.toLowerCase() === name.toLowerCase()) ?? matchFood(name),
  plainFoods: () => FOODS,
  withUser: ({ ownFoods }) => catalogueWith(ownFoods),
});

export const openCatalogue = (_tables: string): Catalogue => catalogueWith([]);
