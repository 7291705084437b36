import { HOUR_MS } from '../time';
import {
  NO_USAGE,
  SERVER_CEILINGS,
  allowedWindow,
  isCheckDue,
  permissionFor,
  tierOf,
  verifiedEntitlement,
  type Action,
  type Usage,
} from '.';

const ask = (action: Action, tier: 'free' | 'pro', usage: Partial<Usage> = {}, today = '2026-05-12') =>
  permissionFor(action, { tier, usage: { ...NO_USAGE, ...usage }, today });

test('the server’s ceilings follow from Pro’s limits', () => {
  expect(SERVER_CEILINGS).toEqual({ photos: 100, reports: 5, windowHours: 24 });
});

test.each([30, 90, 'proTrends', 'autoScan'] as const)('%s needs Pro, and waiting does not help', (action) => {
  expect(ask(action, 'free')).toMatchObject({ isAllowed: false, refusal: 'needsPro', quota: null });
  expect(ask(action, 'pro').isAllowed).toBe(true);
});

test('a window chosen while Pro shrinks on the free plan', () => {
  expect([allowedWindow(90, 'free'), allowedWindow(7, 'free'), allowedWindow(30, 'pro')]).toEqual([7, 7, 30]);
});

test.each([
  ['photo', 'free', 2, 1, null],
  ['photo', 'free', 3, 0, 'usedUp'],
  ['photo', 'free', 20, 0, 'usedUp'],
  ['photo', 'pro', 29, 1, null],
  ['photo', 'pro', 30, 0, 'usedUp'],
  ['autoScan', 'pro', 24, 1, null],
  ['autoScan', 'pro', 25, 0, 'keptForUser'],
  ['autoScan', 'pro', 30, 0, 'usedUp'],
] as const)('%s on %s after %i analyses leaves %i', (action, tier, used, left, refusal) => {
  expect(ask(action, tier, { photos: { '2026-05-12': used } })).toMatchObject({
    refusal,
    quota: { left, renewsOn: '2026-05-13' },
  });
});

test.each([
  ['free', '2026-05-05', 1, '2026-05-19'],
  ['free', '2026-05-06', 0, '2026-05-13'],
  ['free', '2030-01-01', 0, '2026-05-19'],
  ['pro', '2026-05-11', 1, '2026-05-13'],
  ['pro', '2026-05-12', 0, '2026-05-13'],
] as const)('on %s, a report on %s leaves %i until %s', (tier, lastReportOn, left, renewsOn) => {
  expect(ask('report', tier, { lastReportOn }).quota).toEqual({ limit: 1, left, renewsOn });
});

test('after a flight back over midnight, the date that is already spent is not promised', () => {
  const usage = {
    photos: { '2026-05-12': 3, '2026-05-13': 3 },
    reports: { '2026-05-13': 1 },
    lastReportOn: '2026-05-13',
  };
  expect(ask('photo', 'free', usage).quota?.renewsOn).toBe('2026-05-14');
  expect(ask('report', 'pro', usage).quota?.renewsOn).toBe('2026-05-14');
});

describe('the entitlement', () => {
  const subscription = { isPro: true, productId: 'pro.monthly', expiresAt: HOUR_MS };
  const checked = verifiedEntitlement(subscription, 0);

  test('holds through 72 hours without a check, and not after a check from over 24 hours ahead', () => {
    const times = [72 * HOUR_MS, 72 * HOUR_MS + 1, -24 * HOUR_MS, -24 * HOUR_MS - 1];
    expect(times.map((now) => tierOf(checked, now))).toEqual(['pro', 'free', 'pro', 'free']);
  });

  test('is checked again at its expiry, and a check that finds it expired is final', () => {
    expect([isCheckDue(checked, HOUR_MS - 1), isCheckDue(checked, HOUR_MS)]).toEqual([false, true]);
    expect(tierOf(verifiedEntitlement(subscription, HOUR_MS), HOUR_MS)).toBe('free');
  });
});

test.each([
  ['free', '2026-05-06', null],
  ['free', '2026-05-05', 'needsPro'],
  ['free', '2026-02-11', 'outOfRange'],
  ['pro', '2026-02-12', null],
  ['pro', '2026-02-11', 'outOfRange'],
  ['pro', '2026-05-13', 'outOfRange'],
])('on %s, opening %s on 12 May is refused as %s', (tier, date, refusal) => {
  expect(permissionFor({ date }, { tier, usage: NO_USAGE, today: '2026-05-12' }).refusal).toBe(refusal);
});
