import { amountOf } from '../amounts/amountOf';
import { quantityOf } from '../amounts/quantity';
import { amountIn, measureOf, usualAmount, type Amount } from '../amounts/units';
import { DISHES, type Catalogue, type Food, type OfferedItem } from '../food.types';
import { itemOf, maxGramsOf } from '../itemOf';
import { normalised, textOf, type Word } from '../words/words';
import { contentOf, isPlainlyWithout, wordsIn } from './clauses';
import type { Mention } from './mention';
import { phrasesOf, type Phrase } from './phrases';
import { amountWordsOf, straysOf, stretchesOf, tellingWordsOf } from './phraseWords';
import { servedAmount } from './servedAmount';
import { factorOf } from './shares';

export const MAX_LINE_LENGTH = 500;
/** An amount past an item's limits is spread over several items, and beyond this many it is taken for a slip. */
const MAX_ITEMS_OF_ONE_FOOD = 6;

export interface LineItem extends OfferedItem {
  foodId: string;
  amount: Amount;
  /** The user's words for it. */
  said: string;
}

export interface ParsedLine {
  items: LineItem[];
  /** Words that became no food and no amount, as typed. */
  unplaced: string[];
}

interface Served {
  phrase: Phrase;
  mention: Mention;
  amount: Amount;
}

const itemsNeeded = (food: Food, { grams }: Amount) => Math.max(1, Math.ceil(grams / maxGramsOf(food)));

/** People weigh food before cooking as often as after, so that is the first thing offered in its place. */
function alternativesOf(catalogue: Catalogue, { food, alternatives, quantity }: Mention): Food[] {
  const uncooked = food.state === 'cooked' && quantity.measured && catalogue.match(`raw ${food.name}`);
  return uncooked && !uncooked.state
    ? [uncooked, ...alternatives.filter(({ id }) => id !== uncooked.id)]
    : alternatives;
}

function itemsOf(catalogue: Catalogue, { phrase, mention, amount: total }: Served, text: string): LineItem[] {
  const { food, quantity } = mention;
  const length = itemsNeeded(food, total);
  const amount = amountIn(total.unit, total.count / length);
  const words = tellingWordsOf(phrase);
  const terms = wordsIn(phrase).map(({ term }) => term);
  // "2 slices" of another bread are two of its own slices.
  const alternativeOf = (other: Food) => {
    const own = (length === 1 && quantity.unit && amountOf(quantity, other, terms)) || null;
    return { ...itemOf(other, (own ?? amount).grams), ...(own && measureOf(own)) };
  };
  const item = {
    ...itemOf(food, Math.max(1, amount.grams)),
    ...measureOf(amount),
    amount,
    said: text.slice(words[0]?.start, words[words.length - 1]?.end),
    alternatives: alternativesOf(catalogue, mention).map(alternativeOf),
  };
  return Array.from({ length }, () => ({ ...item }));
}

/** "No sugar" says nothing new of black coffee, but a burger's figures still hold its cheese. */
const ignoredWordsOf = (catalogue: Catalogue, { food, ignored }: Mention) =>
  ignored
    .filter((clause) => DISHES.includes(food.group) || !catalogue.match(textOf(contentOf(clause))))
    .flatMap((clause) => tellingWordsOf({ clause, parts: clause.parts }));

/** The foods and amounts of a typed or dictated line. What lies past `MAX_LINE_LENGTH` is unplaced. */
export function parseLine(catalogue: Catalogue, line: string): ParsedLine {
  const text = normalised(line.slice(0, MAX_LINE_LENGTH));
  const served: Served[] = [];
  const unplaced: Word[] = [];
  phrasesOf(catalogue, text).forEach((phrase) => {
    const { mention, clause } = phrase;
    const last = served[served.length - 1];
    // "Burger without cheese and pickles" has no pickles, but "tea, no sugar, and toast" has toast.
    const isRuledOut =
      clause.mayBeRuledOut && ['condiment', 'vegetable', 'dairy'].includes(mention?.food.group ?? '');
    if (mention && !isRuledOut && !mention.quantity.isAbsurd) {
      const said = servedAmount(phrase, mention, last?.mention.food);
      const amount = said && itemsNeeded(mention.food, said) <= MAX_ITEMS_OF_ONE_FOOD ? said : null;
      served.push({ phrase, mention, amount: amount ?? usualAmount(mention.food) });
      unplaced.push(
        ...mention.missed.filter(({ text: word }) => !amount?.unit.name.split(' ').includes(word)),
        ...straysOf(phrase),
        ...ignoredWordsOf(catalogue, mention),
        ...(amount ? [] : amountWordsOf(phrase)),
      );
      return;
    }
    const isBare = contentOf(phrase).length === 0;
    const factor = isBare ? factorOf(phrase, quantityOf(phrase.parts)) : null;
    if (last && factor) last.amount = amountIn(last.amount.unit, last.amount.count * factor);
    else if (!last || isBare || !isPlainlyWithout(clause)) unplaced.push(...tellingWordsOf(phrase));
  });
  const rest = line.slice(MAX_LINE_LENGTH).trim();
  return {
    items: served.flatMap((each) => itemsOf(catalogue, each, text)),
    unplaced: [...stretchesOf(text, unplaced), ...(rest ? [rest] : [])],
  };
}
