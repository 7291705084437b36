import { mean, sum } from '@health-trends/core/numbers';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { average, difference, dot, weightedSum } from '../src/models/meals/embedded/vectors';

const SIGNIFICANT_DIGITS = 5;

export const tidy = (value: number, digits = SIGNIFICANT_DIGITS): number => Number(value.toPrecision(digits));

export function unit(vector: Float32Array): Float32Array {
  const length = Math.sqrt(dot(vector, vector));
  return vector.map((value) => value / length);
}

/** Kernel ridge regression: gives each row's weight for any targets, from one factoring. */
export function kernelRidge<Row>(rows: readonly Row[], kernel: (a: Row, b: Row) => number, penalty: number) {
  const gram = Matrix.eye(rows.length).mul(penalty);
  rows.forEach((a, row) =>
    rows.slice(0, row + 1).forEach((b, column) => {
      const value = gram.get(row, column) + kernel(a, b);
      gram.set(row, column, value).set(column, row, value);
    }),
  );
  const factored = new CholeskyDecomposition(gram);
  return (targets: readonly number[]) => {
    const centre = mean(targets) ?? 0;
    const byRow = factored.solve(Matrix.columnVector(targets.map((target) => target - centre))).to1DArray();
    return { centre, byRow };
  };
}

/** Linear ridge regression. The penalty is a share of the rows' total variance. */
export function ridge(rows: readonly Float32Array[], penalty: number) {
  const middle = average(rows);
  const centred = rows.map((row) => difference(row, middle));
  const solve = kernelRidge(centred, dot, penalty * sum(centred.map((row) => dot(row, row))));
  return (targets: readonly number[]) => {
    const { centre, byRow } = solve(targets);
    const weights = weightedSum(centred, (row) => byRow[row] ?? 0);
    return { bias: centre - dot(weights, middle), weights };
  };
}

function orthonormal(vectors: readonly Float32Array[]): Float32Array[] {
  const axes: Float32Array[] = [];
  for (const vector of vectors) {
    const without = (rest: Float32Array) =>
      weightedSum([...axes, rest], (at) => (at === axes.length ? 1 : -dot(rest, axes[at] ?? rest)));
    // Rounding leaves a trace of the earlier axes, which the second pass removes.
    axes.push(unit(without(without(vector))));
  }
  return axes;
}

/** The directions in which centred rows vary most, by orthogonal iteration. More rounds order them better. */
export function principalAxes(rows: readonly Float32Array[], count: number, rounds: number): Float32Array[] {
  const step = Math.floor(rows.length / count);
  let axes = rows.filter((_, at) => at % step === 0).slice(0, count);
  for (let round = 0; round < rounds; round++) {
    axes = orthonormal(axes.map((axis) => weightedSum(rows, (at) => dot(rows[at] ?? axis, axis))));
  }
  return axes;
}
