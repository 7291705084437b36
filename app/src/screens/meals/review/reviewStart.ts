import type { MealAnalysis } from '@health-trends/core/contract';
import {
  itemFormOf,
  mealTypeAt,
  repeatOf,
  type Meal,
  type MealDraft,
  type MealForm,
  type MealIdentity,
} from '@health-trends/core/meals';
import type { Units } from '@health-trends/core/model';
import type { RootRoutes } from '@/routes';
import { draftById } from '@/stores/capture.store';
import { loadedMeal, mealTimeNow, newMealId, useMeals } from '@/stores/meals.store';
import { useSettings } from '@/stores/settings.store';

export interface ReviewStart {
  identity: MealIdentity;
  values: MealForm;
  units: Units;
  /** The entry that is being edited. */
  saved?: Meal;
  draft?: MealDraft;
  estimate?: MealAnalysis;
}

function fromMeal(meal: Meal, units: Units): ReviewStart {
  const { id, photoUri, origin, aiConfidence, name, note, mealType, takenAt, date, minute, isForHealth } =
    meal;
  const items = meal.items.map((item) => itemFormOf(item, units));
  return {
    units,
    identity: { id, photoUri, origin, aiConfidence },
    values: { name, note, mealType, time: { takenAt, date, minute }, items, isForHealth },
  };
}

function fresh(draft: MealDraft | undefined, units: Units, isForHealth: boolean): ReviewStart {
  const estimate = draft?.analysis?.isFood ? draft.analysis : undefined;
  const { takenAt, date, minute } = draft ?? mealTimeNow();
  return {
    units,
    draft,
    estimate,
    identity: {
      id: draft?.id ?? newMealId(),
      photoUri: draft?.photoUri ?? null,
      origin: draft && estimate ? draft.origin : 'manual',
      aiConfidence: estimate?.confidence ?? null,
    },
    values: {
      name: estimate?.name ?? '',
      note: draft?.note ?? '',
      mealType: mealTypeAt(minute),
      time: { takenAt, date, minute },
      items: estimate?.items.map((item) => itemFormOf(item, units)) ?? [],
      isForHealth,
    },
  };
}

/** What the form opens with. The meal's ID is fixed here, so saving twice cannot make two. */
export function reviewStart({ mealId, copyOfId, draftId }: RootRoutes['Review'] = {}): ReviewStart {
  const { units } = useSettings.getState();
  const { writable } = useMeals.getState();
  const meal = loadedMeal(mealId ?? copyOfId);
  if (!meal) return fresh(draftById(draftId), units, writable.length > 0);
  if (mealId) return { ...fromMeal(meal, units), saved: meal };
  return fromMeal(repeatOf(meal, newMealId(), mealTimeNow(), writable.length > 0), units);
}
