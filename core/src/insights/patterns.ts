import { sum } from '../numbers';
import type { ScoredDay } from '../scores';
import type { TagsByDate } from '../tags';
import { addDays, rangeEnding, type LocalDate } from '../time';
import { countedColumn, knownIn, type Column } from './columns';
import { OUTCOMES, isLinkedByFormula, isTagDriver, measuredColumns, tagColumns, type Pair } from './pairs';
import { HISTORY_DAYS, PATTERN } from './rules';
import { backgroundOf, type Background, type Estimate } from './statistics/background';
import { byGroup, splitsOf, tagSplitOf, type Split } from './statistics/splits';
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
  /** The driver's value from which a day is in the higher group. For a tag, that group is the tagged days. */
  cut: number;
  lower: PatternGroup;
  higher: PatternGroup;
  days: number;
  /** The higher group less the lower, in the outcome's unit. */
  effect: number;
  /** Widened for the number of comparisons made. */
  interval: { low: number; high: number };
}

interface Shortage {
  status: 'needsDays' | 'needsTaggedDays';
  missingDays: number;
}

/** `tooSteady`: the days are too alike to form two groups, or the outcome never moves. */
export type Finding = ComparedPair | (Pair & (Shortage | { status: 'tooSteady' }));

export interface Patterns {
  /** One for each of `MEASURED_PAIRS`, and for each outcome of each tag in use. */
  findings: Finding[];
  /** Those that stand out, clearest first. */
  patterns: ComparedPair[];
}

interface Trial extends Estimate {
  split: Split;
  members: [lower: number[], higher: number[]];
  freedom: number;
}

function shortageOf({ driver }: Pair, values: Column, outcome: Column): Shortage | null {
  const paired = knownIn(values.filter((_, day) => outcome[day] !== null));
  const missingDays = PATTERN.minDays - paired.length;
  if (missingDays > 0) return { status: 'needsDays', missingDays };
  const missingTags = isTagDriver(driver) ? PATTERN.minTaggedDays - sum(paired) : 0;
  return missingTags > 0 ? { status: 'needsTaggedDays', missingDays: missingTags } : null;
}

function trialsOf(
  splits: readonly Split[],
  minGroupDays: number,
  outcome: Column,
  background: Background,
): Trial[] {
  const estimates = background.estimate(splits.map((split) => split.dose));
  return splits.flatMap((split, index) => {
    const estimate = estimates[index];
    const members = byGroup(outcome, split.groups);
    const isSound =
      estimate && estimate.standardError > 0 && members.every(({ length }) => length >= minGroupDays);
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
export function findPatterns(days: readonly ScoredDay[], tags: TagsByDate, today: LocalDate): Patterns {
  const mornings = rangeEnding(today, HISTORY_DAYS);
  const eves = rangeEnding(addDays(today, -1), HISTORY_DAYS);
  const { minGroupDays, minTaggedDays } = PATTERN;
  const drivers = [
    ...measuredColumns(days, eves, mornings).map((driver) => ({
      ...driver,
      splits: splitsOf(driver.column, minGroupDays),
      minGroupDays,
    })),
    ...tagColumns(tags, eves).map((driver) => ({
      ...driver,
      splits: [tagSplitOf(driver.column)],
      minGroupDays: minTaggedDays,
    })),
  ];

  const tried = OUTCOMES.flatMap((outcome) => {
    const values = countedColumn(days, outcome, mornings);
    let background: Background | undefined;
    return drivers
      .filter(({ driver }) => !isLinkedByFormula({ driver, outcome }))
      .map(({ driver, column, splits, minGroupDays }) => {
        const pair = { driver, outcome };
        const shortage = shortageOf(pair, column, values);
        const trials = shortage
          ? []
          : trialsOf(splits, minGroupDays, values, (background ??= backgroundOf(values)));
        return { pair, shortage, trials };
      });
  });
  const marginOf = marginsAmong(tried.flatMap(({ trials }) => trials));

  const findings = tried.map(({ pair, shortage, trials }): Finding => {
    if (shortage) return { ...pair, ...shortage };
    const [clearest] = trials.map((trial) => comparisonOf(pair, trial, marginOf(trial))).sort(clearestFirst);
    return clearest ?? { ...pair, status: 'tooSteady' };
  });
  const patterns = findings.filter((finding): finding is ComparedPair => finding.status === 'pattern');
  return { findings, patterns: patterns.sort(clearestFirst) };
}
