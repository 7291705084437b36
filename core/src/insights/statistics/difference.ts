import { clamp, mean, sum } from '../../numbers';
import type { Column } from '../columns';
import { byGroup } from './splits';
import { criticalValue } from './student';

const MOST_CARRY_OVER = 0.9;
const LEAST_FREEDOM = 3;

/** Takes the mean of its class out of each value. */
function centredBy(column: Column, classOf: (day: number) => number): Column {
  const classes: { total: number; count: number }[] = [];
  const classOn = (day: number) => (classes[classOf(day)] ??= { total: 0, count: 0 });
  column.forEach((value, day) => {
    if (value === null) return;
    const own = classOn(day);
    own.total += value;
    own.count++;
  });
  return column.map((value, day) => {
    const { total, count } = classOn(day);
    return value === null ? null : value - total / count;
  });
}

/** The AR(1) noise behind residuals. Fitting `levels` means has hidden some of its carry-over and size. */
function noiseOf(residuals: Column, levels: number, otherTerms: number) {
  let [count, squares, neighbours, steps] = [0, 0, 0, 0];
  residuals.forEach((value, day) => {
    const before = residuals[day - 1] ?? null;
    if (value === null) return;
    count++;
    squares += value * value;
    if (before === null) return;
    neighbours++;
    steps += (value - before) ** 2;
  });
  // Readings that are never on adjacent days say nothing of their carry-over, so assume the most.
  const seen =
    neighbours > 0 && squares > 0 ? 1 - steps / neighbours / ((2 * squares) / count) : MOST_CARRY_OVER;
  const carryOver = clamp(seen + (levels * (1 + seen) + 2 * seen) / count, 0, MOST_CARRY_OVER);
  const daysPerIndependent = (1 + carryOver) / (1 - carryOver);
  const freedom = Math.max(LEAST_FREEDOM, count - otherTerms - levels * daysPerIndependent);
  return {
    carryOver,
    variance: squares / freedom,
    freedom: Math.max(LEAST_FREEDOM, freedom / daysPerIndependent),
  };
}

/** The variance of a weighted sum of AR(1) noise of variance 1. */
function varianceOfSum(weights: readonly number[], carryOver: number): number {
  let [total, carried] = [0, 0];
  for (const weight of weights) {
    carried *= carryOver;
    total += weight * (weight + 2 * carried);
    carried += weight;
  }
  return total;
}

export interface Difference {
  /** The plain averages of the days marked 0 and of those marked 1. */
  averages: [number, number];
  difference: number;
  /** How large a difference day-to-day variation can make by itself. */
  margin: number;
  standsOut: boolean;
}

interface DifferenceOptions {
  falseAlarmRate: number;
  /** Whether a difference that comes from the groups' mix of weekdays is put down to chance. */
  allowsForWeekdays: boolean;
}

/** Compares two groups of days, neither empty. Days in neither group help to judge the variation. */
export function differenceOf(column: Column, groups: Column, options: DifferenceOptions): Difference {
  const [first, second] = byGroup(column, groups);
  const averages: Difference['averages'] = [mean(first) ?? 0, mean(second) ?? 0];
  const difference = averages[1] - averages[0];
  const weightOf = [-1 / first.length, 1 / second.length];
  const classOf = (day: number) => groups[day] ?? 2;
  const weights = column.map((value, day) => (value === null ? 0 : (weightOf[classOf(day)] ?? 0)));
  const levels = column.some((value, day) => value !== null && groups[day] === null) ? 3 : 2;

  const withinGroups = centredBy(column, classOf);
  const residuals = options.allowsForWeekdays ? centredBy(withinGroups, (day) => day % 7) : withinGroups;
  const noise = noiseOf(residuals, levels, options.allowsForWeekdays ? 6 : 0);
  const fromWeekdays = sum(
    weights.map((weight, day) => weight * ((withinGroups[day] ?? 0) - (residuals[day] ?? 0))),
  );
  const standardError = Math.sqrt(noise.variance * varianceOfSum(weights, noise.carryOver));
  const margin =
    criticalValue(options.falseAlarmRate, noise.freedom) * standardError +
    Math.max(0, Math.sign(difference) * fromWeekdays) +
    // Averages of one repeated value can differ in their last digits.
    1e-9 * Math.abs(averages[0]);
  return { averages, difference, margin, standsOut: Math.abs(difference) > margin };
}
