import fc from 'fast-check';
import { DEFAULT_TARGETS, targetHistoryOf, targetsOn, withTargets } from '../model';
import { DAY_MS, addDays } from '../time';
import { mergeSettings, mergeStays } from '.';

const FRESH = { ...DEFAULT_TARGETS, pastTargets: [], units: 'metric', windowDays: 7 };
const dateOf = (day) => addDays('2026-01-01', day);
const days = fc
  .uniqueArray(fc.integer({ min: 1, max: 20 }), { maxLength: 4 })
  .map((all) => all.sort((a, b) => a - b));
const changed = (settings, day, kcalTarget) => ({
  ...settings,
  ...withTargets(settings, { kcalTarget, proteinTarget: 100 }, dateOf(day)),
});
const kcalOn = (settings, day) => targetsOn(targetHistoryOf(settings), dateOf(day)).kcalTarget;

test('saved targets fill the time before this phone’s were chosen', () => {
  const saved = { ...changed(changed(FRESH, 5, 2200), 10, 2400), units: 'imperial' };
  expect(mergeSettings(FRESH, saved)).toEqual(saved);
  const merged = mergeSettings(changed(FRESH, 15, 1800), saved);
  expect([4, 5, 14, 15].map((day) => kcalOn(merged, day))).toEqual([2000, 2200, 2400, 1800]);
  expect(merged.units).toBe('imperial');
});

test('merging settings a second time changes no day’s target', () => {
  const histories = fc
    .tuple(days, fc.nat(2))
    .map(([all, shift]) =>
      all.reduce((settings, day) => changed(settings, day, 2100 + ((day + shift) % 3) * 100), FRESH),
    );
  fc.assert(
    fc.property(histories, histories, (own, saved) => {
      const once = mergeSettings(own, saved);
      expect(mergeSettings(once, saved)).toEqual(once);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a new phone gains the saved journeys, and an old one keeps its own', () => {
  const travelled = [
    { since: 0, zone: 'Europe/Prague' },
    { since: DAY_MS, zone: 'Asia/Tokyo' },
  ];
  const fresh = [{ since: 0, zone: 'America/Chicago' }];
  expect(mergeStays(fresh, travelled, 3 * DAY_MS - 1)).toEqual([
    ...travelled,
    { since: 3 * DAY_MS, zone: 'America/Chicago' },
  ]);
  expect(mergeStays(travelled, fresh, 3 * DAY_MS)).toEqual(travelled);
});

test('merged stays are in order, end in this phone’s zone, and a second merge changes nothing', () => {
  const zones = ['Europe/Prague', 'Asia/Tokyo', 'America/Chicago'];
  const histories = fc
    .tuple(days, fc.nat(2))
    .map(([all, shift]) =>
      [0, ...all].map((day, index) => ({ since: day * DAY_MS, zone: zones[(index + shift) % 3] })),
    );
  fc.assert(
    fc.property(
      histories,
      histories,
      fc.integer({ min: 1, max: 22 }),
      fc.nat(1),
      (own, saved, day, early) => {
        const savedAt = day * DAY_MS - early;
        const once = mergeStays(own, saved, savedAt);
        expect(once.every(({ since }, index) => index === 0 || since > once[index - 1].since)).toBe(true);
        expect(once.at(-1).zone).toBe(own.at(-1).zone);
        expect(mergeStays(once, saved, savedAt)).toEqual(once);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
