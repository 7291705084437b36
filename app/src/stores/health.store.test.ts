import { daysOf, sampleHistory, sampleSetOf } from '@health-trends/core/localHealth';
import { recoveryStandingOf } from '@health-trends/core/scores';
import { SICK } from '@health-trends/core/tags';
import { HOUR_MS, addDays, datesIn, rangeEnding } from '@health-trends/core/time';
import fc from 'fast-check';
import { createPhone } from '../../testing/phone';
import { databaseFile } from '../../testing/sqlite';
import * as mealsRepo from '@/data/meals.repo';
import { requestHealthAccess } from './access.store';
import { loadChoices, setFoodAppMuted, setWorkoutLeftOut } from './choices.store';
import { tick } from './clock.store';
import { resetStores } from './createStore';
import { setTargets } from './days.store';
import { loadOlderDays, loadRecentDays, reloadLoggedMeals, useHealth } from './health.store';
import { refreshHealth, rereadHealth, stopRefresh } from './refresh.store';
import { setTag } from './tags.store';

jest.mock('@/App', () => ({}));

const TODAY = '2026-05-12';
const ago = (days) => addDays(TODAY, -days);
const state = () => useHealth.getState();
const dayOn = (date) => state().days.find((day) => day.date === date);
const loadHealth = () => loadRecentDays().then(loadOlderDays);
const rounded = (_, value) => (typeof value === 'number' ? value.toFixed(6) : value);
const storedRows = () => databaseFile().prepare('SELECT COUNT(*) FROM days').pluck().get();

function sample(type, date, value) {
  const start = Date.parse(`${date}T20:00Z`);
  return { type, start, end: start + HOUR_MS / 2, value, source: 'watch' };
}
const walks = (days, last = TODAY) =>
  datesIn(rangeEnding(last, days)).map((date) => sample('steps', date, 5000));

async function open(samples, options?) {
  const phone = createPhone(options);
  const { health } = phone.devices;
  const seed = (next) => health.set({ samples: sampleSetOf(next) });
  const realRead = health.read;
  const read = jest.spyOn(health, 'read');
  seed(samples);
  await phone.openContext();
  tick();
  await loadHealth();

  /** Makes the read after `passing` others wait, with its answer in hand, until it is released. */
  function holdRead(passing) {
    for (let count = 0; count < passing; count++) read.mockImplementationOnce(realRead);
    return new Promise<() => void>((onHeld) =>
      read.mockImplementationOnce(async (...args) => {
        const reading = await realRead(...args);
        await new Promise<void>((release) => onHeld(release));
        return reading;
      }),
    );
  }
  return { ...phone, health, seed, read, holdRead };
}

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

describe('what screens get', () => {
  it('has today’s final figures before the older days are loaded', async () => {
    const { health, devices } = await open([]);
    const { clock } = devices;
    health.set({ samples: sampleHistory('watch', TODAY, clock.now(), clock.calendar(), { days: 130 }) });
    await refreshHealth();
    const figures = () => JSON.stringify([dayOn(TODAY), recoveryStandingOf(state().days, TODAY)], rounded);
    const whole = figures();
    await loadRecentDays();
    expect([state().days.length, figures()]).toEqual([77, whole]);
    await loadOlderDays();
    expect(state().days).toHaveLength(130);
  });

  it('knows a VO2max from years ago without holding the years between', async () => {
    const { health } = await open([
      ...walks(5),
      sample('vo2max', '2019-01-01', 38),
      sample('vo2max', '2020-06-01', 41),
    ]);
    await refreshHealth();
    expect(state().cardioCapacity).toEqual({ kind: 'older', latest: { date: '2020-06-01', value: 41 } });
    expect(state().days).toHaveLength(5);
    health.set({ deniedReads: ['vo2max'] });
    await refreshHealth();
    expect(state().cardioCapacity).toEqual({ kind: 'none' });
  });

  it.each([
    [13, true],
    [15, false],
  ])('takes a heart rate from %i days ago as a watch: %p', async (days, hasWatch) => {
    await open([sample('heartRate', ago(days), 60)]);
    await refreshHealth();
    expect(state().hasWatch).toBe(hasWatch);
  });

  it('rescores for logged meals, new targets and a new date, without reading Health', async () => {
    const { read, setNow } = await open([ago(1), TODAY].map((date) => sample('kcal', date, 500)));
    await refreshHealth();
    read.mockClear();
    const logged = { date: ago(1), kcal: 1500, protein: 100, carbs: 0, fat: 0, lastMealMinute: 0 };
    jest.spyOn(mealsRepo, 'loggedDays').mockResolvedValue([logged, { ...logged, date: TODAY }]);
    await reloadLoggedMeals();
    expect(dayOn(ago(1)).derived.nutritionScore).toBe(100);
    setTargets({ kcalTarget: 2000, proteinTarget: 200 });
    expect([ago(1), TODAY].map((date) => dayOn(date).derived.nutritionScore)).toEqual([100, 80]);
    setNow(`${ago(-1)}T00:01`);
    tick();
    expect(state().days.at(-1).date).toBe(ago(-1));
    expect(read).not.toHaveBeenCalled();
  });

  it('keeps yesterday unfinished while Health is locked, and finishes it afterwards', async () => {
    const { health, setNow } = await open(walks(10));
    await refreshHealth();
    health.set({ isLocked: true });
    setNow(`${ago(-1)}T08:00`);
    await refreshHealth();
    expect([dayOn(ago(1)).isUnfinished, dayOn(TODAY).isUnfinished]).toEqual([false, true]);
    health.set({ isLocked: false });
    await refreshHealth();
    expect(dayOn(TODAY).isUnfinished).toBe(false);
  });

  it('follows a workout left out and a food app switched off, also over a restart', async () => {
    const food = (sourceName) => ({ ...sample('kcal', ago(1), 900), source: 'other', sourceName });
    await open([sample('workout', ago(1), 30), food('Cronometer'), food('Yazio')]);
    await refreshHealth();
    const { id } = dayOn(ago(1)).metrics.workouts[0];
    await Promise.all([setWorkoutLeftOut(id, true), setFoodAppMuted('Yazio', true)]);
    expect(dayOn(ago(1)).metrics).toMatchObject({ workoutMinutes: 0, dietKcal: 900 });

    resetStores();
    tick();
    await Promise.all([loadChoices(), loadHealth()]);
    expect(dayOn(ago(1)).metrics).toMatchObject({ workoutMinutes: 0, dietKcal: 900 });
    await Promise.all([setWorkoutLeftOut(id, false), setFoodAppMuted('Yazio', false)]);
    expect(dayOn(ago(1)).metrics).toMatchObject({ workoutMinutes: 30, dietKcal: 1800 });
  });

  it('takes a day out of the baseline once it is tagged sick', async () => {
    const mornings = datesIn(rangeEnding(TODAY, 10));
    await open(mornings.map((date) => sample('restingHr', date, date === ago(1) ? 68 : 50)));
    await refreshHealth();
    expect(dayOn(TODAY).restingHr.z).toBeLessThan(0);
    await setTag(ago(1), SICK, true);
    expect(dayOn(TODAY).restingHr.z).toBe(0);
  });
});
