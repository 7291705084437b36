import { daysBetween, type Calendar, type Instant, type LocalDate } from '@health-trends/core/time';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { NO_BREAK } from './numbers';

const MINUTES_IN_DAY = 24 * 60;

/** `pattern` is a date-fns pattern. Noon keeps the date whatever the zone's clocks do. */
export const formatDate = (date: LocalDate, pattern = 'EEE d MMM'): string =>
  format(new Date(`${date}T12:00:00`), pattern);

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Yesterday" or "Tue 5 Jan", with the year where it is not this one. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return NEARBY_DAYS[daysBetween(today, date)] ?? formatDate(date, isThisYear ? undefined : 'd MMM yyyy');
}

let uses24Hours: boolean | undefined;

/** Wall-clock minutes from a midnight, before or after it, on the phone's 12- or 24-hour clock. */
export function formatTime(minute: number): string {
  uses24Hours ??= getCalendars()[0].uses24hourClock ?? true;
  const inDay = ((Math.round(minute) % MINUTES_IN_DAY) + MINUTES_IN_DAY) % MINUTES_IN_DAY;
  const hour = Math.floor(inDay / 60);
  const minutes = String(inDay % 60).padStart(2, '0');
  if (uses24Hours) return `${String(hour).padStart(2, '0')}:${minutes}`;
  return `${hour % 12 || 12}:${minutes}${NO_BREAK}${hour < 12 ? 'AM' : 'PM'}`;
}

/** Within a sentence: "07:42" for today, else "yesterday, 07:42". */
export function formatMoment(instant: Instant, today: LocalDate, calendar: Calendar): string {
  const date = calendar.dateOf(instant);
  const time = formatTime(calendar.minuteOf(instant));
  return date === today ? time : `${formatOnDay(date, today)}, ${time}`;
}

/** `formatDay` within a sentence: "yesterday", or "on Tue 5 Jan". */
export function formatOnDay(date: LocalDate, today: LocalDate): string {
  return NEARBY_DAYS[daysBetween(today, date)]?.toLowerCase() ?? `on ${formatDay(date, today)}`;
}
