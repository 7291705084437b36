import { mean } from '../../numbers';
import { addDays, type LocalDate } from '../../time';
import { valuesOf, type Reading, type ReportFacts } from '../facts';
import type { Measure } from '../measures';
import type { Statement } from '../statements';

/** Something that stood out. */
export interface Finding {
  /** The Summary and the questions take each topic once. */
  topic: Measure;
  /** Under 1 is ordinary, and 3 is striking. */
  weight: number;
  statements: Statement[];
  /** It holds no figure, and gives no advice. */
  question: Statement;
}

export interface Run {
  first: LocalDate;
  last: LocalDate;
  readings: Reading[];
}

/** One or two such days in a row come about by chance in most weeks. */
const MIN_SPELL_DAYS = 3;

/** The runs of consecutive dates among the readings, the longest first. Of equals, the latest is. */
export function spellsIn(readings: readonly Reading[]): Run[] {
  const runs: Run[] = [];
  for (const reading of readings) {
    const [open] = runs;
    if (open && addDays(open.last, 1) === reading.date) {
      open.last = reading.date;
      open.readings.push(reading);
    } else runs.unshift({ first: reading.date, last: reading.date, readings: [reading] });
  }
  return runs
    .filter((run) => run.readings.length >= MIN_SPELL_DAYS)
    .sort((a, b) => b.readings.length - a.readings.length);
}

const MIN_OTHER_DAYS = 2;

/** A measure's average on some dates, and on the others. */
export function splitByDates(report: ReportFacts, measure: Measure, dates: readonly LocalDate[]) {
  const readings = report.measures[measure]?.readings ?? [];
  const picked = valuesOf(readings.filter(({ date }) => dates.includes(date)));
  const others = valuesOf(readings.filter(({ date }) => !dates.includes(date)));
  const [on, off] = [mean(picked), mean(others)];
  return on === null || off === null || others.length < MIN_OTHER_DAYS
    ? null
    : { on, off, count: picked.length };
}
