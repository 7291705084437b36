import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';

export const DEFAULT_PHOTOS_FOLDER = '../shared/data/meal-photos';

const amount = z.string().trim().min(1).transform(Number).pipe(z.number());
const file = z.string();

const LABELS = {
  weighed: z.object({
    file,
    kcal: amount,
    grams: amount,
    protein: amount,
    carbs: amount,
    fat: amount,
    ingredients: z.string().transform((text) =>
      text.split('|').map((entry) => {
        const [name = '', grams] = entry.split(':');
        return { name, grams: Number(grams) };
      }),
    ),
  }),
  restaurant: z.object({ file, kcal: amount }),
  dishes: z.object({ file, dish: z.string() }),
  'not-food': z.object({ file }),
};

export type PhotoSet = keyof typeof LABELS;
type Labels = { [Set in PhotoSet]: z.infer<(typeof LABELS)[Set]> };
export type Labelled<Set extends PhotoSet> = Labels[Set] & { path: string };

const SCHEMAS: { [Set in PhotoSet]: z.ZodType<Labels[Set]> } = LABELS;

export async function readLabelled<Set extends PhotoSet>(folder: string, set: Set): Promise<Labelled<Set>[]> {
  const path = resolve(folder, set, 'labels.csv');
  if (!existsSync(path)) throw new Error(`There is no ${path}. docs/meal-accuracy.md describes the folder.`);
  const rows = parse(await readFile(path), { columns: true, bom: true, skip_empty_lines: true });
  const { data, error } = z.array(SCHEMAS[set]).safeParse(rows);
  if (error) {
    const [row = 0, column] = error.issues[0]?.path ?? [];
    throw new Error(`${path}, row ${Number(row) + 1}: "${String(column)}" is missing or unreadable.`);
  }
  return data.map((labels) => ({ ...labels, path: join(folder, set, labels.file) }));
}
