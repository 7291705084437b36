import type { DailyMetrics, DerivedDay, LoadLabel, Targets } from '../model';
import type { LocalDate } from '../time';

/** The user's baseline. `sd` already has its floor. */
export interface Usual {
  mean: number;
  sd: number;
}

/** A reading against the user's baseline, or why there is no comparison. */
export type Comparison = {
  /** Days with a usable reading of the same tracker and timing among the 28 before: the 4 of "4 of 7 nights". */
  baselineDays: number;
} & (
  | { status: 'compared'; value: number; usual: Usual; z: number }
  | { status: 'noReading'; value: null; usual: Usual | null; z: null }
  | { status: 'building'; value: number; usual: null; z: null }
  | { status: 'artefact'; value: number; usual: Usual | null; z: null }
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

/** The load windows that end on a date. */
export interface LoadDetail {
  date: LocalDate;
  acute: number | null;
  chronic: number | null;
  ratio: number | null;
  label: LoadLabel | null;
  /** The date's own load. Null where it has no workout and next to no energy. */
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
  /** Today, or a day last read before it ended: its activity and food are only "so far". */
  isUnfinished: boolean;
  /** Those that held on the date. */
  targets: Targets;
  hrv: Comparison;
  restingHr: Comparison;
  load: LoadDetail;
  /** The load that screens show. For an unfinished day it can be an earlier date's. */
  shownLoad: LoadDetail;
  stress: StressDetail;
}
