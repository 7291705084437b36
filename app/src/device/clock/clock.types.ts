import type { Calendar, Instant } from '@health-trends/core/time';

export interface Clock {
  now(): Instant;
  /** The name of the phone's current time zone. */
  zone(): string;
  /** That zone's calendar, for all time. `useClock` has the one that remembers travel. */
  calendar(): Calendar;
}
