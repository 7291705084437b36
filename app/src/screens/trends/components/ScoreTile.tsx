import { BASELINE } from '@health-trends/core/scores';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Sparkline } from '@/components/charts/Sparkline';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { chartSummary } from '@/format/chartSummary';
import { formatMetric, shortNameOf } from '@/format/metrics';
import { countOf } from '@/format/numbers';
import { useRootNavigation } from '@/routes';
import { useSeries } from '@/stores/days.store';
import { useUsualRange } from '@/stores/insights.store';
import { useTextScale } from '@/theme/textScale';
import { MethodButton } from './MethodButton';

const TILES = {
  activityScore: { basis: 'Steps and workouts', needs: 'Needs steps' },
  heartScore: {
    basis: `Vs your last ${BASELINE.windowDays} days`,
    needs: `Needs ${BASELINE.minDays} days of HRV and resting HR`,
  },
  sleepScore: { basis: 'Duration and efficiency', needs: 'Needs a tracked night' },
  nutritionScore: { basis: 'Based on logged food', needs: 'Needs a logged meal' },
};

const SCORE_SPREAD = 30;

interface ScoreTileProps {
  score: keyof typeof TILES;
  windowDays: number;
}

export const ScoreTile = memo(function ScoreTile({ score, windowDays }: ScoreTileProps) {
  const navigation = useRootNavigation();
  const series = useSeries(score, windowDays);
  const isTextLarge = useTextScale() > 1.1;
  const usual = useUsualRange(score);
  const { summary } = series;
  const title = shortNameOf(score);
  const { basis, needs } = TILES[score];
  const period = summary?.isSoFar ? 'Today so far' : summary && `Average of ${countOf(summary.days, 'day')}`;

  return (
    <Card className={`grow p-0 ${isTextLarge ? 'basis-full' : 'basis-2/5'}`}>
      <Tappable
        aria-label={`${chartSummary(score, series)} ${summary ? basis : needs}.`}
        onPress={() => navigation.navigate('MetricDetail', { metric: score })}
        className="grow p-4"
      >
        <Text variant="cardTitle" className="pr-7">
          {title}
        </Text>
        <View className="gap-2">
          <View className="mt-1">
            <Text variant="statistic">{formatMetric(score, summary?.average ?? null)}</Text>
            <Text variant="caption">{period ?? 'No data in this window'}</Text>
          </View>
          <Sparkline metric={score} series={series} minSpread={SCORE_SPREAD} band={usual} />
          <Text variant="caption">{summary ? basis : needs}</Text>
        </View>
      </Tappable>
      <MethodButton score={score} title={title} />
    </Card>
  );
});
