import { recordOf } from '../model';
import { isKnown, mean } from '../numbers';
import { BASELINE, countingRule, daysIn, type ScoredDay } from '../scores';
import { addDays, rangeEnding, type LocalDate } from '../time';

const DAY_FIELDS = ['sleepMinutes', 'inBedMinutes', 'sleepEfficiency', 'bedMinute', 'wakeMinute'] as const;
const STAGE_FIELDS = ['awakeMinutes', 'remMinutes', 'coreMinutes', 'deepMinutes'] as const;

export type UsualNight = Record<(typeof DAY_FIELDS | typeof STAGE_FIELDS)[number], number | null>;

/**
 * The means of the 28 nights before a day's, by the rules of a baseline: the same tracker, no sick days,
 * only nights that count, and at least 7 of them.
 */
export function usualNight(
  days: readonly ScoredDay[],
  { date, metrics }: ScoredDay,
  sickDates: ReadonlySet<LocalDate>,
): UsualNight {
  const window = rangeEnding(addDays(date, -1), BASELINE.windowDays);
  const leftOutOn = countingRule(days, 'sleepMinutes', window);
  const nights = daysIn(days, window)
    .filter(isKnown)
    .filter((day) => leftOutOn(day) === null && !sickDates.has(day.date))
    .map((day) => day.metrics)
    .filter(({ night }) => night?.tracker === metrics.night?.tracker);

  function usualOf(values: (number | null | undefined)[]): number | null {
    const known = values.filter(isKnown);
    return known.length < BASELINE.minDays ? null : mean(known);
  }
  return {
    ...recordOf(DAY_FIELDS, (field) => usualOf(nights.map((day) => day[field]))),
    ...recordOf(STAGE_FIELDS, (field) => usualOf(nights.map((day) => day.night?.[field]))),
  };
}
