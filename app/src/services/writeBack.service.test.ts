import { buildDays, withLoggedMeals } from '@health-trends/core/days';
import { mealOf, mealTimeAt, nutritionOf, type Meal } from '@health-trends/core/meals';
import { NUTRIENTS, type Nutrient } from '@health-trends/core/model';
import { sum } from '@health-trends/core/numbers';
import { HOUR_MS, zoneCalendar } from '@health-trends/core/time';
import fc from 'fast-check';
import { openDatabase } from '@/data/database';
import { loggedDays } from '@/data/meals.repo';
import { createLocalFiles } from '@/device/files/localFiles';
import { HEALTH_VERSIONS, createTestHealth } from '../../testing/healthKit';
import { databaseFile, replaceDatabaseFile } from '../../testing/sqlite';
import { purgeDeletedMeals, readLog, removeMeal, restoreMeal, storeMeal } from './meals.service';
import { writeBack } from './writeBack.service';

let mockMortal;
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () =>
    mockMortal(await jest.requireActual('../../testing/sqlite').openDatabaseAsync()),
}));

const calendar = zoneCalendar('Europe/Prague');
const DAYS = { first: '2026-05-11', last: '2026-05-12' };
const NOON = calendar.instantAt(DAYS.last, 12 * 60);
const OTHER_APP = { type: 'kcal', value: 70, start: NOON, end: NOON, source: 'other' } as const;

const meal = (id: string, kcal: number, { isForHealth = true, takenAt = NOON, photoUri = null } = {}): Meal =>
  mealOf(
    { id, photoUri, origin: 'manual', aiConfidence: null },
    {
      name: '',
      note: '',
      mealType: 'lunch',
      isForHealth,
      time: mealTimeAt(takenAt, calendar),
      items: [{ name: 'Soup', grams: 300, kcal, protein: kcal / 10, carbs: 20, fat: 0 }],
    },
    takenAt,
  );

/** A phone whose app can be killed after any one SQL statement or Health call. */
async function openPhone(version) {
  replaceDatabaseFile();
  let now = NOON + 8 * HOUR_MS;
  const clock = { now: () => now, calendar: () => calendar };
  const files = createLocalFiles();
  const health = createTestHealth(version, clock);
  health.seed([OTHER_APP]);
  await health.device.requestAccess();
  let context, life;

  async function launch() {
    const own = (life = { stepsLeft: Infinity, onKill() {} });
    const never = new Promise(() => undefined);
    mockMortal = (target) =>
      new Proxy(target, {
        get(_, name) {
          if (name === 'writableNutrients' || typeof target[name] !== 'function') return target[name];
          return async (...args) => {
            if (own.stepsLeft === 0) return never;
            const isLast = --own.stepsLeft === 0;
            const step = target[name](...args);
            if (!isLast) return step;
            await step.then(own.onKill, own.onKill);
            return never;
          };
        },
      });
    context = { db: await openDatabase(), devices: { clock, files, health: mockMortal(health.device) } };
  }
  await launch();

  /** Runs a change and its write-back, and tells whether the app was killed on the way. */
  async function run(change = async (_context) => undefined, killAfter = Infinity) {
    const kill = new Promise((resolve) =>
      Object.assign(life, { stepsLeft: killAfter, onKill: () => resolve(true) }),
    );
    const work = change(context).then(() => writeBack(context));
    const wasKilled = await Promise.race([kill, work.then(() => false)]);
    life.stepsLeft = wasKilled ? 0 : Infinity;
    if (wasKilled) await launch();
    return wasKilled;
  }

  const log = async () => (await readLog(context, 10)).days.flatMap((day) => day.meals);

  async function expectHealthToEqualLog(nutrients: readonly Nutrient[] = NUTRIENTS) {
    const meals = await log();
    const wanted = meals.flatMap((entry) =>
      entry.isForHealth
        ? nutrients.map((key) => [entry.id, key, nutritionOf(entry)[key], entry.takenAt].join())
        : [],
    );
    const samples = health.ownSamples();
    expect(samples.map((it) => [it.entryId, it.nutrient, it.value, it.takenAt].join()).sort()).toEqual(
      wanted.sort(),
    );
    expect(meals.flatMap((entry) => entry.healthSampleIds).sort()).toEqual(
      samples.map(({ id }) => id).sort(),
    );
    expect(meals.map((entry) => entry.healthSync)).toEqual(
      meals.map((entry) => (entry.isForHealth ? 'saved' : 'local')),
    );

    const fromHealth = buildDays(await health.device.read(DAYS, calendar), DAYS, calendar, now);
    const days = withLoggedMeals(fromHealth, await context.db.read((sql) => loggedDays(sql, DAYS)));
    expect(sum(days.map((day) => day.dietKcal ?? 0))).toBe(
      OTHER_APP.value + sum(meals.map((entry) => entry.totalKcal)),
    );
  }

  return {
    health,
    files,
    run,
    log,
    expectHealthToEqualLog,
    context: () => context,
    wait: (ms) => (now += ms),
  };
}

const save = (entry: Meal) => (context) => storeMeal(context, entry);
const remove = (id: string) => (context) => removeMeal(context, id);
const summary = (meals: Meal[]) =>
  meals
    .map(({ id, totalKcal }) => `${id} ${totalKcal}`)
    .sort()
    .join();

