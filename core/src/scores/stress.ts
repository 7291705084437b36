import type { StressTrend } from '../model';
import { roundTo } from '../numbers';
import { BASELINE, STRESS } from './formulas';
import { movingMean } from './movingMean';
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
  const { smoothingDays, recentDays, priorDays, minValuesPerSide, swingFactor } = STRESS;
  const { windowDays, minDays } = BASELINE;
  const smoothed = movingMean(smoothingDays);
  const recent = movingMean(recentDays);
  const prior = movingMean(priorDays);
  const squaredChanges = movingMean(windowDays);

  return (hrvZ, restingZ) => {
    const dayValue = hrvZ === null || restingZ === null ? null : restingZ - hrvZ;
    smoothed.push(dayValue);
    const index = dayValue === null ? null : smoothed.mean;
    prior.push(recent.push(index));

    const hasEnough = recent.count >= minValuesPerSide && prior.count >= minValuesPerSide;
    const change =
      hasEnough && recent.mean !== null && prior.mean !== null ? roundTo(recent.mean - prior.mean, 2) : null;

    const { mean, count } = squaredChanges;
    const usualSwing = mean === null || count < minDays ? null : swingFactor * Math.sqrt(mean);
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
