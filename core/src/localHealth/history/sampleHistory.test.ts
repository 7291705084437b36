import { scoreDays } from '../../scores';
import { zoneCalendar } from '../../time';
import { daysOf, sampleHistory } from '..';
import { forEachRow } from '../table';

const calendar = zoneCalendar('Europe/Prague');
const TODAY = '2026-05-12';
const NOW = calendar.instantAt(TODAY, 9 * 60 + 30);

const history = (kind, options?) => sampleHistory(kind, TODAY, NOW, calendar, options);
const scored = (kind, options?) => scoreDays(daysOf(history(kind, options), calendar, NOW));

test('a watch wearer has every score, a hard week and a night without the watch', () => {
  const days = scored('watch', { days: 90 });
  const month = days.slice(-30);
  expect(days).toHaveLength(90);
  expect(Object.values(days.at(-1).derived)).not.toContain(null);
  expect(month.some((day) => day.derived.loadRatio > 1.3)).toBe(true);
  expect(month.filter((day) => day.metrics.sleepMinutes === null)).toHaveLength(1);
  expect(days.filter((day) => day.metrics.vo2max !== null).length).toBeGreaterThan(5);
});

test('a phone gives steps and an estimated load, and no sign of a watch', () => {
  expect(history('phone').latestHeartRateAt).toBeNull();
  expect(scored('phone').at(-2)).toMatchObject({
    metrics: { sources: ['phone'] },
    derived: { recovery: null, loadRatio: expect.any(Number) },
    load: { day: { isEstimated: true } },
  });
});

test('a new user is still building a baseline', () => {
  expect(scored('new').at(-1).hrv).toMatchObject({ status: 'building', baselineDays: 4 });
});

test('nothing is later than now', () => {
  const { tables, latestHeartRateAt } = history('watch', { days: 3 });
  const ends = [latestHeartRateAt];
  for (const table of Object.values(tables)) forEachRow(table, (_, end) => ends.push(end));
  expect(Math.max(...ends)).toBeLessThanOrEqual(NOW);
});

test('the seed decides the life', () => {
  expect(history('new', { seed: 2 })).toEqual(history('new', { seed: 2 }));
  expect(history('new', { seed: 2 })).not.toEqual(history('new', { seed: 3 }));
});

test('a later now carries on, and keeps the finished days', () => {
  const later = sampleHistory('new', TODAY, calendar.instantAt('2026-05-22', 600), calendar);
  const days = daysOf(later, calendar, 0);
  expect(days).toHaveLength(15);
  expect(days.slice(0, 4)).toEqual(daysOf(history('new'), calendar, 0).slice(0, 4));
});
