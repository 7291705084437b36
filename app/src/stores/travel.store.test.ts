import { sampleHistory } from '@health-trends/core/localHealth';
import { sum } from '@health-trends/core/numbers';
import { HOUR_MS, MINUTE_MS, zoneCalendar } from '@health-trends/core/time';
import fc from 'fast-check';
import { HEALTH_VERSIONS, createTestHealth } from '../../testing/healthKit';
import { createPhone } from '../../testing/phone';
import { clearDays } from '@/data/days.repo';
import { useClock } from './clock.store';
import { resetStores } from './createStore';
import { useHealth } from './health.store';
import { launch, resume } from './lifecycle.store';
import { context } from './runtime';

jest.mock('@/App', () => ({}));
jest.setTimeout(60_000);

const days = () => useHealth.getState().days.map(({ metrics: { syncedAt, ...metrics } }) => metrics);
const daysBefore = (date) => days().filter((day) => day.date < date);

async function restartWithoutCache(devices) {
  await context().db.write(clearDays);
  resetStores();
  await launch(devices);
}

test('a flight from Prague to Chicago changes no past day, also once the cache is rebuilt', async () => {
  const { devices } = createPhone({ now: '2026-12-15T14:00' });
  const { clock, health } = devices;
  health.set({ samples: sampleHistory('watch', '2026-12-15', clock.now(), clock.calendar(), { days: 100 }) });
  await launch(devices);
  const lived = daysBefore('2026-12-15');
  expect(lived.filter((day) => day.sleepMinutes).length).toBeGreaterThan(80);

  clock.set(clock.now() + 9 * HOUR_MS);
  clock.travelTo('America/Chicago');
  await resume();
  expect(daysBefore('2026-12-15')).toEqual(lived);
  await restartWithoutCache(devices);
  expect(daysBefore('2026-12-15')).toEqual(lived);
});

const ZONES = [
  'America/Chicago',
  'Asia/Kathmandu',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const START = zoneCalendar('Europe/Prague').startOf('2026-03-25');
const every = (hours, until) =>
  Array.from(
    { length: Math.floor((until - START) / (hours * HOUR_MS)) - 1 },
    (_, n) => START + n * hours * HOUR_MS,
  );

/** A body clock that ignores the zones, so that walks and nights meet every kind of midnight. */
const lifeUntil = (until) => ({
  walks: every(5, until).map((start) => ({ type: 'steps', start, end: start + 4 * HOUR_MS, value: 2400 })),
  nights: every(23, until).map((start) => ({
    type: 'sleep',
    start,
    end: start + 7 * HOUR_MS,
    stage: 'core',
  })),
});

test.each(HEALTH_VERSIONS)(
  'over any flights, the %s store loses and doubles no step or night',
  async (version) => {
    const flight = fc.record({
      zone: fc.constantFrom('Europe/Prague', ...ZONES),
      minutesLater: fc.integer({ min: 30, max: 3000 }),
      isRestart: fc.boolean(),
    });
    const overTheDateLine = ['Pacific/Pago_Pago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'].map((zone) => ({
      zone,
      minutesLater: 700,
      isRestart: false,
    }));

    await fc.assert(
      fc.asyncProperty(fc.array(flight, { minLength: 2, maxLength: 3 }), async (flights) => {
        const phone = createPhone({ now: '2026-03-28T12:00' });
        const { clock } = phone.devices;
        const health = createTestHealth(version, clock);
        const devices = { ...phone.devices, health: health.device };
        const { walks, nights } = lifeUntil(clock.now() + 200 * HOUR_MS);
        const happened = (samples) => samples.filter(({ end }) => end <= clock.now() - MINUTE_MS);
        const record = () =>
          health.seed(happened([...walks, ...nights]).map((sample) => ({ ...sample, source: 'watch' })));
        await health.device.requestAccess();
        record();
        await launch(devices);

        for (const { zone, minutesLater, isRestart } of flights) {
          const { today } = useClock.getState();
          const lived = daysBefore(today);
          clock.set(clock.now() + minutesLater * MINUTE_MS);
          clock.travelTo(zone);
          record();
          if (isRestart) resetStores();
          await (isRestart ? launch(devices) : resume());

          const withoutSteps = (some) => some.slice(0, lived.length).map(({ steps, ...day }) => day);
          expect(withoutSteps(days())).toEqual(withoutSteps(lived));
          // A walk that was under way at the last look adds its share to the day before.
          expect(days().slice(0, lived.length - 1)).toEqual(lived.slice(0, -1));
          expect(sum(days().map((day) => day.steps ?? 0))).toBe(happened(walks).length * 2400);
          const sessions = days().flatMap(({ night, otherSleep }) => [night ?? [], otherSleep].flat());
          expect(sessions.map(({ start }) => start).sort()).toEqual(
            happened(nights).map(({ start }) => start),
          );
        }
        const shown = days();
        await restartWithoutCache(devices);
        expect(days()).toEqual(shown);
      }),
      { seed: 2, numRuns: 10, examples: [[overTheDateLine]] },
    );
  },
);
