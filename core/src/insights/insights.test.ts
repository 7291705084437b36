import { diceFor } from '../localHealth/history/dice';
import { emptyDay, type DailyMetrics } from '../model';
import { scoreDays } from '../scores';
import { addDays } from '../time';
import { MEASURED_PAIRS, changeOf, findPatterns, fuelOf, planLoad, regularityOf, usualRangeOf } from '.';

const TODAY = '2026-05-12';
const NO_TAGS = new Map();
const noise = (stream: number, age: number) => diceFor(stream, age).around(0, 1);
const history = (length: number, fields: (age: number) => Partial<DailyMetrics>) =>
  scoreDays(
    Array.from({ length }, (_, age) => ({ ...emptyDay(addDays(TODAY, -age), 0), ...fields(age) })),
    { through: TODAY },
  );
const hrv = (hrvMs: number) => ({ hrvMs, hrvTiming: 'night' as const });

test('a planted link is found on the next morning, with its size', () => {
  const isBusy = (age: number) => noise(1, age) > 0;
  const days = history(91, (age) => ({
    steps: isBusy(age) ? 12000 : 5000,
    ...hrv(50 + 3 * noise(2, age) - (isBusy(age + 1) ? 8 : 0)),
  }));
  const found = findPatterns(days, NO_TAGS, TODAY).patterns.find(({ driver }) => driver === 'steps');
  expect(found).toMatchObject({ outcome: 'hrv', cut: 12000, days: 90 });
  expect(found?.interval.low).toBeLessThan(-8);
  expect(found?.interval.high).toBeGreaterThan(-8);
  expect(found?.interval.high).toBeLessThan(0);
});

test('a shared weekend and a shared drift are no pattern', () => {
  const shared = (age: number) => (age % 7 < 2 ? 2 : 0) + age / 30;
  const days = history(91, (age) => ({
    steps: 8000 + 1000 * (shared(age) + noise(3, age)),
    ...hrv(50 + 3 * (shared(age) + noise(4, age))),
  }));
  expect(findPatterns(days, NO_TAGS, TODAY).patterns).toEqual([]);
});

test('short and unvarying histories say so', () => {
  const stepsAndHrv = (length: number) =>
    findPatterns(
      history(length, (age) => ({ steps: 5000 + age, ...hrv(50) })),
      NO_TAGS,
      TODAY,
    ).findings.find(({ driver, outcome }) => driver === 'steps' && outcome === 'hrv');
  expect(stepsAndHrv(21)).toMatchObject({ status: 'needsDays', missingDays: 10 });
  expect(stepsAndHrv(91)).toMatchObject({ status: 'tooSteady' });
  expect(findPatterns([], NO_TAGS, TODAY).findings).toHaveLength(MEASURED_PAIRS.length);
});

test('a change must stand out, and today’s unfinished steps do not count', () => {
  const steps = (rise: number) =>
    history(90, (age) => ({ steps: age === 0 ? 10 : 8000 + 500 * noise(5, age) + (age < 7 ? rise : 0) }));
  expect(changeOf(steps(0), 'steps', 7, TODAY)).toMatchObject({ status: 'steady', current: { days: 6 } });
  expect(changeOf(steps(3000), 'steps', 7, TODAY).status).toBe('higher');
  expect(changeOf(steps(0), 'steps', 90, TODAY)).toEqual({ status: 'needsDays', missingDays: 18 });
});

test('the usual range leaves out daytime HRV', () => {
  const days = history(14, (age) => (age <= 10 ? hrv(40 + age) : { hrvMs: 20, hrvTiming: 'daytime' }));
  expect(usualRangeOf(days, 'hrv', 30, TODAY)).toEqual({ low: 41, high: 49 });
});

test('after a change of tracker, the usual range and the days before are those of the new one', () => {
  const days = history(90, (age) =>
    age < 12 ? { ...hrv(40), hrvTracker: 'watch' } : { ...hrv(80), hrvTracker: 'app:Ring' },
  );
  expect(usualRangeOf(days, 'hrv', 7, TODAY)).toEqual({ low: 40, high: 40 });
  expect(changeOf(days, 'hrv', 7, TODAY)).toEqual({ status: 'needsDays', missingDays: 9 });
});

describe('tags', () => {
  const drank = (age: number) => age > 0 && noise(6, age) > 0.8;
  const tagged = (ages: number[]) => new Map(ages.map((age) => [addDays(TODAY, -age), ['Alcohol']]));
  const ages = Array.from({ length: 91 }, (_, age) => age).filter(drank);
  const days = history(91, (age) => hrv(50 + 3 * noise(7, age) - (drank(age + 1) ? 9 : 0)));
  const alcoholAndHrv = (tags) =>
    findPatterns(days, tags, TODAY).findings.find(
      ({ driver, outcome }) => driver === 'tag:Alcohol' && outcome === 'hrv',
    );

  test('one is set against the next morning', () => {
    const found = alcoholAndHrv(tagged(ages));
    expect(found.status).toBe('pattern');
    expect(found.higher.values).toHaveLength(ages.length);
    expect(found.interval.low).toBeLessThan(-9);
    expect(found.interval.high).toBeGreaterThan(-9);
  });

  test('days from before the first tag are not taken for untagged ones', () => {
    expect(alcoholAndHrv(tagged([1, 3, 5, 8, 11, 15, 20]))).toMatchObject({
      status: 'needsDays',
      missingDays: 10,
    });
  });

  test('a rare tag says how many more it needs, and an unused one is not listed', () => {
    expect(alcoholAndHrv(tagged([5, 60]))).toMatchObject({ status: 'needsTaggedDays', missingDays: 4 });
    expect(alcoholAndHrv(tagged([0, 120]))).toBeUndefined();
  });
});

test('fuel leaves out partly logged days', () => {
  const days = history(22, (age) => ({
    activeKcal: age % 2 ? 900 : 300,
    dietKcal: age === 21 ? 400 : age % 2 ? 2600 : 2000,
  }));
  expect(fuelOf(days, TODAY)).toMatchObject({
    easyDays: 10,
    hardDays: 10,
    partialDays: 1,
    intakes: [{ averages: [2000, 2600], standsOut: true }],
  });
});

test('each planned ratio is the one that such a day then scores', () => {
  const ending = (minutes: number) =>
    history(40, (age) => ({ activeKcal: 400 + (age ? 0 : 7 * minutes), workoutMinutes: age ? 0 : minutes }));
  const plan = planLoad(ending(0), TODAY, 23 * 60);
  expect(plan?.optimal).toEqual({ from: 0, to: 70 });
  for (const { minutes, ratio } of plan?.options ?? [])
    expect(ratio).toBe(ending(minutes).pop()?.derived.loadRatio);
});

test('waking either side of midnight is a small spread', () => {
  const days = history(3, (age) =>
    age === 0
      ? { bedMinute: 950, wakeMinute: 1430 }
      : { bedMinute: -490 + 10 * age, wakeMinute: 10 * age - 10 },
  );
  expect(regularityOf(days, 7, TODAY)).toMatchObject({ trackedNights: 3, spread: { bed: 10, wake: 10 } });
});
