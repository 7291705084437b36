import { isKnown, mean, standardDeviation, sum } from '../numbers';
import type { ScoredDay } from '../scores';
import { DAY_MS, MINUTE_MS, rangeEnding, type LocalDate } from '../time';
import { countedDays } from './columns';
import { REGULARITY } from './rules';

const DAY_MINUTES = DAY_MS / MINUTE_MS;

/** Wall-clock minutes from a midnight. */
export interface SleepTimes {
  bed: number;
  wake: number;
}

export interface MeasuredRegularity {
  status: 'measured';
  /** One for each date of the window. Null is a gap. */
  nights: (SleepTimes | null)[];
  trackedNights: number;
  average: SleepTimes;
  /** The standard deviation of each time, in minutes. */
  spread: SleepTimes;
}

export type Regularity = MeasuredRegularity | { status: 'needsDays'; missingDays: number };

const middleOf = ({ bed, wake }: SleepTimes) => (bed + wake) / 2;

/** Moves nights by whole days to lie together, so that waking at 23:50 and at 00:10 is 20 minutes apart. */
function aligned(nights: readonly (SleepTimes | null)[]): (SleepTimes | null)[] {
  const turn = (2 * Math.PI) / DAY_MINUTES;
  const angles = nights.filter(isKnown).map((night) => middleOf(night) * turn);
  const centre = Math.atan2(sum(angles.map(Math.sin)), sum(angles.map(Math.cos))) / turn;
  return nights.map((night) => {
    if (!night) return null;
    const shift = DAY_MINUTES * Math.round((centre - middleOf(night)) / DAY_MINUTES);
    return { bed: night.bed + shift, wake: night.wake + shift };
  });
}

/** When sleep began and ended on the nights of the window that ends today. */
export function regularityOf(days: readonly ScoredDay[], windowDays: number, today: LocalDate): Regularity {
  const nights = aligned(
    countedDays(days, 'sleepMinutes', rangeEnding(today, windowDays)).map((day) => {
      const [bed, wake] = [day?.metrics.bedMinute, day?.metrics.wakeMinute];
      return isKnown(bed) && isKnown(wake) ? { bed, wake } : null;
    }),
  );
  const tracked = nights.filter(isKnown);
  const missingDays = REGULARITY.minNights - tracked.length;
  if (missingDays > 0) return { status: 'needsDays', missingDays };

  const both = (statistic: (values: number[]) => number | null): SleepTimes => ({
    bed: statistic(tracked.map(({ bed }) => bed)) ?? 0,
    wake: statistic(tracked.map(({ wake }) => wake)) ?? 0,
  });
  return {
    status: 'measured',
    nights,
    trackedNights: tracked.length,
    average: both(mean),
    spread: both(standardDeviation),
  };
}
