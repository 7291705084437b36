import { buildDays } from '@health-trends/core/days';
import type { LocalSample } from '@health-trends/core/localHealth';
import { HEALTH_TYPES, NUTRIENTS, emptyReading } from '@health-trends/core/model';
import { HOUR_MS, zoneCalendar } from '@health-trends/core/time';
import fc from 'fast-check';
import { HEALTH_VERSIONS, createTestHealth } from '../../../testing/healthKit';
import { HealthLockedError } from './health.types';

const DAY = { first: '2026-03-29', last: '2026-03-29' }; // The clocks go forward in Prague.
const prague = zoneCalendar('Europe/Prague');
const at = (time, date = DAY.first) =>
  prague.instantAt(date, Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
const NOW = at('22:00');
const EVE = '2026-03-28';

const sample = (type, value, start, end = start, source = 'watch') => ({ type, value, start, end, source });
const sleep = (stage, start, end) => ({ type: 'sleep', stage, start, end, source: 'watch' });
const lunch = {
  entryId: 'a',
  mealName: 'Soup',
  nutrient: 'kcal',
  value: 420,
  takenAt: at('12:00'),
  version: 1,
};

const BREATHING = sample('mindful', 0, at('15:00'), at('15:05'));

const FULL_DAY = [
  BREATHING,
  sample('steps', 1000, at('10:00'), at('11:00')),
  sample('steps', 1800, at('10:00'), at('12:00'), 'phone'),
  sample('steps', 200, at('23:00', EVE), at('01:00')),
  sample('activeKcal', 300, at('10:00'), at('11:00')),
  sample('heartRate', 70, at('09:00')),
  sample('heartRate', 70, at('21:00')),
  sample('restingHr', 54, at('00:10'), at('20:00')),
  sample('hrv', 62, at('04:00')),
  sample('vo2max', 44.5, at('11:00')),
  sleep('inBed', at('22:30', EVE), at('07:30')),
  sleep('core', at('23:00', EVE), at('01:00')),
  sleep('deep', at('01:00'), at('04:00')),
  sleep('awake', at('04:00'), at('04:30')),
  sleep('rem', at('04:30'), at('06:00')),
  sleep('asleep', at('06:00'), at('07:00')),
  sample('workout', 50, at('10:00'), at('11:00')),
  sample('workout', 48, at('10:00'), at('11:00'), 'other'),
  sample('kcal', 600, at('08:00'), at('08:00'), 'other'),
  sample('protein', 30, at('08:00'), at('08:00'), 'other'),
  sample('carbs', 70, at('08:00'), at('08:00'), 'other'),
  sample('fat', 20, at('08:00'), at('08:00'), 'manual'),
];

async function open(version, samples: LocalSample[] = FULL_DAY, calendar = prague) {
  const health = createTestHealth(version, { now: () => NOW, calendar: () => calendar });
  health.seed(samples);
  await health.device.requestAccess();
  const days = async (range = DAY) =>
    buildDays(await health.device.read(range, calendar), range, calendar, 0);
  return { ...health, days };
}

describe.each(HEALTH_VERSIONS)('the %s health store', (version) => {
  it('reads and writes nothing until the user has been asked', async () => {
    const { device, seed } = createTestHealth(version, { now: () => NOW, calendar: () => prague });
    seed(FULL_DAY);
    expect(await device.unaskedTypes()).toEqual(HEALTH_TYPES);
    expect(await device.read(DAY, prague)).toEqual(emptyReading());
    expect(await device.lastHeartRateAt()).toBeNull();
    expect(device.writableNutrients()).toEqual([]);
    await device.requestAccess();
    expect(await device.unaskedTypes()).toEqual([]);
    expect(device.writableNutrients()).toEqual(NUTRIENTS);
  });

  it('gives a whole day in our units, with overlapping sources counted once', async () => {
    expect(await (await open(version)).days()).toMatchObject([
      {
        steps: 1000 + 900 + 100,
        activeKcal: 300,
        restingHr: 54,
        hrvMs: 62,
        hrvTiming: 'night',
        vo2max: 44.5,
        sleepMinutes: 390,
        inBedMinutes: 480,
        deepMinutes: 120,
        workoutMinutes: 50,
        dietKcal: 600,
        protein: 30,
        carbs: 70,
        fat: 20,
        sourcesByGroup: { steps: ['watch', 'phone'], hrv: ['watch'], diet: ['manual', 'other'] },
      },
    ]);
  });

  it('gives totals only for dates of the range that have any', async () => {
    const { device } = await open(version);
    const { steps } = await device.read({ first: DAY.first, last: '2026-04-02' }, prague);
    expect(steps.map(({ date }) => date)).toEqual([DAY.first]);
  });

  it('reads a range that starts where the clocks skip midnight', async () => {
    const santiago = zoneCalendar('America/Santiago');
    const walk = santiago.instantAt('2026-09-07', 30);
    const { days } = await open(version, [sample('steps', 40, walk)], santiago);
    expect(await days({ first: '2026-09-06', last: '2026-09-07' })).toMatchObject([
      { steps: null },
      { steps: 40 },
    ]);
  });

  it('shows a denied kind as having no data', async () => {
    const { days, set, device } = await open(version);
    set({ deniedReads: ['hrv', 'heartRate', 'vo2max', 'diet'] });
    expect(await days()).toMatchObject([{ hrvMs: null, vo2max: null, dietKcal: null, restingHr: 54 }]);
    expect(await device.lastHeartRateAt()).toBeNull();
    expect(await device.lastVo2maxBefore(NOW)).toBeNull();
  });

  it.each(HEALTH_TYPES)('reads every other type while %s has not been asked for', async (type) => {
    const { device, set } = await open(version);
    const whole = await device.read(DAY, prague);
    set({ unasked: [type] });
    expect(await device.unaskedTypes()).toEqual([type]);
    expect(await device.read(DAY, prague)).toEqual({ ...whole, [type]: emptyReading()[type] });
    expect((await device.lastHeartRateAt()) === null).toBe(type === 'heartRate');
    await device.requestAccess();
    expect(await device.read(DAY, prague)).toEqual(whole);
  });

  it('gives a workout with its own statistics and its source’s name', async () => {
    const own = { sport: 'cycling', kcal: 640, distanceKm: 31.5, averageHr: 141, maxHr: 172 };
    const ride = { ...sample('workout', 75, at('10:00'), at('11:30'), 'other'), sourceName: 'Strava' };
    const { days } = await open(version, [
      { ...ride, ...own },
      sample('workout', 20, at('18:00'), at('18:20')),
    ]);
    expect((await days())[0].workouts).toMatchObject([
      { ...own, minutes: 75, source: 'other', sourceName: 'Strava' },
      { sport: 'other', kcal: null, distanceKm: null, averageHr: null, maxHr: null },
    ]);
  });

  it('tells HRV in a mindful session from the rest of the day’s', async () => {
    const { days } = await open(version, [
      BREATHING,
      sample('hrv', 90, at('15:02')),
      sample('hrv', 40, at('17:00')),
    ]);
    expect(await days()).toMatchObject([{ hrvMs: 90, hrvTiming: 'mindful' }]);
  });

  it('finds the newest heart rate, and the last VO2max before an instant', async () => {
    const old = [38, 41].map((value, year) => sample('vo2max', value, at('09:00', `${2019 + year}-05-01`)));
    const { device } = await open(version, [...FULL_DAY, ...old]);
    expect(await device.lastHeartRateAt()).toBe(at('21:00'));
    expect(await device.lastVo2maxBefore(at('11:00'))).toMatchObject({ value: 41, start: old[1].start });
    expect(await device.lastVo2maxBefore(old[0].start)).toBeNull();
  });

  it('says that the phone is locked', async () => {
    const { device, set } = await open(version);
    set({ isLocked: true });
    await expect(device.read(DAY, prague)).rejects.toThrow(HealthLockedError);
    await expect(device.lastHeartRateAt()).rejects.toThrow(HealthLockedError);
    await expect(device.deleteNutrient('a', 'kcal')).rejects.toThrow(HealthLockedError);
  });

  it('stores a nutrient, and leaves it out when reading', async () => {
    const { device, days, ownSamples } = await open(version);
    const id = await device.saveNutrient(lunch);
    expect(ownSamples()).toEqual([{ ...lunch, id }]);
    expect(await device.savedEntryIds()).toEqual(new Set(['a']));
    expect(await days()).toMatchObject([{ dietKcal: 600 }]);
  });

  it('replaces a sample only with a higher version', async () => {
    const { device, ownSamples } = await open(version);
    await device.saveNutrient(lunch);
    await device.saveNutrient({ ...lunch, nutrient: 'fat', value: 9 });
    await device.saveNutrient({ ...lunch, value: 500, version: 2 });
    await device.saveNutrient({ ...lunch, value: 1, version: 2 });
    expect(ownSamples().map(({ value }) => value)).toEqual([9, 500]);
  });

  it('deletes one nutrient of one entry, and takes none as done', async () => {
    const { device, ownSamples } = await open(version);
    for (const change of [{}, { nutrient: 'fat' }, { entryId: 'b' }])
      await device.saveNutrient({ ...lunch, ...change });
    await device.deleteNutrient('a', 'kcal');
    await device.deleteNutrient('a', 'kcal');
    await expect(device.deleteNutrient(undefined, 'kcal')).rejects.toThrow('needs the ID');
    expect(ownSamples().map(({ entryId, nutrient }) => `${entryId} ${nutrient}`)).toEqual([
      'a fat',
      'b kcal',
    ]);
  });

  it('deletes all its own samples and no others, and says when some must stay', async () => {
    const { device, days, set, ownSamples } = await open(version);
    for (const nutrient of NUTRIENTS) await device.saveNutrient({ ...lunch, nutrient });
    set({ deniedWrites: ['protein'] });
    await expect(device.deleteOwnSamples()).rejects.toThrow('Some samples stay');
    expect(ownSamples()).toMatchObject([{ nutrient: 'protein' }]);
    set({ deniedWrites: ['fat'] });
    await device.deleteOwnSamples();
    expect(ownSamples()).toEqual([]);
    expect(await days()).toMatchObject([{ dietKcal: 600, protein: 30 }]);
  });

  it('rejects a write that is denied or fails', async () => {
    const { device, set, ownSamples } = await open(version);
    set({ deniedWrites: ['fat'], failingWrites: 1 });
    expect(device.writableNutrients()).toEqual(['kcal', 'protein', 'carbs']);
    await expect(device.saveNutrient({ ...lunch, nutrient: 'fat' })).rejects.toThrow('not allowed');
    await expect(device.saveNutrient(lunch)).rejects.toThrow();
    expect(ownSamples()).toEqual([]);
  });

  it.each([
    { value: NaN },
    { value: -1 },
    { value: Infinity },
    { takenAt: NaN },
    { takenAt: 1e15 },
    { version: 0.5 },
  ])('keeps the invalid sample %p from Health', async (fault) => {
    const { device } = await open(version);
    await expect(device.saveNutrient({ ...lunch, ...fault })).rejects.toThrow('cannot store');
  });
});

it('builds the same days from both versions', async () => {
  const anySample = fc
    .record({
      type: fc.constantFrom(
        'steps',
        'activeKcal',
        'restingHr',
        'hrv',
        'vo2max',
        'workout',
        'sleep',
        'mindful',
        ...NUTRIENTS,
      ),
      stage: fc.constantFrom('inBed', 'asleep', 'awake', 'core', 'deep', 'rem'),
      source: fc.constantFrom('watch', 'phone', 'manual', 'other'),
      sourceName: fc.constantFrom('Oura', 'Zepp'),
      value: fc.integer({ min: 1, max: 200 }),
      hour: fc.integer({ min: -72, max: 96 }),
      hours: fc.constantFrom(0, 1, 2, 4, 8),
    })
    .map(({ hour, hours, ...rest }) => {
      const start = at('00:00') + hour * HOUR_MS;
      return { ...rest, start, end: start + hours * HOUR_MS };
    });
  const distinct = fc.uniqueArray(anySample, {
    maxLength: 80,
    size: 'max',
    selector: (it) => it.type + it.start,
  });
  await fc.assert(
    fc.asyncProperty(distinct, async (samples) => {
      const [local, iphone] = await Promise.all(HEALTH_VERSIONS.map((version) => open(version, samples)));
      const range = { first: EVE, last: '2026-03-30' };
      expect(await iphone.days(range)).toEqual(await local.days(range));
    }),
    { seed: 1, numRuns: 40 },
  );
});
