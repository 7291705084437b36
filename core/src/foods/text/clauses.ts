import { partsOf, type Part } from '../amounts/quantity';
import { MEASURES, TIMES, isAmountWord, isUnit } from '../amounts/vocabulary';
import { isTelling, wordsOf, type Word } from '../words/words';
import {
  DESCRIBING,
  JOINS,
  LEAVING,
  MORE,
  NARRATIVE,
  RULING_OUT,
  SHARES_EATEN,
  type Join,
} from './vocabulary';

/** The words between two joins, or between two amounts. It names one food at most. */
export interface Clause {
  join: Join;
  /** The joining word itself. */
  joiner: string;
  /** "No", "without", "left" and the like, where the clause starts with one or carries one on. */
  rulingOut: Word | null;
  /** It follows "no … and", so it may be ruled out too. */
  mayBeRuledOut: boolean;
  parts: Part[];
}

const CUES = [NARRATIVE, DESCRIBING, MORE, LEAVING, SHARES_EATEN, JOINS, RULING_OUT];

/** Whether a word must be accounted for by a food, or be shown as not understood. */
export const isContent = (word: Word): boolean =>
  isTelling(word) && !isAmountWord(word.term) && !CUES.some((cues) => cues.has(word.term));

export const isInside = (join: Join): boolean => join === 'inside' || join === 'madeOf';
export const isAttached = ({ join }: Clause): boolean => join === 'with' || isInside(join);

const isContentPart = (part: Part) => part.kind === 'word' && isContent(part.word);
const isAmount = ({ kind }: Part) => kind === 'count' || kind === 'measured';
export const isStatedAmount = (part: Part): boolean =>
  isAmount(part) && !(part.kind === 'count' && part.isArticle);

export const wordsIn = ({ parts }: Pick<Clause, 'parts'>): Word[] => parts.flatMap(({ words }) => words);
export const contentOf = ({ parts }: Pick<Clause, 'parts'>): Word[] =>
  parts.filter(isContentPart).flatMap(({ words }) => words);
export const says = (clause: Pick<Clause, 'parts'>, terms: { has(term: string): boolean }): boolean =>
  wordsIn(clause).some(({ term }) => terms.has(term));

/** "No sugar" describes the food before it, where "not coffee" and "left the rice" do not. */
export const isPlainlyWithout = ({ rulingOut }: Clause): boolean =>
  /^(no|without|w\/o|except)$/.test(rulingOut?.term ?? '');

/** The amount that stands before the food: "2 eggs", and not "eggs x2". */
export function leadingAmountOf({ parts }: Clause): Part | undefined {
  const lead = parts.slice(0, Math.max(0, parts.findIndex(isContentPart)));
  return lead.find(isStatedAmount) ?? lead.find(isAmount);
}

const termOf = (part: Part | undefined) => (part?.kind === 'word' ? part.word.term : '');

/** Whether an amount after a food is the next food's: "2 eggs 1 toast", but not "rice 90 g peas 50 g". */
function startsNextFood(clause: Clause, parts: readonly Part[], at: number): boolean {
  const next = parts.findIndex(
    (part, place) => place > at && (isContentPart(part) || isAmount(part) || JOINS.has(termOf(part))),
  );
  const following = parts[next];
  if (!following || JOINS.has(termOf(following))) return false;
  if (isAmount(following)) return next === at + 1 && startsNextFood(clause, parts, next);
  const between = parts.slice(at + 1, next).map(termOf);
  if (between.includes('each') || TIMES.has(termOf(parts[at - 1]))) return false;
  const isMeasure = parts[at]?.kind === 'measured' || between.some((term) => MEASURES.has(term));
  return (
    !isMeasure || between.includes('of') || clause.rulingOut !== null || leadingAmountOf(clause) !== undefined
  );
}

const isEmpty = (clause: Clause) =>
  !clause.rulingOut &&
  clause.parts.every(
    (part) =>
      part.kind === 'word' && !isContent(part.word) && !isUnit(part.word.term) && !says(clause, SHARES_EATEN),
  );

/** In ", and" or ". With", the more telling join counts. */
const strongerJoin = (earlier: Join, later: Join) =>
  earlier === 'plus' || (later === 'list' && earlier !== 'none' && earlier !== 'inside') ? earlier : later;

function split(parts: readonly Part[]): Clause[] {
  const clauses: Clause[] = [];
  let clause: Clause = { join: 'none', joiner: '', rulingOut: null, mayBeRuledOut: false, parts: [] };
  const start = (join: Join, joiner = '') => {
    const isBare = clause.parts.every((part) => NARRATIVE.has(termOf(part))) && !clause.rulingOut;
    if (!isBare) clauses.push(clause);
    clause = {
      join: isBare && join === 'none' ? clause.join : isBare ? strongerJoin(clause.join, join) : join,
      joiner: joiner || (isBare ? clause.joiner : ''),
      rulingOut: null,
      mayBeRuledOut: false,
      parts: [],
    };
  };
  parts.forEach((part, at) => {
    const term = termOf(part);
    const join = JOINS.get(term);
    if (join) return start(join, term);
    if (part.kind === 'word' && RULING_OUT.has(term)) {
      start('none');
      clause.rulingOut = part.word;
      return;
    }
    const firstContent = clause.parts.findIndex(isContentPart);
    const isClosed = firstContent >= 0 && clause.parts.slice(firstContent).some(isStatedAmount);
    if (
      firstContent >= 0 &&
      (isAmount(part) ? startsNextFood(clause, parts, at) : isClosed && isContentPart(part))
    )
      start('none');
    else if (firstContent >= 0 && (MORE.has(term) || term === 'thisis') && parts[at + 1]) start('none');
    clause.parts.push(part);
  });
  return [...clauses, clause].filter(
    (each) =>
      !isEmpty(each) || says(each, DESCRIBING) || each.parts.some((part) => isAmountWord(termOf(part))),
  );
}

/** Splits a normalised text. "No" carries on over "or", and after "except" over the whole list. */
export function clausesOf(text: string): Clause[] {
  const clauses = split(partsOf(wordsOf(text)));
  clauses.forEach((clause, at) => {
    const before = clauses[at - 1];
    if (!before || clause.rulingOut || clause.join !== 'list' || clause.parts.some(isAmount)) return;
    const isListed =
      /^n?or$/.test(clause.joiner) || (before.rulingOut?.term === 'except' && clause.joiner !== 'but');
    if (before.rulingOut && isListed) clause.rulingOut = before.rulingOut;
    else clause.mayBeRuledOut = Boolean(before.rulingOut && /^(and|&)$/.test(clause.joiner));
  });
  return clauses;
}
