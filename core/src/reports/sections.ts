import { REPORT_SECTION_TITLES } from '../model';
import type { ReportFacts } from './facts';
import { ALL_MEASURES, MEASURES, type Measure } from './measures';
import { reflections } from './reflections';
import {
  change,
  changedMeasures,
  level,
  levelAndCalm,
  range,
  remark,
  textOf,
  type Statement,
} from './statements';

export type SectionTitle = (typeof REPORT_SECTION_TITLES)[number];

/** What a model words at one go. */
export interface Passage {
  kind: 'description' | 'reflection';
  statements: Statement[];
}

export interface SectionFacts {
  title: SectionTitle;
  /** Empty where there is no data to speak of. */
  passages: Passage[];
  /** What is missing, and other cautions. It follows the section whoever wrote it, so no model can drop it. */
  caveat: string;
  /** The statements in fixed sentences. */
  text: string;
}

interface Draft {
  paragraphs: Statement[][];
  caveats: (string | false)[];
}

const HEADLINES: readonly Measure[] = ['steps', 'sleepMinutes', 'restingHr', 'dietKcal'];
const MAX_SUMMARY_CHANGES = 2;
const WELL_COVERED = 0.75;

const has = ({ measures }: ReportFacts, ...among: Measure[]) => among.some((measure) => measure in measures);

const inDepth = (report: ReportFacts, measure: Measure) =>
  [levelAndCalm, range, change].flatMap((tell) => tell(report, measure));

const inBrief = (report: ReportFacts, ...measures: Measure[]) =>
  measures.flatMap((measure) => [...level(report, measure), ...change(report, measure)]);

/** Names the measures whose averages rest on clearly fewer days than the report does. */
const gapsIn = ({ measures, recordedDays, windowDays }: ReportFacts, ...among: Measure[]) =>
  among.map((measure) => {
    const count = measures[measure]?.count ?? 0;
    const isSparse = count > 1 && count < recordedDays * WELL_COVERED;
    return isSparse && `Your ${MEASURES[measure].name} is known for only ${count} of the ${windowDays} days.`;
  });

function summary(report: ReportFacts): Draft {
  const { recordedDays, windowDays } = report;
  const headlines = has(report, ...HEADLINES) ? HEADLINES : ALL_MEASURES;
  const changes = changedMeasures(report, ALL_MEASURES).slice(0, MAX_SUMMARY_CHANGES);
  const canCompare = Object.values(report.measures).some(({ trend }) => trend);
  const noChange: Statement = {
    ...remark('There was no clear change from the earlier days to the later ones.'),
    direction: 'steady',
  };
  return {
    paragraphs: [
      headlines.flatMap((measure) => level(report, measure)),
      changes.length === 0 && canCompare ? [noChange] : changes.flatMap((measure) => change(report, measure)),
    ],
    caveats: [
      recordedDays < windowDays && `This report rests on ${recordedDays} of the window's ${windowDays} days.`,
      ...gapsIn(report, ...HEADLINES),
      !canCompare && 'There are too few readings yet to tell whether anything is changing.',
    ],
  };
}

const activity = (report: ReportFacts): Draft => ({
  paragraphs: [inDepth(report, 'steps'), inBrief(report, 'activeKcal', 'workoutMinutes')],
  caveats: [
    ...gapsIn(report, 'steps', 'activeKcal'),
    !has(report, 'steps') && 'No steps were recorded in this window.',
    !has(report, 'workoutMinutes') && 'No workouts were recorded.',
  ],
});

function heart(report: ReportFacts): Draft {
  const [hasRate, hasHrv] = [has(report, 'restingHr'), has(report, 'hrvMs')];
  return {
    paragraphs: [inDepth(report, 'restingHr'), inDepth(report, 'hrvMs'), inBrief(report, 'vo2max')],
    caveats: [
      ...gapsIn(report, 'restingHr', 'hrvMs'),
      !hasRate &&
        !hasHrv &&
        'No resting heart rate or heart rate variability was recorded. Both come from a watch.',
      !hasRate && hasHrv && 'No resting heart rate was recorded.',
      hasRate && !hasHrv && 'No heart rate variability was recorded.',
    ],
  };
}

const sleep = (report: ReportFacts): Draft => ({
  paragraphs: [inDepth(report, 'sleepMinutes'), inBrief(report, 'sleepEfficiency', 'deepMinutes')],
  caveats: [
    ...gapsIn(report, 'sleepMinutes'),
    !has(report, 'sleepMinutes') && 'No time asleep was recorded. A watch worn overnight records it.',
  ],
});

const nutrition = (report: ReportFacts): Draft => ({
  paragraphs: [inDepth(report, 'dietKcal'), inBrief(report, 'protein', 'carbs', 'fat')],
  caveats: [
    ...gapsIn(report, 'dietKcal'),
    has(report, 'dietKcal', 'protein', 'carbs', 'fat')
      ? 'Only logged food counts, so a day with a meal left out reads low.'
      : 'No food was logged in this window.',
  ],
});

const DRAFTS: Record<SectionTitle, (report: ReportFacts) => Draft> = {
  Summary: summary,
  Activity: activity,
  Heart: heart,
  Sleep: sleep,
  Nutrition: nutrition,
  'Suggestions for reflection': (report) => ({
    paragraphs: reflections(report).map((one) => [one]),
    caveats: [],
  }),
};

/** Reflections are worded one by one, since a small model pairs a question with the wrong fact otherwise. */
function passagesOf(title: SectionTitle, statements: Statement[]): Passage[] {
  if (title === 'Suggestions for reflection')
    return statements.map((one) => ({ kind: 'reflection', statements: [one] }));
  return statements.length > 0 ? [{ kind: 'description', statements }] : [];
}

export const joinParagraphs = (...paragraphs: string[]): string => paragraphs.filter(Boolean).join('\n\n');

export const sectionFacts = (report: ReportFacts): SectionFacts[] =>
  REPORT_SECTION_TITLES.map((title) => {
    const { paragraphs, caveats } = DRAFTS[title](report);
    return {
      title,
      passages: passagesOf(title, paragraphs.flat()),
      caveat: caveats.filter(Boolean).join(' '),
      text: joinParagraphs(...paragraphs.map(textOf)),
    };
  });
