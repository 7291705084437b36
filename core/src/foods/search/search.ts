import { MAX_NAME_LENGTH } from '../../model';
import { isAmountWord } from '../amounts/vocabulary';
import type { Catalogue, Food } from '../food.types';
import { termsOf } from '../tables/labels';
import { DESCRIBING, NARRATIVE } from '../text/vocabulary';
import { isTelling, normalised, nounOf, stemsOf, wordsOf, type Word } from '../words/words';
import { MAX_QUERY_WORDS, type QueryWord } from './query';
import type { Hit } from './rank';
import { fitting, folded, missedBy } from './results';

type Ranker = Pick<Catalogue, 'rank'>;

/** Folding takes out up to half of what is ranked. */
const RANKED_PER_SHOWN = 2;
/** A food that lacks more of the typed words than the best one does is not listed beside it. */
const MISSED_BEYOND_BEST = 1;

const isAside = ({ term }: Word) => isAmountWord(term) || DESCRIBING.has(term) || NARRATIVE.has(term);

function queryOf(text: string, mayGoOn: boolean): QueryWord[] {
  const typed = normalised(text.slice(0, 2 * MAX_NAME_LENGTH));
  const words = wordsOf(typed);
  const last = mayGoOn ? words.find(({ end }) => end === typed.length) : undefined;
  const telling = words.filter(isTelling);
  // On its own, "a" is the start of "apple", and "cup" of "cupcake".
  const areAllAside = telling.every(isAside);
  const terms =
    telling.length === 0 && last && /^[a-z]/.test(last.text)
      ? [{ word: last, term: last.term }]
      : termsOf(words);
  const noun = nounOf(words.filter((word) => areAllAside || !isAside(word))) ?? last;
  return terms
    .filter(({ term }, at) => terms.findIndex((other) => other.term === term) === at)
    .slice(0, MAX_QUERY_WORDS)
    .map(({ word, term }) => ({
      term,
      isOptional: term.startsWith('-') || (isAside(word) && !areAllAside),
      isNoun: word === noun || (word === telling[telling.length - 1] && isAside(word)),
      ...(word.start === last?.start && term === word.term && { unfinished: word.text }),
    }));
}

export function searchIn(
  catalogue: Ranker,
  text: string,
  limit: number,
  isKept: (hit: Hit) => boolean,
): Food[] {
  const query = queryOf(text, true);
  const ranking = catalogue.rank(query, Math.max(10, limit * RANKED_PER_SHOWN));
  const hits = fitting(ranking, query);
  const missed = (hit: Hit) => missedBy(hit.found, query, ranking.importances);
  const allowed = hits[0] ? missed(hits[0]) + MISSED_BEYOND_BEST : 0;
  const shown = folded(
    hits.filter((hit) => missed(hit) <= allowed),
    isKept,
  ).map(({ food }) => food);
  const isOwn = ({ source }: Food) => source.kind === 'own';
  return shown
    .filter(isOwn)
    .concat(shown.filter((food) => !isOwn(food)))
    .slice(0, limit);
}

/** Above a rare food's prior, or a plain food's with one slip. */
const MAX_COST_OF_MATCH = 2.6;
/** A lone short word is too easily another word: "butler" is not a misspelt "butter". */
const MIN_LONE_TYPO_LENGTH = 7;

export function matchIn(catalogue: Ranker, name: string): Food | null {
  if (name.length > MAX_NAME_LENGTH || wordsOf(name).filter(isTelling).every(isAside)) return null;
  const query = queryOf(name, false);
  const { hits, importances } = catalogue.rank(query, 1);
  const [hit] = hits;
  if (!hit?.hasNoun || missedBy(hit.found, query, importances) > 0) return null;
  const terms = stemsOf([hit.food.name, ...hit.food.aliases].join(' '));
  const isGuess = name.length < MIN_LONE_TYPO_LENGTH && !query.every(({ term }) => terms.includes(term));
  return hit.cost <= MAX_COST_OF_MATCH && !isGuess ? hit.food : null;
}
