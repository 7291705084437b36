import type { MealEdit } from '@health-trends/core/meals';
import { allEdits, deleteEdit, putEdit } from '@/data/mealEdits.repo';
import type { Context } from './context';

export const readEdits = ({ db }: Context): Promise<MealEdit[]> => db.read(allEdits);

export const storeEdit = ({ db }: Context, edit: MealEdit): Promise<void> =>
  db.write((sql) => putEdit(sql, edit));

export const removeEdit = ({ db }: Context, id: string): Promise<void> =>
  db.write((sql) => deleteEdit(sql, id));
