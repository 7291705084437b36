import { MAX_NOTE_LENGTH } from '../../model';
import { amountOf, weighedAmount } from '../amounts/amountOf';
import { quantityOf, type Quantity } from '../amounts/quantity';
import { usualAmount } from '../amounts/units';
import type { Catalogue } from '../food.types';
import { maxGramsOf } from '../itemOf';
import { contentOf, says, wordsIn } from '../text/clauses';
import type { Mention } from '../text/mention';
import {
  amountWordsOf,
  phrasesOf,
  straysOf,
  stretchesOf,
  tellingWordsOf,
  type Phrase,
} from '../text/phrases';
import { servedAmount } from '../text/servedAmount';
import { factorOf, isLeaving } from '../text/shares';
import { MORE } from '../text/vocabulary';
import { STATES } from '../words/states';
import { stemSet } from '../words/stem';
import { normalised, type Word } from '../words/words';
import {
  changesOf,
  gramsOf,
  itemsOf,
  kcalOf,
  replace,
  scale,
  servingsOf,
  type NotedItem,
  type Serving,
} from './plate';
import { describedBy, isMoreExact, isNamedBy, isSameKind, type Seen } from './seen';

export interface NotedMeal {
  items: NotedItem[];
  /** What the note did, ready to show. */
  changes: string[];
  /** What was not understood, or spoke of nothing in the meal, as typed. */
  unplaced: string[];
}

/** Of what the photo shows, the share that stays where the note says that more than all of it was left. */
const LEAST_EATEN = 0.1;
const IDENTITY = stemSet('thisis');
const ONLY = stemSet('only just');
const SWAPPING = stemSet('not insteadof isnt wasnt');

/** The meal so far, and what the note has left unexplained. */
interface Work {
  servings: Serving[];
  unplaced: Word[];
}

const seenIn = ({ servings }: Work) => servings.filter(({ seen, food }) => seen && food);
const termsOf = (phrase: Phrase) =>
  contentOf(phrase).flatMap(({ term }) => (STATES.includes(term) || term.startsWith('-') ? [] : term));
const saysState = (phrase: Phrase) => contentOf(phrase).some(({ term }) => STATES.includes(term));
const quantityIn = (phrase: Phrase) => phrase.mention?.quantity ?? quantityOf(phrase.parts);
const mainOf = (servings: readonly Serving[]) => [...servings].sort((a, b) => kcalOf(b) - kcalOf(a))[0];

function namedBy(work: Work, phrase: Phrase): Serving[] {
  const terms = termsOf(phrase);
  return seenIn(work).filter(({ food }) => food && isNamedBy(food, terms, phrase.mention?.food));
}

/** Gives servings the phrase's amount, and says whether it had one that fits. A count is of the main one. */
function resize(servings: readonly Serving[], phrase: Phrase, quantity: Quantity): boolean {
  const factor = factorOf(phrase, quantity);
  if (factor) scale(servings, factor);
  if (factor) return true;
  const { measured } = quantity;
  const drinks = measured?.isVolume ? servings.filter(({ food }) => food?.group === 'drink') : [];
  const main = mainOf(drinks.length > 0 ? drinks : servings);
  if (!main?.food || quantity.isAbsurd || !(quantity.isStated || quantity.inches)) return false;
  const terms = wordsIn(phrase).map(({ term }) => term);
  const amount = measured ? weighedAmount(measured, main.food) : amountOf(quantity, main.food, terms);
  const sized = measured && drinks.length === 0 ? servings : [main];
  const before = gramsOf(sized);
  const isGuess = !quantity.isStated && !amount?.unit.name.includes('inch');
  if (!amount || before <= 0 || isGuess || (!measured && amount.grams > maxGramsOf(main.food))) return false;
  if (isLeaving(phrase)) scale(sized, Math.max(1 - amount.grams / before, LEAST_EATEN));
  else if (says(phrase, MORE)) scale(sized, 1 + amount.grams / before);
  else {
    scale(sized, amount.grams / before);
    sized.forEach((serving) => Object.assign(serving, { amount, isWeighed: measured !== null }));
  }
  return true;
}

