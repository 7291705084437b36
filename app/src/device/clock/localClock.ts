import { systemCalendar, zoneCalendar, type Instant } from '@health-trends/core/time';
import type { Clock } from './clock.types';

export interface LocalClock extends Clock {
  /** The clock runs on from this instant. */
  set(now: Instant): void;
  travelTo(zone: string): void;
}

export function createLocalClock(): LocalClock {
  let ahead = 0;
  let calendar = systemCalendar;
  return {
    now: () => Date.now() + ahead,
    calendar: () => calendar,
    set(now) {
      ahead = now - Date.now();
    },
    travelTo(zone) {
      calendar = zoneCalendar(zone);
    },
  };
}
