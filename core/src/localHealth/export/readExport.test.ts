import { BlobReader, BlobWriter, ZipWriter } from '@zip.js/zip.js';
import fc from 'fast-check';
import { zoneCalendar } from '../../time';
import { ExportError, readExport } from '.';
import { daysOf } from '..';

const UTC = zoneCalendar('UTC');
const NOON = '2026-05-12 12:00:00 +0000';

function record(type = 'StepCount', attributes = {}, children = '') {
  const all = {
    sourceName: 'App',
    unit: 'count',
    startDate: NOON,
    endDate: NOON,
    value: '100',
    ...attributes,
  };
  const text = Object.entries(all).map(([name, value]) => ` ${name}="${value}"`);
  return ` <Record type="HKQuantityTypeIdentifier${type}"${text.join('')}${children ? `>${children}</Record>` : '/>'}\n`;
}

const exportOf = (...body: string[]) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<HealthData locale="en_US">\n${body.join('')}</HealthData>\n`;

async function zipOf(files: Record<string, string>, options = {}) {
  const writer = new ZipWriter(new BlobWriter(), {
    useWebWorkers: false,
    lastModDate: new Date(2026, 0),
    ...options,
  });
  for (const [name, text] of Object.entries(files)) await writer.add(name, new BlobReader(new Blob([text])));
  return new Uint8Array(await (await writer.close()).arrayBuffer());
}

async function read(content: string | Uint8Array) {
  const result = await readExport(new Blob([content]));
  const days = daysOf(result.samples, UTC, 0);
  return { ...result, days, day: days[0] };
}

const CLINICAL =
  '<?xml version="1.0"?>\n<?xml-stylesheet href="cda.xsl"?>\n<ClinicalDocument><id/></ClinicalDocument>';
const GOOD = exportOf(record());

describe('spellings of one export', () => {
  test.each([
    ['a byte order mark', `\ufeff${GOOD}`],
    ['Windows line ends', GOOD.replaceAll('\n', '\r\n')],
    ['a single line', GOOD.replaceAll('\n', '')],
    ['single quotes', GOOD.replaceAll('"', "'")],
    ['an attribute a line', GOOD.replaceAll('" ', '"\n\t')],
    ['the type last', GOOD.replace(/(<Record)( type="\w+")(.*)\/>/, '$1$3$2/>')],
    ['a name that looks like a type', GOOD.replace('<Record', `<Record device="a type='X' > b"`)],
    [
      'control characters in a name',
      exportOf(record('StepCount', { sourceName: 'A\u000b\u0001&amp;&#160;' })),
    ],
    ['a record in a comment', exportOf(record(), `<!-- ${record('StepCount', { value: 7 })} -->`)],
    ['a comment in a record', exportOf(record('StepCount', {}, '<!-- <Record/> -->'))],
    ['a long comment', exportOf(`<!-- ${record('StepCount', { value: 7 }).repeat(900)} -->`, record())],
    ['an empty correlation', exportOf('<Correlation type="Food"/>\n', record())],
    ['broken metadata', exportOf(record('StepCount', {}, '<MetadataEntry key="a" key="b"/>'))],
  ])('%s', async (_, xml) => {
    expect(await read(xml)).toMatchObject({ day: { steps: 100 }, skippedRecords: 0 });
  });

  test.each([
    ['stored', { level: 0 }],
    ['with data descriptors', { dataDescriptor: true }],
    ['without data descriptors', { dataDescriptor: false }],
    ['as zip64', { zip64: true }],
  ])('zipped, %s, among other files', async (_, options) => {
    const files = {
      '__MACOSX/apple_health_export/._export.xml': '\0\u0005\u0016\u0007',
      'apple_health_export/export_cda.xml': CLINICAL,
      'apple_health_export/notes.xml': `<notes>${'a'.repeat(5000)}</notes>`,
      'apple_health_export/导出.xml': GOOD,
    };
    expect((await read(await zipOf(files, options))).day.steps).toBe(100);
  });

  test('wherever the pieces are cut', async () => {
    const entered = '\n  <MetadataEntry key="HKWasUserEntered" value="1"/>\n ';
    const meal = record('DietaryProtein', { unit: 'g', value: 1, sourceName: 'Jídlo 🍎' }, entered);
    const body = `${meal}<Correlation>${meal}</Correlation><!-- ${meal} -->${record('Height')}`.repeat(300);
    for (let padding = 0; padding < 900; padding += 37) {
      const { day, samples } = await read(exportOf(' '.repeat(padding), body));
      expect(day.protein).toBe(300);
      expect(samples.sources).toEqual([{ source: 'manual', sourceName: 'Jídlo 🍎' }]);
    }
  });
});

describe('values', () => {
  test.each([
    ['ActiveEnergyBurned', 'Cal', '50', { activeKcal: 50 }],
    ['ActiveEnergyBurned', 'cal', '5e4', { activeKcal: 50 }],
    ['DietaryEnergyConsumed', 'kJ', '2092', { dietKcal: expect.closeTo(500) }],
    ['DietaryFatTotal', 'mg', '1500', { fat: 1.5 }],
    ['DietaryProtein', 'lb', '0.5', { protein: expect.closeTo(226.8) }],
    ['DietaryProtein', 'g', '12,5', { protein: 12.5 }],
    ['DietaryProtein', 'g', '0,125', { protein: 0.125 }],
    ['VO2Max', 'mL/min·kg', '44', { vo2max: 44 }],
    ['VO2Max', 'mL/min&#183;kg', '44', { vo2max: 44 }],
    ['VO2Max', 'ml/(kg*min)', '44', { vo2max: 44 }],
  ])('%s in %s', async (type, unit, value, day) => {
    expect((await read(exportOf(record(type, { unit, value })))).day).toMatchObject(day);
  });

  test.each([
    ['2026-05-12 01:30:00 +0545', '2026-05-11', 19 * 60 + 45],
    ['2026-05-12 23:30:00 -0330', '2026-05-13', 3 * 60],
    ['2026-05-12 12:05:00 AM +0000', '2026-05-12', 5],
    ['2026-05-12 9:10:00\u202fpm +0000', '2026-05-12', 21 * 60 + 10],
    ['2024-02-29 12:00:00 +0000', '2024-02-29', 12 * 60],
  ])('the stamp %s', async (stamp, date, lastMealMinute) => {
    const meal = record('DietaryProtein', { unit: 'g', startDate: stamp, endDate: stamp });
    expect((await read(exportOf(meal))).day).toMatchObject({ date, lastMealMinute });
  });

  test.each([
    ['duration="1800" durationUnit="s"', 30],
    ['duration="0.5" durationUnit="hr"', 30],
    ['duration="29,75"', 30],
    ['', 45],
  ])('a workout with [%s]', async (duration, minutes) => {
    const workout = `<Workout ${duration} startDate="${NOON}" endDate="2026-05-12 12:45:00 +0000">
      <WorkoutActivity duration="9"/><WorkoutStatistics startDate="a" startDate="b"/></Workout>`;
    expect((await read(exportOf(workout))).day.workoutMinutes).toBe(minutes);
  });

  test.each([
    [{ sourceName: 'Uhr', device: 'name:Apple Watch, model:Watch, hardware:Watch7,1' }, 'watch'],
    [{ sourceName: 'Watch Out', device: 'name:iPhone, model:iPhone' }, 'phone'],
    [{ sourceName: 'iPhone Sync', device: 'name:Band, model:Band 7' }, 'other'],
    [{ sourceName: 'Sam’s Apple\u00a0Watch' }, 'watch'],
    [{ sourceName: 'Sam’s iPhone' }, 'phone'],
    [{ sourceName: 'Apple&#160;Watch' }, 'watch'],
    [{ sourceName: 'SleepWatch' }, 'other'],
  ])('the source of %j', async (attributes, kind) => {
    expect((await read(exportOf(record('StepCount', attributes)))).day.sources).toEqual([kind]);
  });

  test.each([
    ['de_DE', 1.234],
    ['cs_CZ@calendar=gregorian', 1.234],
    ['en_US', null],
    ['no such locale', null],
  ])('"1,234" in an export from %s is %p', async (locale, protein) => {
    const xml = exportOf(record(), record('DietaryProtein', { unit: 'g', value: '1,234' }));
    expect((await read(xml.replace('en_US', locale))).day.protein).toBe(protein);
  });

  test('only the latest heart rate is kept', async () => {
    const beats = ['2026-05-14 08:00:00 +0000', NOON].map((endDate) => record('HeartRate', { endDate }));
    const { samples, days } = await read(exportOf(...beats, record()));
    expect(samples.latestHeartRateAt).toBe(Date.UTC(2026, 4, 14, 8));
    expect(days).toHaveLength(1);
  });
});

describe('a bad record is skipped and counted', () => {
  const steps = (attributes) => record('StepCount', attributes);
  test.each([
    ...['', 'abc', '-5', '1,234', '1,2,3', '0x10', 'NaN', '1e999'].map((value) => [
      `the value "${value}"`,
      steps({ value }),
    ]),
    ...['', 'yesterday', '2026-02-30 12:00:00 +0000', '2026-05-12 12:00:00', '1970-01-01 00:00:00 +0000'].map(
      (stamp) => [`the date "${stamp}"`, steps({ startDate: stamp, endDate: stamp })],
    ),
    ['an end before the start', steps({ endDate: '2026-05-12 11:00:00 +0000' })],
    ['a unit of another kind', steps({ unit: 'constructor' })],
    ['a resting heart rate of 0', record('RestingHeartRate', { unit: 'count/min', value: 0 })],
    ['an unknown sleep stage', steps({}).replace(/HKQuantity\w+/, 'HKCategoryTypeIdentifierSleepAnalysis')],
    ['a lost quote', steps({ value: 7 }).replace('"App"', '"App')],
    ['a lost end tag', steps({ value: 7 }).replace('/>', '>')],
    ['half a record', steps({}).slice(0, 25)],
  ])('%s', async (_, bad) => {
    const { days, skippedRecords } = await read(exportOf(record(), bad, steps({ value: 11 })));
    expect(days).toMatchObject([{ steps: 111, restingHr: null }]);
    expect(skippedRecords).toBe(1);
  });

  test('and the first cause is named, also where nothing else is left', async () => {
    const bad = [steps({ unit: 'km' }), steps({ value: 'many' })];
    const note = 'Skipped 2 unreadable records. The first: StepCount has unit="km".';
    expect((await read(exportOf(record(), ...bad))).skippedNote).toBe(note);
    await expect(read(exportOf(...bad))).rejects.toThrow(note);
  });
});

describe('refusals', () => {
  const jpeg = new Uint8Array(2e6).fill(0xd8).fill(0xff, 0, 1);
  test.each([
    ['empty', async () => ''],
    ['foreign', async () => jpeg],
    ['foreign', async () => 'date,steps\n2026-05-12,100\n'],
    ['foreign', async () => `<html>${GOOD}</html>`],
    ['foreign', () => zipOf({ 'export_cda.xml': CLINICAL, 'photo.jpg': 'x' })],
    ['clinical', async () => CLINICAL],
    ['truncated', async () => GOOD.slice(0, -5)],
    ['truncated', () => zipOf({ 'export.xml': GOOD.slice(0, -20) })],
    ['damaged', async () => GOOD + GOOD],
    ['damaged', async () => exportOf(record(), '<Correlation>', record())],
    ['damagedZip', async () => (await zipOf({ 'export.xml': GOOD })).slice(0, -30)],
    ['encrypted', () => zipOf({ 'export.xml': GOOD }, { password: 'secret' })],
    ['noData', async () => exportOf(record('Height'))],
    ['noData', async () => '<HealthData locale="en_US"/>'],
  ])('%#: %s', async (reason, content) => {
    await expect(read(await content())).rejects.toMatchObject({ name: 'ExportError', reason });
  });

  test('a changed digit inside a zip', async () => {
    const zip = Buffer.from(await zipOf({ 'export.xml': GOOD }, { level: 0 }));
    zip.write('9', zip.indexOf('100'));
    await expect(read(zip)).rejects.toMatchObject({ reason: 'damagedZip' });
  });

  test('a file past the limit is refused without being read', async () => {
    const slice = jest.fn((start, end) => new Blob([GOOD]).slice(start, end));
    await expect(readExport({ size: 16e9 + 1, slice })).rejects.toThrow('more than 16 GB');
    expect(slice).toHaveBeenCalledTimes(1);
  });
});

test('progress rises to 1', async () => {
  const shares = [];
  await readExport(new Blob([exportOf(record().repeat(20_000))]), {
    onProgress: (share) => shares.push(share),
  });
  expect(shares.length).toBeGreaterThan(2);
  expect(shares).toEqual([...new Set(shares)].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});

describe('fuzzing', () => {
  const meal = record('DietaryProtein', { unit: 'g', value: 5 }, '<MetadataEntry key="Meal" value="Lunch"/>');
  const xml = exportOf(
    record(),
    meal,
    `<Correlation>${meal}</Correlation><!-- note -->`,
    record('HeartRate'),
  );
  const refusalOr = (content) =>
    read(content).catch((error) => {
      if (error instanceof ExportError) return null;
      throw error;
    });

  test('no truncation passes as a whole export', async () => {
    for (let length = 0; length < xml.trimEnd().length; length++) {
      expect(await refusalOr(xml.slice(0, length))).toBeNull();
    }
  });

  test('mangled XML gives a refusal or finite numbers', async () => {
    const pieces = fc.constantFrom(
      '',
      '<',
      '>',
      '"',
      "'",
      '&',
      '/',
      '9',
      '\0',
      '<!--',
      '-->',
      '<Record ',
      '</Record>',
    );
    const edits = fc.array(fc.tuple(fc.nat(xml.length), fc.nat(30), pieces), { minLength: 1, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const mangled = changes.reduce(
          (text, [at, cut, piece]) => text.slice(0, at) + piece + text.slice(at + cut),
          xml,
        );
        const numbers = (await refusalOr(mangled))?.days
          .flatMap(Object.values)
          .filter((v) => typeof v === 'number');
        expect((numbers ?? []).every((value) => Number.isFinite(value) && value >= 0)).toBe(true);
      }),
      { seed: 1, numRuns: 600 },
    );
  });

  test('a mangled zip gives a refusal or the right numbers', async () => {
    const zip = await zipOf({ 'export.xml': xml });
    await fc.assert(
      fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (at, byte) => {
        const result = await refusalOr(zip.with(at, byte));
        if (result) expect(result.days).toMatchObject([{ steps: 100, protein: 5 }]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
