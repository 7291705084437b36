import fc from 'fast-check';
import { emptyDay } from '../model';
import { scoreDays } from '../scores';
import { addDays, datesIn, rangeEnding, weekdayOf } from '../time';
import {
  baselineGapOf,
  daySentence,
  measureWorkout,
  monthsOf,
  silentInputs,
  stressGapOf,
  usualNight,
  weekAround,
} from '.';

const TODAY = '2026-05-12';
const FORMATS = { duration: (minutes) => `${minutes} min`, count: (count, noun) => `${count} ${noun}s` };

/** `fieldsOn` is asked for each of the last 29 days by its age. */
const life = (fieldsOn, sickDates = new Set()) =>
  scoreDays(
    datesIn(rangeEnding(TODAY, 29)).map((date, index) => ({ ...emptyDay(date, 1), ...fieldsOn(28 - index) })),
    { through: TODAY, sickDates },
  );
const heart = (hrvMs, restingHr, hrvTiming = 'night', tracker = 'watch') => ({
  hrvMs,
  restingHr,
  hrvTiming,
  hrvTracker: tracker,
  restingHrTracker: tracker,
});
const ordinary = (age) => ({ ...heart(age % 2 ? 45 : 55, 60), steps: 8000, sleepMinutes: 460 });
const sentenceOf = (today, before = ordinary) =>
  daySentence(life((age) => (age === 0 ? today : before(age))).at(-1), true, FORMATS);

test.each([
  [{ ...heart(58, 60), sleepMinutes: 460 }, 'Well recovered after 460 min of sleep, in a typical week.'],
  [{ ...heart(58, 60), sleepMinutes: 240 }, 'Well recovered after only 240 min of sleep, in a typical week.'],
  [
    { ...heart(50, 60), sleepMinutes: 200, isNightIncomplete: true },
    'Moderately recovered after a partly tracked night, in a typical week.',
  ],
  [heart(35, 66), 'Low on recovery, in a typical week, with stress well above your usual.'],
  [{ sleepMinutes: 400, workoutMinutes: 300 }, 'You slept 400 min, in a much heavier week than usual.'],
  [{ steps: 900 }, '900 steps so far, in a typical week.'],
  [{}, 'A typical week.'],
])('the sentence for %j', (today, sentence) => expect(sentenceOf(today)).toBe(sentence));

test('the first good morning after a cold does not contradict itself', () =>
  expect(sentenceOf(heart(58, 60), (age) => ({ ...ordinary(age), ...(age < 3 && heart(30, 70)) }))).toBe(
    'Well recovered, in a typical week, despite recent stress well above your usual.',
  ));

test('with nothing known, the sentence says so', () =>
  expect(sentenceOf({}, () => ({}))).toBe('No Recovery or Training Load yet today.'));

test('the sentence claims only what the day’s scores hold', () => {
  const maybe = (min, max) => fc.option(fc.integer({ min, max }), { freq: 4 });
  const fields = fc.record({
    hrvMs: maybe(30, 80),
    restingHr: maybe(50, 66),
    sleepMinutes: maybe(100, 600),
    steps: maybe(0, 30_000),
    isNightIncomplete: fc.boolean(),
  });
  const lives = fc.array(fields, { minLength: 29, maxLength: 29 });
  const isTrue = (byAge) => {
    for (const day of life((age) => ({ ...heart(null, null), ...byAge[age] }))) {
      const sentence = daySentence(day, day.date === TODAY, FORMATS);
      const { recovery, stressIndex } = day.derived;
      const { ratio } = day.shownLoad;
      const { sleepMinutes, steps, isNightIncomplete } = day.metrics;
      const claims = [/Well recovered/, /Low on/, /lighter/, /heavier/, /stress/].map((claim) =>
        claim.test(sentence),
      );
      expect(claims).toEqual([
        recovery !== null && recovery >= 66.5,
        recovery !== null && recovery < 33.5,
        ratio !== null && ratio < 0.8,
        ratio > 1.3,
        stressIndex >= 0.995,
      ]);
      const [, figure, unit] = /(\d+) (min|steps)/.exec(sentence) ?? [];
      if (figure) expect(Number(figure)).toBe(unit === 'steps' ? steps : !isNightIncomplete && sleepMinutes);
      expect(sentence).toMatch(/^[A-Z\d][^.]+\.$/);
    }
  };
  fc.assert(fc.property(lives, isTrue), { seed: 13, numRuns: 40 });
});

