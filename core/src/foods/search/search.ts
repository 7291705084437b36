import { MAX_NAME_LENGTH } from '../../model';
import { isAmountWord } from '../amounts/vocabulary';
import type { Catalogue, Food } from '../food.types';
import { termsOf } from '../tables/labels';
import { DESCRIBING, NARRATIVE } from '../text/vocabulary';
import { CANNED } from '../words/states';
import { stemSet } from '../words/stem';
import { isTelling, normalised, nounOf, wordsOf, type Word } from '../words/words';
import { MAX_QUERY_WORDS, bitsOf, isMereAbsence, type QueryWord } from './query';
import type { Hit } from './rank';
import { fitting, folded } from './results';

type Ranker = Pick<Catalogue, 'rank'>;

/** Folding takes out up to half of what is ranked. */
const RANKED = { perShown: 2, least: 10 };
/** A food that lacks more of the typed words than a close rival does is not listed beside it. */
const RIVAL = { costBeyondBest: 3, missedBeyond: 1 };

const isAside = ({ term }: Word) => isAmountWord(term) || DESCRIBING.has(term) || NARRATIVE.has(term);

/** After a food's name, these make another food of it: "strawberry drink". */
const FORMS = stemSet('drink bar');

function queryOf(text: string, mayGoOn: boolean): QueryWord[] {
  const typed = normalised(text.slice(0, 2 * MAX_NAME_LENGTH));
  const words = wordsOf(typed);
  const last = mayGoOn ? words.find(({ end }) => end === typed.length) : undefined;
  const telling = words.filter(isTelling);
  // On its own, "a" is the start of "apple", and "cup" of "cupcake".
  const areAllAside = telling.every(isAside);
  const isOnlyStart = telling.length === 0 && last && /^[a-z]/.test(last.text);
  const terms = isOnlyStart ? [{ word: last, term: last.term }] : termsOf(words);
  const isForm = (word: Word) => FORMS.has(word.term) && words[words.indexOf(word) - 1] === noun;
  const noun = nounOf(words.filter((word) => areAllAside || !isAside(word))) ?? last;
  return terms
    .filter(({ term }, at) => terms.findIndex((other) => other.term === term) === at)
    .slice(0, MAX_QUERY_WORDS)
    .map(({ word, term }) => ({
      term: term === 'can' && word !== last ? CANNED : term,
      isOptional:
        term !== word.term || isMereAbsence(term) || (isAside(word) && !areAllAside && !isForm(word)),
      isNoun: word === noun || (word === telling[telling.length - 1] && isAside(word)),
      ...(word.start === last?.start && term === word.term && { unfinished: word.text }),
    }));
}

const isOwn = ({ source }: Food) => source.kind === 'own';

export function searchIn(
  catalogue: Ranker,
  text: string,
  limit: number,
  isKept: (hit: Hit) => boolean,
): Food[] {
  const query = queryOf(text, true);
  const hits = fitting(catalogue.rank(query, Math.max(RANKED.least, limit * RANKED.perShown)), query);
  const rivals = hits.filter(({ cost }) => cost <= (hits[0]?.cost ?? 0) + RIVAL.costBeyondBest);
  const allowed = Math.min(...rivals.map(({ missed }) => missed)) + RIVAL.missedBeyond;
  // Where "big" turns out to be part of a name, "big mac" is no size of macaroni.
  const asides =
    (hits[0]?.named ?? 0) & bitsOf(query, ({ isOptional, unfinished }) => isOptional && !unfinished);
  const shown = folded(
    hits.filter(({ missed, found }) => missed <= allowed && (asides & ~found) === 0),
    isKept,
  ).map(({ food }) => food);
  return [...shown.filter(isOwn), ...shown.filter((food) => !isOwn(food))].slice(0, limit);
}

/** Room for one slip, or for a table's word or two that nobody says. */
const MAX_UNSAID_OF_MATCH = 1;

export function matchIn(catalogue: Ranker, name: string): Food | null {
  if (name.length > MAX_NAME_LENGTH || wordsOf(name).filter(isTelling).every(isAside)) return null;
  const [hit] = catalogue.rank(queryOf(name, false), 1).hits;
  return hit?.noun === 'said' && hit.missed === 0 && hit.unsaid <= MAX_UNSAID_OF_MATCH ? hit.food : null;
}
