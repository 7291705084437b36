import type { DailyMetrics } from '../model';

type Timing = DailyMetrics['hrvTiming'];

/** Night and daytime HRV differ by themselves, so days are compared without the rarer kind, which this names. */
export function rarerHrvTiming(timings: readonly (Timing | undefined)[]): Timing {
  const count = (kind: Timing) => timings.filter((timing) => timing === kind).length;
  return count('daytime') > count('night') ? 'night' : 'daytime';
}
