import type { DailyMetrics } from '../model';

const MEASURES = [
  'steps',
  'activeKcal',
  'restingHr',
  'hrvMs',
  'sleepMinutes',
  'inBedMinutes',
  'vo2max',
  'dietKcal',
  'protein',
  'carbs',
  'fat',
] as const;

export const hasData = (day: DailyMetrics): boolean =>
  day.workoutMinutes > 0 || day.sources.length > 0 || MEASURES.some((measure) => day[measure] !== null);
