import type { Meal, MealDraft } from '@health-trends/core/meals';
import { ask } from '@/components/prompt/ask';
import { showToast, showUndo } from '@/components/toast';
import { formatDay } from '@/format/dates';
import { discardDraft } from '@/stores/capture.store';
import {
  checkWritable,
  deleteMeal,
  isRefusedByHealth,
  logAgain,
  mealTimeNow,
  saveToHealth,
  syncMeals,
  undoDelete,
} from '@/stores/meals.store';

/** Tells whether the change was stored, and says so where it was not. */
export async function tryTo(what: string, change: () => Promise<unknown>): Promise<boolean> {
  try {
    await change();
    return true;
  } catch {
    showToast(`Could not ${what}. Check the phone’s free space.`);
    return false;
  }
}

const describeDeleted = (count: number) => `${count} meals deleted`;
const describeLogged = (count: number) => `${count} meals logged`;

export const deleteWithUndo = ({ id, name }: Pick<Meal, 'id' | 'name'>) =>
  tryTo('delete the meal', async () => {
    await deleteMeal(id);
    const undo = () => tryTo('undo that', () => undoDelete(id));
    showUndo({ message: `Deleted ${name}`, describeSeveral: describeDeleted, undo });
  });

/** Waits for Health. A meal that the user keeps out of it needs no remark. */
async function healthRemark({ id, isForHealth }: Meal, isNew: boolean): Promise<string> {
  const isMissing = isForHealth ? await isRefusedByHealth(id) : isNew && checkWritable().length === 0;
  return isMissing ? ', but not in Health' : '';
}

export async function saySaved(meal: Meal, isNew: boolean): Promise<void> {
  const { date: today } = mealTimeNow();
  const where = meal.date === today ? '' : ` under ${formatDay(meal.date, today)}`;
  showToast(`Meal saved${where}${await healthRemark(meal, isNew)}`);
}

async function sayRepeated(meal: Meal): Promise<void> {
  showUndo({
    message: `Logged ${meal.name}${await healthRemark(meal, true)}`,
    describeSeveral: describeLogged,
    undo: () => tryTo('undo that', () => deleteMeal(meal.id)),
  });
}

export const repeatMeal = (meal: Meal) =>
  tryTo('log the meal', async () => void sayRepeated(await logAgain(meal)));

export const sayPhotoWaits = () => showToast('Not logged yet. The photo is waiting in the Log');

export const dropDraft = (draft: MealDraft) => tryTo('discard the photo', () => discardDraft(draft));

export async function askToDiscard(draft: MealDraft): Promise<boolean> {
  const choice = await ask({
    title: 'Discard this photo?',
    message: draft.analysis ? 'Its estimate goes with it, and the analysis is not refunded.' : undefined,
    choices: [{ label: 'Discard', isDestructive: true }],
    cancelLabel: 'Keep',
  });
  return choice !== null && dropDraft(draft);
}

/** `showAccess` leads to the steps that allow writing. */
export async function retryHealth(showAccess: () => void): Promise<void> {
  if (await syncMeals()) return;
  showToast('Health did not accept the change', { label: 'Check access', onPress: showAccess });
}

/** Null stands for every meal that was held back. */
export async function sendToHealth(id: string | null, showAccess: () => void): Promise<void> {
  if (checkWritable().length === 0) showAccess();
  else if (await tryTo('save to Health', () => saveToHealth(id))) await retryHealth(showAccess);
}
