import fc from 'fast-check';
import { emptyReading } from '../model';
import { median } from '../numbers';
import { addDays, zoneCalendar } from '../time';
import { buildDays } from '.';

// The rules for nights and HRV, restated as a count by half hours.

const TICK = 30 * 60_000;
const STAGES = ['core', 'deep', 'rem'];
const ASLEEP = ['asleep', ...STAGES];
/** In order of rank. */
const TRACKERS = [
  { source: 'watch', sourceName: 'Z' },
  { source: 'other', sourceName: 'A' },
  { source: 'other', sourceName: 'B' },
];
const ticks = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

function measure(session) {
  const during = (...stages) =>
    session.filter((s) => stages.includes(s.stage)).flatMap((s) => ticks(s.from, s.to));
  const all = session.flatMap((s) => ticks(s.from, s.to));
  const [from, to] = [Math.min(...all), Math.max(...all) + 1];
  const minutes = (isCounted) => ticks(from, to).filter(isCounted).length * 30;
  const [bed, awake, asleep] = [['inBed'], ['awake'], ASLEEP].map((s) => during(...s));
  const [first, last] = [Math.min(...awake, ...asleep), Math.max(...awake, ...asleep) + 1];
  const sleep = asleep.length ? minutes((tick) => asleep.includes(tick) && !awake.includes(tick)) : null;
  const inBed = minutes((tick) => all.some((a) => a === tick || (!bed.length && a < tick && tick - a <= 2)));
  const seesWaking = session.some((s) => s.stage !== 'asleep') || minutes((tick) => !all.includes(tick)) > 0;
  const isWhole = last - first >= 8 && first - from <= 4 && to - last <= 4;
  const fields = {
    sleepMinutes: sleep,
    inBedMinutes: inBed,
    deepMinutes: during(...STAGES).length ? minutes((tick) => during('deep').includes(tick)) : null,
    sleepEfficiency: sleep && seesWaking && isWhole ? sleep / inBed : null,
  };
  return { from, to, rank: session[0].rank, ...fields, fields };
}

function sessionsOf(samples) {
  const sessions = [];
  for (const one of samples.filter((s) => s.to - s.from <= 36).sort((a, b) => a.from - b.from)) {
    const last = sessions.findLast((session) => session[0].rank === one.rank);
    if (last?.some((other) => one.from - other.to <= 6)) last.push(one);
    else sessions.push([one]);
  }
  return sessions.map(measure).filter((session) => session.to - session.from >= 4);
}

function nightAmong(sessions) {
  const pool = sessions.filter((s) => s.sleepEfficiency || !sessions.some((other) => other.sleepEfficiency));
  return pool
    .filter((s) => pool.every((other) => s.sleepMinutes >= 0.85 * other.sleepMinutes))
    .sort((a, b) => a.rank - b.rank || b.sleepMinutes - a.sleepMinutes || b.inBedMinutes - a.inBedMinutes)[0];
}

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const many = (fields, maxLength) => fc.array(fc.record(fields), { maxLength, size: 'max' });
const sleepSamples = many(
  {
    from: between(0, 130),
    length: fc.oneof({ arbitrary: between(1, 12), weight: 12 }, between(35, 38)),
    stage: fc.constantFrom('inBed', 'awake', 'asleep', ...ASLEEP),
    rank: between(0, 2),
  },
  30,
).map((all) => all.map((one) => ({ ...one, to: one.from + one.length })));
const hrvSamples = many({ at: between(0, 140), value: between(10, 99), rank: between(0, 2) }, 20);
const mindfulStarts = fc.array(between(0, 140), { maxLength: 10 });

test.each([
  ['Europe/Amsterdam', '2026-10-25'],
  ['America/Los_Angeles', '2026-03-08'],
  ['America/Santiago', '2026-09-06'],
  ['Asia/Kathmandu', '2026-05-12'],
])('nights and HRV in %s around %s match a count by half hours', (zone, change) => {
  const instant = (tick) => Date.parse(addDays(change, -1)) + tick * TICK;
  const span = (from, to, rank = 0) => ({ start: instant(from), end: instant(to), ...TRACKERS[rank] });
  const format = new Intl.DateTimeFormat('sv', { timeZone: zone });
  const dateOf = ticks(0, 170).map((tick) => format.format(instant(tick)));
  const range = { first: dateOf[0], last: dateOf.at(-1) };

  fc.assert(
    fc.property(sleepSamples, hrvSamples, mindfulStarts, (sleep, hrv, mindful) => {
      const reading = {
        ...emptyReading(),
        sleep: sleep.map(({ from, to, rank, stage }) => ({ ...span(from, to, rank), stage })),
        hrv: hrv.map(({ at, rank, value }) => ({ ...span(at, at + 1, rank), value })),
        mindful: mindful.map((from) => span(from, from + 2)),
      };
      const days = buildDays(reading, range, zoneCalendar(zone), 0);

      const sessions = sessionsOf(sleep);
      const nights = days.map(({ date }) => nightAmong(sessions.filter(({ to }) => dateOf[to] === date)));
      const placed = hrv.map((one) => {
        const night = nights.find((night) => night && one.at >= night.from && one.at <= night.to);
        const isMindful = mindful.some((from) => one.at >= from && one.at <= from + 2);
        return { ...one, date: dateOf[night?.to ?? one.at], timing: night ? 0 : isMindful ? 1 : 2 };
      });
      days.forEach((day, index) => {
        const own = placed.filter(({ date }) => date === day.date);
        const [best] = own.sort((a, b) => a.timing - b.timing || a.rank - b.rank);
        const used = own.filter(({ timing, rank }) => timing === best.timing && rank === best.rank);
        expect(day).toMatchObject({
          ...(nights[index]?.fields ?? { sleepMinutes: null, inBedMinutes: null }),
          hrvMs: median(used.map((one) => one.value)),
          hrvTiming: ['night', 'mindful', 'daytime'][best?.timing] ?? null,
          hrvTracker: ['watch', 'app:A', 'app:B'][best?.rank] ?? null,
          hrvReadings: used.length || null,
        });
      });
    }),
    { seed: 1, numRuns: 120 },
  );
});
