import { REPORT_SECTION_TITLES, type SectionTitle, type WindowDays } from '../model';
import { caveatOf } from './caveats';
import type { ReportFacts } from './facts';

import { rankFindings, type Finding } from './findings';
import { level, levelAndCalm, range, stressTrend, workouts } from './levels';
import type { Measure } from './measures';
import { about, type Statement } from './statements';

/** A paragraph, which a model words at one go. */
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
}

type Paragraphs = Record<SectionTitle, Statement[][]>;

const MAX_LEADS = 3;
const MAX_QUESTIONS = 3;
const MIN_DAYS_FOR_CALM = 6;

const LAST_QUESTIONS: Record<WindowDays, string> = {
  7: 'Which day felt best, and what would you like to repeat from it?',
  30: 'Which habit from this month would you like to keep?',
  90: 'What comes easier to you now than at the start of this season?',
};

const onePerTopic = (findings: readonly Finding[]) =>
  findings.filter((finding, index) => findings.findIndex(({ topic }) => topic === finding.topic) === index);

/** Recovery and Training Load always lead where they are known, in their order of rank. */
function leadsOf({ measures }: ReportFacts, ranked: readonly Finding[]): Finding[] {
  const isPinned = ({ topic }: Finding) =>
    (topic === 'recovery' || topic === 'loadRatio') && topic in measures;
  const leads = onePerTopic([...ranked.filter(isPinned), ...ranked]).slice(0, MAX_LEADS);
  return ranked.filter((finding) => leads.includes(finding));
}

function nothingStoodOut({ recordedDays }: ReportFacts): Statement {
  const text =
    recordedDays < MIN_DAYS_FOR_CALM
      ? 'Nothing stands out yet. A few more days will show more.'
      : 'Nothing stood out clearly in these days.';
  return about(null, text);
}

function paragraphsOf(report: ReportFacts): Paragraphs {
  const ranked = rankFindings(report);
  const leads = leadsOf(report, ranked);
  const others = ranked.filter((finding) => !leads.includes(finding));
  const found = (topic: Measure) =>
    others.flatMap((finding) => (finding.topic === topic ? finding.statements : []));
  const inDepth = (measure: Measure) => {
    const [findings, extremes] = [found(measure), range(report, measure)];
    // The findings on steps and sleep name single days, which the extremes then round off.
    const details =
      measure === 'steps' || measure === 'sleepMinutes' ? [findings, extremes] : [extremes, findings];
    return [...levelAndCalm(report, measure), ...details.flat()];
  };
  const inBrief = (...measures: Measure[]) =>
    measures.flatMap((measure) => [...level(report, measure), ...found(measure)]);

  return {
    Summary: leads.length > 0 ? leads.map(({ statements }) => statements) : [[nothingStoodOut(report)]],
    Activity: [
      inDepth('steps'),
      [...workouts(report), ...found('workoutMinutes'), ...found('loadRatio')],
      inBrief('activeKcal', 'activityScore'),
    ],
    Heart: [
      inDepth('restingHr'),
      inDepth('hrvMs'),
      [...stressTrend(report), ...inBrief('vo2max', 'heartScore')],
    ],
    Sleep: [inDepth('sleepMinutes'), inBrief('sleepEfficiency', 'deepMinutes', 'sleepScore')],
    Nutrition: [inDepth('dietKcal'), inBrief('protein', 'carbs', 'fat', 'nutritionScore')],
    'Suggestions for reflection': [
      ...onePerTopic([...leads, ...others]).map(({ question }) => [question]),
      [about(null, LAST_QUESTIONS[report.windowDays])],
    ].slice(0, MAX_QUESTIONS),
  };
}

/** Drops each optional statement that would give a figure a second time. */
function withoutRepeats(paragraphs: Paragraphs): Set<Statement> {
  const statements = Object.values(paragraphs).flat(2);
  const keysOf = ({ measure, quotes = [] }: Statement) => quotes.map((figure) => `${measure} ${figure}`);
  const kept = new Set(statements.filter(({ isOptional }) => !isOptional));
  const said = new Set([...kept].flatMap(keysOf));
  for (const statement of statements) {
    const keys = keysOf(statement);
    if (keys.some((key) => said.has(key))) continue;
    kept.add(statement);
    for (const key of keys) said.add(key);
  }
  return kept;
}

export const joinParagraphs = (...paragraphs: string[]): string => paragraphs.filter(Boolean).join('\n\n');

export function sectionFacts(report: ReportFacts): SectionFacts[] {
  const paragraphs = paragraphsOf(report);
  const kept = withoutRepeats(paragraphs);
  return REPORT_SECTION_TITLES.map((title) => {
    const kind = title === 'Suggestions for reflection' ? 'reflection' : 'description';
    const passages = paragraphs[title]
      .map((statements): Passage => ({ kind, statements: statements.filter((one) => kept.has(one)) }))
      .filter(({ statements }) => statements.length > 0);
    return { title, passages, caveat: caveatOf(report, title) };
  });
}
