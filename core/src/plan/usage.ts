import type { LocalDate } from '../time';

export type Counter = 'photos' | 'reports';

/** Uses are counted per local date, so a date that the clock visits twice gives nothing new. */
export interface Usage extends Record<Counter, Readonly<Record<LocalDate, number>>> {
  lastReportOn: LocalDate | null;
}

export const NO_USAGE: Usage = { photos: {}, reports: {}, lastReportOn: null };

/** A report dated in the future counts as today's, so a wrong clock locks nobody out for long. */
export const lastReportAsOf = ({ lastReportOn }: Usage, today: LocalDate): LocalDate | null =>
  lastReportOn !== null && lastReportOn > today ? today : lastReportOn;
