import { METRICS, isScore, type MetricId, type Series, type SeriesSummary } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { memo, useState } from 'react';
import { Card, Divider } from '@/components/Card';
import { Legend } from '@/components/charts/Legend';
import { MetricChart } from '@/components/charts/MetricChart';
import { Readout, shownPointOf } from '@/components/charts/Readout';
import { zonesOf } from '@/components/charts/zones';
import { Columns, Statistic } from '@/components/Columns';
import { Text } from '@/components/Text';
import { describeCounting } from '@/format/leftOut';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { formatSources } from '@/format/metrics';
import { useToday } from '@/stores/clock.store';
import { useSeries } from '@/stores/days.store';
import { useUsualRange } from '@/stores/insights.store';
import { useTags } from '@/stores/tags.store';
import { formatRange } from '../insights/wording';
import { DayBreakdown } from './DayBreakdown';
import { NoData } from './NoData';
import { OpenDayLink } from './OpenDayLink';

interface StatisticsProps {
  metric: MetricId;
  series: Series;
  summary: SeriesSummary;
}

const Statistics = memo(function Statistics({ metric, series, summary }: StatisticsProps) {
  const { figure } = METRIC_DESCRIPTORS[metric];
  return (
    <>
      <Divider />
      <Columns>
        <Statistic figure={figure(summary.min)} label="Min" />
        <Statistic figure={figure(summary.average)} label="Average" />
        <Statistic figure={figure(summary.max)} label="Max" />
      </Columns>
      <Text variant="caption" className="text-center">
        {describeCounting(series, useToday())} Source: {formatSources(series.sources)}
      </Text>
    </>
  );
});

interface MetricHistoryProps {
  metric: MetricId;
  windowDays: number;
  openedOn?: LocalDate;
}

/** A metric's chart and figures. For a score, what went into it follows the day that the chart shows. */
export const MetricHistory = memo(function MetricHistory({
  metric,
  windowDays,
  openedOn,
}: MetricHistoryProps) {
  const series = useSeries(metric, windowDays);
  const today = useToday();
  const tags = useTags((state) => state.tags);
  const usualRange = useUsualRange(metric, windowDays);
  const [selected, setSelected] = useState(openedOn ?? null);
  const { points, summary } = series;
  const shown = shownPointOf(points, selected);
  if (!summary || !shown) return <NoData metric={metric} windowDays={windowDays} />;

  const hasZones = zonesOf(metric) !== null;
  // A shaded range would hide the zones.
  const usual = hasZones ? null : usualRange;
  const hollow = points.filter(({ leftOut }) => leftOut !== null);
  const isOnlySoFar = METRICS[metric].accrues && hollow.every(({ date }) => date === today);

  return (
    <>
      <Card>
        <Readout metric={metric} points={points} shown={shown} tags={tags} today={today}>
          <OpenDayLink date={shown.date} />
        </Readout>
        <MetricChart
          metric={metric}
          series={series}
          tags={tags}
          band={usual}
          selected={selected}
          onSelect={setSelected}
        />
        <Legend
          solid={!hasZones && 'Daily'}
          hollow={hollow.length > 0 && (isOnlySoFar ? 'Today so far' : 'Left out')}
          line="7-day average"
          band={usual && `Usual ${formatRange(metric, usual)}`}
          tag={points.some(({ date }) => tags.has(date)) && 'Tagged'}
        />
        <Statistics metric={metric} series={series} summary={summary} />
      </Card>
      {isScore(metric) && <DayBreakdown score={metric} date={shown.date} />}
    </>
  );
});
