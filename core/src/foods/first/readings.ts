import { allowedSlips, countSlips, lacksOver, lettersOf } from './typos';
import { wordIndex, type Term } from './wordIndex';
import { stem } from './words';

/** A word of the catalogue that a typed word may stand for. */
export interface Reading {
  term: Term;
  /** The typed word is all of it, not only its beginning. */
  isWhole: boolean;
  slips: number;
}

const MIN_WORD_LENGTH = 3;

function spelledReadings(typed: string): Reading[] {
  const root = stem(typed);
  // "berri" also has to find "berry".
  const opening = root.length < MIN_WORD_LENGTH ? root : root.slice(0, -1);
  const readings: Reading[] = [];
  wordIndex().terms.forEach((term) => {
    const { word } = term;
    if (word[0] !== typed[0] || !word.startsWith(opening)) return;
    const mayBePlural = typed.length >= MIN_WORD_LENGTH && word.length <= root.length + 2;
    const isWhole = word === typed || (mayBePlural && stem(word) === root);
    if (isWhole || word.startsWith(typed)) readings.push({ term, isWhole, slips: 0 });
  });
  return readings;
}

function misspelledReadings(typed: string): Reading[] {
  const max = allowedSlips(typed);
  if (max === 0) return [];
  const letters = lettersOf(typed);
  const readings: Reading[] = [];
  wordIndex().terms.forEach((term) => {
    if (term.word.length + max < typed.length || lacksOver(letters, term.letters, max)) return;
    const slips = countSlips(typed, term.word, max);
    if (!slips || slips.start === 0) return;
    const isWhole = slips.whole <= max;
    readings.push({ term, isWhole, slips: isWhole ? slips.whole : slips.start });
  });
  return readings;
}

/** A word that the catalogue knows is taken at face value: "beet" never means "beef". */
export function readingsOf(typed: string): Reading[] {
  const spelled = spelledReadings(typed);
  if (spelled.some((reading) => reading.isWhole)) return spelled;
  const misspelled = misspelledReadings(typed);
  // "tost" begins "tostadas", and is also one slip from "toast".
  return spelled.length > 0
    ? spelled.concat(misspelled.filter(({ isWhole, slips }) => isWhole && slips === 1))
    : misspelled;
}

function splitCompound(word: string): string[] {
  const { byWord } = wordIndex();
  for (let cut = MIN_WORD_LENGTH; cut <= word.length - MIN_WORD_LENGTH; cut++) {
    const [first, second] = [word.slice(0, cut), word.slice(cut)];
    if (byWord.has(first) && byWord.has(second) && spelledReadings(word).length === 0) return [first, second];
  }
  return [word];
}

/** Puts spaces where the catalogue has them: "cheese burger" is one word there, and "hotdog" two. */
export function respace(words: string[]): string[] {
  const joined: string[] = [];
  words.forEach((word) => {
    const compound = `${joined[joined.length - 1] ?? ' '}${word}`;
    if (wordIndex().byWord.has(compound)) joined[joined.length - 1] = compound;
    else joined.push(word);
  });
  return joined.flatMap(splitCompound);
}
