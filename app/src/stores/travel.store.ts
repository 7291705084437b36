import { livedCalendar, withZone, type Calendar, type Stay } from '@health-trends/core/time';
import { readTravel, storeStays, type Travel } from '@/services/travel.service';
import { createStore } from './createStore';
import { context } from './runtime';

interface TravelState {
  /** Null until loaded, so that a tick before then cannot overwrite what is stored. */
  travel: Travel | null;
  stored: readonly Stay[] | null;
  /** Screens get the same calendar for as long as the phone's stays the same. */
  calendars: { phone: Calendar; lived: Calendar } | null;
}

const useTravel = createStore<TravelState>({ travel: null, stored: null, calendars: null });

export async function loadTravel(): Promise<void> {
  const travel = await readTravel(context());
  useTravel.setState({ travel, stored: travel.stays, calendars: null });
}

/** Notes the phone's time zone, and returns the calendar in which each date was lived. */
export function followZone(): Calendar {
  const { clock } = context().devices;
  const { travel, stored, calendars } = useTravel.getState();
  const phone = clock.calendar();
  if (!travel) return phone;

  const now = clock.now();
  const { lastSeenAt } = travel;
  const stays = withZone(travel.stays, { zone: clock.zone(), calendar: phone, now, lastSeenAt });
  const isSame = stays === travel.stays && calendars?.phone === phone;
  const lived = isSame ? calendars.lived : livedCalendar(stays, phone);
  useTravel.setState({ travel: { stays, lastSeenAt: now }, stored: stays, calendars: { phone, lived } });
  // A write that fails is tried again at the next tick.
  if (stays !== stored) storeStays(context(), stays).catch(() => useTravel.setState({ stored: null }));
  return lived;
}
