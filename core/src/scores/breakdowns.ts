import type { DailyMetrics, Targets } from '../model';
import { clamp, roundTo, sum } from '../numbers';
import { ACTIVITY, HEART, MAX_SCORE, NUTRITION, RECOVERY, SLEEP } from './formulas';
import type { Breakdown, Comparison, ScoredDay } from './types';

/** `earned` is the sum of the points, or null where the score lacks an input that it needs. */
function breakdown<Input extends string>(
  base: number,
  points: Record<Input, number | null>,
  earned: number | null,
): Breakdown<Input> {
  if (earned === null) return { score: null, unclamped: null, base, points, isCapped: false };
  const total = base + earned;
  const isCapped = total < 0 || total > MAX_SCORE;
  return { score: isCapped ? clamp(total, 0, MAX_SCORE) : total, unclamped: total, base, points, isCapped };
}

const both = (first: number | null, second: number | null) =>
  first === null || second === null ? null : first + second;

export function recoveryScoreOf(
  day: DailyMetrics,
  hrvZ: Comparison['z'],
  restingZ: Comparison['z'],
): ScoredDay['recovery'] {
  const hrv = hrvZ === null ? null : RECOVERY.hrvPoints * hrvZ;
  const restingHr = restingZ === null ? null : 0 - RECOVERY.restingHrPoints * restingZ;
  const sleepEfficiency =
    day.sleepEfficiency === null
      ? null
      : (RECOVERY.sleepPoints * (day.sleepEfficiency - RECOVERY.neutralEfficiency)) / RECOVERY.efficiencyStep;
  const earned =
    hrv === null && restingHr === null ? null : (hrv ?? 0) + (restingHr ?? 0) + (sleepEfficiency ?? 0);
  return breakdown(RECOVERY.base, { hrv, restingHr, sleepEfficiency }, earned);
}

export function heartScoreOf(hrvZ: Comparison['z'], restingZ: Comparison['z']): ScoredDay['heart'] {
  const hrv = hrvZ === null ? null : HEART.hrvPoints * hrvZ;
  const restingHr = restingZ === null ? null : 0 - HEART.restingHrPoints * restingZ;
  return breakdown(HEART.base, { hrv, restingHr }, both(hrv, restingHr));
}

export function activityScoreOf(day: DailyMetrics): ScoredDay['activity'] {
  const steps = day.steps === null ? null : (day.steps * ACTIVITY.stepsPoints) / ACTIVITY.steps;
  const workoutMinutes = (day.workoutMinutes * ACTIVITY.workoutPoints) / ACTIVITY.workoutMinutes;
  return breakdown(0, { steps, workoutMinutes }, both(steps, workoutMinutes));
}

export function sleepScoreOf(day: DailyMetrics): ScoredDay['sleep'] {
  const sleepEfficiency = day.sleepEfficiency === null ? null : day.sleepEfficiency * SLEEP.efficiencyPoints;
  const sleepMinutes =
    day.sleepMinutes === null ? null : Math.min(day.sleepMinutes / SLEEP.minutes, 1) * SLEEP.durationPoints;
  return breakdown(0, { sleepEfficiency, sleepMinutes }, both(sleepEfficiency, sleepMinutes));
}

export function nutritionScoreOf(
  day: DailyMetrics,
  { kcalTarget, proteinTarget }: Targets,
): ScoredDay['nutrition'] {
  const dietKcal =
    day.dietKcal === null
      ? null
      : 0 - (Math.abs(day.dietKcal - kcalTarget) / kcalTarget) * NUTRITION.kcalPoints;
  const protein =
    day.protein === null
      ? null
      : 0 - (Math.max(0, proteinTarget - day.protein) / proteinTarget) * NUTRITION.proteinPoints;
  return breakdown(NUTRITION.base, { dietKcal, protein }, both(dietKcal, protein));
}

/** An input's points as a whole number, rounded so that the shown points add up to the shown score. */
export function wholePoints<Input extends string>(
  { score, base, points, isCapped }: Breakdown<Input>,
  input: Input,
): number | null {
  const own = points[input];
  if (own === null || score === null || isCapped) return own === null ? null : roundTo(own, 0);
  const parts = Object.entries<number | null>(points).map(([name, value]) => ({ name, value: value ?? 0 }));
  const remainderOf = ({ value }: { value: number }) => value - Math.floor(value);
  // The largest remainders round up, as many of them as the score needs.
  const roundedUp = Math.round(score) - base - sum(parts.map(({ value }) => Math.floor(value)));
  const rank = parts.sort((a, b) => remainderOf(b) - remainderOf(a)).findIndex(({ name }) => name === input);
  return Math.floor(own) + (rank < roundedUp ? 1 : 0);
}

/** Efficiency can score a short night well, so the screens point it out separately. */
export const isShortNight = ({ sleepMinutes, isNightIncomplete }: DailyMetrics): boolean =>
  sleepMinutes !== null && !isNightIncomplete && sleepMinutes < SLEEP.shortNightMinutes;
