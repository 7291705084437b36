import { sum } from '@health-trends/core/numbers';

export function dot(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let at = 0; at < a.length; at++) total += (a[at] ?? 0) * (b[at] ?? 0);
  return total;
}

export function weightedSum(
  vectors: readonly Float32Array[],
  weightAt: (at: number) => number,
): Float32Array {
  const total = new Float64Array(vectors[0]?.length ?? 0);
  vectors.forEach((vector, row) => {
    const weight = weightAt(row);
    for (let at = 0; at < total.length; at++) total[at] = (total[at] ?? 0) + weight * (vector[at] ?? 0);
  });
  return Float32Array.from(total);
}

export const average = (vectors: readonly Float32Array[]): Float32Array =>
  weightedSum(vectors, () => 1 / vectors.length);

export const difference = (to: Float32Array, from: Float32Array): Float32Array =>
  to.map((value, at) => value - (from[at] ?? 0));

export const coordinatesOf = (vector: Float32Array, axes: readonly Float32Array[]): Float32Array =>
  Float32Array.from(axes, (axis) => dot(axis, vector));

export const cosine = (a: Float32Array, b: Float32Array): number =>
  dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));

export function softmax(scores: readonly number[]): number[] {
  const top = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - top));
  const total = sum(odds);
  return odds.map((value) => value / total);
}

export function maxBy<T>(values: readonly T[], scoreOf: (value: T) => number): T | undefined {
  const scores = values.map(scoreOf);
  return values[scores.indexOf(Math.max(...scores))];
}

/** A vector as text: its step size, a space, and one signed byte for each number in base64. */
export function pack(vector: Float32Array): string {
  const step = Number((Math.max(...vector.map(Math.abs)) / 127).toPrecision(4));
  const bytes = Int8Array.from(vector, (value) => Math.round(value / step));
  return `${step} ${Buffer.from(bytes.buffer).toString('base64')}`;
}

export function unpack(text: string): Float32Array {
  const [step, bytes = ''] = text.split(' ');
  const size = Number(step);
  return new Float32Array(new Int8Array(Buffer.from(bytes, 'base64'))).map((value) => value * size);
}
