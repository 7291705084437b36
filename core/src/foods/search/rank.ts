import type { Food } from '../food.types';
import type { Shelf } from '../tables/shelf';
import { bitsOf, type QueryWord } from './query';
import { importanceOf, readingsOf } from './readings';
import { GUESSED_NOUN, scoreLabels } from './scoreLabels';

export interface Hit {
  food: Food;
  kind: string;
  /** The sum of `missed`, `unsaid` and the food's rarity, less the user's habit. */
  cost: number;
  /** The importance of the query's words that the food lacks. */
  missed: number;
  /** For the label's words that the query lacks, and for typos. About -1 for a name said in full. */
  unsaid: number;
  /** A bit for each word of the query: those that the food accounts for, and those among them that name it. */
  found: number;
  named: number;
  /** Whether the query holds the word that says what this food is. */
  noun: 'said' | 'guessed' | null;
  nounWords: number;
}

export interface Ranking {
  hits: Hit[];
  /** The importance of some words of the query, but for optional ones. */
  weigh(words: number): number;
  /** A bit for each word that no food holds. */
  unknown: number;
  /** The words that say what the food is. Where no food holds those, the known word before them. */
  nouns: number;
}

export interface Stock {
  shelf: Shelf;
  /** Taken off the cost of each food on it, and of some rows. */
  favour: number;
  favourByRow: ReadonlyMap<number, number>;
}

interface Scored {
  label: number;
  row: number;
  cost: number;
}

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

function nounsOf(query: readonly QueryWord[], known: number): number {
  const nouns = bitsOf(query, ({ isNoun }) => isNoun);
  const before = known & ((nouns & -nouns) - 1);
  return nouns & known || before === 0 ? nouns : nouns | (1 << (31 - Math.clz32(before)));
}

/** The foods that a word of the query names, cheapest first: up to `limit` of each stock. The first is the tables. */
export function rank(
  query: readonly QueryWord[],
  stocks: readonly [Stock, ...Stock[]],
  limit: number,
): Ranking {
  const importances = query.map((word) => importanceOf(word, stocks[0].shelf));
  const required = bitsOf(query, (word) => !word.isOptional);
  const weigh = (words: number) =>
    importances.reduce((total, importance, at) => total + (words & required & (1 << at) ? importance : 0), 0);
  const total = weigh(required);
  const isKnown = (term: string) => stocks.some(({ shelf }) => shelf.index.idOf(term) !== null);
  const readings = stocks.map(({ shelf }) => readingsOf(query, importances, shelf, isKnown));
  const unknown = bitsOf(query, (_, at) => readings.every((ofShelf) => ofShelf[at]?.length === 0));
  const nounBits = nounsOf(query, required & ~unknown);

  const hits = stocks.flatMap(({ shelf, favour, favourByRow }, stock) => {
    const { index } = shelf;
    const { gains, found, named, nouns, candidates } = scoreLabels(
      query,
      readings[stock] ?? [],
      nounBits,
      shelf,
    );
    const plainCostOf = (label: number) => total + index.costOf(label) - (gains[label] ?? 0);
    const best: Scored[] = [];
    let worst = Infinity;
    candidates.forEach((label) => {
      if (!((named[label] ?? 0) & required)) return;
      let cost = plainCostOf(label);
      // No habit makes up for a word that the food lacks.
      if (((found[label] ?? 0) & required) === required)
        cost -= favour + (favourByRow.size > 0 ? (favourByRow.get(index.rowOf(label)) ?? 0) : 0);
      if (cost >= worst) return;
      keep(best, { label, row: index.rowOf(label), cost }, limit);
      worst = best[limit - 1]?.cost ?? Infinity;
    });
    return best.map(({ label, row, cost }): Hit => {
      const { food, kind } = shelf.rowAt(row);
      const missed = weigh(~(found[label] ?? 0));
      const noun = nouns[label] ?? 0;
      return {
        food,
        kind,
        cost,
        missed,
        unsaid: plainCostOf(label) - missed - index.priorOf(label),
        found: found[label] ?? 0,
        named: named[label] ?? 0,
        noun: noun & ~GUESSED_NOUN ? 'said' : noun ? 'guessed' : null,
        nounWords: noun & ~GUESSED_NOUN,
      };
    });
  });
  return { hits: hits.sort((a, b) => a.cost - b.cost), weigh, unknown, nouns: nounBits & required };
}
