import fc from 'fast-check';
import { emptyDay } from '../model';
import { median } from '../numbers';
import { addDays, zoneCalendar } from '../time';
import { buildDays, hasData, withLoggedMeals } from '.';

const DATE = '2026-05-12';
const UTC = zoneCalendar('UTC');
const NOTHING = { steps: [], activeKcal: [], restingHr: [], hrv: [], vo2max: [], sleep: [], workouts: [] };
const NO_FOOD = { kcal: [], protein: [], carbs: [], fat: [] };

/** Hours count from the date's midnight. */
const sample = (from, to, fields) => ({
  start: Date.parse(DATE) + from * 3_600_000,
  end: Date.parse(DATE) + to * 3_600_000,
  source: 'watch',
  ...fields,
});
const dayOf = (reading) =>
  buildDays({ ...NOTHING, diet: NO_FOOD, ...reading }, { first: DATE, last: DATE }, UTC, 5)[0];

test('a date without samples is unknown throughout', () => {
  expect(dayOf({})).toEqual(emptyDay(DATE, 5));
  expect(hasData(dayOf({}))).toBe(false);
  expect(hasData(dayOf({ steps: [{ date: DATE, value: 0, sources: ['phone'] }] }))).toBe(true);
});

test('bed and wake times are wall-clock minutes from the midnight of waking', () => {
  const sleep = [sample(-1, 7, { stage: 'inBed', source: 'phone' }), sample(-0.5, 6.5, { stage: 'core' })];
  expect(dayOf({ sleep })).toMatchObject({
    bedMinute: -30,
    wakeMinute: 390,
    sourcesByGroup: { sleep: ['watch', 'phone'] },
  });
});

test('resting heart rate goes by its midpoint, and VO2max by its start', () => {
  const readings = [sample(-3, 9, { value: 50 }), sample(2, 8, { value: 51 }), sample(20, 30, { value: 52 })];
  expect(dayOf({ restingHr: readings, vo2max: readings })).toMatchObject({ restingHr: 50, vo2max: 52 });
});

test('the longest workout counts whole, and others for their uncovered share, also across midnight', () => {
  const workouts = [
    sample(7.5, 8.5, { minutes: 40 }),
    sample(7, 8, { minutes: 55 }),
    sample(7.25, 7.25, { minutes: 10 }),
    sample(-1, 1, { minutes: 120 }),
    sample(0, 1, { minutes: 60 }),
  ];
  expect(dayOf({ workouts }).workoutMinutes).toBe(55 + 20);
});

test('the meal log adds to other apps’ food, and creates missing days', () => {
  const day = dayOf({ diet: { ...NO_FOOD, kcal: [sample(20, 20, { value: 300, source: 'other' })] } });
  const log = { kcal: 500, protein: 20, carbs: 60, fat: 10, lastMealMinute: 720 };
  const logged = [DATE, '2026-05-10'].map((date) => ({ date, ...log }));
  expect(withLoggedMeals([day], logged)).toMatchObject([
    { date: '2026-05-10', dietKcal: 500, lastMealMinute: 720, steps: null, sources: ['manual'] },
    {
      date: DATE,
      dietKcal: 800,
      protein: 20,
      lastMealMinute: 1200,
      sourcesByGroup: { diet: ['manual', 'other'] },
    },
  ]);
  expect(day.dietKcal).toBe(300);
});

