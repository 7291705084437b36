import { isTooShortToJudge, reachesFarBeyond, type Session } from './sessions';
import { byTrackerRank } from './sources';
import { byStart, overlaps } from './spans';

/** A higher tracker loses the night with less than this share of the most sleep: a watch can die before dawn. */
const MIN_SHARE_OF_SLEEP = 0.85;

const sleepOf = (session: Session) => session.asleep ?? 0;

const byPreference = (a: Session, b: Session) =>
  byTrackerRank(a.tracker, b.tracker) || sleepOf(b) - sleepOf(a) || b.inBed - a.inBed || byStart(a, b);

/** The night among the sessions that end on one date. */
export function chooseNight(sessions: readonly Session[]): Session | undefined {
  const long = sessions.filter((session) => !session.isNap);
  const whole = long.filter((session) => session.efficiency !== null);
  const candidates = whole.length > 0 ? whole : long;
  const least = MIN_SHARE_OF_SLEEP * Math.max(...candidates.map(sleepOf));
  return candidates.filter((session) => sleepOf(session) >= least).sort(byPreference)[0];
}

/** Whether the tracker missed part of the night, by its own session or by another tracker's among `nearby`. */
export function isPartlyTracked(night: Session, nearby: readonly Session[]): boolean {
  const { asleep, trackedSpan } = night;
  if (!asleep || trackedSpan === null) return false;
  const witnesses = isTooShortToJudge(trackedSpan) ? nearby.filter((one) => overlaps(one, night)) : [night];
  return witnesses.some((session) => reachesFarBeyond(session, trackedSpan));
}

/** Naps and second sleeps in time order, each once however many trackers saw it. */
export function otherSleepAmong(sessions: readonly Session[], nights: readonly Session[]): Session[] {
  const kept: Session[] = [];
  for (const session of sessions.filter(({ asleep }) => asleep).sort(byPreference)) {
    if (![...nights, ...kept].some((taken) => overlaps(taken, session))) kept.push(session);
  }
  return kept.sort(byStart);
}
