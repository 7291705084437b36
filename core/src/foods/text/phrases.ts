import { isPlural, quantityOf, type Part } from '../amounts/quantity';
import { isUnit } from '../amounts/vocabulary';
import { DISHES, type Catalogue } from '../food.types';
import { stemSet } from '../words/stem';
import type { Word } from '../words/words';
import {
  clausesOf,
  contentOf,
  isAttached,
  isInside,
  isPlainlyWithout,
  isStatedAmount,
  leadingAmountOf,
  says,
  wordsIn,
  type Clause,
} from './clauses';
import { readingOf, type Mention, type Piece, type Reading } from './mention';
import { DESCRIBING, LEAVING, MORE, SHARES_EATEN, type Join } from './vocabulary';

/** A stretch of a text: one food, something ruled out, an amount by itself, or words that fit nothing. */
export interface Phrase {
  /** Its first clause. */
  clause: Clause;
  parts: Part[];
  mention: Mention | null;
}

const MAX_PIECES_IN_NAME = 6;
/** What it costs to read a clause as one more food, by its join. "Fried in butter" is seldom a second food. */
const NEW_FOOD_COST: Record<Join, number> = {
  none: 3.5,
  list: 2.7,
  with: 3,
  inside: 4.5,
  madeOf: Infinity,
  plus: 0,
  stop: 0,
};
/** What it costs to read two listed things as one dish. Those listed after "with" are its parts. */
const LISTED_AS_ONE_COST = 1.5;
/** An amount, or the start of a text, promises a food. */
const PROMISED_FOOD_COST = 4;

const FILLED_BREAD = /sandwich|burger|\b(sub|wrap|dog|blt)\b/i;
const TOTAL = stemSet('total altogether');

const hasWeight = (parts: readonly Part[]) => parts.some(({ kind }) => kind === 'measured');

/** "Salmon, 200 g" weighs the salmon. A bare "half" or "200 g in total" may speak of the whole meal. */
function belongsTo(piece: Piece, clause: Clause): boolean {
  if (clause.rulingOut || says(clause, SHARES_EATEN) || says(clause, LEAVING) || says(clause, MORE))
    return false;
  const { count, unit, measured, isStated, size } = quantityOf(clause.parts);
  if (measured) return !hasWeight(piece.parts) && !says(clause, TOTAL);
  if (!isStated) return says(clause, DESCRIBING) || size !== null;
  const hasOwn = piece.parts.some(isStatedAmount);
  return isInside(clause.join) || (!hasOwn && (unit !== null || (count ?? 0) >= 1));
}

function piecesOf(clauses: readonly Clause[]): Piece[] {
  const pieces: Piece[] = [];
  let named: Piece | undefined;
  clauses.forEach((clause) => {
    const hasContent = contentOf(clause).length > 0;
    const last = pieces[pieces.length - 1];
    if (!hasContent && named && named === last && belongsTo(named, clause)) {
      named.parts = named.parts.concat(clause.parts);
      return;
    }
    if (isPlainlyWithout(clause)) named?.without.push(clause);
    // In "a cup with rice" and "200 g, chicken", the amount comes first.
    const isLoose =
      last &&
      last !== named &&
      !last.clause.rulingOut &&
      !clause.rulingOut &&
      hasContent &&
      !clause.parts.some(isStatedAmount);
    const isLed =
      isLoose &&
      (isAttached(clause) || hasWeight(last.parts)) &&
      wordsIn(last).some(({ term }) => isUnit(term)) &&
      (!named || last.clause.join !== 'none');
    if (isLed) pieces.pop();
    const led = isLed ? { ...last.clause, parts: last.parts.concat(clause.parts) } : clause;
    const piece = { clause: led, parts: led.parts, without: [] };
    pieces.push(piece);
    if (hasContent && !clause.rulingOut) named = piece;
  });
  return pieces;
}

const namesFood = ({ clause }: Piece) => !clause.rulingOut && contentOf(clause).length > 0;

/** The cost of reading one more piece as part of the same food, or Infinity where it cannot be. */
function joinCost(span: readonly Piece[], next: Piece): number {
  const { clause } = next;
  const lead = leadingAmountOf(clause);
  const last = span[span.length - 1]?.clause;
  if (clause.join === 'plus' || clause.join === 'stop' || (lead && isStatedAmount(lead))) return Infinity;
  if (says(clause, MORE) || (hasWeight(next.parts) && span.some(({ parts }) => hasWeight(parts))))
    return Infinity;
  if (clause.join !== 'list' || span.some((piece, at) => at > 0 && isAttached(piece.clause))) return 0;
  // "2 eggs and bacon" counts the eggs, and not plates of both.
  const isCounted =
    last && last.parts.some(isStatedAmount) && isPlural(contentOf(last).pop()) && clause.joiner !== ',';
  return isCounted && quantityOf(last.parts).unit === null && !hasWeight(last.parts)
    ? Infinity
    : LISTED_AS_ONE_COST * (lead ? 2 : 1);
}

