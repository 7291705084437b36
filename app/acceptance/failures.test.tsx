import { screen, userEvent } from '@testing-library/react-native';
import * as database from '@/data/database';
import { MIGRATIONS } from '@/data/migrations';
import * as planSection from '@/screens/settings/components/PlanSection';
import { useSettings } from '@/stores/settings.store';
import { expectText, tap } from '../testing/phone';
import { SETTINGS, STORAGE, expectMealsInLog, pragma, releasedPhone } from '../testing/releasedPhone';
import { databaseFile } from '../testing/sqlite';

jest.setTimeout(60_000);

const storedMeals = () => databaseFile().prepare('SELECT * FROM meals ORDER BY rowid').all();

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
