import { clamp, isKnown } from '@health-trends/core/numbers';
import type { MetricId, SeriesPoint } from '@health-trends/core/scores';
import type { TagsByDate } from '@health-trends/core/tags';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColor } from '@/theme/colors';
import { AxisValues } from './Axes';
import { Band } from './Band';
import { curveThrough, scaleOf, spanOf, ticksFor, type Point, type Span } from './geometry';
import { Bars, Dots, TagMarks } from './Marks';
import { plotStyleOf } from './plotStyle';
import { zoneNameOf, zonesOf } from './zones';

const MARGIN = 8;
const TAG_ROW = 8;
const ONE_ZONE = [{ color: 'accent', holds: () => true }] as const;

/** The room at the right for the axis values, or for the zones' names. */
export const AXIS_WIDTH = 34;
const ZONE_AXIS_WIDTH = 56;

export const axisWidthOf = (metric: MetricId): number => (zonesOf(metric) ? ZONE_AXIS_WIDTH : AXIS_WIDTH);

export interface PlotProps {
  metric: MetricId;
  points: readonly SeriesPoint[];
  tags: TagsByDate;
  width: number;
  height: number;
  /** A range to shade behind the days. */
  band?: Span | null;
  /** The 7-day average, or for sparse readings a line that joins them. */
  line: 'average' | 'readings';
}

/** The marks, line and axis of a chart. It is not redrawn while a finger moves over it. */
export const Plot = memo(function Plot({ metric, points, tags, width, height, band, line }: PlotProps) {
  const [ink, border] = [useColor('foreground'), useColor('border')];
  const { mark, includes, grain, tickLabel } = plotStyleOf(metric);
  const zones = zonesOf(metric);
  const plotWidth = width - axisWidthOf(metric);
  const slot = plotWidth / points.length;
  const xOf = (index: number) => slot * (index + 0.5);
  const taggedXs = points.flatMap(({ date }, index) => (tags.has(date) ? [xOf(index)] : []));

  // A sensor error would flatten every other day, so it is drawn at the edge and the axis ignores it.
  const values = points.flatMap(({ value, average, leftOut }) => [
    leftOut === 'artefact' ? null : value,
    line === 'average' ? average : null,
  ]);
  const ticks = zones
    ? [...new Set(zones.flatMap(({ low, high }) => [low, high]))]
    : ticksFor(spanOf([...values, ...includes, band?.low, band?.high]), grain);
  const floor = height - MARGIN - (taggedXs.length > 0 ? TAG_ROW : 0);
  const yOf = scaleOf(spanOf(ticks), floor, MARGIN);

  const place = (valueOf: (point: SeriesPoint) => number | null): (Point | null)[] =>
    points.map((point, index) => {
      const value = valueOf(point);
      return value === null ? null : { x: xOf(index), y: clamp(yOf(value), MARGIN - 3, floor + 3) };
    });
  const placeIf = (isWanted: (value: number, isHollow: boolean) => boolean) =>
    place(({ value, leftOut }) =>
      value !== null && isWanted(value, leftOut !== null) ? value : null,
    ).filter(isKnown);
  const groups = (zones ?? ONE_ZONE).map(({ color, holds }) => ({
    color,
    solid: placeIf((value, isHollow) => !isHollow && holds(value)),
    hollow: placeIf((value, isHollow) => isHollow && holds(value)),
  }));
  const curve = line === 'average' ? place(({ average }) => average) : placeIf((_, isHollow) => !isHollow);
  const dotSize = line === 'average' ? clamp(slot * 0.7, 4, 9) : 7;

  return (
    <>
      <Svg width={width} height={height} fill="none" strokeLinecap="round">
        {band && <Band band={band} width={plotWidth} yOf={yOf} />}
        <Path
          d={ticks.map((tick) => `M0 ${yOf(tick)}H${zones ? width : plotWidth}`).join('')}
          stroke={border}
          strokeDasharray={zones ? undefined : '2 5'}
        />
        {mark === 'bar' &&
          groups.map((group) => <Bars key={group.color} {...group} size={slot * 0.6} floor={floor} />)}
        <Path d={curveThrough(curve)} stroke={ink} strokeWidth={2.5} />
        {mark === 'dot' && groups.map((group) => <Dots key={group.color} {...group} size={dotSize} />)}
        <TagMarks xs={taggedXs} y={height - 5} radius={clamp(slot / 2, 2.5, 4)} />
      </Svg>
      <AxisValues
        ticks={zones?.map(({ low, high }) => (low + high) / 2) ?? ticks}
        yOf={yOf}
        labelOf={(value) => zoneNameOf(metric, value) ?? tickLabel(value)}
      />
    </>
  );
});