/** "Eggs toast coffee", dictated without a pause. "Strawberry banana smoothie" stays one food. */
function runTogether({ clause, without }: Piece, read: (pieces: Piece[]) => Reading): Phrase[] | null {
  const content = contentOf(clause);
  const placeOf = (word: Word | undefined) =>
    word ? clause.parts.findIndex(({ words }) => words[0] === word) : clause.parts.length;
  const phrases: Phrase[] = [];
  for (let from = 0; from < content.length;) {
    const length = [3, 2, 1].find((words) => {
      const parts = clause.parts.slice(
        from === 0 ? 0 : placeOf(content[from]),
        placeOf(content[from + words]),
      );
      const own = { ...clause, parts };
      const { mention, cost } =
        from + words <= content.length ? read([{ clause: own, parts, without }]) : { mention: null, cost: 0 };
      return mention?.missed.length === 0 && cost < 0 && phrases.push({ clause: own, parts, mention });
    });
    if (!length) return null;
    from += length;
  }
  const lastGroup = phrases[phrases.length - 1]?.mention?.food.group ?? 'main';
  const endsInDish = DISHES.includes(lastGroup) || lastGroup === 'drink' || lastGroup === 'snack';
  // "Cheese wrap" and "toast butter jam" are bread and what is on it.
  const isFilledBread =
    !endsInDish &&
    phrases.some(({ mention }) => mention?.food.group === 'bread' && !/ bread$/.test(mention.food.name));
  const hasPluralInside = phrases.slice(0, -1).some((phrase) => isPlural(contentOf(phrase).pop()));
  return phrases.length > 1 && (hasPluralInside || isFilledBread || (content.length > 2 && !endsInDish))
    ? phrases
    : null;
}

/** A list after "made with" goes on naming ingredients. */
function joinAt(pieces: readonly Piece[], at: number): Join {
  const join = pieces[at]?.clause.join ?? 'none';
  const isListed =
    (join === 'list' || pieces[at]?.clause.joiner === '+') && at > 0 && joinAt(pieces, at - 1) === 'madeOf';
  return isListed ? 'madeOf' : join;
}

/** A sandwich already holds the bread that it is "on", and a pizza "from a pizza chain" is one pizza. */
function isPartOf(host: Mention | undefined, { food, kind }: Mention, { join, joiner }: Clause): boolean {
  const isBread = food.group === 'bread' && /^(on|in)$/.test(joiner);
  return (isBread && FILLED_BREAD.test(host?.food.name ?? '')) || (isInside(join) && kind === host?.kind);
}

/** Whether two neighbouring pieces must not be read as one food. */
type AreApart = (first: Piece, second: Piece) => boolean;

interface Path {
  cost: number;
  spans: { pieces: Piece[]; mention: Mention | null }[];
}

/** The cheapest way to group pieces into foods: "mac and cheese" is one, and "toast with butter" two. */
function grouped(
  pieces: readonly Piece[],
  read: (pieces: Piece[]) => Reading,
  areApart: AreApart,
): Path['spans'] {
  const paths: Path[] = [{ cost: 0, spans: [] }];
  pieces.forEach((first, from) => {
    const before = paths[from] ?? { cost: 0, spans: [] };
    const offer = (span: Piece[], mention: Mention | null, cost: number) => {
      const to = from + span.length;
      if (before.cost + cost < (paths[to]?.cost ?? Infinity))
        paths[to] = { cost: before.cost + cost, spans: [...before.spans, { pieces: span, mention }] };
    };
    const lead = leadingAmountOf(first.clause);
    const isPromised =
      from === 0 || first.parts.some(isStatedAmount) || (lead !== undefined && !isInside(first.clause.join));
    const host = before.spans.filter(({ mention }) => mention).pop()?.mention ?? undefined;
    const newFoodCost = isPromised || !host ? 0 : NEW_FOOD_COST[joinAt(pieces, from)];
    const { unit, measured } = quantityOf(first.parts);
    const isMeasured = unit !== null || measured !== null;
    let cost = 0;
    for (
      let to = from + 1;
      to <= Math.min(pieces.length, from + MAX_PIECES_IN_NAME) && cost < Infinity;
      to++
    ) {
      const span = pieces.slice(from, to);
      const reading = read(span);
      if (span.length === 1) offer(span, null, reading.costOfNone + (isPromised ? PROMISED_FOOD_COST : 0));
      // A piece that the food does not account for at all is better left by itself.
      const isIdle = (piece: Piece) =>
        contentOf(piece).every((word) => reading.mention?.missed.includes(word));
      const isPart = reading.mention && isPartOf(host, reading.mention, first.clause);
      const isDoubtful = !reading.mention?.isSure && !isMeasured && host !== undefined;
      if (reading.mention && !isPart && !isDoubtful)
        offer(
          span,
          reading.mention,
          cost + newFoodCost + reading.cost + (isIdle(span[span.length - 1] ?? first) ? 0.01 : 0),
        );
      const next = pieces[to];
      cost += next && !areApart(span[span.length - 1] ?? first, next) ? joinCost(span, next) : Infinity;
    }
  });
  return paths[pieces.length]?.spans ?? [];
}

/** Reads a normalised text, in its order. Lines and notes both start here. */
export function phrasesOf(catalogue: Catalogue, text: string, areApart: AreApart = () => false): Phrase[] {
  const pieces = piecesOf(clausesOf(text));
  const read = (span: Piece[]) => readingOf(catalogue, span);
  const spans = grouped(pieces.filter(namesFood), read, areApart);
  return pieces.flatMap((piece): Phrase[] => {
    if (!namesFood(piece)) return [{ clause: piece.clause, parts: piece.parts, mention: null }];
    const span = spans.find((each) => each.pieces[0] === piece);
    if (!span) return [];
    const isWhole = span.pieces.length > 1 || (span.mention?.missed.length === 0 && span.mention.isSure);
    const several = isWhole ? null : runTogether(piece, read);
    return (
      several ?? [
        { clause: piece.clause, parts: span.pieces.flatMap(({ parts }) => parts), mention: span.mention },
      ]
    );
  });
}
