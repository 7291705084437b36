import { METRICS, type MetricId } from '@health-trends/core/scores';
import { memo } from 'react';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { Legend } from '@/components/charts/Legend';
import { MetricChart } from '@/components/charts/MetricChart';
import { Columns, Statistic } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { METRIC_ICONS } from '@/components/metricIcons';
import { Text } from '@/components/Text';
import { METRIC_WORDING, formatSources } from '@/format/metrics';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { useSeries } from '@/stores/days.store';
import { allowHealthAccess } from '@/stores/health.store';
import { useUsualRange } from '@/stores/insights.store';
import { formatRange } from '../insights/wording';

function NoData({ metric }: { metric: MetricId }) {
  const navigation = useRootNavigation();
  const isFood = METRICS[metric].groups.includes('diet');
  const message = isFood
    ? 'Meals that you log here or in other apps show up on this chart.'
    : 'Health has too little for these days, or the app may not read it.';
  return (
    <EmptyState icon={METRIC_ICONS[metric]} title="No data in this window" message={message}>
      {isFood ? (
        <Button label="Log a meal" variant="tertiary" onPress={() => navigation.navigate('Capture')} />
      ) : (
        <Button
          label="Allow access in Settings"
          variant="tertiary"
          onPress={() => void allowHealthAccess()}
        />
      )}
    </EmptyState>
  );
}

interface HistoryCardProps {
  metric: MetricId;
  windowDays: number;
}

export const HistoryCard = memo(function HistoryCard({ metric, windowDays }: HistoryCardProps) {
  const series = useSeries(metric, windowDays);
  const today = useToday();
  const usual = useUsualRange(metric);
  const { points, summary, sources } = series;
  const { figure } = METRIC_WORDING[metric];
  if (!summary) {
    return (
      <Card>
        <NoData metric={metric} />
      </Card>
    );
  }

  const hollowMarks = [
    points.some((point) => point.isSoFar) && 'Today so far',
    points.some((point) => point.isDaytime) && 'Daytime reading',
  ];
  const counted = summary.isSoFar ? 'Today so far.' : `From ${summary.days} of ${points.length} days.`;

  return (
    <Card>
      <MetricChart metric={metric} series={series} today={today} band={usual} />
      <Legend
        solid="Daily"
        hollow={hollowMarks.find(Boolean)}
        line="7-day average"
        band={usual && `Usual ${formatRange(metric, usual)}`}
      />
      <Divider />
      <Columns>
        <Statistic figure={figure(summary.min)} label="Min" />
        <Statistic figure={figure(summary.average)} label="Average" />
        <Statistic figure={figure(summary.max)} label="Max" />
      </Columns>
      <Text variant="caption" className="text-center">
        {counted} Source: {formatSources(sources)}
      </Text>
    </Card>
  );
});
