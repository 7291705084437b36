import { systemCalendar } from '@health-trends/core/time';
import { createStore } from './createStore';
import { context } from './runtime';

/** The time as screens see it. It moves every minute, and whenever the app returns to the foreground. */
export const useClock = createStore({ now: 0, today: '1970-01-01', calendar: systemCalendar });

export const useToday = () => useClock((state) => state.today);

export function tick(): void {
  const { clock } = context().devices;
  const now = clock.now();
  const calendar = clock.calendar();
  useClock.setState({ now, today: calendar.dateOf(now), calendar });
}
