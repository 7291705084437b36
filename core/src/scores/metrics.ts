import type { SourceGroup } from '../model';
import type { ScoredDay } from './types';

export type SourceMetricId =
  | 'steps'
  | 'activeKcal'
  | 'workoutMinutes'
  | 'hrv'
  | 'restingHr'
  | 'vo2max'
  | 'sleepMinutes'
  | 'sleepEfficiency'
  | 'dietKcal'
  | 'protein'
  | 'carbs'
  | 'fat';

export type ScoreId =
  'recovery' | 'loadRatio' | 'stressIndex' | 'activityScore' | 'heartScore' | 'sleepScore' | 'nutritionScore';

export type MetricId = SourceMetricId | ScoreId;

export interface Metric {
  read(day: ScoredDay): number | null;
  /** Whose sources it has: one group for a source metric, its inputs' groups for a score. */
  groups: readonly SourceGroup[];
  /** What a score is made from. Empty for a source metric. */
  inputs: readonly SourceMetricId[];
  /** It builds up over the day, so today's value is only "so far". */
  accrues: boolean;
}

const ACCRUING_GROUPS: readonly SourceGroup[] = ['steps', 'activeKcal', 'workouts', 'diet'];

const measured = (group: SourceGroup, read: Metric['read']): Metric => ({
  read,
  groups: [group],
  inputs: [],
  accrues: ACCRUING_GROUPS.includes(group),
});

const SOURCE_METRICS: Record<SourceMetricId, Metric> = {
  steps: measured('steps', (day) => day.metrics.steps),
  activeKcal: measured('activeKcal', (day) => day.metrics.activeKcal),
  // Zero minutes is a rest day only where the day recorded some activity. Otherwise it is a gap.
  workoutMinutes: measured('workouts', (day) => day.load.day && day.metrics.workoutMinutes),
  hrv: measured('hrv', (day) => day.metrics.hrvMs),
  restingHr: measured('restingHr', (day) => day.metrics.restingHr),
  vo2max: measured('vo2max', (day) => day.metrics.vo2max),
  sleepMinutes: measured('sleep', (day) => day.metrics.sleepMinutes),
  sleepEfficiency: measured('sleep', (day) => day.metrics.sleepEfficiency),
  dietKcal: measured('diet', (day) => day.metrics.dietKcal),
  protein: measured('diet', (day) => day.metrics.protein),
  carbs: measured('diet', (day) => day.metrics.carbs),
  fat: measured('diet', (day) => day.metrics.fat),
};

const derived = (id: ScoreId, inputs: readonly SourceMetricId[]): Metric => ({
  read: (day) => day.derived[id],
  groups: [...new Set(inputs.flatMap((input) => SOURCE_METRICS[input].groups))],
  inputs,
  accrues: inputs.some((input) => SOURCE_METRICS[input].accrues),
});

export const METRICS: Record<MetricId, Metric> = {
  ...SOURCE_METRICS,
  recovery: derived('recovery', ['hrv', 'restingHr', 'sleepEfficiency']),
  loadRatio: derived('loadRatio', ['workoutMinutes', 'activeKcal', 'steps']),
  stressIndex: derived('stressIndex', ['restingHr', 'hrv']),
  activityScore: derived('activityScore', ['steps', 'workoutMinutes']),
  heartScore: derived('heartScore', ['hrv', 'restingHr']),
  sleepScore: derived('sleepScore', ['sleepEfficiency', 'sleepMinutes']),
  nutritionScore: derived('nutritionScore', ['dietKcal', 'protein']),
};
