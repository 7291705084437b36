import {
  isCheckDue,
  lastReportAsOf,
  tierOf,
  verifiedEntitlement,
  type Entitlement,
  type Standing,
  type Subscription,
  type Usage,
} from '@health-trends/core/plan';
import type { Sql } from '@/data/database';
import { readEntitlement, readUsage, writeEntitlement, writeLastReportOn } from '@/data/plan.repo';
import type { Context } from './context';

export interface Plan {
  entitlement: Entitlement;
  usage: Usage;
}

export type PurchaseResult = 'pro' | 'cancelled' | 'nothingFound';

const listeners = new Set<(plan: Plan) => void>();

/** The listener hears the stored plan whenever it is read or changed, whichever service did so. */
export const onPlan = (listener: (plan: Plan) => void): void => void listeners.add(listener);

const todayOf = ({ devices: { clock } }: Context) => clock.calendar().dateOf(clock.now());

function announce(plan: Plan): Plan {
  listeners.forEach((listener) => listener(plan));
  return plan;
}

async function storedPlan(context: Context, sql: Sql): Promise<Plan> {
  return { entitlement: await readEntitlement(sql), usage: await readUsage(sql, todayOf(context)) };
}

/** Makes the change in one transaction, and announces the plan that results. */
export async function changePlan(context: Context, change: (sql: Sql) => Promise<void>): Promise<Plan> {
  const plan = await context.db.write(async (sql) => {
    await change(sql);
    return storedPlan(context, sql);
  });
  return announce(plan);
}

export async function readPlan(context: Context): Promise<Plan> {
  const plan = announce(await context.db.read((sql) => storedPlan(context, sql)));
  if (lastReportAsOf(plan.usage, todayOf(context)) === plan.usage.lastReportOn) return plan;
  // The rules treat a future date as today's anyway, so a full disk need not stop the launch.
  return changePlan(context, async (sql) => {
    const today = todayOf(context);
    await writeLastReportOn(sql, lastReportAsOf(await readUsage(sql, today), today));
  }).catch(() => plan);
}

const record = (context: Context, subscription: Subscription) =>
  changePlan(context, (sql) =>
    writeEntitlement(sql, verifiedEntitlement(subscription, context.devices.clock.now())),
  );

/** Counts purchases and restores, so that a slow check cannot overwrite their newer answer. */
let purchasesRecorded = 0;

/** Resolves to whether billing answered. Where it did not, the stored entitlement stands. */
export async function verifyEntitlement(context: Context): Promise<boolean> {
  const purchasesBefore = purchasesRecorded;
  const subscription = await context.devices.billing.getEntitlement().catch(() => null);
  if (subscription && purchasesRecorded === purchasesBefore) await record(context, subscription);
  return subscription !== null;
}

async function recordPurchase(context: Context, subscription: Subscription): Promise<PurchaseResult> {
  purchasesRecorded += 1;
  return (await record(context, subscription)).entitlement.isPro ? 'pro' : 'nothingFound';
}

export async function purchase(context: Context, productId: string): Promise<PurchaseResult> {
  const subscription = await context.devices.billing.purchase(productId);
  return subscription ? recordPurchase(context, subscription) : 'cancelled';
}

export const restore = async (context: Context): Promise<PurchaseResult> =>
  recordPurchase(context, await context.devices.billing.restore());

/** The tier and the uses at this moment, from storage and never from what a screen last saw. */
export async function currentStanding(context: Context): Promise<Standing> {
  const { clock } = context.devices;
  let plan = await readPlan(context);
  if (isCheckDue(plan.entitlement, clock.now())) {
    await verifyEntitlement(context);
    // Also after a failed check: uses may have been charged while it ran.
    plan = await readPlan(context);
  }
  return { tier: tierOf(plan.entitlement, clock.now()), usage: plan.usage, today: todayOf(context) };
}
