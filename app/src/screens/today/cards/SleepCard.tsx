import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useRootNavigation } from '@/routes';
import { StageSketch } from '../night/StageSketch';
import { useUsualNight } from '../night/useUsualNight';
import { describeNight } from '../night/wording';
import { useSilentInputs } from '../useSilentInputs';
import { AllowAccess } from './AllowAccess';
import type { DayCardProps } from './card.types';
import { CardTitle } from './CardTitle';

export function SleepCard({ day, isToday }: DayCardProps) {
  const navigation = useRootNavigation();
  const silent = useSilentInputs(day.date, ['sleep']);
  const { figure, unit, times, comparison } = describeNight(day.metrics, useUsualNight(day));
  const { night, otherSleep } = day.metrics;
  const title = isToday ? 'Last night' : 'The night before';

  if (figure === null && otherSleep.length === 0) {
    return (
      <Card className="gap-1 py-3.5">
        <Text variant="strong" role="heading" className="font-semibold">
          {title}
        </Text>
        {silent.length > 0 ? (
          <AllowAccess inputs={silent} />
        ) : (
          <Text variant="secondary">{isToday ? 'No sleep has come in.' : 'No sleep recorded.'}</Text>
        )}
      </Card>
    );
  }

  const result = figure === null ? 'Only naps' : `${figure} ${unit}`;
  return (
    <Card className="py-3.5">
      <Tappable
        aria-label={`${title}: ${[result, times, comparison].filter(Boolean).join('. ')}`}
        onPress={() => navigation.navigate('Night', { date: day.date })}
        className="gap-0.5"
      >
        <CardTitle title={title} />
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
          <View className="max-w-full">
            <Text variant="title" className="font-bold">
              {figure ?? result}
              {figure && <Text variant="secondary" className="tracking-normal">{` ${unit}`}</Text>}
            </Text>
            {times && <Text variant="secondary">{times}</Text>}
          </View>
          {night && <StageSketch session={night} />}
        </View>
        {comparison && <Text variant="secondary">{comparison}</Text>}
      </Tappable>
    </Card>
  );
}
