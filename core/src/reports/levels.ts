import { sum } from '../numbers';
import { changeFromUsual, trendOf } from './differences';
import { valuesOf, type MeasureFacts, type ReportFacts } from './facts';
import { MEASURES, counted, type Measure } from './measures';
import { about, dayName, optionalExtreme, quoting, type Statement } from './statements';

const AVERAGES: Partial<Record<Measure, (amount: string) => string>> = {
  steps: (amount) => `You averaged ${amount} a day`,
  activeKcal: (amount) => `Active energy averaged ${amount} a day`,
  sleepMinutes: (amount) => `You slept an average of ${amount} a night`,
  sleepEfficiency: (amount) => `You were asleep for ${amount} of your time in bed`,
  deepMinutes: (amount) => `Deep sleep made up about ${amount} a night`,
  dietKcal: (amount) => `The food you logged averaged ${amount} a day`,
  protein: (amount) => `Protein came to ${amount} a day`,
  carbs: (amount) => `Carbohydrate averaged ${amount}`,
  fat: (amount) => `Fat averaged ${amount}`,
};

function levelText(measure: Measure, { readings, average, latest }: MeasureFacts): string {
  const { name, show } = MEASURES[measure];
  if (measure === 'vo2max') return `Your latest ${name} reading was ${show(latest.value)}`;
  if (readings.length === 1) return `Your ${name} was ${show(latest.value)} on ${dayName(latest.date)}`;
  return AVERAGES[measure]?.(show(average)) ?? `Your ${name} averaged ${show(average)}`;
}

/** Gives statements about a measure, or none where the facts do not support them. */
type Teller = (report: ReportFacts, measure: Measure) => Statement[];

export const level: Teller = ({ measures }, measure) => {
  const facts = measures[measure];
  if (!facts) return [];
  return [quoting(about(measure, `${levelText(measure, facts)}.`), MEASURES[measure].show(facts.average))];
};

/** Also says so where the measure is as usual or, without a usual, did not clearly change. */
export const levelAndCalm: Teller = (report, measure) => {
  const facts = report.measures[measure];
  if (!facts) return [];
  const fromUsual = changeFromUsual(measure, facts);
  const isCalm = fromUsual
    ? fromUsual.amount < MEASURES[measure].noticeable
    : trendOf(measure, facts)?.direction === 'steady';
  if (!isCalm) return level(report, measure);
  const calm = fromUsual ? 'close to your usual' : 'with no clear change along the way';
  const text = `${levelText(measure, facts)}, ${calm}.`;
  return level(report, measure).map((statement) => ({ ...statement, text, direction: 'steady' }));
};

export const range: Teller = ({ measures }, measure) => {
  const facts = measures[measure];
  if (!facts) return [];
  const { show } = MEASURES[measure];
  const [low, high] = [show(facts.lowest.value), show(facts.highest.value)];
  if (low === high) return [];
  const tell = (text: string, ...quotes: string[]) => optionalExtreme(measure, text, ...quotes);
  if (measure === 'steps')
    return [tell(`You walked the least on ${dayName(facts.lowest.date)}, with ${low}.`, low)];
  if (measure !== 'sleepMinutes') return [tell(`It ranged from ${low} to ${high}.`, low, high)];
  return [
    tell(`The shortest night lasted ${low}.`, low),
    tell(`Your longest night, ${high}, ended on ${dayName(facts.highest.date)}.`, high),
  ];
};

export function workouts({ measures }: ReportFacts): Statement[] {
  const minutes = valuesOf(measures.workoutMinutes?.readings ?? []).filter((value) => value > 0);
  if (minutes.length === 0) return [];
  const total = `${MEASURES.workoutMinutes.show(sum(minutes))}${minutes.length > 1 ? ' in all' : ''}`;
  return [about('workoutMinutes', `You worked out on ${counted(minutes.length, 'day')}, for ${total}.`)];
}

const STRESS_DIRECTIONS = { rising: 'up', falling: 'down', steady: 'steady' } as const;

export function stressTrend({ days }: ReportFacts): Statement[] {
  const known = days.flatMap(({ date, stressTrend: trend }) =>
    trend && trend !== 'unknown' ? [{ date, trend }] : [],
  );
  return known.slice(-1).map(({ date, trend }) => ({
    measure: 'stressIndex',
    direction: STRESS_DIRECTIONS[trend],
    text: `Stress Trend was ${trend} on ${dayName(date)}${trend === 'steady' ? '' : ', though it swings even in quiet spells'}.`,
  }));
}
