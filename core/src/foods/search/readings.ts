import type { Shelf } from '../tables/shelf';
import { COOKED, COOKING, DRY, RAW } from '../words/states';
import { stem, stemSet } from '../words/stem';
import { countSlips, lacksOver, lettersOf } from '../words/typos';
import { negated } from '../words/words';
import { kindOf, nearTermsOf } from './nearTerms';
import type { QueryWord } from './query';

/** A term of the index that a typed word may stand for. */
export interface Reading {
  id: number;
  /** What a label gains by holding it. */
  gain: number;
  /** Of the label's word, the share that this typed word stands for: half, for "corn" of "cornbread". */
  share: number;
  /** Only labels before this one are looked at. */
  labelLimit?: number | undefined;
  /** It adds to the word's other readings, and is not one of several guesses. */
  isPart?: boolean;
  /** Too little was typed to be sure of it: "deal" is a slip from "dal". */
  isGuess?: boolean;
}

const IMPORTANCE = { least: 3, naming: 3, unknown: 5, decisive: 6, optional: 0.6, absence: 2.4 };
/** Words that change a food's figures several times over. */
const DECISIVE = stemSet('raw dry diet meatless nonalcoholic powder -sugar');

const MIN_PART_LENGTH = 3;
const MAX_USES_OF_TYPO = 3;
const MIN_SURE_LENGTH = 5;

const COST = { slip: 1.6, completion: 0.4, completionOfWord: 4, rareWord: 1, nearTerm: 2, kind: 2.5 };

/** How much it matters that a food's name holds this word. */
export function importanceOf({ term, isOptional }: QueryWord, { index }: Shelf): number {
  if (isOptional) return term.startsWith('-') ? IMPORTANCE.absence : IMPORTANCE.optional;
  if (DECISIVE.has(term)) return IMPORTANCE.decisive;
  const id = index.idOf(term);
  return id === null ? IMPORTANCE.unknown : IMPORTANCE.least + IMPORTANCE.naming * index.namingShareOf(id);
}

/** What a food cannot be, if the user said this. */
export function oppositesOf({ term, isOptional }: QueryWord): string[] {
  if (term.startsWith('-')) return [negated(term)];
  if (isOptional) return [];
  if (term === RAW || term === DRY) return [COOKED];
  return term === COOKED || COOKING.has(term) ? [RAW] : [negated(term)];
}

const isOrdinary = (id: number, shelf: Shelf) => shelf.index.firstLabelOf(id) < shelf.plainLabels;

/** A rare word is a poor guess at a short one, since too many lie a slip away. */
function allowedSlips(length: number, isOrdinaryTerm: boolean): number {
  if (length < (isOrdinaryTerm ? 4 : 6)) return 0;
  return length < (isOrdinaryTerm ? 7 : 9) ? 1 : 2;
}

function misspellings(typed: string, mayGoOn: boolean, shelf: Shelf): { id: number; cost: number }[] {
  const most = allowedSlips(typed.length, true);
  if (most === 0 || /\d/.test(typed)) return [];
  const letters = lettersOf(typed);
  const found: { id: number; cost: number }[] = [];
  // People seldom get the first letter wrong, so only a stray or swapped one is tried.
  [typed.slice(1), typed.charAt(1) + typed.charAt(0) + typed.slice(2)].forEach((mended) => {
    const id = typed.length > 5 ? shelf.index.idOf(mended) : null;
    if (id !== null && isOrdinary(id, shelf)) found.push({ id, cost: 2 * COST.slip });
  });
  shelf.index.spellingsUnder(typed.charAt(0)).forEach((known) => {
    const longer = known.term.length - typed.length;
    if (longer < -most || (!mayGoOn && longer > most) || lacksOver(letters, known.letters, most)) return;
    // "Wrapped" is a word of the sentence, and no misspelt "wrapper".
    if (typed.endsWith('ed') && !known.term.includes('d', known.term.length - 2)) return;
    const isCommon = isOrdinary(known.id, shelf);
    const max = allowedSlips(typed.length, isCommon);
    const slips = max > 0 && countSlips(typed, known.term, max);
    if (!slips) return;
    const rarity = isCommon ? 0 : COST.rareWord;
    if (slips.whole <= max) found.push({ id: known.id, cost: slips.whole * COST.slip + rarity });
    else if (mayGoOn && isCommon && typed.length > 4 && slips.start === 1)
      found.push({ id: known.id, cost: 2 * COST.slip });
  });
  return found;
}

