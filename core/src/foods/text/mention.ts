import { hasUnit } from '../amounts/portions';
import { isPlural, quantityOf, type Quantity } from '../amounts/quantity';
import { HELPINGS, MEASURES, MULTIPLES, PACKAGING, PIECES, isAmountWord } from '../amounts/vocabulary';
import type { Catalogue, Food } from '../food.types';
import { MAX_QUERY_WORDS, bitsOf, isMereAbsence, type QueryWord } from '../search/query';
import type { Hit } from '../search/rank';
import { fitting, folded } from '../search/results';
import { CANNED, isState } from '../words/states';
import { negated, type Word } from '../words/words';
import { contentOf, isAttached, isContent, type Clause } from './clauses';
import type { Piece } from './pieces';
import { DESCRIBING, MORE, NARRATIVE } from './vocabulary';

/** One food, as one or more pieces name it. */
export interface Mention {
  food: Food;
  /** The word for what it is. */
  kind: string;
  alternatives: Food[];
  quantity: Quantity;
  /** The words plainly name it, so it may be taken for a food where no amount promises one. */
  isSure: boolean;
  /** The words of its name, with any that could have been an amount or an aside. */
  named: Word[];
  /** The words that the food does not account for. */
  missed: Word[];
  /** What it was said to be without, and its entry is not known to be. */
  ignored: Clause[];
}

const RANKED = 8;
const MAX_ALTERNATIVES = 4;
const MISSING_UNIT_COST = { measure: 0.8, packaging: 2.2, other: 1.2 };
/** What a food may cost for the words of its name that were not said. */
const MAX_UNSAID = { sure: 0.8, withoutNoun: 3, moreIfMeasured: 2 };

/** In "sweet, ripe mango", the first word is no sweet potato. */
const NOUNLESS_COST = 4;

interface Sought extends QueryWord {
  word: Word;
}

/** The last word before "with" or a comma says what the food is. A word after it may too: "fish sticks". */
function nounsOf(pieces: readonly Piece[]): Word[] {
  const end = pieces.findIndex(
    ({ clause }, at) => at > 0 && clause.join !== 'none' && !/^(and|&|n|or)$/.test(clause.joiner),
  );
  const head = (end < 0 ? pieces : pieces.slice(0, end))
    .flatMap(({ clause }) => clause.parts)
    .flatMap(({ words }) => words);
  const noun = head.filter((word) => isContent(word) && !word.term.startsWith('-')).pop();
  const after = noun && head[head.indexOf(noun) + 1];
  // A comma may part adjectives: "sweet, ripe mango".
  const afterComma = pieces[end]?.clause.joiner === ',' ? pieces[end] : undefined;
  const later =
    afterComma &&
    contentOf(afterComma)
      .filter(({ term }) => !isState(term))
      .pop();
  return [noun, after, later].flatMap((word) => word ?? []);
}

function soughtIn(pieces: readonly Piece[]): Sought[] {
  const nouns = nounsOf(pieces);
  const sought = pieces.flatMap(({ parts, without }) => {
    const said = parts.flatMap((part, at): Sought[] => {
      if (part.kind !== 'word') return [];
      const { word } = part;
      const { term } = word;
      const [before, next] = [parts[at - 1], parts[at + 1]?.words[0]];
      const isNoun = nouns.includes(word);
      if (isContent(word))
        return [{ word, term, isNoun, isOptional: isMereAbsence(term), followsJoin: at === 0 }];
      // "Pizza with extra cheese" is one food only where a table has it so.
      if (MORE.has(term) && pieces.length > 1) return [{ word, term, isNoun, isOptional: false }];
      if (term === 'can') return [{ word, term: CANNED, isNoun, isOptional: true }];
      // "2 cups noodles" and "a bar of chocolate" are amounts, where "cup noodles" may be a name.
      const isMeasure = next?.term === 'of' || (MEASURES.has(term) && before?.kind === 'count');
      const mayName =
        DESCRIBING.has(term) ||
        (isAmountWord(term) && !isMeasure) ||
        (NARRATIVE.has(term) && (isNoun || (next && isContent(next))));
      return mayName ? [{ word, term, isNoun, isOptional: true }] : [];
    });
    const absent = without
      .flatMap(contentOf)
      .map((word) => ({ word, term: negated(word.term), isNoun: false, isOptional: true }));
    return said.concat(absent);
  });
  return sought.filter(({ term }, at) => sought.findIndex((other) => other.term === term) === at);
}

