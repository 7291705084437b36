import { Later } from '@/components/Later';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { useWindows } from '@/stores/window.store';
import { HistoryCard } from './components/HistoryCard';
import { MetricContext } from './components/MetricContext';
import { WindowChoice } from './components/WindowChoice';

export function MetricDetailScreen({ route, navigation }: ScreenProps<'MetricDetail'>) {
  const { metric } = route.params;
  const { top, below } = useWindows(navigation);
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
