import type { MetricId, Series, SeriesPoint } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { chartSummary } from '@/format/chartSummary';
import { formatDay } from '@/format/dates';
import { METRIC_WORDING } from '@/format/metrics';
import { Figure } from '../Columns';
import { Text } from '../Text';
import { DateAxis } from './Axes';
import { AXIS_WIDTH, Plot, type PlotProps } from './Plot';
import { useWidth } from './useWidth';

function Readout({
  metric,
  point,
  today,
  line,
}: Pick<MetricChartProps, 'metric' | 'today' | 'line'> & { point: SeriesPoint }) {
  const { figure, unit } = METRIC_WORDING[metric];
  const notes = [
    formatDay(point.date, today) + (point.isSoFar ? ' so far' : ''),
    point.isDaytime && 'daytime reading',
    line !== 'readings' && point.average !== null && `7-day average ${figure(point.average)}`,
  ];
  return (
    <View accessible>
      {point.value === null ? (
        <Figure variant="statistic" figure="No data" />
      ) : (
        <Figure variant="statistic" figure={figure(point.value)} unit={unit} />
      )}
      <Text variant="secondary">{notes.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

interface MetricChartProps extends Partial<Pick<PlotProps, 'band' | 'height' | 'line'>> {
  metric: MetricId;
  series: Series;
  today: LocalDate;
}

/** A chart under a readout of its latest day. Touching it reads any other day. */
export function MetricChart({
  metric,
  series,
  today,
  band,
  height = 190,
  line = 'average',
}: MetricChartProps) {
  const { points } = series;
  const { width, onLayout } = useWidth(326);
  const [touchedDate, setTouchedDate] = useState<LocalDate | null>(null);
  const slot = (width - AXIS_WIDTH) / points.length;
  const summary = useMemo(() => chartSummary(metric, series), [metric, series]);
  const dateAxis = useMemo(
    () => <DateAxis dates={points.map(({ date }) => date)} inset={AXIS_WIDTH} />,
    [points],
  );

  const gesture = useMemo(() => {
    function readAt({ x }: { x: number }) {
      const distance = (point: SeriesPoint, index: number) =>
        line === 'readings' && point.value === null ? Infinity : Math.abs(slot * (index + 0.5) - x);
      const distances = points.map(distance);
      setTouchedDate(points[distances.indexOf(Math.min(...distances))]?.date ?? null);
    }
    // An upright drag scrolls the page instead.
    return Gesture.Pan()
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .runOnJS(true)
      .onBegin(readAt)
      .onUpdate(readAt);
  }, [line, points, slot]);

  const touched = points.findIndex((point) => point.date === touchedDate);
  const shown = points[touched] ?? points.filter((point) => point.value !== null).pop();

  return (
    <View className="gap-3">
      {shown && <Readout metric={metric} point={shown} today={today} line={line} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summary}
          onLayout={onLayout}
          collapsable={false}
          className="gap-1 overflow-hidden"
        >
          {touched >= 0 && (
            <View
              className="absolute rounded-lg bg-foreground/10"
              style={{ height, width: slot, left: slot * touched }}
            />
          )}
          <Plot metric={metric} points={points} width={width} height={height} band={band} line={line} />
          {dateAxis}
        </View>
      </GestureDetector>
    </View>
  );
}
