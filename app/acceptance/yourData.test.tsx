import { sampleHistory } from '@health-trends/core/localHealth';
import { mealOf } from '@health-trends/core/meals';
import { withTargets } from '@health-trends/core/model';
import { act, screen } from '@testing-library/react-native';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { TABLE_NAMES, UNSAVED_TABLES } from '@/data/archive/savedTables';
import { cancelArchiveJob, restoreData, saveData, useArchive } from '@/stores/archive.store';
import { addPhoto } from '@/stores/capture.store';
import { setFoodAppMuted, setWorkoutLeftOut } from '@/stores/choices.store';
import { useHealth } from '@/stores/health.store';
import { deleteMeal, mealTimeNow, saveMeal, saveToHealth } from '@/stores/meals.store';
import { permissionNow, usePlan } from '@/stores/plan.store';
import { generateReport, useReports } from '@/stores/reports.store';
import { updateSettings, useSettings } from '@/stores/settings.store';
import { setNote, setTag, useTags } from '@/stores/tags.store';
import { inHealth, meals } from '../testing/meals';
import { createPhone, expectText, settle, tap } from '../testing/phone';
import { databaseFile } from '../testing/sqlite';

const STEW = ['kcal 400', 'protein 20', 'carbs 30', 'fat 22'];
const rowsOf = (table) => databaseFile().prepare(`SELECT * FROM ${table} ORDER BY 1`).all();
const everything = () => Object.fromEntries(TABLE_NAMES.map((table) => [table, rowsOf(table)]));

async function log(id, { kcal = 400, updatedAt = 1, photoUri = null } = {}) {
  const items = [{ name: 'Stew', grams: 300, kcal, protein: 20, carbs: 30, fat: 22 }];
  const values = { name: '=1+1', note: '', mealType: 'lunch', items, isForHealth: true, time: mealTimeNow() };
  await act(() =>
    saveMeal(mealOf({ id, photoUri, origin: 'manual', aiConfidence: null }, values, updatedAt)),
  );
  await settle();
}

async function save(phone) {
  await act(saveData);
  return phone.devices.archives.lastShared().bytes;
}

async function restore(phone, bytes) {
  phone.devices.archives.pickNext(bytes);
  await act(restoreData);
  await settle();
  return useArchive.getState().ended?.outcome;
}

async function newPhone(options = {}) {
  const phone = createPhone(options);
  await phone.launch();
  return phone;
}

/** A Pro user with a row in every table that is saved. */
async function livedIn() {
  const phone = createPhone({ settings: { consents: { mealPhoto: true, autoScan: true, report: true } } });
  const { billing, clock, files, health } = phone.devices;
  health.set({ samples: sampleHistory('watch', '2026-05-12', clock.now(), clock.calendar(), { days: 10 }) });
  await billing.purchase('pro.monthly');
  await phone.launch();
  await files.write('stew.jpg', strToU8('stew'));
  await log('stew', { photoUri: 'stew.jpg' });
  await act(async () => {
    updateSettings({
      units: 'imperial',
      ...withTargets(useSettings.getState(), { kcalTarget: 2345, proteinTarget: 99 }, '2026-05-12'),
    });
    await addPhoto({ uri: 'lunch' });
    await generateReport(7);
    await Promise.all([setTag('2026-05-11', 'Sick', true), setNote('2026-05-11', 'Sore throat')]);
    await Promise.all([setWorkoutLeftOut('run', true), setFoodAppMuted('Other app', true)]);
  });
  databaseFile().exec(`
    INSERT INTO own_foods VALUES ('skyr', 'food', 'Skyr', '{"per":"100g","servingGrams":null,"figures":{"kcal":63,"protein":11,"carbs":4,"fat":0}}', 1);
    INSERT INTO meal_memories (mealId, model, fingerprint, estimate) VALUES ('stew', 'model', 'AAAA', '{"plain":[],"offered":[]}');
    UPDATE zone_stays SET zone = 'Asia/Tokyo';
    INSERT INTO zone_stays VALUES (${Date.parse('2026-03-01')}, 'Europe/Prague');`);
  return phone;
}

function edited(bytes, edit) {
  const files = unzipSync(bytes);
  edit(files);
  return zipSync(files);
}

const withText = (bytes, path, from, to) =>
  edited(bytes, (files) => (files[path] = strToU8(strFromU8(files[path]).replace(from, to))));

