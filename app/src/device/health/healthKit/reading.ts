import { readingSpan } from '@health-trends/core/days';
import type { HealthReading, Nutrient } from '@health-trends/core/model';
import { HOUR_MS, addDays, type Calendar, type DateRange, type Instant } from '@health-trends/core/time';
import { ACCESS, QUANTITIES, SLEEP, type HealthKit } from './library';
import { dailyTotals, overlapping, quantitySamples, sleepSamples, workoutSamples } from './queries';
import type { SourceKinds } from './sources';

/** The user can share only recent history. A day that this cuts in two is unknown, rather than low. */
async function firstWholeDays(kit: HealthKit, calendar: Calendar): Promise<(type: string) => Instant> {
  const earliest = await kit.getEarliestAuthorizedSampleDates(ACCESS.toRead);
  return (type) => {
    const from = earliest[type]?.getTime();
    return from === undefined ? -Infinity : calendar.startOf(addDays(calendar.dateOf(from - 1), 1));
  };
}

/** One query for each type, however long the range. */
export async function readHealthKit(
  kit: HealthKit,
  sourceKinds: SourceKinds,
  range: DateRange,
  calendar: Calendar,
): Promise<HealthReading> {
  const span = readingSpan(range, calendar);
  const wholeFrom = await firstWholeDays(kit, calendar);

  async function totals(quantity: 'steps' | 'activeKcal') {
    const from = wholeFrom(QUANTITIES[quantity].id);
    const all = await dailyTotals(kit, sourceKinds, quantity, range, calendar);
    return all.filter(({ date }) => calendar.startOf(date) >= from);
  }

  // Some apps write a zero for "no reading".
  const vitals = async (quantity: 'restingHr' | 'hrv' | 'vo2max') =>
    (await quantitySamples(kit, quantity, overlapping(span))).filter(({ value }) => value > 0);

  async function food(nutrient: Nutrient) {
    const from = wholeFrom(QUANTITIES[nutrient].id);
    const fromOtherApps = { ...overlapping(span), NOT: [{ sources: [kit.currentAppSource()] }] };
    return (await quantitySamples(kit, nutrient, fromOtherApps)).filter(({ start }) => start >= from);
  }

  // The first whole day's night began the evening before.
  const firstNoon = wholeFrom(SLEEP) + 12 * HOUR_MS;
  const [steps, activeKcal, restingHr, hrv, vo2max, sleep, workouts, kcal, protein, carbs, fat] =
    await Promise.all([
      totals('steps'),
      totals('activeKcal'),
      vitals('restingHr'),
      vitals('hrv'),
      vitals('vo2max'),
      sleepSamples(kit, span).then((samples) => samples.filter(({ start }) => start >= firstNoon)),
      workoutSamples(kit, span),
      food('kcal'),
      food('protein'),
      food('carbs'),
      food('fat'),
    ]);
  return { steps, activeKcal, restingHr, hrv, vo2max, sleep, workouts, diet: { kcal, protein, carbs, fat } };
}
