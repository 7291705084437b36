import { METRICS, type MetricId, type ScoreId } from '@health-trends/core/scores';
import { Button } from '@/components/Button';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { useSeries } from '@/stores/days.store';
import { useWindow } from '@/stores/window.store';
import { CardioCapacityCard } from './components/CardioCapacityCard';
import { HistoryCard } from './components/HistoryCard';
import { LatestBreakdown } from './components/LatestBreakdown';
import { MetricList } from './components/MetricList';
import { WindowChoice } from './components/WindowChoice';
import { ChangeCard } from './insights/ChangeCard';
import { InsightList } from './insights/InsightList';

const isScore = (metric: MetricId): metric is ScoreId => METRICS[metric].inputs.length > 0;

export function MetricDetailScreen({ route, navigation }: ScreenProps<'MetricDetail'>) {
  const { metric } = route.params;
  const series = useSeries(metric, useWindow());
  return (
    <Page>
      <WindowChoice />
      <HistoryCard metric={metric} series={series} />
      {metric === 'vo2max' && <CardioCapacityCard />}
      {series.summary && <ChangeCard metric={metric} />}
      {isScore(metric) && (
        <>
          {series.summary && <LatestBreakdown score={metric} date={series.summary.latest.date} />}
          <MetricList heading="Its inputs" metrics={METRICS[metric].inputs} />
          <Button
            label="How this is calculated"
            variant="tertiary"
            onPress={() => navigation.navigate('Method', { score: metric })}
          />
        </>
      )}
      <InsightList metric={metric} />
    </Page>
  );
}
