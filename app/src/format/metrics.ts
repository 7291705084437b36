import type { SourceKind } from '@health-trends/core/model';
import type { MetricId } from '@health-trends/core/scores';
import { NO_BREAK, UNKNOWN, formatDuration, formatNumber, formatSigned } from './numbers';

interface MetricWording {
  name: string;
  /** For a narrow column. */
  shortName?: string;
  unit?: string;
  /** The value without its unit. */
  figure(value: number): string;
}

const whole = (value: number) => formatNumber(value);

export const METRIC_WORDING: Record<MetricId, MetricWording> = {
  steps: { name: 'Steps', figure: whole },
  activeKcal: { name: 'Active energy', shortName: 'Energy', unit: 'kcal', figure: whole },
  workoutMinutes: { name: 'Workouts', unit: 'min', figure: whole },
  hrv: { name: 'HRV', unit: 'ms', figure: whole },
  restingHr: { name: 'Resting HR', unit: 'bpm', figure: whole },
  vo2max: { name: 'VO2max', unit: 'ml/kg/min', figure: (value) => formatNumber(value, 1) },
  sleepMinutes: { name: 'Sleep duration', shortName: 'Asleep', figure: formatDuration },
  sleepEfficiency: {
    name: 'Sleep efficiency',
    shortName: 'Efficiency',
    figure: (value) => `${whole(value * 100)}%`,
  },
  dietKcal: { name: 'Calories', unit: 'kcal', figure: whole },
  protein: { name: 'Protein', unit: 'g', figure: whole },
  carbs: { name: 'Carbs', unit: 'g', figure: whole },
  fat: { name: 'Fat', unit: 'g', figure: whole },
  recovery: { name: 'Recovery', figure: whole },
  loadRatio: { name: 'Training Load', figure: (value) => formatNumber(value, 2) },
  stressIndex: { name: 'Stress index', figure: (value) => formatSigned(value, 1) },
  activityScore: { name: 'Activity score', shortName: 'Activity', figure: whole },
  heartScore: { name: 'Heart score', shortName: 'Heart', figure: whole },
  sleepScore: { name: 'Sleep score', shortName: 'Sleep', figure: whole },
  nutritionScore: { name: 'Nutrition score', shortName: 'Nutrition', figure: whole },
};

export const shortNameOf = (id: MetricId): string => METRIC_WORDING[id].shortName ?? METRIC_WORDING[id].name;

/** "62 ms", "7h 21m" or "91%". */
export function formatMetric(id: MetricId, value: number | null): string {
  const { figure, unit } = METRIC_WORDING[id];
  if (value === null) return UNKNOWN;
  return unit ? `${figure(value)}${NO_BREAK}${unit}` : figure(value);
}

const SOURCE_NAMES: Record<SourceKind, string> = {
  watch: 'Watch',
  phone: 'Phone',
  manual: 'Manual',
  other: 'Other apps',
};

export const formatSources = (sources: readonly SourceKind[]): string =>
  sources.map((source) => SOURCE_NAMES[source]).join(', ');
