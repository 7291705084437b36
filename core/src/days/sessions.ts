import type { SleepSample, SleepStage, Tracker } from '../model';
import { sum } from '../numbers';
import { HOUR_MS, MINUTE_MS } from '../time';
import { groupBy } from './groupBy';
import { trackerOf } from './sources';
import { clusters, lengthOf, uncoveredLength, union, type Cluster, type Span } from './spans';

const MAX_SAMPLE = 18 * HOUR_MS;
const MAX_GAP_IN_SESSION = 3 * HOUR_MS;
const MIN_NIGHT = 2 * HOUR_MS;
/** Without in-bed samples, each gap counts as time in bed for at most this long. */
const MAX_GAP_IN_BED = HOUR_MS;
/** A session that reaches further than this beyond what was tracked means that the tracker was off. */
const MAX_UNTRACKED = 2 * HOUR_MS;
/** Less than this says too little about a night's efficiency. */
const MIN_TRACKED = 4 * HOUR_MS;

const STAGES: readonly SleepStage[] = ['core', 'deep', 'rem'];
const ASLEEP: readonly SleepStage[] = ['asleep', ...STAGES];

/** One tracker's sleep samples that belong together. Lengths are in ms. */
export interface Session extends Cluster<SleepSample> {
  tracker: Tracker;
  isNap: boolean;
  hasStages: boolean;
  asleep: number | null;
  inBed: number;
  efficiency: number | null;
  /** From falling asleep to waking for the last time. */
  sleepSpan: Span | null;
  /** From the first asleep or awake sample to the last. */
  trackedSpan: Span | null;
}

function extentOf(ordered: readonly Span[]): Span | null {
  const first = ordered[0];
  const last = ordered[ordered.length - 1];
  return first && last ? { start: first.start, end: last.end } : null;
}

const gapsIn = (ordered: readonly Span[]) =>
  ordered.slice(1).map((span, index) => span.start - (ordered[index]?.end ?? span.start));

export const timeIn = (samples: readonly SleepSample[], stages: readonly SleepStage[]): Span[] =>
  union(samples.filter(({ stage }) => stages.includes(stage)));

export const reachesFarBeyond = (session: Span, tracked: Span): boolean =>
  tracked.start - session.start > MAX_UNTRACKED || session.end - tracked.end > MAX_UNTRACKED;

export const isTooShortToJudge = (tracked: Span): boolean => tracked.end - tracked.start < MIN_TRACKED;

function measure(session: Cluster<SleepSample>, tracker: Tracker): Session {
  const { start, end, members } = session;
  const sleeping = timeIn(members, ASLEEP);
  const awake = timeIn(members, ['awake']);
  const trackedSpan = extentOf(union([...sleeping, ...awake]));
  const covered = union(members);
  const gaps = gapsIn(covered);
  const hasInBed = members.some(({ stage }) => stage === 'inBed');

  const asleep = sleeping.length === 0 ? null : sum(sleeping.map((span) => uncoveredLength(span, awake)));
  const inBed = lengthOf(covered) + (hasInBed ? 0 : sum(gaps.map((gap) => Math.min(gap, MAX_GAP_IN_BED))));
  // A tracker that only says "asleep" would always score 100%.
  const seesWaking = members.some(({ stage }) => stage !== 'asleep') || gaps.some((gap) => gap > MINUTE_MS);
  const isWhole =
    trackedSpan !== null && !isTooShortToJudge(trackedSpan) && !reachesFarBeyond(session, trackedSpan);

  return {
    start,
    end,
    members,
    tracker,
    isNap: end - start < MIN_NIGHT,
    hasStages: members.some(({ stage }) => STAGES.includes(stage)),
    asleep,
    inBed,
    efficiency: asleep && seesWaking && isWhole ? asleep / inBed : null,
    sleepSpan: extentOf(sleeping),
    trackedSpan,
  };
}

/** Devices measure sleep differently, so each tracker's samples form sessions of their own. */
export function sessionsOf(samples: readonly SleepSample[]): Session[] {
  const credible = samples.filter(({ start, end }) => end - start <= MAX_SAMPLE);
  return [...groupBy(credible, trackerOf)].flatMap(([tracker, own]) =>
    clusters(own, MAX_GAP_IN_SESSION).map((session) => measure(session, tracker)),
  );
}
