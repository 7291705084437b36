import type { MeasuredRegularity } from '@health-trends/core/insights';
import { isKnown } from '@health-trends/core/numbers';
import { datesIn, rangeEnding, type LocalDate } from '@health-trends/core/time';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AxisValues, DateAxis } from '@/components/charts/Axes';
import { scaleOf, spanOf } from '@/components/charts/geometry';
import { Legend } from '@/components/charts/Legend';
import { TagMarks } from '@/components/charts/Marks';
import { useWidth } from '@/components/charts/useWidth';
import { formatTime } from '@/format/dates';
import { useTags } from '@/stores/tags.store';
import { useColor } from '@/theme/colors';

const HEIGHT = 220;
const MARGIN = 8;
const MOST_TICKS = 7;
/** Times such as "10:00 PM" need this much room. */
const AXIS_WIDTH = 56;

/** Whole hours that enclose the nights. */
function hoursAround(low: number, high: number): number[] {
  const step = 60 * Math.max(2, Math.ceil((high - low) / 60 / (MOST_TICKS - 1)));
  const first = 60 * Math.floor(low / 60);
  return Array.from({ length: Math.ceil((high - first) / step) + 1 }, (_, index) => first + index * step);
}

/** Each night as a bar that hangs from bedtime down to waking. */
export function NightBars({
  nights,
  average,
  today,
}: Pick<MeasuredRegularity, 'nights' | 'average'> & { today: LocalDate }) {
  const { width, onLayout } = useWidth(326);
  const [ink, accent, border] = [useColor('foreground'), useColor('accent'), useColor('border')];
  const tracked = nights.filter(isKnown);
  const [beds, wakes] = [spanOf(tracked.map(({ bed }) => bed)), spanOf(tracked.map(({ wake }) => wake))];
  const ticks = hoursAround(beds.low, wakes.high);
  const yOf = scaleOf(spanOf(ticks), MARGIN, HEIGHT - 2 * MARGIN);
  const plotWidth = width - AXIS_WIDTH;
  const slot = plotWidth / nights.length;
  const thickness = Math.min(14, slot * 0.6);
  const bars = nights.map((night, index) =>
    night
      ? `M${slot * (index + 0.5)} ${yOf(night.bed) + thickness / 2}V${yOf(night.wake) - thickness / 2}`
      : '',
  );
  const dates = datesIn(rangeEnding(today, nights.length));
  const tags = useTags((state) => state.tags);
  const taggedXs = dates.flatMap((date, index) => (tags.has(date) ? [slot * (index + 0.5)] : []));
  const across = (minutes: number[]) => minutes.map((minute) => `M0 ${yOf(minute)}H${plotWidth}`).join('');
  const summary = `You fell asleep between ${formatTime(beds.low)} and ${formatTime(beds.high)}, and woke between ${formatTime(wakes.low)} and ${formatTime(wakes.high)}.`;

  return (
    <>
      <View accessible role="img" aria-label={summary} onLayout={onLayout} className="gap-1 overflow-hidden">
        <Svg width={plotWidth} height={HEIGHT} fill="none" strokeLinecap="round">
          <Path d={across(ticks)} stroke={border} strokeDasharray="2 5" />
          <Path d={bars.join('')} stroke={accent} strokeWidth={thickness} />
          <Path d={across([average.bed, average.wake])} stroke={ink} strokeWidth={1.5} />
          <TagMarks xs={taggedXs} y={HEIGHT - 5} radius={3} />
        </Svg>
        <AxisValues ticks={ticks} yOf={yOf} labelOf={formatTime} />
        <DateAxis dates={dates} inset={AXIS_WIDTH} />
      </View>
      <Legend solid="Asleep" line="Average times" tag={taggedXs.length > 0 && 'Tagged'} />
    </>
  );
}
