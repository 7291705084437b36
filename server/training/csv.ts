import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';

export const amount = z.string().trim().min(1).transform(Number).pipe(z.number().min(0));

export async function readCsv<Row>(path: string, schema: z.ZodType<Row>): Promise<Row[]> {
  if (!existsSync(path)) throw new Error(`There is no ${path}. docs/meal-accuracy.md describes the folder.`);
  const rows = parse(await readFile(path), { columns: true, bom: true, skip_empty_lines: true, trim: true });
  const { data, error } = z.array(schema).safeParse(rows);
  if (!error) return data;
  const [row = 0, column] = error.issues[0]?.path ?? [];
  throw new Error(`${path}, row ${Number(row) + 1}: "${String(column)}" is missing or unreadable.`);
}
