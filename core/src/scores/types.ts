import type { DailyMetrics, DerivedDay } from '../model';
import type { LocalDate } from '../time';

/** The user's baseline. `sd` already has its floor. */
export interface Usual {
  mean: number;
  sd: number;
}

/** A reading against the user's baseline, or why there is no comparison. */
export type Comparison = {
  /** Days with a usable reading among the 28 before: the 4 of "4 of 7 nights". */
  baselineDays: number;
} & (
  | { status: 'compared'; value: number; usual: Usual; z: number }
  | { status: 'noReading'; value: null; usual: Usual | null; z: null }
  | { status: 'building'; value: number; usual: null; z: null }
  | { status: 'artefact'; value: number; usual: Usual; z: null }
);

/** How a score came about: `base` plus the points, held within 0 to 100. A missing input's points are null. */
export interface Breakdown<Input extends string> {
  score: number | null;
  base: number;
  points: Record<Input, number | null>;
  /** The sum lay outside 0 to 100. */
  isCapped: boolean;
}

export interface DayLoad {
  /** Workout minutes plus `energyPoints`. */
  total: number;
  /** The active energy that was counted, measured or estimated. */
  kcal: number;
  energyPoints: number;
  /** The energy was estimated from steps. */
  isEstimated: boolean;
}

export interface LoadDetail {
  /** Null where the day has no energy, steps or workout. */
  day: DayLoad | null;
  /** Known days behind the acute and the chronic mean. */
  acuteDays: number;
  chronicDays: number;
  /** Of the acute days, those whose energy was estimated. */
  estimatedDays: number;
}

export interface StressDetail {
  /** z(resting HR) − z(HRV) of this date alone, before smoothing. */
  dayValue: number | null;
  /** The index's mean over the last 3 days and over the 4 before, with how many values each has. */
  recentMean: number | null;
  recentDays: number;
  priorMean: number | null;
  priorDays: number;
  change: number | null;
  /** How far the change ordinarily strays from 0 for this user. Null until there are 7 earlier changes. */
  usualSwing: number | null;
  isWithinUsualSwing: boolean | null;
}

/** A date's numbers, with everything that a screen needs to explain them. */
export interface ScoredDay {
  date: LocalDate;
  metrics: DailyMetrics;
  derived: DerivedDay;
  /** Compared with readings of the same `metrics.hrvTiming`. */
  hrv: Comparison;
  restingHr: Comparison;
  recovery: Breakdown<'hrv' | 'restingHr' | 'sleepEfficiency'>;
  heart: Breakdown<'hrv' | 'restingHr'>;
  activity: Breakdown<'steps' | 'workoutMinutes'>;
  sleep: Breakdown<'sleepEfficiency' | 'sleepMinutes'>;
  nutrition: Breakdown<'dietKcal' | 'protein'>;
  load: LoadDetail;
  stress: StressDetail;
}
