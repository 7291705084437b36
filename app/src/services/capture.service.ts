import type { MealAnalysis } from '@health-trends/core/contract';
import type { MealDraft, MealTime } from '@health-trends/core/meals';
import { randomUUID } from 'expo-crypto';
import { ApiError, COST_NOTHING } from '@/api/apiError';
import { allDrafts, deleteDraft, insertDraft, setDraftAnalysis, setDraftNote } from '@/data/mealDrafts.repo';
import { deleteEdit } from '@/data/mealEdits.repo';
import { BlockedError, withAllowance } from './allowance.service';
import type { Context } from './context';

export const readDrafts = ({ db }: Context): Promise<MealDraft[]> => db.read(allDrafts);

/** Keeps the resized photo and its draft before anything else is done with it. */
export async function createDraft(
  { db, devices }: Context,
  uri: string,
  time: MealTime,
  source: Pick<MealDraft, 'origin' | 'assetId'>,
): Promise<MealDraft> {
  const id = randomUUID();
  const draft = {
    ...time,
    ...source,
    id,
    note: '',
    photoUri: `${id}.jpg`,
    analysis: null,
    isNoteInAnalysis: false,
  };
  const jpeg = await devices.photos.toUpload(uri);
  try {
    await devices.files.write(draft.photoUri, jpeg);
    await db.write((sql) => insertDraft(sql, draft));
  } catch (error) {
    await devices.files.remove(draft.photoUri);
    throw error;
  }
  return draft;
}

export const noteDraft = ({ db }: Context, id: string, note: string): Promise<void> =>
  db.write((sql) => setDraftNote(sql, id, note));

/** A draft that has become a meal is gone already, and the meal keeps the photo. */
export const removeDraft = ({ db, devices }: Context, draft: MealDraft): Promise<void> =>
  db.write(async (sql) => {
    if (!(await deleteDraft(sql, draft.id))) return;
    await deleteEdit(sql, draft.id);
    await devices.files.remove(draft.photoUri);
  });

/** The answer is stored on the draft in the same transaction as its charge. */
export const analyseDraft = (
  context: Context,
  draft: MealDraft,
  signal: AbortSignal,
): Promise<MealAnalysis> =>
  withAllowance(
    context,
    'photo',
    // The note stays on the phone, which applies it, so that changing it costs no analysis.
    async () => context.api.analyseMeal(await context.devices.files.read(draft.photoUri), '', signal),
    (sql, analysis) => setDraftAnalysis(sql, draft.id, analysis),
  );

/** Why an analysis gave no answer, fit to show. */
export const explainFailure = (error: unknown): string =>
  error instanceof ApiError || error instanceof BlockedError
    ? error.message
    : `The photo or its estimate could not be stored on this phone. ${COST_NOTHING}`;
