import type { ReportChart } from '@health-trends/core/model';
import { clamp, isKnown } from '@health-trends/core/numbers';
import { datesIn, rangeEnding, type LocalDate } from '@health-trends/core/time';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AxisValues, DateAxis } from '@/components/charts/Axes';
import { curveThrough, scaleOf, spanOf, ticksFor } from '@/components/charts/geometry';
import { Legend } from '@/components/charts/Legend';
import { Bars, Dots } from '@/components/charts/Marks';
import { AXIS_WIDTH } from '@/components/charts/Plot';
import { plotStyleOf } from '@/components/charts/plotStyle';
import { useWidth } from '@/components/charts/useWidth';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { formatMetric } from '@/format/metrics';
import { useColor } from '@/theme/colors';

const HEIGHT = 88;
const MARGIN = 8;
const MAX_BAR_WIDTH = 22;
const GUIDE_NAMES = { usual: 'Usual', target: 'Target' };

function spokenSummary({ metric, values, leftOut }: ReportChart): string {
  const counted = values.filter((_, index) => !leftOut.includes(index)).filter(isKnown);
  const { low, high } = spanOf(counted.length > 0 ? counted : values);
  const range = `from ${formatMetric(metric, low)} to ${formatMetric(metric, high)}`;
  return `${METRIC_DESCRIPTORS[metric].name} over ${values.length} days, ${range}.`;
}

/** The days as they were when the report was written. Those that do not count are hollow. */
export function SectionChart({ chart, lastDate }: { chart: ReportChart; lastDate: LocalDate }) {
  const { metric, values, leftOut, guide } = chart;
  const { width, onLayout } = useWidth(320);
  const [ink, border, accent] = [useColor('foreground'), useColor('border'), useColor('accent')];
  const { mark, includes, grain, tickLabel } = plotStyleOf(metric);
  // Recovery swings too far from day to day to be read as a small line.
  const isBars = mark === 'bar' || metric === 'recovery';
  const ticks = ticksFor(spanOf([...values, ...includes, guide?.value]), grain);
  const ends = spanOf(ticks);
  const yOf = scaleOf(ends, HEIGHT - MARGIN, MARGIN);
  const plotWidth = width - AXIS_WIDTH;
  const slot = plotWidth / values.length;

  const place = (isHollow: boolean) =>
    values.map((value, index) =>
      value === null || leftOut.includes(index) !== isHollow
        ? null
        : { x: slot * (index + 0.5), y: yOf(value) },
    );
  const solid = place(false);
  const marks = {
    solid: solid.filter(isKnown),
    hollow: place(true).filter(isKnown),
    color: 'accent',
  } as const;
  const lineAt = (value: number) => `M0 ${yOf(value)}H${plotWidth}`;

  return (
    <View accessible role="img" aria-label={spokenSummary(chart)} onLayout={onLayout} className="gap-1">
      <View className="overflow-hidden">
        <Svg width={plotWidth + MARGIN} height={HEIGHT} fill="none" strokeLinecap="round">
          <Path d={lineAt(ends.low) + lineAt(ends.high)} stroke={border} strokeDasharray="2 5" />
          {isBars ? (
            <Bars {...marks} size={Math.min(MAX_BAR_WIDTH, slot * 0.6)} floor={yOf(0)} />
          ) : (
            <>
              <Path d={curveThrough(solid)} stroke={accent} strokeOpacity={0.35} strokeWidth={1.5} />
              <Dots {...marks} size={clamp(slot * 0.6, 3.5, 8)} />
            </>
          )}
          {guide && <Path d={lineAt(guide.value)} stroke={ink} strokeWidth={1.5} />}
        </Svg>
        <AxisValues ticks={[ends.low, ends.high]} yOf={yOf} labelOf={tickLabel} />
      </View>
      <DateAxis dates={datesIn(rangeEnding(lastDate, values.length))} inset={AXIS_WIDTH} />
      <View className="pt-1">
        <Legend
          solid={METRIC_DESCRIPTORS[metric].name}
          hollow={leftOut.length > 0 && 'Left out'}
          line={guide && GUIDE_NAMES[guide.kind]}
        />
      </View>
    </View>
  );
}