function add(work: Work, phrase: Phrase, mention: Mention): void {
  const { food, alternatives, quantity } = mention;
  const hosts = work.servings.flatMap((serving) => serving.food ?? []);
  const said = servedAmount(phrase, mention, hosts[hosts.length - 1]);
  const fitting = said && (quantity.measured || said.grams <= maxGramsOf(food)) ? said : null;
  if (!fitting) work.unplaced.push(...amountWordsOf(phrase));
  const amount = fitting ?? usualAmount(food);
  work.servings.push({
    seen: null,
    food,
    grams: amount.grams,
    amount,
    alternatives,
    isWeighed: quantity.measured !== null,
  });
}

/** The new food keeps the seen weight if it is of a like kind, and else takes its own usual one. */
function swap(serving: Serving, phrase: Phrase, { food, alternatives, quantity }: Mention): void {
  const before = serving.food ?? serving.seen?.food;
  const kcal = kcalOf(serving);
  if (before?.group !== food.group) serving.grams = usualAmount(food).grams;
  // The photo shows the food as served, so its dry weight is what holds the same energy.
  else if (saysState(phrase) && kcal > 0 && food.per100g.kcal > 0)
    serving.grams = (100 * kcal) / food.per100g.kcal;
  replace(serving, food, alternatives);
  serving.isNamed = true;
  resize([serving], phrase, quantity);
}

/** The seen food that a mention corrects: where the note says so, or names the same kind more exactly. */
function correctedBy(work: Work, phrase: Phrase, { food }: Mention): Serving | undefined {
  const open = seenIn(work).filter(({ isNamed }) => !isNamed);
  const find = (fits: (seen: Seen) => boolean) => open.find(({ seen }) => seen && fits(seen));
  const terms = termsOf(phrase);
  const isIdentity = says(phrase, IDENTITY);
  const isAdding = phrase.clause.join !== 'none' && !/^[,.;\n]$/.test(phrase.clause.joiner);
  return (
    find((seen) => isMoreExact(seen.food, terms, food)) ??
    (isAdding && !isIdentity ? undefined : find((seen) => isSameKind(seen, food))) ??
    (isIdentity ? (find((seen) => seen.food.group === food.group) ?? mainOf(open)) : undefined)
  );
}

function applyMention(work: Work, phrase: Phrase, mention: Mention, isAfterSeenFood: boolean): void {
  const { food, quantity } = mention;
  const [named] = namedBy(work, phrase);
  const hasAmount = quantity.isStated || quantity.count !== null;
  // "Plus a cola" is one more, but "chicken + rice" lists what the photo shows.
  const isExtra = says(phrase, MORE) || (phrase.clause.join === 'plus' && !isAfterSeenFood);
  if (isExtra && (!named || (hasAmount && !quantity.measured))) return add(work, phrase, mention);

  if (named) {
    const isWeighedDry = food.state === 'dry' && quantity.isStated && quantity.unit !== 'bowl';
    const isOtherState = (saysState(phrase) || isWeighedDry) && named.food?.id !== food.id;
    if (isExtra && quantity.measured && !says(phrase, MORE)) return add(work, phrase, mention);
    if (isOtherState && !isExtra) return swap(named, phrase, mention);
    named.isNamed = true;
    // "With a small salad" tells what is there, and not how much of it was eaten.
    const isOnlySize =
      !quantity.isStated && quantity.size && phrase.clause.join !== 'none' && phrase.clause.joiner !== ',';
    const isResized = !isOnlySize && resize([named], phrase, quantity);
    if (!isResized && (quantity.isStated || quantity.inches)) work.unplaced.push(...amountWordsOf(phrase));
    return;
  }

  const seen = seenIn(work);
  const holders = describedBy(
    seen.flatMap((serving) => serving.seen ?? []),
    termsOf(phrase),
  );
  const described = seen.filter((serving) => serving.seen && holders.includes(serving.seen));
  const isShare = factorOf(phrase, quantity) !== null;
  if (described.length > 1 || (described.length === 1 && (!hasAmount || isShare) && food.group !== 'drink')) {
    described.forEach((serving) => (serving.isNamed = true));
    if (!isShare || described.length > 1 || phrase.clause.join === 'none')
      resize(described, phrase, quantity);
    return;
  }
  const corrected = correctedBy(work, phrase, mention);
  if (corrected) swap(corrected, phrase, mention);
  else if (isLeaving(phrase)) work.unplaced.push(...tellingWordsOf(phrase));
  else add(work, phrase, mention);
}

