import type { Catalogue, Food, UserFoods } from './food.types';
import { keyOf } from './search/query';
import { rank, type Ranking, type Stock } from './search/rank';
import { matchIn, searchIn } from './search/search';
import { openTables, shelfOf, type Shelf } from './tables/shelf';

/** Enough to put an own food before a plain food of its name, and too little to make up for a word not said. */
const OWN_FAVOUR = 1.8;
/** A food eaten once gains the first, and each doubling adds the second. */
const HABIT = { once: 1.5, doubling: 0.75, most: 4.5 };

const MAX_RECENT_RANKINGS = 500;

const NOBODY: UserFoods = { ownFoods: [], timesEaten: new Map() };

/** The history changes with every meal, and the own foods seldom. */
const ownShelves = new WeakMap<readonly Food[], Shelf>();

function stockOf(shelf: Shelf, favour: number, { timesEaten }: UserFoods): Stock {
  const favourByRow = new Map<number, number>();
  timesEaten.forEach((times, id) => {
    const row = times >= 1 ? shelf.rowOf(id) : null;
    if (row !== null)
      favourByRow.set(row, Math.min(HABIT.most, HABIT.once + HABIT.doubling * Math.log2(times)));
  });
  return { shelf, favour, favourByRow };
}

function catalogueOf(tables: Shelf, user: UserFoods): Catalogue {
  const own = ownShelves.get(user.ownFoods) ?? shelfOf(user.ownFoods);
  ownShelves.set(user.ownFoods, own);
  const stocks: [Stock, Stock] = [stockOf(tables, 0, user), stockOf(own, OWN_FAVOUR, user)];
  // A line is read anew on each keystroke, and all but its last words are as they were.
  const recent = new Map<string, Ranking>();
  const foodOn = (shelf: Shelf, id: string) => {
    const row = shelf.rowOf(id);
    return row === null ? null : shelf.rowAt(row).food;
  };

  const catalogue: Catalogue = {
    byId: (id) => foodOn(own, id) ?? foodOn(tables, id),
    search: (query, limit = 20) =>
      searchIn(catalogue, query, limit, ({ food }) => user.timesEaten.has(food.id)),
    match: (name) => matchIn(catalogue, name),
    plainFoods: () => Array.from({ length: tables.plainRows }, (_, row) => tables.rowAt(row).food),
    withUser: (other) => catalogueOf(tables, other),
    rank(query, limit) {
      const key = keyOf(query) + limit;
      const ranking = recent.get(key) ?? rank(query, stocks, limit);
      if (recent.size >= MAX_RECENT_RANKINGS) recent.clear();
      recent.set(key, ranking);
      return ranking;
    },
  };
  return catalogue;
}

/** Opens the text of `foods.txt`. Nothing is parsed until it is asked for. */
export const openCatalogue = (tables: string): Catalogue => catalogueOf(openTables(tables), NOBODY);
