import { LOAD, type LoadDetail, type ScoredDay } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { formatDay } from '@/format/dates';
import { UNKNOWN, formatNumber } from '@/format/numbers';
import { joinSentences } from './inputs';

/** One decimal, so that dividing the shown loads gives the shown ratio. */
export const formatLoad = (load: number | null | undefined): string =>
  typeof load === 'number' ? formatNumber(load, 1) : UNKNOWN;

/** Why there is no load ratio. */
export function describeLoadGap({ acuteDays, chronicDays }: LoadDetail): string {
  if (chronicDays < LOAD.minChronicDays)
    return `Learning your usual load: ${chronicDays} of ${LOAD.minChronicDays} days with activity.`;
  return `It needs activity on ${LOAD.minAcuteDays} of the last ${LOAD.acuteDays} days, and has ${acuteDays}.`;
}

/** What the ratio does not show by itself. Empty where there is nothing to say. */
export function describeLoadBasis({ date, shownLoad, load }: ScoredDay, today: LocalDate): string {
  const end = formatDay(shownLoad.date, today);
  return joinSentences([
    shownLoad.date !== date && `Up to ${end === 'Yesterday' ? 'yesterday' : end}.`,
    shownLoad.acuteDays < LOAD.acuteDays && `From ${shownLoad.acuteDays} of ${LOAD.acuteDays} days.`,
    (shownLoad.estimatedDays > 0 || load.day?.isEstimated === true) && 'Energy estimated from steps.',
  ]);
}
