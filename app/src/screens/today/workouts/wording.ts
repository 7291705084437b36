import { WORKOUT_CAP } from '@health-trends/core/days';
import type { DayWorkout, Units } from '@health-trends/core/model';
import { measureWorkout, type WorkoutMeasures } from '@health-trends/core/today';
import { formatDuration, formatNumber } from '@/format/numbers';
import type { Tone } from '@/theme/colors';
import { joinSentences } from '../wording/inputs';

export interface WorkoutFigure {
  label: string;
  figure: string;
  unit?: string;
}

export function distanceFigure({ distance: { value, unit } }: WorkoutMeasures): WorkoutFigure {
  return { label: 'Distance', figure: formatNumber(value, unit === 'km' || unit === 'mi' ? 2 : 0), unit };
}

function tempoFigure({ distance: { unit }, tempo }: WorkoutMeasures): WorkoutFigure | null {
  if (tempo === null) return null;
  if (tempo.kind === 'speed')
    return { label: 'Speed', figure: formatNumber(tempo.perHour, 1), unit: unit === 'mi' ? 'mph' : 'km/h' };
  const seconds = Math.round(tempo.seconds);
  return {
    label: 'Pace',
    figure: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    unit: tempo.length === 1 ? `/${unit}` : `/${tempo.length}\u00a0${unit}`,
  };
}

/** The figures that the workout has. */
export function workoutFigures(workout: DayWorkout, units: Units): WorkoutFigure[] {
  const measures = measureWorkout(workout, units);
  const whole = (label: string, value: number | null, unit: string) =>
    value === null ? null : { label, figure: formatNumber(value), unit };
  return [
    { label: 'Duration', figure: formatDuration(workout.minutes) },
    measures && distanceFigure(measures),
    measures && tempoFigure(measures),
    whole('Energy', workout.kcal, 'kcal'),
    whole('Average HR', workout.averageHr, 'bpm'),
    whole('Highest HR', workout.maxHr, 'bpm'),
  ].filter((figure) => figure !== null);
}

/** Why a workout does not count in full. */
export function statusOf({
  isLeftOut,
  isCopy,
  cappedMinutes,
}: DayWorkout): { label: string; tone?: Tone } | null {
  if (isLeftOut) return { label: 'Left out' };
  if (isCopy) return { label: 'Copy' };
  return cappedMinutes === null ? null : { label: 'Capped', tone: 'warning' };
}

export function describeCounting(workout: DayWorkout): string {
  const { isLeftOut, isCopy, minutes, cappedMinutes, countedMinutes, kcal } = workout;
  if (isLeftOut) return 'You left it out, so its minutes count for nothing.';
  const isOverlapped = Math.round(countedMinutes) < Math.round(cappedMinutes ?? minutes);
  const cap =
    kcal === null ? 'without energy to go by' : `at under ${WORKOUT_CAP.kcalPerMinute} kcal a minute`;
  return joinSentences([
    cappedMinutes !== null &&
      `It looks left running: ${formatDuration(minutes)} ${cap}. It is capped at ${formatDuration(cappedMinutes)}.`,
    isCopy && 'It is a copy of another workout at the same time, and that time counts once.',
    !isCopy && isOverlapped && 'It overlaps another workout, and that time counts once.',
    countedMinutes > 0 && 'Each counted minute adds 1.',
  ]);
}
