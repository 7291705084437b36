import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { scoresFromCommandLine } from '../testing/commandLine';
import { at, launchWith, sample, sleep } from '../testing/healthSamples';
import { tap } from '../testing/phone';

const DAYS = 24;
const maybe = (min, max) => fc.option(fc.noBias(fc.integer({ min, max })), { freq: 6 });
const day = fc.record({
  hrv: maybe(30, 80),
  restingHr: maybe(52, 64),
  asleepMinutes: maybe(200, 470),
  steps: maybe(500, 20_000),
  activeKcal: maybe(100, 900),
  workoutMinutes: maybe(-60, 100),
  kcal: maybe(900, 3000),
  protein: maybe(30, 150),
});

const samplesOf = ({ hrv, asleepMinutes, workoutMinutes, ...quantities }, daysAgo) =>
  [
    hrv && sample('hrv', daysAgo, hrv, { hour: 5 }),
    asleepMinutes && sleep(daysAgo, 'inBed', 6.5 - asleepMinutes / 60, 7),
    asleepMinutes && sleep(daysAgo, 'core', 7 - asleepMinutes / 60, 7),
    workoutMinutes > 0 && {
      type: 'workout',
      sport: 'running',
      source: 'watch',
      value: workoutMinutes,
      start: at(daysAgo, 7),
      end: at(daysAgo, 8.9),
    },
    ...Object.entries(quantities).map(([type, value]) => value && sample(type, daysAgo, value)),
  ].filter(Boolean);

// Written apart from the app's own formats, so that a fault in those shows too.
const whole = (value) => Math.round(value).toLocaleString('en');
const duration = (minutes) =>
  minutes < 60 ? `${minutes}m` : `${Math.floor(minutes / 60)}h ${String(minutes % 60).padStart(2, '0')}m`;
const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/** Each control's name as the command line's row has it. */
function expectedNames(row, isToday) {
  const known = (value, name, unknown) => (value === null ? unknown : name());
  return [
    known(row.recovery, () => `Recovery: ${whole(row.recovery)} of 100`, 'Recovery: Needs more data'),
    known(
      row.shownLoadRatio,
      () => `Training Load: ${row.shownLoadRatio.toFixed(2)}, ${isToday ? '' : row.loadLabel}`,
      'Training Load: Needs more data',
    ),
    `Stress Trend: ${row.stressTrend === 'unknown' ? 'Needs more data' : capitalised(row.stressTrend)}`,
    known(row.hrvMs, () => `HRV ${whole(row.hrvMs)} ms`, 'HRV, no reading'),
    known(row.restingHr, () => `Resting HR ${whole(row.restingHr)} bpm`, 'Resting HR, no reading'),
    known(
      row.sleepEfficiency,
      () => `Sleep efficiency ${whole(row.sleepEfficiency * 100)}%`,
      'Sleep efficiency, no',
    ),
    known(row.steps, () => `Activity: ${whole(row.steps)} steps`, 'Activity: No steps'),
    known(
      row.sleepMinutes,
      () => `${isToday ? 'Last night' : 'The night before'}: ${duration(row.sleepMinutes)} asleep`,
    ),
    known(row.dietKcal, () => `Calories: ${whole(row.dietKcal)} of 2,000`),
    known(row.protein, () => `Protein: ${whole(row.protein)} of 100`),
    row.workoutMinutes > 0 && `Running, 07:00, ${duration(row.workoutMinutes)}, +${row.workoutMinutes} load`,
  ].filter(Boolean);
}

function expectShown(row, isToday) {
  for (const name of expectedNames(row, isToday)) screen.getByLabelText(name, { exact: false });

  const loads = isToday ? [] : [row.acuteLoad, row.chronicLoad].map((load) => (load + 1e-9).toFixed(1));
  const others = [
    row.activityScore !== null && whole(row.activityScore),
    row.activeKcal !== null && `${whole(row.activeKcal)} kcal`,
  ];
  for (const text of [...loads, ...others].filter(Boolean)) screen.getAllByText(text);

  const sentence = screen.getByTestId('daySentence').props.children.replace(/\s/g, ' ');
  const steps = row.recovery === null && row.steps !== null ? [whole(row.steps)] : [];
  expect(sentence.match(/\d+h \d+m|\d[\d,]*/g) ?? []).toEqual(
    row.sleepMinutes === null ? steps : [duration(row.sleepMinutes)],
  );
}

test('every figure in the sentence and the day view is the one that the command line gives', async () => {
  async function agrees(life) {
    const samples = life.flatMap(samplesOf);
    const rows = scoresFromCommandLine(samples, at(0, 9), 'Europe/Prague');
    await launchWith(samples);
    for (const [daysAgo, row] of rows.slice(-7).reverse().entries()) {
      await tap(new RegExp(`day ${Number(row.date.slice(-2))} May, `));
      expectShown(row, daysAgo === 0);
    }
    screen.unmount();
  }
  const lives = fc.array(day, { minLength: DAYS, maxLength: DAYS });
  await fc.assert(fc.asyncProperty(lives, agrees), { seed: 13, numRuns: 3, endOnFailure: true });
}, 120_000);
