import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS, addDays, livedCalendar, withZone, zoneCalendar } from '.';

const ZONES = [
  'Europe/Prague',
  'America/Chicago',
  'America/Santiago',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const calendarOf = (stays) => livedCalendar(stays, zoneCalendar(stays.at(-1).zone));

/** The stays after the app, last seen at one time, is opened in another zone. */
const fly = (stays, zone, lastSeenAt, now = lastSeenAt) =>
  withZone(stays, { zone, calendar: zoneCalendar(zone), lastSeenAt, now });

const livingIn = (zone) => fly([], zone, 0);
const at = (zone, date, hours) => zoneCalendar(zone).instantAt(date, hours * 60);
const hoursOf = (calendar, date) => (calendar.startOf(addDays(date, 1)) - calendar.startOf(date)) / HOUR_MS;

test('over any flights, every instant has one date, dates never go back, and ended ones stay', () => {
  const minutes = fc.integer({ min: 0, max: 3000 });
  const flight = fc.record({ zone: fc.constantFrom(...ZONES), stayed: minutes, unseen: minutes });
  // Both weeks have a change of the clocks.
  const departure = fc.constantFrom(Date.UTC(2026, 2, 27), Date.UTC(2026, 8, 4));
  fc.assert(
    fc.property(departure, fc.array(flight, { minLength: 1, maxLength: 5 }), (start, flights) => {
      let stays = livingIn('Europe/Prague');
      let now = start;
      for (const { zone, stayed, unseen } of flights) {
        const before = calendarOf(stays);
        const lastSeenAt = now + stayed * MINUTE_MS;
        now = lastSeenAt + unseen * MINUTE_MS;
        stays = fly(stays, zone, lastSeenAt, now);
        const after = calendarOf(stays);
        const settled = lastSeenAt - QUARTER_HOUR_MS;
        for (let date = before.dateOf(start); date <= before.dateOf(settled); date = addDays(date, 1)) {
          expect(after.startOf(date)).toBe(before.startOf(date));
        }
        expect(after.minuteOf(settled)).toBe(before.minuteOf(settled));
        expect(after.dateOf(now) >= zoneCalendar(zone).dateOf(now)).toBe(true);
      }

      const calendar = calendarOf(stays);
      let previous = '';
      for (let instant = start; instant < now + 30 * HOUR_MS; instant += 11 * QUARTER_HOUR_MS) {
        const date = calendar.dateOf(instant);
        const [first, next] = [calendar.startOf(date), calendar.startOf(addDays(date, 1))];
        expect([date >= previous, first <= instant, instant < next]).toEqual([true, true, true]);
        expect([calendar.dateOf(first), calendar.dateOf(next - 1), first % QUARTER_HOUR_MS]).toEqual([
          date,
          date,
          0,
        ]);
        previous = date;
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test.each([
  ['America/Chicago', 31],
  ['Asia/Tokyo', 16],
])('a midday flight from Prague to %s makes one date of %i hours', (zone, hours) => {
  const calendar = calendarOf(fly(livingIn('Europe/Prague'), zone, at('Europe/Prague', '2026-12-15', 12)));
  const lengths = ['2026-12-14', '2026-12-15', '2026-12-16'].map((date) => hoursOf(calendar, date));
  expect(lengths).toEqual([24, hours, 24]);
  expect(calendar.minuteOf(at('Europe/Prague', '2026-12-14', 23))).toBe(23 * 60);
  expect(calendar.instantAt('2026-12-14', 23 * 60)).toBe(at('Europe/Prague', '2026-12-14', 23));
});

test('a date skipped at the date line is empty', () => {
  const departure = at('Pacific/Pago_Pago', '2026-12-15', 23.5);
  const calendar = calendarOf(fly(livingIn('Pacific/Pago_Pago'), 'Pacific/Kiritimati', departure));
  expect([calendar.dateOf(departure), hoursOf(calendar, '2026-12-16')]).toEqual(['2026-12-17', 0]);
});

describe('landing in Chicago on the evening of the 15th, when Prague has the 16th', () => {
  const landing = at('America/Chicago', '2026-12-15', 19);
  const takeOff = at('Europe/Prague', '2026-12-15', 14);
  const home = livingIn('Europe/Prague');

  it('is still the 15th', () => {
    expect(calendarOf(fly(home, 'America/Chicago', takeOff, landing)).dateOf(landing)).toBe('2026-12-15');
  });

  it('stays the 16th where the app has already shown that date', () => {
    const calendar = calendarOf(fly(home, 'America/Chicago', landing));
    expect([calendar.dateOf(landing), calendar.minuteOf(landing)]).toEqual(['2026-12-16', -5 * 60]);
  });

  it('gives the first night Chicago’s clock, though the app is only opened after it', () => {
    const calendar = calendarOf(
      fly(home, 'America/Chicago', takeOff, at('America/Chicago', '2026-12-16', 7)),
    );
    const bedtime = at('America/Chicago', '2026-12-15', 22);
    expect([calendar.dateOf(bedtime), calendar.minuteOf(bedtime)]).toEqual(['2026-12-15', 22 * 60]);
  });
});

test('a zone that is set for a moment, or under a wrong clock, leaves no trace', () => {
  const home = livingIn('Europe/Prague');
  const now = at('Europe/Prague', '2026-12-15', 14);
  expect(fly(fly(home, 'Asia/Tokyo', now), 'Europe/Prague', now + MINUTE_MS)).toEqual(home);
  expect(fly(fly(home, 'Asia/Tokyo', now + 1e10), 'Asia/Tokyo', now)).toEqual(fly(home, 'Asia/Tokyo', now));
});
