import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { Page } from '@/layouts/Page.layout';
import { useWindow } from '@/stores/window.store';
import { CardioCapacityCard } from './components/CardioCapacityCard';
import { MetricList } from './components/MetricList';
import { ScoreTile } from './components/ScoreTile';
import { WindowChoice } from './components/WindowChoice';
import { InsightList } from './insights/InsightList';

const SCORES = ['activityScore', 'heartScore', 'sleepScore', 'nutritionScore'] as const;

function ScoreTiles() {
  const windowDays = useWindow();
  return (
    <View className="flex-row flex-wrap gap-3">
      {SCORES.map((score) => (
        <ScoreTile key={score} score={score} windowDays={windowDays} />
      ))}
    </View>
  );
}

export function TrendsScreen() {
  // The lists lie below the first screenful, so the tiles are drawn without waiting for them.
  const showsLists = useDeferredValue(true, false);
  return (
    <Page>
      <WindowChoice />
      <ScoreTiles />
      <CardioCapacityCard />
      {showsLists && (
        <>
          <InsightList />
          <MetricList
            heading="Heart and sleep"
            metrics={['hrv', 'restingHr', 'vo2max', 'sleepMinutes', 'sleepEfficiency']}
          />
          <MetricList heading="Activity" metrics={['steps', 'activeKcal', 'workoutMinutes']} />
          <MetricList heading="Food" metrics={['dietKcal', 'protein', 'carbs', 'fat']} />
        </>
      )}
    </Page>
  );
}
