import type { Targets } from '../../model';
import { ACTIVITY } from '../../scores';
import type { ReportFacts } from '../facts';
import { MEASURES, counted } from '../measures';
import { about, dayName, extreme, listOf, optionalExtreme, shareOf, type Statement } from '../statements';
import type { Finding } from './finding';

const KCAL_TOLERANCE = 0.1;
const MIN_DAYS = 2;

/** Each day's value as a share of the target that held on it, and the target's name. */
function againstTarget(report: ReportFacts, measure: 'dietKcal' | 'protein', key: keyof Targets) {
  const facts = report.measures[measure];
  const days = (facts?.readings ?? []).flatMap(({ date, value }) => {
    const target = report.days.find((day) => day.date === date)?.targets?.[key] ?? report.targets?.[key];
    return target ? [{ value, target }] : [];
  });
  const [first] = days;
  if (!first || facts?.isProvisional || days.length < MIN_DAYS) return null;
  const isConstant = days.every(({ target }) => target === first.target);
  return { days, name: isConstant ? `${MEASURES[measure].show(first.target)} target` : 'target' };
}

function proteinStatements(report: ReportFacts): Statement[] {
  const protein = againstTarget(report, 'protein', 'proteinTarget');
  if (!protein) return [];
  const reached = protein.days.filter(({ value, target }) => value >= target).length;
  const text =
    reached === 0
      ? `Protein stayed below your ${protein.name} each day.`
      : `Protein reached your ${protein.name} on ${counted(reached, 'day')}.`;
  return [about('protein', text)];
}

export function foodTargetFindings(report: ReportFacts): Finding[] {
  const kcal = againstTarget(report, 'dietKcal', 'kcalTarget');
  if (!kcal) return [];
  const total = kcal.days.length;
  const over = kcal.days.filter(({ value, target }) => value - target > target * KCAL_TOLERANCE).length;
  const under = kcal.days.filter(({ value, target }) => target - value > target * KCAL_TOLERANCE).length;
  const within = total - over - under;
  const side = over > under ? 'above' : 'below';
  const misses = [over > 0 && `above it on ${over}`, under > 0 && `below it on ${under}`];
  const margin = `${KCAL_TOLERANCE * 100}%`;
  const text =
    Math.max(over, under) === total
      ? `more than ${margin} ${side} your ${kcal.name} on ${shareOf(total, total, 'day')}`
      : listOf([`within ${margin} of your ${kcal.name} on ${shareOf(within, total, 'day')}`, ...misses]);
  const question =
    Math.max(over, under) > total / 2
      ? `Your logged food was mostly ${side} your target. Does the target still fit your days?`
      : 'Which meals made it easy to stay near your target?';
  return [
    {
      topic: 'dietKcal',
      weight: 0.4 + (1.2 * Math.max(within, over, under)) / report.recordedDays,
      statements: [about('dietKcal', `Your logged food was ${text}.`), ...proteinStatements(report)],
      question: about('dietKcal', question),
    },
  ];
}

/** The days at the step count that earns the Activity score's full points for steps, and the best of them. */
export function stepFindings({ measures: { steps } }: ReportFacts): Finding[] {
  const { show } = MEASURES.steps;
  if (!steps || steps.lowest.value === steps.highest.value) return [];
  const { readings, highest } = steps;
  const reached = readings.filter(({ value }) => value >= ACTIVITY.steps).length;
  const [day, most] = [dayName(highest.date), show(highest.value)];
  const goal = `You reached ${show(ACTIVITY.steps)} on ${shareOf(reached, readings.length, 'day')}.`;
  return [
    {
      topic: 'steps',
      weight: 0.4 + (0.7 * reached) / readings.length,
      statements: [
        ...(reached > 0 ? [about('steps', goal)] : []),
        optionalExtreme('steps', `You walked the most on ${day}, with ${most}.`, most),
      ],
      question: extreme('steps', `You took the most steps on ${day}. What made room for so much walking?`),
    },
  ];
}
