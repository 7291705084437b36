import {
  BASELINE,
  breakdownsOf,
  isShortNight,
  restsOnFewReadings,
  type RecoveryStanding,
  type ScoredDay,
} from '@health-trends/core/scores';
import { baselineGapOf } from '@health-trends/core/today';
import { eitherOf, joinSentences, nameOfInput, nameOfTracker } from './inputs';

type HeartInput = 'hrv' | 'restingHr';

const HEART_INPUTS = ['hrv', 'restingHr'] as const;
const TAKEN = { daytime: 'by day', mindful: 'in a mindful session' };

export function describeStanding({ mornings, higherThan, lowerThan }: RecoveryStanding): string {
  if (higherThan === mornings) return `Higher than all of your last ${mornings} mornings`;
  if (lowerThan === mornings) return `Lower than all of your last ${mornings} mornings`;
  if (higherThan + lowerThan === 0) return `The same as your last ${mornings} mornings`;
  return higherThan >= lowerThan
    ? `Higher than ${higherThan} of your last ${mornings} mornings`
    : `Lower than ${lowerThan} of your last ${mornings} mornings`;
}

/** Why a reading has no baseline yet. */
function describeLearning(days: readonly ScoredDay[], day: ScoredDay, input: HeartInput): string {
  const timing = input === 'hrv' ? day.metrics.hrvTiming : null;
  const tracker = day.metrics[`${input}Tracker`];
  const count = `${day[input].baselineDays} of ${BASELINE.minDays}`;
  const progress = `${count} ${timing === 'night' ? 'nights' : 'days'}`;
  const gap = baselineGapOf(days, day, input);
  if (gap === 'otherTracker' && tracker)
    return `${nameOfTracker(tracker)} measures ${nameOfInput(input)} its own way, so it needs its own usual: ${progress}.`;
  if (gap === 'otherTiming' && timing && timing !== 'night')
    return `The only HRV was taken ${TAKEN[timing]}, and you have too few such readings to compare it with.`;
  if (gap === 'setAside') return `Without sick days and sensor errors, your usual has only ${progress}.`;
  return `Learning your usual ${nameOfInput(input)}: ${progress}.`;
}

const describeArtefact = (input: HeartInput) =>
  `The ${nameOfInput(input)} reading looks like a sensor error.`;

/** Why a day has no Recovery. */
export function describeRecoveryGap(days: readonly ScoredDay[], day: ScoredDay, isToday: boolean): string {
  // Recovery starts with whichever baseline is ready first.
  const [nearest] = HEART_INPUTS.filter((input) => day[input].status === 'building').sort(
    (a, b) => day[b].baselineDays - day[a].baselineDays,
  );
  if (nearest) return describeLearning(days, day, nearest);
  const artefact = HEART_INPUTS.find((input) => day[input].status === 'artefact');
  if (artefact) return describeArtefact(artefact);
  return `No HRV or resting heart rate ${isToday ? 'has come in today' : 'was recorded'}.`;
}

function describeHeartInput(days: readonly ScoredDay[], day: ScoredDay, input: HeartInput): string | null {
  const { status } = day[input];
  const timing = day.metrics.hrvTiming;
  if (status === 'artefact') return describeArtefact(input);
  if (status === 'building') return describeLearning(days, day, input);
  if (status === 'noReading' || input !== 'hrv' || timing === null || timing === 'night') return null;
  return `This HRV was taken ${TAKEN[timing]}, and is compared with others like it.`;
}

/** What a score leaves out or cannot see. Empty where there is nothing to say. */
export function describeCaveats(days: readonly ScoredDay[], day: ScoredDay): string {
  const { metrics } = day;
  const { recovery } = breakdownsOf(day);
  const missing = [
    ...HEART_INPUTS.filter((input) => recovery.points[input] === null).map(nameOfInput),
    ...(recovery.points.sleepEfficiency === null ? ['sleep efficiency'] : []),
  ];
  return joinSentences([
    missing.length > 0 && `Scored without ${eitherOf(missing)}.`,
    ...HEART_INPUTS.map((input) => describeHeartInput(days, day, input)),
    restsOnFewReadings(day) &&
      `It rests on only ${metrics.hrvReadings === 1 ? 'one HRV reading' : 'two HRV readings'}.`,
    isShortNight(metrics) && 'A short night: Recovery counts how soundly you slept, not how long.',
  ]);
}
