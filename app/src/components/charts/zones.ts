import { MAX_SCORE, RECOVERY, recoveryBandOf, type MetricId } from '@health-trends/core/scores';
import { RECOVERY_BANDS } from '@/format/recovery';
import type { ColorName } from '@/theme/colors';
import type { Span } from './geometry';

/** A named stretch of a chart's axis. Its days take its colour, and its name on the axis is the second cue. */
export interface Zone extends Span {
  word: string;
  color: ColorName;
  holds(value: number): boolean;
}

const RECOVERY_ZONES: Zone[] = (
  [
    ['low', 0, RECOVERY.moderateFrom],
    ['moderate', RECOVERY.moderateFrom, RECOVERY.highFrom],
    ['high', RECOVERY.highFrom, MAX_SCORE],
  ] as const
).map(([band, low, high]) => ({
  ...RECOVERY_BANDS[band],
  low,
  high,
  holds: (value) => recoveryBandOf(value) === band,
}));

export const zonesOf = (metric: MetricId): Zone[] | null => (metric === 'recovery' ? RECOVERY_ZONES : null);

export const zoneNameOf = (metric: MetricId, value: number): string | undefined =>
  zonesOf(metric)?.find(({ holds }) => holds(value))?.word;
