import { clamp, quantile } from '../../numbers';

const REACH_IN_DEVIATIONS = 3;
/** The distance from the 10th to the 90th percentile of a normal distribution. */
const DECILE_SPAN = 2.563;

/** Each value's distance from the median, held within 3 robust standard deviations so that no one day decides. */
export function tamed(values: readonly number[]): number[] {
  const [low = 0, middle = 0, high = 0] = [0.1, 0.5, 0.9].map((share) => quantile(values, share) ?? 0);
  const reach = (REACH_IN_DEVIATIONS * (high - low)) / DECILE_SPAN;
  return values.map((value) => clamp(value - middle, -reach, reach));
}
