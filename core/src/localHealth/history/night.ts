import type { SleepStage } from '../../model';
import { roundTo } from '../../numbers';
import type { LocalSample } from '../sampleSet';
import { WATCH, type Scene } from './day';
import type { Routine } from './routine';

const LATE_DINNER_MINUTE = 21 * 60;

/** How worn the body is in the morning, from about -1 to 2. `before` holds the last days, newest first. */
export function strainOf({ routine, dice }: Scene, before: readonly Routine[]): number {
  const training = before.reduce((total, day, age) => total + (day.workout?.minutes ?? 0) / (age + 1), 0);
  const ateLate = (before[0]?.dinnerMinute ?? 0) > LATE_DINNER_MINUTE;
  const lostSleep = Math.max(0, 450 - (routine.wakeMinute - routine.bedMinute));
  return (training - 45) / 60 + (ateLate ? 0.7 : 0) + lostSleep / 120 + dice.around(-0.3, 0.45);
}

export function* sleep({ routine, dice, span }: Scene, strain: number): Generator<LocalSample> {
  const restlessness = Math.max(0.3, dice.around(1 + strain * 0.15, 0.22));
  let minute = routine.bedMinute;
  function* stage(name: SleepStage, minutes: number): Generator<LocalSample> {
    const from = minute;
    minute = Math.min(minute + minutes, routine.wakeMinute);
    if (minute > from) yield { type: 'sleep', ...span(from, minute), ...WATCH, stage: name };
  }

  yield* stage('awake', dice.between(10, 22) * restlessness);
  // Deep sleep fades through the night while REM grows.
  for (let cycle = 0; minute < routine.wakeMinute; cycle++) {
    yield* stage('core', dice.between(42, 58));
    yield* stage('deep', Math.max(0, dice.around(30 - cycle * 9, 4)));
    yield* stage('rem', dice.around(12 + cycle * 6, 3));
    yield* stage('awake', dice.between(5, 15) * restlessness);
  }
}

export function* heart(
  { routine, dice, span }: Scene,
  strain: number,
  fitness: number,
): Generator<LocalSample> {
  const { bedMinute, wakeMinute, workout, woreWatchAtNight } = routine;
  const hrvAt = (minute: number, level: number): LocalSample => ({
    type: 'hrv',
    ...span(minute, minute + 1),
    ...WATCH,
    value: roundTo(dice.around(level + fitness * 2 - strain * 6, 4), 1),
  });

  if (woreWatchAtNight)
    for (let minute = bedMinute + 50; minute < wakeMinute - 5; minute += 120) yield hrvAt(minute, 54);
  yield hrvAt(dice.between(780, 960), 41);
  yield { type: 'heartRate', ...span(wakeMinute, wakeMinute), ...WATCH };
  const restingHr = Math.round(dice.around(56 - fitness + strain * 1.8, 1.1));
  yield { type: 'restingHr', ...span(1, wakeMinute), ...WATCH, value: restingHr };

  if (workout?.isRun && dice.chance(0.45)) {
    const finish = workout.minute + workout.minutes;
    yield {
      type: 'vo2max',
      ...span(finish, finish),
      ...WATCH,
      value: roundTo(dice.around(44 + fitness * 1.6, 0.3), 1),
    };
  }
}
