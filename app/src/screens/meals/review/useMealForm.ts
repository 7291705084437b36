import {
  mealFormSchema,
  mealNameOf,
  mealOf,
  namesMissingFood,
  type ItemForm,
  type MealForm,
  type MealFormValues,
} from '@health-trends/core/meals';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { showToast } from '@/components/toast';
import { useFormExit } from '@/components/useFormExit';
import { formatDay } from '@/format/dates';
import { useRootNavigation } from '@/routes';
import { draftById } from '@/stores/capture.store';
import { mealTimeNow, saveMeal } from '@/stores/meals.store';
import { askToDiscard, deleteWithUndo, sayPhotoWaits } from '../mealActions';
import type { ReviewStart } from './reviewStart';

const EDIT = { shouldDirty: true, shouldValidate: true };

/** The food that was just removed, with what it takes to bring it back. */
interface Removal {
  food: string;
  items: ItemForm[];
  nameBefore: string;
  nameAfter: string;
}

export function useMealForm(start: ReviewStart) {
  const navigation = useRootNavigation();
  const resolver: Resolver<MealForm, unknown, MealFormValues> = (values, context, options) => {
    // A meal that is already ahead of a clock that was set back can still be edited.
    const latest = Math.max(mealTimeNow().takenAt, start.values.time.takenAt);
    return zodResolver(mealFormSchema(start.units, latest))(values, context, options);
  };
  const form = useForm({ defaultValues: start.values, resolver, mode: 'onChange' });
  const items = useWatch({ control: form.control, name: 'items' });
  const [removal, setRemoval] = useState<Removal | null>(null);
  const finish = useFormExit(
    form.formState.isDirty,
    start.draft && 'The photo stays in the Log, without them.',
  );

  // Closing an estimate is easily taken for saving it.
  useEffect(() => () => void (draftById(start.draft?.id) && sayPhotoWaits()), [start]);

  /** A name that nobody typed follows the foods. */
  function setItems(next: ItemForm[]) {
    const { name, items: before } = form.getValues();
    const isEstimated = name === start.estimate?.name;
    if ((name && name === mealNameOf(before)) || (isEstimated && namesMissingFood(name, before, next))) {
      form.setValue('name', mealNameOf(next), EDIT);
    }
    form.setValue('items', next, EDIT);
    setRemoval(null);
  }

  function removeItem(index: number) {
    const nameBefore = form.getValues('name');
    setItems(items.filter((_, place) => place !== index));
    setRemoval({ food: items[index]?.name ?? '', items, nameBefore, nameAfter: form.getValues('name') });
  }

  function undoRemoval() {
    if (!removal) return;
    if (form.getValues('name') === removal.nameAfter) form.setValue('name', removal.nameBefore, EDIT);
    form.setValue('items', removal.items, EDIT);
    setRemoval(null);
  }

  async function store(values: MealFormValues) {
    const now = mealTimeNow();
    const meal = mealOf(start.identity, values, now.takenAt);
    try {
      await saveMeal(meal);
    } catch {
      return form.setError('root', {
        message: 'The meal could not be saved. Check that the phone has free space.',
      });
    }
    finish();
    showToast(meal.date === now.date ? 'Meal saved' : `Meal saved under ${formatDay(meal.date, now.date)}`);
  }

  async function discard() {
    const { saved, draft } = start;
    if (saved ? await deleteWithUndo(saved) : draft && (await askToDiscard(draft))) finish();
    else if (!saved && !draft) navigation.goBack();
  }

  return {
    form,
    items,
    setItems,
    removal,
    removeItem,
    undoRemoval,
    save: () => void form.handleSubmit(store)(),
    discard: () => void discard(),
  };
}

export type MealFormState = ReturnType<typeof useMealForm>;
