import type { Food } from '../food.types';
import { ROLE } from '../tables/labels';
import type { Shelf } from '../tables/shelf';
import { POSTING } from '../tables/wordIndex';
import { bitsOf, type QueryWord } from './query';
import { importanceOf, oppositesOf, readingsOf, type Reading } from './readings';

export interface Hit {
  food: Food;
  kind: string;
  /** For the words of the label that were not said, the words said that it lacks, and the food's rarity. */
  cost: number;
  /** A bit for each word of the query: those that the food accounts for, and those among them that name it. */
  found: number;
  named: number;
  /** The query holds the word that says what this food is. */
  hasNoun: boolean;
}

export interface Stock {
  shelf: Shelf;
  /** Taken off the cost of each food on it, and of some rows. */
  favour: number;
  favourByRow: ReadonlyMap<number, number>;
}

const NOUN_GAIN = 1;
const OPPOSITE_COST = 4;
/** The share of a word's importance that a food gains where only its notes hold the word. */
const EXTRA_SHARE = 0.65;

function scoreLabels(
  query: readonly QueryWord[],
  readingsByWord: Reading[][],
  nounBits: number,
  shelf: Shelf,
) {
  const { index } = shelf;
  const gains = new Float32Array(index.labelCount);
  const found = new Int32Array(index.labelCount);
  const named = new Int32Array(index.labelCount);
  const nouns = new Int32Array(index.labelCount);
  const candidates: number[] = [];
  const { labelShift, roleShift, roleMask, weightMask, weightStep } = POSTING;
  const { extra, naming, noun } = ROLE;

  readingsByWord.forEach((readings, at) => {
    const bit = 1 << at;
    const nounGain = nounBits & bit ? NOUN_GAIN : 0;
    readings.forEach(({ id, gain, share, labelLimit, isPart }) => {
      const postings = index.postingsOf(id);
      const step = weightStep * share;
      for (let i = 0, count = postings.length; i < count; i++) {
        const posting = postings[i] ?? 0;
        const label = posting >> labelShift;
        if (label >= labelLimit) break;
        const before = found[label] ?? 0;
        if (before & bit && !isPart) continue;
        found[label] = before | bit;
        const role = (posting >> roleShift) & roleMask;
        let gained = role === extra ? gain * EXTRA_SHARE : gain + (posting & weightMask) * step;
        if (role >= naming) {
          const names = named[label] ?? 0;
          if (names === 0) candidates.push(label);
          named[label] = names | bit;
          if (role === noun) {
            gained += nounGain;
            nouns[label] = 1;
          }
        }
        gains[label] = (gains[label] ?? 0) + gained;
      }
    });
  });

  query.flatMap(oppositesOf).forEach((term) => {
    const id = query.some((word) => word.term === term) ? null : index.idOf(term);
    const postings = id === null ? [] : index.postingsOf(id);
    for (let i = 0; i < postings.length; i++) {
      const posting = postings[i] ?? 0;
      const label = posting >> labelShift;
      if (found[label] && ((posting >> roleShift) & roleMask) !== extra)
        gains[label] = (gains[label] ?? 0) - OPPOSITE_COST;
    }
  });
  return { gains, found, named, nouns, candidates };
}

/** A hit whose row has not been read. */
type Scored = Omit<Hit, 'food' | 'kind'> & { row: number };

/** Keeps `best` sorted and within `limit`, with each food once. */
function keep(best: Scored[], scored: Scored, limit: number): void {
  let at = best.length;
  for (let i = 0; i < best.length; i++) {
    const other = best[i];
    if (other && at === best.length && scored.cost < other.cost) at = i;
    if (other?.row !== scored.row) continue;
    if (at > i) return;
    best.splice(i, 1);
    break;
  }
  best.splice(at, 0, scored);
  if (best.length > limit) best.pop();
}

/** Where the noun is a word that no food holds, the known word before it stands in. */
function nounsOf(query: readonly QueryWord[], known: number): number {
  const nouns = bitsOf(query, ({ isNoun }) => isNoun);
  const before = known & ((nouns & -nouns) - 1);
  return nouns & known || before === 0 ? nouns : nouns | (1 << (31 - Math.clz32(before)));
}

export interface Ranking {
  hits: Hit[];
  /** Of each word of the query. */
  importances: number[];
  /** A bit for each word that no food holds, and for those that say what the food is. */
  unknown: number;
  /** Those that are read as typos. */
  guessed: number;
  nouns: number;
}

/** The foods that a word of the query names, cheapest first: up to `limit` of each stock. The first stock is the tables. */
export function rank(
  query: readonly QueryWord[],
  stocks: readonly [Stock, ...Stock[]],
  limit: number,
): Ranking {
  const importances = query.map((word) => importanceOf(word, stocks[0].shelf));
  const isKnown = (term: string) => stocks.some(({ shelf }) => shelf.index.idOf(term) !== null);
  // An optional word is a gain where it is found, and no loss elsewhere.
  const total = query.reduce((cost, word, at) => cost + (word.isOptional ? 0 : (importances[at] ?? 0)), 0);
  const required = bitsOf(query, (word) => !word.isOptional);
  const readings = stocks.map(({ shelf }) => readingsOf(query, importances, shelf, isKnown));
  const unknown = bitsOf(query, (_, at) => readings.every((ofShelf) => ofShelf[at]?.length === 0));
  const guessed = bitsOf(query, ({ term }) => !isKnown(term)) & ~unknown;
  const nounBits = nounsOf(query, required & ~unknown);
  const hits = stocks.flatMap(({ shelf, favour, favourByRow }, stock) => {
    const { index } = shelf;
    const { gains, found, named, nouns, candidates } = scoreLabels(
      query,
      readings[stock] ?? [],
      nounBits,
      shelf,
    );
    const best: Scored[] = [];
    let worst = Infinity;
    candidates.forEach((label) => {
      const names = named[label] ?? 0;
      if (!(names & required)) return;
      const words = found[label] ?? 0;
      let cost = total + index.costOf(label) - (gains[label] ?? 0);
      // No habit makes up for a word that the food lacks.
      if ((words & required) === required)
        cost -= favour + (favourByRow.size > 0 ? (favourByRow.get(index.rowOf(label)) ?? 0) : 0);
      if (cost >= worst) return;
      keep(
        best,
        { row: index.rowOf(label), cost, found: words, named: names, hasNoun: nouns[label] === 1 },
        limit,
      );
      worst = best[limit - 1]?.cost ?? Infinity;
    });
    return best.map((scored): Hit => {
      const { food, kind } = shelf.rowAt(scored.row);
      return {
        food,
        kind,
        cost: scored.cost,
        found: scored.found,
        named: scored.named,
        hasNoun: scored.hasNoun,
      };
    });
  });
  return {
    hits: hits.sort((a, b) => a.cost - b.cost),
    importances,
    unknown,
    guessed,
    nouns: nounBits & required,
  };
}
