// Every constant of the formulas, so that the scores and their explanations cannot drift apart.

export const MAX_SCORE = 100;

export const BASELINE = {
  windowDays: 28,
  minDays: 7,
  /** Floors, without which a very steady user's score would swing from 0 to 100 on one beat. */
  minSd: { hrv: 2, restingHr: 1 },
  /** A reading outside these multiples of the window's median is an artefact. */
  credible: { hrv: { low: 0, high: 3 }, restingHr: { low: 0.6, high: 3 } },
  /** The median of fewer days could be the artefact itself. */
  minDaysForArtefact: 3,
} as const;

export const RECOVERY = {
  base: 50,
  hrvPoints: 25,
  restingHrPoints: 15,
  sleepPoints: 10,
  neutralEfficiency: 0.85,
  efficiencyStep: 0.05,
  moderateFrom: 34,
  highFrom: 67,
  /** With this many HRV readings or fewer, one stray reading moves the score. */
  fewReadings: 2,
} as const;

export const HEART = { base: 50, hrvPoints: 25, restingHrPoints: 25 } as const;

export const ACTIVITY = { steps: 10_000, stepsPoints: 70, workoutMinutes: 30, workoutPoints: 30 } as const;

export const SLEEP = {
  efficiencyPoints: 60,
  minutes: 480,
  durationPoints: 40,
  shortNightMinutes: 360,
} as const;

export const NUTRITION = { base: 100, kcalPoints: 60, proteinPoints: 40 } as const;

export const LOAD = {
  kcalPerPoint: 10,
  /** Active energy below this per step comes from a stray app, and is replaced by the estimate. */
  minKcalPerStep: 0.01,
  estimatedKcalPerStep: 0.04,
  /** With less energy than this and no workout, the device lay on the table. */
  minKcal: 10,
  acuteDays: 7,
  chronicDays: 28,
  minAcuteDays: 4,
  minChronicDays: 7,
  optimalFrom: 0.8,
  optimalUpTo: 1.3,
  highUpTo: 1.5,
} as const;

export const STRESS = {
  smoothingDays: 3,
  recentDays: 3,
  priorDays: 4,
  minValuesPerSide: 2,
  threshold: 0.3,
  /** The usual swing is this many times the root mean square of the baseline window's changes. */
  swingFactor: 2,
  /** The index is above or below the usual from this far from 0, and well so from twice as far. */
  levelStep: 1,
} as const;

export const CARDIO_CAPACITY_DAYS = 90;

/** A day looks fully logged from a share of its target, and a share of the upper quartile of recent days. */
export const FULL_LOG = {
  shareOfTarget: 0.5,
  maxFloorKcal: 1000,
  shareOfUsual: 0.6,
  historyDays: 90,
} as const;
