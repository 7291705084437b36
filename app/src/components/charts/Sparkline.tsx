import { isKnown } from '@health-trends/core/numbers';
import type { MetricId, Series } from '@health-trends/core/scores';
import type { TagsByDate } from '@health-trends/core/tags';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { chartSummary } from '@/format/chartSummary';
import { useColor } from '@/theme/colors';
import { Band } from './Band';
import { curveThrough, dotsAt, scaleOf, spanOf, type Span } from './geometry';
import { Dots, TagMarks } from './Marks';
import { useWidth } from './useWidth';

const HEIGHT = 52;
const MARGIN = 5;
const WEEK = 7;
const TAG_ROW = 7;

interface SparklineProps {
  metric: MetricId;
  series: Series;
  /** The least range of values that fills the height, so that a small wobble does not look like a cliff. */
  minSpread: number;
  /** A range to shade behind the days. */
  band?: Span | null;
  tags?: TagsByDate;
}

/**
 * A line of the days around their dashed average. Over more than a week, the days fade behind their
 * 7-day average. A value that does not count is a hollow dot; in a long window, only the last day's.
 */
export function Sparkline({ metric, series, minSpread, band, tags }: SparklineProps) {
  const { width, onLayout } = useWidth(140);
  const [ink, muted, accent] = [useColor('foreground'), useColor('muted'), useColor('accent')];
  const { points, summary } = series;
  const isLong = points.length > WEEK;
  const { low, high } = spanOf([
    ...points.flatMap(({ value, average }) => (isLong ? [value, average] : [value])),
    band?.low,
    band?.high,
  ]);
  const slack = Math.max(0, minSpread - (high - low)) / 2;
  const xOf = scaleOf({ low: 0, high: points.length - 1 }, MARGIN, width - MARGIN);
  const taggedXs = points.flatMap(({ date }, index) => (tags?.has(date) ? [xOf(index)] : []));
  const yOf = scaleOf(
    { low: low - slack, high: high + slack },
    HEIGHT - MARGIN - (taggedXs.length > 0 ? TAG_ROW : 0),
    MARGIN,
  );
  const placed = points.map(({ value }, index) => (value === null ? null : { x: xOf(index), y: yOf(value) }));
  const counted = placed.map((point, index) => (points[index]?.leftOut ? null : point));
  const hollow = placed.map((point, index) => (points[index]?.leftOut ? point : null));
  const line = isLong
    ? points.map(({ average }, index) => (average === null ? null : { x: xOf(index), y: yOf(average) }))
    : counted;
  const averageY = summary ? yOf(summary.average) : HEIGHT / 2;

  return (
    <View
      accessible
      role="img"
      aria-label={chartSummary(metric, series, tags)}
      onLayout={onLayout}
      className="overflow-hidden"
    >
      <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round">
        {band && <Band band={band} width={width} yOf={yOf} />}
        <Line
          x1={0}
          x2={width}
          y1={averageY}
          y2={averageY}
          stroke={muted}
          strokeOpacity={0.5}
          strokeDasharray="2 5"
        />
        {isLong && <Path d={curveThrough(counted)} stroke={muted} strokeOpacity={0.3} />}
        <Path d={curveThrough(line)} stroke={ink} strokeWidth={2.5} />
        <Path d={dotsAt(line.filter(Boolean).slice(-1))} stroke={accent} strokeWidth={8} />
        <Dots
          solid={[]}
          hollow={(isLong ? hollow.slice(-1) : hollow).filter(isKnown)}
          color="muted"
          size={7}
        />
        <TagMarks xs={taggedXs} y={HEIGHT - 3} radius={isLong ? 1.5 : 2.5} />
      </Svg>
    </View>
  );
}
