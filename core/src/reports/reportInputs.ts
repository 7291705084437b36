import { reportNumbersSchema, type ReportDay, type ReportField, type ReportInputs } from '../contract';
import type { Targets, WindowDays } from '../model';
import { isKnown } from '../numbers';
import { BASELINE, METRICS, countingRule, daysIn, type MetricId, type ScoredDay } from '../scores';
import { addDays, rangeEnding, type DateRange, type LocalDate } from '../time';
import { sampleOf } from './facts';

/** Each field that is sent, and the metric whose chart it must agree with. */
export const SENT_METRICS = [
  ['steps', 'steps'],
  ['activeKcal', 'activeKcal'],
  ['workoutMinutes', 'workoutMinutes'],
  ['restingHr', 'restingHr'],
  ['hrvMs', 'hrv'],
  ['vo2max', 'vo2max'],
  ['sleepMinutes', 'sleepMinutes'],
  ['sleepEfficiency', 'sleepEfficiency'],
  ['dietKcal', 'dietKcal'],
  ['protein', 'protein'],
  ['carbs', 'carbs'],
  ['fat', 'fat'],
  ['recovery', 'recovery'],
  ['loadRatio', 'loadRatio'],
  ['activityScore', 'activityScore'],
  ['heartScore', 'heartScore'],
  ['sleepScore', 'sleepScore'],
  ['nutritionScore', 'nutritionScore'],
] as const satisfies readonly (readonly [ReportField, MetricId])[];

/** These have no chart, and count where the night does. */
const NIGHT_FIELDS = ['inBedMinutes', 'deepMinutes'] as const;

const WITH_USUAL: readonly ReportField[] = [
  'steps',
  'workoutMinutes',
  'restingHr',
  'hrvMs',
  'sleepMinutes',
  'dietKcal',
  'protein',
];

interface Column {
  field: ReportField;
  /** Null also where the value is outside the contract's range. */
  read: (day: ScoredDay) => number | null;
  counts: (day: ScoredDay) => boolean;
}

function columnsOf(days: readonly ScoredDay[], window: DateRange): Column[] {
  const column = (field: ReportField, metric: MetricId, read: Column['read']): Column => {
    const leftOutOn = countingRule(days, metric, window);
    return {
      field,
      read: (day) => reportNumbersSchema.shape[field].safeParse(read(day)).data ?? null,
      counts: (day) => leftOutOn(day) === null,
    };
  };
  return [
    ...SENT_METRICS.map(([field, metric]) => column(field, metric, (day) => METRICS[metric].read(day))),
    ...NIGHT_FIELDS.map((field) => column(field, 'sleepMinutes', (day) => day.metrics[field])),
  ];
}

const targetsOf = ({ targets: { kcalTarget, proteinTarget } }: ScoredDay): Targets => ({
  kcalTarget,
  proteinTarget,
});

function toReportDay(day: ScoredDay, columns: readonly Column[], latest: Targets): ReportDay[] {
  const sent: ReportDay = { date: day.date };
  for (const { field, read, counts } of columns) {
    const value = read(day);
    if (value === null) continue;
    sent[field] = value;
    if (!counts(day)) (sent.leftOut ??= []).push(field);
  }
  if (Object.keys(sent).length === 1) return [];
  const targets = targetsOf(day);
  if (day.derived.stressTrend !== 'unknown') sent.stressTrend = day.derived.stressTrend;
  if (targets.kcalTarget !== latest.kcalTarget || targets.proteinTarget !== latest.proteinTarget) {
    sent.targets = targets;
  }
  return [sent];
}

/** The usual is taken over as many days before the window as it has itself, and at least a baseline's. */
export const usualSpanOf = (windowDays: WindowDays): number => Math.max(BASELINE.windowDays, windowDays);

function usualOf(before: readonly ScoredDay[], columns: readonly Column[], windowDays: WindowDays) {
  const usual: NonNullable<ReportInputs['usual']> = {};
  for (const { field, read, counts } of columns.filter((column) => WITH_USUAL.includes(column.field))) {
    const sample = sampleOf(before.filter(counts).map(read).filter(isKnown));
    if (sample && sample.days >= usualSpanOf(windowDays) / 4) usual[field] = sample;
  }
  return usual;
}

/** All that a report sends: numbers by date, which of them do not count, the targets and the usual values. */
export function toReportInputs(
  days: readonly ScoredDay[],
  windowDays: WindowDays,
  lastDate: LocalDate,
): ReportInputs {
  const window = rangeEnding(lastDate, windowDays);
  const within = daysIn(days, window).filter(isKnown);
  const last = within.at(-1);
  if (!last) return { windowDays, days: [] };

  const columns = columnsOf(days, window);
  const targets = targetsOf(last);
  const before = daysIn(days, rangeEnding(addDays(window.first, -1), usualSpanOf(windowDays))).filter(
    isKnown,
  );
  return {
    windowDays,
    days: within.flatMap((day) => toReportDay(day, columns, targets)),
    targets,
    usual: usualOf(before, columns, windowDays),
  };
}
