import { LIMITS, permissionFor, type Action, type Limits, type Standing } from '@health-trends/core/plan';
import { formatDay } from '@/format/dates';
import { describeAllowance, formatReportRate, type AllowanceWording } from '@/format/plan';
import type { Product } from '@/stores/paywall.store';

interface Feature {
  name: string;
  of(limits: Limits): string | boolean;
}

export const FEATURES = {
  photo: { name: 'Photo analyses', of: (limits) => `${limits.photosPerDay} a day` },
  report: { name: 'Reports', of: (limits) => formatReportRate(limits.reportPeriodDays) },
  window: { name: 'Longest window', of: (limits) => `${limits.longestWindow} days` },
  proTrends: { name: 'Advanced trends', of: (limits) => limits.proTrends },
  autoScan: { name: 'Auto-scan', of: (limits) => limits.autoScan },
} satisfies Record<string, Feature>;

export const priceOf = ({ price, period }: Product): string => `${price} a ${period}`;

export const featureOf = (action: Action): keyof typeof FEATURES =>
  typeof action === 'string' ? action : 'window';

/** Why the Paywall opened, and what Pro would change. It never promises a use that Pro would not give today. */
export function describeReason(reason: Action | undefined, standing: Standing): AllowanceWording {
  if (reason === undefined) {
    return { title: 'See further, log more', detail: 'Your daily scores and the meal log are always free.' };
  }
  if (typeof reason === 'number') {
    return {
      title: `The ${reason}-day window needs Pro`,
      detail: `The free plan shows the last ${LIMITS.free.longestWindow} days.`,
    };
  }
  if (typeof reason === 'object') {
    return {
      title: `${formatDay(reason.date, standing.today)} needs Pro`,
      detail: `The free plan opens the last ${LIMITS.free.longestWindow} days, and Pro the last ${LIMITS.pro.longestWindow}.`,
    };
  }
  if (reason === 'proTrends') {
    return {
      title: 'Advanced trends need Pro',
      detail: 'See your usual range, what has really changed, and what goes with better recovery.',
    };
  }
  if (reason === 'autoScan') {
    return { title: 'Auto-scan needs Pro', detail: 'It finds meals among your new photos, ready to review.' };
  }

  const now = describeAllowance(permissionFor(reason, standing), standing.today);
  const withPro = permissionFor(reason, { ...standing, tier: 'pro' });
  const gain = !withPro.isAllowed
    ? `With Pro: ${describeAllowance(withPro, standing.today).title.replace(/^./, (letter) => letter.toLowerCase())}.`
    : reason === 'photo'
      ? `With Pro you have ${withPro.quota?.left} more today.`
      : 'With Pro you can have one now.';
  return { title: now.title, detail: `${now.detail} ${gain}` };
}
