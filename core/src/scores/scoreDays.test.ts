import fc from 'fast-check';
import { daysOf, sampleHistory } from '../localHealth';
import { emptyDay } from '../model';
import { clamp, isKnown, mean, median, roundTo, standardDeviation, sum } from '../numbers';
import { addDays, datesIn, rangeEnding, zoneCalendar } from '../time';
import {
  breakdownsOf,
  dayOn,
  isShortNight,
  loadLabelOf,
  ratioWithExtraLoad,
  recoveryBandOf,
  recoveryStandingOf,
  scoreDays,
  stressLevelOf,
  wholePoints,
} from '.';

const FIRST = '2026-02-20';
const daysFrom = (rows) =>
  rows.map((fields, index) => ({ ...emptyDay(addDays(FIRST, index), 1), ...fields }));
const sickIn = (days) => new Set(days.filter((day) => day.isSick).map((day) => day.date));
const score = (rows, options?) =>
  scoreDays(daysFrom(rows), { sickDates: sickIn(daysFrom(rows)), ...options });
const times = (count, fields) => Array(count).fill(fields);
const night = (hrvMs, restingHr = null) => ({ hrvMs, hrvTiming: 'night', restingHr });

const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 6 });
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const mostly = (usual, rare) => between(0, 5).map((roll) => (roll === 0 ? rare : usual));
const histories = fc.array(
  fc
    .record({
      steps: sometimes(fc.oneof(between(0, 20_000), between(0, 400))),
      activeKcal: sometimes(fc.oneof(between(0, 700), between(0, 15))),
      workoutMinutes: fc.constantFrom(0, 0, 0, 45),
      restingHr: sometimes(fc.oneof({ arbitrary: between(54, 58), weight: 19 }, between(20, 200))),
      restingHrTracker: mostly('watch', 'app:Ring'),
      hrvTracker: mostly('watch', 'app:Ring'),
      isSick: mostly(false, true),
      hrvMs: sometimes(fc.oneof({ arbitrary: between(40, 60), weight: 9 }, between(5, 260))),
      hrvTiming: mostly('night', 'daytime'),
      sleepEfficiency: sometimes(between(60, 100).map((percent) => percent / 100)),
      sleepMinutes: between(200, 600),
      dietKcal: sometimes(between(0, 6000)),
      protein: sometimes(between(0, 200)),
    })
    .map((day) => (day.hrvMs === null ? { ...day, hrvTiming: null } : day)),
  { minLength: 1, maxLength: 70, size: 'max' },
);

/** The rules restated as plainly as possible, with no care for speed. */
function plainScores(rows) {
  const known = (last, length, read) =>
    rows.map((_, at) => (at <= last && at > last - length ? read(at) : null)).filter(isKnown);
  const zOf = (field, kinds, low, floor) =>
    rows.map((row, at) => {
      const isLike = (other) => !other.isSick && kinds.every((kind) => other[kind] === row[kind]);
      const window = known(at - 1, 28, (i) => (isLike(rows[i]) ? rows[i][field] : null));
      const isReal = (value) =>
        value !== null && value <= 3 * median(window) && value >= low * median(window);
      const real = window.filter(isReal);
      if (!isReal(row[field]) || real.length < 7) return null;
      return (row[field] - mean(real)) / Math.max(floor, standardDeviation(real));
    });
  const resting = zOf('restingHr', ['restingHrTracker'], 0.6, 1);
  const hrv = zOf('hrvMs', ['hrvTracker', 'hrvTiming'], 0, 2);
  const strain = (at) => (hrv[at] === null || resting[at] === null ? null : resting[at] - hrv[at]);
  const stress = (at) => (strain(at) === null ? null : mean(known(at, 3, strain)));
  const load = (at) => {
    const { steps, activeKcal, workoutMinutes } = rows[at];
    const kcal = activeKcal === null || activeKcal < steps * 0.01 ? steps * 0.04 : activeKcal;
    return workoutMinutes > 0 || kcal >= 10 ? workoutMinutes + kcal / 10 : null;
  };
  const given = (inputs, value) => (inputs.includes(null) ? null : clamp(value, 0, 100));

  return rows.map(({ steps, workoutMinutes, sleepEfficiency, sleepMinutes, dietKcal, protein }, at) => {
    const [acute, chronic] = [known(at, 7, load), known(at, 28, load)];
    const [recent, prior] = [known(at, 3, stress), known(at - 3, 4, stress)];
    const change = roundTo(mean(recent) - mean(prior), 2);
    const trend = change > 0.3 ? 'rising' : change < -0.3 ? 'falling' : 'steady';
    const hasRatio = acute.length >= 4 && chronic.length >= 7 && mean(chronic) > 0;
    const sleepTerm = (10 * ((sleepEfficiency ?? 0.85) - 0.85)) / 0.05;
    const kcalOff = Math.abs(dietKcal - 2000) / 2000;
    return {
      recovery: given([hrv[at] ?? resting[at]], 50 + 25 * hrv[at] - 15 * resting[at] + sleepTerm),
      acuteLoad: mean(acute),
      chronicLoad: mean(chronic),
      loadRatio: hasRatio ? roundTo(mean(acute) / mean(chronic), 2) : null,
      stressIndex: stress(at),
      stressTrend: recent.length < 2 || prior.length < 2 ? 'unknown' : trend,
      activityScore: given([steps], (steps / 10_000) * 70 + (workoutMinutes / 30) * 30),
      heartScore: given([hrv[at], resting[at]], 50 + 25 * hrv[at] - 25 * resting[at]),
      sleepScore: given([sleepEfficiency], sleepEfficiency * 60 + Math.min(sleepMinutes / 480, 1) * 40),
      nutritionScore: given(
        [dietKcal, protein],
        100 - kcalOff * 100 * 0.6 - (Math.max(0, 100 - protein) / 100) * 40,
      ),
    };
  });
}

