import { readingSpan } from '@health-trends/core/days';
import {
  NUTRIENTS,
  QUANTITIES,
  TOTAL_IDS,
  VITAL_IDS,
  emptyReading,
  type HealthReading,
  type HealthType,
} from '@health-trends/core/model';
import { HOUR_MS, addDays, type Calendar, type DateRange, type Instant } from '@health-trends/core/time';
import { accessTo, askedTypes } from './access';
import { SLEEP, type HealthKit } from './library';
import { mindfulSessions, overlapping, quantitySamples, sleepSamples } from './queries';
import type { SourceKinds } from './sources';
import { bucketsFor, dailyTotals } from './totals';
import { workoutSamples } from './workouts';

/** The user can share only recent history. A day that this cuts in two is unknown, rather than low. */
async function firstWholeDays(kit: HealthKit, types: readonly HealthType[], calendar: Calendar) {
  const earliest = await kit.getEarliestAuthorizedSampleDates(accessTo(types).toRead);
  return (identifier: string): Instant => {
    const from = earliest[identifier]?.getTime();
    return from === undefined ? -Infinity : calendar.startOf(addDays(calendar.dateOf(from - 1), 1));
  };
}

interface ReadRequest {
  range: DateRange;
  calendar: Calendar;
  phoneCalendar: Calendar;
}

/** One query for each type, however long the range. Querying a type that was never asked for is an error. */
export async function readHealthKit(
  kit: HealthKit,
  sourceKinds: SourceKinds,
  { range, calendar, phoneCalendar }: ReadRequest,
): Promise<HealthReading> {
  const reading = emptyReading();
  const asked = await askedTypes(kit);
  if (asked.length === 0) return reading;
  const span = readingSpan(range, calendar);
  const buckets = bucketsFor(range, calendar, phoneCalendar);
  const wholeFrom = await firstWholeDays(kit, asked, calendar);
  const ifAsked = async (type: HealthType, read: () => Promise<void>) => asked.includes(type) && read();

  await Promise.all([
    ...TOTAL_IDS.map((id) =>
      ifAsked(id, async () => {
        const from = wholeFrom(QUANTITIES[id].healthId);
        const grid = buckets.grid.filter(({ start }) => start >= from);
        reading[id] = await dailyTotals(kit, sourceKinds, id, { ...buckets, grid });
      }),
    ),
    ...VITAL_IDS.map((id) =>
      ifAsked(id, async () => {
        // Some apps write a zero for "no reading".
        reading[id] = (await quantitySamples(kit, id, overlapping(span))).filter(({ value }) => value > 0);
      }),
    ),
    ...NUTRIENTS.map((id) =>
      ifAsked('diet', async () => {
        const from = wholeFrom(QUANTITIES[id].healthId);
        const fromOtherApps = { ...overlapping(span), NOT: [{ sources: [kit.currentAppSource()] }] };
        reading.diet[id] = (await quantitySamples(kit, id, fromOtherApps)).filter(
          ({ start }) => start >= from,
        );
      }),
    ),
    ifAsked('sleep', async () => {
      // The first whole day's night began the evening before.
      const firstNoon = wholeFrom(SLEEP) + 12 * HOUR_MS;
      reading.sleep = (await sleepSamples(kit, span)).filter(({ start }) => start >= firstNoon);
    }),
    ifAsked('mindful', async () => {
      reading.mindful = await mindfulSessions(kit, span);
    }),
    ifAsked('workouts', async () => {
      reading.workouts = await workoutSamples(kit, span, asked);
    }),
  ]);
  return reading;
}
