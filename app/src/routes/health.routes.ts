import type { MetricId, ScoreId } from '@health-trends/core/scores';

export type HealthRoutes = {
  MetricDetail: { metric: MetricId };
  Method: { score: ScoreId | 'vo2max' };
};
