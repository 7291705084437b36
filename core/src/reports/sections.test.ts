import fc from 'fast-check';
import { addDays } from '../time';
import { joinParagraphs, replaceClaims, reportFacts, sectionFacts, textOf, wordingFault } from '.';
import { figuresIn } from './figures';

const QUESTIONS = 'Suggestions for reflection';

/** The first day is a Monday. */
function sectionsOn(columns, request = {}) {
  const length = Math.max(...Object.values(columns).map((values) => values.length));
  const days = Array.from({ length }, (_, index) => ({
    date: addDays('2026-03-02', index),
    ...Object.fromEntries(Object.entries(columns).map(([field, values]) => [field, values[index]])),
  }));
  return sectionFacts(reportFacts({ days: days.reverse(), windowDays: 7, ...request }));
}

const bodyOf = ({ passages, caveat }) =>
  joinParagraphs(...passages.map(({ statements }) => textOf(statements)), caveat);

const reportOn = (columns, request?) =>
  Object.fromEntries(sectionsOn(columns, request).map((section) => [section.title, bodyOf(section)]));

const week = (value) => Array(7).fill(value);

test('a phone-only week of release 1.1.0 says what it has, and what it lacks', () => {
  expect(reportOn({ steps: [6000, 6100, 5900, 8000, 10_200, 10_100, 9700] })).toEqual({
    Summary:
      'Your step count rose from about 6,000 steps in the earlier days to 10,000 steps in the later ones.\n\nYour most active stretch ran from Friday 6 March to Sunday 8 March, with 10,000 steps a day.',
    Activity: expect.stringMatching(/^You averaged 8,000 steps a day\..*No workouts were recorded\.$/s),
    Heart: 'No resting heart rate or HRV was recorded. Both come from a watch.',
    Sleep: 'No time asleep was recorded. A watch worn overnight records it.',
    Nutrition: 'No food was logged in this window.',
    [QUESTIONS]: expect.stringMatching(/^Your step count rose in the later days\. What made it easier/),
  });
});

test('the Summary leads with the hardest stretch, Recovery and the short nights, and the questions follow', () => {
  const report = reportOn({
    steps: week(8000),
    workoutMinutes: [20, 0, 90, 120, 0, 0, 0],
    loadRatio: [1, 0.95, 1.32, 1.48, 1.4, 1.28, 1.2],
    recovery: [70, 60, 62, 20, 0, 30, 58],
    sleepMinutes: [450, 460, 440, 330, 300, 420, 470],
  });
  expect(report.Summary.split('\n\n')).toEqual([
    'Your hardest stretch ran from Wednesday 4 March to Thursday 5 March, with 3 hours 30 minutes of workouts. Recovery averaged 10 on the 2 mornings after, against 56 on the others. Training Load peaked at 1.48 (high) on Thursday 5 March, and spent 3 days above the optimal range. By Sunday 8 March it was 1.20 (optimal).',
    'You slept under 6 hours on 2 of 7 nights. The shortest night, 5 hours, ended on Friday 6 March. Recovery was 46 points lower after short nights than after the others.',
    'Recovery averaged 43, and was high on 1 of 7 mornings and low on 3. It stayed low for 3 mornings in a row, from Thursday 5 March to Saturday 7 March. It was lowest, at 0, on Friday 6 March, after a short night.',
  ]);
  expect(report[QUESTIONS]).toMatch(/^You were most active from Wed.*shortest night.*Recovery stayed low/s);
  expect(report.Sleep).not.toContain('shortest');
});

test('Recovery and load lead even where more stood out, which then goes to its own section', () => {
  const { Summary, Activity } = reportOn(
    { recovery: week(50), loadRatio: week(1), sleepMinutes: week(300), steps: week(9000) },
    { usual: { steps: { mean: 7000, sd: 500, days: 28 } } },
  );
  expect(Summary).toMatch(/under 6 hours on all 7 nights.*Training Load stayed.*Recovery averaged 50/s);
  expect(Activity).toContain('You walked 2,000 steps a day more than usual.');
});

test.each([
  [58, 'Your resting heart rate averaged 58 bpm, close to your usual.'],
  [53, 'Your resting heart rate was 5 bpm higher than usual.'],
  [62, 'Your resting heart rate was 4 bpm lower than usual.'],
])('against a usual of %d: %s', (mean, text) => {
  const report = reportOn({ restingHr: week(58) }, { usual: { restingHr: { mean, sd: 2, days: 28 } } });
  expect(report.Summary + report.Heart).toContain(text);
});

test('a cold shows as a spell of raised resting heart rate', () => {
  const { Summary } = reportOn(
    { restingHr: [55, 56, 63, 66, 62, 56, 55], hrvMs: [60, 60, 40, 40, 40, 60, 60] },
    { usual: { restingHr: { mean: 55, sd: 1.5, days: 28 } } },
  );
  expect(Summary).toContain(
    'raised for 3 days in a row, from Wednesday 4 March to Friday 6 March, and peaked at 66 bpm. HRV was 20 ms lower',
  );
});

test('days on target are counted against the target that held on each', () => {
  const food = { dietKcal: [2200, 2300, 1500, 2000], protein: [100, 120, 50, 99] };
  const targets = { kcalTarget: 2000, proteinTarget: 100 };
  expect(reportOn(food, { targets }).Summary).toContain(
    'within 10% of your 2,000 kcal target on 2 of 4 days, above it on 1 and below it on 1. Protein reached your 100 g target on 2 days.',
  );
  const earlier = [undefined, { ...targets, kcalTarget: 2400 }];
  expect(reportOn({ ...food, targets: earlier }, { targets }).Summary).toContain(
    'of your target on 3 of 4 days',
  );
});

