import type { HealthReading, Nutrient } from '@health-trends/core/model';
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

export interface HealthDevice {
  /** Shows the permission sheet where the user has not been asked. Refusal cannot be detected for reading. */
  requestAccess(): Promise<void>;
  /** Everything needed to build the range's days, in a number of queries that does not grow with the range. */
  read(range: DateRange, calendar: Calendar): Promise<HealthReading>;
  /** When the newest heart-rate sample was taken. */
  lastHeartRateAt(): Promise<Instant | null>;
  writableNutrients(): Nutrient[];
  /** Resolves to the new sample's ID. */
  saveNutrient(sample: NutrientSample): Promise<string>;
  /** Removes the app's own samples of one nutrient that carry the entry's ID. None is not an error. */
  deleteNutrient(entryId: string, nutrient: Nutrient): Promise<void>;
  /** Removes every sample that the app has written. */
  deleteOwnSamples(): Promise<void>;
}
