import { sampleHistory, sampleSetOf } from '@health-trends/core/localHealth';
import { act, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  TODAY,
  at,
  calendar,
  control,
  launchWith,
  night,
  sample,
  span,
  usualNights,
} from '../testing/healthSamples';
import { createPhone, expectText, settle, tap } from '../testing/phone';

test('check 1: declining the disclaimer stays on onboarding, and Today cannot be reached', async () => {
  const phone = createPhone({ settings: { disclaimerAccepted: false, onboarded: false } });
  await phone.launch();

  await tap('Decline');
  expect(screen.getByText('The app can be used only once you accept this.')).toBeOnTheScreen();
  expect(screen.queryByText('Today')).toBeNull();

  await phone.restart();
  expect(await control('Accept and continue')).toBeOnTheScreen();
  expect(screen.queryByText('Today')).toBeNull();

  phone.devices.health.set({ deniedReads: ['hrv'], deniedWrites: ['fat'] });
  await tap('Accept and continue');
  await userEvent.press(await screen.findByLabelText('Continue'));
  await tap('Continue to Health');
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('check 2: with steps alone, Recovery needs more data and Training Load has a ratio', async () => {
  await launchWith(
    span(1, 10).map((daysAgo) => sample('steps', daysAgo, daysAgo <= 7 ? 10_000 : 5000, { source: 'phone' })),
  );

  expect(await control(/^Recovery: Needs more data/)).toBeOnTheScreen();
  // Loads of 40 and 20 at 0.04 kcal a step: 40 over (7 × 40 + 3 × 20) / 10.
  expect(await control('Training Load: 1.18, optimal')).toBeOnTheScreen();
  expect(screen.getByText(/estimated from steps/)).toBeOnTheScreen();
});

test('check 3: a 7-day load of 60 over a 28-day load of 40 is 1.5, labelled high', async () => {
  await launchWith(span(0, 27).map((daysAgo) => sample('activeKcal', daysAgo, daysAgo < 7 ? 600 : 1000 / 3)));

  expect(await control('Training Load: 1.50, high')).toBeOnTheScreen();
  ['1.50', 'high', '60.0', '40.0'].forEach((text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
});

test('check 12: the Cardio Capacity chart shows the VO2max readings', async () => {
  await launchWith([sample('vo2max', 60, 41.2), sample('vo2max', 30, 42.6), sample('vo2max', 9, 43.1)]);
  await tap('Trends');

  expect(screen.getByText('Cardio Capacity')).toBeOnTheScreen();
  const readings = /13 March: 41.2 .* 12 April: 42.6 .* 3 May: 43.1/;
  expect(screen.getByRole('img', { name: readings })).toBeOnTheScreen();
  expect(screen.getByText(/^43\.1/)).toBeOnTheScreen();
});

test('Recovery shows each input against the usual, with points that add up to the score', async () => {
  await launchWith([...usualNights, ...night(0, 54, 61)]);

  // HRV: 25 × 4 / 5.09. Resting HR: −15 × 1 / the floor of 1. Efficiency: 10 × 0.05 / 0.05.
  expect(
    await control(/^Recovery: 65 of 100, Moderate\. Higher than 11 of your last 21 mornings/),
  ).toBeOnTheScreen();
  expect(await control('HRV 54 ms, usual 50: +20')).toBeOnTheScreen();
  expect(await control('Resting HR 61 bpm, usual 60: −15')).toBeOnTheScreen();
  expect(await control('Sleep efficiency 90%, neutral 85%: +10')).toBeOnTheScreen();
  expect(screen.getAllByText(/Synced 09:00$/).length).toBeGreaterThanOrEqual(3);
  expectText('Moderately recovered after 7h 12m of sleep.');
  expectText('It rests on only one HRV reading.');

  await tap('How this is calculated: Recovery');
  expect(screen.getByText(/^Adds 25 for each notch above your usual/)).toBeOnTheScreen();
  await tap('Close');
  await tap(/^Recovery: /);
  await tap(/^HRV 54 ms, usual 50: \+20/);
  expect(screen.getByRole('img', { name: /^HRV over 7 days, 7 with data/ })).toBeOnTheScreen();
  expect(screen.getByText(/Source: Watch/)).toBeOnTheScreen();
});

test('a usual value that rounds to the reading shows the decimal that explains the points', async () => {
  const nights = span(1, 28).flatMap((daysAgo) => night(daysAgo, 50, daysAgo % 4 ? 60 : 59));
  await launchWith([...nights, ...night(0, 50, 60)]);
  expect(await control('Resting HR 60 bpm, usual 59.8: −4')).toBeOnTheScreen();
  expect(await control('HRV 50 ms, usual 50: 0')).toBeOnTheScreen();
});

test('after midnight the night is still to come, and is not reported as missed', async () => {
  const phone = await launchWith(usualNights);
  expect(screen.getByText(/^Wore it\? Let it sync/)).toBeOnTheScreen();
  phone.setNow(`${TODAY}T00:30`);
  await phone.foreground();
  expect(screen.getByText('It comes after you have slept.')).toBeOnTheScreen();
});

test('a baseline that is still building says how far it is', async () => {
  await launchWith(span(0, 4).flatMap((daysAgo) => night(daysAgo, 50, 60)));
  expect(await control(/^Recovery: Needs more data.*4 of 7 nights/)).toBeOnTheScreen();
});

test('a short night is pointed out although it scores well', async () => {
  await launchWith([...usualNights, ...night(0, 55, 60, { hours: 4, from: 3 })]);
  expect(await control(/^Recovery: 100 of 100, High\. Higher than all of your last 21/)).toBeOnTheScreen();
  expectText('Well recovered after only 4h 00m of sleep.');
  expectText(/A short night: Recovery counts how soundly/);
});

test('an older night is never shown as today’s, and a pull-down finds the late one', async () => {
  const phone = await launchWith(usualNights);
  expect(await control(/^Recovery: Needs more data/)).toBeOnTheScreen();
  expect(screen.getByText('Wear your watch overnight for Recovery')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Dismiss/ })).toBeNull();

  phone.devices.health.set({ samples: sampleSetOf([...usualNights, ...night(0, 50, 60)]) });
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await settle();
  expect(await control(/^Recovery: 60 of 100, Moderate/)).toBeOnTheScreen();
  expect(screen.queryByText('Wear your watch overnight for Recovery')).toBeNull();
});

test('without a watch, Today leads with steps and the banner stays dismissed', async () => {
  const phone = createPhone();
  phone.devices.health.set({ samples: sampleHistory('phone', TODAY, at(0, 9), calendar) });
  await phone.launch();
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(
    expect.arrayContaining(['Activity', 'Training Load', 'Recovery', 'Stress Trend']),
  );

  await tap(/^Dismiss: Wear your watch/);
  await phone.restart();
  expect(await control(/^Activity: [\d,]+ steps so far/)).toBeOnTheScreen();
  expect(screen.queryByText('Wear your watch overnight for Recovery')).toBeNull();
});

test('with nothing to read, a chart says so and leads to the Health app', async () => {
  const phone = await launchWith([]);
  await tap(/^Recovery: Needs more data/);
  expect(screen.getAllByText('No data in this window')[0]).toBeOnTheScreen();
  await tap('Allow access in Settings');
  await tap(/^Open .*Health/);
  expect(phone.openHealthApp).toHaveBeenCalledTimes(1);
});

test.each([
  ['hrv', 'HRV'],
  ['restingHr', 'resting heart rate'],
  ['sleep', 'sleep'],
  ['steps', 'steps'],
])('denied %s is named with the way to allow it, and the user is not blamed', async (type, name) => {
  const phone = createPhone();
  const samples = sampleHistory('watch', TODAY, at(0, 9), calendar, { days: 30 });
  phone.devices.health.set({ samples, deniedReads: [type] });
  await phone.launch();
  const offers = screen.getAllByRole('button', { name: /Allow access in Settings$/ });
  offers.forEach((offer) => expect(offer).toHaveAccessibleName(new RegExp(`^No ${name} in 28 days`)));
  expect(screen.queryByText(/Wear your watch/)).toBeNull();
});

test('a long-time user whose only reading is by day is not told that the app is still learning', async () => {
  await launchWith([...usualNights, sample('hrv', 0, 40)]);
  expect(await control(/^Recovery: Needs more data\. The only HRV was taken by day/)).toBeOnTheScreen();
  expect(screen.queryByText(/of 7 nights|0 active kcal|^0 kcal/)).toBeNull();
});

test('a first read that fails does not speak of a last sync', async () => {
  const phone = createPhone();
  phone.devices.health.set({ isLocked: true });
  await phone.launch();
  expectText('Nothing has been read yet.');
  expect(screen.queryByText(/last sync/)).toBeNull();
});

test('on the last days of a cold, a falling stress trend still gives its high level', async () => {
  const before = span(7, 40).flatMap((daysAgo) => night(daysAgo, daysAgo % 2 ? 45 : 55, 60));
  await launchWith([
    ...before,
    ...span(0, 6).flatMap((daysAgo) => night(daysAgo, 42 - daysAgo, 64 + daysAgo)),
  ]);
  expect(await control(/^Stress Trend: Falling\. (Well a|A)bove your 28.day usual/)).toBeOnTheScreen();
});