/** "No rice", "left half the rice", "tofu instead of chicken". Returns the phrase that took a food's place. */
function ruleOut(
  work: Work,
  phrase: Phrase,
  neighbours: readonly (Phrase | undefined)[],
  catalogue: Catalogue,
): Phrase | undefined {
  const terms = termsOf(phrase);
  const said =
    catalogue.match(
      contentOf(phrase)
        .map(({ text }) => text)
        .join(' '),
    ) ?? undefined;
  const named = seenIn(work).filter(({ food }) => food && isNamedBy(food, terms, said));
  const quantity = quantityIn(phrase);
  if (quantity.isStated && isLeaving(phrase)) {
    if (!resize(terms.length > 0 ? named : seenIn(work), phrase, quantity))
      work.unplaced.push(...tellingWordsOf(phrase));
    return undefined;
  }
  const [first] = named;
  if (!first || quantity.isStated) {
    work.unplaced.push(...tellingWordsOf(phrase));
    return undefined;
  }
  const isSwap = SWAPPING.has(phrase.clause.rulingOut?.term ?? '') || named.length === seenIn(work).length;
  const substitute = neighbours.find(
    (other) =>
      other?.mention &&
      (isSwap || says(other, stemSet('instead'))) &&
      !says(other, MORE) &&
      namedBy(work, other).every((serving) => named.includes(serving)) &&
      other.mention.food.id !== first.food?.id,
  );
  if (substitute?.mention) swap(first, substitute, substitute.mention);
  named.slice(substitute ? 1 : 0).forEach((serving) => (serving.food = null));
  return substitute;
}

/** Where all that was seen is ruled out, the guess was wrong, and the next one is taken. */
function refill(work: Work, ruledOut: readonly Phrase[]): void {
  const [first] = work.servings;
  if (!first?.seen || work.servings.some(({ food }) => food)) return;
  const next = first.alternatives.find(
    (other) => !ruledOut.some((phrase) => isNamedBy(other, termsOf(phrase))),
  );
  if (next) return replace(first, next, []);
  first.food = first.seen.food;
  work.unplaced.push(...ruledOut.flatMap(tellingWordsOf));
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
  const ofSeen = rest.filter((phrase) => namedBy(work, phrase).length > 0);
  [...ofSeen, ...rest.filter((phrase) => !ofSeen.includes(phrase))].forEach((phrase) => {
    const { mention } = phrase;
    if (contentOf(phrase).length === 0) return;
    const [named] = mention ? [] : namedBy(work, phrase);
    if (named) {
      named.isNamed = true;
      resize([named], phrase, quantityIn(phrase));
    } else if (
      !mention ||
      mention.quantity.isAbsurd ||
      !(mention.isSure || mention.quantity.measured || ofSeen.includes(phrase))
    )
      work.unplaced.push(...tellingWordsOf(phrase));
    else {
      if (!ofSeen.includes(phrase)) work.unplaced.push(...mention.missed);
      work.unplaced.push(...straysOf(phrase));
      applyMention(
        work,
        phrase,
        mention,
        ofSeen.some((other) => phrases.indexOf(other) < phrases.indexOf(phrase)),
      );
    }
  });

  const isOnly = (phrase: Phrase) =>
    says(phrase, ONLY) && says(phrase, stemSet('the')) && !quantityIn(phrase).isStated;
  if (ofSeen.some(isOnly)) seenIn(work).forEach((serving) => serving.isNamed || (serving.food = null));
  rest
    .filter((phrase) => contentOf(phrase).length === 0)
    .forEach((phrase) => {
      const quantity = quantityIn(phrase);
      const isBareCount =
        !quantity.unit && !quantity.measured && !quantity.inches && factorOf(phrase, quantity) === null;
      const isApplied =
        !isBareCount && straysOf(phrase).length === 0 && resize(seenIn(work), phrase, quantity);
      if (!isApplied) work.unplaced.push(...tellingWordsOf(phrase));
    });
  refill(work, ruledOut);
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
  applyPhrases(work, phrasesOf(catalogue, text), catalogue);
  return {
    items: work.servings.flatMap(itemsOf),
    changes: work.servings.flatMap((serving) => changesOf(serving, weightText)),
    unplaced: stretchesOf(text, work.unplaced),
  };
}
