import fc from 'fast-check';
import { reportRequestSchema } from '../contract';
import { emptyDay } from '../model';
import { scoreDays, seriesOf, summaryOf } from '../scores';
import { addDays, rangeEnding } from '../time';
import { chartOf, hasEnoughDays, reportFacts, sectionFacts, textOf, toReportInputs } from '.';
import { MEASURES } from './measures';
import { SENT_METRICS } from './reportInputs';

const TODAY = '2026-03-31';
const inputsSchema = reportRequestSchema.omit({ installId: true });

/** The last of the days is today. */
const scored = (days, options = {}) =>
  scoreDays(
    days.map((day, index) => ({ ...emptyDay(addDays(TODAY, index + 1 - days.length), 5), ...day })),
    { through: TODAY, ...options },
  );

const inputsOn = (days, options?) => toReportInputs(scored(days, options), 7, TODAY);

const textOn = (inputs) =>
  textOf(
    sectionFacts(reportFacts(inputs)).flatMap(({ passages }) => passages.flatMap((one) => one.statements)),
  );

test('only dates, numbers and the names of fields are sent', () => {
  const day = { steps: 5000, hrvMs: 50, hrvTracker: 'app:Secret Ring', sources: ['watch'], bedMinute: -30 };
  const inputs = inputsOn(Array(40).fill(day), { sickDates: new Set([TODAY]) });
  expect(inputsSchema.parse(inputs)).toEqual(inputs);
  const leavesOf = (value) => (typeof value === 'object' ? Object.values(value).flatMap(leavesOf) : [value]);
  const words = leavesOf(inputs).filter((value) => /[a-z]{2}/i.test(value));
  expect(SENT_METRICS.map(([field]) => field)).toEqual(expect.arrayContaining(words));
});

test('whatever the values, the result fits the contract', () => {
  const day = fc.record({ steps: fc.double(), sleepEfficiency: fc.double(), restingHr: fc.double() });
  fc.assert(
    fc.property(fc.array(day, { maxLength: 20, size: 'max' }), (days) => {
      expect(inputsSchema.safeParse(inputsOn(days)).error).toBeUndefined();
    }),
    { seed: 1 },
  );
});

test('three days with any data are enough, and neither empty days nor their scores count', () => {
  const month = Array(30).fill({ steps: 9000 });
  expect(hasEnoughDays(inputsOn([...month, {}, {}, {}, {}, {}]).days)).toBe(false);
  expect(hasEnoughDays(inputsOn([{ steps: 0 }, { workoutMinutes: 20 }, { hrvMs: 40 }]).days)).toBe(true);
});

test("on a phone-only user's third day, the morning's steps allow a report and stay out of its average", () => {
  const inputs = inputsOn([{ steps: 7000 }, { steps: 9068 }, { steps: 1704 }]);
  expect(hasEnoughDays(inputs.days)).toBe(true);
  expect(textOn(inputs)).toContain('You averaged 8,034 steps a day');
});

test("the usual is from before the window, and from the window's own tracker", () => {
  const [ring, watch] = [
    { restingHr: 48, restingHrTracker: 'app:Ring' },
    { restingHr: 58, restingHrTracker: 'watch' },
  ];
  expect(inputsOn([...Array(28).fill(ring), ...Array(7).fill(watch)]).usual.restingHr).toBeUndefined();
  expect(inputsOn([...Array(20).fill(ring), ...Array(15).fill(watch)]).usual.restingHr).toEqual({
    mean: 58,
    sd: 0,
    days: 8,
  });
});

test('a date carries its own targets only where they differ, and then the chart draws no target', () => {
  const [before, now] = [1800, 2200].map((kcalTarget) => ({ kcalTarget, proteinTarget: 100 }));
  const targets = [
    { ...before, from: '2026-01-01' },
    { ...now, from: addDays(TODAY, -1) },
  ];
  const days = scored(Array(3).fill({ dietKcal: 2000 }), { targets });
  const inputs = toReportInputs(days, 7, TODAY);
  expect([inputs.targets, ...inputs.days.map((day) => day.targets)]).toEqual([
    now,
    before,
    undefined,
    undefined,
  ]);
  expect(chartOf('Nutrition', days, inputs, TODAY)).toEqual({
    metric: 'dietKcal',
    values: [null, null, null, null, 2000, 2000, 2000],
    leftOut: [6],
    guide: null,
  });
});

test("whatever the history, a report's figures are the chart's", () => {
  const some = (min, max) => fc.option(fc.double({ min, max, noNaN: true }), { freq: 4 });
  const seldom = (usual, rare) => fc.constantFrom(usual, usual, usual, rare);
  const day = fc.record({
    steps: some(0, 30_000),
    activeKcal: some(0, 2000),
    workoutMinutes: fc.constantFrom(0, 0, 45),
    restingHr: seldom(58, 200),
    restingHrTracker: seldom('watch', 'app:Ring'),
    hrvMs: fc.oneof(some(40, 60), some(10, 400)),
    hrvTiming: seldom('night', 'daytime'),
    hrvTracker: seldom('watch', 'app:Ring'),
    sleepMinutes: some(100, 600),
    sleepEfficiency: some(0.5, 1),
    isNightIncomplete: seldom(false, true),
    dietKcal: some(100, 3000),
    protein: some(0, 200),
    isUnfinished: seldom(false, true),
  });
  const histories = fc.array(day, { minLength: 1, maxLength: 45, size: 'max' });
  fc.assert(
    fc.property(histories, fc.constantFrom(7, 30, 90), (history, windowDays) => {
      const [days, window] = [scored(history), rangeEnding(TODAY, windowDays)];
      const received = inputsSchema.parse(
        JSON.parse(JSON.stringify(toReportInputs(days, windowDays, TODAY))),
      );
      const [{ measures }, text] = [reportFacts(received), textOn(received)];
      for (const [field, metric] of SENT_METRICS) {
        const [charted, facts] = [summaryOf(days, metric, window), measures[field]];
        expect(facts === undefined).toBe(charted === null);
        if (!facts) continue;
        expect(facts.average).toBeCloseTo(charted.average, 6);
        expect([facts.lowest.value, facts.highest.value, facts.readings.length, facts.isProvisional]).toEqual(
          [charted.min, charted.max, charted.days, charted.despite.length > 0],
        );
        if (field !== 'workoutMinutes' && field !== 'loadRatio') {
          expect(text).toContain(MEASURES[field].show(charted.average));
        }
      }
      const chart = chartOf('Sleep', days, received, TODAY);
      const { points } = seriesOf(days, 'sleepMinutes', window);
      if (chart) expect(chart.values).toEqual(points.map(({ value }) => value));
    }),
    { seed: 1, numRuns: 100 },
  );
});
