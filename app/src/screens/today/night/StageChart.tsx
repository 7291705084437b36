import type { SleepSession } from '@health-trends/core/model';
import { MINUTE_MS } from '@health-trends/core/time';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWidth } from '@/components/charts/useWidth';
import { Text } from '@/components/Text';
import { formatTime } from '@/format/dates';
import { countOf } from '@/format/numbers';
import { useClock } from '@/stores/clock.store';
import { useColor } from '@/theme/colors';
import { StageLanes, lanesOf, lengthInMinutes } from './StageLanes';
import { STAGES } from './stages';
import { formatTimes } from './wording';

const LANE_HEIGHT = 34;
const NAME_WIDTH = 46;
const TICK_WIDTH = 56;
const AXIS_TEXT = 'absolute text-[11px] leading-[14px]';

/** Elapsed minutes of whole hours on the clock, far enough apart and from the right edge for their labels. */
function hourTicks(session: SleepSession, scale: number): number[] {
  const step = 60 * Math.ceil(TICK_WIDTH / scale / 60);
  const first = Math.ceil(session.startMinute / 60) * 60 - session.startMinute;
  const last = lengthInMinutes(session) - TICK_WIDTH / 3 / scale;
  return Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);
}

/** The stages over time. */
export function StageChart({ session }: { session: SleepSession }) {
  const { width, onLayout } = useWidth(326);
  const calendar = useClock((state) => state.calendar);
  const border = useColor('border');
  const lanes = lanesOf(session);
  const plotWidth = width - NAME_WIDTH;
  const height = lanes.length * LANE_HEIGHT;
  const scale = plotWidth / lengthInMinutes(session);
  const ticks = hourTicks(session, scale);
  const stretches = lanes.map(({ stage, spans }) => `${STAGES[stage].name} ${countOf(spans.length, 'time')}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`Sleep stages, ${formatTimes(session.startMinute, session.endMinute)}: ${stretches.join(', ')}`}
      onLayout={onLayout}
      style={{ height: height + 18, paddingLeft: NAME_WIDTH }}
    >
      <View className="overflow-hidden">
        <Svg width={plotWidth} height={height}>
          <Path
            d={ticks.map((tick) => `M${tick * scale} 0V${height}`).join('')}
            stroke={border}
            strokeDasharray="2 4"
          />
          <StageLanes lanes={lanes} scale={scale} laneHeight={LANE_HEIGHT} />
        </Svg>
      </View>
      {lanes.map(({ stage }, index) => (
        <Text
          key={stage}
          variant="caption"
          allowFontScaling={false}
          className={AXIS_TEXT}
          style={{ left: 0, top: index * LANE_HEIGHT + 10 }}
        >
          {STAGES[stage].name}
        </Text>
      ))}
      {ticks.map((tick) => (
        <Text
          key={tick}
          variant="caption"
          allowFontScaling={false}
          className={`${AXIS_TEXT} bottom-0 text-center`}
          style={{ left: NAME_WIDTH + tick * scale - TICK_WIDTH / 2, width: TICK_WIDTH }}
        >
          {/* From the instant, since the clocks may change during the night. */}
          {formatTime(calendar.minuteOf(session.start + tick * MINUTE_MS))}
        </Text>
      ))}
    </View>
  );
}
