import { sampleSetOf } from '@health-trends/core/localHealth';
import { addDays, zoneCalendar } from '@health-trends/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setTag } from '@/stores/tags.store';
import { createPhone, expectText, tap } from '../testing/phone';

const TODAY = '2026-05-12';
const calendar = zoneCalendar('Europe/Prague');
const at = (age, hour) => calendar.instantAt(addDays(TODAY, -age), hour * 60);
const sample = (type, age, value) => ({ type, value, source: 'watch', start: at(age, 5), end: at(age, 5.1) });
const asleep = (age, stage) => ({
  type: 'sleep',
  stage,
  source: 'watch',
  start: at(age, -1),
  end: at(age, 7),
});

async function launchWith(samplesOn, length = 40) {
  const phone = createPhone();
  const samples = Array.from({ length }, (_, age) => samplesOn(age)).flat();
  phone.devices.health.set({ samples: sampleSetOf(samples) });
  await phone.devices.billing.purchase('pro.monthly');
  await phone.launch();
}

/** The figure above a statistic's label. */
function figureOf(label) {
  let statistic = screen.getByText(label);
  while (!(statistic.type === 'View' && statistic.props.accessible)) statistic = statistic.parent;
  return statistic;
}

const stepBack = (chart) =>
  fireEvent(screen.getByRole('img', { name: chart }), 'accessibilityAction', {
    nativeEvent: { actionName: 'earlier' },
  });

test('a sensor error is left out with its reason, and the row, the chart and the comparison agree', async () => {
  await launchWith((age) => [asleep(age, 'core'), sample('hrv', age, age === 1 ? 300 : age < 7 ? 50 : 44)]);
  await act(() => setTag('2026-05-11', 'Travel', true));
  await tap('Trends');
  await tap(/^50.ms on average/);
  expectText(/^From 6 of 7 days\. Left out: 1 likely sensor error\./);
  expect(figureOf('Average')).toHaveTextContent(/^50Average/);
  expect(figureOf('Last 7 days')).toHaveTextContent(/^50.msLast 7 days/);

  stepBack(/^HRV over/);
  expectText('Left out: likely a sensor error · Tagged Travel');
}, 60_000);

test('a tag that goes with lower HRV shows among the patterns', async () => {
  const drank = (age) => age % 5 === 1;
  await launchWith((age) => [
    asleep(age, 'core'),
    sample('hrv', age, 50 + (age % 3) - (drank(age + 1) ? 12 : 0)),
  ]);
  for (let age = 1; age < 40; age += 5) await act(() => setTag(addDays(TODAY, -age), 'Alcohol', true));
  await tap('Trends');
  await tap(/^Recovery patterns/);
  expectText('A day tagged “Alcohol” goes with lower HRV');
}, 60_000);

test('in the morning, the load’s detail has the card’s ratio and the two loads behind it', async () => {
  await launchWith((age) => [sample('activeKcal', age, age === 0 ? 20 : age <= 7 ? 300 : 500)]);
  await tap(/^Training Load.*0\.67/);
  expect(screen.getAllByText('0.67').length).toBeGreaterThanOrEqual(2);
  expect(figureOf('7-day load')).toHaveTextContent(/^30\.0/);
  expect(figureOf('28-day load')).toHaveTextContent(/^45\.0/);
  expectText(/^Today’s load is 2 so far\. .*end on Mon 11 May/);
}, 60_000);

test('what went into a score follows the chart’s day, which opens', async () => {
  await launchWith((age) => [sample('steps', age, 1000 * (age + 1))], 10);
  await tap('Trends');
  await tap(/^Activity score/);
  expect(screen.getByRole('button', { name: /^Steps 1,000, of/ })).toBeOnTheScreen();
  stepBack(/^Activity score over/);
  stepBack(/^Activity score over/);
  await tap(/^Steps 3,000, of/);
  expectText(/^Sun 10 May · 7-day average/);
  await tap('Open day, Sunday 10 May');
  expect(screen.queryByRole('img', { name: /^Steps over/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Add a tag' })).toBeOnTheScreen();
}, 60_000);
