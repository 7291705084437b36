import type { Tier } from '@health-trends/core/model';
import {
  NO_ENTITLEMENT,
  NO_USAGE,
  isCheckDue,
  lastReportAsOf,
  permissionFor,
  tierOf,
  type Action,
  type Permission,
} from '@health-trends/core/plan';
import { useMemo } from 'react';
import { onPlan, readPlan, verifyEntitlement, type Plan } from '@/services/plan.service';
import { useClock } from './clock.store';
import { createStore } from './createStore';
import { context } from './runtime';

export const usePlan = createStore<Plan & { tier: Tier; didCheckFail: boolean }>({
  entitlement: NO_ENTITLEMENT,
  usage: NO_USAGE,
  tier: 'free',
  didCheckFail: false,
});

export const useTier = (): Tier => usePlan((state) => state.tier);

/** Uses count by the phone's date, as services charge them. After a flight back over midnight, Today's is ahead. */
const dateFor = (action: Action, { today, phoneDate }: ReturnType<typeof useClock.getState>) =>
  typeof action === 'object' ? today : phoneDate;

/** Follows every use, purchase and expiry, and turns over at midnight. */
export function usePermission(action: Action): Permission {
  const tier = useTier();
  const usage = usePlan((state) => state.usage);
  const today = useClock((clock) => dateFor(action, clock));
  return useMemo(() => permissionFor(action, { tier, usage, today }), [action, tier, usage, today]);
}

/** `usePermission` for code outside a component. */
export function permissionNow(action: Action): Permission {
  const { tier, usage } = usePlan.getState();
  return permissionFor(action, { tier, usage, today: dateFor(action, useClock.getState()) });
}

export async function loadPlan(): Promise<void> {
  await readPlan(context());
}

export async function verifyPlan(): Promise<void> {
  await loadPlan();
  usePlan.setState({ didCheckFail: !(await verifyEntitlement(context())) });
}

onPlan((plan) =>
  usePlan.setState(({ entitlement, didCheckFail }) => ({
    ...plan,
    tier: tierOf(plan.entitlement, context().devices.clock.now()),
    didCheckFail: didCheckFail && plan.entitlement.lastVerifiedAt === entitlement.lastVerifiedAt,
  })),
);

useClock.subscribe(({ now, phoneDate }, before) => {
  // The clock stands at zero before the launch, when nothing is loaded.
  if (now === 0 || before.now === 0) return;
  const { entitlement, usage } = usePlan.getState();
  // What fails here is tried again in a minute, and services read the plan for themselves.
  if (isCheckDue(entitlement, now)) verifyPlan().catch(() => undefined);
  else if (phoneDate !== before.phoneDate || lastReportAsOf(usage, phoneDate) !== usage.lastReportOn)
    loadPlan().catch(() => undefined);
});
