import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, MINUTE_MS, dateOfDayNumber, dayNumber, type Instant, type LocalDate } from './dates';

/** Converts between instants and the wall clock of one time zone. */
export interface Calendar {
  dateOf(instant: Instant): LocalDate;
  /** Wall-clock minutes after the midnight of the instant's date. */
  minuteOf(instant: Instant): number;
  /** The date's first instant. */
  startOf(date: LocalDate): Instant;
  /** A time that occurs twice gives the earlier instant; a skipped one moves forward with the clocks. */
  instantAt(date: LocalDate, minute: number): Instant;
}

function calendarWith(offsetMinutesAt: (instant: Instant) => number): Calendar {
  const offsetAt = (instant: Instant) => offsetMinutesAt(instant) * MINUTE_MS;
  const wallClock = (instant: Instant) => instant + offsetAt(instant);

  function instantAt(date: LocalDate, minute: number): Instant {
    const wall = dayNumber(date) * DAY_MS + minute * MINUTE_MS;
    const beforeChange = wall - offsetAt(wall - DAY_MS);
    if (wallClock(beforeChange) === wall) return beforeChange;
    const afterChange = wall - offsetAt(wall + DAY_MS);
    return wallClock(afterChange) === wall ? afterChange : beforeChange;
  }

  return {
    dateOf: (instant) => dateOfDayNumber(Math.floor(wallClock(instant) / DAY_MS)),
    minuteOf: (instant) => Math.floor((((wallClock(instant) % DAY_MS) + DAY_MS) % DAY_MS) / MINUTE_MS),
    startOf: (date) => instantAt(date, 0),
    instantAt,
  };
}

/** Follows the device's zone, also when the device travels. */
export const systemCalendar: Calendar = calendarWith((instant) => -new Date(instant).getTimezoneOffset());

/** Throws a RangeError for a name that is not an IANA time zone. */
export function zoneCalendar(zone: string): Calendar {
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions();
  return calendarWith((instant) => tzOffset(timeZone, new Date(instant)));
}

/** For a zone that came from the phone, whose offsets the JavaScript engine may not know. */
export function zoneCalendarOr(zone: string, fallback: Calendar): Calendar {
  try {
    const calendar = zoneCalendar(zone);
    calendar.dateOf(0);
    return calendar;
  } catch {
    return fallback;
  }
}
