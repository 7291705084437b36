/** A calendar date, `YYYY-MM-DD`. Such dates sort and compare as strings. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Both ends are included. */
export interface DateRange {
  first: LocalDate;
  last: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** The length of a day in UTC. A local day can be longer or shorter: ask a `Calendar`. */
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1970-01-01. Plain arithmetic, since date-fns is too slow for loops in Hermes. */
export const dayNumber = (date: LocalDate): number => Date.parse(date) / DAY_MS;

export const dateOfDayNumber = (day: number): LocalDate => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date: LocalDate, days: number): LocalDate => dateOfDayNumber(dayNumber(date) + days);

export const daysBetween = (from: LocalDate, to: LocalDate): number => dayNumber(to) - dayNumber(from);

/** 0 is Sunday. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay();

export const rangeEnding = (last: LocalDate, length: number): DateRange => ({
  first: addDays(last, 1 - length),
  last,
});

export const isInRange = (date: LocalDate, { first, last }: DateRange): boolean =>
  date >= first && date <= last;

export function datesIn({ first, last }: DateRange): LocalDate[] {
  const start = dayNumber(first);
  return Array.from({ length: dayNumber(last) - start + 1 }, (_, index) => dateOfDayNumber(start + index));
}
