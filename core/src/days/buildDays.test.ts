import { emptyDay, emptyReading } from '../model';
import { zoneCalendar } from '../time';
import { buildDays, getStages, hasData, withChoices, withLoggedMeals } from '.';

const DATE = '2026-05-12';
const UTC = zoneCalendar('UTC');
const NO_FOOD = emptyReading().diet;
const PHONE = { source: 'phone' };
const app = (sourceName) => ({ source: 'other', sourceName });

/** Hours count from the date's midnight. */
const sample = (from, to, ...fields) =>
  Object.assign(
    { start: Date.parse(DATE) + from * 3_600_000, end: Date.parse(DATE) + to * 3_600_000 },
    { source: 'watch', sourceName: 'Watch' },
    ...fields,
  );
const dayOf = (reading, syncedAt = Infinity) =>
  buildDays({ ...emptyReading(), ...reading }, { first: DATE, last: DATE }, UTC, syncedAt)[0];
const choosing = (day, { workouts = [], apps = [] }) =>
  withChoices([day], { leftOutWorkouts: new Set(workouts), mutedFoodApps: new Set(apps) })[0];

test('a date without samples is unknown throughout', () => {
  expect(dayOf({})).toEqual(emptyDay(DATE, Infinity));
  expect(hasData(dayOf({}))).toBe(false);
  expect(hasData(dayOf({ steps: [{ date: DATE, value: 0, sources: ['phone'] }] }))).toBe(true);
});

test('a day is unfinished until it has been read after its end', () => {
  const midnight = sample(24, 24).start;
  expect([midnight - 1, midnight].map((at) => dayOf({}, at).isUnfinished)).toEqual([true, false]);
});

describe('sleep', () => {
  const stage = (from, to, name, ...fields) => sample(from, to, { stage: name }, ...fields);

  test('every field comes from one tracker, in wall-clock minutes from the midnight of waking', () => {
    expect(dayOf({ sleep: [stage(-4, 9, 'inBed', PHONE), stage(-0.5, 6.5, 'core')] })).toMatchObject({
      bedMinute: -30,
      wakeMinute: 390,
      sleepEfficiency: 1,
      isNightIncomplete: false,
      night: { tracker: 'watch' },
      sourcesByGroup: { sleep: ['watch'] },
    });
  });

  test.each([
    ['a short night', [stage(3, 6, 'core')], false],
    ['a short night in a short time in bed', [stage(3, 6, 'core'), stage(2, 7, 'inBed', PHONE)], false],
    ['a watch that died', [stage(-1, 2, 'core'), stage(-1, 7, 'inBed', PHONE)], true],
    ['a session that outlasts its sleep', [stage(-1, 4, 'core'), stage(-1, 7, 'inBed')], true],
    ['time in bed alone', [stage(-1, 7, 'inBed', PHONE)], false],
  ])('%s', (_, sleep, isNightIncomplete) => {
    expect(dayOf({ sleep })).toMatchObject({ isNightIncomplete, sleepEfficiency: null });
  });

  test('stages are laid out over time, with waking on top and gaps left open', () => {
    const { night } = dayOf({
      sleep: [stage(0, 3, 'core'), stage(1, 1.5, 'awake'), stage(3.5, 5, 'rem'), stage(4, 6, 'inBed')],
    });
    expect(night).toMatchObject({ coreMinutes: 180, awakeMinutes: 30, remMinutes: 90, deepMinutes: 0 });
    expect(getStages(night).map(Object.values)).toEqual([
      ['core', 0, 60],
      ['awake', 60, 90],
      ['core', 90, 180],
      ['rem', 210, 300],
      ['inBed', 300, 360],
    ]);
  });

  test('a nap and a second sleep are listed once, and another tracker’s night is not among them', () => {
    const ring = app('Ring');
    const sleep = [
      ...[stage(-1, 6, 'core'), stage(-1, 6.5, 'core', ring)],
      ...[stage(10, 10.5, 'asleep'), stage(10, 11, 'asleep', ring), stage(15, 18, 'asleep', ring)],
    ];
    expect(dayOf({ sleep }).otherSleep).toMatchObject([
      { tracker: 'watch', isNap: true, sleepMinutes: 30, awakeMinutes: null },
      { tracker: 'app:Ring', isNap: false, startMinute: 900 },
    ]);
  });
});

