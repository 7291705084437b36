import {
  targetHistoryOf,
  targetsOn,
  withTargets,
  type TargetHistory,
  type Targets,
} from '@health-trends/core/model';
import { seriesOf, type MetricId, type Series } from '@health-trends/core/scores';
import { rangeEnding, type LocalDate } from '@health-trends/core/time';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useClock, useToday } from './clock.store';
import { useHealth } from './health.store';
import { updateSettings, useSettings } from './settings.store';

function useTargetHistory(): TargetHistory {
  const targets = useSettings(
    useShallow(({ kcalTarget, proteinTarget, pastTargets }) => ({ kcalTarget, proteinTarget, pastTargets })),
  );
  return useMemo(() => targetHistoryOf(targets), [targets]);
}

/** The targets that held on the date, which is today unless given. */
export function useTargets(date?: LocalDate): Targets {
  const today = useToday();
  return targetsOn(useTargetHistory(), date ?? today);
}

/** From today on. Past days keep the targets that they had. */
export const setTargets = (targets: Targets): void =>
  updateSettings(withTargets(useSettings.getState(), targets, useClock.getState().today));

/** A metric over the days that end today. */
export function useSeries(metric: MetricId, length: number): Series {
  const days = useHealth((state) => state.days);
  const today = useToday();
  return useMemo(() => seriesOf(days, metric, rangeEnding(today, length)), [days, metric, length, today]);
}
