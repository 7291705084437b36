import { fold, stem, stemSet } from './stem';
import { SYNONYMS_AND_WORDING } from './synonyms';

/** A word, a number or a mark of a text. */
export interface Word {
  /** The form under which words are compared: stemmed, and the same for synonyms. */
  term: string;
  /** As typed, in lower case and without accents. */
  text: string;
  start: number;
  end: number;
}

const LETTER = 'a-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff';
const TOKEN = new RegExp(
  [
    'w/o\\b',
    '\\d+(?:[.,]\\d+)? ?(?:%|per ?cent\\b)',
    '\\d+(?:[/:]\\d+)+',
    '\\d+(?:[.,]\\d+)*',
    `(?<![${LETTER}\\d.])\\.\\d+`,
    `[${LETTER}]+(?:['’][a-z]+)*`,
    '(?<=\\d ?)[-–](?= ?\\d)',
    '(?<=\\d)["”]',
    // An emoji is a word that no food holds.
    '[\\ud83c-\\ud83e][\\udc00-\\udfff]',
    '[&+,;.!?()\\n]',
  ].join('|'),
  'gi',
);
const MAX_PHRASE_WORDS = 3;

const stemsIn = (phrase: string) => phrase.split(' ').map(stem);

const REPLACEMENTS = new Map<string, string[]>();
const PHRASE_STARTS = new Set<string>();
SYNONYMS_AND_WORDING.forEach((table) =>
  Object.keys(table).forEach((canonical) => {
    const terms = stemsIn(canonical);
    table[canonical]?.split(',').forEach((phrase) => {
      const stems = stemsIn(phrase);
      REPLACEMENTS.set(stems.join(' '), terms);
      PHRASE_STARTS.add(stems[0] ?? '');
    });
  }),
);

/** One form for full-width digits, "½", "×" and lists. A word's `start` and `end` count in this text. */
export const normalised = (text: string): string =>
  text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/×/g, 'x')
    // A list's numbers count nothing, and its dashes part foods.
    .replace(/^ *\d+[.)] /gm, '')
    .replace(/([a-z]) [-–/|] /gi, '$1, ');

function tokensOf(text: string): Word[] {
  const tokens: Word[] = [];
  TOKEN.lastIndex = 0;
  for (let found = TOKEN.exec(text); found; found = TOKEN.exec(text)) {
    const folded = fold(found[0]);
    const term = /^\d/.test(folded) ? folded.replace(/ ?(?:%|per ?cent)$/, '%') : stem(folded);
    tokens.push({ term, text: folded, start: found.index, end: TOKEN.lastIndex });
  }
  return tokens;
}

function phraseAt(
  tokens: readonly Word[],
  at: number,
): { terms: string[]; last: Word; length: number } | null {
  for (let length = MAX_PHRASE_WORDS; length > 0; length--) {
    const last = tokens[at + length - 1];
    const key = tokens.slice(at, at + length).map(({ term }) => term);
    const terms = REPLACEMENTS.get(key.join(' '));
    // "4 cheese pizzas" are four pizzas, and "3 beans" three beans.
    const isCounted =
      /^(\d|three|four|five)/.test(key[0] ?? '') && /(pizza|bean|pasta)s$/.test(last?.text ?? '');
    if (last && terms && !isCounted) return { terms, last, length };
  }
  return null;
}

export function wordsOf(text: string): Word[] {
  const tokens = tokensOf(text);
  const words: Word[] = [];
  for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
    const phrase = PHRASE_STARTS.has(token.term) ? phraseAt(tokens, at) : null;
    const { start } = token;
    if (phrase) phrase.terms.forEach((term) => words.push({ ...phrase.last, term, start }));
    else words.push(token);
    at += phrase?.length ?? 1;
  }
  return words;
}

export const textOf = (words: readonly Word[]): string => words.map(({ text }) => text).join(' ');

export const NEGATIONS = stemSet('no not without w/o except insteadof');
/** After these, the words of a name tell what comes with the food, and no longer what it is. */
export const ATTACHING = stemSet('with containing plus in on from for au al con de');
const LINKS = stemSet('a an and or of the to as at by added any other than n');

/** Whether a word helps to tell foods apart. */
export const isTelling = ({ term }: Word): boolean =>
  !LINKS.has(term) && !ATTACHING.has(term) && !NEGATIONS.has(term) && !/^[\d&+,;.!?()\n"”:/–-]*$/.test(term);

/** The term for a food's being without something, or for its having it after all. */
export const negated = (term: string): string => (term.startsWith('-') ? term.slice(1) : `-${term}`);

/** A name's telling words, in the form in which names are compared. */
export const stemsOf = (text: string): string[] =>
  wordsOf(text)
    .filter(isTelling)
    .map(({ term }) => term);

/** The word that says what a name's food is: "sandwich" in "ham sandwich with mustard". */
export function nounOf(words: readonly Word[]): Word | undefined {
  let noun: Word | undefined;
  for (const word of words) {
    if (noun && (ATTACHING.has(word.term) || NEGATIONS.has(word.term) || /^[,(]$/.test(word.term))) break;
    if (isTelling(word) && !word.term.startsWith('-')) noun = word;
  }
  return noun;
}
