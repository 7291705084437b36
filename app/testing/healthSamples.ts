import { sampleSetOf, type LocalSample } from '@health-trends/core/localHealth';
import type { QuantityId, SleepStage, SourceKind } from '@health-trends/core/model';
import { MINUTE_MS, addDays, zoneCalendar } from '@health-trends/core/time';
import { screen } from '@testing-library/react-native';
import { createPhone } from './phone';

/** The date and zone of `createPhone`. */
export const TODAY = '2026-05-12';
export const calendar = zoneCalendar('Europe/Prague');

export const at = (daysAgo: number, hour: number) =>
  calendar.instantAt(addDays(TODAY, -daysAgo), Math.round(hour * 60));

export const span = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export function sample(
  type: QuantityId,
  daysAgo: number,
  value: number,
  { source = 'watch', hour = 8 }: { source?: SourceKind; hour?: number } = {},
): LocalSample {
  return { type, value, source, start: at(daysAgo, hour), end: at(daysAgo, hour) + MINUTE_MS };
}

export const sleep = (daysAgo: number, stage: SleepStage, from: number, to: number): LocalSample => ({
  type: 'sleep',
  stage,
  source: 'watch',
  start: at(daysAgo, from),
  end: at(daysAgo, to),
});

/** In bed from 23:00 to 07:00 and asleep for the last `hours` of it. */
export const night = (daysAgo: number, hrv: number, restingHr: number, { hours = 7.2, from = -1 } = {}) => [
  sleep(daysAgo, 'inBed', from, 7),
  sleep(daysAgo, 'core', 7 - hours, 7),
  sample('hrv', daysAgo, hrv, { hour: 5 }),
  sample('restingHr', daysAgo, restingHr),
];

/** The 28 nights before today: HRV 50 ± 5, resting HR 60. */
export const usualNights = span(1, 28).flatMap((daysAgo) => night(daysAgo, daysAgo % 2 ? 45 : 55, 60));

export async function launchWith(samples: LocalSample[], options?: Parameters<typeof createPhone>[0]) {
  const phone = createPhone(options);
  phone.devices.health.set({ samples: sampleSetOf(samples) });
  await phone.launch();
  return phone;
}

export const control = (name: string | RegExp) => screen.findByRole('button', { name });
