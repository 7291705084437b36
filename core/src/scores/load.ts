import type { DailyMetrics, LoadLabel } from '../model';
import { roundTo } from '../numbers';
import { LOAD } from './formulas';
import { movingMean, type KnownMean } from './movingMean';
import type { DayLoad, LoadDetail, ScoredDay } from './types';

type Activity = Pick<DailyMetrics, 'steps' | 'activeKcal' | 'workoutMinutes'>;

function loadOf({ steps, activeKcal, workoutMinutes }: Activity): DayLoad {
  const isEstimated = steps !== null && (activeKcal === null || activeKcal < steps * LOAD.minKcalPerStep);
  const kcal = isEstimated ? steps * LOAD.estimatedKcalPerStep : (activeKcal ?? 0);
  const energyPoints = kcal / LOAD.kcalPerPoint;
  return { total: workoutMinutes + energyPoints, kcal, energyPoints, isEstimated };
}

/** Null where it is unknown: a device left on the table is not a rest day. */
export function dayLoadOf(activity: Activity): DayLoad | null {
  const load = loadOf(activity);
  return activity.workoutMinutes > 0 || load.kcal >= LOAD.minKcal ? load : null;
}

function ratioOf(acute: KnownMean, chronic: KnownMean): number | null {
  if (acute.count < LOAD.minAcuteDays || chronic.count < LOAD.minChronicDays) return null;
  return acute.mean === null || chronic.mean === null || chronic.mean <= 0
    ? null
    : roundTo(acute.mean / chronic.mean, 2);
}

export function loadLabelOf(ratio: number): LoadLabel {
  if (ratio < LOAD.optimalFrom) return 'low';
  if (ratio <= LOAD.optimalUpTo) return 'optimal';
  return ratio <= LOAD.highUpTo ? 'high' : 'very high';
}

/** Returns a function to call once for each consecutive day. */
export function loadTracker(): (day: DailyMetrics) => LoadDetail {
  const acute = movingMean(LOAD.acuteDays);
  const chronic = movingMean(LOAD.chronicDays);
  const estimates = movingMean(LOAD.acuteDays);

  return (metrics) => {
    const day = dayLoadOf(metrics);
    const total = day && day.total;
    acute.push(total);
    chronic.push(total);
    estimates.push(day?.isEstimated ? total : null);

    const ratio = ratioOf(acute, chronic);
    return {
      date: metrics.date,
      acute: acute.mean,
      chronic: chronic.mean,
      ratio,
      label: ratio === null ? null : loadLabelOf(ratio),
      day,
      acuteDays: acute.count,
      chronicDays: chronic.count,
      estimatedDays: estimates.count,
    };
  };
}

/**
 * What an unfinished day shows: the windows shown the day before, until its load so far reaches their
 * acute load. So a morning never reads "low", and a hard workout shows at once.
 */
export function unfinishedLoad(own: LoadDetail, before: LoadDetail | undefined): LoadDetail {
  if (before === undefined || before.acute === null) return own;
  // Rounded, since a mean of equal loads can come out a hair above each of them.
  const hasCaughtUp = own.day !== null && roundTo(own.day.total - before.acute, 6) >= 0;
  return hasCaughtUp ? own : before;
}

/** The ratio that the day would end on with `extraLoad` more: workout minutes plus a tenth of their kcal. */
export function ratioWithExtraLoad({ metrics, derived, load }: ScoredDay, extraLoad: number): number | null {
  const becomesKnown = load.day === null && extraLoad > 0;
  const added = becomesKnown ? loadOf(metrics).total + extraLoad : extraLoad;
  const widened = (mean: number | null, known: number): KnownMean => {
    const count = becomesKnown ? known + 1 : known;
    return { count, mean: count === 0 ? null : ((mean ?? 0) * known + added) / count };
  };
  return ratioOf(widened(derived.acuteLoad, load.acuteDays), widened(derived.chronicLoad, load.chronicDays));
}
