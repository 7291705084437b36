import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encodeFingerprint, keptEstimateOf } from '@health-trends/core/learning';
import { sampleHistory } from '@health-trends/core/localHealth';
import { SICK } from '@health-trends/core/tags';
import { DAY_MS, HOUR_MS } from '@health-trends/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { putMemory } from '@/data/mealMemories.repo';
import { MIGRATIONS } from '@/data/migrations';
import { readEarlierMeals } from '@/services/meals.service';
import { readUsersFoods } from '@/services/ownFoods.service';
import { useHealthAccess } from '@/stores/access.store';
import { setFoodAppMuted, setWorkoutLeftOut, useChoices } from '@/stores/choices.store';
import { useClock } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { useMeals } from '@/stores/meals.store';
import { addFavourite } from '@/stores/ownFoods.store';
import { context } from '@/stores/runtime';
import { updateSettings, useSettings } from '@/stores/settings.store';
import { setNote, setTag, useTags } from '@/stores/tags.store';
import { HEALTH_VERSIONS, createTestHealth } from '../testing/healthKit';
import { expectText, tap } from '../testing/phone';
import { RELEASES, SETTINGS, expectMealsInLog, pragma, releasedPhone } from '../testing/releasedPhone';
import { databaseFile } from '../testing/sqlite';

jest.setTimeout(60_000);

let mockCache = ':memory:';
jest.mock('@/device/files/cachePath', () => ({ cachePathOf: () => mockCache }));
const caches = mkdtempSync(join(tmpdir(), 'caches-'));
afterAll(() => rmSync(caches, { recursive: true }));

/** With the release's Health cache too, where it had one. */
async function phoneOf(release) {
  const cache = join(RELEASES, release, 'health-days.db');
  const phone = await releasedPhone({}, release);
  mockCache = existsSync(cache) ? join(caches, release) : ':memory:';
  if (existsSync(cache)) copyFileSync(cache, mockCache);
  return phone;
}

test.each(readdirSync(RELEASES))(
  'the days, meals, report, usage, plan and settings of release %s all open',
  async (release) => {
    const phone = await phoneOf(release);
    await phone.launch();
    expect(pragma('user_version')).toBe(MIGRATIONS.length);
    expect(useSettings.getState()).toMatchObject(SETTINGS.state);

    const days = useHealth.getState().days.filter(({ metrics }) => metrics.steps !== null);
    expect(days).toHaveLength(21);
    expect(days.at(-1)?.metrics).toMatchObject({
      date: '2026-05-12',
      steps: 3767,
      hrvMs: 56.15,
      sleepMinutes: 426,
    });

    await expectMealsInLog();
    expect(useMeals.getState().days.flatMap(({ meals }) => meals)).toMatchObject([
      { origin: 'manual', items: [{ name: 'Banana', grams: 126 }] },
      {
        origin: 'photo',
        photoUri: 'd1cb5e4b-6d55-492b-a845-71391f487a89.jpg',
        items: [
          { name: 'Salmon', grams: 150 },
          { name: 'White rice', grams: 200 },
        ],
      },
    ]);

    await tap('Reports');
    await tap('7-day report, 6 May – 12 May');
    expectText('Canned words under Suggestions for reflection.');
    await tap('Back');

    await tap('Settings');
    expectText(/Active until 12 May 2027/);
    expectText('29 of 30 photo analyses left today');
    expectText('2,400 kcal, 130 g of protein');
  },
);

const scoresOn = (date) => useHealth.getState().days.find((day) => day.date === date).derived;
const missingScoresOn = (date) =>
  Object.entries(scoresOn(date)).filter(([, score]) => [null, 'unknown'].includes(score));

/** Two weeks with every input of every score. */
const fortnightUntil = (now) =>
  Array.from({ length: 14 }, (_, daysAgo) => {
    const woke = now - daysAgo * DAY_MS - 7 * HOUR_MS;
    const night = { start: woke - 8 * HOUR_MS, end: woke, source: 'watch' };
    const at = (hours) => ({ start: woke + hours * HOUR_MS, end: woke + hours * HOUR_MS, source: 'watch' });
    return [
      { ...night, type: 'sleep', stage: 'core' },
      { ...at(-2), type: 'hrv', value: 50 + daysAgo },
      { ...at(1), type: 'restingHr', value: 55 },
      { ...at(2), type: 'steps', value: 8000 },
      { ...at(3), type: 'kcal', value: 2000, source: 'other' },
      { ...at(3), type: 'protein', value: 90, source: 'other' },
    ];
  }).flat();

