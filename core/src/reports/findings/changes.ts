import { changeFromUsual, differenceOn, isClear, trendOf, type Difference } from '../differences';
import type { MeasureFacts, Reading, ReportFacts } from '../facts';
import { ALL_MEASURES, MEASURES, type Measure } from '../measures';
import { quoting, type Statement } from '../statements';
import type { Finding } from './finding';

interface Wording {
  /** "You slept 20 minutes a night less", without the amount where there is none. */
  compared: (amount: string, isUp: boolean) => string;
  /** What to ask where it went up, and where it went down. */
  questions: [up: string, down: string];
  /** It follows the working week. */
  hasWeekends?: boolean;
}

const did =
  (verb: string, per = 'a day') =>
  (amount: string, isUp: boolean) =>
    `You ${verb} ${amount && `${amount} ${per} `}${isUp ? 'more' : 'less'}`;

const was = (measure: Measure) => (amount: string, isUp: boolean) =>
  `Your ${MEASURES[measure].name} was ${amount && `${amount} `}${isUp ? 'higher' : 'lower'}`;

const ON_FOOD = 'Did your meals change, or only your logging?';

const WORDINGS: Partial<Record<Measure, Wording>> = {
  steps: {
    compared: did('walked'),
    questions: ['What made it easier to get moving?', 'What took the place of the time on your feet?'],
    hasWeekends: true,
  },
  workoutMinutes: {
    compared: did('worked out'),
    questions: ['What made room for that?', 'Was that a planned rest, or a busy spell?'],
  },
  vo2max: {
    compared: was('vo2max'),
    questions: ['Do hills and stairs feel any different?', 'Has the way you move changed?'],
  },
  restingHr: {
    compared: was('restingHr'),
    questions: ['What else was going on in those days?', 'Does that match how rested you felt?'],
  },
  hrvMs: {
    compared: was('hrvMs'),
    questions: ['Which habits went with that?', 'Were those days especially full?'],
  },
  sleepMinutes: {
    compared: did('slept', 'a night'),
    questions: ['Did you notice a difference in your mornings?', 'What was different about those evenings?'],
    hasWeekends: true,
  },
  dietKcal: { compared: was('dietKcal'), questions: [ON_FOOD, ON_FOOD], hasWeekends: true },
  protein: { compared: was('protein'), questions: [ON_FOOD, ON_FOOD] },
};

const MAX_WEIGHT = 3;
/** A weekly rhythm is less of an event than a change. */
const WEEKEND_WEIGHT = 0.75;

function findingsOn(measure: Measure, facts: MeasureFacts, wording: Wording): Finding[] {
  const { name, show } = MEASURES[measure];
  const findingOf = ({ direction, size }: Difference, text: string, lead: string, share = 1): Finding => ({
    topic: measure,
    weight: share * Math.min(MAX_WEIGHT, size + 0.5),
    statements: [{ measure, direction, text: `${text}.` }],
    question: { measure, direction, text: `${lead}. ${wording.questions[direction === 'up' ? 0 : 1]}` },
  });
  const against = (difference: Difference, other: string, share?: number) => {
    const say = (amount: string) => `${wording.compared(amount, difference.direction === 'up')} ${other}`;
    return findingOf(difference, say(show(difference.amount)), say(''), share);
  };
  const along = (trend: Difference) => {
    const moved = `Your ${name} ${trend.direction === 'up' ? 'rose' : 'fell'}`;
    const figures = `from about ${show(trend.from)} in the earlier days to ${show(trend.to)} in the later ones`;
    const finding = findingOf(trend, `${moved} ${figures}`, `${moved} in the later days`);
    const quote = (statement: Statement) => quoting(statement, show(trend.from), show(trend.to));
    return { ...finding, statements: finding.statements.map(quote) };
  };

  const isWeekend = ({ date }: Reading) => [0, 6].includes(new Date(date).getUTCDay());
  const weekends = wording.hasWeekends ? differenceOn(measure, facts, isWeekend) : null;
  return [
    ...[changeFromUsual(measure, facts)].filter(isClear).map((change) => against(change, 'than usual')),
    ...[trendOf(measure, facts)].filter(isClear).map(along),
    ...[weekends].filter(isClear).map((gap) => against(gap, 'at weekends than on weekdays', WEEKEND_WEIGHT)),
  ];
}

/** Clear differences: from the usual, along the window, and between weekends and weekdays. */
export const changeFindings = ({ measures }: ReportFacts): Finding[] =>
  ALL_MEASURES.flatMap((measure) => {
    const [facts, wording] = [measures[measure], WORDINGS[measure]];
    return facts && wording ? findingsOn(measure, facts, wording) : [];
  });
