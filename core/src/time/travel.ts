import { zoneCalendarOr, type Calendar } from './calendar';
import { DAY_MS, MINUTE_MS, addDays, daysBetween, type Instant, type LocalDate } from './dates';

/** The phone's time zone from an instant on. The first of a list also holds before its instant. */
export interface Stay {
  since: Instant;
  zone: string;
}

/** Every zone's midnight is on a quarter hour, and so is every change of zone. So sums by quarter hour fit any date. */
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const NOON = 12 * 60;
const LATE_AFTERNOON = 16 * 60;

interface Leg {
  calendar: Calendar;
  start: Instant;
  end: Instant;
  /** The date reached before it, which holds until its own clock has caught up. */
  heldDate: LocalDate;
  lastDate: LocalDate;
}

const later = (a: LocalDate, b: LocalDate) => (a > b ? a : b);

function endedLegs(stays: readonly Stay[], fallback: Calendar): Leg[] {
  const calendars = new Map<string, Calendar>();
  const legs: Leg[] = [];
  stays.forEach(({ zone }, index) => {
    const end = stays[index + 1]?.since;
    if (end === undefined) return;
    const calendar = calendars.get(zone) ?? zoneCalendarOr(zone, fallback);
    calendars.set(zone, calendar);
    const { end: start = -Infinity, lastDate: heldDate = '' } = legs[index - 1] ?? {};
    legs.push({ calendar, start, end, heldDate, lastDate: later(heldDate, calendar.dateOf(end - 1)) });
  });
  return legs;
}

/**
 * Cuts each date in the zone in which it was lived. `current` is the calendar of the last stay.
 * The date never goes back: where the clock does, over midnight, `minuteOf` is negative until it has caught up.
 * A date that a flight skips starts when the next one does.
 */
export function livedCalendar(stays: readonly Stay[], current: Calendar): Calendar {
  const legs = endedLegs(stays, current);
  const previous = legs[legs.length - 1];
  if (!previous) return current;
  const open = { calendar: current, start: previous.end, heldDate: previous.lastDate };
  const legAt = (instant: Instant) => legs.find(({ end }) => instant < end) ?? open;

  function instantAt(date: LocalDate, minute: number): Instant {
    const { calendar, start } =
      legs.find((leg) => date <= leg.lastDate && leg.calendar.instantAt(date, minute) < leg.end) ?? open;
    return Math.max(start, calendar.instantAt(date, minute));
  }

  return {
    dateOf(instant) {
      const { calendar, heldDate } = legAt(instant);
      return later(heldDate, calendar.dateOf(instant));
    },
    minuteOf(instant) {
      const { calendar, heldDate } = legAt(instant);
      const date = calendar.dateOf(instant);
      const daysBehind = date < heldDate ? daysBetween(date, heldDate) : 0;
      return calendar.minuteOf(instant) - daysBehind * (DAY_MS / MINUTE_MS);
    },
    startOf: (date) => instantAt(date, 0),
    instantAt,
  };
}

/** What the phone says at the moment. */
export interface ZoneSighting {
  zone: string;
  calendar: Calendar;
  now: Instant;
  /** When the app last saw the zone before. No date that had ended by then is cut anew. */
  lastSeenAt: Instant;
}

/** The app learns of a flight only when it is next opened, so the change lies somewhere in between. */
function likelyChange(left: Calendar, { calendar, now, lastSeenAt }: ZoneSighting): Instant {
  const date = calendar.dateOf(now);
  // Whoever opens the app in the morning has spent the night in the new zone, or on the way to it.
  const arrival = calendar.minuteOf(now) < NOON ? calendar.instantAt(addDays(date, -1), LATE_AFTERNOON) : now;
  // Flying west, the old zone's next date has not begun for the traveller.
  const beforeNextDate = left.startOf(addDays(date, 1)) - 1;
  const instant = Math.min(now, Math.max(lastSeenAt, Math.min(arrival, beforeNextDate)));
  return Math.floor(instant / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

/** The stays, ending in the phone's zone. They are the same list where they already did. */
export function withZone(stays: readonly Stay[], sighting: ZoneSighting): readonly Stay[] {
  const { zone, calendar, now } = sighting;
  const last = stays[stays.length - 1];
  if (!last) return [{ since: 0, zone }];
  if (last.zone === zone && last.since <= now) return stays;
  // A stay from after the change is left over from a wrong clock, or from a zone that was set for a moment.
  const since = likelyChange(zoneCalendarOr(last.zone, calendar), sighting);
  const kept = stays.filter((stay, index) => index === 0 || stay.since < since);
  return kept[kept.length - 1]?.zone === zone ? kept : [...kept, { since, zone }];
}
