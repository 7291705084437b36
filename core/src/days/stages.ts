import type { SleepSample, SleepSession, SleepStage } from '../model';
import { MINUTE_MS } from '../time';
import type { Cluster } from './spans';

/** Where samples overlap, the later one here shows. A stage is packed as its letter, and a gap as `-`. */
const LAYERS: readonly SleepStage[] = ['inBed', 'asleep', 'core', 'rem', 'deep', 'awake'];
const LETTERS = '-bscrdw';

/** A stretch of one stage, in elapsed minutes from the session's start. */
export interface StageSpan {
  stage: SleepStage;
  from: number;
  to: number;
}

/** Each stretch as a letter and its minutes: `w12c45d30`. */
export function packStages({ start, end, members }: Cluster<SleepSample>): string {
  const minuteOf = (instant: number) => Math.round((instant - start) / MINUTE_MS);
  const minutes = new Uint8Array(minuteOf(end));
  LAYERS.forEach((layer, index) => {
    for (const sample of members) {
      if (sample.stage === layer) minutes.fill(index + 1, minuteOf(sample.start), minuteOf(sample.end));
    }
  });
  let packed = '';
  for (let from = 0, to = 1; from < minutes.length; from = to++) {
    const layer = minutes[from] ?? 0;
    while (minutes[to] === layer) to++;
    packed += `${LETTERS[layer]}${to - from}`;
  }
  return packed;
}

/** The session's stages in time order, without overlaps. Time that no sample covers is left out. */
export function getStages({ packedStages }: SleepSession): StageSpan[] {
  let to = 0;
  return (packedStages.match(/\D\d+/g) ?? []).flatMap((stretch) => {
    const stage = LAYERS[LETTERS.indexOf(stretch.charAt(0)) - 1];
    const from = to;
    to += Number(stretch.slice(1));
    return stage ? [{ stage, from, to }] : [];
  });
}
