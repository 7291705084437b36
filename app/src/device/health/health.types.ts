import type { HealthReading, HealthType, Nutrient, QuantitySample } from '@health-trends/core/model';
import type { Calendar, DateRange, Instant } from '@health-trends/core/time';

export interface NutrientSample {
  entryId: string;
  mealName: string;
  nutrient: Nutrient;
  value: number;
  takenAt: Instant;
  /** Health replaces a sample only with a higher version, so every attempt raises it. */
  version: number;
}

/** Health data is encrypted while the phone is locked. */
export class HealthLockedError extends Error {
  constructor() {
    super('Health cannot be read while the phone is locked.');
  }
}

/** A type reads as empty until the user has been asked for it. On a locked phone reads reject with `HealthLockedError`. */
export interface HealthDevice {
  /** The types that the permission sheet has never been answered for, whatever the answer would be. */
  unaskedTypes(): Promise<readonly HealthType[]>;
  /** Shows the permission sheet for the unasked types. Refusal cannot be detected for reading. */
  requestAccess(): Promise<void>;
  /** Everything needed to build the range's days, in a number of queries that does not grow with the range. */
  read(range: DateRange, calendar: Calendar): Promise<HealthReading>;
  /** When the newest heart-rate sample was taken. */
  lastHeartRateAt(): Promise<Instant | null>;
  /** The newest VO2max sample that starts before the instant, however old. */
  lastVo2maxBefore(instant: Instant): Promise<QuantitySample | null>;
  writableNutrients(): Nutrient[];
  /** The entries that Health holds the app's own samples of. */
  savedEntryIds(): Promise<Set<string>>;
  /** Resolves to the new sample's ID. */
  saveNutrient(sample: NutrientSample): Promise<string>;
  /** Removes the app's own samples of one nutrient that carry the entry's ID. None is not an error. */
  deleteNutrient(entryId: string, nutrient: Nutrient): Promise<void>;
  /** Removes every sample that the app has written. Rejects if a withdrawn permission leaves some. */
  deleteOwnSamples(): Promise<void>;
}
