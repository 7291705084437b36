import type { MetricId, ScoreId } from '@health-trends/core/scores';

export type InsightId = 'changes' | 'patterns' | 'fuel' | 'planner' | 'regularity';

export type HealthRoutes = {
  MetricDetail: { metric: MetricId };
  /** `metric` is the one whose detail screen led here. */
  Insight: { insight: InsightId; metric?: MetricId };
  Method: { score: ScoreId | 'vo2max' };
};
