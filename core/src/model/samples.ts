import type { Instant, LocalDate } from '../time';
import type { DayWorkout, SourceKind } from './day';
import { NUTRIENTS, type Nutrient } from './meal';
import { TOTAL_IDS, VITAL_IDS, recordOf, type TotalId, type VitalId } from './quantities';

export interface Sample {
  start: Instant;
  end: Instant;
  source: SourceKind;
  /** The name of the device or the app. */
  sourceName: string;
}

export interface QuantitySample extends Sample {
  value: number;
}

export type SleepStage = 'inBed' | 'asleep' | 'awake' | 'core' | 'deep' | 'rem';

export interface SleepSample extends Sample {
  stage: SleepStage;
}

/** A workout's own statistics, each null where it has none. */
export type WorkoutStatistics = Pick<DayWorkout, 'kcal' | 'distanceKm' | 'averageHr' | 'maxHr'>;

export type WorkoutSample = Sample & WorkoutStatistics & Pick<DayWorkout, 'sport' | 'minutes'>;

/** A date's sum, already merged across sources. */
export interface DailyTotal {
  date: LocalDate;
  value: number;
  sources: SourceKind[];
}

/** What a health store holds for a range of dates, in the units of `QUANTITIES`. */
export interface HealthReading extends Record<TotalId, DailyTotal[]>, Record<VitalId, QuantitySample[]> {
  sleep: SleepSample[];
  mindful: Sample[];
  workouts: WorkoutSample[];
  /** Other apps' samples only: the meal log counts this app's own. */
  diet: Record<Nutrient, QuantitySample[]>;
}

export const emptyReading = (): HealthReading => ({
  ...recordOf([...TOTAL_IDS, ...VITAL_IDS], () => []),
  sleep: [],
  mindful: [],
  workouts: [],
  diet: recordOf(NUTRIENTS, () => []),
});
