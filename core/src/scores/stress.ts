import type { StressTrend } from '../model';
import { roundTo } from '../numbers';
import { BASELINE, STRESS } from './formulas';
import { RunningMeans } from './runningMeans';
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

/** Returns a function to call once for each of `length` consecutive days, with that day's z values. */
export function stressTracker(length: number): (hrvZ: number | null, restingZ: number | null) => Stress {
  const { smoothingDays, recentDays, priorDays, minValuesPerSide, swingFactor } = STRESS;
  const { windowDays, minDays } = BASELINE;
  const dayValues = new RunningMeans(length);
  const indexes = new RunningMeans(length);
  const squaredChanges = new RunningMeans(length);

  return (hrvZ, restingZ) => {
    const dayValue = hrvZ === null || restingZ === null ? null : restingZ - hrvZ;
    dayValues.push(dayValue);
    const index = dayValue === null ? null : dayValues.over(smoothingDays).mean;
    indexes.push(index);

    const recent = indexes.over(recentDays);
    const prior = indexes.over(priorDays, recentDays);
    const hasEnough = recent.count >= minValuesPerSide && prior.count >= minValuesPerSide;
    const change =
      hasEnough && recent.mean !== null && prior.mean !== null ? roundTo(recent.mean - prior.mean, 2) : null;

    const earlier = squaredChanges.over(windowDays);
    const usualSwing =
      earlier.mean === null || earlier.count < minDays ? null : swingFactor * Math.sqrt(earlier.mean);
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
