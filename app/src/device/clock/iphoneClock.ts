import { systemCalendar, zoneCalendar, type Calendar } from '@health-trends/core/time';
import type { Clock } from './clock.types';

/** Asking for the zone builds a native formatter, so a burst of calls shares one answer. */
const ZONE_FRESH_MS = 1000;

const phoneZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A zone whose offsets cannot be read is left to `Date`, which is right again from the next launch. */
function calendarIn(zone: string): Calendar {
  try {
    const calendar = zoneCalendar(zone);
    calendar.dateOf(Date.now());
    return calendar;
  } catch {
    return systemCalendar;
  }
}

/**
 * Hermes caches the time zone's offsets, and React Native never resets them, so `Date` stays in
 * the old zone after a flight. From the first change of zone on, the offsets come from `Intl`.
 */
export function createIphoneClock(): Clock {
  let zone = phoneZone();
  let askedAt = Date.now();
  let calendar = systemCalendar;
  return {
    now: () => Date.now(),
    calendar() {
      if (Math.abs(Date.now() - askedAt) < ZONE_FRESH_MS) return calendar;
      askedAt = Date.now();
      const before = zone;
      zone = phoneZone();
      if (zone !== before) calendar = calendarIn(zone);
      return calendar;
    },
  };
}
