import { rangeEnding, type LocalDate } from '@health-trends/core/time';
import { formatDate } from '@/format/dates';
import type { StoredReport } from '@/stores/reports.store';

/** "6 May – 12 May", with the year where it is not this one. */
export function reportTitle({ lastDate, windowDays }: StoredReport, today: LocalDate): string {
  const { first } = rangeEnding(lastDate, windowDays);
  const isThisYear = lastDate.slice(0, 4) === today.slice(0, 4);
  return `${formatDate(first, 'd MMM')} – ${formatDate(lastDate, isThisYear ? 'd MMM' : 'd MMM yyyy')}`;
}
