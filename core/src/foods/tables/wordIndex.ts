import { mean } from '../../numbers';
import { lettersOf } from '../words/typos';
import { ROLE, type Label } from './labels';
import { lowerBound, numberAt, openList, packList, packNumbers, unpackNumbers } from './packing';

/** Weights and costs are stored as whole steps. */
const STEP = 0.25;
const COST_STEP = 0.01;
const MAX_WEIGHT_STEPS = 15;

/** A posting is one number: the label, the word's role in it, and the word's weight. */
export const POSTING = { labelShift: 6, roleShift: 4, roleMask: 3, weightMask: 15, weightStep: STEP };

const stepsOf = (weight: number) => Math.min(MAX_WEIGHT_STEPS, Math.round(weight / STEP));

/** `spellings` are further words that lead to a term, so that half of one or a typo of one does too. */
export function writeIndex(
  labels: readonly Label[],
  spellings: ReadonlyMap<string, string> = new Map(),
): string {
  const postings = new Map<string, number[]>();
  labels.forEach(({ words }, label) =>
    words.forEach(({ term, role, weight }) => {
      const list = postings.get(term) ?? [];
      list.push((label << POSTING.labelShift) | (role << POSTING.roleShift) | stepsOf(weight));
      postings.set(term, list);
    }),
  );
  spellings.forEach((term, spelling) =>
    postings.set(spelling, postings.get(spelling) ?? postings.get(term) ?? []),
  );
  const terms = Array.from(postings.keys())
    .filter((term) => postings.get(term)?.length)
    .sort();
  const roles = (term: string) =>
    (postings.get(term) ?? []).map((p) => (p >> POSTING.roleShift) & POSTING.roleMask);
  const namingShare = (term: string) =>
    mean(roles(term).flatMap((role) => (role === ROLE.extra ? [] : Number(role >= ROLE.naming)))) ?? 0.5;
  const costOf = ({ prior, words }: Label) =>
    words.reduce((cost, { weight }) => cost + stepsOf(weight) * STEP, prior) / COST_STEP;
  return packList([
    packList(terms),
    packList(terms.map((term) => packNumbers(postings.get(term) ?? []))),
    packNumbers(terms.map((term) => Math.round(100 * namingShare(term)))),
    packNumbers(labels.map(({ row }) => row)),
    packNumbers(labels.map((label) => Math.round(costOf(label)))),
    packNumbers(labels.map(({ prior }) => Math.round(prior / COST_STEP))),
  ]);
}

export interface Spelling {
  id: number;
  term: string;
  letters: number;
}

/** An inverted index of labels. Terms go by their place in the sorted vocabulary. */
export interface WordIndex {
  labelCount: number;
  idOf(term: string): number | null;
  /** The terms that begin so, as a range of IDs. */
  startingWith(prefix: string): { from: number; to: number };
  spellingsUnder(letter: string): Spelling[];
  /** Those of the labels before `labelLimit`. */
  postingsOf(id: number, labelLimit?: number): Int32Array;
  /** Labels are stored likeliest first, so this tells how ordinary a term is. */
  firstLabelOf(id: number): number;
  /** Of the labels that hold a term, the share in which it names the food. */
  namingShareOf(id: number): number;
  rowOf(label: number): number;
  /** What a label costs when none of its words is said. */
  costOf(label: number): number;
  /** The part of that which is its food's rarity. */
  priorOf(label: number): number;
}

export function openIndex(text: string, start = 0): WordIndex {
  const parts = openList(text, start);
  const terms = openList(text, parts.startOf(0));
  const lists = openList(text, parts.startOf(1));
  const shares = parts.startOf(2);
  const rows = parts.startOf(3);
  const costs = parts.startOf(4);
  const decoded = new Map<number, Int32Array>();
  const spellings = new Map<string, Spelling[]>();
  const find = (term: string) => lowerBound(terms.length, terms.at, term);
  const startingWith = (prefix: string) => ({ from: find(prefix), to: find(`${prefix}\uffff`) });
  return {
    labelCount: (costs - rows - 1) / packNumbers([0]).length,
    idOf(term) {
      const id = find(term);
      return id < terms.length && terms.at(id) === term ? id : null;
    },
    startingWith,
    spellingsUnder(letter) {
      const known = spellings.get(letter);
      if (known) return known;
      const { from, to } = startingWith(letter);
      const found = text
        .slice(terms.startOf(from), terms.startOf(to))
        .split('\n')
        .slice(0, to - from)
        .map((term, at) => ({ id: from + at, term, letters: lettersOf(term) }));
      spellings.set(letter, found);
      return found;
    },
    postingsOf(id, labelLimit) {
      if (labelLimit !== undefined) return unpackNumbers(lists.at(id), labelLimit << POSTING.labelShift);
      const postings = decoded.get(id) ?? unpackNumbers(lists.at(id));
      decoded.set(id, postings);
      return postings;
    },
    firstLabelOf: (id) => numberAt(text, 0, lists.startOf(id)) >> POSTING.labelShift,
    namingShareOf: (id) => numberAt(text, id, shares) / 100,
    rowOf: (label) => numberAt(text, label, rows),
    priorOf: (label) => numberAt(text, label, parts.startOf(5)) * COST_STEP,
    costOf: (label) => numberAt(text, label, costs) * COST_STEP,
  };
}
