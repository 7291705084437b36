import type { LocalDate } from '../time';
import { DEFAULT_TARGETS, type Targets } from './settings';

/** Each change of targets, in date order. The first entry also holds before its date. */
export type TargetHistory = readonly (Targets & { from: LocalDate })[];

export function targetsOn(history: TargetHistory, date: LocalDate): Targets {
  let index = history.length - 1;
  while (index > 0 && (history[index]?.from ?? date) > date) index--;
  return history[index] ?? DEFAULT_TARGETS;
}
