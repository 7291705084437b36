import { median, standardDeviation } from '../../numbers';
import { valuesOf, type ReportFacts } from '../facts';
import { MEASURES } from '../measures';
import { about, extreme, quoting, spanName, type Statement } from '../statements';
import { spellsIn, splitByDates, type Finding, type Run } from './finding';

/** Raised is this many standard deviations above the usual, and at least `MIN_BPM`. */
const MIN_DEVIATIONS = 1.5;
const MIN_BPM = 3;

function hrvDuring(report: ReportFacts, { readings }: Run): Statement[] {
  const dates = readings.map(({ date }) => date);
  const split = splitByDates(report, 'hrvMs', dates);
  const { show, noticeable } = MEASURES.hrvMs;
  if (!split || split.off - split.on < noticeable) return [];
  const text = `HRV was ${show(split.off - split.on)} lower on those days than on the others.`;
  return [{ measure: 'hrvMs', direction: 'down', text }];
}

/** A spell of days. Where the whole window is raised, the change from the usual says so. */
export function raisedHeartRateFindings(report: ReportFacts): Finding[] {
  const facts = report.measures.restingHr;
  if (!facts) return [];
  const values = valuesOf(facts.readings);
  const usual = facts.usual ?? { mean: median(values) ?? 0, sd: standardDeviation(values) ?? 0 };
  const raisedFrom = usual.mean + Math.max(MIN_BPM, MIN_DEVIATIONS * usual.sd);
  const [run] = spellsIn(facts.readings.filter(({ value }) => value >= raisedFrom));
  const days = run?.readings.length ?? 0;
  if (!run || days === values.length) return [];

  const span = spanName(run.first, run.last);
  const peak = MEASURES.restingHr.show(Math.max(...valuesOf(run.readings)));
  const text = `Your resting heart rate was raised for ${days} days in a row, ${span}, and peaked at ${peak}.`;
  return [
    {
      topic: 'restingHr',
      weight: Math.min(4, 1.5 + days / 2),
      statements: [quoting(extreme('restingHr', text), peak), ...hrvDuring(report, run)],
      question: about('restingHr', `Your resting heart rate was raised ${span}. How did you feel then?`),
    },
  ];
}