describe.each(HEALTH_VERSIONS)('write-back to the %s health store', (version) => {
  test.each([
    ['save', save(meal('b', 200)), 'a 500,b 200'],
    ['edit', save(meal('a', 640, { takenAt: NOON - 20 * HOUR_MS })), 'a 640'],
    ['switch off', save(meal('a', 510, { isForHealth: false })), 'a 510'],
    ['delete', remove('a'), ''],
  ])('%s, killed after each step in turn, leaves Health equal to the log', async (_, change, changedLog) => {
    const outcomes: string[] = [];
    for (let wasKilled = true; wasKilled;) {
      const phone = await openPhone(version);
      await phone.run(save(meal('a', 500)));
      wasKilled = await phone.run(change, outcomes.length + 1);
      await phone.run();
      await phone.expectHealthToEqualLog();
      outcomes.push(summary(await phone.log()));
    }
    // The change is all there from its commit on, and not at all before.
    expect(outcomes.filter((outcome, step) => outcome !== outcomes[step - 1])).toEqual(['a 500', changedLog]);
    expect(outcomes.length).toBeGreaterThan(15);
  });

  test('random changes, failures and kills end with Health equal to the log', async () => {
    const step = fc.record({
      kind: fc.constantFrom('save', 'save', 'delete', 'undo'),
      id: fc.constantFrom('a', 'b', 'c'),
      kcal: fc.nat(900),
      isForHealth: fc.constantFrom(true, true, false),
      takenAt: fc.constantFrom(NOON, NOON - 20 * HOUR_MS),
      killAfter: fc.option(fc.integer({ min: 1, max: 30 }), { nil: Infinity, freq: 2 }),
      switches: fc.record({
        failingWrites: fc.constantFrom(0, 0, 1, 5),
        isLocked: fc.constantFrom(false, false, true),
        deniedWrites: fc.oneof(fc.constant([]), fc.subarray([...NUTRIENTS])),
      }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 12 }), async (steps) => {
        const phone = await openPhone(version);
        for (const { kind, id, kcal, killAfter, switches, ...options } of steps) {
          phone.health.set(switches);
          const undo = (context) => restoreMeal(context, id);
          const change = { save: save(meal(id, kcal, options)), delete: remove(id), undo }[kind];
          const wasKilled = await phone.run(change, killAfter);
          if (!wasKilled && kind === 'save') expect(summary(await phone.log())).toContain(`${id} ${kcal}`);
          const held = phone.health.ownSamples().map((sample) => sample.entryId + sample.nutrient);
          expect(new Set(held).size).toBe(held.length);
          phone.wait(HOUR_MS / 100);
          await purgeDeletedMeals(phone.context());
        }
        phone.health.set({ failingWrites: 0, isLocked: false, deniedWrites: [] });
        await phone.run();
        await phone.expectHealthToEqualLog();
      }),
      { seed: 4, numRuns: 120 },
    );
  }, 60_000);

  test('a change made during a replay is not marked done by it', async () => {
    const phone = await openPhone(version);
    const { saveNutrient } = phone.health.device;
    jest.spyOn(phone.health.device, 'saveNutrient').mockImplementationOnce(async (sample) => {
      await storeMeal(phone.context(), meal('a', 900));
      return saveNutrient(sample);
    });
    await phone.run(save(meal('a', 500)));
    await Promise.all([writeBack(phone.context()), writeBack(phone.context())]);
    expect(summary(await phone.log())).toBe('a 900');
    await phone.expectHealthToEqualLog();
  });

  test('with some nutrients denied the others are written, and the rest follow once allowed', async () => {
    const phone = await openPhone(version);
    phone.health.set({ deniedWrites: ['carbs', 'fat'] });
    await phone.run(save(meal('a', 500)));
    await phone.run(save(meal('a', 600)));
    await phone.expectHealthToEqualLog(['kcal', 'protein']);
    phone.health.set({ deniedWrites: [] });
    await phone.run();
    await phone.expectHealthToEqualLog();
  });

  test('a deleted meal is remembered until Health lets go of it', async () => {
    const phone = await openPhone(version);
    await phone.run(save(meal('a', 500)));
    phone.health.set({ deniedWrites: ['fat'] });
    await phone.run(remove('a'));
    phone.wait(HOUR_MS);
    await phone.run(purgeDeletedMeals);
    expect(await readLog(phone.context(), 10)).toMatchObject({ days: [], strandedMeals: 1 });

    phone.health.set({ deniedWrites: [] });
    await phone.run();
    await phone.run(purgeDeletedMeals);
    expect(phone.health.ownSamples()).toEqual([]);
    expect(databaseFile().prepare('SELECT * FROM meals').all()).toEqual([]);
  });
});

test('a photo is deleted with the last meal that shows it, once Undo is over', async () => {
  const phone = await openPhone('local');
  await phone.files.write('soup.jpg', new Uint8Array(1));
  for (const id of ['a', 'b']) await phone.run(save(meal(id, 500, { photoUri: 'soup.jpg' })));
  await phone.run(remove('a'));
  phone.wait(HOUR_MS);
  await phone.run(remove('b'));
  await phone.run(purgeDeletedMeals);
  expect(await phone.files.names()).toEqual(['soup.jpg']);
  phone.wait(HOUR_MS);
  await phone.run(purgeDeletedMeals);
  expect(await phone.files.names()).toEqual([]);
});
