import { withChoices, withLoggedMeals } from '@health-trends/core/days';
import { targetHistoryOf, type DailyMetrics, type LoggedDay } from '@health-trends/core/model';
import { cardioCapacityOf, scoreDays, type CardioCapacity, type ScoredDay } from '@health-trends/core/scores';
import {
  DAY_MS,
  addDays,
  isInRange,
  rangeEnding,
  type DateRange,
  type Instant,
} from '@health-trends/core/time';
import { cachedDays, cachedMealDays, cachedSync } from '@/services/healthCache.service';
import { ALL_TIME, CACHED_DAYS } from '@/services/refresh.service';
import { useChoices } from './choices.store';
import { useClock } from './clock.store';
import { createStore } from './createStore';
import { context } from './runtime';
import { useSettings } from './settings.store';
import { useTags } from './tags.store';

/** A heart-rate sample this recent means that there is a watch, even after a holiday without it. */
const WATCH_SEEN_WITHIN = 14 * DAY_MS;

/** Today looks back at four weeks of scores, each with four weeks of baseline and a week of smoothing. */
const RECENT_DAYS = 77;

export interface HealthState {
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

/** What is stored, before the user's choices and the scores. Null until loaded. */
const useStored = createStore<{ healthDays: DailyMetrics[] | null; mealDays: LoggedDay[] }>({
  healthDays: null,
  mealDays: [],
});

const today = () => useClock.getState().today;
const firstRecentDate = () => rangeEnding(today(), RECENT_DAYS).first;

function score(): void {
  const { healthDays, mealDays } = useStored.getState();
  if (!healthDays) return;
  const span = rangeEnding(today(), CACHED_DAYS);
  const { leftOutWorkouts, mutedFoodApps } = useChoices.getState();
  const chosen = withChoices(healthDays, {
    leftOutWorkouts: new Set(leftOutWorkouts),
    mutedFoodApps: new Set(mutedFoodApps),
  });
  const shown = withLoggedMeals(chosen, mealDays).filter((day) => isInRange(day.date, span));
  const days = scoreDays(shown, {
    targets: targetHistoryOf(useSettings.getState()),
    sickDates: useTags.getState().sickDates,
    through: span.last,
  });
  const lastVo2max = healthDays.filter((day) => day.vo2max !== null && day.date <= span.last).slice(-1);
  const capacity = cardioCapacityOf(days, span.last);
  useHealth.setState({
    days,
    cardioCapacity: capacity.kind === 'none' ? cardioCapacityOf(scoreDays(lastVo2max), span.last) : capacity,
  });
}

export async function loadSync(): Promise<void> {
  const sync = await cachedSync(context());
  useHealth.setState({
    lastSyncAt: sync?.syncedAt ?? null,
    hasRead: sync !== null,
    hasWatch: !!sync?.lastHeartRateAt && sync.syncedAt - sync.lastHeartRateAt <= WATCH_SEEN_WITHIN,
  });
}

/** Takes the range's days from the cache, in place of those held so far. */
export async function loadDays(range: DateRange): Promise<void> {
  const days = await cachedDays(context(), range);
  const held = useStored.getState().healthDays ?? [];
  const before = held.filter(({ date }) => date < range.first);
  const after = held.filter(({ date }) => date > range.last);
  useStored.setState({ healthDays: [...before, ...days, ...after] });
  score();
}

/** Shows what Today needs of the cache, without reading Health. `loadOlderDays` adds the rest. */
export async function loadRecentDays(): Promise<void> {
  const [healthDays, mealDays] = await Promise.all([
    cachedDays(context(), { ...ALL_TIME, first: firstRecentDate() }),
    cachedMealDays(context(), rangeEnding(today(), RECENT_DAYS)),
    loadSync(),
  ]);
  useStored.setState({ healthDays, mealDays });
  score();
}

const readMealDays = () => cachedMealDays(context(), rangeEnding(today(), CACHED_DAYS));

export async function loadOlderDays(): Promise<void> {
  const range = { ...ALL_TIME, last: addDays(firstRecentDate(), -1) };
  const [older, mealDays] = await Promise.all([cachedDays(context(), range), readMealDays()]);
  const stored = useStored.getState();
  if (older.length === 0 && mealDays.length === stored.mealDays.length) return;
  const recent = (stored.healthDays ?? []).filter(({ date }) => date > range.last);
  useStored.setState({ healthDays: [...older, ...recent], mealDays });
  score();
}

export async function reloadLoggedMeals(): Promise<void> {
  const mealDays = await readMealDays();
  if (JSON.stringify(mealDays) === JSON.stringify(useStored.getState().mealDays)) return;
  useStored.setState({ mealDays });
  score();
}

useChoices.subscribe(score);

useTags.subscribe((now, before) => {
  if (now.sickDates !== before.sickDates) score();
});

useSettings.subscribe((now, before) => {
  if (JSON.stringify(targetHistoryOf(now)) !== JSON.stringify(targetHistoryOf(before))) score();
});

useClock.subscribe(({ now, today }, before) => {
  // The clock stands at zero before the launch.
  if (now === 0 || today === before.today || !useStored.getState().healthDays) return;
  score();
  reloadLoggedMeals().catch(() => useHealth.setState({ failure: 'failed' }));
});
