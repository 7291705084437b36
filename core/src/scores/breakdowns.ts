import type { DailyMetrics, Targets } from '../model';
import { clamp, roundTo, sum } from '../numbers';
import { ACTIVITY, HEART, MAX_SCORE, NUTRITION, RECOVERY, SLEEP } from './formulas';
import type { Breakdown, Comparison, ScoredDay } from './types';

type Points<Input extends string> = Breakdown<Input>['points'];

/** A score's points, and their sum with its base: null where the score lacks an input that it needs. */
type Sum<Input extends string> = Points<Input> & { total: number | null };

const both = (base: number, first: number | null, second: number | null) =>
  first === null || second === null ? null : base + (first + second);

export function recoverySumOf(
  day: DailyMetrics,
  hrvZ: Comparison['z'],
  restingZ: Comparison['z'],
): Sum<'hrv' | 'restingHr' | 'sleepEfficiency'> {
  const hrv = hrvZ === null ? null : RECOVERY.hrvPoints * hrvZ;
  const restingHr = restingZ === null ? null : 0 - RECOVERY.restingHrPoints * restingZ;
  const sleepEfficiency =
    day.sleepEfficiency === null
      ? null
      : (RECOVERY.sleepPoints * (day.sleepEfficiency - RECOVERY.neutralEfficiency)) / RECOVERY.efficiencyStep;
  const earned = (hrv ?? 0) + (restingHr ?? 0) + (sleepEfficiency ?? 0);
  const total = hrv === null && restingHr === null ? null : RECOVERY.base + earned;
  return { total, hrv, restingHr, sleepEfficiency };
}

export function heartSumOf(hrvZ: Comparison['z'], restingZ: Comparison['z']): Sum<'hrv' | 'restingHr'> {
  const hrv = hrvZ === null ? null : HEART.hrvPoints * hrvZ;
  const restingHr = restingZ === null ? null : 0 - HEART.restingHrPoints * restingZ;
  return { total: both(HEART.base, hrv, restingHr), hrv, restingHr };
}

export function activitySumOf(day: DailyMetrics): Sum<'steps' | 'workoutMinutes'> {
  const steps = day.steps === null ? null : (day.steps * ACTIVITY.stepsPoints) / ACTIVITY.steps;
  const workoutMinutes = (day.workoutMinutes * ACTIVITY.workoutPoints) / ACTIVITY.workoutMinutes;
  return { total: both(0, steps, workoutMinutes), steps, workoutMinutes };
}

export function sleepSumOf(day: DailyMetrics): Sum<'sleepEfficiency' | 'sleepMinutes'> {
  const sleepEfficiency = day.sleepEfficiency === null ? null : day.sleepEfficiency * SLEEP.efficiencyPoints;
  const sleepMinutes =
    day.sleepMinutes === null ? null : Math.min(day.sleepMinutes / SLEEP.minutes, 1) * SLEEP.durationPoints;
  return { total: both(0, sleepEfficiency, sleepMinutes), sleepEfficiency, sleepMinutes };
}

export function nutritionSumOf(
  day: DailyMetrics,
  { kcalTarget, proteinTarget }: Targets,
): Sum<'dietKcal' | 'protein'> {
  const dietKcal =
    day.dietKcal === null
      ? null
      : 0 - (Math.abs(day.dietKcal - kcalTarget) / kcalTarget) * NUTRITION.kcalPoints;
  const protein =
    day.protein === null
      ? null
      : 0 - (Math.max(0, proteinTarget - day.protein) / proteinTarget) * NUTRITION.proteinPoints;
  return { total: both(NUTRITION.base, dietKcal, protein), dietKcal, protein };
}

export const toScore = (total: number | null): number | null =>
  total !== null && (total < 0 || total > MAX_SCORE) ? clamp(total, 0, MAX_SCORE) : total;

function toBreakdown<Whole extends Sum<never>>({ total, ...points }: Whole, base = 0) {
  const score = toScore(total);
  return { score, base, points, isCapped: score !== total };
}

/** How each of a day's scores came about. Few days are ever explained, so this is not kept with them. */
export const breakdownsOf = ({ metrics, hrv, restingHr, targets }: ScoredDay) => ({
  recovery: toBreakdown(recoverySumOf(metrics, hrv.z, restingHr.z), RECOVERY.base),
  heartScore: toBreakdown(heartSumOf(hrv.z, restingHr.z), HEART.base),
  activityScore: toBreakdown(activitySumOf(metrics)),
  sleepScore: toBreakdown(sleepSumOf(metrics)),
  nutritionScore: toBreakdown(nutritionSumOf(metrics, targets), NUTRITION.base),
});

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
