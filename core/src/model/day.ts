import * as z from 'zod';
import type { Instant, LocalDate } from '../time';
import { PLAIN_IDS, recordOf } from './quantities';

/** In order of rank. `manual` is typed in, in Health or in the meal log. */
export const SOURCE_KINDS = ['manual', 'watch', 'phone', 'other'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** All typed entries, all watches, all phones, or one other app by its name. */
export type Tracker = Exclude<SourceKind, 'other'> | `app:${string}`;

/** The groups of day fields that each have sources of their own. */
const SOURCE_GROUPS = [...PLAIN_IDS, 'restingHr', 'hrv', 'sleep', 'workouts', 'diet'] as const;
export type SourceGroup = (typeof SOURCE_GROUPS)[number];

/** In order of preference. */
export const HRV_TIMINGS = ['night', 'mindful', 'daytime'] as const;
export type HrvTiming = (typeof HRV_TIMINGS)[number];

const measure = z.number().nullable().default(null);
const sourceKind = z.enum(SOURCE_KINDS);
const tracker = z.custom<Tracker>((value) => typeof value === 'string');

const sleepSessionSchema = z.object({
  tracker,
  start: z.number(),
  end: z.number(),
  /** Wall-clock minutes from the date's midnight: 23:30 the evening before is -30. */
  startMinute: z.number(),
  endMinute: z.number(),
  isNap: z.boolean(),
  sleepMinutes: measure,
  /** These three are null without stages. */
  deepMinutes: measure,
  coreMinutes: measure,
  remMinutes: measure,
  /** Null where nothing is marked awake and there are no stages. */
  awakeMinutes: measure,
  /** The stages over time, packed so that a year of nights loads quickly. `getStages` unpacks it. */
  packedStages: z.string(),
});
export type SleepSession = z.infer<typeof sleepSessionSchema>;

const dayWorkoutSchema = z.object({
  /** The same on every read and every phone. */
  id: z.string(),
  source: sourceKind,
  sourceName: z.string(),
  /** HealthKit's name of the activity, such as `running` or `highIntensityIntervalTraining`. */
  sport: z.string(),
  start: z.number(),
  end: z.number(),
  /** Wall-clock minutes after midnight. */
  startMinute: z.number(),
  /** Its own duration, which leaves out pauses. */
  minutes: z.number(),
  kcal: measure,
  distanceKm: measure,
  averageHr: measure,
  maxHr: measure,
  /** What the duration was cut to, where it looks left running. */
  cappedMinutes: measure,
  /** What it adds to the day's workout minutes, and so to its load. */
  countedMinutes: z.number(),
  /** Other workouts cover at least half of it. */
  isCopy: z.boolean(),
  isLeftOut: z.boolean(),
});
export type DayWorkout = z.infer<typeof dayWorkoutSchema>;

const appFoodSchema = z.object({
  app: z.string(),
  sources: z.array(sourceKind),
  kcal: measure,
  protein: measure,
  carbs: measure,
  fat: measure,
  lastMinute: z.number(),
  /** The user has switched the app off, so the day's totals leave it out. */
  isMuted: z.boolean(),
});
export type AppFood = z.infer<typeof appFoodSchema>;

/** One calendar date. Unknown is null, never zero. The defaults are those of a day without data. */
export const dailyMetricsSchema = z.object({
  date: z.string(),
  ...recordOf(PLAIN_IDS, () => measure),
  restingHr: measure,
  restingHrTracker: tracker.nullable().default(null),
  hrvMs: measure,
  hrvTiming: z.enum(HRV_TIMINGS).nullable().default(null),
  hrvTracker: tracker.nullable().default(null),
  /** How many samples `hrvMs` is the median of. */
  hrvReadings: measure,
  sleepMinutes: measure,
  inBedMinutes: measure,
  sleepEfficiency: measure,
  deepMinutes: measure,
  /** The night was only partly tracked. */
  isNightIncomplete: z.boolean().default(false),
  /** When sleep began, in wall-clock minutes from this date's midnight: 23:30 the evening before is -30. */
  bedMinute: measure,
  wakeMinute: measure,
  /** The session that every sleep field comes from. */
  night: sleepSessionSchema.nullable().default(null),
  /** Naps and a second sleep, in time order. */
  otherSleep: z.array(sleepSessionSchema).readonly().default([]),
  workoutMinutes: z.number().default(0),
  /** In time order, copies included. */
  workouts: z.array(dayWorkoutSchema).readonly().default([]),
  dietKcal: measure,
  protein: measure,
  carbs: measure,
  fat: measure,
  /** Wall-clock minutes after midnight of the date's last logged food. */
  lastMealMinute: measure,
  foodByApp: z.array(appFoodSchema).readonly().default([]),
  sources: z.array(sourceKind).default([]),
  sourcesByGroup: z.partialRecord(z.enum(SOURCE_GROUPS), z.array(sourceKind)).default({}),
  /** It was last read before it ended. */
  isUnfinished: z.boolean().default(false),
  syncedAt: z.number(),
});
export type DailyMetrics = z.infer<typeof dailyMetricsSchema>;

const EMPTY_DAY = dailyMetricsSchema.parse({ date: '', syncedAt: 0 });

export const emptyDay = (date: LocalDate, syncedAt: Instant): DailyMetrics => ({
  ...EMPTY_DAY,
  date,
  syncedAt,
});

export type LoadLabel = 'low' | 'optimal' | 'high' | 'very high';
export type StressTrend = 'rising' | 'steady' | 'falling' | 'unknown';

export interface DerivedDay {
  date: LocalDate;
  recovery: number | null;
  acuteLoad: number | null;
  chronicLoad: number | null;
  loadRatio: number | null;
  loadLabel: LoadLabel | null;
  stressIndex: number | null;
  stressTrend: StressTrend;
  activityScore: number | null;
  heartScore: number | null;
  sleepScore: number | null;
  nutritionScore: number | null;
}
