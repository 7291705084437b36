import fc from 'fast-check';
import { DEFAULT_TARGETS, emptyDay } from '../model';
import { clamp, isKnown, mean, median, roundTo, standardDeviation, sum } from '../numbers';
import { addDays } from '../time';
import { dayOn, isShortNight, loadCardDay, loadLabelOf, ratioWithExtraLoad, scoreDays, wholePoints } from '.';

const FIRST = '2026-02-20';
const daysFrom = (rows) =>
  rows.map((fields, index) => ({ ...emptyDay(addDays(FIRST, index), 1), ...fields }));
const score = (rows) => scoreDays(daysFrom(rows), DEFAULT_TARGETS);
const times = (count, fields) => Array(count).fill(fields);
const night = (hrvMs, restingHr = null) => ({ hrvMs, hrvTiming: 'night', restingHr });

const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 6 });
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const histories = fc.array(
  fc
    .record({
      steps: sometimes(between(0, 20_000)),
      activeKcal: sometimes(between(0, 700)),
      workoutMinutes: fc.constantFrom(0, 0, 0, 45),
      restingHr: sometimes(between(54, 58)),
      hrvMs: sometimes(fc.oneof({ arbitrary: between(40, 60), weight: 9 }, between(5, 260))),
      hrvTiming: fc.constantFrom('night', 'night', 'daytime'),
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
  const zOf = (value, window, floor) =>
    value === null || window.length < 7
      ? null
      : (value - mean(window)) / Math.max(floor, standardDeviation(window));
  const resting = rows.map((row, at) =>
    zOf(
      row.restingHr,
      known(at - 1, 28, (i) => rows[i].restingHr),
      1,
    ),
  );
  const hrv = rows.map((row, at) => {
    const window = known(at - 1, 28, (i) => (rows[i].hrvTiming === row.hrvTiming ? rows[i].hrvMs : null));
    const isReal = (value) => value <= 3 * median(window);
    return isReal(row.hrvMs) ? zOf(row.hrvMs, window.filter(isReal), 2) : null;
  });
  const strain = (at) => (hrv[at] === null || resting[at] === null ? null : resting[at] - hrv[at]);
  const stress = (at) => (strain(at) === null ? null : mean(known(at, 3, strain)));
  const load = (at) => {
    const { steps, activeKcal, workoutMinutes } = rows[at];
    if (steps === null && activeKcal === null && workoutMinutes === 0) return null;
    return (
      workoutMinutes + (activeKcal === null || activeKcal < steps * 0.01 ? steps * 0.04 : activeKcal) / 10
    );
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
      const breakdowns = score(rows).flatMap((day) => [
        day.recovery,
        day.heart,
        day.activity,
        day.sleep,
        day.nutrition,
      ]);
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
  const days = scoreDays([third, first], DEFAULT_TARGETS, addDays(FIRST, 3));
  expect(days.map((day) => day.metrics.steps)).toEqual([1, null, 1, null]);
  expect(dayOn(days, third.date).metrics).toBe(third);
  expect(dayOn(days, addDays(FIRST, -1))).toBeUndefined();
  expect(scoreDays([], DEFAULT_TARGETS)).toEqual([]);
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
    const [yesterday, today] = score([...times(10, { activeKcal: 401 }), fields]).slice(-2);
    expect(loadCardDay(today, yesterday)).toBe({ today, yesterday }[shown]);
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
