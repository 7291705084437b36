import { NUTRIENTS } from '../../model';
import type { QueryWord } from './query';
import type { Hit, Ranking } from './rank';

/** Of the importance of what was typed, the share that a food must account for: with its noun, and without. */
const MIN_COVERAGE = { withNoun: 0.3, withoutNoun: 0.55 };
/** A food that lacks a typed word must be plainly named by the rest. */
const MAX_COST_OF_PARTIAL = 4;
/** The more words a food does hold, the more of its own may go unsaid. */
const TYPICAL_IMPORTANCE = 4;

/** The importance of the words that a hit does not account for. */
export const missedBy = (
  found: number,
  query: readonly QueryWord[],
  importances: readonly number[],
): number =>
  query.reduce(
    (missed, word, at) => missed + (word.isOptional || found & (1 << at) ? 0 : (importances[at] ?? 0)),
    0,
  );

/** The hits that are the food sought, or a near kind of it. An unrelated food is worse than none. `excused` words are not held against a hit. */
export function fitting(
  { hits, importances, nouns }: Ranking,
  query: readonly QueryWord[],
  excused = 0,
): Hit[] {
  const total = missedBy(excused, query, importances);
  return hits.filter(({ found, hasNoun, cost }) => {
    const allMissed = missedBy(found, query, importances);
    if (allMissed === 0) return true;
    const missed = missedBy(found | excused, query, importances);
    const least = found & nouns ? MIN_COVERAGE.withNoun : MIN_COVERAGE.withoutNoun;
    const isPlainlyNamed =
      cost - allMissed <= MAX_COST_OF_PARTIAL * Math.max(1, (total - missed) / TYPICAL_IMPORTANCE / 2);
    return hasNoun && 1 - missed / total >= least && isPlainlyNamed;
  });
}

const NEAR = { share: 0.12, kcal: 8, protein: 2, carbs: 2, fat: 2 };

const isNear = (a: Hit, b: Hit) =>
  a.kind === b.kind &&
  (b.found & ~a.found) === 0 &&
  NUTRIENTS.every(
    (key) =>
      Math.abs(a.food.per100g[key] - b.food.per100g[key]) <=
      Math.max(NEAR[key], NEAR.share * a.food.per100g[key]),
  );

/** Leaves out a table's food where a better hit is of its kind and has nearly its figures. */
export function folded(hits: readonly Hit[], isKept: (hit: Hit) => boolean = () => false): Hit[] {
  const shown: Hit[] = [];
  hits.forEach((hit) => {
    const { id, source } = hit.food;
    const isTableRow = source.kind === 'table' && id.startsWith(source.table);
    const isTwinOf = ({ food }: Hit) =>
      food.source.kind === 'table' && id === `${food.source.table}:${food.source.code}`;
    if (
      !isTableRow ||
      isKept(hit) ||
      !shown.some((other) => isNear(other, hit) || isTwinOf(other) || other.food.name === hit.food.name)
    )
      shown.push(hit);
  });
  return shown;
}
