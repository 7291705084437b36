import { systemCalendar } from '@health-trends/core/time';
import { createStore } from './createStore';
import { context } from './runtime';
import { followZone } from './travel.store';

/**
 * The time as screens see it. It moves every minute, and whenever the app returns to the foreground.
 * Its calendar keeps the past in the zones in which it was lived.
 */
export const useClock = createStore({
  now: 0,
  today: '1970-01-01',
  /** What quotas and new meals go by. It is behind `today` only after a flight back over midnight. */
  phoneDate: '1970-01-01',
  calendar: systemCalendar,
});

export const useToday = () => useClock((state) => state.today);

export const usePhoneDate = () => useClock((state) => state.phoneDate);

export function tick(): void {
  const calendar = followZone();
  const { clock } = context().devices;
  const now = clock.now();
  useClock.setState({ now, today: calendar.dateOf(now), phoneDate: clock.calendar().dateOf(now), calendar });
}
