import {
  figuresOf,
  itemFormOf,
  totalsOf,
  type ItemForm,
  type ItemWithAlternatives,
  type NamedFoods,
} from '@health-trends/core/meals';
import type { Nutrition, Units } from '@health-trends/core/model';
import { randomUUID } from 'expo-crypto';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export interface Search {
  /** The item whose place the found food takes. */
  replacing?: ItemForm;
  text?: string;
}

interface ItemsState {
  units: Units;
  items: ItemForm[];
  /** Words of a typed line that became no food. */
  unplaced: string[];
  /** The favourite that the list began as. */
  favourite: NamedFoods | null;
  /** The item whose figures are shown. */
  openKey: string | null;
  search: Search | null;
  /** Since the last other change, the latest last. */
  removed: { item: ItemForm; index: number }[];
  /** Until then, only what is wrong with a field's text is an error. */
  wasSubmitted: boolean;
}

/** One form's foods. Each card follows its own item, so a keystroke costs the same in a list of any length. */
export type ItemsStore = StoreApi<ItemsState>;

export const createItemsStore = (
  start: Pick<ItemsState, 'units' | 'items' | 'search'> & { unplaced?: string[] },
): ItemsStore =>
  createStore<ItemsState>(() => ({
    unplaced: [],
    favourite: null,
    openKey: null,
    removed: [],
    wasSubmitted: false,
    ...start,
  }));

const NONE_REMOVED: ItemsState['removed'] = [];

export const changeItems = (store: ItemsStore, change: (items: ItemForm[]) => ItemForm[]): void =>
  store.setState(({ items }) => ({ items: change(items), removed: NONE_REMOVED }));

export const changeItem = (store: ItemsStore, changed: ItemForm): void =>
  changeItems(store, (items) => items.map((item) => (item.key === changed.key ? changed : item)));

export interface Picked {
  name?: string;
  items: ItemWithAlternatives[];
  unplaced?: string[];
  /** Its figures are still to be typed. */
  isByHand?: boolean;
}

/** Ends the search with what it found. */
export function takePicked(
  store: ItemsStore,
  { name, items: picked, unplaced = [], isByHand = false }: Picked,
): void {
  const { units, items, search, unplaced: earlier } = store.getState();
  if (!search) return;
  const added = picked.map((item) => ({ ...itemFormOf(item, units, randomUUID()), isKept: isByHand }));
  const { replacing, text } = search;
  store.setState({
    items: replacing
      ? items.flatMap((item) => (item.key === replacing.key ? added : item))
      : [...items, ...added],
    unplaced: [...new Set([...earlier.filter((words) => words !== text), ...unplaced])],
    openKey: isByHand ? (added[0]?.key ?? null) : null,
    ...(name &&
      items.length === 0 &&
      picked.length > 1 && { favourite: { name, foods: picked.map((item) => item.name) } }),
    search: null,
    removed: NONE_REMOVED,
    wasSubmitted: false,
  });
}

export const removeItem = (store: ItemsStore, item: ItemForm): void =>
  store.setState(({ items, removed }) => {
    const index = items.findIndex(({ key }) => key === item.key);
    if (index < 0) return {};
    return { items: items.filter(({ key }) => key !== item.key), removed: [...removed, { item, index }] };
  });

export const undoRemoval = (store: ItemsStore): void =>
  store.setState(({ items, removed }) => {
    const last = removed.at(-1);
    if (!last) return {};
    return {
      items: [...items.slice(0, last.index), last.item, ...items.slice(last.index)],
      removed: removed.slice(0, -1),
    };
  });

/** Only an item that has changed has its fields read again. */
const figuresByItem = new WeakMap<ItemForm, Nutrition>();

function knownFigures(item: ItemForm): Nutrition {
  const figures = figuresByItem.get(item) ?? figuresOf(item);
  figuresByItem.set(item, figures);
  return figures;
}

export const useTotals = (store: ItemsStore): Nutrition =>
  totalsOf(useStore(store, (state) => state.items).map(knownFigures));

export const useFoodNames = (store: ItemsStore): string[] =>
  useStore(
    store,
    useShallow((state) => state.items.map(({ name }) => name)),
  );
