import type { Instant, LocalDate } from '../time';
import type { SourceKind } from './day';
import type { Nutrient } from './meal';

export interface Sample {
  start: Instant;
  end: Instant;
  source: SourceKind;
}

export interface QuantitySample extends Sample {
  value: number;
}

export type SleepStage = 'inBed' | 'asleep' | 'awake' | 'core' | 'deep' | 'rem';

export interface SleepSample extends Sample {
  stage: SleepStage;
}

export interface WorkoutSample extends Sample {
  /** The workout's own duration, which leaves out pauses. */
  minutes: number;
}

/** A date's sum, already merged across sources. */
export interface DailyTotal {
  date: LocalDate;
  value: number;
  sources: SourceKind[];
}

/** What a health store holds for a range of dates, in count, kcal, ms, bpm, ml/(kg·min) and g. */
export interface HealthReading {
  steps: DailyTotal[];
  activeKcal: DailyTotal[];
  restingHr: QuantitySample[];
  hrv: QuantitySample[];
  vo2max: QuantitySample[];
  sleep: SleepSample[];
  workouts: WorkoutSample[];
  /** Other apps' samples only: the meal log counts this app's own. */
  diet: Record<Nutrient, QuantitySample[]>;
}
