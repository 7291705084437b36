import type { Action } from '@health-trends/core/plan';

export type PlanRoutes = {
  Settings: undefined;
  Targets: undefined;
  About: undefined;
  /** `reason` is the lock that the user met. */
  Paywall: { reason: Action } | undefined;
};
