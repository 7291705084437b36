import { METRICS, type MetricId } from '@health-trends/core/scores';
import { rangeEnding } from '@health-trends/core/time';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { whyNoData } from '../whyNoData';

export function NoData({ metric, windowDays }: { metric: MetricId; windowDays: number }) {
  const navigation = useRootNavigation();
  const days = useHealth((state) => state.days);
  const { text, missing } = whyNoData(days, metric, rangeEnding(useToday(), windowDays));
  const types = [...new Set(missing.flatMap((input) => METRICS[input].groups))];
  return (
    <Card>
      <EmptyState icon={METRIC_DESCRIPTORS[metric].icon} title="No data in this window" message={`${text}.`}>
        {types.includes('diet') ? (
          <Button label="Log a meal" variant="tertiary" onPress={() => navigation.navigate('Capture')} />
        ) : (
          types.length > 0 && (
            <Button
              label="Allow access in Settings"
              variant="tertiary"
              onPress={() => navigation.navigate('HealthAccess', { types })}
            />
          )
        )}
      </EmptyState>
    </Card>
  );
}
