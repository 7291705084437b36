import { says } from '../text/clauses';
import type { Mention } from '../text/mention';
import type { Phrase } from '../text/phrases';
import { amountWordsOf, straysOf } from '../text/phraseWords';
import { factorOf, isLeaving } from '../text/shares';
import { MORE } from '../text/vocabulary';
import { stemSet } from '../words/stem';
import type { Serving } from './plate';
import { describedBy, isMoreExact, isSameKind, namedTermsOf, type Seen } from './seen';
import {
  add,
  leaveUnplaced,
  mainOf,
  namedBy,
  quantityIn,
  resize,
  saysState,
  seenIn,
  swap,
  termsOf,
  type Work,
} from './work';

const IDENTITY = stemSet('thisis');

/** It follows "with", "and" or "plus", and does not start a sentence of its own. */
const isAdding = ({ clause }: Phrase) => clause.join !== 'none' && !/^[,.;\n]$/.test(clause.joiner);
const hasAmount = ({ quantity }: Mention) => quantity.isStated || quantity.count !== null;

/** The seen food that a mention corrects: where the note says so, or names the same kind more exactly. */
function correctedBy(work: Work, phrase: Phrase, { food }: Mention): Serving | undefined {
  const open = seenIn(work).filter(({ isNamed }) => !isNamed);
  const find = (fits: (seen: Seen) => boolean) => open.find(({ seen }) => seen && fits(seen));
  const terms = termsOf(phrase);
  const isIdentity = says(phrase, IDENTITY);
  return (
    find((seen) => isMoreExact(seen.food, terms, food)) ??
    (isAdding(phrase) && !isIdentity ? undefined : find((seen) => isSameKind(seen, food))) ??
    (isIdentity ? (find((seen) => seen.food.group === food.group) ?? mainOf(open)) : undefined)
  );
}

/** The mention names a seen food, so it can give its amount, or say that it was weighed raw. */
function applyToNamed(work: Work, named: Serving, phrase: Phrase, mention: Mention, isExtra: boolean): void {
  const { food, quantity } = mention;
  // "Plus 50 g rice" and "another cola" are more beside it. "Extra rice" and "50 g more rice" enlarge it.
  const isBeside = quantity.measured ? !says(phrase, MORE) : hasAmount(mention);
  if (isExtra && isBeside) return add(work, phrase, mention);
  const isWeighedDry = food.state === 'dry' && quantity.isStated && quantity.unit !== 'bowl';
  const isOtherState = (saysState(phrase) || isWeighedDry) && named.food?.id !== food.id;
  if (isOtherState && !isExtra) return swap(named, phrase, mention);

  named.isNamed = true;
  // "With a small salad" tells what is there, and not how much of it was eaten.
  const isOnlySize = !quantity.isStated && quantity.size && isAdding(phrase);
  const isResized = !isOnlySize && resize([named], phrase, quantity);
  if (!isResized && (quantity.isStated || quantity.inches)) work.unplaced.push(...amountWordsOf(phrase));
}

function applyToOthers(work: Work, phrase: Phrase, mention: Mention): void {
  const { food, quantity } = mention;
  const seen = seenIn(work);
  const holders = describedBy(
    seen.flatMap((serving) => serving.seen ?? []),
    termsOf(phrase),
    food,
  );
  const described = seen.filter((serving) => serving.seen && holders.includes(serving.seen));
  const isShare = factorOf(phrase, quantity) !== null;
  if (described.length > 1 || (described.length === 1 && (!hasAmount(mention) || isShare))) {
    described.forEach((serving) => (serving.isNamed = true));
    if (!isShare || !isAdding(phrase)) resize(described, phrase, quantity);
    return;
  }
  const corrected = correctedBy(work, phrase, mention);
  if (corrected) swap(corrected, phrase, mention);
  else if (isLeaving(phrase)) leaveUnplaced(work, phrase);
  else add(work, phrase, mention);
}

/** Applies a phrase that may name a food. A food that is only guessed at is never added. */
export function applyMention(work: Work, phrase: Phrase, isAfterSeenFood: boolean): void {
  const { mention } = phrase;
  const [named] = namedBy(work, phrase);
  if (named && !mention) {
    named.isNamed = true;
    resize([named], phrase, quantityIn(phrase));
    return;
  }
  if (!mention || mention.quantity.isAbsurd || !(named || mention.isSure || mention.quantity.measured))
    return leaveUnplaced(work, phrase);

  const ownWords = named?.food ? namedTermsOf(named.food) : [];
  work.unplaced.push(...mention.missed.filter(({ term }) => !ownWords.includes(term)), ...straysOf(phrase));
  // "Plus a cola" is one more, but "chicken + rice" lists what the photo shows.
  const isExtra = says(phrase, MORE) || (phrase.clause.join === 'plus' && !isAfterSeenFood);
  if (named) applyToNamed(work, named, phrase, mention, isExtra);
  else if (isExtra) add(work, phrase, mention);
  else applyToOthers(work, phrase, mention);
}
