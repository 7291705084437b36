import type { MetricId, ScoreId } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';

export type InsightId = 'changes' | 'patterns' | 'fuel' | 'planner' | 'regularity';

export type HealthRoutes = {
  /** Lead to a date through `whenDayOpens`, the tier's gate. */
  Day: { date: LocalDate };
  Night: { date: LocalDate };
  Workout: { date: LocalDate; id: string };
  Workouts: undefined;
  Calendar: undefined;
  Tags: { date: LocalDate };
  /** With a date, it opens on that day. */
  MetricDetail: { metric: MetricId; date?: LocalDate };
  /** `metric` is the one whose detail screen led here. */
  Insight: { insight: InsightId; metric?: MetricId };
  Method: { score: ScoreId | 'vo2max' };
};
