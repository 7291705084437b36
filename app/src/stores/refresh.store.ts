import { HealthLockedError } from '@/device/health/health.types';
import { refreshDays } from '@/services/refresh.service';
import { tick, useClock } from './clock.store';
import { createStore } from './createStore';
import { loadDays, loadSync, useHealth, type HealthState } from './health.store';
import { context } from './runtime';
import { useSettings } from './settings.store';

type Depth = 'usual' | 'full';

/** One refresh runs at a time. Requests made during it share one more, and resolve when that ends. */
interface Queue {
  stop: AbortController;
  wanted: Depth | null;
  running?: Promise<void>;
}

const useQueue = createStore<{ queue: Queue | null }>({ queue: null });
const isCurrent = (queue: Queue) => queue === useQueue.getState().queue;

/** Ends any refresh, which stores nothing from now on. */
export function stopRefresh(): void {
  useQueue.getState().queue?.stop.abort();
  useQueue.setState({ queue: null });
  useHealth.setState({ isRefreshing: false, failure: null });
}

async function refreshOnce(queue: Queue, depth: Depth): Promise<HealthState['failure']> {
  try {
    tick();
    await refreshDays(context(), {
      calendar: useClock.getState().calendar,
      isFull: depth === 'full',
      signal: queue.stop.signal,
      async onStored(changed) {
        if (isCurrent(queue)) await Promise.all([changed && loadDays(changed), loadSync()]);
      },
    });
    return null;
  } catch (error) {
    return error instanceof HealthLockedError ? 'locked' : 'failed';
  }
}

async function refreshWhileWanted(queue: Queue): Promise<void> {
  useHealth.setState({ isRefreshing: true });
  while (queue.wanted) {
    const depth = queue.wanted;
    queue.wanted = null;
    const failure = await refreshOnce(queue, depth);
    if (!isCurrent(queue)) return;
    useHealth.setState({ failure });
  }
  useQueue.setState({ queue: null });
  useHealth.setState({ isRefreshing: false });
}

async function requestRefresh(depth: Depth): Promise<void> {
  const queue = useQueue.getState().queue ?? { stop: new AbortController(), wanted: null };
  useQueue.setState({ queue });
  if (queue.wanted !== 'full') queue.wanted = depth;
  await (queue.running ??= refreshWhileWanted(queue));
}

/** For launch, foreground and midnight. Before onboarding has asked for access there is nothing to read. */
export async function refreshHealth(): Promise<void> {
  if (useSettings.getState().onboarded) await requestRefresh('usual');
}

/** For a pull-down, and after asking for access: also reads the days that are older than any chart. */
export const rereadHealth = (): Promise<void> => requestRefresh('full');
