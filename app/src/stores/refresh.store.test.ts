import { daysOf, sampleHistory, sampleSetOf } from '@health-trends/core/localHealth';
import { rangeEnding } from '@health-trends/core/time';
import fc from 'fast-check';
import {
  TODAY,
  ago,
  dayOn,
  loadHealth,
  open,
  sample,
  state,
  storedRows,
  walks,
} from '../../testing/healthStores';
import { databaseFile } from '../../testing/sqlite';
import { requestHealthAccess } from './access.store';
import { tick } from './clock.store';
import { resetStores } from './createStore';
import { refreshHealth, rereadHealth, stopRefresh } from './refresh.store';

jest.mock('@/App', () => ({}));

afterEach(() => jest.restoreAllMocks());

describe('the first read', () => {
  it('waits for onboarding to ask, then shows recent days before the year is in', async () => {
    const { read, holdRead } = await open(walks(900), { settings: { onboarded: false } });
    await refreshHealth();
    expect(read).not.toHaveBeenCalled();

    const held = holdRead(1);
    await requestHealthAccess();
    const release = await held;
    expect(state()).toMatchObject({ hasRead: true, isRefreshing: true, days: { length: 42 } });
    release();
    await rereadHealth();
    expect(state()).toMatchObject({ isRefreshing: false, failure: null, days: { length: 400 } });
    expect(storedRows()).toBe(400);
  });

  it('is finished by the next refresh when the phone locks halfway', async () => {
    const { health, holdRead } = await open(walks(400));
    const held = holdRead(2);
    const refresh = refreshHealth();
    const release = await held;
    health.set({ isLocked: true });
    release();
    await refresh;
    expect(state()).toMatchObject({ failure: 'locked', days: { length: 217 } });
    health.set({ isLocked: false });
    await refreshHealth();
    expect(state()).toMatchObject({ failure: null, days: { length: 400 } });
  });

  it('joins its slices into the days that one long read gives', async () => {
    const { health, devices } = await open([]);
    const calendar = devices.clock.calendar();
    const samples = sampleHistory('watch', TODAY, devices.clock.now(), calendar, { days: 130 });
    health.set({ samples });
    await refreshHealth();
    expect(state().days.map((day) => day.metrics)).toEqual(daysOf(samples, calendar, state().lastSyncAt));
  });

  it('gives today a row when Health is empty', async () => {
    await open([]);
    await refreshHealth();
    expect(state()).toMatchObject({ hasRead: true, hasWatch: false, days: [{ date: TODAY }] });
  });
});

describe('a later refresh', () => {
  it('reads only the charted days, and keeps the identity of unchanged data', async () => {
    const { read, setNow } = await open(walks(400));
    await refreshHealth();
    const before = state();
    read.mockClear();
    setNow(`${TODAY}T10:00`);
    await refreshHealth();
    expect(read).toHaveBeenCalledTimes(2);
    expect(state().days).toBe(before.days);
    expect(state().cardioCapacity).toBe(before.cardioCapacity);
    expect(state().lastSyncAt).toBeGreaterThan(before.lastSyncAt);
  });

  it('follows late, changed and deleted samples', async () => {
    const { seed } = await open([sample('steps', ago(1), 100), sample('steps', ago(89), 200)]);
    await refreshHealth();
    seed([sample('steps', ago(1), 150), sample('hrv', ago(60), 48)]);
    await refreshHealth();
    expect(dayOn(ago(1)).metrics.steps).toBe(150);
    expect(state().days[0]).toMatchObject({ date: ago(60), metrics: { hrvMs: 48 } });
  });

  it('re-reads the oldest days on a pull-down', async () => {
    const { seed } = await open([sample('steps', ago(300), 100)]);
    await refreshHealth();
    seed([sample('steps', ago(300), 900)]);
    await rereadHealth();
    expect(dayOn(ago(300)).metrics.steps).toBe(900);
  });

  it('follows access that is withdrawn and granted again, through the whole year', async () => {
    const { health } = await open(walks(400));
    await refreshHealth();
    health.set({ deniedReads: ['steps'] });
    await refreshHealth();
    expect(storedRows()).toBe(0);
    health.set({ deniedReads: [] });
    await refreshHealth();
    expect(storedRows()).toBe(400);
  });

  it('keeps the cache when a read fails, also over a restart', async () => {
    const { read } = await open([...walks(10), sample('heartRate', ago(1), 60)]);
    await refreshHealth();
    const { days, lastSyncAt } = state();
    resetStores();
    tick();
    await loadHealth();
    read.mockRejectedValueOnce(new Error('No.'));
    await refreshHealth();
    expect(state()).toMatchObject({ days, lastSyncAt, hasRead: true, hasWatch: true, failure: 'failed' });
  });

  it('replaces a damaged row', async () => {
    await open(walks(3));
    await refreshHealth();
    databaseFile().exec(
      `UPDATE days SET metrics = iif(date = '${TODAY}', '{"date":', '{}') WHERE date > '${ago(2)}'`,
    );
    await loadHealth();
    expect(state().days.map((day) => day.metrics.steps)).toEqual([5000, null, null]);
    await refreshHealth();
    expect(state().days.map((day) => day.metrics.steps)).toEqual([5000, 5000, 5000]);
  });

  it('runs one at a time, and loses no request', async () => {
    const { seed, read, holdRead } = await open([sample('steps', ago(1), 100)]);
    const held = holdRead(0);
    const first = refreshHealth();
    const release = await held;
    seed([sample('steps', ago(1), 700)]);
    const others = [refreshHealth(), refreshHealth()];
    expect(read).toHaveBeenCalledTimes(1);
    release();
    await Promise.all([first, ...others]);
    expect(dayOn(ago(1)).metrics.steps).toBe(700);
    expect(read).toHaveBeenCalledTimes(5 + 2);
  });

  it('stores nothing once stopped', async () => {
    const { holdRead } = await open(walks(400));
    const held = holdRead(0);
    const refresh = refreshHealth();
    const release = await held;
    stopRefresh();
    release();
    await refresh;
    expect(storedRows()).toBe(0);
    expect(state()).toMatchObject({ hasRead: false, isRefreshing: false });
  });

  it('gives what a single read would, after any absence or clock change', async () => {
    const samples = walks(1500, ago(-700)).filter((_, index) => index % 3 === 0);
    const move = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -600, max: 300 }));
    const stepsOf = (days) => days.filter(({ steps }) => steps !== null).map(({ date }) => date);
    await fc.assert(
      fc.asyncProperty(fc.array(move, { minLength: 2, maxLength: 3 }), async (moves) => {
        const { devices, setNow } = await open(samples);
        for (const daysAgo of moves) {
          setNow(`${ago(daysAgo)}T12:00`);
          tick();
          await refreshHealth();
          const { first, last } = rangeEnding(ago(daysAgo), 400);
          const expected = stepsOf(daysOf(sampleSetOf(samples), devices.clock.calendar(), 0));
          expect(stepsOf(state().days.map((day) => day.metrics))).toEqual(
            expected.filter((date) => date >= first && date <= last),
          );
          expect(storedRows()).toBeLessThanOrEqual(134);
        }
      }),
      { seed: 3, numRuns: 4 },
    );
  }, 30_000);
});
