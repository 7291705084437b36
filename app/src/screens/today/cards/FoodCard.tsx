import { dayOn, type ScoredDay } from '@health-trends/core/scores';
import { addDays } from '@health-trends/core/time';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { formatTime } from '@/format/dates';
import { formatMetric } from '@/format/metrics';
import { formatNumber } from '@/format/numbers';
import { useRootNavigation } from '@/routes';
import { useHealth } from '@/stores/health.store';
import { useMealsOn } from '@/stores/meals.store';
import type { DayCardProps } from './card.types';
import { CardTitle } from './CardTitle';
import { TargetBar } from './TargetBar';

/** Food is in no formula of the three cards. Yesterday's is context for the morning. */
function describeYesterday({ metrics: { dietKcal, protein }, targets }: ScoredDay): string | null {
  const parts = [
    dietKcal !== null && `${formatNumber(dietKcal)} of ${formatMetric('dietKcal', targets.kcalTarget)}`,
    protein !== null &&
      `${formatNumber(protein)} of ${formatMetric('protein', targets.proteinTarget)} protein`,
  ].filter(Boolean);
  return parts.length > 0 ? `Logged yesterday: ${parts.join(', ')}` : null;
}

function FoodLine({ name, detail, kcal }: { name: string; detail: string; kcal: number | null }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-2">
      <View className="grow basis-40">
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <Text variant="secondary">{formatMetric('dietKcal', kcal)}</Text>
    </View>
  );
}

export function FoodCard({ day, isToday }: DayCardProps) {
  const navigation = useRootNavigation();
  const meals = useMealsOn(day.date);
  const yesterday = useHealth((state) => (isToday ? dayOn(state.days, addDays(day.date, -1)) : undefined));
  const { dietKcal, protein, foodByApp } = day.metrics;
  const context = yesterday && describeYesterday(yesterday);

  return (
    <Card className="gap-2 pb-3.5 pt-1">
      <Tappable
        aria-label="Food: open the Log"
        onPress={() => navigation.popTo('Tabs', { screen: 'Log' })}
        className="-mb-3 justify-center"
      >
        <CardTitle title="Food" />
      </Tappable>
      {dietKcal === null && protein === null ? (
        <Text variant="secondary">
          {isToday
            ? `Nothing logged yet, of ${formatMetric('dietKcal', day.targets.kcalTarget)}.`
            : 'Nothing logged.'}
        </Text>
      ) : (
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          <TargetBar metric="dietKcal" value={dietKcal} target={day.targets.kcalTarget} />
          <TargetBar metric="protein" value={protein} target={day.targets.proteinTarget} />
        </View>
      )}
      {[...meals].reverse().map(({ id, name, minute, totalKcal }) => (
        <Tappable
          key={id}
          accessibilityHint="Opens the meal"
          onPress={() => navigation.navigate('Review', { mealId: id })}
        >
          <FoodLine name={name} detail={formatTime(minute)} kcal={totalKcal} />
        </Tappable>
      ))}
      {foodByApp
        .filter(({ isMuted }) => !isMuted)
        .map(({ app, kcal }) => (
          <FoodLine key={app} name={app || 'Other apps'} detail="From Health" kcal={kcal} />
        ))}
      {context && <Text variant="caption">{context}</Text>}
    </Card>
  );
}
