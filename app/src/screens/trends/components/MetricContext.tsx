import type { WindowDays } from '@health-trends/core/model';
import { CARDIO_CAPACITY_DAYS, METRICS, isScore, type MetricId } from '@health-trends/core/scores';
import { memo } from 'react';
import { Button } from '@/components/Button';
import { useRootNavigation } from '@/routes';
import { useSeries } from '@/stores/days.store';
import { ChangeCard } from '../insights/ChangeCard';
import { InsightList } from '../insights/InsightList';
import { CardioCapacityCard } from './CardioCapacityCard';
import { MetricList } from './MetricList';

interface MetricContextProps {
  metric: MetricId;
  windowDays: WindowDays;
}

/** What stands below a metric's chart: its change, its inputs and the insights that concern it. */
export const MetricContext = memo(function MetricContext({ metric, windowDays }: MetricContextProps) {
  const navigation = useRootNavigation();
  const { summary } = useSeries(metric, windowDays);
  return (
    <>
      {metric === 'vo2max' && !(summary && windowDays === CARDIO_CAPACITY_DAYS) && <CardioCapacityCard />}
      {summary && <ChangeCard metric={metric} windowDays={windowDays} />}
      {isScore(metric) && (
        <>
          <MetricList heading="Its inputs" metrics={METRICS[metric].inputs} windowDays={windowDays} />
          <Button
            label="How this is calculated"
            variant="tertiary"
            onPress={() => navigation.navigate('Method', { score: metric })}
          />
        </>
      )}
      <InsightList metric={metric} />
    </>
  );
});
