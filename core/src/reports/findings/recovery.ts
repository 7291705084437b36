import { RECOVERY, SLEEP, recoveryBandOf, type RecoveryBand } from '../../scores';
import type { MeasureFacts, Reading, ReportFacts } from '../facts';
import { level } from '../levels';
import { MEASURES } from '../measures';
import {
  about,
  dayName,
  extreme,
  listOf,
  optionalExtreme,
  shareOf,
  spanName,
  type Statement,
} from '../statements';
import { spellsIn, type Finding, type Run } from './finding';

const isLow = ({ value }: Reading) => recoveryBandOf(value) === 'low';

const followsShortNight = ({ measures }: ReportFacts, morning: Reading) =>
  measures.sleepMinutes?.readings.some(
    ({ date, value }) => date === morning.date && value < SLEEP.shortNightMinutes,
  );

function lowestMorning(report: ReportFacts, { readings, lowest, highest }: MeasureFacts): Statement[] {
  const { show } = MEASURES.recovery;
  const figure = show(lowest.value);
  if (figure === show(highest.value)) return [];
  const times = readings.filter(({ value }) => show(value) === figure).length;
  const when = `${times > 1 ? `on ${times} mornings, most recently ` : ''}on ${dayName(lowest.date)}`;
  const context = followsShortNight(report, lowest) ? ', after a short night' : '';
  return [optionalExtreme('recovery', `It was lowest, at ${figure}, ${when}${context}.`, figure)];
}

function averageAndBands(report: ReportFacts, { readings, average }: MeasureFacts): Statement[] {
  if (readings.length === 1) return level(report, 'recovery');
  const countIn = (band: RecoveryBand) =>
    readings.filter(({ value }) => recoveryBandOf(value) === band).length;
  const bands = (['high', 'low'] as const)
    .filter((band) => countIn(band) > 0)
    .map((band, index) =>
      index === 0
        ? `${band} on ${shareOf(countIn(band), readings.length, 'morning')}`
        : `${band} on ${countIn(band)}`,
    );
  const text = `Recovery averaged ${MEASURES.recovery.show(average)}, and was ${listOf(bands) || 'moderate each morning'}.`;
  return [about('recovery', text)];
}

function spellStatements([longest, ...others]: readonly Run[]): Statement[] {
  if (!longest) return [];
  const span = spanName(longest.first, longest.last);
  const mornings = `${longest.readings.length} mornings in a row`;
  const text =
    others.length === 0
      ? `It stayed low for ${mornings}, ${span}.`
      : `Of ${others.length + 1} low spells, the longest lasted ${mornings}, ${span}.`;
  return [about('recovery', text)];
}

function questionOn(
  report: ReportFacts,
  { lowest, highest }: MeasureFacts,
  spells: readonly Run[],
): Statement {
  const [longest, another] = spells;
  if (longest && another) {
    const [first, second] = [longest.first, another.first].sort().map(dayName);
    return about(
      'recovery',
      `Spells of low Recovery began on ${first} and ${second}. What did they have in common?`,
    );
  }
  if (longest) {
    const span = spanName(longest.first, longest.last);
    return about('recovery', `Recovery stayed low ${span}. What was going on in those days?`);
  }
  // A short night has a question of its own.
  const [rank, { date }] =
    isLow(lowest) && !followsShortNight(report, lowest) ? ['lowest', lowest] : ['highest', highest];
  return extreme('recovery', `Recovery was ${rank} on ${dayName(date)}. What was the day before like?`);
}

export function recoveryFindings(report: ReportFacts): Finding[] {
  const facts = report.measures.recovery;
  if (!facts) return [];
  const spells = spellsIn(facts.readings.filter(isLow));
  const offCentre = Math.abs(facts.average - RECOVERY.base) / (2 * MEASURES.recovery.noticeable);
  return [
    {
      topic: 'recovery',
      weight: 0.7 + offCentre + (spells[0]?.readings.length ?? 0) / 2,
      statements: [
        ...averageAndBands(report, facts),
        ...spellStatements(spells),
        ...lowestMorning(report, facts),
      ],
      question: questionOn(report, facts, spells),
    },
  ];
}
