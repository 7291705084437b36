import { emptyDay, type DailyMetrics, type Targets } from '../model';
import { dateOfDayNumber, dayNumber, daysBetween, type LocalDate } from '../time';
import { comparisonsFor } from './baseline';
import { activityOf, heartOf, nutritionOf, recoveryOf, sleepOf } from './breakdowns';
import { loadLabelOf, loadsFor } from './load';
import { stressTracker } from './stress';
import type { ScoredDay } from './types';

/** One day for every date from the earliest to the latest, in order. A filled-in day has a `syncedAt` of 0. */
function consecutive(days: readonly DailyMetrics[], through: LocalDate | undefined): DailyMetrics[] {
  const byNumber = new Map<number, DailyMetrics>();
  let first = through === undefined ? Infinity : dayNumber(through);
  let last = through === undefined ? -Infinity : first;
  for (const day of days) {
    const number = dayNumber(day.date);
    byNumber.set(number, day);
    if (number < first) first = number;
    if (number > last) last = number;
  }
  const filled: DailyMetrics[] = [];
  for (let number = first; number <= last; number++) {
    filled.push(byNumber.get(number) ?? emptyDay(dateOfDayNumber(number), 0));
  }
  return filled;
}

/** Scores every date from the first day to the last. `through` (such as today) gets a row even without data. */
export function scoreDays(days: readonly DailyMetrics[], targets: Targets, through?: LocalDate): ScoredDay[] {
  const run = consecutive(days, through);
  const comparisons = comparisonsFor(run);
  const loadAt = loadsFor(run);
  const nextStress = stressTracker();

  return run.map((metrics, index) => {
    const hrv = comparisons.hrv(metrics, index);
    const restingHr = comparisons.restingHr(metrics, index);
    const recovery = recoveryOf(metrics, hrv.z, restingHr.z);
    const heart = heartOf(hrv.z, restingHr.z);
    const activity = activityOf(metrics);
    const sleep = sleepOf(metrics);
    const nutrition = nutritionOf(metrics, targets);
    const load = loadAt(index);
    const stress = nextStress(hrv.z, restingHr.z);
    return {
      date: metrics.date,
      metrics,
      derived: {
        date: metrics.date,
        recovery: recovery.score,
        acuteLoad: load.acute,
        chronicLoad: load.chronic,
        loadRatio: load.ratio,
        loadLabel: load.ratio === null ? null : loadLabelOf(load.ratio),
        stressIndex: stress.index,
        stressTrend: stress.trend,
        activityScore: activity.score,
        heartScore: heart.score,
        sleepScore: sleep.score,
        nutritionScore: nutrition.score,
      },
      hrv,
      restingHr,
      recovery,
      heart,
      activity,
      sleep,
      nutrition,
      load: load.detail,
      stress: stress.detail,
    };
  });
}

/** Looks a date up in the result of `scoreDays`. */
export const dayOn = (days: readonly ScoredDay[], date: LocalDate): ScoredDay | undefined =>
  days[0] && days[daysBetween(days[0].date, date)];
