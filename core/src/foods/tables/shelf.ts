import type { Food } from '../food.types';
import { idOfRow, readRow, writeRow, type Row } from './foodRow';
import { distinct, spokenWords, type Label } from './labels';
import { lowerBound, numberAt, openList, packList, packNumbers } from './packing';
import { openIndex, writeIndex, type WordIndex } from './wordIndex';

/** Foods that can be searched: the built tables, or the user's own. The plain foods come first. */
export interface Shelf {
  index: WordIndex;
  rows: number;
  plainRows: number;
  plainLabels: number;
  rowAt(row: number): Row;
  rowOf(id: string): number | null;
}

const HEADER = 'Built by `npm run foods:build`. Do not edit. Sources and licences: NOTICE.md\n';

interface Tables {
  rows: readonly Row[];
  labels: readonly Label[];
  plainRows: number;
  spellings: ReadonlyMap<string, string>;
}

export function writeTables({ rows, labels, plainRows, spellings }: Tables): string {
  const byId = rows.map(({ food }, row) => ({ id: food.id, row })).sort((a, b) => (a.id < b.id ? -1 : 1));
  const parts = [
    packNumbers([plainRows, labels.filter(({ row }) => row < plainRows).length]),
    packList(rows.map(writeRow)),
    packNumbers(byId.map(({ row }) => row)),
    writeIndex(labels, spellings),
  ];
  return HEADER + packList(parts);
}

export function openTables(text: string): Shelf {
  const parts = openList(text, HEADER.length);
  if (!text.startsWith(HEADER) || parts.startOf(parts.length) !== text.length)
    throw new Error('The food tables are damaged.');
  const lines = openList(text, parts.startOf(1));
  const byId = parts.startOf(2);
  const idAt = (place: number) => idOfRow(lines.at(numberAt(text, place, byId)));
  const read = new Map<number, Row>();
  return {
    index: openIndex(text, parts.startOf(3)),
    rows: lines.length,
    plainRows: numberAt(text, 0, parts.startOf(0)),
    plainLabels: numberAt(text, 1, parts.startOf(0)),
    rowAt(at) {
      const row = read.get(at) ?? readRow(lines.at(at));
      read.set(at, row);
      return row;
    },
    rowOf(id) {
      const place = lowerBound(lines.length, idAt, id);
      return place < lines.length && idAt(place) === id ? numberAt(text, place, byId) : null;
    },
  };
}

export function shelfOf(foods: readonly Food[]): Shelf {
  const labels = foods.flatMap((food, row) =>
    [food.name, ...food.aliases].map((name) => ({ row, prior: 0, words: distinct(spokenWords(name)) })),
  );
  const rows = new Map(foods.map(({ id }, row) => [id, row]));
  return {
    index: openIndex(writeIndex(labels)),
    rows: foods.length,
    plainRows: foods.length,
    plainLabels: labels.length,
    rowAt(row) {
      const food = foods[row];
      if (!food) throw new RangeError(`No own food has the place ${row}`);
      return { food, kind: '' };
    },
    rowOf: (id) => rows.get(id) ?? null,
  };
}
