import type { DayWorkout, WorkoutSample } from '../model';
import { sum } from '../numbers';
import { MINUTE_MS } from '../time';
import { byCodePoints, byKindRank, trackerOf } from './sources';
import { byStart, clusters, overlaps, uncoveredShare, union, type Span } from './spans';

/** Against a workout left running. A long one is believed as far as its own energy bears it out. */
export const WORKOUT_CAP = { minutes: 180, kcalPerMinute: 3, minutesWithoutEnergy: 720 } as const;

const spanOf = ({ start, end }: Span) => end - start;
const durationOf = (workout: DayWorkout) => workout.cappedMinutes ?? workout.minutes;

const byPrecedence = (a: DayWorkout, b: DayWorkout) =>
  byKindRank(a.source, b.source) ||
  durationOf(b) - durationOf(a) ||
  byStart(a, b) ||
  a.end - b.end ||
  byCodePoints(a.id, b.id);

/** A workout as its day holds it, before `countWorkouts`. */
export function toDayWorkout(sample: WorkoutSample, startMinute: number): DayWorkout {
  const { source, sourceName, sport, start, end, minutes, kcal, distanceKm, averageHr, maxHr } = sample;
  const cap = kcal
    ? Math.max(WORKOUT_CAP.minutes, kcal / WORKOUT_CAP.kcalPerMinute)
    : WORKOUT_CAP.minutesWithoutEnergy;
  return {
    // Whole seconds, which is all that an export keeps.
    id: `${Math.floor(start / 1000)}-${Math.floor(end / 1000)}-${trackerOf(sample)}`,
    source,
    sourceName,
    sport,
    start,
    end,
    startMinute,
    minutes,
    // Apps write 0 for "not measured".
    kcal: kcal || null,
    distanceKm: distanceKm || null,
    averageHr: averageHr || null,
    maxHr: maxHr || null,
    cappedMinutes: minutes > cap ? cap : null,
    countedMinutes: 0,
    isCopy: false,
    isLeftOut: false,
  };
}

/** A paused commute, or a workout that is left out, covers its own copies but not a run in the middle of it. */
function covers(earlier: DayWorkout, workout: DayWorkout): boolean {
  const isHollow = earlier.isLeftOut || durationOf(earlier) * MINUTE_MS < spanOf(earlier) / 2;
  return overlaps(earlier, workout) && (!isHollow || spanOf(workout) >= spanOf(earlier) / 2);
}

function counted(workout: DayWorkout, before: readonly DayWorkout[]): DayWorkout {
  const cover = union(before.filter((earlier) => covers(earlier, workout)));
  const share = spanOf(workout) > 0 ? uncoveredShare(workout, cover) : 1;
  const countedMinutes = workout.isLeftOut ? 0 : durationOf(workout) * share;
  return { ...workout, countedMinutes, isCopy: share <= 0.5 };
}

/** Sets what each workout counts for, so that one recorded by several apps counts once. In time order. */
export const countWorkouts = (workouts: readonly DayWorkout[]): DayWorkout[] =>
  clusters(workouts).flatMap(({ members }) =>
    members
      .sort(byPrecedence)
      .map((workout, index) => counted(workout, members.slice(0, index)))
      .sort((a, b) => byStart(a, b) || byPrecedence(a, b)),
  );

export const workoutFields = (workouts: readonly DayWorkout[]) => ({
  workoutMinutes: Math.round(sum(workouts.map((workout) => workout.countedMinutes))),
  workouts,
});