test('resting heart rate goes by its midpoint, and VO2max by its start', () => {
  const readings = [sample(-3, 9, { value: 50 }), sample(2, 8, { value: 51 }), sample(20, 30, { value: 52 })];
  expect(dayOf({ restingHr: readings, vo2max: readings })).toMatchObject({ restingHr: 50, vo2max: 52 });
});

test('other apps rank by code points, so a letter comes before an emoji', () => {
  const restingHr = [sample(1, 9, { value: 70 }, app('😴')), sample(1, 2, { value: 60 }, app('Ｒing'))];
  expect(dayOf({ restingHr })).toMatchObject({ restingHr: 60, restingHrTracker: 'app:Ｒing' });
});

describe('workouts', () => {
  const workout = (from, to, minutes, ...fields) => sample(from, to, { minutes }, ...fields);
  const counted = (day) => day.workouts.map(({ countedMinutes }) => countedMinutes);

  test('the longest counts whole, and others for their uncovered share, also across midnight', () => {
    const workouts = [workout(7.5, 8.5, 40), workout(7, 8, 55), workout(-1, 1, 120), workout(0, 1, 60)];
    expect(dayOf({ workouts })).toMatchObject({
      workoutMinutes: 55 + 20,
      workouts: [{ isCopy: true }, { isCopy: false }, { countedMinutes: 20 }],
    });
  });

  test('one without a span counts in full', () => {
    expect(dayOf({ workouts: [workout(7, 8, 55), workout(7.5, 7.5, 10)] }).workoutMinutes).toBe(65);
  });

  test.each([
    [null, 720],
    [0, 720],
    [300, 180],
    [1500, 500],
    [3000, null],
  ])('900 minutes with %p kcal are capped at %p', (kcal, cappedMinutes) => {
    expect(dayOf({ workouts: [workout(6, 21, 900, { kcal })] })).toMatchObject({
      workoutMinutes: cappedMinutes ?? 900,
      workouts: [{ minutes: 900, cappedMinutes }],
    });
  });

  test('one that is left out takes its copy along, and frees a workout that it hid', () => {
    const day = dayOf({
      workouts: [workout(6, 9, 180), workout(6.1, 9, 170, app('Club')), workout(7, 7.5, 30, PHONE)],
    });
    expect(counted(day)).toEqual([180, 0, 0]);
    expect(counted(choosing(day, { workouts: [day.workouts[1].id] }))).toEqual([180, 0, 0]);
    const without = choosing(day, { workouts: [day.workouts[0].id] });
    expect(counted(without)).toEqual([0, 0, 30]);
    expect(without).toMatchObject({ workoutMinutes: 30, sourcesByGroup: { workouts: ['phone'] } });
    expect(choosing(day, { workouts: ['of another day'] })).toBe(day);
  });
});

test('food is summed for each app, and one that is switched off is left out', () => {
  const kcal = [sample(8, 8, { value: 400 }, app('B')), sample(20, 20, { value: 400 }, app('A'))];
  const day = dayOf({ diet: { ...NO_FOOD, kcal, fat: [sample(20, 20, { value: 9 }, app('A'))] } });
  expect(day).toMatchObject({ dietKcal: 800, fat: 9, foodByApp: [{ app: 'A' }, { app: 'B', fat: null }] });
  expect(choosing(day, { apps: ['A'] })).toMatchObject({
    dietKcal: 400,
    fat: null,
    lastMealMinute: 480,
    foodByApp: [{ kcal: 400, isMuted: true }, { isMuted: false }],
  });
  expect(choosing(day, { apps: ['A', 'B'] })).toMatchObject({ dietKcal: null, sources: [] });
});

test('the meal log adds to other apps’ food, and creates missing days', () => {
  const day = dayOf({ diet: { ...NO_FOOD, kcal: [sample(20, 20, { value: 300, source: 'other' })] } });
  const log = { kcal: 500, protein: 20, carbs: 60, fat: 10, lastMealMinute: 720 };
  const logged = [DATE, '2026-05-10'].map((date) => ({ date, ...log }));
  expect(withLoggedMeals([day], logged)).toMatchObject([
    { date: '2026-05-10', dietKcal: 500, lastMealMinute: 720, steps: null, sources: ['manual'] },
    {
      date: DATE,
      dietKcal: 800,
      protein: 20,
      lastMealMinute: 1200,
      sourcesByGroup: { diet: ['manual', 'other'] },
    },
  ]);
  expect(day.dietKcal).toBe(300);
});
