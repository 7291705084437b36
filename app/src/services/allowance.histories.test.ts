import { WINDOWS } from '@health-trends/core/model';
import { addDays } from '@health-trends/core/time';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { setImmediate as quiet } from 'node:timers/promises';
import { History } from '../../testing/plan/history';
import { HOUR } from '../../testing/plan/oracle';
import { createWorld, type World } from '../../testing/plan/world';

// A killed process would take its failing statements for a damaged cache, and live on while it deletes the file.
jest.mock('expo-sqlite', () => ({
  ...jest.requireActual('../../testing/sqlite'),
  deleteDatabaseAsync: async () => undefined,
}));

const HISTORIES = Number(process.env.PLAN_HISTORIES ?? 10_000);
const STEPS = 20;

/** Each is shortly before a change of clocks in one of the zones, or a new year. */
const STARTS = ['2026-03-28', '2026-04-04', '2026-09-05', '2026-10-03', '2026-10-24', '2026-12-31'];
const KINDS = ['photo', 'photo', 'autoScan', 'report'] as const;
const ENDINGS = ['valid', 'valid', 'valid', 'valid', 'failed', 'unstorable'] as const;

type Pick = <Item>(items: readonly Item[]) => Item;
type Step = (history: History, world: World, pick: Pick) => unknown;

const start: Step = (history, _, pick) => history.start(pick(KINDS), pick([7, ...WINDOWS]));
const answer: Step = (history, _, pick) => history.end(pick([0, 1, 2]), pick(ENDINGS));

/** Each kind of step, with how often it comes. */
const STEP_KINDS: Record<string, [number, Step]> = {
  start: [5, start],
  answer: [6, answer],
  use: [5, async (...given) => (start(...given), await quiet(), answer(...given))],
  doubleTap: [
    1,
    (history, _, pick) =>
      Array(2)
        .fill(pick(KINDS))
        .forEach((kind) => history.start(kind, 7)),
  ],
  scanAndPhoto: [2, (history) => (history.start('autoScan', 7), history.start('photo', 7))],
  wait: [
    2,
    (_, world, pick) => (world.now += pick([0.01, 1, 5, 23, 24, 25, 72, 72.01, 6 * 24, 7 * 24]) * HOUR),
  ],
  midnight: [
    2,
    (_, world, pick) => {
      const calendar = world.calendar();
      world.now = calendar.startOf(addDays(calendar.dateOf(world.now), 1)) - pick([0, 1]);
    },
  ],
  travel: [1, (_, world, pick) => (world.zone = pick([0, 1, 2, 3]))],
  setClock: [
    1,
    (history, world, pick) => {
      history.isClockHonest = false;
      world.now += pick([-365 * 24, -7 * 24, -25, -24, -3, 24, 7 * 24, 365 * 24]) * HOUR;
    },
  ],
  upgrade: [
    1,
    (history, world, pick) => ((world.paidUntil = world.now + pick([2, 720]) * HOUR), history.buy()),
  ],
  expireOrRenew: [1, (_, world, pick) => (world.paidUntil &&= world.now + pick([0, 720]) * HOUR)],
  storeOutage: [1, (_, world) => (world.isStoreUp = !world.isStoreUp)],
  foreground: [1, (history) => history.foreground()],
  consent: [
    1,
    (_, { settings }, pick) => {
      const isGiven = () => pick([true, true, true, false]);
      settings.consents = { mealPhoto: isGiven(), autoScan: isGiven(), report: isGiven() };
    },
  ],
  deleteAll: [1, (history) => history.erase()],
};

const WEIGHTED_STEPS = Object.entries(STEP_KINDS).flatMap(([name, [weight, take]]) =>
  Array.from({ length: weight }, () => ({ name, take })),
);

/** A linear congruential generator, so that one number replays a whole history. */
function picker(seed: number): Pick {
  let state = seed;
  return (items) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    const item = items[Math.floor((state / 2 ** 32) * items.length)];
    assert.ok(item !== undefined);
    return item;
  };
}

async function live(world: World, seed: number, see: (event: string) => void) {
  const pick = picker(seed);
  Object.assign(world, { statementsLeft: Infinity, isStoreUp: true, zone: pick([0, 1, 2, 3]) });
  world.now = Date.parse(pick(STARTS)) + pick([0, 7, 15, 21]) * HOUR;
  world.paidUntil = pick([0, world.now + pick([30, 720]) * HOUR]);
  world.settings.consents = { mealPhoto: true, autoScan: true, report: true };
  const history = new History(world, await world.open(), see);

  // Most histories begin near a limit, which twenty steps would seldom reach.
  const used = pick(world.paidUntil ? [0, 2, 23, 24, 24, 29] : [0, 1, 2]);
  const today = world.calendar().dateOf(world.now);
  world.run(`DELETE FROM answers; DELETE FROM plan_values; DELETE FROM plan_uses;
    INSERT INTO plan_uses VALUES ('${today}', 'photos', ${used})`);
  for (let use = 0; use < used; use++) history.oracle.noteUse('photo', world.today());
  await history.foreground();

  for (let step = 0; step < STEPS; step++) {
    const { name, take } = pick(WEIGHTED_STEPS);
    const killAt = pick([0, 0, 0, 0, 0, 0, 0, 1]) ? pick([...Array(14).keys()]) : Infinity;
    world.statementsLeft = killAt;
    await Promise.resolve(take(history, world, pick)).catch((error) => {
      if (!/Killed|store is down/.test(error.message)) throw error;
    });
    await quiet();
    if (world.statementsLeft < 0) see(`kill in ${name}`);
    if (killAt < Infinity || name === 'deleteAll') await history.launch(killAt < Infinity);
    await history.checkState();
  }
}

test(`the limits are exact and fair in ${HISTORIES} random histories`, async () => {
  const world = await createWorld();
  const seen = new Set<string>();
  const see = (event: string) => void seen.add(event);
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat()), (seed) => live(world, seed, see)),
    { numRuns: HISTORIES, seed: 5, endOnFailure: true },
  );

  // The histories must really meet what they are meant to try.
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...['free photo usedUp', 'pro photo usedUp', 'free report usedUp', 'pro report usedUp'],
      ...[
        'free autoScan needsPro',
        'free report needsPro',
        'pro autoScan keptForUser',
        'free photo needsConsent',
      ],
      ...['double tap', 'photo beside a scan', 'answer on another date', 'came back as stated'],
      ...['unverified pro', 'unverified free', 'erase', 'answer after erase'],
      ...['kill in start', 'kill in answer', 'kill in upgrade', 'kill in foreground', 'kill in deleteAll'],
    ]),
  );
}, 600_000);
