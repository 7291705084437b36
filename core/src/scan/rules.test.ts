import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../time';
import { PAUSED, followPause, nextScanAt, progressFrom, searchStart } from './rules';

const NOW = Date.parse('2026-05-12T09:00Z');
const instants = fc.integer({ min: -400 * 24, max: 400 * 24 }).map((hours) => NOW + hours * HOUR_MS);

test('a run is due at first, and from exactly six hours after the last', () => {
  expect(nextScanAt(null, NOW)).toBeNull();
  expect(nextScanAt(NOW, NOW)).toBe(NOW + 6 * HOUR_MS);
  expect(nextScanAt(NOW, NOW + 6 * HOUR_MS - 1)).toBe(NOW + 6 * HOUR_MS);
  expect(nextScanAt(NOW, NOW + 6 * HOUR_MS)).toBeNull();
});

test('a clock that was put back delays a run by under twelve hours', () => {
  expect(nextScanAt(NOW + 5 * HOUR_MS, NOW)).toBe(NOW + 11 * HOUR_MS);
  expect(nextScanAt(NOW + 365 * DAY_MS, NOW)).toBeNull();
});

test('a search goes back a week before the last one, however long ago that was', () => {
  const progress = { switchedOnAt: NOW - 100 * DAY_MS, searchedAt: NOW - 30 * DAY_MS };
  expect(searchStart(progress, NOW)).toBe(NOW - 37 * DAY_MS);
});

test('with any clock, a search takes no photo from before the switch and misses none since the last search', () => {
  fc.assert(
    fc.property(instants, instants, instants, (switchedOnAt, searchedAt, now) => {
      const start = searchStart({ switchedOnAt, searchedAt }, now);
      expect(start).toBeGreaterThanOrEqual(switchedOnAt);
      expect(start).toBeLessThanOrEqual(Math.max(switchedOnAt, Math.min(searchedAt, now)));
    }),
    { seed: 1 },
  );
});

test('with any clock, a search after a pause takes no photo from before its end', () => {
  fc.assert(
    fc.property(instants, instants, instants, instants, (switchedOnAt, pausedAt, resumedAt, now) => {
      const paused = followPause(progressFrom(switchedOnAt, Infinity), PAUSED, pausedAt);
      expect(searchStart(followPause(paused, Infinity, resumedAt), now)).toBeGreaterThanOrEqual(resumedAt);
    }),
    { seed: 1 },
  );
});
