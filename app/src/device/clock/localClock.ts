import { systemCalendar, zoneCalendar, type Instant } from '@health-trends/core/time';
import type { Clock } from './clock.types';
import { phoneZone } from './phoneZone';

export interface LocalClock extends Clock {
  /** The clock runs on from this instant. */
  set(now: Instant): void;
  travelTo(zone: string): void;
}

export function createLocalClock(): LocalClock {
  let ahead = 0;
  let zone: string | undefined;
  let calendar = systemCalendar;
  return {
    now: () => Date.now() + ahead,
    zone: () => (zone ??= phoneZone()),
    calendar: () => calendar,
    set(now) {
      ahead = now - Date.now();
    },
    travelTo(destination) {
      calendar = zoneCalendar(destination);
      zone = destination;
    },
  };
}
