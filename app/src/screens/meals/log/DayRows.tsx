import type { LogDay } from '@health-trends/core/meals';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatDay } from '@/format/dates';
import { formatFigure, formatKcal } from '@/format/meals';
import { usePhoneDate } from '@/stores/clock.store';
import { useTargets } from '@/stores/days.store';

export function DayHeading({ day: { date, totals } }: { day: LogDay }) {
  const { kcalTarget, proteinTarget } = useTargets(date);
  return (
    <View accessible role="heading" className="px-2 pt-4">
      <Text variant="cardTitle">{formatDay(date, usePhoneDate())}</Text>
      <Text variant="secondary">
        {formatFigure(totals.kcal)} of {formatKcal(kcalTarget)} · {formatFigure(totals.protein)} of{' '}
        {proteinTarget}
        {'\u00a0'}g protein
      </Text>
    </View>
  );
}

export function KcalFigure({ kcal }: { kcal: number }) {
  return (
    <View className="items-end">
      <Text variant="strong" className="font-bold">
        {formatFigure(kcal)}
      </Text>
      <Text variant="caption">kcal</Text>
    </View>
  );
}
