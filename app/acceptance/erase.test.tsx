import { sampleHistory } from '@health-trends/core/localHealth';
import { mealOf } from '@health-trends/core/meals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { addScannedPhoto, analyse } from '@/stores/capture.store';
import { mealTimeNow, newMealId, saveMeal } from '@/stores/meals.store';
import { permissionNow, usePlan } from '@/stores/plan.store';
import { generateReport } from '@/stores/reports.store';
import { setAutoScan } from '@/stores/scan.store';
import { updateSettings, useSettings } from '@/stores/settings.store';
import { heldReply } from '../testing/failures';
import { createPhone, settle, tap } from '../testing/phone';
import { databaseFile } from '../testing/sqlite';

type Phone = ReturnType<typeof createPhone>;

const APP_ONLY = 'Delete app data only';
const WITH_HEALTH = 'Delete, and remove from Health';
const SECRETS = ['Zanzibar stew', 'private-note', 'asset-4711', 'hrvMs', 'writtenBy'];

const addDraft = (phone: Phone) => addScannedPhoto({ uri: 'lunch', takenAt: phone.devices.clock.now() });

/** A Pro user with something of every kind stored. */
async function livedIn() {
  const consents = { mealPhoto: true, autoScan: true, report: true };
  const phone = createPhone({ settings: { consents, kcalTarget: 2345 } });
  const { billing, clock, health, library } = phone.devices;
  health.set({ samples: sampleHistory('watch', '2026-05-12', clock.now(), clock.calendar(), { days: 10 }) });
  await billing.purchase('pro.monthly');
  await phone.launch();
  await act(async () => {
    const items = [{ name: 'Zanzibar stew', grams: 300, kcal: 400, protein: 20, carbs: 30, fat: 20 }];
    const values = { name: '', note: 'private-note', mealType: 'lunch' as const, items, isForHealth: true };
    const identity = { id: newMealId(), photoUri: null, origin: 'manual' as const, aiConfidence: null };
    await saveMeal(mealOf(identity, { ...values, time: mealTimeNow() }, clock.now()));
    await analyse(await addDraft(phone));
    await generateReport(7);
    await setAutoScan(true);
  });
  library.add({ uri: 'dinner', assetId: 'asset-4711' });
  await phone.foreground();
  await tap('Settings');
  return phone;
}

async function erase(phone: Phone, choice: string) {
  await tap('Delete all app data');
  await phone.answer(choice);
}

const tablesInUse = () =>
  databaseFile()
    .prepare<[], string>(`SELECT name FROM pragma_table_list WHERE name NOT GLOB 'sqlite_*' ORDER BY name`)
    .pluck()
    .all()
    .filter((name) => databaseFile().prepare(`SELECT 1 FROM "${name}"`).get());

/** Searches the raw bytes of both files, free pages included. */
function secretsInFile() {
  const files = ['main', 'cache'].map((attached) => databaseFile().serialize({ attached }));
  return SECRETS.filter((secret) => files.some((file) => file.includes(secret)));
}

async function expectErased(phone: Phone) {
  expect(tablesInUse()).toEqual(['plan_uses', 'plan_values', 'zone_stays']);
  // As at any first launch.
  expect(databaseFile().prepare('SELECT * FROM zone_stays').all()).toEqual([
    { since: 0, zone: 'Europe/Prague' },
  ]);
  expect(secretsInFile()).toEqual([]);
  expect(await phone.devices.files.names()).toEqual([]);
  expect(useSettings.getState()).toMatchObject({
    kcalTarget: 2000,
    disclaimerAccepted: false,
    autoScan: false,
  });
  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
}

test('deletes all but the counters and the entitlement, says so, and makes a new install ID', async () => {
  const phone = await livedIn();
  const { installId } = useSettings.getState();
  databaseFile().exec(
    `CREATE TABLE "added later" (meal TEXT REFERENCES meals); INSERT INTO "added later" SELECT id FROM meals`,
  );
  expect(secretsInFile()).toEqual(SECRETS);
  expect(await phone.devices.files.names()).toHaveLength(1);

  await tap('Delete all app data');
  expect(phone.question()).toMatch(/Only your subscription and the count of analyses and reports/);
  await phone.answer('Cancel');
  expect(secretsInFile()).toEqual(SECRETS);

  await erase(phone, APP_ONLY);
  await expectErased(phone);
  await phone.restart();
  await expectErased(phone);
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored + databaseFile().serialize().toString()).not.toContain(installId);
  expect(phone.devices.health.ownSamples()).toHaveLength(4);
  expect(usePlan.getState().tier).toBe('pro');
  expect([permissionNow('photo').quota?.left, permissionNow('report').isAllowed]).toEqual([28, false]);
});

