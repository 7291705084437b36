import type { DayWorkout, Units } from '../model';

const KM_IN = { km: 1, mi: 1.609344, m: 0.001, yd: 0.0009144 };

type DistanceUnit = keyof typeof KM_IN;
/** The stretch that a sport's pace is told over. */
type Stretch = Record<Units, { length: number; unit: DistanceUnit }>;

const ON_FOOT: Stretch = { metric: { length: 1, unit: 'km' }, imperial: { length: 1, unit: 'mi' } };
const ROWED = { length: 500, unit: 'm' } as const;

const PACED = new Map<string, Stretch>([
  ['running', ON_FOOT],
  ['walking', ON_FOOT],
  ['hiking', ON_FOOT],
  ['wheelchairWalkPace', ON_FOOT],
  ['wheelchairRunPace', ON_FOOT],
  ['swimming', { metric: { length: 100, unit: 'm' }, imperial: { length: 100, unit: 'yd' } }],
  ['rowing', { metric: ROWED, imperial: ROWED }],
]);

export interface WorkoutMeasures {
  distance: { value: number; unit: DistanceUnit };
  /** Null for a workout that was left running, whose duration says nothing of how fast it was. */
  tempo: { kind: 'pace'; seconds: number; length: number } | { kind: 'speed'; perHour: number } | null;
}

/** Distance, and pace or speed, as the sport's own people tell them. Null without a distance. */
export function measureWorkout(workout: DayWorkout, units: Units): WorkoutMeasures | null {
  const { sport, distanceKm, minutes, cappedMinutes } = workout;
  if (distanceKm === null) return null;
  const stretch = PACED.get(sport)?.[units];
  const { unit } = stretch ?? ON_FOOT[units];
  const distance = { value: distanceKm / KM_IN[unit], unit };
  if (cappedMinutes !== null || minutes <= 0) return { distance, tempo: null };
  return {
    distance,
    tempo: stretch
      ? { kind: 'pace', seconds: (60 * minutes * stretch.length) / distance.value, length: stretch.length }
      : { kind: 'speed', perHour: (60 * distance.value) / minutes },
  };
}
