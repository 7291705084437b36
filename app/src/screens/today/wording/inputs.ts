import { sourceOfTracker } from '@health-trends/core/days';
import type { Sample, Tracker } from '@health-trends/core/model';
import type { DayInput } from '@health-trends/core/today';
import { HEALTH_TYPE_WORDING } from '@/format/healthTypes';

export const nameOfInput = (input: DayInput): string => HEALTH_TYPE_WORDING[input].name;

/** "HRV, resting heart rate or sleep". */
export const eitherOf = (names: readonly string[]): string =>
  [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ');

const OWN_SOURCES = { watch: 'Apple Watch', phone: 'iPhone', manual: 'Manual entry' };

export const nameOfSource = ({ source, sourceName }: Pick<Sample, 'source' | 'sourceName'>): string =>
  source === 'other' ? sourceName || 'Another app' : OWN_SOURCES[source];

export const nameOfTracker = (tracker: Tracker): string => nameOfSource(sourceOfTracker(tracker));

/** For a list of sentences of which only some apply. */
export const joinSentences = (sentences: readonly (string | false | null)[]): string =>
  sentences.filter(Boolean).join(' ');
