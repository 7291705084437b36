import { sampleHistory } from '@health-trends/core/localHealth';
import { recoveryStandingOf } from '@health-trends/core/scores';
import { SICK } from '@health-trends/core/tags';
import { datesIn, rangeEnding } from '@health-trends/core/time';
import { TODAY, ago, dayOn, loadHealth, open, sample, state, walks } from '../../testing/healthStores';
import * as mealsRepo from '@/data/meals.repo';
import { loadChoices, setFoodAppMuted, setWorkoutLeftOut } from './choices.store';
import { tick } from './clock.store';
import { resetStores } from './createStore';
import { setTargets } from './days.store';
import { loadOlderDays, loadRecentDays, reloadLoggedMeals } from './health.store';
import { refreshHealth } from './refresh.store';
import { setTag } from './tags.store';

jest.mock('@/App', () => ({}));

const rounded = (_, value) => (typeof value === 'number' ? value.toFixed(6) : value);

afterEach(() => jest.restoreAllMocks());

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
