import type { Action } from '@health-trends/core/plan';

export type PlanRoutes = {
  Settings: undefined;
  /** `reason` is the lock that the user met. */
  Paywall: { reason: Action } | undefined;
};
