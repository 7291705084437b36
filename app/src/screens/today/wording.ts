import type { DailyMetrics, Targets } from '@health-trends/core/model';
import { BASELINE, LOAD, STRESS, type ScoredDay } from '@health-trends/core/scores';
import { formatNumber, formatSigned } from '@/format/numbers';

const present = (sentences: (string | false)[]) => sentences.filter((sentence) => sentence !== false);

export const hasHeartSignals = ({ hrv, restingHr }: ScoredDay): boolean =>
  [hrv, restingHr].some(({ value, baselineDays }) => value !== null || baselineDays > 0);

/** Why there is no Recovery today. */
export function recoveryGap({ hrv, restingHr }: ScoredDay): string {
  const building = [hrv, restingHr].filter(({ status }) => status === 'building');
  if (building.length > 0) {
    const nights = Math.max(...building.map(({ baselineDays }) => baselineDays));
    return `Learning what is usual for you: ${nights} of ${BASELINE.minDays} nights.`;
  }
  return 'It needs last night’s HRV or resting heart rate, which a watch records.';
}

/** What the score leaves out or cannot see. */
export function recoveryCaveats({ hrv, metrics, recovery }: ScoredDay): string[] {
  const missing = present([
    recovery.points.hrv === null && 'HRV',
    recovery.points.restingHr === null && 'resting heart rate',
    recovery.points.sleepEfficiency === null && 'sleep efficiency',
  ]);
  return present([
    recovery.score !== null &&
      missing.length > 0 &&
      `Scored without ${missing.join(' or ')}, so it is less certain.`,
    hrv.status === 'artefact' && 'This HRV is far above your others and looks like a sensor error.',
    hrv.value !== null &&
      metrics.hrvTiming === 'daytime' &&
      'The night had no HRV, so this is a daytime reading, compared with your other daytime readings.',
    metrics.isNightIncomplete && 'Your tracker missed part of the night, so sleep efficiency is unknown.',
  ]);
}

/** Why there is no load ratio. */
export function loadGap({ load }: ScoredDay): string {
  if (load.chronicDays < LOAD.minChronicDays) {
    return `Learning your usual load: ${load.chronicDays} of ${LOAD.minChronicDays} days with steps, energy or a workout.`;
  }
  if (load.acuteDays < LOAD.minAcuteDays) {
    return `It needs activity on ${LOAD.minAcuteDays} of the last ${LOAD.acuteDays} days, and has ${load.acuteDays}.`;
  }
  return `No activity was recorded in the last ${LOAD.chronicDays} days.`;
}

export function describeStress({ stress, hrv, restingHr }: ScoredDay): string {
  const { change, recentDays, priorDays, isWithinUsualSwing } = stress;
  if (change === null) {
    if (hrv.status === 'building' || restingHr.status === 'building')
      return 'It starts a few days after Recovery does.';
    const needed = STRESS.minValuesPerSide;
    return `It needs both readings on ${needed} of the last ${STRESS.recentDays} days and ${needed} of the ${STRESS.priorDays} before. You have ${recentDays} and ${priorDays}.`;
  }
  const moved = `Your stress index moved by ${formatSigned(change, 2)}: the last ${STRESS.recentDays} days against the ${STRESS.priorDays} before.`;
  if (isWithinUsualSwing === null) return moved;
  return `${moved} That is ${isWithinUsualSwing ? 'within' : 'beyond'} your usual swing.`;
}

/** Food is in no formula on Today. It is context. */
export function describeIntake({ dietKcal, protein }: DailyMetrics, targets: Targets): string | null {
  const parts = present([
    dietKcal !== null && `${formatNumber(dietKcal)}/${formatNumber(targets.kcalTarget)} kcal`,
    protein !== null && `${formatNumber(protein)}/${formatNumber(targets.proteinTarget)} g protein`,
  ]);
  return parts.length > 0 ? `Logged yesterday: ${parts.join(', ')}` : null;
}
