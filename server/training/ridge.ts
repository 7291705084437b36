import { mean } from '@health-trends/core/numbers';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import type { Linear } from '../src/models/meals/embedded/portionModel';
import { dot } from '../src/models/meals/embedded/vectors';

const SIGNIFICANT_DIGITS = 5;

export const tidy = (value: number): number => Number(value.toPrecision(SIGNIFICANT_DIGITS));

/** Solves in the smaller of the primal and dual forms. One factoring serves every target. */
function solverFor(inputs: Matrix, penalty: number): (targets: number[]) => number[] {
  const transposed = inputs.transpose();
  const isDual = inputs.rows < inputs.columns;
  const vectors = (isDual ? inputs : transposed).to2DArray().map((vector) => Float32Array.from(vector));
  const gram = Matrix.eye(vectors.length).mul(penalty);
  vectors.forEach((a, row) =>
    vectors.slice(0, row + 1).forEach((b, column) => {
      const value = gram.get(row, column) + dot(a, b);
      gram.set(row, column, value).set(column, row, value);
    }),
  );
  const factored = new CholeskyDecomposition(gram);
  return (targets) => {
    const column = Matrix.columnVector(targets);
    return (
      isDual ? transposed.mmul(factored.solve(column)) : factored.solve(transposed.mmul(column))
    ).to1DArray();
  };
}

const toMatrix = (rows: readonly Float32Array[]) => new Matrix(rows.map((row) => [...row]));

/** Ridge regression on standardised features, with the scaling folded back into the weights. */
export function ridge(rows: readonly Float32Array[], penalty: number): (targets: number[]) => Linear {
  const inputs = toMatrix(rows);
  const centres = inputs.mean('column');
  const scales = inputs.standardDeviation('column').map((spread) => spread * Math.sqrt(inputs.columns));
  const solve = solverFor(inputs.subRowVector(centres).divRowVector(scales), penalty);
  return (targets) => {
    const centre = mean(targets) ?? 0;
    const weights = solve(targets.map((target) => target - centre)).map((weight, at) =>
      tidy(weight / (scales[at] ?? 1)),
    );
    return { bias: tidy(centre - Matrix.rowVector(weights).dot(Matrix.rowVector(centres))), weights };
  };
}

/** The smallest weights that score every row near 1. Whatever is unlike the rows then scores less. */
export function oneClassRidge(rows: readonly Float32Array[], penalty: number): Linear {
  return { bias: 0, weights: solverFor(toMatrix(rows), penalty)(rows.map(() => 1)).map(tidy) };
}
