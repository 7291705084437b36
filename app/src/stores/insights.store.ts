import {
  changeOf,
  findPatterns,
  fuelOf,
  planLoad,
  regularityOf,
  usualRangeOf,
  type Patterns,
} from '@health-trends/core/insights';
import type { WindowDays } from '@health-trends/core/model';
import type { MetricId, ScoredDay } from '@health-trends/core/scores';
import type { TagsByDate } from '@health-trends/core/tags';
import type { LocalDate } from '@health-trends/core/time';
import { useClock, useToday } from './clock.store';
import { useHealth } from './health.store';
import { usePermission } from './plan.store';
import { useTags } from './tags.store';

type Days = readonly ScoredDay[];

/** Shares each result among screens for as long as its days are the current ones. */
function remembered<Rest extends unknown[], Result>(compute: (days: Days, ...rest: Rest) => Result) {
  const resultsFor = new WeakMap<Days, Map<string, { result: Result }>>();
  return (days: Days, ...rest: Rest): Result => {
    const results = resultsFor.get(days) ?? new Map<string, { result: Result }>();
    const known = results.get(rest.join()) ?? { result: compute(days, ...rest) };
    resultsFor.set(days, results.set(rest.join(), known));
    return known.result;
  };
}

const patternsByTags = new WeakMap<TagsByDate, (days: Days, today: LocalDate) => Patterns>();
const fuelOn = remembered(fuelOf);
const usualRangeOn = remembered(usualRangeOf);
const changeOn = remembered(changeOf);
const regularityOn = remembered(regularityOf);

export const useHasInsights = (): boolean => usePermission('proTrends').isAllowed;

/** Every insight passes through here, so none is even computed without Pro: the result is then null. */
function useInsight<Result>(read: (days: Days, today: LocalDate) => Result): Result | null {
  const hasInsights = useHasInsights();
  const days = useHealth((state) => state.days);
  const today = useToday();
  return hasInsights ? read(days, today) : null;
}

function patternsWith(tags: TagsByDate) {
  const patternsOn =
    patternsByTags.get(tags) ?? remembered((days, today: LocalDate) => findPatterns(days, tags, today));
  patternsByTags.set(tags, patternsOn);
  return patternsOn;
}

export const usePatterns = () => useInsight(patternsWith(useTags((state) => state.tags)));

export const useFuel = () => useInsight(fuelOn);

export const useUsualRange = (metric: MetricId, windowDays: number) =>
  useInsight((days, today) => usualRangeOn(days, metric, windowDays, today));

export const useChange = (metric: MetricId, windowDays: WindowDays) =>
  useInsight((days, today) => changeOn(days, metric, windowDays, today));

export const useChanges = (metrics: readonly MetricId[], windowDays: WindowDays) =>
  useInsight((days, today) =>
    metrics.map((metric) => ({ metric, windowDays, change: changeOn(days, metric, windowDays, today) })),
  );

export const useRegularity = (windowDays: WindowDays) =>
  useInsight((days, today) => regularityOn(days, windowDays, today));

export function useLoadPlan() {
  const minute = useClock(({ now, calendar }) => calendar.minuteOf(now));
  return useInsight((days, today) => planLoad(days, today, minute));
}
