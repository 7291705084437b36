import {
  BASELINE,
  STRESS,
  stressLevelOf,
  type ScoredDay,
  type StressLevel,
} from '@health-trends/core/scores';
import type { DayInput } from '@health-trends/core/today';

const LEVELS: Record<StressLevel, string> = {
  wellAbove: 'Well above',
  above: 'Above',
  usual: 'Close to',
  below: 'Below',
  wellBelow: 'Well below',
};

/** "Falling" alone misleads on the last days of a cold. */
export const describeLevel = ({ derived: { stressIndex } }: ScoredDay): string =>
  stressIndex === null
    ? 'Based on the days before.'
    : `${LEVELS[stressLevelOf(stressIndex)]} your ${BASELINE.windowDays}\u2011day usual.`;

export function describeSwing({ derived: { stressTrend }, stress }: ScoredDay): string | null {
  if (stressTrend === 'steady' || stress.isWithinUsualSwing === null) return null;
  const move = stressTrend === 'rising' ? 'rise' : 'fall';
  return `The ${move} is ${stress.isWithinUsualSwing ? 'within' : 'beyond'} your usual swing.`;
}

/** Why there is no trend. */
export function describeStressGap(
  { hrv, restingHr, stress }: ScoredDay,
  silent: readonly DayInput[],
): string {
  if (silent.length > 0) return silent.length > 1 ? 'It needs a watch.' : 'It needs both readings.';
  if (hrv.status === 'building' || restingHr.status === 'building')
    return 'It starts a few days after both readings have a usual.';
  const needed = STRESS.minValuesPerSide;
  return stress.recentDays < needed
    ? `It needs both readings on ${needed} of the last ${STRESS.recentDays} days, and has ${stress.recentDays}.`
    : `It needs ${needed} earlier days of the week to compare with, and has ${stress.priorDays}.`;
}
