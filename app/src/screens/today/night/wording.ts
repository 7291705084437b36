import type { DailyMetrics } from '@health-trends/core/model';
import type { UsualNight } from '@health-trends/core/today';
import { formatTime } from '@/format/dates';
import { formatDuration } from '@/format/numbers';

/** Trackers are not exact enough for a smaller difference to mean anything. */
const SAME_WITHIN_MINUTES = 5;

export const formatTimes = (from: number, to: number): string => `${formatTime(from)} – ${formatTime(to)}`;

function compare(minutes: number, usual: number | null): string | null {
  if (usual === null) return null;
  const difference = minutes - Math.round(usual);
  const against = `your usual ${formatDuration(usual)}`;
  if (Math.abs(difference) < SAME_WITHIN_MINUTES) return `About ${against}`;
  return `${formatDuration(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'} than ${against}`;
}

/** A night's headline. Without any sleep in it, the time in bed stands in. */
export function describeNight(metrics: DailyMetrics, usual: UsualNight) {
  const { sleepMinutes, inBedMinutes, isNightIncomplete, night } = metrics;
  const isAsleep = sleepMinutes !== null;
  const minutes = sleepMinutes ?? inBedMinutes;
  const from = metrics.bedMinute ?? night?.startMinute;
  const to = metrics.wakeMinute ?? night?.endMinute;
  const comparison =
    minutes === null ? null : compare(minutes, isAsleep ? usual.sleepMinutes : usual.inBedMinutes);
  return {
    figure: minutes === null ? null : formatDuration(minutes),
    unit: isAsleep ? 'asleep' : 'in bed',
    times: from === undefined || to === undefined ? null : formatTimes(from, to),
    comparison: isNightIncomplete ? 'Only partly tracked, so you may have slept longer' : comparison,
  };
}
