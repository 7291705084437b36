import type { MealAnalysis } from '@health-trends/core/contract';
import type { Nutrient } from '@health-trends/core/model';
import { mean, roundTo, sum } from '@health-trends/core/numbers';
import { closeKcal } from '../src/models/meals/embedded/calibration';

export type Answered<Labels> = Labels & { meal: MealAnalysis };
type Counted = Answered<{ kcal: number }>;
type Amount = Nutrient | 'grams';

/** A meal that was taken for not food counts as 0. */
const totalOf = ({ meal }: { meal: MealAnalysis }, key: Amount) => sum(meal.items.map((item) => item[key]));

export const percentOf = <T>(rows: readonly T[], passes: (row: T) => boolean): number =>
  (100 * rows.filter(passes).length) / rows.length;

const meanError = <Key extends Amount>(rows: readonly Answered<Record<Key, number>>[], key: Key): number =>
  mean(rows.map((row) => Math.abs(totalOf(row, key) - row[key]))) ?? NaN;

const biasPercent = (rows: readonly Counted[]): number =>
  100 * (sum(rows.map((row) => totalOf(row, 'kcal'))) / sum(rows.map(({ kcal }) => kcal)) - 1);

const coveragePercent = (rows: readonly Counted[]): number =>
  percentOf(
    rows,
    ({ kcal, meal: { kcalRange } }) => !!kcalRange && kcalRange.low <= kcal && kcal <= kcalRange.high,
  );

export function isNamedRightly({ dish, meal }: Answered<{ dish: string }>): boolean {
  const names = [meal, ...meal.items].map(({ name }) => name.toLowerCase()).join(' ');
  return dish.split(' ').every((word) => names.includes(word));
}

const isClose = (row: Counted) =>
  Math.abs(totalOf(row, 'kcal') - row.kcal) <= closeKcal(totalOf(row, 'kcal'));

/** A figure, and the least and most that its target allows. */
export type Result = [name: string, value: number, min?: number, max?: number];

export const energyResults = (set: string, rows: readonly Counted[], maxError: number): Result[] => [
  [`${set}: mean kcal error`, meanError(rows, 'kcal'), 0, maxError],
  [`${set}: kcal bias %`, biasPercent(rows), -15, 15],
  [`${set}: truth inside the range %`, coveragePercent(rows), 75, 90],
  [`${set}: mean confidence %`, 100 * (mean(rows.map(({ meal }) => meal.confidence)) ?? NaN)],
  [`${set}: close to the truth %`, percentOf(rows, isClose)],
];

export const weighedResults = (rows: readonly Answered<Record<Amount, number>>[]): Result[] => [
  ...energyResults('weighed', rows, 80),
  ...(['protein', 'carbs', 'fat', 'grams'] as const).map((key): Result => [
    `weighed: mean ${key} error, g`,
    meanError(rows, key),
  ]),
];

export const isMet = ([, value, min, max]: Result): boolean =>
  min === undefined || max === undefined || (min <= value && value <= max);

export function printResults(results: readonly Result[]): void {
  const rows = results.map((result) => {
    const [name, value, min, max] = result;
    const verdict = min !== undefined && { target: `${min} to ${max}`, met: isMet(result) };
    return [name, { value: roundTo(value, 1), ...verdict }];
  });
  console.table(Object.fromEntries(rows));
}
