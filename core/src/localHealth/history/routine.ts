import { dayNumber, daysBetween, weekdayOf, type LocalDate } from '../../time';
import { diceFor } from './dice';

/** What the imagined user does on a date. Times are wall-clock minutes. */
export interface Routine {
  wakeMinute: number;
  /** The bedtime of the night before, so usually negative. */
  bedMinute: number;
  workout: { minute: number; minutes: number; isRun: boolean } | null;
  steps: number;
  dinnerMinute: number;
  logsFood: boolean;
  woreWatchAtNight: boolean;
}

/** Usual workout minutes by weekday, from Sunday. */
const TRAINING_WEEK = [0, 0, 40, 25, 45, 0, 70];

/** Counted back from today, so that a month's chart always has these stories to tell. */
const HARD_WEEK = { every: 63, from: 12, to: 18 };
const NIGHT_WITHOUT_WATCH = { every: 23, on: 9 };

export function routineOf(date: LocalDate, today: LocalDate, seed: number): Routine {
  const dice = diceFor(seed, dayNumber(date));
  const age = daysBetween(date, today);
  const ageWithin = (cycle: number) => ((age % cycle) + cycle) % cycle;
  const weekday = weekdayOf(date);
  const isWeekend = weekday === 0 || weekday === 6;
  const isHardWeek =
    ageWithin(HARD_WEEK.every) >= HARD_WEEK.from && ageWithin(HARD_WEEK.every) <= HARD_WEEK.to;
  const planned = (TRAINING_WEEK[weekday] ?? 0) + (isHardWeek ? 45 : 0);
  const trains = planned > 0 && (isHardWeek || dice.chance(0.85));
  const isLateNight = dice.chance(isWeekend ? 0.3 : 0.07);

  return {
    wakeMinute: isWeekend ? dice.around(455, 15) : dice.around(410, 10),
    bedMinute: dice.around(isWeekend ? -40 : -70, 20) + (isLateNight ? 85 : 0),
    workout: trains
      ? {
          minute: dice.around(isWeekend ? 600 : 1060, 15),
          minutes: Math.round(planned * dice.around(1, 0.12)),
          isRun: weekday !== 3,
        }
      : null,
    steps: isWeekend ? dice.around(7200, 1700) : dice.around(6300, 1200),
    dinnerMinute: dice.chance(0.25) ? dice.around(1295, 12) : dice.around(1170, 15),
    logsFood: age === 0 || age === 1 || dice.chance(0.85),
    woreWatchAtNight: ageWithin(NIGHT_WITHOUT_WATCH.every) !== NIGHT_WITHOUT_WATCH.on,
  };
}
