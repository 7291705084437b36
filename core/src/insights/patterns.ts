import { sum } from '../numbers';
import type { ScoredDay } from '../scores';
import type { LocalDate } from '../time';
import { comparable, runEnding, type Column } from './columns';
import { DRIVERS, OUTCOMES, PAIRS, driverColumns, type Pair } from './pairs';
import { HISTORY_DAYS, PATTERN } from './rules';
import { backgroundOf, type Background, type Estimate } from './statistics/background';
import { byGroup, splitsOf, type Split } from './statistics/splits';
import { criticalValue } from './statistics/student';

export interface PatternGroup {
  /** The outcome on each of the group's mornings, as recorded. */
  values: number[];
  /** With weekdays, drift and carry-over allowed for, so the two groups differ by the effect. */
  average: number;
}

/** A pair that was compared. It is a `pattern` exactly where its interval leaves out zero. */
export interface ComparedPair extends Pair {
  status: 'pattern' | 'unclear';
  /** The driver's value from which a day is in the higher group. */
  cut: number;
  lower: PatternGroup;
  higher: PatternGroup;
  days: number;
  /** The higher group less the lower, in the outcome's unit. */
  effect: number;
  /** Widened for the number of comparisons made. */
  interval: { low: number; high: number };
}

/** `tooSteady`: the days are too alike to form two groups, or the outcome never moves. */
export type Finding =
  ComparedPair | (Pair & ({ status: 'needsDays'; missingDays: number } | { status: 'tooSteady' }));

export interface Patterns {
  /** One for each of `PAIRS`. */
  findings: Finding[];
  /** Those that stand out, clearest first. */
  patterns: ComparedPair[];
}

interface Trial extends Estimate {
  split: Split;
  members: [lower: number[], higher: number[]];
  freedom: number;
}

function trialsOf(splits: readonly Split[], outcome: Column, background: Background): Trial[] {
  const estimates = background.estimate(splits.map((split) => split.dose));
  return splits.flatMap((split, index) => {
    const estimate = estimates[index];
    const members = byGroup(outcome, split.groups);
    const isSound =
      estimate && estimate.standardError > 0 && members.every(({ length }) => length >= PATTERN.minGroupDays);
    return isSound ? [{ ...estimate, split, members, freedom: background.freedom }] : [];
  });
}

function comparisonOf(
  pair: Pair,
  { split, members: [lower, higher], effect }: Trial,
  margin: number,
): ComparedPair {
  const days = lower.length + higher.length;
  const lowerAverage = (sum(lower) + sum(higher) - effect * higher.length) / days;
  return {
    ...pair,
    status: Math.abs(effect) > margin ? 'pattern' : 'unclear',
    cut: split.cut,
    lower: { values: lower, average: lowerAverage },
    higher: { values: higher, average: lowerAverage + effect },
    days,
    effect,
    interval: { low: effect - margin, high: effect + margin },
  };
}

/** Shares the allowance for chance among the trials by their weights (weighted Bonferroni). */
function marginsAmong(trials: readonly Trial[]): (trial: Trial) => number {
  const totalWeight = sum(trials.map(({ split }) => split.weight));
  const known: Record<string, number> = {};
  return ({ split: { weight }, freedom, standardError }) =>
    standardError *
    (known[`${weight} ${freedom}`] ??= criticalValue(
      (PATTERN.falseAlarmRate * weight) / totalWeight,
      freedom,
    ));
}

const clarityOf = ({ effect, interval }: ComparedPair) => Math.abs(effect) / (interval.high - interval.low);
const clearestFirst = (a: ComparedPair, b: ComparedPair) => clarityOf(b) - clarityOf(a);

/** What went with the last 90 mornings' HRV, resting heart rate and sleep. `days` is the result of `scoreDays`. */
export function findPatterns(days: readonly ScoredDay[], today: LocalDate): Patterns {
  const run = runEnding(days, today, HISTORY_DAYS + 1);
  const mornings = run.slice(1);
  const drivers = driverColumns(run.slice(0, -1), mornings);
  const splits = new Map(DRIVERS.map((driver) => [driver, splitsOf(drivers[driver], PATTERN.minGroupDays)]));

  const tried = OUTCOMES.flatMap((outcome) => {
    const column = comparable(mornings, outcome);
    let background: Background | undefined;
    return PAIRS.filter((pair) => pair.outcome === outcome).map((pair) => {
      const paired = drivers[pair.driver].filter((value, day) => value !== null && column[day] !== null);
      const missingDays = PATTERN.minDays - paired.length;
      const trials =
        missingDays > 0
          ? []
          : trialsOf(splits.get(pair.driver) ?? [], column, (background ??= backgroundOf(column)));
      return { pair, missingDays, trials };
    });
  });
  const marginOf = marginsAmong(tried.flatMap(({ trials }) => trials));

  const findings = tried.map(({ pair, missingDays, trials }): Finding => {
    if (missingDays > 0) return { ...pair, status: 'needsDays', missingDays };
    const [clearest] = trials.map((trial) => comparisonOf(pair, trial, marginOf(trial))).sort(clearestFirst);
    return clearest ?? { ...pair, status: 'tooSteady' };
  });
  const patterns = findings.filter((finding): finding is ComparedPair => finding.status === 'pattern');
  return { findings, patterns: patterns.sort(clearestFirst) };
}
