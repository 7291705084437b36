import type { UploadKind, WindowDays } from '@health-trends/core/model';
import { permissionFor, tierOf } from '@health-trends/core/plan';
import assert from 'node:assert/strict';
import { setImmediate as quiet } from 'node:timers/promises';
import { BlockedError, withAllowance } from '@/services/allowance.service';
import { beginErase, finishErase } from '@/services/erase.service';
import { purchase, readPlan, verifyEntitlement } from '@/services/plan.service';
import type { Retirable } from '@/services/retirable';
import { Oracle, dayOf, type Kind, type Plan } from './oracle';
import type { World } from './world';

export type Ending = 'valid' | 'failed' | 'unstorable';

interface Flight {
  id: number;
  kind: Kind;
  day: number;
  runtime: Retirable;
  end(ending: Ending): void;
}

const KINDS: Kind[] = ['photo', 'autoScan', 'report'];
const CONSENT: Record<Kind, UploadKind> = { photo: 'mealPhoto', autoScan: 'autoScan', report: 'report' };

/** Drives the real services, and holds each thing that they do against the oracle. */
export class History {
  readonly oracle = new Oracle();
  /** Requests that reached the network and have no answer yet. */
  private flights: Flight[] = [];
  private begun = new Set<Kind>();
  private promised = new Map<string, number>();
  private faults: unknown[] = [];
  private nextId = 1;
  isClockHonest = true;

  constructor(
    private readonly world: World,
    private runtime: Retirable,
    private readonly see: (event: string) => void,
  ) {
    world.onAnswerStored = (paidUntil) => this.oracle.noteCheck(paidUntil, world.now);
  }

  private watch(check: () => void) {
    try {
      check();
    } catch (fault) {
      this.faults.push(fault);
    }
  }

  private planNow(): Plan {
    const { world, oracle } = this;
    const plan = oracle.planAt(world.now);
    if (world.isStoreUp && oracle.belief.isPro) {
      assert.ok(
        plan === 'pro' && oracle.belief.until > world.now,
        'acted on a stale entitlement without checking',
      );
    }
    return plan;
  }

  private checkSent(kind: Kind, days: WindowDays, plan: Plan) {
    const day = this.world.today();
    assert.equal(plan, this.planNow());
    const rivals = this.flights.filter(
      (it) => it.runtime === this.runtime && it.day === day && (it.kind === 'report') === (kind === 'report'),
    );
    assert.ok(!rivals.some((it) => it.kind === kind), 'two requests of a kind in flight');
    assert.ok(this.oracle.left(kind, plan, day) > 0, 'a network call when blocked');
    assert.ok(
      kind === 'report' || this.oracle.left('photo', plan, day) > rivals.length,
      'two calls for the last use',
    );
    assert.ok(kind !== 'report' || days === 7 || plan === 'pro', 'a Pro window on the free plan');
    assert.ok(this.world.settings.consents[CONSENT[kind]], 'a network call without consent');
    if (rivals.length > 0) this.see('photo beside a scan');
  }

  private checkRefused(kind: Kind, days: WindowDays, { reason }: BlockedError) {
    const [plan, day] = [this.planNow(), this.world.today()];
    const isUsedUp = this.oracle.left(kind, plan, day) === 0;
    const isJustified = {
      busy: false,
      needsPro: plan === 'free' && (kind === 'autoScan' || (kind === 'report' && days > 7)),
      needsConsent: !this.world.settings.consents[CONSENT[kind]],
      usedUp: isUsedUp,
      outOfRange: false,
      keptForUser: isUsedUp && this.oracle.left('photo', plan, day) > 0,
    }[reason];
    assert.ok(isJustified, `${kind} wrongly refused as ${reason}`);
    this.see(`${plan} ${kind} ${reason}`);
  }

