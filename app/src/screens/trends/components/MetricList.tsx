import type { MetricId, SeriesSummary } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { memo } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { describeDespite, isOnlyToday } from '@/format/leftOut';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { formatMetric } from '@/format/metrics';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { useSeries } from '@/stores/days.store';

function describeAverage(metric: MetricId, summary: SeriesSummary, today: LocalDate): string {
  const average = formatMetric(metric, summary.average);
  if (isOnlyToday(summary, today)) return `${average} so far today`;
  const despite = describeDespite(summary);
  return despite ? `${average}, from ${despite}` : `${average} on average`;
}

function MetricRow({ metric, windowDays }: { metric: MetricId; windowDays: number }) {
  const navigation = useRootNavigation();
  const { summary } = useSeries(metric, windowDays);
  const today = useToday();
  return (
    <ListRow
      icon={METRIC_DESCRIPTORS[metric].icon}
      title={METRIC_DESCRIPTORS[metric].name}
      description={summary ? describeAverage(metric, summary, today) : 'No data in this window'}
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
