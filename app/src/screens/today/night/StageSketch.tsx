import type { SleepSession } from '@health-trends/core/model';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useWidth } from '@/components/charts/useWidth';
import { StageLanes, lanesOf, lengthInMinutes } from './StageLanes';

const HEIGHT = 52;

/** The night's shape at a glance. A single lane has none. */
export function StageSketch({ session }: { session: SleepSession }) {
  const { width, onLayout } = useWidth(150);
  const lanes = lanesOf(session);
  if (lanes.length < 2) return null;
  return (
    <View aria-hidden onLayout={onLayout} className="min-w-24 flex-1 overflow-hidden">
      <Svg width={width} height={HEIGHT}>
        <StageLanes
          lanes={lanes}
          scale={width / lengthInMinutes(session)}
          laneHeight={HEIGHT / lanes.length}
        />
      </Svg>
    </View>
  );
}
