import { dayOn } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { useCallback } from 'react';
import { useRootNavigation } from '@/routes';
import { useHealth } from '@/stores/health.store';
import { useFirstOpenDate, whenDayOpens } from '@/stores/openDays.store';
import { useTags } from '@/stores/tags.store';

/** Returns what gives a date's dial its props. A tap on the dial passes the tier's gate before `open`. */
export function useDayDials(open: (date: LocalDate) => void) {
  const navigation = useRootNavigation();
  const days = useHealth((state) => state.days);
  const tags = useTags((state) => state.tags);
  const first = useFirstOpenDate();
  const onSelect = useCallback(
    (date: LocalDate) => whenDayOpens(navigation, date, () => open(date)),
    [navigation, open],
  );
  return (date: LocalDate) => ({
    date,
    recovery: dayOn(days, date)?.derived.recovery ?? null,
    tags: tags.get(date),
    isLocked: date < first,
    onSelect,
  });
}
