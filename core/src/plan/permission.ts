import type { Tier, WindowDays } from '../model';
import { addDays, type LocalDate } from '../time';
import { LIMITS, PHOTOS_KEPT_FOR_USER, allowedWindow, firstOpenDate } from './limits';
import { lastReportAsOf, type Counter, type Usage } from './usage';

export type MeteredAction = 'photo' | 'autoScan' | 'report';

/** Whatever a tier can limit. A number stands for the window of that many days, and a date for opening that day. */
export type Action = MeteredAction | 'proTrends' | WindowDays | { date: LocalDate };

export const COUNTER_OF: Record<MeteredAction, Counter> = {
  photo: 'photos',
  autoScan: 'photos',
  report: 'reports',
};

export interface Standing {
  tier: Tier;
  usage: Usage;
  today: LocalDate;
}

export interface Quota {
  limit: number;
  left: number;
  /** The date at whose first instant uses come back. For an unused report: if it were made today. */
  renewsOn: LocalDate;
}

export interface Permission {
  action: Action;
  tier: Tier;
  isAllowed: boolean;
  /** Why not. `keptForUser` stops only auto-scan, and `outOfRange` is a day that no tier opens. */
  refusal: 'needsPro' | 'usedUp' | 'keptForUser' | 'outOfRange' | null;
  /** Null where uses are not counted, so that waiting changes nothing. */
  quota: Quota | null;
}

function firstDateUnder(limit: number, uses: Usage[Counter], from: LocalDate): LocalDate {
  let date = from;
  while ((uses[date] ?? 0) >= limit) date = addDays(date, 1);
  return date;
}

function photoQuota(limit: number, { usage, today }: Standing): Quota {
  return {
    limit,
    left: Math.max(0, limit - (usage.photos[today] ?? 0)),
    renewsOn: firstDateUnder(limit, usage.photos, addDays(today, 1)),
  };
}

function reportQuota({ tier, usage, today }: Standing): Quota {
  const dueAfter = (date: LocalDate) => addDays(date, LIMITS[tier].reportPeriodDays);
  const last = lastReportAsOf(usage, today);
  const next = firstDateUnder(
    1,
    usage.reports,
    last !== null && dueAfter(last) > today ? dueAfter(last) : today,
  );
  return next === today
    ? { limit: 1, left: 1, renewsOn: firstDateUnder(1, usage.reports, dueAfter(today)) }
    : { limit: 1, left: 0, renewsOn: next };
}

/** May this be done now? If not, why, and from when? */
export function permissionFor(action: Action, standing: Standing): Permission {
  const { tier, today } = standing;
  const limits = LIMITS[tier];
  const answer = (refusal: Permission['refusal'], quota: Quota | null): Permission => ({
    action,
    tier,
    isAllowed: refusal === null,
    refusal,
    quota,
  });
  const included = (isIncluded: boolean) => answer(isIncluded ? null : 'needsPro', null);
  const counted = (quota: Quota, refusal: Permission['refusal'] = 'usedUp') =>
    answer(quota.left > 0 ? null : refusal, quota);

  if (typeof action === 'object') {
    const opensFor = (asked: Tier) => action.date >= firstOpenDate(asked, today) && action.date <= today;
    return opensFor('pro') ? included(opensFor(tier)) : answer('outOfRange', null);
  }

  switch (action) {
    case 'photo':
      return counted(photoQuota(limits.photosPerDay, standing));
    case 'report':
      return counted(reportQuota(standing));
    case 'autoScan':
      if (!limits.autoScan) return included(false);
      return counted(
        photoQuota(limits.photosPerDay - PHOTOS_KEPT_FOR_USER, standing),
        photoQuota(limits.photosPerDay, standing).left > 0 ? 'keptForUser' : 'usedUp',
      );
    case 'proTrends':
      return included(limits.proTrends);
    default:
      return included(allowedWindow(action, tier) === action);
  }
}
