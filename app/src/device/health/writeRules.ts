import type { Nutrient } from '@health-trends/core/model';
import type { NutrientSample } from './health.types';

/** A filter with no ID would match every sample that the app has written. */
export function assertEntryId(entryId: string): void {
  if (!entryId) throw new Error('A Health sample needs the ID of its meal.');
}

/** HealthKit aborts the app on an invalid sample, so none may reach it. */
export function assertSavable({ entryId, value, takenAt, version }: NutrientSample): void {
  assertEntryId(entryId);
  const isDate = takenAt >= 0 && takenAt < Date.UTC(4000, 0);
  if (!(Number.isFinite(value) && value >= 0 && isDate && Number.isSafeInteger(version))) {
    throw new Error('This meal has an amount or a time that Health cannot store.');
  }
}

export function assertWritable(nutrient: Nutrient, writable: readonly Nutrient[]): void {
  if (!writable.includes(nutrient)) throw new Error('Writing to Health is not allowed.');
}

/** Deleting needs the permission to write, which the user may have withdrawn since. */
export function assertNoneLeft(ownSamples: readonly unknown[]): void {
  if (ownSamples.length > 0)
    throw new Error('Some samples stay in Health, since writing to it is not allowed.');
}