test('a month finds the weekends', () => {
  const sleepMinutes = Array.from({ length: 28 }, (_, index) => (index % 7 > 4 ? 500 : 430));
  expect(reportOn({ sleepMinutes }, { windowDays: 30 }).Summary).toContain(
    'You slept 1 hour 10 minutes a night more at weekends than on weekdays.',
  );
});

test('the lowest morning is told, also where a count happens to equal it', () => {
  expect(reportOn({ steps: week(1), recovery: [2, 60, 60, 2, 60, 60, 60] }).Summary).toContain(
    'low on 2 of 7 mornings. It was lowest, at 2, on 2 mornings, most recently on Thursday 5 March.',
  );
});

test('Stress Trend is the latest that is known', () => {
  const { Heart } = reportOn({ restingHr: week(55), stressTrend: ['falling', 'rising', 'unknown'] });
  expect(Heart).toContain('Stress Trend was rising on Tuesday 3 March');
});

test('food logged yesterday and today is not called a single recording', () => {
  const { Nutrition } = reportOn({ steps: week(1), dietKcal: [1900, 450], leftOut: [[], ['dietKcal']] });
  expect(Nutrition).toContain('Your logged food was 1,900 kcal on Monday 2 March.');
  expect(Nutrition).toContain('known for only 2 days. One day is left out as unfinished');
  expect(Nutrition).not.toContain('once');
});

test('where no value counts, what there is is used and called provisional', () => {
  const { Nutrition } = reportOn({ steps: week(1), dietKcal: [450], leftOut: [['dietKcal']] });
  expect(Nutrition).toMatch(/450 kcal.*provisional/s);
});

test('a gap is left out of the average and named', () => {
  const { Sleep } = reportOn({ steps: week(5000), sleepMinutes: [400, null, 479.6] });
  expect(Sleep).toContain('You slept an average of 7 hours 20 minutes a night.');
  expect(Sleep).toContain('Your longest night, 8 hours, ended on Wednesday 4 March');
  expect(Sleep).toContain('known for only 2 days');
});

test.each([
  ['within the usual swing', [52, 60, 53, 56, 61, 54, 62]],
  ['too small to notice', [55, 55, 55, 55, 56, 56, 56]],
])('a change %s is no change', (_name, restingHr) => {
  expect(reportOn({ restingHr }).Heart).toContain('with no clear change');
});

test('five readings are too few for any trend', () => {
  expect(reportOn({ restingHr: [50, 50, 60, 70, 70] }).Summary).toMatch(/^Nothing stands out yet/);
});

test('rest days are not workouts', () => {
  const { Activity } = reportOn({ steps: [1, 1, 1], workoutMinutes: [45, 0, 30] });
  expect(Activity).toContain('You worked out on 2 days, for 1 hour 15 minutes in all.');
});

test('whatever the days, each section says something, makes no claim and gives no extreme twice', () => {
  const some = (min, max, scale = 1) =>
    fc.option(fc.integer({ min, max }), { freq: 4 }).map((value) => value && value / scale);
  const day = fc.record({
    steps: some(0, 30_000),
    activeKcal: some(0, 2000),
    workoutMinutes: some(0, 200),
    vo2max: some(30, 60),
    restingHr: some(40, 90),
    hrvMs: some(10, 150),
    sleepMinutes: some(100, 600),
    deepMinutes: some(0, 120),
    sleepEfficiency: some(60, 100, 100),
    dietKcal: some(500, 4000),
    protein: some(0, 200),
    recovery: some(0, 100),
    heartScore: some(0, 100),
    loadRatio: some(40, 200, 100),
  });
  const request = {
    windowDays: 30,
    targets: { kcalTarget: 2000, proteinTarget: 100 },
    usual: { restingHr: { mean: 55, sd: 2, days: 30 }, steps: { mean: 5000, sd: 900, days: 30 } },
  };
  fc.assert(
    fc.property(
      fc.array(day, { minLength: 3, maxLength: 20, size: 'max' }),
      fc.boolean(),
      (days, isSorted) => {
        // Sorting each field makes clear trends, which random days seldom have.
        const column = (field) => days.map((one) => one[field]).sort((a, b) => (isSorted ? a - b : 0));
        const sections = sectionsOn(
          Object.fromEntries(Object.keys(days[0]).map((one) => [one, column(one)])),
          request,
        );
        for (const body of sections.map(bodyOf)) {
          expect(body).toMatch(/^[A-Z].*[.?]$/s);
          expect(body).not.toMatch(/NaN|undefined|null|false| {2}/);
          expect(replaceClaims(body)).toBe(body);
        }

        const passages = sections.flatMap((section) => section.passages);
        expect(passages.filter((one) => wordingFault(textOf(one.statements), one))).toEqual([]);
        expect(figuresIn(bodyOf(sections.at(-1)))).toEqual([]);
        const statements = passages.flatMap((passage) => passage.statements);
        expect(new Set(statements.map(({ measure, text }) => measure + text)).size).toBe(statements.length);
        const keysOf = ({ measure, text }) =>
          figuresIn(text).map(({ value, unit }) => `${measure} ${value} ${unit}`);
        const said = statements.flatMap(keysOf);
        for (const key of statements.filter(({ isOptional }) => isOptional).flatMap(keysOf)) {
          if (!key.endsWith('null')) expect(said.filter((other) => other === key)).toHaveLength(1);
        }
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});
