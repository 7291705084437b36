import { groupBy } from '../days';
import { isKnown, quantile } from '../numbers';
import type { DateRange, LocalDate } from '../time';
import { FULL_LOG } from './formulas';
import { METRICS, type MetricId } from './metrics';
import { daysIn } from './scoreDays';
import type { ScoredDay } from './types';

export type LeftOutReason =
  'unfinished' | 'artefact' | 'partlyTracked' | 'partlyLogged' | 'otherTracker' | 'otherTiming';

/** Why a day's value does not count, or null where it does. */
export type CountingRule = (day: ScoredDay) => LeftOutReason | null;

export interface Reading {
  date: LocalDate;
  value: number;
}

export interface CountedReadings {
  readings: Reading[];
  /** Where no value counts, all are used, and this says what is wrong with them. Otherwise it is empty. */
  despite: LeftOutReason[];
}

/** Trackers and timings differ by themselves, so only the window's commonest kind of reading counts. */
function heartRule(window: readonly ScoredDay[], id: 'hrv' | 'restingHr'): CountingRule {
  const trackerOf = ({ metrics }: ScoredDay) => metrics[`${id}Tracker`];
  const timingOf = ({ metrics }: ScoredDay) => (id === 'hrv' ? metrics.hrvTiming : null);
  const sound = window.filter((day) => day[id].value !== null && day[id].status !== 'artefact');
  // Newest first, so that a tie goes to the kind that the user has now.
  const kinds = groupBy(sound.reverse(), (day) => `${timingOf(day)} ${trackerOf(day)}`);
  const usual = [...kinds.values()].reduce((a, b) => (b.length > a.length ? b : a), [])[0];
  return (day) => {
    if (day[id].status === 'artefact') return 'artefact';
    if (usual === undefined) return null;
    if (trackerOf(day) !== trackerOf(usual)) return 'otherTracker';
    return timingOf(day) === timingOf(usual) ? null : 'otherTiming';
  };
}

/** A forgotten dinner is not a small appetite. The bar comes from recent days, so it is one for every window. */
function foodRule(days: readonly ScoredDay[]): CountingRule {
  const logged = days
    .slice(-FULL_LOG.historyDays)
    .map((day) => (day.isUnfinished ? null : day.metrics.dietKcal))
    .filter(isKnown);
  const byHabit = FULL_LOG.shareOfUsual * (quantile(logged, 0.75) ?? 0);
  return ({ metrics, targets }) => {
    const floor = Math.min(FULL_LOG.maxFloorKcal, FULL_LOG.shareOfTarget * targets.kcalTarget);
    return (metrics.dietKcal ?? 0) < Math.max(floor, byHabit) ? 'partlyLogged' : null;
  };
}

const sleepRule: CountingRule = (day) => (day.metrics.isNightIncomplete ? 'partlyTracked' : null);

function ruleOfKind(days: readonly ScoredDay[], id: MetricId, window: DateRange): CountingRule | null {
  if (id === 'hrv' || id === 'restingHr') return heartRule(daysIn(days, window).filter(isKnown), id);
  const { groups } = METRICS[id];
  if (groups.every((group) => group === 'sleep')) return sleepRule;
  return groups.includes('diet') ? foodRule(days) : null;
}

/**
 * The one rule for which of a metric's values count. `window` settles which kind of heart reading is the
 * usual one, and the rule then also serves for days outside it, such as those that it is compared with.
 */
export function countingRule(days: readonly ScoredDay[], id: MetricId, window: DateRange): CountingRule {
  const { accrues } = METRICS[id];
  const rule = ruleOfKind(days, id, window);
  return (day) => (accrues && day.isUnfinished ? 'unfinished' : (rule?.(day) ?? null));
}

/** The window's values that count, in date order. Where that leaves nothing, what there is. */
export function countedReadings(
  days: readonly ScoredDay[],
  id: MetricId,
  window: DateRange,
): CountedReadings {
  const leftOutOn = countingRule(days, id, window);
  const all = daysIn(days, window).flatMap((day) => {
    const value = day ? METRICS[id].read(day) : null;
    return day && value !== null ? [{ date: day.date, value, leftOut: leftOutOn(day) }] : [];
  });
  const counted = all.filter(({ leftOut }) => leftOut === null);
  const used = counted.length > 0 ? counted : all;
  return {
    readings: used.map(({ date, value }) => ({ date, value })),
    despite: [...new Set(used.map(({ leftOut }) => leftOut).filter(isKnown))],
  };
}
