import { systemCalendar, zoneCalendarOr } from '@health-trends/core/time';
import type { Clock } from './clock.types';
import { phoneZone } from './phoneZone';

/** Asking for the zone builds a native formatter, so a burst of calls shares one answer. */
const ZONE_FRESH_MS = 1000;

/**
 * Hermes caches the time zone's offsets, and React Native never resets them, so `Date` stays in
 * the old zone after a flight. From the first change of zone on, the offsets come from `Intl`.
 */
export function createIphoneClock(): Clock {
  let zone = phoneZone();
  let askedAt = Date.now();
  let calendar = systemCalendar;

  function look() {
    if (Math.abs(Date.now() - askedAt) >= ZONE_FRESH_MS) {
      askedAt = Date.now();
      const before = zone;
      zone = phoneZone();
      // A zone whose offsets cannot be read is left to `Date`, which is right again from the next launch.
      if (zone !== before) calendar = zoneCalendarOr(zone, systemCalendar);
    }
    return { zone, calendar };
  }

  return { now: () => Date.now(), zone: () => look().zone, calendar: () => look().calendar };
}
