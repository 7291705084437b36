import type { SleepSample, SleepStage } from '../model';
import { sum } from '../numbers';
import { HOUR_MS } from '../time';
import { clusters, lengthOf, uncoveredLength, union, type Cluster, type Span } from './spans';

const MAX_GAP_IN_SESSION = 3 * HOUR_MS;
const MIN_NIGHT = 2 * HOUR_MS;
/** Without in-bed samples, a gap of up to this counts as time in bed. */
const MAX_GAP_IN_BED = HOUR_MS;
/** Time in bed that reaches further than this beyond what was tracked means that the tracker was off. */
const MAX_UNTRACKED = 2 * HOUR_MS;

const STAGES: readonly SleepStage[] = ['core', 'deep', 'rem'];
const ASLEEP: readonly SleepStage[] = ['asleep', ...STAGES];

/** A sleep session. Lengths are in ms. */
export interface Night extends Cluster<SleepSample> {
  asleep: number | null;
  inBed: number;
  deep: number | null;
  efficiency: number | null;
  isIncomplete: boolean;
  /** From falling asleep to waking for the last time. */
  sleepSpan: Span | null;
}

function extentOf(ordered: readonly Span[]): Span | null {
  const first = ordered[0];
  const last = ordered[ordered.length - 1];
  return first && last ? { start: first.start, end: last.end } : null;
}

function measure({ start, end, members }: Cluster<SleepSample>): Night {
  const timeIn = (stages: readonly SleepStage[]) =>
    union(members.filter(({ stage }) => stages.includes(stage)));
  const sleeping = timeIn(ASLEEP);
  const awake = timeIn(['awake']);
  const bed = extentOf(timeIn(['inBed']));
  const tracked = extentOf(union([...sleeping, ...awake]));
  const hasStages = members.some(({ stage }) => STAGES.includes(stage));

  const asleep = sleeping.length === 0 ? null : sum(sleeping.map((span) => uncoveredLength(span, awake)));
  const inBed = lengthOf(union(members, bed ? 0 : MAX_GAP_IN_BED));
  const isIncomplete =
    bed !== null &&
    tracked !== null &&
    (tracked.start - bed.start > MAX_UNTRACKED || bed.end - tracked.end > MAX_UNTRACKED);
  // A tracker that only says "asleep" would always score 100%.
  const canTellWaking = hasStages || awake.length > 0 || bed !== null;

  return {
    start,
    end,
    members,
    asleep,
    inBed,
    deep: hasStages ? lengthOf(timeIn(['deep'])) : null,
    efficiency: asleep && canTellWaking && !isIncomplete ? asleep / inBed : null,
    isIncomplete,
    sleepSpan: extentOf(sleeping),
  };
}

/** The sleep sessions of all sources together, without naps. */
export const sessionsOf = (samples: readonly SleepSample[]): Night[] =>
  clusters(samples, MAX_GAP_IN_SESSION)
    .filter((session) => session.end - session.start >= MIN_NIGHT)
    .map(measure);

/** Of the sessions that end on one date, the one with the most sleep, then the most time in bed. */
export const mainSleep = (sessions: readonly Night[]): Night | undefined =>
  sessions.slice().sort((a, b) => (b.asleep ?? 0) - (a.asleep ?? 0) || b.inBed - a.inBed)[0];
