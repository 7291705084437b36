import {
  ACTIVITY,
  BASELINE,
  METRICS,
  RECOVERY,
  SLEEP,
  breakdownsOf,
  wholePoints,
  type Breakdown,
  type ScoreId,
  type ScoredDay,
  type SourceMetricId,
} from '@health-trends/core/scores';
import { METRIC_DESCRIPTORS } from './metricDescriptors';
import { formatMetric } from './metrics';
import { formatNumber, formatSigned } from './numbers';

/** One input of a score, in words. */
export interface ScoreInput {
  metric: SourceMetricId;
  value: number | null;
  /** What the value is held against ("usual 51"), or why it counts for nothing. */
  note: string;
  points: number | null;
}

/** With a decimal where it would otherwise look the same as a reading that gains or loses points against it. */
const usualFigure = (usual: number, reading: number) =>
  formatNumber(usual, usual !== reading && formatNumber(usual) === formatNumber(reading) ? 1 : 0);

function againstUsual(day: ScoredDay, metric: 'hrv' | 'restingHr'): string {
  const comparison = day[metric];
  const timing = metric === 'hrv' ? day.metrics.hrvTiming : null;
  switch (comparison.status) {
    case 'compared':
      return `usual ${usualFigure(comparison.usual.mean, comparison.value)}`;
    case 'building':
      // A reading by day is rare for most, so a count towards its baseline would promise too much.
      if (timing === 'daytime') return 'taken by day';
      if (timing === 'mindful') return 'mindful session';
      return `${comparison.baselineDays} of ${BASELINE.minDays} ${timing === 'night' ? 'nights' : 'days'}`;
    case 'artefact':
      return 'left out';
    case 'noReading':
      return 'no reading';
  }
}

function whyMissing({ metrics }: ScoredDay, metric: SourceMetricId): string {
  if (metric !== 'sleepEfficiency' || metrics.sleepMinutes === null) return 'no reading';
  return metrics.isNightIncomplete ? 'partly tracked' : 'not measured';
}

/** Each input of a score on a day, with what it is held against and the points that it added or took. */
export function scoreInputs(id: ScoreId, day: ScoredDay): ScoreInput[] {
  const { targets } = day;
  const { recovery, heartScore, activityScore, sleepScore, nutritionScore } = breakdownsOf(day);
  function input(metric: SourceMetricId, note: string, points: number | null = null): ScoreInput {
    const value = METRICS[metric].read(day);
    return { metric, value, points, note: value === null ? whyMissing(day, metric) : note };
  }
  const scored = <Input extends SourceMetricId>(breakdown: Breakdown<Input>, metric: Input, note: string) =>
    input(metric, note, breakdown.score === null ? null : wholePoints(breakdown, metric));
  const aim = (metric: SourceMetricId, word: string, value: number) =>
    `${word} ${METRIC_DESCRIPTORS[metric].figure(value)}`;
  const hrvNote = againstUsual(day, 'hrv');
  const restingNote = againstUsual(day, 'restingHr');

  switch (id) {
    case 'recovery':
      return [
        scored(recovery, 'hrv', hrvNote),
        scored(recovery, 'restingHr', restingNote),
        scored(recovery, 'sleepEfficiency', aim('sleepEfficiency', 'neutral', RECOVERY.neutralEfficiency)),
      ];
    case 'heartScore':
      return [scored(heartScore, 'hrv', hrvNote), scored(heartScore, 'restingHr', restingNote)];
    case 'stressIndex':
      return [input('restingHr', restingNote), input('hrv', hrvNote)];
    case 'activityScore':
      return [
        scored(activityScore, 'steps', aim('steps', 'of', ACTIVITY.steps)),
        scored(activityScore, 'workoutMinutes', aim('workoutMinutes', 'of', ACTIVITY.workoutMinutes)),
      ];
    case 'sleepScore':
      return [
        scored(sleepScore, 'sleepMinutes', aim('sleepMinutes', 'of', SLEEP.minutes)),
        scored(sleepScore, 'sleepEfficiency', 'of time in bed'),
      ];
    case 'nutritionScore':
      return [
        scored(nutritionScore, 'dietKcal', aim('dietKcal', 'target', targets.kcalTarget)),
        scored(nutritionScore, 'protein', aim('protein', 'target', targets.proteinTarget)),
      ];
    case 'loadRatio':
      return loadInputs(day, input);
  }
}

function loadInputs(
  { load }: ScoredDay,
  input: (metric: SourceMetricId, note: string) => ScoreInput,
): ScoreInput[] {
  const adds = (amount: number) => `adds ${Math.round(amount)}`;
  const energyPoints = load.day?.energyPoints ?? 0;
  return [
    input('workoutMinutes', adds((load.day?.total ?? 0) - energyPoints)),
    input(load.day?.isEstimated ? 'steps' : 'activeKcal', adds(energyPoints)),
  ];
}

/** "HRV 62 ms, usual 51: +19". */
export function describeInput({ metric, value, note, points }: ScoreInput): string {
  const reading = value === null ? '' : ` ${formatMetric(metric, value)}`;
  return `${METRIC_DESCRIPTORS[metric].name}${reading}, ${note}${points === null ? '' : `: ${formatSigned(points)}`}`;
}

/** How the points add up to the score, for the scores that are made of points. */
export function describeSum({ base, score, isCapped }: Breakdown<string>): string | null {
  if (score === null) return null;
  const start = base === 0 ? 'These points' : `The score starts at ${base}, and these points`;
  return isCapped
    ? `${start} go past ${score}, where it stops.`
    : `${start} bring ${base === 0 ? 'the score' : 'it'} to ${Math.round(score)}.`;
}
