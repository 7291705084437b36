import type { MealEdit } from '@health-trends/core/meals';
import type { Context } from '@/services/context';
import { readEdits, removeEdit, storeEdit } from '@/services/mealEdits.service';
import { createStore } from './createStore';
import { context } from './runtime';

/** The changes that Review had not saved when the app last ended. */
export const useMealEdits = createStore<{ edits: MealEdit[] }>({ edits: [] });

export async function loadEdits(context: Context): Promise<void> {
  useMealEdits.setState({ edits: await readEdits(context) });
}

export const editById = (id: string | undefined) =>
  useMealEdits.getState().edits.find(({ identity }) => identity.id === id);

/** The form is still on screen if this write fails, and Save says so if it fails too. */
export const keepEdit = (edit: MealEdit): void => void storeEdit(context(), edit).catch(() => undefined);

export function forgetEdit(id: string): void {
  useMealEdits.setState(({ edits }) => ({ edits: edits.filter(({ identity }) => identity.id !== id) }));
  removeEdit(context(), id).catch(() => undefined);
}
