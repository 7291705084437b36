import type { LoadLabel } from '../model';
import { clamp, isKnown, median } from '../numbers';
import {
  LOAD,
  dayOn,
  daysIn,
  loadLabelOf,
  ratioWithExtraLoad,
  unfinishedLoad,
  type ScoredDay,
} from '../scores';
import { addDays, rangeEnding, type LocalDate } from '../time';
import { PLANNER } from './rules';

export interface PlannedDay {
  /** The day's workout minutes, with those already done. */
  minutes: number;
  load: number;
  ratio: number;
  label: LoadLabel;
  /** The Training Load card would count the day at once. It counts an easier day from the next morning. */
  showsToday: boolean;
}

export interface LoadPlan {
  /** From the minutes already done, upwards. */
  options: [PlannedDay, ...PlannedDay[]];
  /** The fewest and the most minutes among the options that end the day optimal. */
  optimal: { from: number; to: number } | null;
  kcalPerMinute: number;
  /** The everyday active energy that is expected in the rest of the day. */
  kcalToCome: number;
}

/** The user's active energy for a workout minute, and for a day apart from its workouts. */
function energyHabits(days: readonly ScoredDay[], yesterday: LocalDate) {
  const known = daysIn(days, rangeEnding(yesterday, LOAD.chronicDays))
    .filter((day) => !day?.isUnfinished)
    .map((day) => day?.load.day && { kcal: day.load.day.kcal, minutes: day.metrics.workoutMinutes })
    .filter(isKnown);
  const typical = (values: number[]) => (values.length < PLANNER.minDays ? null : median(values));
  const restKcal = typical(known.filter(({ minutes }) => minutes === 0).map(({ kcal }) => kcal));
  const workouts = known.filter(({ minutes }) => minutes > 0);
  const ownRate =
    restKcal === null ? null : typical(workouts.map(({ kcal, minutes }) => (kcal - restKcal) / minutes));
  const kcalPerMinute = clamp(ownRate ?? PLANNER.kcalPerMinute, 0, PLANNER.maxKcalPerMinute);
  const everydayKcal =
    restKcal ?? median(known.map(({ kcal, minutes }) => kcal - minutes * kcalPerMinute)) ?? 0;
  return { kcalPerMinute, everydayKcal: Math.max(0, everydayKcal) };
}

function minutesFrom(done: number): number[] {
  const { stepMinutes, reachMinutes } = PLANNER;
  const rounded = done - (done % stepMinutes);
  return Array.from({ length: reachMinutes / stepMinutes + 1 }, (_, step) =>
    Math.max(done, rounded + step * stepMinutes),
  );
}

/** How today would end for each amount of workout, as seen at a wall-clock `minute`. Null while there is no ratio. */
export function planLoad(days: readonly ScoredDay[], today: LocalDate, minute: number): LoadPlan | null {
  const day = dayOn(days, today);
  if (!day) return null;
  const yesterday = addDays(today, -1);
  const { kcalPerMinute, everydayKcal } = energyHabits(days, yesterday);
  const { activeFrom, activeUntil } = PLANNER;
  const kcalToCome = everydayKcal * clamp((activeUntil - minute) / (activeUntil - activeFrom), 0, 1);
  const done = day.metrics.workoutMinutes;
  const soFar = day.load.day ?? { total: 0, kcal: 0, energyPoints: 0, isEstimated: false };

  function planned(minutes: number): PlannedDay | null {
    if (!day) return null;
    const extra = minutes - done + ((minutes - done) * kcalPerMinute + kcalToCome) / LOAD.kcalPerPoint;
    const ratio = ratioWithExtraLoad(day, extra);
    const load = soFar.total + extra;
    const ended = { ...day.load, day: { ...soFar, total: load } };
    const showsToday = unfinishedLoad(ended, dayOn(days, yesterday)?.shownLoad) === ended;
    return ratio === null ? null : { minutes, load, ratio, label: loadLabelOf(ratio), showsToday };
  }

  const [first, ...later] = minutesFrom(done).map(planned);
  if (!first) return null;
  const options: LoadPlan['options'] = [first, ...later.filter(isKnown)];
  const optimal = options.filter(({ label }) => label === 'optimal').map(({ minutes }) => minutes);
  return {
    options,
    optimal: optimal.length === 0 ? null : { from: Math.min(...optimal), to: Math.max(...optimal) },
    kcalPerMinute,
    kcalToCome,
  };
}
