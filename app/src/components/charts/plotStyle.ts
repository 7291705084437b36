import { MAX_SCORE, METRICS, type MetricId } from '@health-trends/core/scores';
import { METRIC_WORDING } from '@/format/metrics';

interface PlotStyle {
  /** A day's total is a bar from zero. Anything else is a dot. */
  mark: 'bar' | 'dot';
  /** Values that the axis always reaches. */
  includes: number[];
  /** The smallest step between two axis values. */
  grain: number;
  tickLabel(value: number): string;
}

const SCORE = { mark: 'dot', includes: [0, MAX_SCORE] } satisfies Partial<PlotStyle>;

const EXCEPTIONS: Partial<Record<MetricId, Partial<PlotStyle>>> = {
  steps: { tickLabel: (value) => (value === 0 ? '0' : `${value / 1000}k`), grain: 1000 },
  sleepMinutes: { mark: 'bar', includes: [0], tickLabel: (value) => `${value / 60}h`, grain: 120 },
  sleepEfficiency: { grain: 0.01 },
  vo2max: { tickLabel: String },
  loadRatio: { mark: 'dot', includes: [0.5, 1.5], grain: 0.1 },
  stressIndex: { includes: [-1, 1] },
  recovery: SCORE,
  activityScore: SCORE,
  heartScore: SCORE,
  sleepScore: SCORE,
  nutritionScore: SCORE,
};

export function plotStyleOf(metric: MetricId): PlotStyle {
  const { accrues } = METRICS[metric];
  return {
    mark: accrues ? 'bar' : 'dot',
    includes: accrues ? [0] : [],
    grain: 1,
    tickLabel: METRIC_WORDING[metric].figure,
    ...EXCEPTIONS[metric],
  };
}
