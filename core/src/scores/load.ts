import type { DailyMetrics, LoadLabel } from '../model';
import { roundTo } from '../numbers';
import { LOAD } from './formulas';
import { trailing, type Trailing } from './trailing';
import type { DayLoad, ScoredDay } from './types';

function dayLoadOf({ steps, activeKcal, workoutMinutes, sourcesByGroup }: DailyMetrics): DayLoad | null {
  const hasWorkout = workoutMinutes > 0 || sourcesByGroup.workouts !== undefined;
  if (steps === null && activeKcal === null && !hasWorkout) return null;
  const isEstimated = steps !== null && (activeKcal === null || activeKcal < steps * LOAD.minKcalPerStep);
  const kcal = isEstimated ? steps * LOAD.estimatedKcalPerStep : (activeKcal ?? 0);
  const energyPoints = kcal / LOAD.kcalPerPoint;
  return { total: workoutMinutes + energyPoints, kcal, energyPoints, isEstimated };
}

function ratioOf(acute: Trailing, chronic: Trailing): number | null {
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

/** The load of each of a run of consecutive days, by index. */
export function loadsFor(days: readonly DailyMetrics[]) {
  const loads = days.map(dayLoadOf);
  const totals = loads.map((load) => load && load.total);
  const estimates = loads.map((load) => (load?.isEstimated ? load.total : null));

  return (index: number) => {
    const acute = trailing(totals, index, LOAD.acuteDays);
    const chronic = trailing(totals, index, LOAD.chronicDays);
    return {
      acute: acute.mean,
      chronic: chronic.mean,
      ratio: ratioOf(acute, chronic),
      detail: {
        day: loads[index] ?? null,
        acuteDays: acute.count,
        chronicDays: chronic.count,
        estimatedDays: trailing(estimates, index, LOAD.acuteDays).count,
      },
    };
  };
}

/**
 * The day whose windows the Training Load card shows: yesterday, until today's load so far reaches
 * yesterday's acute load. So a morning never reads "low", and a hard workout shows at once.
 */
export function loadCardDay(today: ScoredDay, yesterday: ScoredDay | undefined): ScoredDay {
  if (yesterday === undefined || yesterday.derived.acuteLoad === null) return today;
  // Rounded, since a mean of equal loads can come out a hair above each of them.
  const hasCaughtUp =
    today.load.day !== null && roundTo(today.load.day.total - yesterday.derived.acuteLoad, 6) >= 0;
  return hasCaughtUp ? today : yesterday;
}

/** The ratio that the day would end on with `extraLoad` more: workout minutes plus a tenth of their kcal. */
export function ratioWithExtraLoad({ derived, load }: ScoredDay, extraLoad: number): number | null {
  const widened = (mean: number | null, known: number): Trailing => {
    const count = load.day === null && extraLoad > 0 ? known + 1 : known;
    return { count, mean: count === 0 ? null : ((mean ?? 0) * known + extraLoad) / count };
  };
  return ratioOf(widened(derived.acuteLoad, load.acuteDays), widened(derived.chronicLoad, load.chronicDays));
}
