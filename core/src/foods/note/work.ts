import { amountOf, weighedAmount } from '../amounts/amountOf';
import { quantityOf, type Quantity } from '../amounts/quantity';
import { usualAmount } from '../amounts/units';
import { maxGramsOf } from '../itemOf';
import { contentOf, says, wordsIn } from '../text/clauses';
import type { Mention } from '../text/mention';
import type { Phrase } from '../text/phrases';
import { amountWordsOf, tellingWordsOf } from '../text/phraseWords';
import { servedAmount } from '../text/servedAmount';
import { factorOf, isLeaving } from '../text/shares';
import { MORE } from '../text/vocabulary';
import { STATES } from '../words/states';
import type { Word } from '../words/words';
import { gramsOf, kcalOf, replace, scale, type Serving } from './plate';
import { isNamedBy } from './seen';

/** Of what the photo shows, the share that stays where the note says that more than all of it was left. */
const LEAST_EATEN = 0.1;

/** The meal so far, and what the note has left unexplained. */
export interface Work {
  servings: Serving[];
  unplaced: Word[];
}

export const seenIn = ({ servings }: Work) => servings.filter(({ seen, food }) => seen && food);
/** The words by which a phrase names its food, but for raw, dry and cooked. */
export const termsOf = (phrase: Pick<Phrase, 'parts'> & Partial<Phrase>): string[] =>
  wordsIn(phrase)
    .filter((word) => contentOf(phrase).includes(word) || phrase.mention?.named.includes(word))
    .flatMap(({ term }) => (STATES.includes(term) || term.startsWith('-') ? [] : term));
export const saysState = (phrase: Phrase) => contentOf(phrase).some(({ term }) => STATES.includes(term));
export const quantityIn = (phrase: Phrase) => phrase.mention?.quantity ?? quantityOf(phrase.parts);
export const mainOf = (servings: readonly Serving[]) =>
  [...servings].sort((a, b) => kcalOf(b) - kcalOf(a))[0];

export const leaveUnplaced = (work: Work, phrase: Phrase): void =>
  void work.unplaced.push(...tellingWordsOf(phrase));

export function namedBy(work: Work, phrase: Phrase): Serving[] {
  const terms = termsOf(phrase);
  return seenIn(work).filter(({ food }) => food && isNamedBy(food, terms, phrase.mention?.food));
}

/** Gives servings the phrase's amount, and says whether it had one that fits. A count is of the main one. */
export function resize(servings: readonly Serving[], phrase: Phrase, quantity: Quantity): boolean {
  const factor = factorOf(phrase, quantity);
  if (factor) {
    scale(servings, factor);
    return true;
  }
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

export function add(work: Work, phrase: Phrase, mention: Mention): void {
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
export function swap(serving: Serving, phrase: Phrase, { food, alternatives, quantity }: Mention): void {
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
