import type { Catalogue } from '../food.types';
import { contentOf, says } from '../text/clauses';
import type { Phrase } from '../text/phrases';
import { isLeaving } from '../text/shares';
import { MORE } from '../text/vocabulary';
import { stemSet } from '../words/stem';
import { textOf } from '../words/words';
import { replace } from './plate';
import { isNamedBy } from './seen';
import { leaveUnplaced, namedBy, quantityIn, resize, seenIn, swap, termsOf, type Work } from './work';

const SWAPPING = stemSet('not insteadof isnt wasnt');
const INSTEAD = stemSet('instead');

/** "No rice", "left half the rice", "tofu instead of chicken". Returns the phrase that took a food's place. */
export function ruleOut(
  work: Work,
  phrase: Phrase,
  neighbours: readonly (Phrase | undefined)[],
  catalogue: Catalogue,
): Phrase | undefined {
  const terms = termsOf(phrase);
  const said = catalogue.match(textOf(contentOf(phrase))) ?? undefined;
  const named = seenIn(work).filter(({ food }) => food && isNamedBy(food, terms, said));
  const quantity = quantityIn(phrase);
  if (quantity.isStated && isLeaving(phrase)) {
    if (!resize(terms.length > 0 ? named : seenIn(work), phrase, quantity)) leaveUnplaced(work, phrase);
    return undefined;
  }
  const [first] = named;
  if (!first || quantity.isStated) {
    leaveUnplaced(work, phrase);
    return undefined;
  }
  const isSwap = SWAPPING.has(phrase.clause.rulingOut?.term ?? '') || named.length === seenIn(work).length;
  const substitute = neighbours.find(
    (other) =>
      other?.mention &&
      (isSwap || says(other, INSTEAD)) &&
      !says(other, MORE) &&
      namedBy(work, other).every((serving) => named.includes(serving)) &&
      other.mention.food.id !== first.food?.id,
  );
  if (substitute?.mention) swap(first, substitute, substitute.mention);
  named.slice(substitute ? 1 : 0).forEach((serving) => (serving.food = null));
  return substitute;
}

/** Where all that was seen is ruled out, the guess was wrong, and the next one is taken. */
export function refill(work: Work, ruledOut: readonly Phrase[]): void {
  const [first] = work.servings;
  if (!first?.seen || work.servings.some(({ food }) => food)) return;
  const next = first.alternatives.find(
    (other) => !ruledOut.some((phrase) => isNamedBy(other, termsOf(phrase))),
  );
  if (next) return replace(first, next, []);
  first.food = first.seen.food;
  ruledOut.forEach((phrase) => leaveUnplaced(work, phrase));
}
