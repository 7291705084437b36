import { emptyDay, type DailyMetrics, targetsOn, type TargetHistory } from '../model';
import { dateOfDayNumber, dayNumber, daysBetween, type DateRange, type LocalDate } from '../time';
import { baselineTracker } from './baseline';
import { activitySumOf, heartSumOf, nutritionSumOf, recoverySumOf, sleepSumOf, toScore } from './breakdowns';
import { loadTracker, unfinishedLoad } from './load';
import { stressTracker } from './stress';
import type { ScoredDay } from './types';

/** One day for every date from the earliest to the latest, in order. A filled-in day has a `syncedAt` of 0. */
function consecutive(days: readonly DailyMetrics[], through: LocalDate | undefined): DailyMetrics[] {
  const numbers = days.map((day) => dayNumber(day.date));
  let first = through === undefined ? Infinity : dayNumber(through);
  let last = through === undefined ? -Infinity : first;
  numbers.forEach((number) => {
    if (number < first) first = number;
    if (number > last) last = number;
  });
  const slots = new Array<DailyMetrics | undefined>(Math.max(0, last - first + 1)).fill(undefined);
  numbers.forEach((number, index) => (slots[number - first] = days[index]));
  return slots.map((day, index) => day ?? emptyDay(dateOfDayNumber(first + index), 0));
}

export interface ScoringOptions {
  /** The default targets hold without any. */
  targets?: TargetHistory;
  /** These leave the baselines. */
  sickDates?: ReadonlySet<LocalDate>;
  /** Today, which gets a row even without data, and is unfinished. */
  through?: LocalDate;
}

/** Scores every date from the first day to the last. */
export function scoreDays(days: readonly DailyMetrics[], options: ScoringOptions = {}): ScoredDay[] {
  const { targets: history = [], sickDates, through } = options;
  const run = consecutive(days, through);
  const nextHrv = baselineTracker('hrv');
  const nextRestingHr = baselineTracker('restingHr');
  const nextLoad = loadTracker();
  const nextStress = stressTracker();
  let before: ScoredDay | undefined;

  return run.map((metrics) => {
    const { date } = metrics;
    // A day that was never read is as unfinished as the last one that was.
    const isUnfinished =
      metrics.isUnfinished || date === through || (metrics.syncedAt === 0 && before?.isUnfinished === true);
    const isSick = sickDates !== undefined && sickDates.has(date);
    const targets = targetsOn(history, date);
    const hrv = nextHrv(metrics.hrvMs, metrics.hrvTracker, metrics.hrvTiming, isSick);
    const restingHr = nextRestingHr(metrics.restingHr, metrics.restingHrTracker, null, isSick);
    const load = nextLoad(metrics);
    const stress = nextStress(hrv.z, restingHr.z);
    before = {
      date,
      metrics,
      derived: {
        date,
        recovery: toScore(recoverySumOf(metrics, hrv.z, restingHr.z).total),
        acuteLoad: load.acute,
        chronicLoad: load.chronic,
        loadRatio: load.ratio,
        loadLabel: load.label,
        stressIndex: stress.index,
        stressTrend: stress.trend,
        activityScore: toScore(activitySumOf(metrics).total),
        heartScore: toScore(heartSumOf(hrv.z, restingHr.z).total),
        sleepScore: toScore(sleepSumOf(metrics).total),
        nutritionScore: toScore(nutritionSumOf(metrics, targets).total),
      },
      isUnfinished,
      targets,
      hrv,
      restingHr,
      load,
      shownLoad: isUnfinished ? unfinishedLoad(load, before?.shownLoad) : load,
      stress: stress.detail,
    };
    return before;
  });
}

/** Looks a date up in the result of `scoreDays`. */
export const dayOn = (days: readonly ScoredDay[], date: LocalDate): ScoredDay | undefined =>
  days[0] && days[daysBetween(days[0].date, date)];

/** One entry for each date of the range, which may reach beyond `days`, the result of `scoreDays`. */
export function daysIn(days: readonly ScoredDay[], { first, last }: DateRange): (ScoredDay | undefined)[] {
  const start = days[0] ? daysBetween(days[0].date, first) : 0;
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => days[start + index]);
}
