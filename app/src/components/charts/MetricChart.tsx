import type { Series, SeriesPoint } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { chartSummary } from '@/format/chartSummary';
import { DateAxis } from './Axes';
import { Plot, axisWidthOf, type PlotProps } from './Plot';
import { useWidth } from './useWidth';

/** A finger that moves this far has shown whether it reads the chart or scrolls the page. */
const SLOP = 8;
const LONGEST_TAP_MS = 60_000;
const STEPS = [
  { name: 'earlier', label: 'Earlier day' },
  { name: 'later', label: 'Later day' },
];

interface MetricChartProps
  extends Pick<PlotProps, 'metric' | 'tags'>, Partial<Pick<PlotProps, 'band' | 'height' | 'line'>> {
  series: Series;
  selected: LocalDate | null;
  /** Null takes the selection back. */
  onSelect: (date: LocalDate | null) => void;
}

/** A tap or a sideways drag selects a day. A touch that becomes a scroll selects nothing. */
export function MetricChart(props: MetricChartProps) {
  const { metric, series, tags, band, height = 190, line = 'average', selected, onSelect } = props;
  const { points } = series;
  const { width, onLayout } = useWidth(326);
  const inset = axisWidthOf(metric);
  const slot = (width - inset) / points.length;
  const summary = useMemo(() => chartSummary(metric, series, tags), [metric, series, tags]);
  const dateAxis = useMemo(
    () => <DateAxis dates={points.map(({ date }) => date)} inset={inset} />,
    [points, inset],
  );

  const gesture = useMemo(() => {
    function selectAt({ x }: { x: number }) {
      const distance = (point: SeriesPoint, index: number) =>
        line === 'readings' && point.value === null ? Infinity : Math.abs(slot * (index + 0.5) - x);
      const distances = points.map(distance);
      onSelect(points[distances.indexOf(Math.min(...distances))]?.date ?? null);
    }
    const drag = Gesture.Pan()
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .runOnJS(true)
      .onStart(selectAt)
      .onUpdate(selectAt)
      // The page's scroll has taken the touch over.
      .onEnd((_, hasEnded) => !hasEnded && onSelect(null));
    const tap = Gesture.Tap().maxDistance(SLOP).maxDuration(LONGEST_TAP_MS).runOnJS(true).onStart(selectAt);
    return Gesture.Race(drag, tap);
  }, [line, points, slot, onSelect]);

  const selectedIndex = points.findIndex(({ date }) => date === selected);

  /** VoiceOver cannot aim at a day, so its actions step through those with a value. */
  function step(action: string): void {
    const dates = points.filter(({ value }) => value !== null).map(({ date }) => date);
    const from = selected ?? dates.at(-1) ?? '';
    const next =
      action === 'later' ? dates.find((date) => date > from) : dates.filter((date) => date < from).pop();
    if (next) onSelect(next);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onLayout={onLayout}
        collapsable={false}
        className="gap-1 overflow-hidden"
      >
        {selectedIndex >= 0 && (
          <View
            className="absolute rounded-lg bg-foreground/10"
            style={{ height, width: slot, left: slot * selectedIndex }}
          />
        )}
        <Plot {...{ metric, points, tags, width, height, band, line }} />
        {dateAxis}
      </View>
    </GestureDetector>
  );
}
