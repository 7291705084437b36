import { clamp, sum } from '../numbers';
import { kcalOf, type RememberedMeal } from './memory';
import type { Neighbour } from './neighbours';

/** Even a remote meal says a little: whether this user's meals run larger or smaller than they look. */
const REMOTE_SAY = 0.025;
/** Meals this much further than the nearest count 1/e as much in judging how estimates fare around here. */
const SURROUNDINGS = 0.06;
/** How far the true energy follows the estimate: what is assumed, and as firmly as if from this variance. */
const SLOPE = { assumed: 0.5, firmness: 3 };
/** Neighbours have their say where estimates miss by this squared root (200 kcal on 500), and at most twice that. */
const MISS = { usual: 20, maxFactor: 2 };
/** Each proposal must save this much error to be worth showing. The credit carries the first few that do not. */
const RECORD = { costKcal: 10, creditKcal: 100 };

// Energies are compared by their square roots, in which small and large meals err about alike.
const rootsOf = ({ items, estimate }: RememberedMeal) => ({
  eaten: Math.sqrt(kcalOf(items)),
  estimated: Math.sqrt(kcalOf(estimate.plain)),
});

/** Kernel regression: each neighbour proposes its own energy, moved by how this photo's estimate differs from its own. */
export function proposedEnergy(plainKcal: number, neighbours: readonly Neighbour[]): number {
  if (neighbours.length === 0) return plainKcal;
  const points = neighbours.map(({ meal, distance, say, evidence }) => ({
    ...rootsOf(meal),
    say: say + evidence * REMOTE_SAY,
    weight: evidence * Math.exp(-distance / SURROUNDINGS),
  }));
  const meanOf = (valueOf: (point: (typeof points)[number]) => number) =>
    sum(points.map((point) => point.weight * valueOf(point))) / sum(points.map(({ weight }) => weight));

  const centre = meanOf(({ estimated }) => estimated);
  const covariance = meanOf(({ estimated, eaten }) => (estimated - centre) * eaten);
  const variance = meanOf(({ estimated }) => (estimated - centre) ** 2);
  const slope = clamp((covariance + SLOPE.assumed * SLOPE.firmness) / (variance + SLOPE.firmness), 0, 1);
  const need = Math.min(
    MISS.maxFactor,
    meanOf(({ eaten, estimated }) => (eaten - estimated) ** 2) / MISS.usual,
  );

  const plain = Math.sqrt(plainKcal);
  const proposals = points.map(
    ({ say, eaten, estimated }) => say * Math.max(0, eaten + slope * (plain - estimated)),
  );
  return ((plain + need * sum(proposals)) / (1 + need * sum(points.map(({ say }) => say)))) ** 2;
}

/** Whether earlier proposals have paid. Where similar photos say nothing of a meal, they only add noise. */
export function haveProposalsPaid(corrected: readonly RememberedMeal[]): boolean {
  const gains = corrected.map(({ items, estimate }) => {
    const [eaten, plain] = [kcalOf(items), kcalOf(estimate.plain)];
    const { proposedKcal = plain } = estimate;
    const cost = Math.min(RECORD.costKcal, Math.abs(proposedKcal - plain) / 2);
    return Math.abs(plain - eaten) - Math.abs(proposedKcal - eaten) - cost;
  });
  return RECORD.creditKcal + sum(gains) > 0;
}
