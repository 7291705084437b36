import { randomUUID } from 'node:crypto';
import { SERVER_CEILINGS } from '@health-trends/core/plan';
import { CANNED_NOT_FOOD } from '../../fake';
import { afterTest, countStatuses, refusalOf, serve, times } from '../../testing/helpers';
import { createCeilings } from './ceiling.service';
import { openCounters } from './counters';

const DAY_SECONDS = 24 * 3600;
const REPORTS = SERVER_CEILINGS.reports;

test('both photo routes share one ceiling, "not food" counts, and failures do not', async () => {
  const analyse = jest.fn(async () => CANNED_NOT_FOOD).mockRejectedValueOnce(new Error('Crashed'));
  const server = await serve({ meals: { analyse } });
  const installId = randomUUID();
  expect((await server.analyse({ installId })).status).toBe(500);
  expect((await server.analyse({ installId, photo: 'text' })).status).toBe(400);
  for (let use = 0; use < SERVER_CEILINGS.photos; use += 1) {
    expect((await (use % 2 ? server.analyse : server.classify)({ installId })).status).toBe(200);
  }

  const refused = await server.analyse({ installId: installId.toUpperCase() });
  expect(Number(refused.headers.get('Retry-After')) / DAY_SECONDS).toBeCloseTo(1);
  expect(await refusalOf(refused)).toBe('429 rate_limited');
  expect((await server.report({ installId })).status).toBe(200);
  expect((await server.analyse()).status).toBe(200);
});

test('exactly the ceiling gets through at once', async () => {
  const server = await serve();
  const installId = randomUUID();
  expect(await countStatuses(times(20, () => server.report({ installId })))).toEqual({
    200: REPORTS,
    429: 20 - REPORTS,
  });
});

test.each([
  ['is ignored from a stranger', '', ['203.0.113.1', '203.0.113.2'], 429],
  ['is believed from a named proxy', '127.0.0.1', ['203.0.113.1', '203.0.113.2'], 200],
  [
    'is believed no further than the proxies',
    'loopback',
    ['198.51.100.1, 203.0.113.1', '198.51.100.2, 203.0.113.1'],
    429,
  ],
  ['gains nothing by holding no address', 'loopback', ['one', 'two'], 429],
  ['counts an IPv6 /64 as one', 'loopback', ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2'], 429],
  ['tells IPv6 networks apart', 'loopback', ['2001:db8:0:1::1', '2001:db8:0:2::1'], 200],
  ['reads a mapped IPv4 address as itself', 'loopback', ['::ffff:203.0.113.1', '203.0.113.1'], 429],
])('forwarded-for %s', async (_name, TRUSTED_PROXIES, [first, second], status) => {
  const server = await serve({ env: { ADDRESS_PHOTO_CEILING: '1', TRUSTED_PROXIES } });
  expect((await server.classify({ headers: { 'X-Forwarded-For': first } })).status).toBe(200);
  expect((await server.classify({ headers: { 'X-Forwarded-For': second } })).status).toBe(status);
});

describe('reservations', () => {
  const callerOf = (installId, signal = new AbortController().signal) => ({
    installId,
    address: 'home',
    signal,
  });

  async function setUp(addressCeiling) {
    jest.useFakeTimers();
    afterTest(() => jest.useRealTimers());
    const { counters } = await openCounters(DAY_SECONDS, undefined, () => {});
    const ceilings = createCeilings(counters, { photos: 1, reports: addressCeiling });
    const usesLeft = async (installId) => {
      const outcomes = await Promise.allSettled(
        times(9, () => ceilings.spend('reports', callerOf(installId), async () => {})),
      );
      return outcomes.filter(({ status }) => status === 'fulfilled').length;
    };
    return { ceilings, counters, usesLeft };
  }

  test("refusals of one install do not use up its neighbours' address", async () => {
    const { usesLeft } = await setUp(REPORTS + 2);
    expect([await usesLeft('a'), await usesLeft('b')]).toEqual([REPORTS, 2]);
  });

  test('an address at its ceiling leaves no counter behind for a new ID', async () => {
    const { counters, usesLeft } = await setUp(1);
    expect([await usesLeft('a'), await usesLeft('b')]).toEqual([1, 0]);
    expect(await counters[0].read('reports:install:b')).toBeNull();
  });

  test('an answer that nobody waits for any more costs nothing', async () => {
    const { ceilings, usesLeft } = await setUp(99);
    const phone = new AbortController();
    await expect(
      ceilings.spend('reports', callerOf('a', phone.signal), async () => phone.abort()),
    ).rejects.toThrow();
    expect(await usesLeft('a')).toBe(REPORTS);
  });

  test('a failure that outlasts its window adds nothing to the next', async () => {
    const { ceilings, usesLeft } = await setUp(99);
    const slowFailure = async () => {
      jest.advanceTimersByTime(DAY_SECONDS * 1000 + 1);
      throw new Error('Late');
    };
    await expect(ceilings.spend('reports', callerOf('a'), slowFailure)).rejects.toThrow('Late');
    expect(await usesLeft('a')).toBe(REPORTS);
  });

  test('the allowance is back at the stated time, however often it was asked for meanwhile', async () => {
    const { ceilings, usesLeft } = await setUp(99);
    await usesLeft('a');
    jest.advanceTimersByTime(3600_000);
    const { retryAfterSeconds } = await ceilings
      .spend('reports', callerOf('a'), async () => {})
      .catch((error) => error);
    jest.advanceTimersByTime((retryAfterSeconds - 1) * 1000);
    expect(await usesLeft('a')).toBe(0);
    jest.advanceTimersByTime(1000);
    expect(await usesLeft('a')).toBe(REPORTS);
  });
});
