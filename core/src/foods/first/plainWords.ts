import { roundTo } from '../../numbers';
import { HELPINGS, MEASURES, PIECES, SPELLED_NUMBERS, WEIGHTS } from './vocabulary';

type Rewrite = [pattern: RegExp, replacement: (...groups: string[]) => string];

const anyOf = (words: string[]) => `(?:${words.join('|')})`;

const NUMBER = String.raw`(?<![\d.,/])(\d+(?:[.,]\d+)?)`;
const spelled = (from: number, to: number) =>
  anyOf([...SPELLED_NUMBERS].flatMap(([word, value]) => (value >= from && value <= to ? word : [])));
const TENS_ON = `${spelled(20, 90)}(?:[ -]${spelled(1, 9)})?`;
const UNDER_100 = `(?:${TENS_ON}|${spelled(1, 19)})`;
const HUNDREDS = `(?:${spelled(1, 9)} )?hundred`;
const MEASURE = `${anyOf([...WEIGHTS.keys(), ...MEASURES.keys(), ...PIECES, ...HELPINGS])}s?`;
const WEIGHT = `(${anyOf([...WEIGHTS.keys()])})s?`;

const pattern = (source: string) => new RegExp(source, 'gu');
const numberIn = (text = '') => Number(text.replace(',', '.'));
const gramsIn = (number?: string, unit = '') => numberIn(number) * (WEIGHTS.get(unit) ?? 1);
const inGrams = (grams: number) => `${roundTo(grams, 1)} g`;

const spelledValue = (words: string) =>
  words
    .split(/[ -]/)
    .reduce(
      (value, word) => (word === 'hundred' ? (value || 1) * 100 : value + (SPELLED_NUMBERS.get(word) ?? 0)),
      0,
    );

/** In order. Each turns one way of speaking into the few forms that the parser knows. */
const REWRITES: Rewrite[] = [
  [/['’]|\b\p{L}+[- ]free\b/gu, () => ''],
  [/⁄/g, () => '/'],
  [/×/g, () => ' x '],
  [/\bw\/o\b/g, () => 'without'],
  [/\bfl(?:uid|\.)? ?(?:oz|ounce)/g, () => 'floz'],
  // A time of day is no count.
  [/\bat \d[\d:.-]*|\b\d\d?:\d\d\b|\b\d\d? ?[ap]m\b/g, () => 'at noon'],

  [
    pattern(String.raw`\b(?:${HUNDREDS}(?:(?: and)? ${UNDER_100})?|${TENS_ON})\b`),
    (words) => String(spelledValue(words)),
  ],
  [
    pattern(String.raw`\b(?:(\d+|one|two|three)|an?)( ${MEASURE})? and a half\b`),
    (_, count = '1', unit = '') => `${count} 1/2${unit}`,
  ],
  // Nobody weighs food to the milligram, so "1.200 g" holds a thousands mark. "1,200 kg" does not.
  [/(?<![\d.,])([1-9]\d?)[.,](\d{3})(?= ?(?:g|gr|gm|gram|gramme|ml)s?\b)/g, (_, high, low) => high + low],
  [
    pattern(String.raw`${NUMBER} ?(?:-|–|to|or) ?(\d+(?:[.,]\d+)?)(?![\d/])`),
    (range, from, to) =>
      numberIn(from) < numberIn(to) ? String(roundTo((numberIn(from) + numberIn(to)) / 2, 2)) : range,
  ],
  [
    pattern(String.raw`${NUMBER} ?(lb|pound|kg|kilo)s? ${NUMBER} ?(oz|ounce|g|gram)s?\b`),
    (_, large, largeUnit, small, smallUnit) => inGrams(gramsIn(large, largeUnit) + gramsIn(small, smallUnit)),
  ],
  [
    pattern(String.raw`${NUMBER} ?x ?${NUMBER} ?${WEIGHT}\b`),
    (_, count, each, unit) => inGrams(numberIn(count) * gramsIn(each, unit)),
  ],

  // A label's figures are not amounts eaten.
  [/(?:\bper|\/) ?100 ?(?:g|ml)\b|\d[\d.,]* ?k?cal(?:orie)?s?\b/g, () => ''],

  // These sound like "none of it", but are not.
  [/\bleft[ -]over|\b(?:no|not) (?:more|less) than\b|\b(?:no idea|not sure)\b/g, () => ''],
  [
    /\b(?:(?:did ?no?t|could ?no?t) (?:finish|eat all)|not (?:much|many|all)|left (?:some|a bit|a little|a few))\b/g,
    () => 'little',
  ],
  [/\bleft most\b/g, () => 'quarter'],
  [/\b(?:instead of|rather than|(?:everything|all) but)\b/g, () => 'not'],
];

/** A note in lower case, with each amount as one plain number. */
export const plainWords = (note: string): string =>
  REWRITES.reduce(
    (text, [from, to]) => text.replace(from, to),
    note
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .normalize('NFKC')
      .toLowerCase(),
  );
