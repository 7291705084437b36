import {
  addDays,
  datesIn,
  daysBetween,
  rangeEnding,
  weekdayOf,
  type DateRange,
  type LocalDate,
} from '../time';

const WEEK = 7;

/** The seven days that hold the date. Weeks are counted back from today, so the newest has no future in it. */
export function weekAround(date: LocalDate, today: LocalDate): LocalDate[] {
  const weeksAgo = Math.max(0, Math.floor(daysBetween(date, today) / WEEK));
  return datesIn(rangeEnding(addDays(today, -WEEK * weeksAgo), WEEK));
}

export interface Month {
  /** Its first date within the range. */
  first: LocalDate;
  /** Seven places each. A place outside the month or the range is null. */
  weeks: (LocalDate | null)[][];
}

/** A range as the pages of a calendar, oldest first. A `weekStart` of 0 is Sunday. */
export function monthsOf(range: DateRange, weekStart: number): Month[] {
  const months: Month[] = [];
  for (const date of datesIn(range)) {
    const isNewMonth = date === range.first || date.endsWith('-01');
    if (isNewMonth) months.push({ first: date, weeks: [] });
    const weeks = months.at(-1)?.weeks ?? [];
    const column = (weekdayOf(date) - weekStart + WEEK) % WEEK;
    if (isNewMonth || column === 0) weeks.push(Array<null>(WEEK).fill(null));
    weeks.at(-1)?.splice(column, 1, date);
  }
  return months;
}
