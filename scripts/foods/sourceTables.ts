import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';
import type { FoodTable, Portion } from '../../core/src/foods/food.types';
import { fold } from '../../core/src/foods/words/stem';
import type { Nutrition } from '../../core/src/model';

const FOLDER = '../shared/data/foods';

/** A food as its table gives it. */
export interface Entry {
  id: string;
  table: FoodTable;
  code: string;
  description: string;
  per100g: Nutrition;
  portions: Portion[];
  /** FNDDS's further names and notes. */
  notes: string[];
  /** Its place among the 1,000 foods most often eaten. */
  rank: number | undefined;
}

const figure = z.string().min(1).transform(Number).pipe(z.number());
const figures = { id: z.string(), kcal: figure, protein: figure, carbs: figure, fat: figure };
const described = z.object({ ...figures, description: z.string() });
const named = z
  .object({ ...figures, name: z.string() })
  .transform(({ name, ...rest }) => ({ ...rest, description: name }));

const read = <Row>(file: string, row: z.ZodType<Row>): Row[] =>
  z.array(row).parse(parse(readFileSync(join(FOLDER, file)), { columns: true }));

const tidy = (text: string) =>
  text
    .replace(/[^ -~]/g, fold)
    .replace(/[|~\s]+/g, ' ')
    .trim();

function portionsById(rows: { id: string; label: string; grams: number }[]): Map<string, Portion[]> {
  const byId = new Map<string, Portion[]>();
  for (const { id, label, grams } of rows) {
    if (grams > 0) byId.set(id, [...(byId.get(id) ?? []), { label: tidy(label), grams }]);
  }
  return byId;
}

function entriesOf(
  table: FoodTable,
  rows: z.infer<typeof described>[],
  portions = new Map<string, Portion[]>(),
) {
  const seen = new Set<string>();
  return rows.map(({ id, description, ...per100g }): Entry => {
    // CoFID gives one code to two foods.
    const code = seen.has(id) ? `${id}b` : id;
    seen.add(id);
    const text = tidy(description);
    return {
      id: `${table}:${code}`,
      table,
      code,
      description: text,
      per100g,
      portions: portions.get(id) ?? [],
      notes: [],
      rank: undefined,
    };
  });
}

function readFndds(): Entry[] {
  const portions = read('portions.csv', z.object({ id: z.string(), description: z.string(), grams: figure }));
  const aliases = read('aliases.csv', z.object({ id: z.string(), aliases: z.string() }));
  const notes = new Map(aliases.map((row) => [row.id, row.aliases.split(';').map(tidy)]));
  const popularity = read('diary/popularity.csv', z.object({ id: z.string(), rank: figure }));
  const ranks = new Map(popularity.map(({ id, rank }) => [id, rank]));
  const labelled = portionsById(portions.map((row) => ({ ...row, label: row.description })));
  return entriesOf('fndds', read('foods.csv', described), labelled).map((entry) => ({
    ...entry,
    notes: notes.get(entry.code) ?? [],
    rank: ranks.get(entry.code),
  }));
}

function readSr28(): Entry[] {
  const portions = read(
    'sr28/portions.csv',
    z.object({ id: z.string(), amount: figure, unit: z.string(), grams: figure }),
  );
  const labelled = portions
    .filter(({ amount }) => amount > 0)
    .map((row) => ({ ...row, label: `${row.amount} ${row.unit}` }));
  return entriesOf('sr28', read('sr28/foods.csv', described), portionsById(labelled));
}

export const readEntries = (): Entry[] => [
  ...readFndds(),
  ...readSr28(),
  ...entriesOf('cofid', read('cofid/foods.csv', named)),
];
