import type { FoodItem } from '../../model';
import type { Catalogue, Food, OfferedItem } from '../food.types';
import { itemOf, withoutState } from '../itemOf';
import { applyNote as applyParsed } from './applyNote';
import { gramsFor } from './grams';
import { parseNote } from './parseNote';

export const MAX_LINE_LENGTH = 1000;
export interface Unit {
  name: string;
  grams: number;
}
export interface Amount {
  count: number;
  unit: Unit;
  grams: number;
}
export interface LineItem extends OfferedItem {
  foodId: string;
  amount: Amount;
  said: string;
}
export interface ParsedLine {
  items: LineItem[];
  unplaced: string[];
}
export interface NotedItem extends OfferedItem {
  isWeighed?: true;
}
export interface NotedMeal {
  items: NotedItem[];
  changes: string[];
  unplaced: string[];
}

const GRAM = { name: 'g', grams: 1 };
export const unitsOf = (food: Food | null): Unit[] => [
  ...(food?.portions ?? [])
    .filter(({ label }) => label.startsWith('1 '))
    .map(({ label, grams }) => ({ name: label.slice(2), grams })),
  GRAM,
  { name: 'oz', grams: 28.3495 },
];
export function parseAmount(text: string, food: Food | null): Amount | null {
  const [, number, name] = /^\s*(\d+(?:[.,]\d+)?)\s*(.*?)s?\s*$/.exec(text) ?? [];
  const unit = unitsOf(food).find((known) => known.name === (name || 'g'));
  const count = Number(number?.replace(',', '.'));
  return number && unit ? { count, unit, grams: count * unit.grams } : null;
}
export const formatAmount = ({ count, unit }: Amount): string =>
  `${count} ${unit.name}${count > 1 && unit.name.length > 2 ? 's' : ''}`;
export const usualAmount = (food: Food): Amount =>
  parseAmount(food.portions[0].label, food) ?? {
    count: food.portions[0].grams,
    unit: GRAM,
    grams: food.portions[0].grams,
  };

export function parseLine(catalogue: Catalogue, text: string): ParsedLine {
  const items = parseNote(text).mentions.map(({ food, amount, text: said }) => {
    const usual = food.portions[0].grams;
    const grams = amount ? gramsFor(amount, food, usual) : usual;
    const alternatives = catalogue
      .search(said, 5)
      .filter(({ id }) => id !== food.id)
      .map((other) => itemOf(other, grams));
    return { ...itemOf(food, grams), said, amount: { count: grams, unit: GRAM, grams }, alternatives };
  });
  return { items, unplaced: items.length > 0 || !text.trim() ? [] : [text] };
}

export function applyNote(
  catalogue: Catalogue,
  items: readonly (FoodItem & { alternatives?: FoodItem[] })[],
  note: string,
): NotedMeal {
  if (!note.trim())
    return { items: items.map((item) => ({ alternatives: [], ...item })), changes: [], unplaced: [] };
  const seen = items.flatMap(({ name, grams }) => {
    const food = catalogue.match(withoutState(name));
    return food ? [{ food, grams }] : [];
  });
  const noted = applyParsed(seen, parseNote(note)).map(({ food, grams }) => ({
    ...itemOf(food, grams),
    alternatives: [],
  }));
  const changes = noted
    .filter(({ name }) => !items.some((item) => item.name === name))
    .map(({ name, grams }) => `Added ${name}, ${grams} g`);
  return { items: noted, changes, unplaced: [] };
}
