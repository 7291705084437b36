import type { SectionTitle } from '../model';
import type { ReportFacts } from './facts';
import { MEASURES, counted, type Measure } from './measures';

type Caveat = string | false;

const WELL_COVERED = 0.75;

const LEFT_OUT = {
  steps: { noun: 'day', reason: 'unfinished' },
  restingHr: { noun: 'resting heart rate reading', reason: 'implausible or from another tracker' },
  hrvMs: { noun: 'HRV reading', reason: 'implausible, or from another tracker or time of day' },
  sleepMinutes: { noun: 'night', reason: 'only partly tracked' },
  dietKcal: { noun: 'day', reason: 'unfinished or only partly logged' },
} satisfies Partial<Record<Measure, { noun: string; reason: string }>>;

/** What a measure's figures rest on, where that is less than the report does. */
function basisOf({ measures, recordedDays }: ReportFacts, measure: keyof typeof LEFT_OUT): Caveat[] {
  const facts = measures[measure];
  if (!facts) return [];
  const { readings, leftOutCount, isProvisional } = facts;
  const { noun, reason } = LEFT_OUT[measure];
  if (isProvisional) return [`Every ${noun} here is ${reason}, so these figures are provisional.`];
  return [
    readings.length + leftOutCount < recordedDays * WELL_COVERED &&
      `Your ${MEASURES[measure].name} is known for only ${counted(readings.length + leftOutCount, 'day')}.`,
    leftOutCount > 0 &&
      `${leftOutCount > 1 ? `${leftOutCount} ${noun}s are` : `One ${noun} is`} left out as ${reason}.`,
  ];
}

const lacks = ({ measures }: ReportFacts, ...among: Measure[]) => among.every((one) => !(one in measures));

const CAVEATS: Partial<Record<SectionTitle, (report: ReportFacts) => Caveat[]>> = {
  Summary: ({ recordedDays, windowDays }) => [
    recordedDays < windowDays && `This report rests on ${recordedDays} of the window's ${windowDays} days.`,
  ],
  Activity: (report) => [
    ...basisOf(report, 'steps'),
    lacks(report, 'steps') && 'No steps were recorded in this window.',
    !report.days.some((day) => day.workoutMinutes) && 'No workouts were recorded.',
    report.days.some((day) => day.workoutMinutes && day.leftOut?.includes('workoutMinutes')) &&
      !report.measures.workoutMinutes?.isProvisional &&
      'A workout on an unfinished day is not counted yet.',
  ],
  Heart: (report) =>
    lacks(report, 'restingHr', 'hrvMs')
      ? ['No resting heart rate or HRV was recorded. Both come from a watch.']
      : [
          ...basisOf(report, 'restingHr'),
          ...basisOf(report, 'hrvMs'),
          lacks(report, 'restingHr') && 'No resting heart rate was recorded.',
          lacks(report, 'hrvMs') && 'No HRV was recorded.',
        ],
  Sleep: (report) => [
    ...basisOf(report, 'sleepMinutes'),
    lacks(report, 'sleepMinutes') && 'No time asleep was recorded. A watch worn overnight records it.',
  ],
  Nutrition: (report) => [
    ...basisOf(report, 'dietKcal'),
    lacks(report, 'dietKcal', 'protein', 'carbs', 'fat')
      ? 'No food was logged in this window.'
      : 'Only logged food counts, so a day with a missing meal reads low.',
  ],
};

/** What is missing or left out of a section. */
export const caveatOf = (report: ReportFacts, title: SectionTitle): string =>
  (CAVEATS[title]?.(report) ?? []).filter(Boolean).join(' ');
