import { HRV_TIMINGS, type HealthReading, type HrvTiming, type QuantitySample } from '../model';
import { median } from '../numbers';
import type { LocalDate } from '../time';
import { groupByDate, type GridDay } from './dayGrid';
import { ofHighestTracker, trackerOf } from './sources';
import { byStart, firstPassing, isCovered, lastBy, union, type Span } from './spans';

/** Each night's HRV samples, and the rest. One that two nights hold is the earlier night's. */
function splitByNight(samples: readonly QuantitySample[], nights: readonly (Span | undefined)[]) {
  const ordered = samples.slice().sort(byStart);
  const waking = new Set(ordered);
  const nightly = nights.map((night) => {
    if (!night) return [];
    const from = firstPassing(ordered, ({ start }) => start >= night.start);
    const to = firstPassing(ordered, ({ start }) => start > night.end);
    return ordered.slice(from, to).filter((sample) => waking.delete(sample));
  });
  return { nightly, waking: [...waking] };
}

/** Returns the heart fields of a date, by its index in the grid. `nights` has one entry for each of its dates. */
export function heartByDate(
  { hrv, restingHr, mindful }: HealthReading,
  grid: readonly GridDay[],
  nights: readonly (Span | undefined)[],
) {
  const { nightly, waking } = splitByNight(hrv, nights);
  const wakingOn = groupByDate(waking, grid, (sample) => sample.start);
  const restingOn = groupByDate(restingHr, grid, (sample) => (sample.start + sample.end) / 2);
  const mindfulTime = union(mindful);

  return (index: number, date: LocalDate) => {
    const byTiming: Record<HrvTiming, readonly QuantitySample[]> = {
      night: nightly[index] ?? [],
      // Slow breathing raises HRV, so these are kept apart from the day's other readings.
      mindful: wakingOn(date).filter((sample) => isCovered(sample.start, mindfulTime)),
      daytime: wakingOn(date),
    };
    const hrvTiming = HRV_TIMINGS.find((timing) => byTiming[timing].length > 0) ?? null;
    const readings = hrvTiming ? ofHighestTracker(byTiming[hrvTiming]) : [];
    const resting = lastBy('end', ofHighestTracker(restingOn(date)));
    return {
      restingHr: resting?.value ?? null,
      restingHrTracker: resting ? trackerOf(resting) : null,
      hrvMs: median(readings.map((sample) => sample.value)),
      hrvTiming,
      hrvTracker: readings[0] ? trackerOf(readings[0]) : null,
      hrvReadings: readings.length || null,
    };
  };
}
