import type { Targets } from '@health-trends/core/model';
import { seriesOf, type MetricId, type Series } from '@health-trends/core/scores';
import { rangeEnding } from '@health-trends/core/time';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useToday } from './clock.store';
import { useHealth } from './health.store';
import { useSettings } from './settings.store';

export const useTargets = (): Targets =>
  useSettings(useShallow(({ kcalTarget, proteinTarget }) => ({ kcalTarget, proteinTarget })));

/** A metric over the days that end today. */
export function useSeries(metric: MetricId, length: number): Series {
  const days = useHealth((state) => state.days);
  const today = useToday();
  return useMemo(
    () => seriesOf(days, metric, rangeEnding(today, length)),
    [days, metric, length, today],
  );
}
