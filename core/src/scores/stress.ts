import type { StressTrend } from '../model';
import { roundTo } from '../numbers';
import { BASELINE, STRESS } from './formulas';
import { WeeklyMeans, trailing } from './trailing';
import type { StressDetail } from './types';

interface Stress {
  index: number | null;
  trend: StressTrend;
  detail: StressDetail;
}

function trendOf(change: number | null): StressTrend {
  if (change === null) return 'unknown';
  if (change > STRESS.threshold) return 'rising';
  return change < -STRESS.threshold ? 'falling' : 'steady';
}

export type StressLevel = 'wellBelow' | 'below' | 'usual' | 'above' | 'wellAbove';

/** Where the index stands against the user's usual, whichever way it is moving. */
export function stressLevelOf(index: number): StressLevel {
  const steps = Math.abs(roundTo(index, 2)) / STRESS.levelStep;
  if (steps < 1) return 'usual';
  if (index > 0) return steps < 2 ? 'above' : 'wellAbove';
  return steps < 2 ? 'below' : 'wellBelow';
}

/** Returns a function to call once for each consecutive day, with that day's z values. */
export function stressTracker(): (hrvZ: number | null, restingZ: number | null) => Stress {
  const dayValues: (number | null)[] = [];
  const indexes: (number | null)[] = [];
  const squaredChanges = new WeeklyMeans();

  return (hrvZ, restingZ) => {
    const today = dayValues.length;
    const dayValue = hrvZ === null || restingZ === null ? null : restingZ - hrvZ;
    dayValues.push(dayValue);
    const index = dayValue === null ? null : trailing(dayValues, today, STRESS.smoothingDays).mean;
    indexes.push(index);

    const recent = trailing(indexes, today, STRESS.recentDays);
    const prior = trailing(indexes, today - STRESS.recentDays, STRESS.priorDays);
    const hasEnough = recent.count >= STRESS.minValuesPerSide && prior.count >= STRESS.minValuesPerSide;
    const change =
      hasEnough && recent.mean !== null && prior.mean !== null ? roundTo(recent.mean - prior.mean, 2) : null;

    const earlier = squaredChanges.over(BASELINE.windowDays);
    const usualSwing =
      earlier.mean === null || earlier.count < BASELINE.minDays
        ? null
        : STRESS.swingFactor * Math.sqrt(earlier.mean);
    squaredChanges.push(change === null ? null : change * change);

    return {
      index,
      trend: trendOf(change),
      detail: {
        dayValue,
        recentMean: recent.mean,
        recentDays: recent.count,
        priorMean: prior.mean,
        priorDays: prior.count,
        change,
        usualSwing,
        isWithinUsualSwing: change === null || usualSwing === null ? null : Math.abs(change) <= usualSwing,
      },
    };
  };
}
