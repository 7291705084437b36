import { BASELINE, type SeriesSummary } from '@health-trends/core/scores';
import { rangeEnding, type LocalDate } from '@health-trends/core/time';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Sparkline } from '@/components/charts/Sparkline';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { chartSummary } from '@/format/chartSummary';
import { describeDespite, isOnlyToday } from '@/format/leftOut';
import { formatMetric, shortNameOf } from '@/format/metrics';
import { countOf } from '@/format/numbers';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { useSeries } from '@/stores/days.store';
import { useHealth } from '@/stores/health.store';
import { useUsualRange } from '@/stores/insights.store';
import { useTags } from '@/stores/tags.store';
import { useTextScale } from '@/theme/textScale';
import { whyNoData } from '../whyNoData';
import { MethodButton } from './MethodButton';

const BASES = {
  activityScore: 'Steps and workouts',
  heartScore: `Vs your last ${BASELINE.windowDays} days`,
  sleepScore: 'Duration and efficiency',
  nutritionScore: 'Based on logged food',
};

function describePeriod(summary: SeriesSummary | null, today: LocalDate): string {
  if (!summary) return 'No data in this window';
  if (isOnlyToday(summary, today)) return 'Today so far';
  return `Average of ${describeDespite(summary) ?? countOf(summary.days, 'day')}`;
}

const SCORE_SPREAD = 30;

interface ScoreTileProps {
  score: keyof typeof BASES;
  windowDays: number;
}

export const ScoreTile = memo(function ScoreTile({ score, windowDays }: ScoreTileProps) {
  const navigation = useRootNavigation();
  const series = useSeries(score, windowDays);
  const isTextLarge = useTextScale() > 1.1;
  const usual = useUsualRange(score, windowDays);
  const { summary } = series;
  const title = shortNameOf(score);
  const today = useToday();
  const tags = useTags((state) => state.tags);
  const caption = useHealth(({ days }) =>
    summary ? BASES[score] : whyNoData(days, score, rangeEnding(today, windowDays)).text,
  );

  return (
    <Card className={`grow p-0 ${isTextLarge ? 'basis-full' : 'basis-2/5'}`}>
      <Tappable
        aria-label={`${chartSummary(score, series)} ${caption}.`}
        onPress={() => navigation.navigate('MetricDetail', { metric: score })}
        className="grow p-4"
      >
        <Text variant="cardTitle" className="pr-7">
          {title}
        </Text>
        <View className="gap-2">
          <View className="mt-1">
            <Text variant="statistic">{formatMetric(score, summary?.average ?? null)}</Text>
            <Text variant="caption">{describePeriod(summary, today)}</Text>
          </View>
          <Sparkline metric={score} series={series} minSpread={SCORE_SPREAD} band={usual} tags={tags} />
          <Text variant="caption">{caption}</Text>
        </View>
      </Tappable>
      <MethodButton score={score} title={title} />
    </Card>
  );
});
