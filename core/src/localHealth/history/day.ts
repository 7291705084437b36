import type { Sample } from '../../model';
import { roundTo } from '../../numbers';
import type { LocalSample } from '../sampleSet';
import type { Dice } from './dice';
import type { Routine } from './routine';

export const WATCH = { source: 'watch', sourceName: 'Apple Watch' } as const;
export const PHONE = { source: 'phone', sourceName: 'iPhone' } as const;
const FOOD_APP = { source: 'other', sourceName: 'Food Diary' } as const;

export interface Scene {
  routine: Routine;
  dice: Dice;
  /** From one wall-clock minute of the date to another. */
  span(from: number, to: number): Pick<Sample, 'start' | 'end'>;
}

/** The share of the day's steps in each hour from 08:00. */
const HOURLY_SHARES = [0.13, 0.05, 0.04, 0.05, 0.14, 0.08, 0.04, 0.05, 0.07, 0.13, 0.09, 0.06, 0.04, 0.03];
const FIRST_HOUR = 8;
const RUNNING_STEPS_PER_MINUTE = 120;

export function* movement({ routine, dice, span }: Scene, hasWatch: boolean): Generator<LocalSample> {
  for (const [index, share] of HOURLY_SHARES.entries()) {
    const from = (FIRST_HOUR + index) * 60;
    const walk = span(from, from + dice.between(20, 50));
    const steps = Math.round(routine.steps * share * dice.between(0.6, 1.4));
    // The phone is not always carried, and the merge must not count its steps on top of the watch's.
    yield { type: 'steps', ...walk, ...PHONE, value: hasWatch ? Math.round(steps * 0.85) : steps };
    if (!hasWatch) continue;
    yield { type: 'steps', ...walk, ...WATCH, value: steps };
    yield { type: 'activeKcal', ...walk, ...WATCH, value: roundTo(steps * 0.042 + dice.between(4, 10), 1) };
    yield { type: 'heartRate', ...walk, ...WATCH };
  }
  if (!hasWatch || routine.workout === null) return;

  const { minute, minutes, isRun } = routine.workout;
  const session = { ...span(minute, minute + minutes + 2), ...WATCH };
  const effort = dice.around(0, 1);
  const kcal = Math.round(minutes * ((isRun ? 8 : 5) + effort / 2));
  const averageHr = Math.round((isRun ? 148 : 118) + effort * 5);
  yield {
    type: 'workout',
    ...session,
    value: minutes,
    sport: isRun ? 'running' : 'traditionalStrengthTraining',
    kcal,
    distanceKm: isRun ? roundTo(minutes / (5.7 - effort / 5), 2) : null,
    averageHr,
    maxHr: averageHr + 21,
  };
  yield { type: 'activeKcal', ...session, value: kcal };
  if (isRun) yield { type: 'steps', ...session, value: minutes * RUNNING_STEPS_PER_MINUTE };
}

export function* food({ routine, dice, span }: Scene): Generator<LocalSample> {
  if (!routine.logsFood) return;
  const meals = [
    { minute: routine.wakeMinute + 35, kcal: dice.around(450, 60) },
    { minute: dice.around(755, 15), kcal: dice.around(680, 100) },
    { minute: dice.around(960, 20), kcal: dice.around(190, 50) + (routine.workout?.minutes ?? 0) * 2 },
    { minute: routine.dinnerMinute, kcal: dice.around(720, 130) },
  ];
  for (const { minute, kcal } of meals) {
    const meal = { ...span(minute, minute), ...FOOD_APP };
    const proteinShare = dice.around(0.18, 0.035);
    const fatShare = dice.around(0.33, 0.04);
    yield { type: 'kcal', ...meal, value: Math.round(kcal) };
    yield { type: 'protein', ...meal, value: roundTo((kcal * proteinShare) / 4, 1) };
    yield { type: 'carbs', ...meal, value: roundTo((kcal * (1 - proteinShare - fatShare)) / 4, 1) };
    yield { type: 'fat', ...meal, value: roundTo((kcal * fatShare) / 9, 1) };
  }
}
