import { FULL_LOG, type LeftOutReason, type Series, type SeriesSummary } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { countOf, formatNumber } from './numbers';

/** `label` stands beside one value, and `noun` counts several. */
export const LEFT_OUT: Record<LeftOutReason, { label: string; noun: [one: string, many?: string] }> = {
  unfinished: { label: 'unfinished day', noun: ['unfinished day'] },
  artefact: { label: 'likely a sensor error', noun: ['likely sensor error'] },
  partlyTracked: { label: 'partly tracked night', noun: ['partly tracked night'] },
  partlyLogged: { label: 'looks partly logged', noun: ['partly logged day'] },
  otherTracker: {
    label: 'from another tracker',
    noun: ['reading from another tracker', 'readings from another tracker'],
  },
  otherTiming: {
    label: 'taken at another time of day',
    noun: ['reading at another time of day', 'readings at another time of day'],
  },
};

export const FULL_DAY_RULE = `A day looks fully logged from ${100 * FULL_LOG.shareOfTarget}% of your calorie target (at most ${formatNumber(FULL_LOG.maxFloorKcal)} kcal) and ${100 * FULL_LOG.shareOfUsual}% of your fuller days.`;

export const isOnlyToday = ({ days, despite, latest }: SeriesSummary, today: LocalDate): boolean =>
  days === 1 && latest.date === today && despite.includes('unfinished');

/** "1 likely sensor error", "today so far": the chart's hollow marks, counted by their reason. */
function countLeftOut({ points }: Series, today: LocalDate): string[] {
  const counts = new Map<LeftOutReason, number>();
  const isSoFar = points.some(({ date, leftOut }) => date === today && leftOut === 'unfinished');
  for (const { date, leftOut } of points) {
    if (leftOut && !(isSoFar && date === today)) counts.set(leftOut, (counts.get(leftOut) ?? 0) + 1);
  }
  const counted = [...counts].map(([reason, count]) => countOf(count, ...LEFT_OUT[reason].noun));
  return isSoFar ? [...counted, 'today so far'] : counted;
}

/** Which days a window's minimum, average and maximum come from, and which they leave out. */
export function describeCounting(series: Series, today: LocalDate): string {
  const { points, summary } = series;
  const leftOut = countLeftOut(series, today).join(', ');
  if (!summary) return '';
  if (summary.despite.length > 0) return `From all there is: ${leftOut}.`;
  const counted = `From ${summary.days} of ${points.length} days.`;
  return leftOut ? `${counted} Left out: ${leftOut}.` : counted;
}

/** For a tile or a row, where no value counts and the average is made of them all the same. */
export function describeDespite({ despite: [reason, other], days }: SeriesSummary): string | null {
  if (!reason) return null;
  return other ? countOf(days, 'incomplete day') : countOf(days, ...LEFT_OUT[reason].noun);
}
