import type { MetricId } from '@health-trends/core/scores';
import { useDeferredValue } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { METRIC_ICONS } from '@/components/metricIcons';
import { METRIC_WORDING, formatMetric } from '@/format/metrics';
import { useRootNavigation } from '@/routes';
import { useSeries } from '@/stores/days.store';
import { useWindow } from '@/stores/window.store';

function MetricRow({ metric }: { metric: MetricId }) {
  const navigation = useRootNavigation();
  const { summary } = useSeries(metric, useDeferredValue(useWindow()));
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

/** Metrics with their average over the window, each leading to its chart. */
export function MetricList({ heading, metrics }: { heading: string; metrics: readonly MetricId[] }) {
  return (
    <ListSection heading={heading}>
      {metrics.map((metric) => (
        <MetricRow key={metric} metric={metric} />
      ))}
    </ListSection>
  );
}