test('every table is either saved or deliberately left out', async () => {
  await createPhone().openContext();
  const tables = databaseFile()
    .prepare(`SELECT name FROM pragma_table_list WHERE schema = 'main' AND name NOT GLOB 'sqlite_*'`)
    .pluck()
    .all();
  expect(tables.sort()).toEqual([...TABLE_NAMES, ...UNSAVED_TABLES].sort());
});

test('all that the user made reaches a new phone, and no quota, entitlement, consent or install ID does', async () => {
  const old = await livedIn();
  await tap('Settings');
  await tap(/^Save or restore/);
  await tap('Save your data');
  await screen.findByText('Made a file with 1 meal, 2 photos, 1 own food, 1 tag, 1 note and 1 report');
  const { name, bytes } = old.devices.archives.lastShared();
  const [before, ownSamples, { installId }] = [
    everything(),
    old.devices.health.ownSamples(),
    useSettings.getState(),
  ];
  expect(TABLE_NAMES.filter((table) => before[table].length === 0)).toEqual([]);
  expect(name).toBe('Health Trends 2026-05-12.zip');
  expect([installId, 'consent', 'pro.monthly'].filter((text) => Buffer.from(bytes).includes(text))).toEqual(
    [],
  );
  const files = unzipSync(bytes);
  expect(strFromU8(files['meals.csv'])).toContain(`2026-05-12,09:00,lunch,"'=1+1",400,`);
  expect(strFromU8(files['days.csv'])).toMatch(/^2026-05-11,.*,Sick,Sore throat\r$/m);
  screen.unmount();

  const phone = await newPhone();
  phone.devices.health.set({ ownSamples });
  const writes = jest.spyOn(phone.devices.health, 'saveNutrient');
  await tap('Settings');
  await tap(/^Save or restore/);
  phone.devices.archives.pickNext(bytes);
  await tap('Choose a file');
  await screen.findByText('Restored 1 meal, 2 photos, 1 own food, 1 tag, 1 note and 1 report');
  await settle();
  expect(everything()).toEqual(before);
  expect(await phone.devices.files.read('stew.jpg')).toEqual(strToU8('stew'));
  expect(writes).not.toHaveBeenCalled();
  expect([meals().length, useReports.getState().reports.length, useTags.getState().sickDates.size]).toEqual([
    1, 1, 1,
  ]);
  expect(useHealth.getState().days.at(-1).metrics.dietKcal).toBe(400);
  const settings = useSettings.getState();
  expect(settings).toMatchObject({
    kcalTarget: 2345,
    pastTargets: [{ kcalTarget: 2000 }],
    units: 'imperial',
    consents: { mealPhoto: false, autoScan: false, report: false },
  });
  expect([usePlan.getState().tier, permissionNow('report').isAllowed]).toEqual(['free', true]);

  await restore(phone, bytes);
  expectText('Nothing was missing');
  expect([everything(), useSettings.getState()]).toEqual([before, settings]);

  await act(() => deleteMeal('stew'));
  await settle();
  expect(inHealth(phone)).toEqual([]);
});

test('a meal that Health lacks is held back, and saving it leaves one copy even if iCloud has brought another', async () => {
  const old = await newPhone();
  await log('stew');
  const [bytes, ownSamples] = [await save(old), old.devices.health.ownSamples()];
  screen.unmount();

  const phone = await newPhone();
  expect(await restore(phone, bytes)).toMatchObject({ mealsNotInHealth: 1 });
  expect(meals()).toMatchObject([{ healthSync: 'local', isHeldBack: true }]);
  expect(inHealth(phone)).toEqual([]);
  phone.devices.health.set({ ownSamples });
  await act(() => saveToHealth(null));
  await settle();
  expect(inHealth(phone)).toEqual(STEW);
});

test('of two versions of a meal the later edit wins, in Health too, and a deleted meal comes back', async () => {
  const phone = await newPhone();
  await log('stew', { updatedAt: 5 });
  const bytes = await save(phone);
  await log('stew', { kcal: 500, updatedAt: 9 });
  await restore(phone, bytes);
  expect(meals()).toMatchObject([{ totalKcal: 500 }]);

  await log('stew', { kcal: 450, updatedAt: 2 });
  await restore(phone, bytes);
  expect(meals()).toMatchObject([{ totalKcal: 400, healthSync: 'saved' }]);
  expect(inHealth(phone)).toEqual(STEW);

  await act(() => deleteMeal('stew'));
  await settle();
  await restore(phone, bytes);
  expect(meals()).toMatchObject([{ totalKcal: 400 }]);
});

