import fc from 'fast-check';
import { HOUR_MS, addDays, datesIn, rangeEnding, weekdayOf, zoneCalendar } from '.';

const ZONES = ['Europe/Prague', 'America/Santiago', 'America/Havana', 'Asia/Kolkata', 'Australia/Lord_Howe'];

test('every instant lies between the start of its date and the start of the next', () => {
  const instants = fc.integer({ min: Date.UTC(2014, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), instants, (zone, instant) => {
      const calendar = zoneCalendar(zone);
      const date = calendar.dateOf(instant);
      expect(calendar.startOf(date)).toBeLessThanOrEqual(instant);
      expect(calendar.startOf(addDays(date, 1))).toBeGreaterThan(instant);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['Europe/Prague', '2026-03-29', 23],
  ['Europe/Prague', '2026-10-25', 25],
  ['America/Santiago', '2026-09-06', 23],
  ['America/Havana', '2026-11-01', 25],
])('in %s, %s lasts %d hours', (zone, date, hours) => {
  const calendar = zoneCalendar(zone);
  expect(calendar.startOf(addDays(date, 1)) - calendar.startOf(date)).toBe(hours * HOUR_MS);
  expect(calendar.dateOf(calendar.startOf(date))).toBe(date);
});

test('dates step by the calendar', () => {
  expect(datesIn(rangeEnding('2024-03-01', 3))).toEqual(['2024-02-28', '2024-02-29', '2024-03-01']);
  expect(weekdayOf('2027-01-06')).toBe(3);
});

test('an unknown zone is refused', () => {
  expect(() => zoneCalendar('Mars/Olympus')).toThrow(/time zone/);
});
