import type { Tier } from '../model';
import { HOUR_MS, type Instant } from '../time';

/** What billing says about the user. */
export interface Subscription {
  isPro: boolean;
  productId: string | null;
  expiresAt: Instant | null;
}

/** The last answer that billing gave, and when. */
export interface Entitlement extends Subscription {
  lastVerifiedAt: Instant;
}

export const NO_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
  lastVerifiedAt: 0,
};

export const GRACE_HOURS = 72;
/** A check dated further ahead was made on a wrong clock, and would stretch the grace without end. */
const CLOCK_TOLERANCE_MS = 24 * HOUR_MS;
const RECHECK_AFTER_MS = 24 * HOUR_MS;

const hasExpired = ({ expiresAt }: Subscription, now: Instant) => expiresAt !== null && expiresAt <= now;

/** A check that succeeds is final: expired means free, with no grace. */
export const verifiedEntitlement = (subscription: Subscription, now: Instant): Entitlement => ({
  isPro: subscription.isPro && !hasExpired(subscription, now),
  productId: subscription.productId,
  expiresAt: subscription.expiresAt,
  lastVerifiedAt: now,
});

/** The last instant at which Pro holds if no check succeeds. */
export const graceEndOf = ({ lastVerifiedAt }: Entitlement): Instant =>
  lastVerifiedAt + GRACE_HOURS * HOUR_MS;

/** Passing `expiresAt` does not end Pro by itself, since only a check can tell whether it was renewed. */
export function tierOf(entitlement: Entitlement, now: Instant): Tier {
  const isVerified = now <= graceEndOf(entitlement) && entitlement.lastVerifiedAt - now <= CLOCK_TOLERANCE_MS;
  return entitlement.isPro && isVerified ? 'pro' : 'free';
}

/** Whether to ask billing again without waiting for the next launch or foreground. */
export const isCheckDue = (entitlement: Entitlement, now: Instant): boolean =>
  entitlement.isPro &&
  (hasExpired(entitlement, now) || Math.abs(now - entitlement.lastVerifiedAt) > RECHECK_AFTER_MS);
