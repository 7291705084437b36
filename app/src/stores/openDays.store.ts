import { LIMITS } from '@health-trends/core/plan';
import { rangeEnding, type DateRange, type LocalDate } from '@health-trends/core/time';
import { windowReaching } from '@health-trends/core/today';
import { useMemo } from 'react';
import { useClock, useToday } from './clock.store';
import { whenAllowed, type PaywallOpener } from './paywall.store';
import { useTier } from './plan.store';

/** The days that the tier's longest window holds. */
export function useOpenDays(): DateRange {
  const today = useToday();
  const tier = useTier();
  return useMemo(() => rangeEnding(today, LIMITS[tier].longestWindow), [today, tier]);
}

/** Runs `open` where the tier's window holds the date. A date that Pro would open leads to the Paywall first. */
export function whenDayOpens(navigation: PaywallOpener, date: LocalDate, open: () => void): void {
  const window = windowReaching(date, useClock.getState().today);
  if (window !== null) whenAllowed(navigation, window, open);
}
