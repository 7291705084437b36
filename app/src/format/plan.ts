import { LIMITS, PHOTOS_KEPT_FOR_USER, type Permission } from '@health-trends/core/plan';
import { daysBetween, type LocalDate } from '@health-trends/core/time';
import { formatDay } from './dates';

export interface AllowanceWording {
  /** What is left. */
  title: string;
  /** When it comes back. */
  detail: string;
}

const PERIODS: Record<number, string> = { 1: 'a day', 7: 'a week' };

export const formatReportRate = (periodDays: number): string =>
  `One ${PERIODS[periodDays] ?? `every ${periodDays} days`}`;

export function describeAllowance(
  { action, tier, refusal, quota }: Permission,
  today: LocalDate,
): AllowanceWording {
  if (!quota) {
    return refusal
      ? { title: 'Needs Pro', detail: 'The free plan does not include this.' }
      : { title: 'Included', detail: 'Your plan includes this.' };
  }
  const { left, limit, renewsOn } = quota;
  const isTomorrow = daysBetween(today, renewsOn) === 1;
  const when = isTomorrow ? 'at midnight' : `on ${formatDay(renewsOn, today)}`;

  if (action === 'report') {
    const rate = `${formatReportRate(LIMITS[tier].reportPeriodDays)} on ${tier === 'pro' ? 'Pro' : 'the free plan'}.`;
    return left > 0
      ? { title: '1 report available', detail: `${rate} After this one, the next comes ${when}.` }
      : { title: `Next report ${isTomorrow ? 'tomorrow' : when}`, detail: rate };
  }
  if (action === 'autoScan') {
    const kept = `The day’s last ${PHOTOS_KEPT_FOR_USER} analyses are kept for photos that you choose.`;
    return left > 0
      ? { title: `Auto-scan can check ${left} more today`, detail: `${kept} Resets ${when}.` }
      : { title: 'Auto-scan is paused for today', detail: `${kept} It carries on ${when}.` };
  }
  return {
    title: left > 0 ? `${left} of ${limit} photo analyses left today` : 'No photo analyses left today',
    detail: `Resets ${when}.`,
  };
}
