import { MAX_NOTE_LENGTH } from '../../model';
import type { Catalogue } from '../food.types';
import { contentOf, says } from '../text/clauses';
import { phrasesOf, type Phrase } from '../text/phrases';
import type { Piece } from '../text/pieces';
import { straysOf, stretchesOf } from '../text/phraseWords';
import { factorOf } from '../text/shares';
import { MORE } from '../text/vocabulary';
import { isState } from '../words/states';
import { stemSet } from '../words/stem';
import { normalised, textOf } from '../words/words';
import { applyMention } from './applyMention';
import { changesOf, itemsOf, servingsOf, type NotedItem } from './plate';
import { refill, ruleOut } from './ruleOut';
import { isNamedBy, type Seen } from './seen';
import { leaveUnplaced, namedBy, quantityIn, resize, seenIn, termsOf, type Work } from './work';

export interface NotedMeal {
  items: NotedItem[];
  /** What the note did, ready to show. */
  changes: string[];
  /** What was not understood, or spoke of nothing in the meal, as typed. */
  unplaced: string[];
}

const ONLY = stemSet('only just');
const THE = stemSet('the');

/** "Half", "860 g", "3 slices". A bare "2" could count anything. */
function resizeMeal(work: Work, phrase: Phrase): void {
  const quantity = quantityIn(phrase);
  const isBareCount =
    !quantity.unit && !quantity.measured && !quantity.inches && factorOf(phrase, quantity) === null;
  if (isBareCount || straysOf(phrase).length > 0 || !resize(seenIn(work), phrase, quantity))
    leaveUnplaced(work, phrase);
}

function applyPhrases(work: Work, phrases: readonly Phrase[], catalogue: Catalogue): void {
  const isRuledOut = (phrase: Phrase) =>
    phrase.clause.rulingOut !== null || (phrase.clause.mayBeRuledOut && namedBy(work, phrase).length > 0);
  const ruledOut = phrases.filter(isRuledOut);
  const substitutes = ruledOut.map((phrase) => {
    const at = phrases.indexOf(phrase);
    const [before, after] = [phrases[at - 1], phrases[at + 1]].map((other) =>
      other && ruledOut.includes(other) ? undefined : other,
    );
    return ruleOut(
      work,
      phrase,
      phrase.clause.rulingOut?.term === 'insteadof' ? [before, after] : [after, before],
      catalogue,
    );
  });
  const rest = phrases.filter((phrase) => !ruledOut.includes(phrase) && !substitutes.includes(phrase));

  // Foods that were seen as named go first, so that none of them is taken for a mistake.
  const ofFoods = rest.filter((phrase) => contentOf(phrase).length > 0);
  const ofSeen = ofFoods.filter((phrase) => namedBy(work, phrase).length > 0);
  [...ofSeen, ...ofFoods.filter((phrase) => !ofSeen.includes(phrase))].forEach((phrase) =>
    applyMention(
      work,
      phrase,
      ofSeen.some((other) => phrases.indexOf(other) < phrases.indexOf(phrase)),
    ),
  );

  const isAllThatWasEaten = (phrase: Phrase) =>
    says(phrase, ONLY) && says(phrase, THE) && !quantityIn(phrase).isStated;
  if (ofSeen.some(isAllThatWasEaten))
    seenIn(work)
      .filter(({ isNamed }) => !isNamed)
      .forEach((serving) => (serving.food = null));
  rest.filter((phrase) => !ofFoods.includes(phrase)).forEach((phrase) => resizeMeal(work, phrase));
  refill(work, ruledOut);
}

/** Where the photo shows chicken and no rice, "chicken and rice" adds the rice, and not a dish of both. */
function areApart(work: Work, catalogue: Catalogue, first: Piece, second: Piece): boolean {
  const isSeen = (piece: Piece) => seenIn(work).some(({ food }) => food && isNamedBy(food, termsOf(piece)));
  const isFood = (piece: Piece) =>
    !contentOf(piece).every(({ term }) => isState(term)) &&
    catalogue.match(textOf(contentOf(piece))) !== null;
  const isListed = second.clause.join === 'list' || second.clause.join === 'with';
  return (
    says(second, MORE) || (isListed && isSeen(first) !== isSeen(second) && [first, second].every(isFood))
  );
}

/**
 * Corrects a photo's estimate by what the user wrote. A note adds to the meal or resizes it. It removes or replaces
 * a food only where it says so, or names the same kind of food more exactly. Any other text in it does nothing.
 */
export function applyNote(
  catalogue: Catalogue,
  items: readonly Seen['item'][],
  note: string,
  weightText: (grams: number) => string = (grams) => `${grams} g`,
): NotedMeal {
  const text = normalised(note.slice(0, MAX_NOTE_LENGTH));
  const work: Work = { servings: servingsOf(catalogue, items), unplaced: [] };
  const phrases = phrasesOf(catalogue, text, (first, second) => areApart(work, catalogue, first, second));
  applyPhrases(work, phrases, catalogue);
  return {
    items: work.servings.flatMap(itemsOf),
    changes: work.servings.flatMap((serving) => changesOf(serving, weightText)),
    unplaced: stretchesOf(text, work.unplaced),
  };
}
