import type { DailyMetrics } from '../model';
import { isKnown } from '../numbers';
import { BASELINE, STRESS, daysIn, type Comparison, type ScoredDay } from '../scores';
import { addDays, rangeEnding, type LocalDate } from '../time';

const HAS_READING = {
  hrv: (day) => day.hrvMs !== null,
  restingHr: (day) => day.restingHr !== null,
  sleep: (day) => day.night !== null || day.sleepMinutes !== null || day.otherSleep.length > 0,
  steps: (day) => day.steps !== null,
  activeKcal: (day) => day.activeKcal !== null,
  workouts: (day) => day.workouts.length > 0 || day.workoutMinutes > 0,
} satisfies Record<string, (day: DailyMetrics) => boolean>;

export type DayInput = keyof typeof HAS_READING;

const baselineWindow = (days: readonly ScoredDay[], last: LocalDate) =>
  daysIn(days, rangeEnding(last, BASELINE.windowDays)).filter(isKnown);

/** Those of the inputs without a reading in 28 days. Health does not tell a denied type from an unused one. */
export function silentInputs(
  days: readonly ScoredDay[],
  today: LocalDate,
  inputs: readonly DayInput[],
): DayInput[] {
  const recent = baselineWindow(days, today);
  return inputs.filter((input) => !recent.some(({ metrics }) => HAS_READING[input](metrics)));
}

/** `setAside` are readings of sick days, and artefacts. */
export type BaselineGap = 'fewReadings' | 'otherTracker' | 'otherTiming' | 'setAside';

/** Why a day's heart reading has too few earlier ones to be compared with. */
export function baselineGapOf(
  days: readonly ScoredDay[],
  { date, metrics }: ScoredDay,
  input: 'hrv' | 'restingHr',
): BaselineGap {
  const tracker = `${input}Tracker` as const;
  const all = baselineWindow(days, addDays(date, -1)).filter((day) => day[input].value !== null);
  const ofTracker = all.filter((day) => day.metrics[tracker] === metrics[tracker]);
  const ofTiming = ofTracker.filter((day) => input !== 'hrv' || day.metrics.hrvTiming === metrics.hrvTiming);
  if (all.length < BASELINE.minDays) return 'fewReadings';
  if (ofTracker.length < BASELINE.minDays) return 'otherTracker';
  return ofTiming.length < BASELINE.minDays ? 'otherTiming' : 'setAside';
}

export type StressGap = { cause: 'baseline' } | { cause: 'recentDays' | 'priorDays'; found: number };

/** Why a day has no stress trend: too few days with both readings on one side, or nothing yet to compare them with. */
export function stressGapOf(days: readonly ScoredDay[], { date, hrv, restingHr }: ScoredDay): StressGap {
  if (hrv.status === 'building' || restingHr.status === 'building') return { cause: 'baseline' };
  const isSound = ({ status }: Comparison) => status === 'compared' || status === 'building';
  const lastOf = { recentDays: date, priorDays: addDays(date, -STRESS.recentDays) };
  for (const cause of ['recentDays', 'priorDays'] as const) {
    const side = daysIn(days, rangeEnding(lastOf[cause], STRESS[cause]));
    const found = side.filter((day) => day && isSound(day.hrv) && isSound(day.restingHr)).length;
    if (found < STRESS.minValuesPerSide) return { cause, found };
  }
  return { cause: 'baseline' };
}
