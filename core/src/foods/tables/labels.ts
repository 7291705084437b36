import { COOKED, COOKING } from '../words/states';
import { ATTACHING, NEGATIONS, isTelling, negated, nounOf, wordsOf, type Word } from '../words/words';

/** What a word does in a label. An extra is not in the name, but is true of the food. */
export const ROLE = { extra: 0, detail: 1, naming: 2, noun: 3 } as const;
export type Role = (typeof ROLE)[keyof typeof ROLE];

export interface LabelWord {
  term: string;
  role: Role;
  /** What it costs the label when the user leaves this word out. */
  weight: number;
}

/** One way to name a food: its name, an alias or a brand. */
export interface Label {
  row: number;
  /** Lower for a food that is eaten more often. */
  prior: number;
  words: LabelWord[];
}

export const WEIGHT = { noun: 3, paired: 3.75, naming: 2.5, without: 0.25 };

/** The terms of some words, with those after "no" or "without" marked as absent. */
export function termsOf(words: readonly Word[]): { word: Word; term: string }[] {
  let isNegated = false;
  return words.flatMap((word) => {
    if (NEGATIONS.has(word.term)) isNegated = true;
    else if (ATTACHING.has(word.term) || /^[,()]$/.test(word.term)) isNegated = false;
    return isTelling(word) ? [{ word, term: isNegated ? negated(word.term) : word.term }] : [];
  });
}

export const extra = (term: string): LabelWord => ({ term, role: ROLE.extra, weight: 0 });

/** Each term once, in its first role, and "cooked" for any way of cooking. */
export function distinct(words: readonly LabelWord[]): LabelWord[] {
  const isCooked = words.some(({ term, role }) => role !== ROLE.extra && COOKING.has(term));
  const cooked: LabelWord[] = isCooked ? [{ term: COOKED, role: ROLE.detail, weight: 0 }] : [];
  const all = words.concat(cooked).sort((a, b) => b.role - a.role);
  return all.filter(({ term }, at) => all.findIndex((other) => other.term === term) === at);
}

/** The words of a name as people say it, of which each counts: "Grilled cheese sandwich". */
export function spokenWords(name: string): LabelWord[] {
  const words = wordsOf(name);
  const noun = nounOf(words);
  // "Red beans and rice" is far from "red rice".
  const isPair = (word: Word) => words[words.indexOf(word) + 1]?.term === 'and';
  return termsOf(words).map(({ word, term }) =>
    word === noun
      ? { term, role: ROLE.noun, weight: WEIGHT.noun }
      : { term, role: ROLE.naming, weight: isPair(word) ? WEIGHT.paired : WEIGHT.naming },
  );
}
