import type { Meal, MealDraft } from '@health-trends/core/meals';
import { ask } from '@/components/prompt/ask';
import { showToast } from '@/components/toast';
import { discardDraft } from '@/stores/capture.store';
import { allowHealthAccess } from '@/stores/health.store';
import { deleteMeal, logAgain, syncMeals, undoDelete } from '@/stores/meals.store';

/** Tells whether the change was stored, and says so where it was not. */
async function tryTo(what: string, change: () => Promise<unknown>): Promise<boolean> {
  try {
    await change();
    return true;
  } catch {
    showToast(`Could not ${what}. Check that the phone has free space, then try again.`);
    return false;
  }
}

const undo = (change: () => Promise<void>) => ({
  label: 'Undo',
  onPress: () => void tryTo('undo that', change),
});

export const deleteWithUndo = (meal: Pick<Meal, 'id' | 'name'>) =>
  tryTo('delete the meal', async () => {
    await deleteMeal(meal.id);
    showToast(
      `Deleted ${meal.name}`,
      undo(() => undoDelete(meal.id)),
    );
  });

export const repeatMeal = (meal: Meal) =>
  tryTo('log the meal', async () => {
    const { id } = await logAgain(meal);
    showToast(
      `Logged ${meal.name}`,
      undo(() => deleteMeal(id)),
    );
  });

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

export async function retryHealth(): Promise<void> {
  if (await syncMeals()) return;
  showToast('Health did not accept the change. Check that this app may write nutrition.', {
    label: 'Settings',
    onPress: () => void allowHealthAccess(),
  });
}
