// Plain loops: these run thousands of times, in an engine without a JIT.

export type Vector = readonly number[];

/** The dot product over the length of `a`. */
function dot(a: Vector, b: Vector): number {
  let total = 0;
  for (let index = 0, length = a.length; index < length; index++) total += (a[index] ?? 0) * (b[index] ?? 0);
  return total;
}

/** Solves L·x = `values`, where each row of the lower triangle L ends on its diagonal. */
function solveLower(rows: readonly Vector[], values: Vector): number[] {
  const solved: number[] = [];
  rows.forEach((row, index) => solved.push(((values[index] ?? 0) - dot(solved, row)) / (row[index] ?? 1)));
  return solved;
}

/** A regressor, and how large its coefficient is expected to be, in standard deviations of the noise. */
export interface Term {
  values: Vector;
  scale: number;
}

/** A vector with the part of it that the terms explain. */
export interface Fitted {
  values: Vector;
  explained: Vector;
}

/** Ridge regression on fixed terms, factorised once (Cholesky) so that each further vector is cheap. */
export function ridgeOn(terms: readonly Term[]) {
  const rows: Vector[] = [];
  const explain = (values: Vector) =>
    solveLower(
      rows,
      rows.map((_, index) => dot(values, terms[index]?.values ?? [])),
    );

  let logDeterminant = 0;
  for (const { values, scale } of terms) {
    const row = explain(values);
    const pivot = dot(values, values) + 1 / scale ** 2 - dot(row, row);
    logDeterminant += Math.log(pivot);
    rows.push([...row, Math.sqrt(pivot)]);
  }
  return { logDeterminant, fit: (values: Vector): Fitted => ({ values, explained: explain(values) }) };
}

/** The product of what the terms leave of two vectors. */
export const leftOver = (a: Fitted, b: Fitted): number =>
  dot(a.values, b.values) - dot(a.explained, b.explained);
