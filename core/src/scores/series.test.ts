import { DEFAULT_TARGETS, emptyDay } from '../model';
import { addDays, rangeEnding } from '../time';
import { cardioCapacityOf, scoreDays, seriesOf } from '.';

const TODAY = '2026-05-12';

/** Rows by their age in days. */
const scored = (rows) =>
  scoreDays(
    Object.entries(rows).map(([age, fields]) => ({ ...emptyDay(addDays(TODAY, -age), 1), ...fields })),
    DEFAULT_TARGETS,
  );
const series = (rows, id, length = 3) => seriesOf(scored(rows), id, rangeEnding(TODAY, length), TODAY);
const walked = (steps, source = 'phone') => ({ steps, sourcesByGroup: { steps: [source] } });

test('today’s steps are drawn as "so far" and stay out of the averages', () => {
  const { points, summary, sources } = series(
    { 8: walked(2000, 'watch'), 2: walked(8000), 0: walked(50) },
    'steps',
  );
  expect(points).toMatchObject([
    { value: 8000, average: 5000, isSoFar: false },
    { value: null, average: 8000, isSoFar: false },
    { value: 50, average: 8000, isSoFar: true },
  ]);
  expect(summary).toMatchObject({ min: 8000, max: 8000, average: 8000, days: 1, isSoFar: false });
  expect(sources).toEqual(['phone']);
});

test('today counts where it is all there is', () => {
  expect(series({ 0: walked(5000) }, 'activityScore').summary).toMatchObject({ average: 35, isSoFar: true });
});

test('last night’s readings are finished', () => {
  const { points, summary } = series({ 1: { hrvMs: 40, hrvTiming: 'daytime' }, 0: { hrvMs: 60 } }, 'hrv', 2);
  expect(points).toMatchObject([{ isDaytime: true }, { isSoFar: false, average: 50 }]);
  expect(summary.latest).toEqual({ date: TODAY, value: 60 });
});

test('a rest day has 0 workout minutes, and a day without any activity is a gap', () => {
  expect(series({ 2: walked(100), 0: {} }, 'workoutMinutes').points.map((point) => point.value)).toEqual([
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