test('an input is silent after 28 days without a reading', () => {
  const days = life((age) => ({ hrvMs: age === 28 ? 50 : null, restingHr: age === 27 ? 60 : null }));
  expect(silentInputs(days, TODAY, ['hrv', 'restingHr', 'sleep'])).toEqual(['hrv', 'sleep']);
});

test('a missing baseline has its own cause', () => {
  const gapOf = (days) => baselineGapOf(days, days.at(-1), 'hrv');
  const month = new Set(datesIn(rangeEnding(TODAY, 26)));
  expect(gapOf(life((age) => (age < 4 ? ordinary(age) : {})))).toBe('fewReadings');
  expect(gapOf(life((age) => heart(50, 60, age ? 'night' : 'daytime')))).toBe('otherTiming');
  expect(gapOf(life((age) => heart(50, 60, 'night', age < 3 ? 'watch' : 'app:Ring')))).toBe('otherTracker');
  expect(gapOf(life(ordinary, month))).toBe('setAside');
});

test('a missing stress trend is blamed on missing readings only where they are missing', () => {
  const gapOf = (isWorn) => {
    const days = life((age) => (isWorn(age) ? ordinary(age) : {}));
    return stressGapOf(days, days.at(-1));
  };
  expect(gapOf((age) => age < 8)).toEqual({ cause: 'baseline' });
  expect(gapOf((age) => age > 1)).toEqual({ cause: 'recentDays', found: 1 });
  expect(gapOf((age) => age < 3 || age > 6)).toEqual({ cause: 'priorDays', found: 0 });
});

test('the usual night leaves out its own night, sick days, partly tracked nights and other trackers', () => {
  const slept = (sleepMinutes, tracker = 'watch') => ({
    sleepMinutes,
    night: { tracker, deepMinutes: sleepMinutes / 10 },
  });
  const odd = [slept(100), slept(700), { ...slept(90), isNightIncomplete: true }, slept(600, 'app:Ring')];
  const days = life((age) => odd[age] ?? slept(420));
  const usual = usualNight(days, days.at(-1), new Set([addDays(TODAY, -1)]));
  expect(usual).toMatchObject({ sleepMinutes: 420, deepMinutes: 42, remMinutes: null });
  expect(usualNight(days, days[6], new Set()).sleepMinutes).toBeNull();
});

test('the calendar holds each date once, under its weekday, and the strip holds the chosen one', () => {
  const isLaidOut = (offset, weekStart, age) => {
    const range = rangeEnding(addDays(TODAY, offset), 90);
    const weeks = monthsOf(range, weekStart).flatMap((month) => month.weeks);
    expect(weeks.flat().filter(Boolean)).toEqual(datesIn(range));
    for (const week of weeks)
      week.forEach((date, column) => date && expect(weekdayOf(date)).toBe((weekStart + column) % 7));
    const strip = weekAround(addDays(TODAY, -age), TODAY);
    expect(strip).toContain(addDays(TODAY, -age));
    expect(strip.at(-1) <= TODAY).toBe(true);
  };
  fc.assert(fc.property(fc.nat(800), fc.nat(6), fc.nat(89), isLaidOut), { seed: 13, numRuns: 30 });
});

test.each([
  ['running', 10, 'metric', { distance: { value: 10, unit: 'km' }, tempo: { seconds: 300, length: 1 } }],
  ['running', 8.04672, 'imperial', { distance: { unit: 'mi' }, tempo: { seconds: expect.closeTo(600) } }],
  ['swimming', 2.5, 'metric', { distance: { value: 2500, unit: 'm' }, tempo: { seconds: 120, length: 100 } }],
  ['cycling', 25, 'metric', { tempo: { kind: 'speed', perHour: 30 } }],
])('50 minutes of %s over %d km, in %s units', (sport, distanceKm, units, measures) => {
  const workout = { sport, distanceKm, minutes: 50, cappedMinutes: null };
  expect(measureWorkout(workout, units)).toMatchObject(measures);
  expect(measureWorkout({ ...workout, cappedMinutes: 20 }, units).tempo).toBeNull();
});
