import type { ScoredDay } from '@health-trends/core/scores';

export interface DayCardProps {
  day: ScoredDay;
  isToday: boolean;
}
