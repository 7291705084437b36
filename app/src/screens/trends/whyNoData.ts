import {
  BASELINE,
  LOAD,
  METRICS,
  daysIn,
  type MetricId,
  type ScoreId,
  type ScoredDay,
  type SourceMetricId,
  isScore,
} from '@health-trends/core/scores';
import type { DateRange } from '@health-trends/core/time';

interface NoDataReason {
  /** One short line, without a full stop. */
  text: string;
  /** The inputs of which the window has nothing, so that access or logging could help. */
  missing: SourceMetricId[];
}

const NO_EFFICIENCY = {
  sleepScore: 'Needs sleep efficiency, which these nights lack',
  sleepEfficiency: 'These nights recorded no waking, or were very short or partly tracked',
};

function heartReason(score: ScoreId, window: ScoredDay[], lacking: SourceMetricId[]): NoDataReason {
  const missing = lacking.filter((input) => input !== 'sleepEfficiency');
  const needsBoth = score !== 'recovery';
  if (missing.length === 2) return { text: `Needs HRV ${needsBoth ? 'and' : 'or'} resting HR`, missing };
  const [onlyMissing] = missing;
  if (needsBoth && onlyMissing)
    return { text: `Needs ${onlyMissing === 'hrv' ? 'HRV' : 'resting HR'} too`, missing };

  const latest = window
    .map(({ hrv, restingHr }) => [hrv, restingHr].filter(({ status }) => status === 'building'))
    .filter(({ length }) => length > 0)
    .pop();
  if (!latest) return { text: 'Needs a usable HRV and resting HR on one day', missing };
  const counts = latest.map(({ baselineDays }) => baselineDays);
  const known = needsBoth ? Math.min(...counts) : Math.max(...counts);
  return { text: `Learning your usual: ${known} of ${BASELINE.minDays} like readings`, missing };
}

/** Why a metric has no value in a window, from what the window does hold. */
export function whyNoData(days: readonly ScoredDay[], metric: MetricId, range: DateRange): NoDataReason {
  const window = daysIn(days, range).flatMap((day) => day ?? []);
  const has = (id: MetricId) => window.some((day) => METRICS[id].read(day) !== null);
  const missing = isScore(metric) ? METRICS[metric].inputs.filter((input) => !has(input)) : [metric];

  switch (metric) {
    case 'sleepScore':
    case 'sleepEfficiency':
      return has('sleepMinutes')
        ? { text: NO_EFFICIENCY[metric], missing: [] }
        : { text: 'Needs a tracked night', missing };
    case 'activityScore':
      return { text: 'Needs steps', missing: ['steps'] };
    case 'nutritionScore':
      return {
        text: has('dietKcal') ? 'Needs a meal logged with its protein' : 'Needs a logged meal',
        missing,
      };
    case 'loadRatio':
      return {
        text: `Needs activity on ${LOAD.minChronicDays} days, ${LOAD.minAcuteDays} of them within a week`,
        missing: has('steps') || has('activeKcal') ? [] : missing,
      };
    case 'recovery':
    case 'heartScore':
    case 'stressIndex':
      return heartReason(metric, window, missing);
    default:
      return {
        text: METRICS[metric].groups.includes('diet')
          ? 'Meals that you log here or in other apps show up on this chart'
          : 'Health has none for these days, or the app may not read it',
        missing,
      };
  }
}
