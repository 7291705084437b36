import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';

export const DEFAULT_PHOTOS_FOLDER = '../shared/data/meal-photos';

const amount = z.coerce.number();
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
  const rows = parse(await readFile(join(folder, set, 'labels.csv')), { columns: true });
  return z
    .array(SCHEMAS[set])
    .parse(rows)
    .map((labels) => ({ ...labels, path: join(folder, set, labels.file) }));
}
