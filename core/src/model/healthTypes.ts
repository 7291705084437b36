import { TOTAL_IDS, VITAL_IDS } from './quantities';

/** What the user allows or refuses one by one. `diet` stands for the four nutrients. */
export const HEALTH_TYPES = [
  ...TOTAL_IDS,
  'heartRate',
  ...VITAL_IDS,
  'sleep',
  'workouts',
  'diet',
  'mindful',
] as const;

export type HealthType = (typeof HEALTH_TYPES)[number];
