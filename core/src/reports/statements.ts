import type { LocalDate } from '../time';
import type { Direction } from './differences';
import type { Measure } from './measures';

/** One fact in a plain sentence. A model's text is checked against these. */
export interface Statement {
  text: string;
  /** Null where it is about the report as a whole. */
  measure: Measure | null;
  direction?: Direction;
  /** Its figures belong to single days, so they must not be passed off as averages. */
  isExtreme?: boolean;
  /** Those of its figures, as shown, that another statement could give too. */
  quotes?: string[];
  /** It is dropped where another statement already gives one of them. */
  isOptional?: boolean;
}

export const textOf = (statements: readonly Statement[]): string =>
  statements.map(({ text }) => text).join(' ');

export const about = (measure: Measure | null, text: string): Statement => ({ measure, text });

export const extreme = (measure: Measure, text: string): Statement => ({ measure, text, isExtreme: true });

export const quoting = (statement: Statement, ...quotes: string[]): Statement => ({ ...statement, quotes });

/** An extreme that gives way where one of its figures has been said. */
export const optionalExtreme = (measure: Measure, text: string, ...quotes: string[]): Statement => ({
  ...extreme(measure, text),
  quotes,
  isOptional: true,
});

export function dayName(date: LocalDate): string {
  const part = (options: Intl.DateTimeFormatOptions) =>
    new Date(date).toLocaleDateString('en-GB', { ...options, timeZone: 'UTC' });
  return `${part({ weekday: 'long' })} ${part({ day: 'numeric', month: 'long' })}`;
}

export const spanName = (first: LocalDate, last: LocalDate): string =>
  first === last ? `on ${dayName(first)}` : `from ${dayName(first)} to ${dayName(last)}`;

/** "2 of 6 days", "all 6 days" or "none of 6 days". */
export function shareOf(count: number, total: number, noun: string): string {
  const [all, none] = total === 2 ? ['both', `neither of 2`] : [`all ${total}`, `none of the ${total}`];
  return `${count === total ? all : count === 0 ? none : `${count} of ${total}`} ${noun}s`;
}

/** "a, b and c", of the parts that are there. */
export function listOf(parts: readonly (string | false)[]): string {
  const present = parts.filter(Boolean);
  return [present.slice(0, -1).join(', '), present.at(-1)].filter(Boolean).join(' and ');
}
