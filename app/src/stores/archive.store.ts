import { ArchiveError, mergeSettings } from '@health-trends/core/archive';
import type { ArchiveTask } from '@/services/archiveProgress';
import { restoreArchive, type RestoredArchive } from '@/services/restoreArchive.service';
import { saveArchive, type SavedArchive } from '@/services/saveArchive.service';
import { loadChoices } from './choices.store';
import { tick } from './clock.store';
import { createStore } from './createStore';
import { reloadLoggedMeals, useHealth } from './health.store';
import { loadMeals, syncMeals } from './meals.store';
import { rereadHealth } from './refresh.store';
import { loadReports } from './reports.store';
import { context } from './runtime';
import { updateSettings, useSettings } from './settings.store';
import { loadTags, useTags } from './tags.store';
import { loadTravel } from './travel.store';

export type { ArchiveContents } from '@/services/archiveContents';

export type ArchiveJob = 'save' | 'restore';

export type ArchiveOutcome =
  | ({ kind: 'saved' } & SavedArchive)
  | ({ kind: 'restored' } & RestoredArchive)
  /** `refusal` says what is wrong with the file. Without one, the phone failed. */
  | { kind: 'failed'; refusal: string | null };

interface ArchiveState {
  /** It goes on when its screen is left. `share` is null until there is work to show. */
  running: { job: ArchiveJob; share: number | null; stop: AbortController } | null;
  ended: { job: ArchiveJob; outcome: ArchiveOutcome } | null;
}

export const useArchive = createStore<ArchiveState>({ running: null, ended: null });

export const cancelArchiveJob = (): void => useArchive.getState().running?.stop.abort();

export const forgetArchiveOutcome = (): void => useArchive.setState({ ended: null });

async function run(
  job: ArchiveJob,
  work: (task: ArchiveTask) => Promise<ArchiveOutcome | null>,
): Promise<void> {
  if (useArchive.getState().running) return;
  const stop = new AbortController();
  // An erase forgets the job.
  const isCurrent = () => useArchive.getState().running?.stop === stop;
  const onProgress = (share: number) => isCurrent() && useArchive.setState({ running: { job, share, stop } });

  useArchive.setState({ running: { job, share: null, stop }, ended: null });
  const outcome = await work({ signal: stop.signal, onProgress }).catch(
    (error: unknown): ArchiveOutcome | null =>
      stop.signal.aborted
        ? null
        : { kind: 'failed', refusal: error instanceof ArchiveError ? error.message : null },
  );
  if (isCurrent()) useArchive.setState({ running: null, ended: outcome && { job, outcome } });
}

export const saveData = (): Promise<void> =>
  run('save', async (task) => {
    const diary = { ...useTags.getState(), days: useHealth.getState().days };
    return { kind: 'saved', ...(await saveArchive(context(), diary, task)) };
  });

/** Each store shows its own failure, and the restore is stored whatever happens here. */
async function showRestored(): Promise<void> {
  await Promise.allSettled([
    loadTravel().then(tick),
    loadTags(),
    loadChoices(),
    loadMeals(),
    loadReports(),
    reloadLoggedMeals(),
  ]);
  // Restored journeys can cut past days anew.
  void Promise.allSettled([syncMeals(), rereadHealth()]);
}

export const restoreData = (): Promise<void> =>
  run('restore', async (task) => {
    const restored = await restoreArchive(context(), task);
    if (!restored) return null;
    updateSettings(mergeSettings(useSettings.getState(), restored.settings));
    await showRestored();
    return { kind: 'restored', ...restored };
  });
