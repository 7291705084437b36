import type { Tier, UploadKind, WindowDays } from '@health-trends/core/model';
import {
  COUNTER_OF,
  permissionFor,
  type MeteredAction,
  type Permission,
  type Standing,
} from '@health-trends/core/plan';
import type { Database, Sql } from '@/data/database';
import { addUse } from '@/data/plan.repo';
import type { Context } from './context';
import { changePlan, currentStanding } from './plan.service';

export type MeteredCall = 'photo' | 'autoScan' | { report: WindowDays };

const MESSAGES = {
  needsPro: 'This needs Pro.',
  usedUp: 'You have reached your plan’s limit for now.',
  keptForUser: 'Today’s last analyses are kept for photos that you choose.',
  outOfRange: 'That day lies outside every plan’s window.',
  needsConsent: 'Nothing is sent until you agree to it.',
  busy: 'The last request is still running.',
} as const;

/** Nothing was sent and nothing was charged. The message is fit to show. */
export class BlockedError extends Error {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    /** The plan's answer, where it was the plan that refused. */
    readonly permission: Permission | null = null,
  ) {
    super(MESSAGES[reason]);
    this.name = 'BlockedError';
  }
}

const UPLOAD_OF: Record<MeteredAction, UploadKind> = {
  photo: 'mealPhoto',
  autoScan: 'autoScan',
  report: 'report',
};

/** Each promise resolves when that request has ended, however it ended. */
type Flights = Partial<Record<MeteredAction, Promise<unknown>>>;

const flightsByDatabase = new WeakMap<Database, Flights>();

function demand(permission: Permission): void {
  if (permission.refusal) throw new BlockedError(permission.refusal, permission);
}

/**
 * A photo and a scan draw on one quota. The scan gives way to a photo that is under way. A photo
 * runs beside a scan, and waits for it only where the two would compete for the day's last use.
 */
async function standingInTurn(context: Context, action: MeteredAction, earlier: Flights): Promise<Standing> {
  if (action === 'autoScan') await earlier.photo;
  const standing = await currentStanding(context);
  if (action !== 'photo' || !earlier.autoScan || permissionFor(action, standing).quota?.left !== 1)
    return standing;
  await earlier.autoScan;
  return currentStanding(context);
}

/**
 * The one way to make a call that a tier limits. Throws a BlockedError before `request` runs where
 * the tier, the quota or the user's consent forbids it, or a request of the kind is under way.
 * `request` rejects unless the answer is valid, which costs nothing. `keep` stores the answer in
 * the same transaction as its charge.
 */
export async function withAllowance<Result>(
  context: Context,
  call: MeteredCall,
  request: (tier: Tier) => Promise<Result>,
  keep: (sql: Sql, result: Result) => Promise<void>,
): Promise<Result> {
  const action = typeof call === 'string' ? call : 'report';
  const flights = flightsByDatabase.get(context.db) ?? {};
  if (flights[action]) throw new BlockedError('busy');

  async function run(): Promise<Result> {
    const standing = await standingInTurn(context, action, flights);
    demand(permissionFor(action, standing));
    if (typeof call !== 'string') demand(permissionFor(call.report, standing));
    if (!context.settings().consents[UPLOAD_OF[action]]) throw new BlockedError('needsConsent');

    const result = await request(standing.tier);
    await changePlan(context, async (sql) => {
      await keep(sql, result);
      // The date that allowed it pays for it, also where the answer comes after midnight.
      await addUse(sql, COUNTER_OF[action], standing.today);
    });
    return result;
  }

  const setFlight = (flight?: Promise<unknown>) =>
    flightsByDatabase.set(context.db, { ...flightsByDatabase.get(context.db), [action]: flight });
  const running = run().finally(() => setFlight());
  setFlight(running.catch(() => undefined));
  return running;
}
