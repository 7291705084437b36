import type { MetricId } from '@health-trends/core/scores';
import { memo } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { METRIC_ICONS } from '@/components/metricIcons';
import { METRIC_WORDING, formatMetric } from '@/format/metrics';
import { useRootNavigation } from '@/routes';
import { useSeries } from '@/stores/days.store';

function MetricRow({ metric, windowDays }: { metric: MetricId; windowDays: number }) {
  const navigation = useRootNavigation();
  const { summary } = useSeries(metric, windowDays);
  const average =
    summary && `${formatMetric(metric, summary.average)} ${summary.isSoFar ? 'so far today' : 'on average'}`;
  return (
    <ListRow
      icon={METRIC_ICONS[metric]}
      title={METRIC_WORDING[metric].name}
      description={average ?? 'No data in this window'}
      onPress={() => navigation.push('MetricDetail', { metric })}
    />
  );
}

interface MetricListProps {
  heading: string;
  metrics: readonly MetricId[];
  windowDays: number;
}

/** Metrics with their average over the window, each leading to its chart. */
export const MetricList = memo(function MetricList({ heading, metrics, windowDays }: MetricListProps) {
  return (
    <ListSection heading={heading}>
      {metrics.map((metric) => (
        <MetricRow key={metric} metric={metric} windowDays={windowDays} />
      ))}
    </ListSection>
  );
});