test('every score matches the plain statement of the rules', () => {
  const roughly = (day) =>
    Object.fromEntries(
      Object.entries(day).map(([key, v]) => [key, typeof v === 'number' ? expect.closeTo(v, 7) : v]),
    );
  fc.assert(
    fc.property(histories, (rows) => {
      expect(score(rows).map((day) => day.derived)).toMatchObject(plainScores(rows).map(roughly));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('the shown points add up to the shown score', () => {
  fc.assert(
    fc.property(histories, (rows) => {
      const breakdowns = score(rows).flatMap((day) => Object.values(breakdownsOf(day)));
      for (const breakdown of breakdowns.filter((one) => one.score !== null && !one.isCapped)) {
        const shown = Object.keys(breakdown.points).map((input) => wholePoints(breakdown, input) ?? 0);
        expect(breakdown.base + sum(shown)).toBe(Math.round(breakdown.score));
        Object.values(breakdown.points).forEach((exact, at) =>
          expect(Math.abs(exact - shown[at])).toBeLessThan(1),
        );
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('days come back in order, with gaps filled up to today', () => {
  const [first, , third] = daysFrom(times(3, { steps: 1 }));
  const days = scoreDays([third, first], { through: addDays(FIRST, 3) });
  expect(days.map((day) => day.metrics.steps)).toEqual([1, null, 1, null]);
  expect(dayOn(days, third.date).metrics).toBe(third);
  expect(dayOn(days, addDays(FIRST, -1))).toBeUndefined();
  expect(scoreDays([])).toEqual([]);
});

test.each([
  [night(54), 7, { status: 'compared', usual: { mean: 50, sd: 2 }, z: 2 }],
  [night(54), 4, { status: 'building', baselineDays: 4 }],
  [{ hrvMs: 54, hrvTiming: 'daytime' }, 7, { status: 'building', baselineDays: 0 }],
  [night(150), 7, { status: 'compared' }],
  [night(151), 7, { status: 'artefact', value: 151, z: null }],
  [{}, 7, { status: 'noReading', usual: { mean: 50 } }],
])('HRV of %j after %i nights explains itself', (today, nights, comparison) => {
  expect(score([...times(nights, night(50)), today]).at(-1).hrv).toMatchObject(comparison);
});

describe('training load', () => {
  test('the labels’ edges', () => {
    const labels = [0.79, 0.8, 1.3, 1.31, 1.5, 1.51].map(loadLabelOf);
    expect(labels).toEqual(['low', 'optimal', 'optimal', 'high', 'high', 'very high']);
  });

  test.each([
    [{}, 'yesterday'],
    [{ activeKcal: 400 }, 'yesterday'],
    [{ activeKcal: 401 }, 'today'],
    [{ workoutMinutes: 90 }, 'today'],
  ])('after days of 401 kcal, a today of %j shows %s', (fields, shown) => {
    const [yesterday, today] = score([
      ...times(10, { activeKcal: 401 }),
      { ...fields, isUnfinished: true },
    ]).slice(-2);
    expect(today.shownLoad).toBe({ today, yesterday }[shown].load);
  });

  test('a day last read in its morning does not read low, then or on the days after it', () => {
    const rows = [...times(10, { activeKcal: 500 }), { activeKcal: 20, isUnfinished: true }];
    const days = score(rows, { through: addDays(FIRST, 12) }).slice(-3);
    const shown = { isUnfinished: true, shownLoad: { date: addDays(FIRST, 9), ratio: 1 } };
    expect(days).toMatchObject(times(3, shown));
  });

  test('a planned workout gives the ratio that doing it gives', () => {
    fc.assert(
      fc.property(histories, fc.nat(200), (rows, minutes) => {
        const done = rows.with(-1, { ...rows.at(-1), workoutMinutes: rows.at(-1).workoutMinutes + minutes });
        expect(ratioWithExtraLoad(score(rows).at(-1), minutes)).toBe(score(done).at(-1).derived.loadRatio);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

test('on unchanging data the stress change mostly lies within the usual swing, and a real jump does not', () => {
  const noise = fc.sample(fc.tuple(between(44, 56), between(53, 59)), { seed: 1, numRuns: 400 });
  const rows = noise.map(([hrv, resting]) => night(hrv, resting));
  const judged = score(rows).filter((day) => day.stress.isWithinUsualSwing !== null);
  expect(judged.filter((day) => day.stress.isWithinUsualSwing).length / judged.length).toBeGreaterThan(0.85);
  expect(score([...rows, ...times(3, night(35, 66))]).at(-1)).toMatchObject({
    derived: { stressTrend: 'rising' },
    stress: { isWithinUsualSwing: false },
  });
});

test('a night under six hours is short, unless the tracker missed part of it', () => {
  const nights = [
    { sleepMinutes: 359 },
    { sleepMinutes: 360 },
    { sleepMinutes: 120, isNightIncomplete: true },
    {},
  ];
  expect(daysFrom(nights).map(isShortNight)).toEqual([true, false, false, false]);
});

test('a huge reading leaves no trace once it is 28 days old', () => {
  const calm = Array.from({ length: 40 }, (_, day) => night(50 + (day % 7) * 1.7));
  const usualAfter = (first) => score([night(first), ...calm]).at(-1).hrv.usual;
  expect(usualAfter(1e9)).toEqual({
    mean: expect.closeTo(55.1, 9),
    sd: expect.closeTo(usualAfter(50).sd, 9),
  });
});

test('a week after a tagged cold, usual HRV is within 2% of the same life without it', () => {
  const calendar = zoneCalendar('UTC');
  const today = '2026-06-30';
  const cold = new Set(datesIn(rangeEnding(addDays(today, -7), 7)));
  const now = calendar.instantAt(today, 720);
  const well = daysOf(sampleHistory('watch', today, now, calendar, { days: 45 }), calendar, now);
  const ill = well.map((day) => (cold.has(day.date) ? { ...day, hrvMs: day.hrvMs * 0.6 } : day));
  const usualOf = (days, options?) => scoreDays(days, options).at(-1).hrv.usual.mean;

  expect(usualOf(ill) / usualOf(well)).toBeLessThan(0.93);
  expect(Math.abs(usualOf(ill, { sickDates: cold }) / usualOf(well) - 1)).toBeLessThan(0.02);
  // What is left of the difference is only that of a baseline with seven days fewer.
  expect(usualOf(ill, { sickDates: cold })).toBeCloseTo(
    usualOf(well.filter((day) => !cold.has(day.date))),
    9,
  );
});

test('a day keeps the targets that held on it', () => {
  const targets = [
    { from: addDays(FIRST, 1), kcalTarget: 2000, proteinTarget: 100 },
    { from: addDays(FIRST, 2), kcalTarget: 4000, proteinTarget: 100 },
  ];
  const days = score(times(3, { dietKcal: 2000, protein: 100 }), { targets });
  expect(days.map((day) => day.derived.nutritionScore)).toEqual([100, 100, 70]);
});

test('two mornings of Recovery 0 still differ in their standing', () => {
  const days = score([...times(20, night(50, 55)), night(20, 55), night(20, 63)]);
  expect(days.slice(-2).map((day) => day.derived.recovery)).toEqual([0, 0]);
  expect(recoveryStandingOf(days, days.at(-1).date)).toEqual({ mornings: 14, higherThan: 1, lowerThan: 13 });
  expect(recoveryStandingOf(days, days[13].date)).toBeNull();
});

test('bands and levels follow the figure as it is shown', () => {
  expect([33.4, 33.5, 66.4, 66.5].map(recoveryBandOf)).toEqual(['low', 'moderate', 'moderate', 'high']);
  expect([-2, -1, 0.99, 0.996, 2].map(stressLevelOf)).toEqual([
    'wellBelow',
    'below',
    'usual',
    'above',
    'wellAbove',
  ]);
});
