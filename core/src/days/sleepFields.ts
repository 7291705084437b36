import type { SleepSample, SleepSession, SleepStage } from '../model';
import { isKnown } from '../numbers';
import { DAY_MS, MINUTE_MS, daysBetween, type Calendar, type Instant, type LocalDate } from '../time';
import { groupByDate, type GridDay } from './dayGrid';
import { chooseNight, isPartlyTracked, otherSleepAmong } from './nights';
import { sessionsOf, timeIn, type Session } from './sessions';
import { lengthOf } from './spans';
import { packStages } from './stages';

const minutesOf = (ms: number | null | undefined) => (isKnown(ms) ? Math.round(ms / MINUTE_MS) : null);

function storedSession(session: Session, wallMinute: (instant: Instant) => number): SleepSession {
  const { tracker, start, end, members, isNap, hasStages } = session;
  const minutesIn = (stage: SleepStage) =>
    hasStages || members.some((sample) => sample.stage === stage)
      ? minutesOf(lengthOf(timeIn(members, [stage])))
      : null;
  return {
    tracker,
    start,
    end,
    startMinute: wallMinute(start),
    endMinute: wallMinute(end),
    isNap,
    sleepMinutes: minutesOf(session.asleep),
    deepMinutes: minutesIn('deep'),
    coreMinutes: minutesIn('core'),
    remMinutes: minutesIn('rem'),
    awakeMinutes: minutesIn('awake'),
    packedStages: packStages(session),
  };
}

/** The night of each of the grid's dates, and the day's sleep fields, both by the date's index in the grid. */
export function sleepByDate(samples: readonly SleepSample[], grid: readonly GridDay[], calendar: Calendar) {
  const sessionsOn = groupByDate(sessionsOf(samples), grid, (session) => session.end);
  const sessions = grid.map(({ date }) => sessionsOn(date));
  const nights = sessions.map(chooseNight);

  function fieldsAt(index: number, date: LocalDate) {
    const wallMinute = (instant: Instant) =>
      daysBetween(date, calendar.dateOf(instant)) * (DAY_MS / MINUTE_MS) + calendar.minuteOf(instant);
    const nearby = <T>(byDate: readonly T[]) => byDate.slice(index - 1, index + 2);
    const session = nights[index];
    const night = session ? storedSession(session, wallMinute) : null;
    const others = otherSleepAmong(sessionsOn(date), nearby(nights).filter(isKnown));
    return {
      sleepMinutes: night?.sleepMinutes ?? null,
      inBedMinutes: minutesOf(session?.inBed),
      sleepEfficiency: session?.efficiency ?? null,
      deepMinutes: night?.deepMinutes ?? null,
      isNightIncomplete: session !== undefined && isPartlyTracked(session, nearby(sessions).flat()),
      bedMinute: session?.sleepSpan ? wallMinute(session.sleepSpan.start) : null,
      wakeMinute: session?.sleepSpan ? wallMinute(session.sleepSpan.end) : null,
      night,
      otherSleep: others.map((other) => storedSession(other, wallMinute)),
    };
  }

  return { nights, fieldsAt };
}
