import fc from 'fast-check';
import { readExport } from '.';
import { elementParser } from './element';
import { plainRecordOf } from './plainRecord';
import { sampleOf } from './sample';

const DATES = 'startDate="2026-05-12 12:00:00 +0000" endDate="2026-05-12 12:45:00 +0000"';
const read = (body) => readExport(new Blob([`<HealthData locale="en_US">${body}</HealthData>`]));
const statistic = (type, fields) => `<WorkoutStatistics type="HKQuantityTypeIdentifier${type}" ${fields}/>`;

test.each([
  [
    'an old export',
    'totalDistance="2" totalDistanceUnit="mi" totalEnergyBurned="418.4" totalEnergyBurnedUnit="kJ"',
    '',
    { distanceKm: expect.closeTo(3.219), kcal: expect.closeTo(100), averageHr: null },
  ],
  [
    'a new export, without those of its activities',
    '',
    `<WorkoutActivity>${statistic('ActiveEnergyBurned', 'sum="5" unit="Cal"')}</WorkoutActivity>` +
      statistic('BasalEnergyBurned', 'sum="56" unit="Cal"') +
      statistic('ActiveEnergyBurned', 'sum="134" unit="Cal"') +
      statistic('DistanceSwimming', 'sum="1500" unit="m"') +
      statistic('HeartRate', 'average="141.5" minimum="90" maximum="170" unit="count/min"'),
    { distanceKm: 1.5, kcal: 134, averageHr: 141.5, maxHr: 170 },
  ],
  ['zeros and slips', 'totalDistance="0" totalEnergyBurned="lots"', '', { distanceKm: null, kcal: null }],
])('a workout’s statistics in %s', async (_, attributes, children, expected) => {
  const type = 'workoutActivityType="HKWorkoutActivityTypeCrossTraining"';
  const { samples } = await read(`<Workout ${type} ${attributes} ${DATES}>${children}</Workout>`);
  expect(samples.workouts).toMatchObject([{ sport: 'crossTraining', minutes: 45, ...expected }]);
});

test('a workout of negative duration, and what starts over a day after the export, are counted', async () => {
  const workout = (duration, dates = DATES) => `<Workout duration="${duration}" ${dates}/>`;
  const { samples, skippedNote } = await read(
    '<ExportDate value="2026-05-11 12:00:00 +0000"/>' +
      workout(30, DATES.replace('12:00:00', '12:00:01')) +
      workout(-5) +
      workout(20),
  );
  expect(samples.workouts).toMatchObject([{ minutes: 20 }]);
  expect(skippedNote).toMatch(/^Skipped 2 .* after the export was made\.$/);
});

test('the quick reading of a plain record gives what the XML parser gives', () => {
  const parse = elementParser();
  const maybe = (...texts) => fc.constantFrom('', ...texts);
  const records = fc
    .tuple(
      fc.constantFrom(' sourceName="A &amp; B"', '\n\tsourceName="My iPhone"', " sourceName='a > b'"),
      maybe(' sourceVersion="1"'),
      maybe(' device="&lt;model:Watch, x&gt;"', ' device="model:Band"'),
      maybe(' unit="count"', ' unit="count"', ' unit="km"'),
      maybe(' creationDate="x"'),
      fc.constant(` ${DATES}`),
      maybe(' value="7"', ' value="7,5"', ' value="x"'),
      fc.constantFrom(
        '/>',
        ' />\n',
        '>',
        '><MetadataEntry key="a" value="1"/></Record>',
        '><MetadataEntry key="HKWasUserEntered" value="1"/></Record>',
      ),
    )
    .map((parts) => `<Record type="HKQuantityTypeIdentifierStepCount"${parts.join('')}`)
    .filter((xml) => plainRecordOf(xml) !== null);
  const head = { isCommaLocale: false, exportedAt: null };
  fc.assert(
    fc.property(records, (xml) => {
      expect(sampleOf(plainRecordOf(xml), head)).toEqual(sampleOf(parse(xml), head));
    }),
    { seed: 1, numRuns: 300 },
  );
});
