import {
  BASELINE,
  STRESS,
  stressLevelOf,
  type ScoredDay,
  type StressLevel,
} from '@health-trends/core/scores';
import type { StressGap } from '@health-trends/core/today';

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

export function describeStressGap(gap: StressGap): string {
  if (gap.cause === 'baseline') return 'It starts a few days after both readings have a usual.';
  const side =
    gap.cause === 'recentDays'
      ? `the last ${STRESS.recentDays} days`
      : `the ${STRESS.priorDays} days before the last ${STRESS.recentDays}`;
  return `It needs both readings on ${STRESS.minValuesPerSide} of ${side}, and has ${gap.found}.`;
}
