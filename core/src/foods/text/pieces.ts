import { quantityOf, type Part } from '../amounts/quantity';
import { isUnit } from '../amounts/vocabulary';
import { stemSet } from '../words/stem';
import {
  contentOf,
  isAttached,
  isInside,
  isPlainlyWithout,
  isStatedAmount,
  says,
  wordsIn,
  type Clause,
} from './clauses';
import { DESCRIBING, LEAVING, MORE, SHARES_EATEN } from './vocabulary';

/** A clause that may name a food, with what follows it and names none: "salmon, 200 g, no skin". */
export interface Piece {
  clause: Clause;
  parts: Part[];
  without: Clause[];
}

const TOTAL = stemSet('total altogether');

export const hasWeight = (parts: readonly Part[]): boolean => parts.some(({ kind }) => kind === 'measured');
export const namesFood = ({ clause }: Piece): boolean => !clause.rulingOut && contentOf(clause).length > 0;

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

/** An amount that waits for its food: "a cup with rice", "200 g, chicken", "a slice of warm, crusty bread". */
function leadsTo(amount: Piece, clause: Clause, isAfterFood: boolean): boolean {
  if (namesFood(amount) || amount.clause.rulingOut || clause.rulingOut || clause.parts.some(isStatedAmount))
    return false;
  const terms = wordsIn(amount).map(({ term }) => term);
  const isOpen =
    isAttached(clause) || hasWeight(amount.parts) || (terms.includes('of') && clause.joiner === ',');
  return isOpen && terms.some(isUnit) && !(isAfterFood && amount.clause.join === 'none');
}

export function piecesOf(clauses: readonly Clause[]): Piece[] {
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
    const isLed = last && hasContent && leadsTo(last, clause, named !== undefined);
    if (isLed) pieces.pop();
    const whole = isLed ? { ...last.clause, parts: last.parts.concat(clause.parts) } : clause;
    const piece = { clause: whole, parts: whole.parts, without: [] };
    pieces.push(piece);
    if (namesFood(piece)) named = piece;
  });
  return pieces;
}
