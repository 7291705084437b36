import type { LogDay } from '@health-trends/core/meals';
import type { Nutrition } from '@health-trends/core/model';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatDay } from '@/format/dates';
import { formatFigure, formatKcal } from '@/format/meals';
import { useToday } from '@/stores/clock.store';
import { useSettings } from '@/stores/settings.store';

export function DayHeading({ day: { date, totals } }: { day: LogDay }) {
  const kcalTarget = useSettings((settings) => settings.kcalTarget);
  const proteinTarget = useSettings((settings) => settings.proteinTarget);
  return (
    <View accessible role="heading" className="px-2 pt-4">
      <Text variant="cardTitle">{formatDay(date, useToday())}</Text>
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

export function ElsewhereRow({ nutrition }: { nutrition: Nutrition }) {
  const isTextLarge = useIsTextLarge();
  const source = `In Health · ${formatFigure(nutrition.protein)}\u00a0g protein`;
  return (
    <View
      accessible
      className="flex-row items-center gap-3 rounded-3xl border border-dashed border-border p-3 pr-11"
    >
      {!isTextLarge && (
        <View className="size-12 items-center justify-center rounded-2xl bg-fill">
          <Icon icon={HeartPulse} color="muted" size={22} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="strong">From other apps</Text>
        <Text variant="secondary">{isTextLarge ? `${source}\n${formatKcal(nutrition.kcal)}` : source}</Text>
      </View>
      {!isTextLarge && <KcalFigure kcal={nutrition.kcal} />}
    </View>
  );
}
