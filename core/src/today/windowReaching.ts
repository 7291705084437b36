import { WINDOWS, type WindowDays } from '../model';
import { isInRange, rangeEnding, type LocalDate } from '../time';

/** The shortest window that holds the date. Null where none does, so that no tier opens it. */
export const windowReaching = (date: LocalDate, today: LocalDate): WindowDays | null =>
  WINDOWS.find((length) => isInRange(date, rangeEnding(today, length))) ?? null;