function completions(unfinished: string, { index }: Shelf): number[] {
  const { from, to } = index.startingWith(unfinished);
  return Array.from({ length: to - from }, (_, at) => from + at);
}

/** The words that a typed word runs together: "peanutbutter". */
function partsOf(term: string, shelf: Shelf): number[] {
  for (let cut = MIN_PART_LENGTH; cut <= term.length - MIN_PART_LENGTH; cut++) {
    const first = shelf.index.idOf(stem(term.slice(0, cut)));
    const second = first === null ? null : shelf.index.idOf(term.slice(cut));
    if (first !== null && second !== null && isOrdinary(first, shelf) && isOrdinary(second, shelf))
      return [first, second];
  }
  return [];
}

/** The readings of each word, best first. `isKnown` tells whether any shelf holds a term: such a word is no typo. */
export function readingsOf(
  query: readonly QueryWord[],
  importances: readonly number[],
  shelf: Shelf,
  isKnown: (term: string) => boolean,
): Reading[][] {
  const { index } = shelf;
  const exact = query.map(({ term }) => index.idOf(term));
  return query.map((word, at) => {
    const readings: Reading[] = [];
    const add = (id: number | null, cost: number, more?: Partial<Reading>) => {
      const gain = (importances[at] ?? 0) - cost;
      if (id !== null && gain > 0 && (id === exact[at] || !exact.includes(id)))
        readings.push({ id, gain, share: 1, ...more });
    };
    const { term, unfinished, isOptional } = word;
    const own = exact[at] ?? null;
    add(own, 0);
    if (isOptional && !unfinished) return readings;

    const [before, after] = [query[at - 1], query[at + 1]];
    const compounds = [before && before.term + term, after && term + after.term].flatMap((joined) =>
      joined ? (index.idOf(joined) ?? []) : [],
    );
    compounds.forEach((id) => add(id, 0, { share: 0.5 }));
    nearTermsOf(term).forEach((near) => add(index.idOf(near), COST.nearTerm));
    const kind = after?.isNoun && !word.isNoun && !after.followsJoin && kindOf(term);
    if (kind) add(index.idOf(kind), COST.kind, { labelLimit: shelf.plainLabels });

    const completed = unfinished ? completions(unfinished, shelf) : [];
    const isWord = own !== null && term.length > 2 && isOrdinary(own, shelf);
    // A single letter begins a tenth of all words, so it is sought among the plain foods alone.
    const completion = {
      labelLimit: term.length === 1 ? shelf.plainLabels : undefined,
      isGuess: term.length < MIN_SURE_LENGTH,
    };
    completed.forEach((id) => {
      if (index.firstLabelOf(id) < (completion.labelLimit ?? Infinity))
        add(id, isWord ? COST.completionOfWord : COST.completion, completion);
    });

    // The tables have typos of their own, so a word that only a few rare foods hold may still be one.
    const isSuspect =
      own !== null &&
      term.length > MIN_SURE_LENGTH &&
      !isOrdinary(own, shelf) &&
      index.postingsOf(own).length <= MAX_USES_OF_TYPO;
    if ((isSuspect || !isKnown(term)) && compounds.length === 0 && !isOptional) {
      const mayGoOn = unfinished !== undefined && completed.length === 0;
      misspellings(term, mayGoOn, shelf).forEach(({ id, cost }) =>
        add(id, cost + (isSuspect ? COST.slip : 0), {
          isGuess: term.length < MIN_SURE_LENGTH || (cost > COST.slip && term.length < 8),
        }),
      );
      if (readings.length === 0)
        partsOf(term, shelf).forEach((id) => add(id, IMPORTANCE.unknown / 2, { isPart: true }));
    }
    return readings.sort((a, b) => b.gain - a.gain);
  });
}
