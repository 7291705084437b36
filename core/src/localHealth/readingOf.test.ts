import fc from 'fast-check';
import { buildDays } from '../days';
import { addDays, datesIn, zoneCalendar } from '../time';
import { EMPTY_SAMPLES, datesOf, daysOf, latestVo2max, readingOf, sampleHistory, sampleSetOf } from '.';

const TICK = 30 * 60_000;

/** Clock changes by an hour both ways, by half an hour, at midnight, and by a whole skipped day. */
const PLACES = [
  ['UTC', '2026-05-12'],
  ['Europe/Prague', '2026-10-25'],
  ['America/New_York', '2026-03-08'],
  ['Australia/Lord_Howe', '2026-04-05'],
  ['America/Sao_Paulo', '2017-10-15'],
  ['America/Sao_Paulo', '2018-02-17'],
  ['Pacific/Apia', '2011-12-30'],
];

/** In order of rank. */
const SOURCES = [
  { source: 'manual', sourceName: 'Health' },
  { source: 'watch', sourceName: 'A' },
  { source: 'watch', sourceName: 'B' },
  { source: 'phone', sourceName: 'A' },
  { source: 'other', sourceName: 'A' },
];

const walks = fc.array(
  fc.record({ from: fc.nat(120), ticks: fc.oneof(fc.nat(2), fc.nat(70)), value: fc.nat(3), rank: fc.nat(4) }),
  { maxLength: 25, size: 'max' },
);

test.each(PLACES)('totals in %s around %s match a count by half hours', (zone, date) => {
  const origin = Date.parse(addDays(date, -1));
  const format = new Intl.DateTimeFormat('sv', { timeZone: zone });
  const dateOfTick = Array.from({ length: 200 }, (_, tick) => format.format(origin + tick * TICK));

  fc.assert(
    fc.property(walks, (all) => {
      const expected = {};
      const count = (tick, value) => (expected[dateOfTick[tick]] = (expected[dateOfTick[tick]] ?? 0) + value);
      for (const { from, ticks, value, rank } of new Map(
        all.map((walk) => [JSON.stringify(walk), walk]),
      ).values()) {
        const isTaken = (start, end) =>
          all.some((w) => w.rank < rank && w.from <= start && w.from + w.ticks >= end);
        if (ticks === 0 && !isTaken(from, from)) count(from, value);
        for (let tick = from; tick < from + ticks; tick++)
          if (!isTaken(tick, tick + 1)) count(tick, value / ticks);
      }

      const samples = sampleSetOf(
        [...all, ...all.slice(0, 2)].map(({ from, ticks, value, rank }) => ({
          type: 'activeKcal',
          start: origin + from * TICK,
          end: origin + (from + ticks) * TICK,
          value,
          ...SOURCES[rank],
        })),
      );
      const days = daysOf(samples, zoneCalendar(zone), 0);
      for (const day of days) expect(day.activeKcal ?? 0).toBeCloseTo(expected[day.date] ?? 0, 9);
      expect(days.filter((day) => day.activeKcal !== null).map((day) => day.date)).toEqual(
        Object.keys(expected).sort(),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});

test.each(PLACES.slice(0, -1))(
  'a date in %s around %s is the same read alone as in a long read',
  (zone, date) => {
    const calendar = zoneCalendar(zone);
    const today = addDays(date, 4);
    const samples = sampleHistory('watch', today, calendar.instantAt(today, 600), calendar, { days: 9 });
    const alone = datesIn(datesOf(samples, calendar)).flatMap((first) => {
      const range = { first, last: first };
      return buildDays(readingOf(samples, range, calendar), range, calendar, 0);
    });
    expect(alone).toEqual(expect.arrayContaining(daysOf(structuredClone(samples), calendar, 0)));
  },
);

test('no samples give no days', () => {
  expect(datesOf(EMPTY_SAMPLES, zoneCalendar('UTC'))).toBeNull();
  expect(daysOf(EMPTY_SAMPLES, zoneCalendar('UTC'), 0)).toEqual([]);
});

test('a store can be read as of an earlier time', () => {
  const at = (hour) => ({
    start: Date.UTC(2026, 4, 12, hour),
    end: Date.UTC(2026, 4, 12, hour),
    source: 'watch',
  });
  const samples = sampleSetOf(
    [8, 12].flatMap((hour) => ['steps', 'vo2max'].map((type) => ({ type, ...at(hour), value: hour }))),
  );
  const range = { first: '2026-05-12', last: '2026-05-12' };
  expect(readingOf(samples, range, zoneCalendar('UTC'), at(9).end)).toMatchObject({
    steps: [{ value: 8 }],
    vo2max: [{ value: 8 }],
  });
  expect([8, 12, 13].map((hour) => latestVo2max(samples, at(hour).start)?.value)).toEqual([undefined, 8, 12]);
});
