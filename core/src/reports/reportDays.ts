import { reportDaySchema, type ReportDay } from '../contract';
import { rarerHrvTiming } from '../days';
import type { DailyMetrics } from '../model';
import { isKnown, roundTo } from '../numbers';
import type { LocalDate } from '../time';

export const MIN_REPORT_DAYS = 3;

const numbersSchema = reportDaySchema.omit({ date: true });
const FIELDS = numbersSchema.keyof().options;
export type ReportField = (typeof FIELDS)[number];

const RUNNING_TOTALS: readonly ReportField[] = ['steps', 'activeKcal', 'dietKcal', 'protein', 'carbs', 'fat'];

/** Zero workout minutes is what every empty day holds, so it is not data. */
export const hasData = (day: ReportDay): boolean =>
  FIELDS.some((field) => (field === 'workoutMinutes' ? Boolean(day[field]) : isKnown(day[field])));

export const hasEnoughDays = (days: readonly ReportDay[]): boolean =>
  days.filter(hasData).length >= MIN_REPORT_DAYS;

function toReportDay(day: DailyMetrics, leftOut: readonly ReportField[]): ReportDay {
  const reportDay: ReportDay = { date: day.date };
  for (const field of FIELDS) {
    const { data } = numbersSchema.shape[field].safeParse(day[field]);
    reportDay[field] = isKnown(data) && !leftOut.includes(field) ? roundTo(data, 3) : null;
  }
  return reportDay;
}

/**
 * All that a report sends: the dates that have data, with their numbers. A value outside the contract's range
 * becomes null. So do values that would skew an average (today's running totals, a partly tracked night, and HRV
 * read at the less usual time of day), unless they are all that a field has, or the report needs them to
 * reach its minimum of days.
 */
export function toReportDays(days: readonly DailyMetrics[], today?: LocalDate): ReportDay[] {
  const rarer = rarerHrvTiming(days.map((day) => day.hrvTiming));
  const skewing = (day: DailyMetrics): ReportField[] => [
    ...(day.date === today ? RUNNING_TOTALS : []),
    ...(day.hrvTiming === rarer ? (['hrvMs'] as const) : []),
    ...(day.isNightIncomplete ? (['sleepMinutes', 'deepMinutes'] as const) : []),
  ];
  // Without its only values, a report would say that no food was logged or no sleep recorded.
  const hasSoundValue = (field: ReportField) =>
    days.some((day) => isKnown(day[field]) && !skewing(day).includes(field));
  const comparable = days.map((day) => toReportDay(day, skewing(day).filter(hasSoundValue)));
  return (hasEnoughDays(comparable) ? comparable : days.map((day) => toReportDay(day, []))).filter(hasData);
}
