import { roundTo } from '../numbers';

export interface Figure {
  value: number;
  /** Null where the text gives none that is known. */
  unit: string | null;
}

const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
/** "One" is a number only before a unit, since it is also a pronoun. */
const SPELLED_NUMBER = new RegExp(
  `\\b(?!one\\b(?! (?:day|night|hour|minute)s?\\b))(?:${NUMBER_WORDS.join('|')})\\b`,
  'gi',
);
/** Amounts that no fact is ever stated in. */
const LOOSE_AMOUNT =
  /\b(?:\w{3,5}ty(?:-\w+)?(?= (?:days|nights|minutes|percent|beats|grams))|hundreds?|thousands?|millions?|dozen|twice|(?:doubl|tripl|halv)\w+|a half)\b/i;

const UNITS: Record<string, RegExp> = {
  hour: /^(?:hours?|hrs?|h)$/,
  minute: /^(?:minutes?|mins?)$/,
  day: /^(?:days?|nights?)$/,
  step: /^steps?$/,
  kcal: /^(?:kcals?|(?:kilo)?calories)$/,
  bpm: /^(?:bpm|beats)$/,
  ms: /^(?:ms|milliseconds)$/,
  gram: /^(?:g|grams?)$/,
  percent: /^(?:%|percent)$/,
  foreign: /^(?:kg|lbs?|pounds|km|miles?|kilomet\w+|met(?:er|re)s|weeks?|months?|years?|seconds|mg|k)$/,
};

export const MONTH = 'January|February|March|April|May|June|July|August|September|October|November|December';
const DATE = new RegExp(
  `\\b(?:\\d\\d?(?:st|nd|rd|th)? (?:of )?(?:${MONTH})|(?:${MONTH}) \\d\\d?(?:st|nd|rd|th)?)\\b`,
  'g',
);

/** Each as "3 March", however it was written. */
export const datesNamedIn = (text: string): string[] =>
  (text.match(DATE) ?? []).map((date) => `${/\d+/.exec(date)} ${new RegExp(MONTH).exec(date)}`);

const FIGURE = /(\d+(?:,\d{3})*(?:\.\d+)?)[ -]?(%|[a-z]+)?(?:,? (?:and )?(\d+) ?min)?/gi;

/** The numbers in a text, in order and without dates. Times come in minutes, so "7 hours 30 minutes" equals "7.5 hours". */
export function figuresIn(text: string): Figure[] {
  const inDigits = text
    .replace(DATE, '')
    .replace(/vo2/gi, 'VO')
    .replace(SPELLED_NUMBER, (word) => String(NUMBER_WORDS.indexOf(word.toLowerCase())));
  const figures = [...inDigits.matchAll(FIGURE)].flatMap(([, digits = '', word = '', minutes]): Figure[] => {
    const value = Number(digits.replace(/,/g, ''));
    const unit = Object.keys(UNITS).find((name) => UNITS[name]?.test(word.toLowerCase())) ?? null;
    if (unit === 'hour') return [{ value: roundTo(value * 60 + Number(minutes ?? 0), 2), unit: 'minute' }];
    return [{ value, unit }, ...(minutes ? [{ value: Number(minutes), unit: 'minute' }] : [])];
  });
  return LOOSE_AMOUNT.test(text) ? [...figures, { value: NaN, unit: null }] : figures;
}

export const isSameFigure = (quoted: Figure, fact: Figure): boolean =>
  quoted.value === fact.value && (quoted.unit === null || quoted.unit === fact.unit);
