import type { Part } from '../amounts/quantity';
import type { Catalogue } from '../food.types';
import { clausesOf, type Clause } from './clauses';
import { grouped, type AreApart } from './grouping';
import type { Mention } from './mention';
import { namesFood, piecesOf } from './pieces';
import { runTogether } from './runTogether';

/** A stretch of a text: one food, something ruled out, an amount by itself, or words that fit nothing. */
export interface Phrase {
  /** Its first clause. */
  clause: Clause;
  parts: Part[];
  mention: Mention | null;
}

/** Reads a normalised text, in its order. Lines and notes both start here. */
export function phrasesOf(catalogue: Catalogue, text: string, areApart: AreApart = () => false): Phrase[] {
  const pieces = piecesOf(clausesOf(text));
  const spans = grouped(catalogue, pieces.filter(namesFood), areApart);
  return pieces.flatMap((piece): Phrase[] => {
    if (!namesFood(piece)) return [{ clause: piece.clause, parts: piece.parts, mention: null }];
    const span = spans.find(({ first }) => first === piece);
    if (!span) return [];
    const isWhole = span.pieces.length > 1 || (span.mention?.missed.length === 0 && span.mention.isSure);
    const several = isWhole ? null : runTogether(catalogue, piece);
    return (
      several ?? [
        { clause: piece.clause, parts: span.pieces.flatMap(({ parts }) => parts), mention: span.mention },
      ]
    );
  });
}
