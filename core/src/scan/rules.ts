import { DAY_MS, HOUR_MS, type Instant } from '../time';

export const SCAN = {
  hoursBetweenRuns: 6,
  photosPerRun: 10,
  /** A photo that cannot be read, or that the server turns down, is then left out so that it holds up no others. */
  triesPerPhoto: 3,
  /** Photos reach the library late: from iCloud, from another person, or when limited access is widened. */
  lookBackDays: 7,
} as const;

export interface ScanCandidate {
  assetId: string;
  takenAt: Instant;
  verdict: 'food' | 'not_food' | 'pending';
  dismissed: boolean;
}

export interface ScanProgress {
  /** When the switch went on, or the last pause ended. */
  switchedOnAt: Instant;
  /** When the library was last searched for new photos. */
  searchedAt: Instant;
  /** The end of the subscription as it was last seen, or `PAUSED`. */
  allowedUntil: Instant;
}

export const PAUSED = 0;

const INTERVAL_MS = SCAN.hoursBetweenRuns * HOUR_MS;

/**
 * When the next run may start, or null if it may now. A last run that lies far ahead comes from a wrong clock,
 * and must not stop auto-scan until that time.
 */
export const nextScanAt = (lastScanAt: Instant | null, now: Instant): Instant | null =>
  lastScanAt === null || Math.abs(now - lastScanAt) >= INTERVAL_MS ? null : lastScanAt + INTERVAL_MS;

/** Where a search for new photos starts. Whatever the clock does, it is never before the switch went on. */
export const searchStart = ({ switchedOnAt, searchedAt }: ScanProgress, now: Instant): Instant =>
  Math.max(switchedOnAt, Math.min(searchedAt, now) - SCAN.lookBackDays * DAY_MS);

export const progressFrom = (now: Instant, allowedUntil: Instant): ScanProgress => ({
  switchedOnAt: now,
  searchedAt: now,
  allowedUntil,
});

/**
 * After a pause the search starts afresh, so that no photo from the pause is sent. So it does where the
 * subscription's end has passed unseen: billing does not say whether it was renewed at once or weeks later.
 */
export const followPause = (progress: ScanProgress, allowedUntil: Instant, now: Instant): ScanProgress =>
  progress.allowedUntil <= now ? progressFrom(now, allowedUntil) : { ...progress, allowedUntil };
