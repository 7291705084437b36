import { isPlural } from '../amounts/quantity';
import { DISHES, type Catalogue } from '../food.types';
import { contentOf } from './clauses';
import { readingOf } from './mention';
import type { Phrase } from './phrases';
import type { Piece } from './pieces';

const WORDS_IN_NAME = [3, 2, 1];

/** A clause as plain names end to end, the longest first, or null where it is not. */
function namesIn(catalogue: Catalogue, { clause, without }: Piece): Phrase[] | null {
  const content = contentOf(clause);
  const placeOf = (word: number) =>
    word === 0
      ? 0
      : word < content.length
        ? clause.parts.findIndex(({ words }) => words[0] === content[word])
        : clause.parts.length;
  const nameAt = (from: number, length: number): Phrase | null => {
    const parts = clause.parts.slice(placeOf(from), placeOf(from + length));
    const own = { ...clause, parts };
    const { mention, cost } = readingOf(catalogue, [{ clause: own, parts, without }]);
    // Only a plain name said in full costs less than nothing.
    return mention?.missed.length === 0 && cost < 0 ? { clause: own, parts, mention } : null;
  };
  const phrases: Phrase[] = [];
  for (let from = 0; from < content.length;) {
    const [phrase] = WORDS_IN_NAME.flatMap(
      (length) => (from + length <= content.length && nameAt(from, length)) || [],
    );
    if (!phrase) return null;
    phrases.push(phrase);
    from += contentOf(phrase).length;
  }
  return phrases;
}

/** "Eggs toast coffee", dictated without a pause. "Strawberry banana smoothie" stays one food. */
export function runTogether(catalogue: Catalogue, piece: Piece): Phrase[] | null {
  const phrases = namesIn(catalogue, piece);
  if (!phrases || phrases.length < 2) return null;
  const lastGroup = phrases[phrases.length - 1]?.mention?.food.group ?? 'main';
  const endsInDish = DISHES.includes(lastGroup) || lastGroup === 'drink' || lastGroup === 'snack';
  // "Cheese wrap" and "toast butter jam" are bread and what is on it.
  const isFilledBread =
    !endsInDish &&
    phrases.some(({ mention }) => mention?.food.group === 'bread' && !/ bread$/.test(mention.food.name));
  const hasPluralInside = phrases.slice(0, -1).some((phrase) => isPlural(contentOf(phrase).pop()));
  return hasPluralInside || isFilledBread || (contentOf(piece).length > 2 && !endsInDish) ? phrases : null;
}
