import { SLEEP } from '../../scores';
import type { Reading, ReportFacts } from '../facts';
import { MEASURES } from '../measures';
import { about, dayName, extreme, optionalExtreme, shareOf, type Statement } from '../statements';
import { splitByDates, type Finding } from './finding';

const MIN_NIGHTS_TO_COMPARE = 2;

function recoveryAfter(report: ReportFacts, nights: readonly Reading[]): Statement[] {
  const mornings = nights.map(({ date }) => date);
  const split = splitByDates(report, 'recovery', mornings);
  const { show, noticeable } = MEASURES.recovery;
  if (!split || split.count < MIN_NIGHTS_TO_COMPARE || split.off - split.on < noticeable) return [];
  const text = `Recovery was ${show(split.off - split.on)} points lower after short nights than after the others.`;
  return [{ measure: 'recovery', direction: 'down', text }];
}

export function shortNightFindings(report: ReportFacts): Finding[] {
  const facts = report.measures.sleepMinutes;
  const short = facts?.readings.filter(({ value }) => value < SLEEP.shortNightMinutes) ?? [];
  // A night that was only partly tracked is not known to be short, and a lone night is told as the level.
  if (!facts || facts.isProvisional || facts.readings.length === 1 || short.length === 0) return [];

  const { show } = MEASURES.sleepMinutes;
  const [limit, shortest, day] = [
    show(SLEEP.shortNightMinutes),
    show(facts.lowest.value),
    dayName(facts.lowest.date),
  ];
  const nights = shareOf(short.length, facts.readings.length, 'night');
  const after = recoveryAfter(report, short);
  const question =
    short.length === 1
      ? `Your short night ended on ${day}. What cut it short?`
      : `Your shortest night ended on ${day}. What did the short ones have in common?`;
  return [
    {
      topic: 'sleepMinutes',
      weight: Math.min(3, 1 + (4 * short.length) / facts.readings.length) + after.length / 2,
      statements: [
        about('sleepMinutes', `You slept under ${limit} on ${nights}.`),
        optionalExtreme('sleepMinutes', `The shortest night, ${shortest}, ended on ${day}.`, shortest),
        ...after,
      ],
      question: extreme('sleepMinutes', question),
    },
  ];
}
