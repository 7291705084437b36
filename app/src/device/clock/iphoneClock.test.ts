import { systemCalendar } from '@health-trends/core/time';
import { createIphoneClock } from './iphoneClock';

const { DateTimeFormat } = Intl;
const LANDING = Date.parse('2026-05-12T23:30Z');

/** As in Hermes: `Intl` follows the phone's zone, and `Date` stays in the one that the app started in. */
function phoneIn(launchZone: string) {
  let timeZone = launchZone;
  jest.useFakeTimers({ now: LANDING - 60_000 });
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    return options ? new DateTimeFormat(locale, options) : { resolvedOptions: () => ({ timeZone }) };
  });
  const clock = createIphoneClock();
  return function calendarAfterMovingTo(zone: string) {
    timeZone = zone;
    jest.advanceTimersByTime(1000);
    return clock.calendar();
  };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('keeps to `Date` while the zone stays', () => {
  expect(phoneIn('Europe/Prague')('Europe/Prague')).toBe(systemCalendar);
});

test('follows a flight, and the flight home, without a restart', () => {
  const moveTo = phoneIn('Europe/Prague');
  const wallClocks = ['America/New_York', 'Asia/Kolkata', 'Europe/Prague']
    .map(moveTo)
    .map((calendar) => [calendar.dateOf(LANDING), calendar.minuteOf(LANDING) / 60]);
  expect(wallClocks).toEqual([
    ['2026-05-12', 19.5],
    ['2026-05-13', 5],
    ['2026-05-13', 1.5],
  ]);
});

test('carries on in a zone that `Intl` does not know', () => {
  expect(phoneIn('Europe/Prague')('Nowhere/New')).toBe(systemCalendar);
});
