import { screen } from '@testing-library/react-native';
import { at, control, launchWith, night, sample, sleep, span, usualNights } from '../testing/healthSamples';
import { expectText, tap } from '../testing/phone';

const month = [...usualNights, ...night(0, 54, 61)];
const run = (daysAgo, more = {}) => ({
  type: 'workout',
  sport: 'running',
  source: 'watch',
  start: at(daysAgo, 7),
  end: at(daysAgo, 8),
  value: 50,
  kcal: 600,
  distanceKm: 10,
  averageHr: 148,
  maxHr: 171,
  ...more,
});

test('the strip opens a past day, and the next morning opens on itself', async () => {
  const phone = await launchWith([...month, run(3)]);
  await tap(/^Saturday 9 May, Recovery/);
  expect(await control(/^HRV 45 ms/)).toBeOnTheScreen();
  expect(await control(/^Running, 07:00, 50m, 10.00 km, \+50 load/)).toBeOnTheScreen();
  await tap('Today');
  expect(await control(/^HRV 54 ms/)).toBeOnTheScreen();

  await tap(/^Saturday 9 May, Recovery/);
  phone.setNow('2026-05-13T07:00');
  await phone.foreground();
  expectText('Wednesday 13 May');
});

test('a day beyond the tier’s window opens the Paywall, and closes when it leaves the window', async () => {
  const phone = await launchWith(month);
  await tap('Calendar');
  await tap('Tuesday 5 May, needs Pro');
  expectText(/5 May needs Pro/);
  await tap('Close');

  await tap(/^Wednesday 6 May, Recovery/);
  expect(await control(/^HRV 55 ms/)).toBeOnTheScreen();
  phone.setNow('2026-05-13T00:01');
  await phone.foreground();
  expectText('This day needs Pro');
  expect(screen.queryByRole('button', { name: /^HRV/ })).toBeNull();
});

test('a day that was last read before it ended says so, and keeps the load of the day before', async () => {
  const steps = span(1, 20).map((daysAgo) => sample('steps', daysAgo, 10_000));
  const phone = await launchWith([...steps, sample('steps', 0, 2269)]);
  phone.devices.health.set({ isLocked: true });
  phone.setNow('2026-05-13T08:00');
  await phone.foreground();
  expect(await control('Training Load: 1.00, optimal')).toBeOnTheScreen();
  await tap(/^Tuesday 12 May/);
  expectText('2,269 steps by the last sync, in a typical week.');
});

test('the night shows its stages against the usual, its tracker and a nap', async () => {
  const staged = (daysAgo, deepHours) => [
    sleep(daysAgo, 'deep', -1, deepHours - 1),
    sleep(daysAgo, 'core', deepHours - 1, 7),
  ];
  await launchWith(
    [
      ...span(1, 10).flatMap((daysAgo) => staged(daysAgo, 1)),
      ...staged(0, 1.5),
      sleep(0, 'asleep', 14, 14.5),
    ],
    {
      now: '2026-05-12T18:00',
    },
  );
  await tap(/^Last night: 8h 00m asleep\. 23:00 – 07:00\. About your usual 8h 00m/);
  ['1h 30m', 'usual 1h 00m', 'Source: Apple Watch.', 'Nap, 30m'].forEach(expectText);
});

test('a phone that records only time in bed shows that, and no sleep', async () => {
  await launchWith([{ ...sleep(0, 'inBed', -1, 6.5), source: 'phone' }]);
  await tap(/^Last night: 7h 30m in bed\. 23:00 – 06:30/);
  expectText('Source: iPhone. It recorded time in bed, and no sleep.');
});

test('a workout shows its figures in the user’s units, and one that is left out takes its copy along', async () => {
  const copy = run(0, { source: 'other', sourceName: 'Run Club', averageHr: null });
  const phone = await launchWith([run(0), copy], { settings: { units: 'imperial' } });
  expect(await control(/^Running, .*, Copy, 0 load/)).toBeOnTheScreen();
  await tap(/^Running, .*\+50 load/);
  ['6.21 mi', '8:03 /mi', '600 kcal', '148 bpm', '171 bpm'].forEach(expectText);

  await tap('Leave this workout out', 'switch');
  await phone.restart();
  expect(await control(/^Running, .*, Left out, 0 load/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /\+50 load/ })).toBeNull();
});
