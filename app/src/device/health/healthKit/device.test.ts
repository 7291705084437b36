import { emptyReading } from '@health-trends/core/model';
import { HOUR_MS, datesIn, rangeEnding, zoneCalendar } from '@health-trends/core/time';
import { iphoneVersion } from '../../../../testing/healthKit';
import { IDENTIFIERS } from '../../../../testing/healthKit/records';
import { HealthLockedError } from '../health.types';

const calendar = zoneCalendar('UTC');
const TODAY = '2026-05-12';
const WEEK = rangeEnding(TODAY, 7);

async function open(days = 7) {
  const health = iphoneVersion({ now: () => calendar.startOf(TODAY), calendar: () => calendar });
  health.seed(
    datesIn(rangeEnding(TODAY, days)).flatMap((date) =>
      [9, 18].flatMap((hour) => {
        const start = calendar.startOf(date) + hour * HOUR_MS;
        const types = ['steps', 'workout', 'kcal', 'hrv'];
        return types.map((type) => ({ type, start, end: start + HOUR_MS, value: 10, source: 'watch' }));
      }),
    ),
  );
  await health.device.requestAccess();
  return health;
}

afterEach(() => jest.useRealTimers());

it('makes as many queries for a year as for a week, and frees every workout', async () => {
  const counts = [];
  for (const days of [7, 365]) {
    const { device, store } = await open(days);
    const reading = await device.read(rangeEnding(TODAY, days), calendar);
    expect([reading.steps.length, reading.hrv.length, store.undisposedWorkouts]).toEqual([days, days * 2, 0]);
    counts.push(store.queries);
  }
  // Twelve types, and two to learn that the steps' source is a watch.
  expect(counts).toEqual([14, 14]);
});

it('leaves a day unknown when limited access cuts it in two', async () => {
  const { device, store } = await open();
  const noon = new Date('2026-05-11T12:00Z');
  store.earliest = { [IDENTIFIERS.steps]: noon, [IDENTIFIERS.kcal]: noon };
  const { steps, diet } = await device.read(WEEK, calendar);
  expect(steps).toMatchObject([{ date: TODAY, value: 20 }]);
  expect(diet.kcal.map(({ start }) => calendar.dateOf(start))).toEqual([TODAY, TODAY]);
});

it.each([
  [1, expect.any(Number)],
  [2, new HealthLockedError()],
])('tries once more while the store reopens after unlocking (%i failures)', async (failures, outcome) => {
  const { device, store, seed } = await open();
  seed([{ type: 'heartRate', start: 1, end: 1, source: 'watch' }]);
  jest.useFakeTimers();
  store.queriesWhileReopening = failures;
  const result = device.lastHeartRateAt().catch((error) => error);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await result).toEqual(outcome);
});

it('leaves out the zeros that some apps write for no reading', async () => {
  const { device, seed } = await open();
  const start = calendar.startOf(TODAY);
  seed([{ type: 'restingHr', start, end: start, value: 0, source: 'other' }]);
  expect((await device.read(WEEK, calendar)).restingHr).toEqual([]);
});

it('stays quiet on a device without Health', async () => {
  const { device, store } = await open();
  store.isAvailable = false;
  await device.requestAccess();
  expect(await device.read(WEEK, calendar)).toEqual(emptyReading());
  expect([store.queries, device.writableNutrients()]).toEqual([0, []]);
});
