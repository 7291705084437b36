import type { Action } from '@health-trends/core/plan';

export type PlanRoutes = {
  /** `reason` is the lock that the user met. */
  Paywall: { reason: Action } | undefined;
};
