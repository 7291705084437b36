import {
  BASELINE,
  STRESS,
  stressLevelOf,
  type ScoredDay,
  type StressLevel,
} from '@health-trends/core/scores';
import type { DayInput } from '@health-trends/core/today';
import { joinSentences } from './inputs';

const LEVELS: Record<StressLevel, string> = {
  wellAbove: 'Well above',
  above: 'Above',
  usual: 'Close to',
  below: 'Below',
  wellBelow: 'Well below',
};

/** The level comes first: "Falling" alone misleads on the last days of a cold. */
export function describeStress({ derived, stress }: ScoredDay): string {
  const isMoving = derived.stressTrend !== 'steady' && stress.isWithinUsualSwing !== null;
  return joinSentences([
    derived.stressIndex === null
      ? 'The day’s own level is unknown.'
      : `${LEVELS[stressLevelOf(derived.stressIndex)]} your ${BASELINE.windowDays}\u2011day usual.`,
    isMoving && `A move ${stress.isWithinUsualSwing ? 'within' : 'beyond'} your usual swing.`,
  ]);
}

/** Why there is no trend. */
export function describeStressGap(
  { hrv, restingHr, stress }: ScoredDay,
  silent: readonly DayInput[],
): string {
  if (silent.length > 0) return 'It needs both HRV and resting heart rate.';
  if (hrv.status === 'building' || restingHr.status === 'building')
    return 'It starts a few days after both readings have a usual.';
  const needed = STRESS.minValuesPerSide;
  return stress.recentDays < needed
    ? `It needs both readings on ${needed} of the last ${STRESS.recentDays} days, and has ${stress.recentDays}.`
    : `It needs ${needed} earlier days of the week to compare with, and has ${stress.priorDays}.`;
}
