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
import { act, screen, userEvent } from '@testing-library/react-native';
import * as database from '@/data/database';
import { putMemory } from '@/data/mealMemories.repo';
import { MIGRATIONS } from '@/data/migrations';
import * as planSection from '@/screens/settings/components/PlanSection';
import { readEarlierMeals } from '@/services/meals.service';
import { readUsersFoods } from '@/services/ownFoods.service';
import { useHealthAccess } from '@/stores/access.store';
import { setFoodAppMuted, setWorkoutLeftOut, useChoices } from '@/stores/choices.store';
import { useClock } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { useMeals } from '@/stores/meals.store';
import { addFavourite } from '@/stores/ownFoods.store';
import { context } from '@/stores/runtime';
import { resetSettings, updateSettings, useSettings } from '@/stores/settings.store';
import { setNote, setTag, useTags } from '@/stores/tags.store';
import { HEALTH_VERSIONS, createTestHealth } from '../testing/healthKit';
import { createPhone, expectText, tap } from '../testing/phone';
import { databaseFile, replaceDatabaseFile } from '../testing/sqlite';

jest.setTimeout(60_000);

let mockCache = ':memory:';
jest.mock('@/device/files/cachePath', () => ({ cachePathOf: () => mockCache }));
const caches = mkdtempSync(join(tmpdir(), 'caches-'));
afterAll(() => rmSync(caches, { recursive: true }));

// Each release wrote its folder's files, and they never change: a later one adds a folder of its own.
const RELEASES = join(__dirname, '../testing/releases');
const storageOf = (release: string) =>
  JSON.parse(readFileSync(join(RELEASES, release, 'asyncStorage.json'), 'utf8'));
const STORAGE = storageOf('1.0.0');
const SETTINGS = JSON.parse(STORAGE.settings);

/** A phone that holds what the release stored, and nothing in memory. */
async function releasedPhone(storage = {}, release = '1.0.0') {
  const phone = createPhone({ now: '2026-05-12T14:00' });
  resetSettings();
  replaceDatabaseFile(readFileSync(join(RELEASES, release, 'health-trends.db')));
  const cache = join(RELEASES, release, 'health-days.db');
  mockCache = existsSync(cache) ? join(caches, release) : ':memory:';
  if (existsSync(cache)) copyFileSync(cache, mockCache);
  await AsyncStorage.multiSet(Object.entries({ ...storageOf(release), ...storage }));
  // With Health locked, the days can come from nowhere but the file.
  phone.devices.health.set({ isLocked: true });
  return phone;
}

const pragma = (name: string) => databaseFile().pragma(name, { simple: true });
const storedMeals = () => databaseFile().prepare('SELECT * FROM meals ORDER BY rowid').all();

async function expectMealsInLog() {
  await tap('Log');
  for (const name of [
    'Salmon with rice, Breakfast · 08:10, 560 kcal, Saved to Health',
    'Banana, Lunch · 13:00, 122 kcal, Saved to Health',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
}

test.each(readdirSync(RELEASES))(
  'the days, meals, report, usage, plan and settings of release %s all open',
  async (release) => {
    const phone = await releasedPhone({}, release);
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
    const phone = await releasedPhone({}, '1.1.0');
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
  const phone = await releasedPhone({}, '1.1.0');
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
  const phone = await releasedPhone({}, '1.1.0');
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
  await (await releasedPhone({}, '1.2.0')).launch();
  await expectAllOfFormat3();
});

test('a migration that fails halfway changes nothing, and the app says so', async () => {
  const phone = await releasedPhone();
  const before = [pragma('user_version'), storedMeals()];
  const { openDatabase } = database;
  const opening = jest
    .spyOn(database, 'openDatabase')
    .mockImplementationOnce(() =>
      openDatabase([...MIGRATIONS, 'DELETE FROM meals; ALTER TABLE missing ADD COLUMN name TEXT;']),
    );
  await phone.launch();
  opening.mockRestore();
  expectText('Your data could not be opened');
  expectText(/^Nothing has been deleted\./);
  expectText(/no such table: missing/);
  expect([pragma('user_version'), storedMeals()]).toEqual(before);

  await tap('Try again');
  await expectMealsInLog();
});

test('a full disk fails a save, keeps the earlier meals, and saves once there is room', async () => {
  const phone = await releasedPhone();
  await phone.launch();
  await tap('Log');
  databaseFile().exec('VACUUM');
  const roomy = pragma('max_page_count');
  pragma(`max_page_count = ${pragma('page_count')}`);

  // The pages that the file already has still take a few meals.
  let before = storedMeals();
  for (let count = 0; count < 20 && !screen.queryByText(/could not be saved/); count++) {
    before = storedMeals();
    phone.devices.photos.pickNext({ uri: 'file:///lunch.heic' });
    await tap('Capture a meal');
    await tap('Library');
    await tap('Analyse');
    await tap(/^Save/);
  }
  expectText(/could not be saved/);
  expect(storedMeals()).toEqual(before);
  expect(pragma('integrity_check')).toBe('ok');

  pragma(`max_page_count = ${roomy}`);
  await tap(/^Save/);
  expect(storedMeals()).toHaveLength(before.length + 1);
  await phone.restart();
  await expectMealsInLog();
});

test('a corrupt settings value falls back alone, and the meals stay', async () => {
  const state = { ...SETTINGS.state, kcalTarget: 'plenty' };
  const phone = await releasedPhone({ settings: JSON.stringify({ ...SETTINGS, state }) });
  await phone.launch();
  await expectMealsInLog();
  await tap('Settings');
  expectText('2,000 kcal, 130 g of protein');
  expect(useSettings.getState()).toMatchObject({ ...SETTINGS.state, kcalTarget: 2000 });
});

test('settings that are not JSON lead through onboarding again, to the same meals and plan', async () => {
  const phone = await releasedPhone({ settings: STORAGE.settings.slice(0, 40) });
  await phone.launch();
  phone.devices.health.set({ isLocked: false });
  await tap('Accept and continue');
  await userEvent.press(await screen.findByLabelText('Continue'));
  await tap('Continue to Health');
  await expectMealsInLog();
  await tap('Settings');
  expectText(/Active until 12 May 2027/);
});

test('a crash stays in its screen, which offers a way back and another try', async () => {
  const phone = await releasedPhone();
  await phone.launch();
  // React logs each error that a boundary catches.
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const crash = jest.spyOn(planSection, 'PlanSection').mockImplementation(() => {
    throw new Error('The section cannot be drawn.');
  });
  try {
    await tap('Settings');
    expectText('This screen ran into a problem');
    await tap('Go back');
    await expectMealsInLog();
    await tap('Settings');
  } finally {
    crash.mockRestore();
    log.mockRestore();
  }
  await tap('Try again');
  expectText('2,400 kcal, 130 g of protein');
});
