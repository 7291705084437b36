export interface Dice {
  between(low: number, high: number): number;
  /** Roughly normal, and never further than 3 standard deviations from the mean. */
  around(mean: number, sd: number): number;
  chance(probability: number): boolean;
}

/** Repeatable random numbers: a counter through an integer hash. */
export function diceFor(seed: number, stream: number): Dice {
  const mix = (value: number) => {
    const once = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
    const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
    return (twice ^ (twice >>> 16)) >>> 0;
  };
  let counter = mix(mix(seed) + stream);
  const next = () => mix((counter = (counter + 0x9e3779b9) | 0)) / 2 ** 32;
  return {
    between: (low, high) => low + (high - low) * next(),
    around: (mean, sd) => mean + 2 * sd * (next() + next() + next() - 1.5),
    chance: (probability) => next() < probability,
  };
}
