import type { Calendar, Instant } from '@health-trends/core/time';

export interface Clock {
  now(): Instant;
  /** The phone's current time zone. */
  calendar(): Calendar;
}
