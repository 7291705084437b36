import { View } from 'react-native';
import { Later } from '@/components/Later';
import { METRIC_SECTIONS, metricsIn } from '@/format/metricDescriptors';
import { Page } from '@/layouts/Page.layout';
import { useRootNavigation } from '@/routes';
import { useHasInsights } from '@/stores/insights.store';
import { useWindows } from '@/stores/window.store';
import { CardioCapacityCard } from './components/CardioCapacityCard';
import { MetricList } from './components/MetricList';
import { ScoreTile } from './components/ScoreTile';
import { WindowChoice } from './components/WindowChoice';
import { InsightList } from './insights/InsightList';

const SCORES = ['activityScore', 'heartScore', 'sleepScore', 'nutritionScore'] as const;

const LISTS = METRIC_SECTIONS.map((heading) => ({ heading, metrics: metricsIn(heading) }));

function ScoreTiles() {
  const { top } = useWindows(useRootNavigation());
  return (
    <View className="flex-row flex-wrap gap-3">
      {SCORES.map((score) => (
        <ScoreTile key={score} score={score} windowDays={top} />
      ))}
    </View>
  );
}

function MetricLists() {
  const { below } = useWindows(useRootNavigation());
  return LISTS.map((list) => <MetricList key={list.heading} {...list} windowDays={below} />);
}

export function TrendsScreen() {
  // What the user can open comes before what is locked.
  const hasInsights = useHasInsights();
  return (
    <Page>
      <WindowChoice />
      <ScoreTiles />
      <CardioCapacityCard />
      <Later>
        {hasInsights && <InsightList />}
        <MetricLists />
        {!hasInsights && <InsightList />}
      </Later>
    </Page>
  );
}
