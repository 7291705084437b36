import type { ReportFacts } from './facts';
import { MEASURES, type Measure } from './measures';
import { changedMeasures, dayName, movedWord, range, remark, type Statement } from './statements';

const MAX_REFLECTIONS = 3;

const AFTER_CHANGE: Partial<Record<Measure, Record<'up' | 'down', string>>> = {
  steps: { up: 'What made it easier to get moving?', down: 'What took the place of the time on your feet?' },
  workoutMinutes: {
    up: 'How did you feel on the days after?',
    down: 'Was that a planned rest, or a busy spell?',
  },
  sleepMinutes: {
    up: 'Did you notice a difference in your mornings?',
    down: 'What was different about those evenings?',
  },
  restingHr: { up: 'What else was going on in those days?', down: 'Does that match how rested you felt?' },
  hrvMs: { up: 'Which habits went with the later days?', down: 'Were those days fuller than usual?' },
  dietKcal: {
    up: 'Did your meals change, or only your logging?',
    down: 'Did your meals change, or only your logging?',
  },
};

function onChange(report: ReportFacts, measure: Measure): Statement[] {
  const direction = report.measures[measure]?.trend?.direction;
  const questions = AFTER_CHANGE[measure];
  if (!questions || !direction || direction === 'steady') return [];
  const text = `Your ${MEASURES[measure].name} ${movedWord(direction)} in the later days. ${questions[direction]}`;
  return [{ measure, direction, text }];
}

function onBestDay(report: ReportFacts, measure: Measure, textFor: (day: string) => string): Statement[] {
  const best = report.measures[measure]?.highest;
  if (!best || range(report, measure).length === 0) return [];
  return [{ measure, isExtreme: true, text: textFor(dayName(best.date)) }];
}

/** Questions to think about, each tied to something in the data. They never tell the reader what to do. */
export function reflections(report: ReportFacts): Statement[] {
  const { dietKcal, workoutMinutes } = report.measures;
  const about = (measure: Measure, text: string): Statement => ({ measure, text });
  const candidates = [
    ...changedMeasures(report, [
      'sleepMinutes',
      'steps',
      'restingHr',
      'hrvMs',
      'workoutMinutes',
      'dietKcal',
    ]).flatMap((measure) => onChange(report, measure)),
    ...onBestDay(
      report,
      'sleepMinutes',
      (day) => `Your longest night ended on ${day}. What was the evening before like?`,
    ),
    ...onBestDay(
      report,
      'steps',
      (day) => `You took the most steps on ${day}. What made room for so much walking?`,
    ),
    ...(workoutMinutes ? [about('workoutMinutes', 'What did you enjoy most about working out?')] : []),
    ...(dietKcal ? [about('dietKcal', 'Which meals left you feeling satisfied for longest?')] : []),
    remark('Which day felt best, and what would you like to repeat from it?'),
  ];
  const isFirstOfItsMeasure = ({ measure }: Statement, index: number) =>
    candidates.findIndex((other) => other.measure === measure) === index;
  return candidates.filter(isFirstOfItsMeasure).slice(0, MAX_REFLECTIONS);
}
