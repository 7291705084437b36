import { getStages, type StageSpan } from '@health-trends/core/days';
import type { SleepSession, SleepStage } from '@health-trends/core/model';
import { MINUTE_MS } from '@health-trends/core/time';
import { Path } from 'react-native-svg';
import { useColor } from '@/theme/colors';
import { LANE_ORDER, STAGES } from './stages';

/** A minute awake would otherwise be thinner than a pixel. */
const LEAST_WIDTH = 1.5;
const BAR_SHARE = 0.7;

export interface Lane {
  stage: SleepStage;
  spans: StageSpan[];
}

export const lengthInMinutes = ({ start, end }: SleepSession): number => (end - start) / MINUTE_MS;

/** One lane for each stage that the session has. */
export function lanesOf(session: SleepSession): Lane[] {
  const all = getStages(session);
  return LANE_ORDER.map((stage) => ({ stage, spans: all.filter((span) => span.stage === stage) })).filter(
    ({ spans }) => spans.length > 0,
  );
}

function Bars({ stage, path }: { stage: SleepStage; path: string }) {
  const color = useColor(STAGES[stage].color);
  return <Path d={path} fill={color} />;
}

interface StageLanesProps {
  lanes: readonly Lane[];
  /** Points for each minute. */
  scale: number;
  laneHeight: number;
}

/** Goes inside an `Svg`. A lane is one path, however restless the night. */
export function StageLanes({ lanes, scale, laneHeight }: StageLanesProps) {
  const height = laneHeight * BAR_SHARE;
  return lanes.map(({ stage, spans }, index) => {
    const top = laneHeight * index + (laneHeight - height) / 2;
    const bars = spans.map(({ from, to }) => {
      const width = Math.max(LEAST_WIDTH, (to - from) * scale);
      const r = Math.min(4, width / 2, height / 4);
      const [across, down] = [width - 2 * r, height - 2 * r];
      const corner = (x: number, y: number) => `a${r} ${r} 0 0 1 ${x * r} ${y * r}`;
      return `M${from * scale + r} ${top}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}`;
    });
    return <Bars key={stage} stage={stage} path={bars.join('')} />;
  });
}
