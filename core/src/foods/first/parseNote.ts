import type { Food } from './old';
import { amountOf, isAmountTerm, timesCount, type Amount } from './amount';
import { termsOf, type Term } from './terms';
import {
  ADDING_JOINS,
  DRY,
  LEAVINGS,
  JOINS,
  LIST_JOINS,
  MEALS,
  MORE,
  NEGATIONS,
  PADDING,
  PREPOSITIONS,
} from './vocabulary';

export interface Mention {
  /** The user's own words for the food. */
  text: string;
  food: Food;
  amount: Amount | null;
  /** Eaten besides what the photo shows: "plus a cola", but not the rice of "chicken + rice". */
  isExtra: boolean;
}

/** All that a note can say. Any other text in it is ignored, so it cannot instruct a model. */
export interface Note {
  mentions: Mention[];
  /** Foods that were not eaten, in the user's words. */
  excluded: string[];
  /** Amounts of the whole meal: "half", "350 g". */
  whole: Amount[];
}

interface Clause {
  join: string;
  terms: Term[];
}

const has = (terms: readonly Term[], known: ReadonlySet<string>) => terms.some(({ text }) => known.has(text));

/** Takes from a clause the amount that belongs to the next food: "2 eggs 1 toast", but not "rice 90 g peas". */
function takeNextAmount(terms: Term[]): Term[] {
  const start = terms.findLastIndex((term) => term.food || !isAmountTerm(term)) + 1;
  const isOwnWeight = !amountOf(terms.slice(0, start)) && amountOf(terms.slice(start))?.kind === 'weight';
  const isRuledOut = has(terms, NEGATIONS) && !has(terms, LEAVINGS);
  return isOwnWeight && !isRuledOut ? [] : terms.splice(start);
}

function clausesOf(terms: readonly Term[]): Clause[] {
  const clauses: Clause[] = [{ join: '', terms: [] }];
  for (const term of terms) {
    const last = clauses.at(-1);
    if (JOINS.has(term.text)) clauses.push({ join: term.text, terms: [] });
    else if (NEGATIONS.has(term.text)) clauses.push({ join: '', terms: [term] });
    else if (term.food && last?.terms.some(({ food }) => food) && !last.terms.at(-1)?.food) {
      clauses.push({ join: '', terms: [...takeNextAmount(last.terms), term] });
    } else last?.terms.push(term);
  }
  return clauses.filter((clause) => clause.terms.length > 0);
}

/** Whether the word before this one can be a food. In "date night" it is not. */
const endsPhrase = (next: Term | undefined) => !next || isAmountTerm(next) || PREPOSITIONS.has(next.text);

/** Leaving some of a food means eating the rest. */
function remainderOf(amount: Amount | null, isLeaving: boolean): Amount | null {
  if (amount?.kind !== 'factor') return amount && isLeaving ? { ...amount, isLeft: true } : null;
  return amount.factor < 1 ? { kind: 'factor', factor: 1 - amount.factor } : null;
}

function mentionOf(text: string, food: Food, amount: Amount | null, terms: readonly Term[]): Mention {
  if (!amount || amount.kind === 'factor') return { text, food, amount, isExtra: false };
  // Oats are measured dry, and seen as porridge.
  const isOats = /^((rolled|dry) )?oats$/.test(text);
  return {
    text: isOats ? 'oats' : text,
    food,
    amount: isOats || has(terms, DRY) ? { ...amount, isDry: true } : amount,
    isExtra: has(terms, MORE),
  };
}

/** A word or two that may be a food which the catalogue lacks, as in "kuře, 200 g". */
const isUnknownFood = (terms: readonly Term[] = []) =>
  terms.length > 0 &&
  terms.length <= 2 &&
  !terms.some((term) => term.food || isAmountTerm(term) || NEGATIONS.has(term.text) || MEALS.has(term.text));

export function parseNote(text: string): Note {
  const note: Note = { mentions: [], excluded: [], whole: [] };
  const clauses = clausesOf(termsOf(text));
  let isNegated = false;
  for (const [at, clause] of clauses.entries()) {
    const terms = clause.terms.filter((term) => !NEGATIONS.has(term.text));
    const stated = amountOf(terms);
    isNegated = terms.length < clause.terms.length || (isNegated && !stated && LIST_JOINS.has(clause.join));
    const isLeaving = has(clause.terms, LEAVINGS);
    const amount = isNegated || isLeaving ? remainderOf(stated, isLeaving) : stated;
    // In "chicken sandwich" the last noun is the food.
    const named = terms.findLast((term) => term.food);
    const previous = note.mentions.at(-1);

    if (isNegated && !amount) {
      const rest = terms.map((term) => term.text).filter((word) => !PADDING.has(word));
      if (rest.length > 0) note.excluded.push(named?.text ?? rest.join(' '));
    } else if (named?.food && (amount || endsPhrase(terms[terms.indexOf(named) + 1]))) {
      const mention = mentionOf(named.text, named.food, amount, terms);
      mention.isExtra ||= ADDING_JOINS.has(clause.join) && !note.mentions.some(({ isExtra }) => !isExtra);
      note.mentions.push(mention);
    } else if (amount && terms.every(isAmountTerm)) {
      // "Salmon, 200 g" weighs the salmon, while "salmon, half" halves the meal.
      const isOfPrevious = amount.kind !== 'factor' && !terms.some((term) => term.text === 'total');
      if (isOfPrevious && (has(terms, MORE) || isUnknownFood(clauses[at - 1]?.terms))) continue;
      if (isOfPrevious && previous && previous.amount?.kind !== 'weight') {
        const isEach = terms.some((term) => term.text === 'each');
        const own = isEach ? timesCount(amount, previous.amount) : amount;
        const said = [...(clauses[at - 1]?.terms ?? []), ...terms];
        previous.amount = mentionOf(previous.text, previous.food, own, said).amount;
      } else note.whole.push(amount);
    }
  }
  return note;
}
