import type { Tier, WindowDays } from '../model';
import { addDays, type LocalDate } from '../time';

export interface Limits {
  photosPerDay: number;
  /** One report is allowed in this many days. */
  reportPeriodDays: number;
  longestWindow: WindowDays;
  autoScan: boolean;
  proTrends: boolean;
}

export const LIMITS: Record<Tier, Limits> = {
  free: { photosPerDay: 3, reportPeriodDays: 7, longestWindow: 7, autoScan: false, proTrends: false },
  pro: { photosPerDay: 30, reportPeriodDays: 1, longestWindow: 90, autoScan: true, proTrends: true },
};

/** Auto-scan leaves this many of the day's analyses for photos that the user chooses. */
export const PHOTOS_KEPT_FOR_USER = 5;

/** A clock change or a flight east makes the middle date short. */
const DATES_IN_24_HOURS = 3;
/** Room for travel, and for answers that the server counted but the phone never received. */
const SPARE = { photos: 10, reports: 2 };

/** The server cannot know the tier, so it holds every install under what Pro could honestly use. */
export const SERVER_CEILINGS = {
  photos: DATES_IN_24_HOURS * LIMITS.pro.photosPerDay + SPARE.photos,
  reports: Math.ceil(DATES_IN_24_HOURS / LIMITS.pro.reportPeriodDays) + SPARE.reports,
  windowHours: 24,
} as const;

/** The chosen window, or the longest that the tier allows. */
export const allowedWindow = (chosen: WindowDays, tier: Tier): WindowDays =>
  chosen <= LIMITS[tier].longestWindow ? chosen : LIMITS[tier].longestWindow;

/** The earliest day that opens: the first of the tier's longest window. */
export const firstOpenDate = (tier: Tier, today: LocalDate): LocalDate =>
  addDays(today, 1 - LIMITS[tier].longestWindow);
