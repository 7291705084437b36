import { addDays, datesIn, type Calendar, type DateRange, type Instant, type LocalDate } from '../time';
import { groupBy } from './groupBy';
import { firstPassing, type Span } from './spans';

/** A date from its first instant up to, but without, the next date's. */
export interface GridDay extends Span {
  date: LocalDate;
}

/** The range's dates with their midnights, so that placing a sample needs no time-zone look-up. */
export function dayGrid(range: DateRange, calendar: Calendar): GridDay[] {
  const days = datesIn(range).map((date) => ({ date, start: calendar.startOf(date) }));
  const end = calendar.startOf(addDays(range.last, 1));
  return days.map(({ date, start }, index) => ({ date, start, end: days[index + 1]?.start ?? end }));
}

/** Sorts items into the grid's dates, keeping their order. Those outside the grid are dropped. */
export function groupByDate<T>(
  items: readonly T[],
  grid: readonly GridDay[],
  instantOf: (item: T) => Instant,
): (date: LocalDate) => readonly T[] {
  const groups = groupBy(items, (item) => {
    const instant = instantOf(item);
    const day = grid[firstPassing(grid, ({ end }) => end > instant)];
    return day && day.start <= instant ? day.date : null;
  });
  return (date) => groups.get(date) ?? [];
}
