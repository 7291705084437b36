import type { SleepStage } from '@health-trends/core/model';
import type { ColorName } from '@/theme/colors';

export const STAGES: Record<SleepStage, { name: string; color: ColorName }> = {
  awake: { name: 'Awake', color: 'stage-awake' },
  inBed: { name: 'In bed', color: 'muted' },
  asleep: { name: 'Asleep', color: 'stage-core' },
  rem: { name: 'REM', color: 'stage-rem' },
  core: { name: 'Core', color: 'stage-core' },
  deep: { name: 'Deep', color: 'stage-deep' },
};

/** From the top of a chart. */
export const LANE_ORDER: readonly SleepStage[] = ['awake', 'inBed', 'asleep', 'rem', 'core', 'deep'];
