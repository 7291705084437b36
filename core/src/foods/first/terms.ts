import { FOODS, stemsOf, type Food } from './old';
import { plainWords } from './plainWords';
import { FRACTIONS, JOINS } from './vocabulary';

const MAX_WORDS_IN_NAME = 5;
const TOKEN = /\d+\/\d+|\d+(?:[.,]\d+)?|(?<![\p{L}\d])\.\d+|\p{L}+|[%&+,;.!?()\n]/gu;
const MAX_DENOMINATOR = 10;

/** A word, a number or the name of a catalogue food. */
export interface Term {
  text: string;
  value?: number;
  food?: Food;
}

// Names come last, so that they win over another food's alias.
const FOOD_BY_STEMS = new Map([
  ...FOODS.flatMap((food) => food.aliases.map((alias) => [stemsOf(alias).join(), food] as const)).reverse(),
  ...FOODS.map((food) => [stemsOf(food.name).join(), food] as const),
]);

function valueOf(token: string): number {
  const [top = '', bottom = '1'] = token.split('/');
  // "80/20" is a kind of mince, and "12/25" a date.
  return Number(bottom) > MAX_DENOMINATOR ? NaN : Number(top.replace(',', '.')) / Number(bottom);
}

function foodNamed(tokens: readonly string[]): Food | undefined {
  const hasLooseEnd = [tokens[0], tokens.at(-1)].some((token = '') => stemsOf(token).length === 0);
  const isBroken = tokens.some((token) => JOINS.has(token) && !['and', '&', 'with'].includes(token));
  return hasLooseEnd || isBroken ? undefined : FOOD_BY_STEMS.get(stemsOf(tokens.join(' ')).join());
}

/** Splits a note, taking the longest food name at each place, so that "fish and chips" stays whole. */
export function termsOf(note: string): Term[] {
  const tokens = plainWords(note).match(TOKEN) ?? [];
  const terms: Term[] = [];
  while (tokens.length > 0) {
    let length = Math.min(MAX_WORDS_IN_NAME, tokens.length);
    while (length > 1 && !foodNamed(tokens.slice(0, length))) length--;
    const taken = tokens.splice(0, length);
    const text = taken.join(' ');
    const food = FRACTIONS.has(text) ? undefined : foodNamed(taken);
    if (food) terms.push({ text, food });
    else terms.push(/\d/.test(text) ? { text, value: valueOf(text) } : { text });
  }
  return terms;
}
