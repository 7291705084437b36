import { addDays, datesIn, dayNumber, type Calendar, type Instant, type LocalDate } from '../../time';
import { sampleSetOf, type LocalSample, type SampleSet } from '../sampleSet';
import { food, movement, type Scene } from './day';
import { diceFor } from './dice';
import { heart, sleep, strainOf } from './night';
import { routineOf } from './routine';

/** A watch wearer, someone with only a phone, and someone whose watch is a few days old. */
export type HistoryKind = 'watch' | 'phone' | 'new';

const DEFAULT_DAYS: Record<HistoryKind, number> = { watch: 400, phone: 120, new: 5 };
const FITNESS_CYCLE_DAYS = 365;

interface HistoryOptions {
  /** How many dates, ending today. */
  days?: number;
  seed?: number;
}

function* samplesOn(date: LocalDate, kind: HistoryKind, today: LocalDate, calendar: Calendar, seed: number) {
  const at = (minute: number) => calendar.instantAt(date, Math.round(minute));
  const scene: Scene = {
    routine: routineOf(date, today, seed),
    dice: diceFor(~seed, dayNumber(date)),
    // The skipped hour of a clock change could otherwise end a sample before it starts.
    span(from, to) {
      const start = at(from);
      return { start, end: Math.max(start, at(to)) };
    },
  };
  yield* movement(scene, kind !== 'phone');
  if (kind === 'watch') yield* food(scene);
  if (kind === 'phone') return;

  const before = [1, 2, 3].map((age) => routineOf(addDays(date, -age), today, seed));
  const strain = strainOf(scene, before);
  // Slowly rising around today.
  const fitness = Math.sin((2 * Math.PI * (dayNumber(date) - dayNumber(today) + 50)) / FITNESS_CYCLE_DAYS);
  if (scene.routine.woreWatchAtNight) yield* sleep(scene, strain);
  yield* heart(scene, strain, fitness);
}

/** An invented but lifelike history up to `now`. A later `now` adds samples, and leaves the earlier ones as they are. */
export function sampleHistory(
  kind: HistoryKind,
  today: LocalDate,
  now: Instant,
  calendar: Calendar,
  { days = DEFAULT_DAYS[kind], seed = 1 }: HistoryOptions = {},
): SampleSet {
  function* untilNow(): Generator<LocalSample> {
    for (const date of datesIn({ first: addDays(today, 1 - days), last: calendar.dateOf(now) })) {
      for (const sample of samplesOn(date, kind, today, calendar, seed)) if (sample.end <= now) yield sample;
    }
  }
  return sampleSetOf(untilNow());
}
