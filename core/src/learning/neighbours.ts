import { sum } from '../numbers';
import type { Match } from './fingerprint';
import { isCorrected, type RememberedMeal } from './memory';

/** A corrected meal at this distance counts as much as the photo's own estimate. */
const EVEN_DISTANCE = 0.12;
/** A meal's say falls to 1/e over this distance. */
const REACH = 0.022;
/** What meals saved unchanged count for together, in corrected ones: many are saved without a look. */
const UNCHANGED_EVIDENCE = 0.2;

export interface Neighbour<Meal = RememberedMeal> {
  meal: Meal;
  distance: number;
  /** 1 for a corrected meal, and less for another. */
  evidence: number;
  /** Against 1 for the photo's own estimate. */
  say: number;
}

export function toNeighbours<Meal extends RememberedMeal>(
  matches: readonly Match<Meal>[],
): Neighbour<Meal>[] {
  const unchanged = matches.map(({ candidate }) => candidate).filter((meal) => !isCorrected(meal));
  return matches.map(({ candidate: meal, distance }) => {
    const evidence = unchanged.includes(meal) ? UNCHANGED_EVIDENCE / unchanged.length : 1;
    return { meal, distance, evidence, say: evidence * Math.exp((EVEN_DISTANCE - distance) / REACH) };
  });
}

export const sayOf = (
  neighbours: readonly Neighbour[],
  holds: (meal: RememberedMeal) => unknown = () => true,
): number => sum(neighbours.filter(({ meal }) => holds(meal)).map(({ say }) => say));
