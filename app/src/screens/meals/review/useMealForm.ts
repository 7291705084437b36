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
import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { ask } from '@/components/prompt/ask';
import { showToast } from '@/components/toast';
import { formatDay } from '@/format/dates';
import { useRootNavigation } from '@/routes';
import { mealTimeNow, saveMeal } from '@/stores/meals.store';
import { askToDiscard, deleteWithUndo } from '../mealActions';
import type { ReviewStart } from './reviewStart';

const EDIT = { shouldDirty: true, shouldValidate: true };

const confirmLeaving = ({ draft }: ReviewStart) =>
  ask({
    title: 'Discard your changes?',
    message: draft && 'The photo stays in the Log, without them.',
    choices: [{ label: 'Discard changes', isDestructive: true }],
    cancelLabel: 'Keep editing',
  });

export function useMealForm(start: ReviewStart) {
  const navigation = useRootNavigation();
  const resolver: Resolver<MealForm, unknown, MealFormValues> = (values, context, options) => {
    // A meal that is already ahead of a clock that was set back can still be edited.
    const latest = Math.max(mealTimeNow().takenAt, start.values.time.takenAt);
    return zodResolver(mealFormSchema(start.units, latest))(values, context, options);
  };
  const form = useForm({ defaultValues: start.values, resolver, mode: 'onChange' });
  const items = useWatch({ control: form.control, name: 'items' });
  const isFinished = useRef(false);

  // On iPhone this also holds the sheet against a swipe down.
  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (isFinished.current) return navigation.dispatch(data.action);
    void confirmLeaving(start).then((choice) => choice && navigation.dispatch(data.action));
  });

  function finish() {
    if (isFinished.current) return;
    isFinished.current = true;
    if (navigation.isFocused()) navigation.goBack();
  }

  /** A name that nobody typed follows the foods. */
  function setItems(next: ItemForm[]) {
    const { name, items: before } = form.getValues();
    const isEstimated = name === start.estimate?.name;
    if ((name && name === mealNameOf(before)) || (isEstimated && namesMissingFood(name, before, next))) {
      form.setValue('name', mealNameOf(next), EDIT);
    }
    form.setValue('items', next, EDIT);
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
    save: () => void form.handleSubmit(store)(),
    discard: () => void discard(),
  };
}

export type MealFormState = ReturnType<typeof useMealForm>;
