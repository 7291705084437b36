import type { MetricId, SeriesPoint } from '@health-trends/core/scores';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColor } from '@/theme/colors';
import { AxisValues } from './Axes';
import { Band } from './Band';
import { barsAt, curveThrough, dotsAt, scaleOf, spanOf, ticksFor, type Point, type Span } from './geometry';
import { plotStyleOf } from './plotStyle';

/** The room at the right for the axis values. */
export const AXIS_WIDTH = 34;
const MARGIN = 8;

export interface PlotProps {
  metric: MetricId;
  points: readonly SeriesPoint[];
  width: number;
  height: number;
  /** A range to shade behind the days. */
  band?: Span | null;
  /** The 7-day average, or for sparse readings a line that joins them. */
  line: 'average' | 'readings';
}

/** The marks, line and axis of a chart. It is not redrawn while a finger moves over it. */
export const Plot = memo(function Plot({ metric, points, width, height, band, line }: PlotProps) {
  const [ink, border] = [useColor('foreground'), useColor('border')];
  const [accent, surface] = [useColor('accent'), useColor('surface')];
  const { mark, includes, grain, tickLabel } = plotStyleOf(metric);
  const values = points.flatMap((point) => [point.value, line === 'average' ? point.average : null]);
  const ticks = ticksFor(spanOf([...values, ...includes, band?.low, band?.high]), grain);
  const yOf = scaleOf(spanOf(ticks), height - MARGIN, MARGIN);
  const plotWidth = width - AXIS_WIDTH;
  const slot = plotWidth / points.length;

  const place = (valueOf: (point: SeriesPoint) => number | null): (Point | null)[] =>
    points.map((point, index) => {
      const value = valueOf(point);
      return value === null ? null : { x: slot * (index + 0.5), y: yOf(value) };
    });
  const isHollow = (point: SeriesPoint) => point.isSoFar || point.isDaytime;
  const solid = place((point) => (isHollow(point) ? null : point.value));
  const hollow = place((point) => (isHollow(point) ? point.value : null));
  const curve = line === 'average' ? place((point) => point.average) : solid.filter(Boolean);
  const dotSize = line === 'average' ? Math.min(9, Math.max(4, slot * 0.7)) : 7;
  const barsOf = (tops: (Point | null)[]) => barsAt(tops, slot * 0.6, yOf(0));

  return (
    <>
      <Svg width={plotWidth + MARGIN} height={height} fill="none" strokeLinecap="round">
        {band && <Band band={band} width={plotWidth} yOf={yOf} />}
        <Path
          d={ticks.map((tick) => `M0 ${yOf(tick)}H${plotWidth}`).join('')}
          stroke={border}
          strokeDasharray="2 5"
        />
        {mark === 'bar' && <Path d={barsOf(solid)} fill={accent} />}
        {mark === 'bar' && <Path d={barsOf(hollow)} fill={accent} fillOpacity={0.15} stroke={accent} />}
        <Path d={curveThrough(curve)} stroke={ink} strokeWidth={2.5} />
        {mark === 'dot' && <Path d={dotsAt([...solid, ...hollow])} stroke={accent} strokeWidth={dotSize} />}
        {mark === 'dot' && <Path d={dotsAt(hollow)} stroke={surface} strokeWidth={dotSize * 0.55} />}
      </Svg>
      <AxisValues ticks={ticks} yOf={yOf} labelOf={tickLabel} />
    </>
  );
});
