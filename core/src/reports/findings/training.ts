import type { LoadLabel } from '../../model';
import { sum } from '../../numbers';
import { LOAD, loadLabelOf } from '../../scores';
import { addDays } from '../../time';
import { valuesOf, type MeasureFacts, type Reading, type ReportFacts } from '../facts';
import { MEASURES, counted } from '../measures';
import { about, dayName, extreme, quoting, spanName, type Statement } from '../statements';
import { splitByDates, type Finding, type Run } from './finding';
import { hardestStretch } from './hardestStretch';

const WEIGHTS: Record<LoadLabel, number> = { optimal: 0.8, low: 1.5, high: 2.5, 'very high': 3.5 };

const labelled = ({ value }: Reading) => `${MEASURES.loadRatio.show(value)} (${loadLabelOf(value)})`;

/** The reading outside the optimal range that says most: the peak, or else the dip. */
function outlierOf({ highest, lowest }: MeasureFacts): Reading | null {
  if (highest.value > LOAD.optimalUpTo) return highest;
  return lowest.value < LOAD.optimalFrom ? lowest : null;
}

function loadStatements(load: MeasureFacts): Statement[] {
  const { readings, latest } = load;
  const outlier = outlierOf(load);
  const lastDay = dayName(latest.date);
  if (readings.length === 1)
    return [about('loadRatio', `Training Load was ${labelled(latest)} on ${lastDay}.`)];
  if (!outlier) {
    const ratio = MEASURES.loadRatio.show(latest.value);
    return [about('loadRatio', `Training Load stayed in the optimal range, and was ${ratio} on ${lastDay}.`)];
  }

  const isPeak = outlier.value > LOAD.optimalUpTo;
  const outside = readings.filter(({ value }) =>
    isPeak ? value > LOAD.optimalUpTo : value < LOAD.optimalFrom,
  );
  const [reached, side] = isPeak ? ['peaked at', 'above'] : ['dipped to', 'below'];
  const spell = outside.length > 1 ? `, and spent ${outside.length} days ${side} the optimal range` : '';
  return [
    extreme(
      'loadRatio',
      `Training Load ${reached} ${labelled(outlier)} on ${dayName(outlier.date)}${spell}.`,
    ),
    ...(outlier === latest ? [] : [about('loadRatio', `By ${lastDay} it was ${labelled(latest)}.`)]),
  ];
}

function stretchStatement(report: ReportFacts, { first, last, readings }: Run): Statement {
  const dates = readings.map(({ date }) => date);
  const isOneDay = first === last;
  const when = isOneDay ? `day was ${dayName(first)}` : `stretch ran ${spanName(first, last)}`;
  const workouts = report.measures.workoutMinutes?.readings ?? [];
  const minutes = sum(valuesOf(workouts.filter(({ date }) => dates.includes(date))));
  if (minutes > 0) {
    const isAll = minutes === sum(valuesOf(workouts));
    const time = isAll ? 'all of your workout time' : `${MEASURES.workoutMinutes.show(minutes)} of workouts`;
    return about('workoutMinutes', `Your hardest ${when}, with ${time}.`);
  }
  const steps = splitByDates(report, 'steps', dates);
  if (!steps) return extreme('activeKcal', `Your most active ${when}, by active energy.`);
  const walked = MEASURES.steps.show(steps.on);
  return quoting(
    extreme('steps', `Your most active ${when}, with ${walked}${isOneDay ? '' : ' a day'}.`),
    walked,
  );
}

function morningsAfter(report: ReportFacts, { readings }: Run) {
  const mornings = readings.map(({ date }) => addDays(date, 1));
  const split = splitByDates(report, 'recovery', mornings);
  if (!split) return null;
  const { show, noticeable } = MEASURES.recovery;
  const when = split.count === 1 ? 'the morning after' : `the ${counted(split.count, 'morning')} after`;
  if (Math.abs(split.on - split.off) < noticeable) {
    return {
      statement: about('recovery', `Recovery on ${when} was much like that on the others.`),
      isLower: false,
    };
  }
  const text = `Recovery ${split.count === 1 ? 'was' : 'averaged'} ${show(split.on)} on ${when}, against ${show(split.off)} on the others.`;
  return { statement: quoting(about('recovery', text), show(split.on)), isLower: split.on < split.off };
}

function questionOn(stretch: Run | null, outlier: Reading | null, isRecoveryLower: boolean): Statement {
  if (outlier && loadLabelOf(outlier.value) === 'low' && !isRecoveryLower) {
    const text = `Training Load was lowest on ${dayName(outlier.date)}. Was that a planned rest, or a busy spell?`;
    return extreme('loadRatio', text);
  }
  if (stretch) {
    const opening = `You were most active ${spanName(stretch.first, stretch.last)}`;
    return isRecoveryLower
      ? about('recovery', `${opening}, and Recovery was lower afterwards. Did you feel that?`)
      : about(null, `${opening}. How did you feel afterwards?`);
  }
  return about(
    'loadRatio',
    outlier
      ? `Training Load peaked on ${dayName(outlier.date)}. Was that a planned build-up?`
      : 'Training Load stayed even. Is that the pace you wanted?',
  );
}

/** The hardest stretch, the mornings after it, and Training Load. */
export function trainingFindings(report: ReportFacts): Finding[] {
  const load = report.measures.loadRatio;
  const stretch = hardestStretch(report);
  if (!load && !stretch) return [];
  const outlier = load ? outlierOf(load) : null;
  const after = stretch && morningsAfter(report, stretch);
  return [
    {
      topic: 'loadRatio',
      weight: WEIGHTS[outlier ? loadLabelOf(outlier.value) : 'optimal'] + (after?.isLower ? 1 : 0),
      statements: [
        ...(stretch ? [stretchStatement(report, stretch)] : []),
        ...(after ? [after.statement] : []),
        ...(load ? loadStatements(load) : []),
      ],
      question: questionOn(stretch, outlier, after?.isLower ?? false),
    },
  ];
}
