import { withLoggedMeals } from '@health-trends/core/days';
import type { DailyMetrics, LoggedDay } from '@health-trends/core/model';
import { cardioCapacityOf, scoreDays, type CardioCapacity, type ScoredDay } from '@health-trends/core/scores';
import { DAY_MS, isInRange, rangeEnding, type Instant } from '@health-trends/core/time';
import { HealthLockedError } from '@/device/health/health.types';
import { cachedDays, cachedMealDays, cachedSync } from '@/services/healthCache.service';
import { CACHED_DAYS, refreshDays } from '@/services/refresh.service';
import { useClock } from './clock.store';
import { createStore } from './createStore';
import { context } from './runtime';
import { useSettings } from './settings.store';

/** A heart-rate sample this recent means that there is a watch, even after a holiday without it. */
const WATCH_SEEN_WITHIN = 14 * DAY_MS;

interface HealthState {
  /** Every date from the first with data through today. It keeps its identity while no value changes. */
  days: ScoredDay[];
  /** Also knows a reading from before `days`. */
  cardioCapacity: CardioCapacity;
  lastSyncAt: Instant | null;
  isRefreshing: boolean;
  /** The recent days have been read at least once. */
  hasRead: boolean;
  failure: 'locked' | 'failed' | null;
  hasWatch: boolean;
}

export const useHealth = createStore<HealthState>({
  days: [],
  cardioCapacity: { kind: 'none' },
  lastSyncAt: null,
  isRefreshing: false,
  hasRead: false,
  failure: null,
  hasWatch: false,
});

/** Lasts from `loadHealth` until `stopRefresh`. */
interface Session {
  stop: AbortController;
  healthDays: DailyMetrics[];
  mealDays: LoggedDay[];
  hasRequestedAccess: boolean;
  wanted: 'usual' | 'full' | null;
  running: Promise<void> | null;
}

const newSession = (): Session => ({
  stop: new AbortController(),
  healthDays: [],
  mealDays: [],
  hasRequestedAccess: false,
  wanted: null,
  running: null,
});

const useSession = createStore<{ session: Session | null }>({ session: null });
const currentSession = () => useSession.getState().session;
const today = () => useClock.getState().today;

function score({ healthDays, mealDays }: Session): void {
  const span = rangeEnding(today(), CACHED_DAYS);
  const targets = [{ ...useSettings.getState(), from: span.last }];
  const shown = withLoggedMeals(healthDays, mealDays).filter((day) => isInRange(day.date, span));
  const days = scoreDays(shown, { targets, through: span.last });
  const lastVo2max = healthDays.filter((day) => day.vo2max !== null).slice(-1);
  const capacity = cardioCapacityOf(days, span.last);
  useHealth.setState({
    days,
    cardioCapacity:
      capacity.kind === 'none' ? cardioCapacityOf(scoreDays(lastVo2max), span.last) : capacity,
  });
}

async function showSync(session: Session): Promise<void> {
  const sync = await cachedSync(context());
  if (session !== currentSession()) return;
  useHealth.setState({
    lastSyncAt: sync?.syncedAt ?? null,
    hasRead: sync !== null,
    hasWatch: !!sync?.lastHeartRateAt && sync.syncedAt - sync.lastHeartRateAt <= WATCH_SEEN_WITHIN,
  });
}

async function showCache(session: Session): Promise<void> {
  [session.healthDays, session.mealDays] = await Promise.all([
    cachedDays(context(), today()),
    cachedMealDays(context(), today()),
  ]);
  if (session === currentSession()) score(session);
}

/** Ends any refresh, which stores nothing from now on. None starts again until `loadHealth`. */
export function stopRefresh(): void {
  currentSession()?.stop.abort();
  useSession.setState({ session: null });
  useHealth.setState({ isRefreshing: false, failure: null });
}

export async function loadHealth(): Promise<void> {
  stopRefresh();
  const session = newSession();
  useSession.setState({ session });
  await showCache(session);
  await showSync(session);
}

export async function reloadLoggedMeals(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  const mealDays = await cachedMealDays(context(), today());
  if (session !== currentSession() || JSON.stringify(mealDays) === JSON.stringify(session.mealDays)) return;
  session.mealDays = mealDays;
  score(session);
}

async function refreshOnce(session: Session, isFull: boolean): Promise<HealthState['failure']> {
  try {
    await refreshDays(context(), {
      isFull,
      signal: session.stop.signal,
      async onStored(hasChanged) {
        if (hasChanged) await showCache(session);
        await showSync(session);
      },
    });
    return null;
  } catch (error) {
    return error instanceof HealthLockedError ? 'locked' : 'failed';
  }
}

async function refreshWhileWanted(session: Session): Promise<void> {
  useHealth.setState({ isRefreshing: true });
  while (session.wanted) {
    const isFull = session.wanted === 'full';
    session.wanted = null;
    const failure = await refreshOnce(session, isFull);
    if (session !== currentSession()) return;
    useHealth.setState({ failure });
  }
  session.running = null;
  useHealth.setState({ isRefreshing: false });
}

/** One refresh runs at a time. Requests made during it share one more, and resolve when that ends. */
async function requestRefresh(depth: 'usual' | 'full'): Promise<void> {
  const session = currentSession();
  if (!session || !(session.hasRequestedAccess || useSettings.getState().onboarded)) return;
  if (session.wanted !== 'full') session.wanted = depth;
  await (session.running ??= refreshWhileWanted(session));
}

/** For launch, foreground and midnight. */
export const refreshHealth = (): Promise<void> => requestRefresh('usual');

/** For a pull-down: also reads the days that are older than any chart. */
export const rereadHealth = (): Promise<void> => requestRefresh('full');

/** Resolves once the user has answered. The read goes on behind the screen. */
export async function requestHealthAccess(): Promise<void> {
  await context().devices.health.requestAccess();
  const session = currentSession();
  if (session) session.hasRequestedAccess = true;
  void rereadHealth();
}

/** Settings lists the app under Health only once it has asked, which after a move to a new phone it has not. */
export async function allowHealthAccess(): Promise<void> {
  const { devices } = context();
  await ((await devices.health.hasAsked()) ? devices.openSettings() : requestHealthAccess());
}

useSettings.subscribe((now, before) => {
  const session = currentSession();
  if (session && (now.kcalTarget !== before.kcalTarget || now.proteinTarget !== before.proteinTarget)) {
    score(session);
  }
});

useClock.subscribe((now, before) => {
  const session = currentSession();
  if (!session || now.today === before.today) return;
  score(session);
  showCache(session).catch(() => useHealth.setState({ failure: 'failed' }));
});
