import { isPlural, quantityOf, type Part } from '../amounts/quantity';
import type { Catalogue } from '../food.types';
import { contentOf, isAttached, isInside, isStatedAmount, leadingAmountOf, type Clause } from './clauses';
import { readingOf, type Mention } from './mention';
import { hasWeight, type Piece } from './pieces';
import type { Join } from './vocabulary';

/** Neighbouring pieces that name one food, or one piece that names none. */
export interface Span {
  pieces: Piece[];
  /** The piece that it starts with, as it was given. */
  first: Piece;
  mention: Mention | null;
}

/** Whether two neighbouring pieces must not be read as one food. */
export type AreApart = (first: Piece, second: Piece) => boolean;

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
const LISTED_AS_ONE_COST = { and: 1.5, comma: 2.5, withArticle: 3 };
/** What it costs to read a count as part of a name: "a cup of Kashi 7 Whole Grain". */
const NUMBER_IN_NAME_COST = 1;
/** An amount, or the start of a text, promises a food. */
const PROMISED_FOOD_COST = 4;
/** Breaks the tie for a piece that the food does not account for at all: it is left by itself. */
const IDLE_COST = 0.01;

const FILLED_BREAD = /sandwich|burger|\b(sub|wrap|dog|blt)\b/i;

const isBareCount = (clause: Clause) => {
  const { isStated, unit, measured } = quantityOf(clause.parts);
  return isStated && !unit && !measured;
};

/** The cost of reading one more piece as part of the same food, or Infinity where it cannot be. */
function joinCost(span: readonly Piece[], next: Piece): number {
  const { clause } = next;
  const lead = leadingAmountOf(clause);
  const isMeasured = span.some(({ parts }) => hasWeight(parts) || quantityOf(parts).unit !== null);
  if (clause.join === 'plus' || clause.join === 'stop') return Infinity;
  if (lead && isStatedAmount(lead)) {
    return clause.join === 'none' && isMeasured && isBareCount(clause) ? NUMBER_IN_NAME_COST : Infinity;
  }
  if (hasWeight(next.parts) && span.some(({ parts }) => hasWeight(parts))) return Infinity;
  if (
    clause.join !== 'list' ||
    clause.joiner === 'or' ||
    span.some((piece, at) => at > 0 && isAttached(piece.clause))
  )
    return 0;
  // "2 eggs and bacon" counts the eggs, and not plates of both.
  const last = span[span.length - 1]?.clause;
  const isCounted = last && isBareCount(last) && isPlural(contentOf(last).pop()) && clause.joiner !== ',';
  if (isCounted) return Infinity;
  // One cup of "rice and beans" measures both.
  if (!lead && isMeasured && clause.joiner === 'and') return 0;
  return lead ? LISTED_AS_ONE_COST.withArticle : LISTED_AS_ONE_COST[clause.joiner === ',' ? 'comma' : 'and'];
}

/** Inside a name, a count counts nothing. */
function asPartOfName(piece: Piece): Piece {
  const lead = leadingAmountOf(piece.clause);
  if (!lead || !isStatedAmount(lead)) return piece;
  return {
    ...piece,
    parts: piece.parts.map((part): Part => (part === lead ? { kind: 'stray', words: part.words } : part)),
  };
}

/** A list after "made with" goes on naming ingredients, and of "beef or pork" only one was eaten. */
function joinAt(pieces: readonly Piece[], at: number): Join {
  const { join, joiner } = pieces[at]?.clause ?? { join: 'none', joiner: '' };
  const isIngredient = (join === 'list' || joiner === '+') && at > 0 && joinAt(pieces, at - 1) === 'madeOf';
  return isIngredient || joiner === 'or' ? 'madeOf' : join;
}

/** A sandwich already holds the bread that it is "on", and a pizza "from a pizza chain" is one pizza. */
function isPartOf(host: Mention | undefined, { food, kind }: Mention, { join, joiner }: Clause): boolean {
  const isBread = food.group === 'bread' && /^(on|in)$/.test(joiner);
  return (isBread && FILLED_BREAD.test(host?.food.name ?? '')) || (isInside(join) && kind === host?.kind);
}

/** Each way to go on from a piece, with its cost. `host` is the food before it. */
function spansFrom(
  catalogue: Catalogue,
  pieces: readonly Piece[],
  from: number,
  host: Mention | undefined,
  areApart: AreApart,
) {
  const spans: { span: Span; cost: number }[] = [];
  const first = pieces[from];
  if (!first) return spans;
  const hasArticle = leadingAmountOf(first.clause) !== undefined && !isInside(first.clause.join);
  const isPromised = from === 0 || first.parts.some(isStatedAmount) || hasArticle;
  const newFoodCost = isPromised || !host ? 0 : NEW_FOOD_COST[joinAt(pieces, from)];
  const { unit, measured } = quantityOf(first.parts);
  const mayBeUnsure = !host || unit !== null || measured !== null;

  let joined: Piece[] = [];
  let joinCosts = 0;
  for (const piece of pieces.slice(from, from + MAX_PIECES_IN_NAME)) {
    const last = pieces[from + joined.length - 1];
    if (last && joined.length > 0) joinCosts += areApart(last, piece) ? Infinity : joinCost(joined, piece);
    if (joinCosts === Infinity) break;
    joined = [...joined, joined.length > 0 ? asPartOfName(piece) : piece];
    const { mention, cost, costOfNone } = readingOf(catalogue, joined);
    if (joined.length === 1)
      spans.push({
        span: { pieces: joined, first, mention: null },
        cost: costOfNone + (isPromised ? PROMISED_FOOD_COST : 0),
      });
    if (!mention || !(mention.isSure || mayBeUnsure) || isPartOf(host, mention, first.clause)) continue;
    const isIdle = joined.length > 1 && contentOf(piece).every((word) => mention.missed.includes(word));
    spans.push({
      span: { pieces: joined, first, mention },
      cost: joinCosts + newFoodCost + cost + (isIdle ? IDLE_COST : 0),
    });
  }
  return spans;
}

/** The cheapest way to group pieces into foods: "mac and cheese" is one, and "toast with butter" two. */
export function grouped(catalogue: Catalogue, pieces: readonly Piece[], areApart: AreApart): Span[] {
  const paths: { cost: number; spans: Span[] }[] = [{ cost: 0, spans: [] }];
  pieces.forEach((_, from) => {
    const before = paths[from] ?? { cost: 0, spans: [] };
    const host = before.spans.flatMap(({ mention }) => mention ?? []).pop();
    spansFrom(catalogue, pieces, from, host, areApart).forEach(({ span, cost }) => {
      const to = from + span.pieces.length;
      if (before.cost + cost < (paths[to]?.cost ?? Infinity))
        paths[to] = { cost: before.cost + cost, spans: [...before.spans, span] };
    });
  });
  return paths[pieces.length]?.spans ?? [];
}
