import { isKnown } from '../numbers';
import { addDays, rangeEnding, type LocalDate } from '../time';
import { recoverySumOf } from './breakdowns';
import { BASELINE, RECOVERY } from './formulas';
import { dayOn, daysIn } from './scoreDays';
import type { ScoredDay } from './types';

export type RecoveryBand = 'low' | 'moderate' | 'high';

/** By the score as it is shown, so that the word always agrees with the number. */
export function recoveryBandOf(score: number): RecoveryBand {
  const shown = Math.round(score);
  if (shown < RECOVERY.moderateFrom) return 'low';
  return shown < RECOVERY.highFrom ? 'moderate' : 'high';
}

/** How many of the earlier mornings a date's Recovery beats, and falls short of. The rest are equal. */
export interface RecoveryStanding {
  mornings: number;
  higherThan: number;
  lowerThan: number;
}

const unclampedOf = (day: ScoredDay | undefined) =>
  day && recoverySumOf(day.metrics, day.hrv.z, day.restingHr.z).total;

/** Among the 28 mornings before, by the unclamped value, so that 0 and 100 still mean something. Null under 7. */
export function recoveryStandingOf(days: readonly ScoredDay[], date: LocalDate): RecoveryStanding | null {
  const own = unclampedOf(dayOn(days, date));
  const earlier = daysIn(days, rangeEnding(addDays(date, -1), BASELINE.windowDays))
    .map(unclampedOf)
    .filter(isKnown);
  if (!isKnown(own) || earlier.length < BASELINE.minDays) return null;
  return {
    mornings: earlier.length,
    higherThan: earlier.filter((other) => own > other).length,
    lowerThan: earlier.filter((other) => own < other).length,
  };
}

/** Whether the HRV in a day's Recovery is the median of only one or two readings. */
export const restsOnFewReadings = ({ hrv, metrics }: ScoredDay): boolean =>
  hrv.z !== null && metrics.hrvReadings !== null && metrics.hrvReadings <= RECOVERY.fewReadings;
