import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';

const FOLDER = '../shared/data/foods';

const figure = z.string().min(1).transform(Number).pipe(z.number());
const foodRow = z.object({
  id: figure,
  description: z.string(),
  kcal: figure,
  protein: figure,
  carbs: figure,
  fat: figure,
});
const portionRow = z.object({ id: figure, description: z.string(), grams: figure });

const readTable = <Row>(file: string, row: z.ZodType<Row>): Row[] =>
  z.array(row).parse(parse(readFileSync(join(FOLDER, file)), { columns: true }));

export type Fndds = ReturnType<typeof readFndds>;

/** USDA's survey foods and their portions, by food code. */
export function readFndds() {
  const foods = new Map(readTable('foods.csv', foodRow).map((food) => [food.id, food]));
  const portions = new Map(
    readTable('portions.csv', portionRow).map(({ id, description, grams }) => [
      `${id} ${description}`,
      grams,
    ]),
  );
  return {
    food: (code: number) => foods.get(code),
    portionGrams: (code: number, description: string) => portions.get(`${code} ${description}`),
  };
}