test('an answer or a photo that arrives after the erase is not stored or charged', async () => {
  const phone = await livedIn();
  const held = heldReply();
  phone.setNow('2026-05-13T09:00');
  await phone.foreground();
  const usesBefore = usePlan.getState().usage;
  phone.server.replyOnce('/reports', held.reply);
  phone.server.replyOnce('/meal-analysis', held.reply);
  await act(async () => void analyse(await addDraft(phone)));
  jest
    .spyOn(phone.devices.photos, 'toUpload')
    .mockReturnValue(held.reply.until.then(() => new Uint8Array(1)));
  await act(async () => void Promise.allSettled([generateReport(7), addDraft(phone)]));
  await settle();

  await erase(phone, WITH_HEALTH);
  await held.release();
  await expectErased(phone);
  expect(phone.devices.health.ownSamples()).toEqual([]);
  expect(phone.server.callsTo('/reports')).toHaveLength(2);
  expect(usePlan.getState().usage).toEqual(usesBefore);
});

test.each(['files', 'health'] as const)(
  'the next launch finishes an erase that was killed at %s',
  async (step) => {
    const phone = await livedIn();
    const { files, health } = phone.devices;
    const call = step === 'files' ? jest.spyOn(files, 'removeAll') : jest.spyOn(health, 'deleteOwnSamples');
    call.mockReturnValueOnce(new Promise(() => undefined));
    await erase(phone, WITH_HEALTH);
    await phone.restart();
    await expectErased(phone);
    expect(health.ownSamples()).toEqual([]);
  },
);

test('an order that could not be dropped never touches what is stored later', async () => {
  const phone = await livedIn();
  databaseFile().exec(`CREATE TRIGGER stuck BEFORE INSERT ON plan_values
    WHEN new.name = 'eraseOrder' AND new.json = 'null' BEGIN SELECT raise(ABORT, 'disk full'); END`);
  await erase(phone, APP_ONLY);
  await act(async () => {
    updateSettings({ disclaimerAccepted: true, onboarded: true });
    await addDraft(phone);
  });
  await phone.restart();
  expect(await phone.devices.files.names()).toHaveLength(1);
  expect(useSettings.getState().onboarded).toBe(true);
});

test.each([{ isLocked: true }, { deniedWrites: ['fat' as const] }])(
  'says so when Health keeps samples: %p',
  async (setup) => {
    const phone = await livedIn();
    phone.devices.health.set(setup);
    await erase(phone, WITH_HEALTH);
    expect(phone.question()).toMatch(/Meals saved to Health could not be removed/);
    await expectErased(phone);
  },
);

test('a database that cannot be emptied loses nothing, and the app carries on', async () => {
  const phone = await livedIn();
  databaseFile().exec(
    `CREATE TRIGGER stuck BEFORE DELETE ON reports BEGIN SELECT raise(ABORT, 'disk full'); END`,
  );
  await erase(phone, WITH_HEALTH);
  expect(phone.question()).toMatch(/could not be deleted/);
  expect(secretsInFile()).toEqual(SECRETS);
  expect(phone.devices.health.ownSamples()).toHaveLength(4);
  await act(async () => void (await addDraft(phone)));
  expect(await phone.devices.files.names()).toHaveLength(2);
});

test('after an erase, a lapsed subscriber is not told that their data is still there', async () => {
  const phone = await livedIn();
  await phone.devices.billing.expire();
  await phone.foreground();
  await erase(phone, APP_ONLY);
  await act(async () => updateSettings({ disclaimerAccepted: true, onboarded: true }));
  await tap('Settings');
  expect(screen.getByText('Pro ended on 12 May 2026. You can get it again here.')).toBeOnTheScreen();
});
