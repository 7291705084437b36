import { PLAIN_IDS, QUANTITIES, recordOf, type SourceGroup } from '../model';
import type { ScoredDay } from './types';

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

const measured = (group: SourceGroup, read: (day: ScoredDay) => number | null, accrues: boolean) => ({
  read,
  groups: [group],
  inputs: [],
  accrues,
});

const SOURCE_METRICS = {
  ...recordOf(PLAIN_IDS, (id) => measured(id, (day) => day.metrics[id], QUANTITIES[id].daily === 'total')),
  // Zero minutes is a rest day only where the day recorded some activity. Otherwise it is a gap.
  workoutMinutes: measured('workouts', (day) => day.load.day && day.metrics.workoutMinutes, true),
  hrv: measured('hrv', (day) => day.metrics.hrvMs, false),
  restingHr: measured('restingHr', (day) => day.metrics.restingHr, false),
  sleepMinutes: measured('sleep', (day) => day.metrics.sleepMinutes, false),
  sleepEfficiency: measured('sleep', (day) => day.metrics.sleepEfficiency, false),
  ...recordOf(['dietKcal', 'protein', 'carbs', 'fat'], (id) =>
    measured('diet', (day) => day.metrics[id], true),
  ),
};

export type SourceMetricId = keyof typeof SOURCE_METRICS;

const derived = (id: ScoreId, inputs: readonly SourceMetricId[]): Metric => ({
  read: (day) => day.derived[id],
  groups: [...new Set(inputs.flatMap((input) => SOURCE_METRICS[input].groups))],
  inputs,
  accrues: inputs.some((input) => SOURCE_METRICS[input].accrues),
});

export const METRICS: Record<MetricId, Metric> = {
  ...SOURCE_METRICS,
  recovery: derived('recovery', ['hrv', 'restingHr', 'sleepEfficiency']),
  loadRatio: {
    ...derived('loadRatio', ['workoutMinutes', 'activeKcal', 'steps']),
    read: (day) => day.shownLoad.ratio,
  },
  stressIndex: derived('stressIndex', ['restingHr', 'hrv']),
  activityScore: derived('activityScore', ['steps', 'workoutMinutes']),
  heartScore: derived('heartScore', ['hrv', 'restingHr']),
  sleepScore: derived('sleepScore', ['sleepEfficiency', 'sleepMinutes']),
  nutritionScore: derived('nutritionScore', ['dietKcal', 'protein']),
};

export const isScore = (id: MetricId): id is ScoreId => METRICS[id].inputs.length > 0;
