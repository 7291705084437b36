import type { MealEdit } from '@health-trends/core/meals';
import * as z from 'zod';
import type { Sql } from './database';
import { jsonColumn, mealRowSchema, readableRows } from './mealRows';

const figuresAs = <Schema extends z.ZodType>(schema: Schema) => ({
  kcal: schema,
  protein: schema,
  carbs: schema,
  fat: schema,
});

const foodFormSchema = z.object({
  name: z.string(),
  foodId: z.string().optional(),
  amount: z.string(),
  unit: z.object({ name: z.string(), grams: z.number() }),
  size: z.number(),
  ...figuresAs(z.string()),
  energyUnit: z.enum(['kcal', 'kJ']),
  density: z.object(figuresAs(z.number())).nullable(),
});

const itemFormsSchema = z.array(
  foodFormSchema.extend({ key: z.string(), alternatives: z.array(foodFormSchema), isKept: z.boolean() }),
);

const editSchema = z.object({
  identity: mealRowSchema.pick({ id: true, photoUri: true, origin: true, aiConfidence: true }),
  details: mealRowSchema.pick({ note: true, mealType: true }).extend({
    name: z.string().nullable(),
    time: mealRowSchema.pick({ takenAt: true, date: true, minute: true }),
    isTypeChosen: z.boolean(),
    isForHealth: z.boolean(),
    isFavourite: z.boolean(),
  }),
  items: itemFormsSchema,
  named: z.object({ name: z.string(), foods: z.array(z.string()) }),
  estimated: itemFormsSchema,
  isPlain: z.boolean(),
  unplaced: z.array(z.string()),
}) satisfies z.ZodType<MealEdit>;

export async function allEdits(sql: Sql): Promise<MealEdit[]> {
  const rows = await sql.getAllAsync<{ form: string }>('SELECT form FROM meal_edits ORDER BY rowid DESC');
  return readableRows(
    jsonColumn(editSchema),
    rows.map(({ form }) => form),
  );
}

export async function putEdit(sql: Sql, edit: MealEdit): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO meal_edits (id, form) VALUES (?, ?)', [
    edit.identity.id,
    JSON.stringify(edit),
  ]);
}

export async function deleteEdit(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM meal_edits WHERE id = ?', [id]);
}