test.each(HEALTH_VERSIONS)(
  'after an upgrade from 1.1.0, the %s store shows every score though mindful sessions are not asked for',
  async (version) => {
    const phone = await phoneOf('1.1.0');
    const health = createTestHealth(version, phone.devices.clock);
    Object.assign(phone.devices, { health: health.device });
    await health.device.requestAccess();
    health.seed(fortnightUntil(phone.devices.clock.now()));
    health.set({ unasked: ['mindful'], isLocked: true });

    await phone.launch();
    expect(missingScoresOn('2026-05-12')).toEqual([]);

    health.set({ isLocked: false });
    await phone.foreground();
    expect(useHealth.getState()).toMatchObject({ failure: null, days: { length: 14 } });
    expect(missingScoresOn('2026-05-12')).toEqual([]);
    expect(useHealthAccess.getState().newTypes).toEqual(['mindful']);
  },
);

function addThreeWeeks({ devices: { clock, health } }) {
  const samples = sampleHistory('watch', '2026-05-12', clock.now(), clock.calendar(), { days: 21 });
  health.set({ samples, visibleUntil: clock.now, isLocked: false });
}

test('with a page of the cache zeroed, the meals open and the days come back from Health', async () => {
  const phone = await phoneOf('1.1.0');
  writeFileSync(mockCache, readFileSync(mockCache).fill(0, 4096, 8192));
  addThreeWeeks(phone);
  await phone.launch();
  await expectMealsInLog();
  expect(useHealth.getState()).toMatchObject({ failure: null, days: { length: 21 } });
});

async function saveAsRelease(release: string) {
  const folder = join(RELEASES, release);
  mkdirSync(folder);
  databaseFile().prepare('VACUUM main INTO ?').run(join(folder, 'health-trends.db'));
  databaseFile().prepare('VACUUM cache INTO ?').run(join(folder, 'health-days.db'));
  const storage = Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  writeFileSync(join(folder, 'asyncStorage.json'), `${JSON.stringify(storage, null, 2)}\n`);
}

const FINGERPRINT = { model: 'test', code: encodeFingerprint(Array.from({ length: 128 }, (_, at) => at)) };

const firstWorkout = () => useHealth.getState().days.flatMap(({ metrics }) => metrics.workouts)[0];

async function expectAllOfFormat3() {
  expect(useChoices.getState()).toEqual({ leftOutWorkouts: [firstWorkout().id], mutedFoodApps: ['Yazio'] });
  expect([...useTags.getState().sickDates]).toEqual(['2026-05-01']);
  expect([...useTags.getState().notes]).toEqual([['2026-05-01', 'Sore throat']]);
  expect(useClock.getState().calendar.startOf('2026-05-01')).toBe(Date.parse('2026-05-01T00:00+01:00'));
  expect((await readUsersFoods(context())).ownFoods).toMatchObject([{ name: 'Salmon with rice' }]);
  const [remembered] = await readEarlierMeals(context());
  expect(remembered.fingerprint).toEqual(FINGERPRINT);
  expect(remembered.estimate.plain).toMatchObject([{ name: 'Salmon' }, { name: 'White rice' }]);
  await tap('Trends');
  expect(screen.getByRole('radio', { name: '90 days' })).toBeChecked();
}

// With SAVE_RELEASE=x.y.z this also writes that release's folder.
test('travel, choices, tags, own foods, remembered meals and the window outlive a restart', async () => {
  const phone = await phoneOf('1.1.0');
  const { clock } = phone.devices;
  // Every release's files were last synced at this time.
  phone.setNow('2026-05-12T13:00');
  addThreeWeeks(phone);
  clock.travelTo('Europe/London');
  await phone.launch();
  const [, salmon] = useMeals.getState().days.flatMap(({ meals }) => meals);
  await act(async () => {
    await Promise.all([
      setWorkoutLeftOut(firstWorkout().id, true),
      setFoodAppMuted('Yazio', true),
      setTag('2026-05-01', SICK, true),
      setNote('2026-05-01', 'Sore throat'),
      addFavourite(salmon),
      context().db.write((sql) =>
        putMemory(sql, salmon.id, FINGERPRINT, keptEstimateOf(salmon.items, salmon.items)),
      ),
    ]);
    updateSettings({ windowDays: 90 });
  });
  clock.travelTo('Europe/Prague');
  await phone.foreground();

  await phone.restart();
  await expectAllOfFormat3();
  if (process.env.SAVE_RELEASE) await saveAsRelease(process.env.SAVE_RELEASE);
});

test('those of release 1.2.0 open too', async () => {
  await (await phoneOf('1.2.0')).launch();
  await expectAllOfFormat3();
});
