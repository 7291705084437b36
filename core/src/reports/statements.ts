import type { LocalDate } from '../time';
import type { Direction, MeasureFacts, ReportFacts } from './facts';
import { MEASURES, counted, type Measure } from './measures';

/** One fact in a plain sentence. A model's text is checked against these. */
export interface Statement {
  text: string;
  /** Null where it is about the report as a whole. */
  measure: Measure | null;
  direction?: Direction;
  /** Its figures belong to single days, so they must not be passed off as averages. */
  isExtreme?: boolean;
}

export const textOf = (statements: readonly Statement[]): string =>
  statements.map(({ text }) => text).join(' ');

export const remark = (text: string): Statement => ({ text, measure: null });

export function dayName(date: LocalDate): string {
  const part = (options: Intl.DateTimeFormatOptions) =>
    new Date(date).toLocaleDateString('en-GB', { ...options, timeZone: 'UTC' });
  return `${part({ weekday: 'long' })} ${part({ day: 'numeric', month: 'long' })}`;
}

const USUAL: Partial<Record<Measure, (amount: string) => string>> = {
  steps: (amount) => `You averaged ${amount} a day`,
  activeKcal: (amount) => `Your active energy averaged ${amount} a day`,
  sleepMinutes: (amount) => `You slept an average of ${amount} a night`,
  sleepEfficiency: (amount) => `You were asleep for ${amount} of your time in bed`,
  deepMinutes: (amount) => `Deep sleep made up about ${amount} a night`,
  dietKcal: (amount) => `The food you logged averaged ${amount} a day`,
  protein: (amount) => `Protein came to ${amount} a day`,
  carbs: (amount) => `Carbohydrate averaged ${amount}`,
  fat: (amount) => `Fat averaged ${amount}`,
};

function levelText(measure: Measure, { count, total, average, latest }: MeasureFacts): string {
  const { name, show } = MEASURES[measure];
  if (measure === 'workoutMinutes') {
    return `You worked out on ${counted(count, 'day')}, for ${show(total)}${count > 1 ? ' in all' : ''}`;
  }
  if (count === 1) return `Your ${name} was recorded once: ${show(latest.value)} on ${dayName(latest.date)}`;
  if (measure === 'vo2max') return `Your latest ${name} reading was ${show(latest.value)}`;
  return USUAL[measure]?.(show(average)) ?? `Your ${name} averaged ${show(average)}`;
}

/** Gives one statement about a measure, or none where the facts do not support it. */
type Teller = (report: ReportFacts, measure: Measure) => Statement[];

export const level: Teller = ({ measures }, measure) => {
  const facts = measures[measure];
  return facts ? [{ measure, text: `${levelText(measure, facts)}.` }] : [];
};

/** Also says so where the measure did not clearly change. */
export const levelAndCalm: Teller = (report, measure) => {
  const facts = report.measures[measure];
  if (facts?.trend?.direction !== 'steady') return level(report, measure);
  return [
    {
      measure,
      direction: 'steady',
      text: `${levelText(measure, facts)}, with no clear change along the way.`,
    },
  ];
};

export const range: Teller = ({ measures }, measure) => {
  const { show } = MEASURES[measure];
  const facts = measures[measure];
  if (!facts) return [];
  const [low, high] = [show(facts.lowest.value), show(facts.highest.value)];
  if (low === high) return [];

  const day = dayName(facts.highest.date);
  const texts: Partial<Record<Measure, string>> = {
    steps: `Your most active day was ${day}, with ${high}.`,
    sleepMinutes: `Your longest night, ${high}, ended on ${day}; the shortest lasted ${low}.`,
  };
  return [{ measure, isExtreme: true, text: texts[measure] ?? `It ranged from ${low} to ${high}.` }];
};

export const movedWord = (direction: Direction): string => (direction === 'up' ? 'rose' : 'fell');

/** Only a clear change is told. */
export const change: Teller = ({ measures }, measure) => {
  const trend = measures[measure]?.trend;
  if (!trend || trend.direction === 'steady') return [];
  const { name, show } = MEASURES[measure];
  const { direction, earlier, later } = trend;
  const figures = `from about ${show(earlier)} in the earlier days to ${show(later)} in the later ones`;
  return [{ measure, direction, text: `Your ${name} ${movedWord(direction)} ${figures}.` }];
};

/** The measures that clearly changed, the largest change first. */
export function changedMeasures({ measures }: ReportFacts, among: readonly Measure[]): Measure[] {
  const sizeOf = (measure: Measure) => {
    const trend = measures[measure]?.trend;
    return trend && trend.direction !== 'steady' ? trend.size : 0;
  };
  return among.filter((measure) => sizeOf(measure) > 0).sort((a, b) => sizeOf(b) - sizeOf(a));
}
