import { mean, sum } from '../../numbers';
import { knownIn, type Column } from '../columns';
import { tamed } from './outliers';

/** Two groups are distinct where they explain this share of the variance. Halves of a bell curve explain 0.64. */
const DISTINCT_FROM = 0.75;
/** A natural break that moves less than this share of the days is the even cut over again. */
const SAME_CUT_WITHIN = 0.08;
/** A real slope is easier to see than a step of the same size, so it needs less of the allowance for chance. */
const WEIGHT = { step: 1, slope: 0.3, tag: 1 };

/**
 * Where to cut values into a lower and a higher group (from the cut up) of at least `minGroup` each: as evenly
 * as ties allow, and then at the natural break if there is one, as between rest days and training days.
 */
export function cutsOf(values: readonly number[], minGroup: number): number[] {
  const sorted = Float64Array.from(values).sort();
  const count = sorted.length;
  const centre = sum(values) / count;
  const variation = sum(values.map((value) => (value - centre) ** 2));

  const candidates: { cut: number; below: number; explained: number }[] = [];
  let deficit = 0;
  sorted.forEach((cut, below) => {
    if (below >= minGroup && count - below >= minGroup && cut !== sorted[below - 1]) {
      candidates.push({
        cut,
        below,
        explained: (deficit ** 2 * count) / (below * (count - below)) / variation,
      });
    }
    deficit += cut - centre;
  });
  if (candidates.length === 0) return [];

  const even = candidates.reduce((a, b) =>
    Math.abs(b.below - count / 2) < Math.abs(a.below - count / 2) ? b : a,
  );
  const natural = candidates.reduce((a, b) => (b.explained > a.explained ? b : a));
  const isOwnCut =
    natural.explained >= DISTINCT_FROM && Math.abs(natural.below - even.below) > SAME_CUT_WITHIN * count;
  return isOwnCut ? [even.cut, natural.cut] : [even.cut];
}

/** 1 for the days from the cut up, and 0 for those below. */
export const groupsAt = (column: Column, cut: number): Column =>
  column.map((value) => (value === null ? null : Number(value >= cut)));

/** The known values of the lower group and of the higher. */
export function byGroup(column: Column, groups: Column): [lower: number[], higher: number[]] {
  const members = (group: number) => knownIn(column.filter((_, day) => groups[day] === group));
  return [members(0), members(1)];
}

/** One way in which an outcome might follow a driver. It is chosen without looking at any outcome. */
export interface Split {
  cut: number;
  groups: Column;
  /** On average 1 higher in the higher group, so that an effect is the difference between the groups. */
  dose: Column;
  weight: number;
}

function slopeThrough(driver: Column, step: Split): Split[] {
  const values = tamed(knownIn(driver));
  let next = 0;
  const line = driver.map((value) => (value === null ? null : (values[next++] ?? null)));
  const [lower, higher] = byGroup(line, step.groups);
  const gap = (mean(higher) ?? 0) - (mean(lower) ?? 0);
  return gap > 0 ? [{ ...step, dose: line.map((value) => value && value / gap), weight: WEIGHT.slope }] : [];
}

/** The days with a tag against those without. */
export const tagSplitOf = (tagged: Column): Split => ({
  cut: 1,
  groups: tagged,
  dose: tagged,
  weight: WEIGHT.tag,
});

/** A step at the median, and either a step at the natural break or, without one, a straight line. */
export function splitsOf(driver: Column, minGroup: number): Split[] {
  const steps = cutsOf(knownIn(driver), minGroup).map((cut): Split => {
    const groups = groupsAt(driver, cut);
    return { cut, groups, dose: groups, weight: WEIGHT.step };
  });
  const [even, natural] = steps;
  return even && !natural ? [even, ...slopeThrough(driver, even)] : steps;
}