export interface Reading {
  mention: Mention | null;
  cost: number;
  /** What it costs to place none of the words. */
  costOfNone: number;
}

/** The food that some pieces name together. */
export function readingOf(catalogue: Catalogue, pieces: readonly Piece[]): Reading {
  const query = soughtIn(pieces).slice(0, MAX_QUERY_WORDS);
  const ranking = catalogue.rank(query, RANKED);
  const parts = pieces.flatMap((piece) => piece.parts);
  const costOfNone = ranking.weigh(~0);
  const { unit, measured } = quantityOf(parts);
  const unitCost = ({ food }: Hit) => {
    if (!unit || measured || HELPINGS.has(unit) || hasUnit(food, unit)) return 0;
    if (PACKAGING.has(unit)) return MISSING_UNIT_COST.packaging;
    return MEASURES.has(unit) ? MISSING_UNIT_COST.measure : MISSING_UNIT_COST.other;
  };
  const naming = bitsOf(query, ({ term, isOptional }) => !isOptional && !isState(term));
  // "Coffee with cream" is a coffee, and not coffee cream.
  const attached =
    pieces.find(({ clause }, at) => at > 0 && isAttached(clause))?.parts[0]?.words[0]?.start ?? Infinity;
  const head = bitsOf(query, ({ word }) => word.start < attached);
  const isHeaded = ({ nounWords }: Hit) =>
    !(head & naming & ~ranking.unknown) || !nounWords || (nounWords & head) !== 0;
  const hits = fitting(ranking, query, true)
    .filter(
      ({ named, noun, unsaid }) =>
        named & naming &&
        (noun || unsaid <= MAX_UNSAID.withoutNoun + (measured || unit ? MAX_UNSAID.moreIfMeasured : 0)),
    )
    .filter(isHeaded)
    .map((hit) => ({ hit, cost: hit.cost + unitCost(hit) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ hit }) => hit);
  const [hit] = hits;
  if (!hit) return { mention: null, cost: Infinity, costOfNone };

  const termsIn = (bits: number) => query.filter((_, at) => bits & (1 << at)).map(({ term }) => term);
  const [found, named] = [termsIn(hit.found), termsIn(hit.named)];
  // "Strip steak" and "apple slices" are names, but "3 apple slices" counts slices.
  const isCounted = parts.some((part) => part.kind === 'count' && !part.isArticle);
  const isName = (word: Word) =>
    (MULTIPLES.has(word.term) ? found : named).includes(word.term) &&
    !(isCounted && PIECES.has(word.term) && nounsOf(pieces).includes(word));
  const mention = {
    food: hit.food,
    kind: hit.kind,
    alternatives: folded(hits)
      .slice(1, MAX_ALTERNATIVES + 1)
      .map(({ food }) => food),
    quantity: { ...quantityOf(parts, isName), isPlural: nounsOf(pieces).some(isPlural) },
    named: query.filter(({ word }) => isName(word)).map(({ word }) => word),
    isSure: hit.noun === 'said' && hit.unsaid <= MAX_UNSAID.sure * named.length,
    missed: contentOf({ parts }).filter(({ term }) => !found.includes(term)),
    ignored: pieces
      .flatMap(({ without }) => without)
      .filter((clause) => !contentOf(clause).some(({ term }) => found.includes(negated(term)))),
  };
  return { mention, cost: hit.cost + (hit.noun ? 0 : NOUNLESS_COST), costOfNone };
}
