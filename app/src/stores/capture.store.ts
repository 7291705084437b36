import type { MealAnalysis } from '@health-trends/core/contract';
import { mealTimeAt, photoTime, type MealDraft } from '@health-trends/core/meals';
import type { Instant } from '@health-trends/core/time';
import type { PhotoAccess, PhotoSource, PickedPhoto } from '@/device/photos/photos.types';
import {
  analyseDraft,
  createDraft,
  explainFailure,
  noteDraft,
  readDrafts,
  removeDraft,
} from '@/services/capture.service';
import type { Context } from '@/services/context';
import { createStore } from './createStore';
import { forgetEdit } from './mealEdits.store';
import { context } from './runtime';

interface CaptureState {
  drafts: MealDraft[];
  access: Record<PhotoSource, PhotoAccess>;
  /** It goes on when its sheet is closed, and its answer waits in the Log. */
  running: { draftId: string; stop: AbortController } | null;
  failure: { draftId: string; message: string } | null;
}

export const useCapture = createStore<CaptureState>({
  drafts: [],
  access: { camera: 'notAsked', library: 'notAsked' },
  running: null,
  failure: null,
});

export const draftById = (id: string | undefined) =>
  useCapture.getState().drafts.find((draft) => draft.id === id);

/** Why this draft's last analysis gave no answer. */
export const failureOf = ({ failure }: CaptureState, draftId: string): string | null =>
  failure?.draftId === draftId ? failure.message : null;

const changeDrafts = (change: (drafts: MealDraft[]) => MealDraft[]) =>
  useCapture.setState(({ drafts }) => ({ drafts: change(drafts) }));

const changeDraft = (id: string, changes: Partial<MealDraft>) =>
  changeDrafts((drafts) => drafts.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)));

export async function loadDrafts(context: Context): Promise<void> {
  useCapture.setState({ drafts: await readDrafts(context) });
}

export async function checkPhotoAccess(): Promise<void> {
  const { photos } = context().devices;
  const [camera, library] = await Promise.all([photos.access('camera'), photos.access('library')]);
  useCapture.setState({ access: { camera, library } });
}

/** Asks where the user has not been asked, and tells whether the camera may be used. */
export async function requestCamera(): Promise<boolean> {
  const camera = await context().devices.photos.requestCamera();
  useCapture.setState(({ access }) => ({ access: { ...access, camera } }));
  return camera === 'granted';
}

function shown(draft: MealDraft): string {
  changeDrafts((drafts) => [draft, ...drafts]);
  return draft.id;
}

/** For the camera's or the picker's file. Resolves to the new draft's ID. */
export async function addPhoto({ uri, exif, assetId }: PickedPhoto): Promise<string> {
  const { clock, photos } = context().devices;
  const time = photoTime(exif, clock.now(), clock.calendar());
  try {
    return shown(await createDraft(context(), uri, time, { origin: 'photo', assetId: assetId ?? null }));
  } finally {
    photos.release(uri);
  }
}

/** Null when the user cancels. */
export async function pickPhoto(): Promise<string | null> {
  const photo = await context().devices.photos.pick();
  return photo && addPhoto(photo);
}

export async function addScannedPhoto(photo: {
  uri: string;
  takenAt: Instant;
  assetId: string;
}): Promise<string> {
  const { clock } = context().devices;
  const time = mealTimeAt(Math.min(photo.takenAt, clock.now()), clock.calendar());
  return shown(await createDraft(context(), photo.uri, time, { origin: 'autoscan', assetId: photo.assetId }));
}

export function setNote(id: string, note: string): void {
  changeDraft(id, { note });
  // The note is still on screen, and goes with the analysis and the meal, if this write fails.
  noteDraft(context(), id, note).catch(() => undefined);
}

export function cancelAnalysis(id: string): void {
  const { running } = useCapture.getState();
  if (running?.draftId === id) running.stop.abort();
}

export async function discardDraft(draft: MealDraft): Promise<void> {
  cancelAnalysis(draft.id);
  await removeDraft(context(), draft);
  forgetEdit(draft.id);
  changeDrafts((drafts) => drafts.filter(({ id }) => id !== draft.id));
}

/** Null where there is no answer. The store's `failure` then says why, unless the user cancelled. */
export async function analyse(draftId: string): Promise<MealAnalysis | null> {
  const draft = draftById(draftId);
  if (!draft || draft.analysis || useCapture.getState().running) return null;
  const stop = new AbortController();
  useCapture.setState({ running: { draftId, stop }, failure: null });
  try {
    const analysis = await analyseDraft(context(), draft, stop.signal);
    changeDraft(draftId, { analysis });
    return analysis;
  } catch (error) {
    if (!stop.signal.aborted) useCapture.setState({ failure: { draftId, message: explainFailure(error) } });
    return null;
  } finally {
    useCapture.setState({ running: null });
  }
}
