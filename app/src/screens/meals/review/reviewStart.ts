import type { Catalogue } from '@health-trends/core/foods';
import {
  estimateOf,
  itemFormsOf,
  mealTypeAt,
  repeatOf,
  type EarlierMeal,
  type Estimate,
  type EstimateInputs,
  type Meal,
  type MealDraft,
  type MealEdit,
} from '@health-trends/core/meals';
import type { Units } from '@health-trends/core/model';
import { formatRoughWeight } from '@/format/meals';
import type { RootRoutes } from '@/routes';
import { draftById } from '@/stores/capture.store';
import { editById } from '@/stores/mealEdits.store';
import { checkedWritable, loadedMeal, mealTimeNow, newMealId } from '@/stores/meals.store';
import { useSettings } from '@/stores/settings.store';

type Choices = Pick<EstimateInputs, 'catalogue' | 'note' | 'isPlain'>;

export interface ReviewStart {
  edit: MealEdit;
  /** It holds changes from before the app last ended. */
  isRestored: boolean;
  units: Units;
  /** The entry that is being edited. */
  saved?: Meal;
  draft?: MealDraft;
  /** Where the photo has an estimate. */
  estimateWith?: (choices: Choices) => Estimate;
}

const UNTOUCHED = { estimated: [], isPlain: false, unplaced: [] };

function editOfMeal(meal: Meal, units: Units): MealEdit {
  const { id, photoUri, origin, aiConfidence, name, note, mealType, takenAt, date, minute, isForHealth } =
    meal;
  const isTypeChosen = mealType === 'snack' || mealType !== mealTypeAt(minute);
  const time = { takenAt, date, minute };
  return {
    ...UNTOUCHED,
    identity: { id, photoUri, origin, aiConfidence },
    details: { name: null, note, mealType, isTypeChosen, time, isForHealth, isFavourite: false },
    items: itemFormsOf(meal.items, units),
    named: { name, foods: meal.items.map((item) => item.name) },
  };
}

function newEdit(draft: MealDraft | undefined, estimate: Estimate | undefined, units: Units): MealEdit {
  const { takenAt, date, minute } = draft ?? mealTimeNow();
  const items = itemFormsOf(estimate?.items ?? [], units);
  return {
    ...UNTOUCHED,
    identity: {
      id: draft?.id ?? newMealId(),
      photoUri: draft?.photoUri ?? null,
      origin: draft && estimate ? draft.origin : 'manual',
      aiConfidence: (estimate && draft?.analysis?.confidence) ?? null,
    },
    details: {
      name: null,
      note: draft?.note ?? '',
      mealType: mealTypeAt(minute),
      isTypeChosen: false,
      time: { takenAt, date, minute },
      isForHealth: checkedWritable().length > 0,
      isFavourite: false,
    },
    items,
    estimated: items,
    named: estimate?.named ?? { name: '', foods: [] },
  };
}

function estimatorOf(
  draft: MealDraft | undefined,
  history: readonly EarlierMeal[],
  units: Units,
): ReviewStart['estimateWith'] {
  if (!draft?.analysis?.isFood) return undefined;
  const { analysis, isNoteInAnalysis } = draft;
  const weightText = (grams: number) => formatRoughWeight(grams, units);
  return (choices) =>
    estimateOf({ ...choices, analysis, history, weightText, ...(isNoteInAnalysis && { note: '' }) });
}

/** What the form opens with. The meal's ID is fixed here, so saving twice cannot make two. */
export function reviewStart(
  { mealId, copyOfId, draftId }: RootRoutes['Review'] = {},
  history: readonly EarlierMeal[],
  catalogue: Catalogue | null,
): ReviewStart {
  const { units } = useSettings.getState();
  const saved = loadedMeal(mealId);
  const copied = loadedMeal(copyOfId);
  const draft = draftById(draftId);
  const estimateWith = estimatorOf(draft, history, units);
  const restored = editById(mealId ?? draftId);
  const meal =
    saved ?? (copied && repeatOf(copied, newMealId(), mealTimeNow(), checkedWritable().length > 0));
  const edit =
    restored ??
    (meal
      ? editOfMeal(meal, units)
      : newEdit(draft, estimateWith?.({ catalogue, note: draft?.note ?? '', isPlain: false }), units));
  return { edit, isRestored: restored !== undefined, units, saved, draft, estimateWith };
}
