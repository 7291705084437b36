import type { ReportInputs } from '../contract';
import type { ReportChart, SectionTitle } from '../model';
import { seriesOf, type ScoredDay } from '../scores';
import { rangeEnding, type LocalDate } from '../time';

type ChartMetric = ReportChart['metric'];

/** A section draws the first of its metrics that has enough values. */
const CHOICES: Partial<Record<string, readonly ChartMetric[]>> = {
  Summary: ['recovery', 'loadRatio', 'activityScore'],
  Activity: ['steps', 'activeKcal', 'workoutMinutes'],
  Heart: ['restingHr', 'hrv'],
  Sleep: ['sleepMinutes'],
  Nutrition: ['dietKcal', 'protein'],
} satisfies Partial<Record<SectionTitle, readonly ChartMetric[]>>;

const MIN_VALUES = 2;

function guideOf(metric: ChartMetric, { days, targets, usual }: ReportInputs): ReportChart['guide'] {
  if (metric === 'dietKcal' || metric === 'protein') {
    const key = metric === 'dietKcal' ? 'kcalTarget' : 'proteinTarget';
    const value = targets?.[key];
    // One line cannot show a target that changed.
    const isConstant = days.every((day) => (day.targets?.[key] ?? value) === value);
    return value && isConstant ? { kind: 'target', value } : null;
  }
  const value = usual?.[metric === 'hrv' ? 'hrvMs' : metric]?.mean;
  return value === undefined ? null : { kind: 'usual', value };
}

/** The chart for a section, from the days that `inputs` were made of. */
export function chartOf(
  title: string,
  days: readonly ScoredDay[],
  inputs: ReportInputs,
  lastDate: LocalDate,
): ReportChart | undefined {
  for (const metric of CHOICES[title] ?? []) {
    const { points } = seriesOf(days, metric, rangeEnding(lastDate, inputs.windowDays));
    if (points.filter(({ value }) => value !== null).length < MIN_VALUES) continue;
    return {
      metric,
      values: points.map(({ value }) => value),
      leftOut: points.flatMap(({ value, leftOut }, index) => (value !== null && leftOut ? [index] : [])),
      guide: guideOf(metric, inputs),
    };
  }
  return undefined;
}
