import { emptyDay } from '../model';
import { addDays, rangeEnding } from '../time';
import { cardioCapacityOf, scoreDays, seriesOf } from '.';

const TODAY = '2026-05-12';

/** Rows by their age in days. */
const scored = (rows) =>
  scoreDays(
    Object.entries(rows).map(([age, fields]) => ({ ...emptyDay(addDays(TODAY, -age), 1), ...fields })),
    { through: TODAY },
  );
const series = (rows, id, length = 3) => seriesOf(scored(rows), id, rangeEnding(TODAY, length));
const walked = (steps, source = 'phone') => ({ steps, sourcesByGroup: { steps: [source] } });

test('today’s steps are drawn as "so far" and stay out of the averages', () => {
  const { points, summary, sources } = series(
    { 8: walked(2000, 'watch'), 2: walked(8000), 0: walked(50) },
    'steps',
  );
  expect(points).toMatchObject([
    { value: 8000, average: 5000, leftOut: null },
    { value: null, average: 8000, leftOut: null },
    { value: 50, average: 8000, leftOut: 'unfinished' },
  ]);
  expect(summary).toMatchObject({ min: 8000, max: 8000, average: 8000, days: 1, despite: [] });
  expect(sources).toEqual(['phone']);
});

test('today counts where it is all there is', () => {
  expect(series({ 0: walked(5000) }, 'activityScore').summary).toMatchObject({
    average: 35,
    despite: ['unfinished'],
  });
});

const everyDay = (length, fields) => Object.fromEntries(Array.from({ length }, (_, age) => [age, fields]));
const NIGHT = { hrvMs: 50, hrvTiming: 'night', hrvTracker: 'watch' };
const RESTING = { restingHr: 55, restingHrTracker: 'watch' };

test.each([
  ['hrv', NIGHT, { hrvMs: 300 }, 'artefact'],
  ['hrv', NIGHT, { hrvMs: 90, hrvTiming: 'mindful' }, 'otherTiming'],
  ['hrv', NIGHT, { hrvMs: 90, hrvTracker: 'app:Ring' }, 'otherTracker'],
  ['restingHr', RESTING, { restingHr: 20 }, 'artefact'],
  ['restingHr', RESTING, { restingHr: 48, restingHrTracker: 'app:Ring' }, 'otherTracker'],
  ['sleepMinutes', { sleepMinutes: 450 }, { sleepMinutes: 120, isNightIncomplete: true }, 'partlyTracked'],
  ['dietKcal', { dietKcal: 2000 }, { dietKcal: 1100 }, 'partlyLogged'],
  ['protein', { dietKcal: 2000, protein: 90 }, { dietKcal: 300, protein: 9 }, 'partlyLogged'],
  ['steps', { steps: 9000 }, { steps: 2269, isUnfinished: true }, 'unfinished'],
])('%s of %j leaves out %j', (id, usual, odd, reason) => {
  const clean = series(everyDay(12, usual), id, 7);
  const { points, summary } = series({ ...everyDay(12, usual), 2: { ...usual, ...odd } }, id, 7);
  expect(points[4].leftOut).toBe(reason);
  expect(summary).toEqual({ ...clean.summary, days: clean.summary.days - 1 });
  expect(points.at(-1).average).toBe(summary.average);
});

test('between two kinds of reading that are as common, the newer one counts', () => {
  const { summary } = series({ 1: { ...NIGHT, hrvMs: 90, hrvTracker: 'app:Ring' }, 0: NIGHT }, 'hrv');
  expect(summary).toMatchObject({ days: 1, latest: { date: TODAY, value: 50 } });
});

test('where nothing counts, all there is is used, with the reasons', () => {
  expect(series({ 1: { dietKcal: 600 }, 0: { dietKcal: 400 } }, 'dietKcal').summary).toMatchObject({
    average: 500,
    despite: ['partlyLogged', 'unfinished'],
  });
});

test('a rest day has 0 workout minutes, and a day without any activity is a gap', () => {
  expect(series({ 2: walked(1000), 0: {} }, 'workoutMinutes').points.map((point) => point.value)).toEqual([
    0,
    null,
    null,
  ]);
});

test.each([[{}], [{ 40: walked(1) }]])('a window without values has no summary', (rows) => {
  expect(series(rows, 'steps', 7)).toMatchObject({ points: { length: 7 }, summary: null, sources: [] });
});

test('Cardio Capacity shows 90 days, or else the latest reading', () => {
  const older = { 200: { vo2max: 40 }, 90: { vo2max: 41 } };
  expect(cardioCapacityOf(scored({ ...older, 89: { vo2max: 42 } }), TODAY)).toMatchObject({
    kind: 'recent',
    readings: [{ value: 42 }],
  });
  expect(cardioCapacityOf(scored(older), TODAY)).toEqual({
    kind: 'older',
    latest: { date: addDays(TODAY, -90), value: 41 },
  });
  expect(cardioCapacityOf([], TODAY)).toEqual({ kind: 'none' });
});
