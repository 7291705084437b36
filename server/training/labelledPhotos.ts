import { createHash } from 'node:crypto';
import { join } from 'node:path';
import * as z from 'zod';
import { amount, readCsv } from './csv';

export const DEFAULT_PHOTOS_FOLDER = '../shared/data/meal-photos';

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
  home: z.object({ file, kcal: amount }),
  dishes: z.object({ file, dish: z.string() }),
  'not-food': z.object({ file }),
};

type PhotoSet = keyof typeof LABELS;
type Labels = { [Set in PhotoSet]: z.infer<(typeof LABELS)[Set]> };
export type Labelled<Set extends PhotoSet> = Labels[Set] & { path: string };

const SCHEMAS: { [Set in PhotoSet]: z.ZodType<Labels[Set]> } = LABELS;

/** Reads one folder of photos, whose labels.csv has the columns of `set`. */
export async function readPhotos<Set extends PhotoSet>(folder: string, set: Set): Promise<Labelled<Set>[]> {
  const rows = await readCsv(join(folder, 'labels.csv'), SCHEMAS[set]);
  return rows.map((labels) => ({ ...labels, path: join(folder, labels.file) }));
}

export const readLabelled = <Set extends PhotoSet>(folder: string, set: Set) =>
  readPhotos(join(folder, set), set);

/** Half of the restaurant and dish photos guide no choice. Look only at the other half while tuning. */
export const isSetAside = ({ file }: { file: string }): boolean =>
  createHash('sha256').update(`set aside 1.2 ${file}`).digest().readUInt8() % 2 === 1;
