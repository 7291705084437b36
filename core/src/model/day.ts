import type { Instant, LocalDate } from '../time';

/** Where a value came from. `manual` is typed in, in Health or in the meal log. */
export type SourceKind = 'watch' | 'phone' | 'manual' | 'other';

/** The groups of day fields that each have sources of their own. */
export type SourceGroup =
  'steps' | 'activeKcal' | 'restingHr' | 'hrv' | 'sleep' | 'workouts' | 'vo2max' | 'diet';

/** One calendar date. Unknown is null, never zero. */
export interface DailyMetrics {
  date: LocalDate;
  steps: number | null;
  activeKcal: number | null;
  restingHr: number | null;
  hrvMs: number | null;
  hrvTiming: 'night' | 'daytime' | null;
  sleepMinutes: number | null;
  inBedMinutes: number | null;
  sleepEfficiency: number | null;
  deepMinutes: number | null;
  /** The tracker missed part of the night, which is why efficiency is unknown. */
  isNightIncomplete: boolean;
  /** When sleep began, in wall-clock minutes from this date's midnight: 23:30 the evening before is -30. */
  bedMinute: number | null;
  wakeMinute: number | null;
  workoutMinutes: number;
  vo2max: number | null;
  dietKcal: number | null;
  protein: number | null;
  carbs: number | null;
  fat: number | null;
  /** Wall-clock minutes after midnight of the date's last logged food. */
  lastMealMinute: number | null;
  sources: SourceKind[];
  sourcesByGroup: Partial<Record<SourceGroup, SourceKind[]>>;
  syncedAt: Instant;
}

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

export const emptyDay = (date: LocalDate, syncedAt: Instant): DailyMetrics => ({
  date,
  steps: null,
  activeKcal: null,
  restingHr: null,
  hrvMs: null,
  hrvTiming: null,
  sleepMinutes: null,
  inBedMinutes: null,
  sleepEfficiency: null,
  deepMinutes: null,
  isNightIncomplete: false,
  bedMinute: null,
  wakeMinute: null,
  workoutMinutes: 0,
  vo2max: null,
  dietKcal: null,
  protein: null,
  carbs: null,
  fat: null,
  lastMealMinute: null,
  sources: [],
  sourcesByGroup: {},
  syncedAt,
});