describe('nights and HRV match a count by half hours', () => {
  const TICK = 30 * 60_000;
  const STAGES = ['core', 'deep', 'rem'];
  const ASLEEP = ['asleep', ...STAGES];
  const ticks = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

  function sessionsOf(samples) {
    const sessions = [];
    for (const one of samples.toSorted((a, b) => a.from - b.from)) {
      const last = sessions.at(-1);
      if (last?.some((other) => one.from - other.to <= 6)) last.push(one);
      else sessions.push([one]);
    }
    return sessions.map(measure).filter((session) => session.to - session.from >= 4);
  }

  function measure(session) {
    const during = (...stages) =>
      session.filter((s) => stages.includes(s.stage)).flatMap((s) => ticks(s.from, s.to));
    const all = session.flatMap((s) => ticks(s.from, s.to));
    const [from, to] = [Math.min(...all), Math.max(...all) + 1];
    const minutes = (isCounted) => ticks(from, to).filter(isCounted).length * 30;
    const [bed, awake, asleep, tracked] = [['inBed'], ['awake'], ASLEEP, ['awake', ...ASLEEP]].map((s) =>
      during(...s),
    );
    const isInShortGap = (tick) => all.some((a) => a < tick && all.some((b) => b > tick && b - a <= 3));
    const sleep = asleep.length ? minutes((tick) => asleep.includes(tick) && !awake.includes(tick)) : null;
    const inBed = minutes((tick) => all.includes(tick) || (bed.length === 0 && isInShortGap(tick)));
    const missed = bed.some((tick) => tick < Math.min(...tracked) - 4 || tick > Math.max(...tracked) + 4);
    const fields = {
      sleepMinutes: sleep,
      inBedMinutes: inBed,
      deepMinutes: during(...STAGES).length ? minutes((tick) => during('deep').includes(tick)) : null,
      sleepEfficiency: sleep && !missed && session.some((s) => s.stage !== 'asleep') ? sleep / inBed : null,
    };
    return { from, to, fields };
  }

  const sleepSamples = fc.array(
    fc
      .tuple(fc.nat(130), fc.integer({ min: 1, max: 12 }), fc.constantFrom('inBed', 'awake', ...ASLEEP))
      .map(([from, length, stage]) => ({ from, to: from + length, stage })),
    { maxLength: 16, size: 'max' },
  );
  const hrvSamples = fc.array(fc.record({ at: fc.nat(140), value: fc.integer({ min: 10, max: 99 }) }), {
    maxLength: 20,
    size: 'max',
  });

  test.each([
    ['Europe/Amsterdam', '2026-10-25'],
    ['America/Los_Angeles', '2026-03-08'],
    ['America/Santiago', '2026-09-06'],
    ['Asia/Kathmandu', DATE],
  ])('in %s around %s', (zone, change) => {
    const instant = (tick) => Date.parse(addDays(change, -1)) + tick * TICK;
    const format = new Intl.DateTimeFormat('sv', { timeZone: zone });
    const dateOf = ticks(0, 150).map((tick) => format.format(instant(tick)));
    const range = { first: dateOf[0], last: dateOf.at(-1) };

    fc.assert(
      fc.property(sleepSamples, hrvSamples, (sleep, hrv) => {
        const sessions = sessionsOf(sleep).sort(
          ({ fields: a }, { fields: b }) =>
            b.sleepMinutes - a.sleepMinutes || b.inBedMinutes - a.inBedMinutes,
        );
        const nightOn = (date) => sessions.find((session) => dateOf[session.to] === date);
        const isIn = (night, { at }) => night !== undefined && at >= night.from && at <= night.to;
        const reading = {
          ...NOTHING,
          diet: NO_FOOD,
          sleep: sleep.map(({ from, to, stage }) => ({
            start: instant(from),
            end: instant(to),
            stage,
            source: 'watch',
          })),
          hrv: hrv.map(({ at, value }) => ({
            start: instant(at),
            end: instant(at + 1),
            value,
            source: 'watch',
          })),
        };

        const days = buildDays(reading, range, zoneCalendar(zone), 0);
        for (const day of days) {
          const night = nightOn(day.date);
          const nightly = hrv.filter((one) => isIn(night, one));
          const daytime = hrv.filter(
            (one) => dateOf[one.at] === day.date && !days.some(({ date }) => isIn(nightOn(date), one)),
          );
          expect(day).toMatchObject({
            ...(night?.fields ?? { sleepMinutes: null, inBedMinutes: null }),
            hrvMs: median((nightly.length ? nightly : daytime).map((one) => one.value)),
            hrvTiming: nightly.length ? 'night' : daytime.length ? 'daytime' : null,
          });
        }
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
