import type { ScoredDay } from '@health-trends/core/scores';
import { usualNight, type UsualNight } from '@health-trends/core/today';
import { useHealth } from '@/stores/health.store';
import { useTags } from '@/stores/tags.store';

export function useUsualNight(day: ScoredDay): UsualNight {
  const days = useHealth((state) => state.days);
  const sickDates = useTags((state) => state.sickDates);
  return usualNight(days, day, sickDates);
}