  start(kind: Kind, days: WindowDays) {
    const { runtime, begun } = this;
    const id = this.nextId++;
    const isRepeat = begun.has(kind);
    begun.add(kind);
    const request = (plan: Plan) =>
      new Promise<Ending>((resolve, reject) => {
        this.watch(() =>
          assert.ok(!isRepeat && runtime === this.runtime, 'a double tap or erased work was sent'),
        );
        this.watch(() => this.checkSent(kind, days, plan));
        const end = (ending: Ending) =>
          ending === 'failed' ? reject(new Error('No answer')) : resolve(ending);
        this.flights.push({ id, kind, day: this.world.today(), runtime, end });
      });
    void withAllowance(
      runtime.context,
      kind === 'report' ? { report: days } : kind,
      request,
      async (sql, ending) => {
        await sql.runAsync('INSERT INTO answers VALUES (?)', [id]);
        if (ending === 'unstorable') throw new Error('Disk full');
      },
    )
      .catch((error: unknown) => {
        if (!(error instanceof BlockedError)) return;
        if (isRepeat && error.reason === 'busy') this.see('double tap');
        else this.watch(() => this.checkRefused(kind, days, error));
      })
      .then(() => isRepeat || begun.delete(kind));
  }

  /** Ends one of the requests in flight, if there is any. */
  async end(choice: number, ending: Ending) {
    const [flight] = this.flights.splice(choice % this.flights.length, 1);
    if (!flight) return;
    const isStored = () =>
      this.world.rows('SELECT id FROM answers').some((row) => JSON.stringify(row) === `{"id":${flight.id}}`);
    // The oracle hears at the commit, since a request that waited for this one starts right after it.
    this.world.onCommit = () => {
      if (!isStored()) return;
      this.world.onCommit = () => {};
      this.oracle.noteUse(flight.kind, flight.day);
      this.promised.clear();
    };
    flight.end(ending);
    await quiet();
    this.world.onCommit = () => {};
    const shouldBeStored = ending === 'valid' && flight.runtime === this.runtime;
    if (this.world.statementsLeft >= 0) assert.equal(isStored(), shouldBeStored);
    if (flight.runtime !== this.runtime) this.see('answer after erase');
    else if (flight.day !== this.world.today()) this.see('answer on another date');
  }

  buy = () => purchase(this.runtime.context, 'pro');

  foreground = () => verifyEntitlement(this.runtime.context);

  async erase() {
    await beginErase(await this.runtime.retire(), false);
  }

  async launch(wasKilled: boolean) {
    const { world } = this;
    Object.assign(world, { statementsLeft: Infinity, unstoredAnswer: null });
    if (wasKilled) this.flights = [];
    this.begun = new Set();
    this.runtime = await world.open();
    await finishErase(this.runtime.context, async () => {
      world.settings.installId += '.';
      this.see('erase');
    });
    await this.foreground();
  }

  /** What the screens would show, and what the database holds. */
  async checkState() {
    const { world, oracle } = this;
    if (this.faults.length > 0) throw this.faults[0];
    const { entitlement, usage } = await readPlan(this.runtime.context);
    const [day, plan] = [world.today(), oracle.planAt(world.now)];
    const today = this.runtime.context.devices.clock.calendar().dateOf(world.now);
    oracle.noteDay(day);
    assert.equal(tierOf(entitlement, world.now), plan);
    if (oracle.belief.isPro && !world.isStoreUp) this.see(`unverified ${plan}`);

    for (const kind of KINDS) {
      const { quota, isAllowed } = permissionFor(kind, { tier: plan, usage, today });
      assert.equal(quota?.left ?? 0, oracle.left(kind, plan, day));
      assert.equal(isAllowed, oracle.left(kind, plan, day) > 0);
      const promisedDay = this.promised.get(plan + kind) ?? Infinity;
      if (day === promisedDay || (day > promisedDay && this.isClockHonest)) {
        assert.ok(isAllowed, 'locked out past the stated time');
        this.see('came back as stated');
      }
      if (isAllowed || !quota) continue;
      assert.equal(dayOf(quota.renewsOn), oracle.comesBackOn(kind, plan, day));
      this.promised.set(plan + kind, dayOf(quota.renewsOn));
    }
    const charges = world.rows('SELECT total(count) AS charges FROM plan_uses');
    assert.equal(
      JSON.stringify(charges),
      `[{"charges":${oracle.ledger.length}}]`,
      'charges and results differ',
    );
  }
}
