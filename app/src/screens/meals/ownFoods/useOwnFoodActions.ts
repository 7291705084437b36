import type { OwnFood } from '@health-trends/core/meals';
import type { Units } from '@health-trends/core/model';
import { useState } from 'react';
import { showToast, showUndo } from '@/components/toast';
import { useFormExit } from '@/components/useFormExit';
import { deleteOwnFood, keptAs, saveOwnFood } from '@/stores/ownFoods.store';
import { tryTo } from '../mealActions';

export interface EditorProps<Own extends OwnFood> {
  /** The one that is being edited. */
  own?: Own;
  name: string;
  units: Units;
  takenNames: string[];
}

type Unkept<Own> = Own extends OwnFood ? Omit<Own, 'id' | 'updatedAt'> : never;

const describeDeleted = (count: number) => `${count} deleted from My foods`;

export function useOwnFoodActions(own: OwnFood | undefined, isDirty: boolean) {
  const finish = useFormExit(isDirty);
  const [failure, setFailure] = useState<string>();
  // Fixed here, so that saving twice cannot make two.
  const [{ id }] = useState(() => keptAs(own));

  async function save(values: Unkept<OwnFood>) {
    try {
      await saveOwnFood({ ...values, ...keptAs(), id });
    } catch {
      return setFailure('It could not be saved. Check that the phone has free space.');
    }
    finish();
    showToast(own ? 'Saved. Past meals keep their figures' : 'Added to My foods');
  }

  async function remove() {
    if (!own || !(await tryTo('delete it', () => deleteOwnFood(own.id)))) return;
    finish();
    const undo = () => tryTo('undo that', () => saveOwnFood(own));
    showUndo({ message: `Deleted ${own.name}`, describeSeveral: describeDeleted, undo });
  }

  return { failure, save, remove: () => void remove() };
}