test('a bad file, a full phone and Cancel each change nothing', async () => {
  const bytes = await save(await livedIn());
  screen.unmount();
  const phone = await newPhone();
  const state = async () => [everything(), useSettings.getState(), await phone.devices.files.names()];
  const before = await state();
  const rotten = bytes.slice();
  rotten[Buffer.from(bytes).lastIndexOf('.jpglunch') + 5] ^= 1;

  for (const [file, refusal] of [
    [strToU8('Date,Steps'), /not a file saved by Health Trends/],
    [bytes.slice(0, bytes.length / 2), /damaged/],
    [rotten, /damaged/],
    [withText(bytes, 'records/meals-1.json', 'stew.jpg', '../../x.jpg'), /damaged/],
    [withText(bytes, 'records/day_tags-1.json', '2026-05-11', 'Monday'), /damaged/],
    [withText(bytes, 'health-trends.json', '"format": 1', '"format": 2'), /newer version/],
  ]) {
    expect(await restore(phone, file)).toEqual({ kind: 'failed', refusal: expect.stringMatching(refusal) });
    expect(await state()).toEqual(before);
  }

  jest.spyOn(phone.devices.health, 'savedEntryIds').mockImplementationOnce(async () => {
    cancelArchiveJob();
    return new Set();
  });
  expect(await restore(phone, bytes)).toBeUndefined();
  expect(await state()).toEqual(before);

  databaseFile().exec(`CREATE TRIGGER full BEFORE INSERT ON reports BEGIN SELECT RAISE(ABORT, 'full'); END`);
  expect(await restore(phone, bytes)).toEqual({ kind: 'failed', refusal: null });
  expect(await state()).toEqual(before);
});

test('an unreadable row or a lost photo costs only itself, and is reported', async () => {
  const old = await newPhone();
  await log('stew', { photoUri: 'lost.jpg' });
  await log('broken');
  databaseFile().exec(`UPDATE meals SET items = '[' WHERE id = 'broken'`);
  const bytes = await save(old);
  expect(useArchive.getState().ended.outcome.leftOut).toEqual({ entries: 1, photos: 1 });
  screen.unmount();

  expect(await restore(await newPhone(), bytes)).toMatchObject({ missingPhotos: 1 });
  expect(meals()).toMatchObject([{ id: 'stew', photoUri: null }]);
});

test('10,000 meals make the round trip, with one photo in memory at a time', async () => {
  const old = await newPhone();
  await log('0');
  databaseFile().exec(`
    CREATE TEMP TABLE copies AS WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 10000)
      SELECT meals.* FROM meals, n;
    UPDATE copies SET id = rowid, photoUri = rowid || '.jpg', date = date(date, -(rowid / 3) || ' days'),
      isForHealth = 0, healthSync = 'local', healthSampleIds = '[]';
    DELETE FROM meals;
    INSERT INTO meals SELECT * FROM copies;`);
  const before = JSON.stringify(rowsOf('meals'));
  const photoOf = (name) => strToU8(`JPEG ${name}`);
  const held = { now: 0, most: 0 };
  const hold = () => (held.most = Math.max(held.most, ++held.now));
  const isPhoto = (bytes) => bytes[0] === 74 && bytes[1] === 80;

  const { archives, files } = old.devices;
  const { create } = archives;
  files.read = async (name) => hold() && photoOf(name);
  archives.create = (name) => {
    const file = create(name);
    return { ...file, write: (bytes) => ((held.now -= Number(isPhoto(bytes))), file.write(bytes)) };
  };
  const bytes = await save(old);
  screen.unmount();

  const phone = await newPhone();
  const read = async (start, length) => {
    const part = bytes.slice(start, start + length);
    if (isPhoto(part)) hold();
    return part;
  };
  const { write } = phone.devices.files;
  phone.devices.archives.pick = async () => ({ size: bytes.length, read, release: () => undefined });
  phone.devices.files.write = (...file) => (held.now--, write(...file));
  expect(await restore(phone, bytes)).toMatchObject({ added: { meals: 10_000, photos: 10_000 } });
  expect(JSON.stringify(rowsOf('meals')) === before).toBe(true);
  expect(await phone.devices.files.read('9999.jpg')).toEqual(photoOf('9999.jpg'));
  expect(held).toEqual({ now: 0, most: 1 });
});
