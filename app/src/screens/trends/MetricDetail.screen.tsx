import { Later } from '@/components/Later';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { HistoryCard } from './components/HistoryCard';
import { MetricContext } from './components/MetricContext';
import { WindowChoice } from './components/WindowChoice';
import { useWindows } from './useWindows';

export function MetricDetailScreen({ route }: ScreenProps<'MetricDetail'>) {
  const { metric } = route.params;
  const { top, below } = useWindows();
  return (
    <Page>
      <WindowChoice />
      <HistoryCard metric={metric} windowDays={top} />
      <Later>
        <MetricContext metric={metric} windowDays={below} />
      </Later>
    </Page>
  );
}
