import type { LocalDate } from '@health-trends/core/time';
import { silentInputs, type DayInput } from '@health-trends/core/today';
import { useToday } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';

/** The inputs whose access may be off. Only Today asks, and only once Health has been read. */
export function useSilentInputs(date: LocalDate, inputs: readonly DayInput[]): DayInput[] {
  const days = useHealth((state) => state.days);
  const hasRead = useHealth((state) => state.hasRead);
  return useToday() === date && hasRead ? silentInputs(days, date, inputs) : [];
}

/** Whether anything measured the user's heart in the 28 days up to the date. Assumed until Health is read. */
export function useWearsTracker(date: LocalDate): boolean {
  const isToday = useToday() === date;
  return useHealth(
    ({ days, hasRead, hasWatch }) =>
      !hasRead || (isToday && hasWatch) || silentInputs(days, date, ['hrv', 'restingHr']).length < 2,
  );
}
