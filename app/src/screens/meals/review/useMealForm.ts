import type { Catalogue } from '@health-trends/core/foods';
import {
  followedName,
  mealFormSchema,
  mealOf,
  type MealEdit,
  type MealForm,
} from '@health-trends/core/meals';
import type { FoodItem } from '@health-trends/core/model';
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useStore } from 'zustand';
import { useFormExit } from '@/components/useFormExit';
import { useRootNavigation } from '@/routes';
import { draftById } from '@/stores/capture.store';
import { mealTimeNow, saveMeal } from '@/stores/meals.store';
import { favouriteOf, withKeptFoods } from '@/stores/ownFoods.store';
import { submitItems } from '../items/ItemsFooter';
import { createItemsStore } from '../items/itemsStore';
import { askToDiscard, deleteWithUndo, sayPhotoWaits, saySaved } from '../mealActions';
import type { ReviewStart } from './reviewStart';
import { useEstimate } from './useEstimate';
import { useKeptEdit } from './useKeptEdit';

export function useMealForm(start: ReviewStart, catalogue: Catalogue | null) {
  const { edit, saved, draft } = start;
  const { identity } = edit;
  const navigation = useRootNavigation();
  const resolver: Resolver<MealForm> = (values, context, options) => {
    // A meal that is already ahead of a clock that was set back can still be edited.
    const latest = Math.max(mealTimeNow().takenAt, saved?.takenAt ?? draft?.takenAt ?? 0);
    return zodResolver(mealFormSchema(latest))(values, context, options);
  };
  const form = useForm({ defaultValues: edit.details, resolver, mode: 'onChange' });
  const [store] = useState(() => {
    // A note can leave an estimate without foods, and must then be in view.
    const isBlank = edit.items.length === 0 && !start.estimateWith && !start.isRestored;
    return createItemsStore({
      units: start.units,
      items: edit.items,
      unplaced: edit.unplaced,
      search: isBlank ? {} : null,
    });
  });
  const estimate = useEstimate(start, store, catalogue);
  const { estimated, isPlain } = estimate;
  const named = useStore(store, (state) => state.favourite) ?? estimate.named;
  const haveItemsChanged = useStore(store, (state) => state.items !== edit.items);
  const isDirty = form.formState.isDirty || haveItemsChanged || start.isRestored;

  const stopKeeping = useKeptEdit({
    id: identity.id,
    current(): MealEdit | null {
      const { items, unplaced } = store.getState();
      return isDirty
        ? { identity, details: form.getValues(), items, named, estimated, isPlain, unplaced }
        : null;
    },
    subscribe: useCallback(
      (callback: () => void) => {
        const stops = [store.subscribe(callback), form.subscribe({ formState: { values: true }, callback })];
        return () => stops.forEach((stop) => stop());
      },
      [store, form],
    ),
  });
  const finish = useFormExit(isDirty, draft && 'The photo stays in the Log, without them.', stopKeeping);

  // Closing an estimate is easily taken for saving it.
  useEffect(() => () => void (draftById(draft?.id) && sayPhotoWaits()), [draft]);

  const applyNote = useEffectEvent(() => estimate.choose({}));
  useEffect(() => {
    if (catalogue && estimate.isNoteWaiting) applyNote();
  }, [catalogue, estimate.isNoteWaiting]);

  async function storeMeal({ name, isTypeChosen, isFavourite, ...details }: MealForm, typed: FoodItem[]) {
    const { items, kept } = withKeptFoods(typed, (index) => store.getState().items[index]?.isKept ?? false);
    const foods = items.map((item) => item.name);
    const meal = mealOf(
      identity,
      { ...details, items, name: name ?? followedName(named, foods) },
      mealTimeNow().takenAt,
    );
    try {
      await saveMeal(meal, {
        ownFoods: isFavourite ? [...kept, favouriteOf(meal)] : kept,
        estimate: estimate.estimate?.kept,
      });
    } catch {
      return form.setError('root', {
        message: 'The meal could not be saved. Check that the phone has free space.',
      });
    }
    finish();
    void saySaved(meal, !saved);
  }

  function save() {
    const items = submitItems(store);
    void form.handleSubmit((details) => items && storeMeal(details, items))();
  }

  async function discard() {
    if (saved ? await deleteWithUndo(saved) : draft && (await askToDiscard(draft))) finish();
    else if (!saved && !draft) navigation.goBack();
  }

  return { form, store, named, estimate, save, discard: () => void discard() };
}

export type MealFormState = ReturnType<typeof useMealForm>;
