import { totalsOf } from '@health-trends/core/meals';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Ring } from '@/components/charts/Ring';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatKcal } from '@/format/meals';
import { formatNumber } from '@/format/numbers';
import { usePhoneDate } from '@/stores/clock.store';
import { useTargets } from '@/stores/days.store';
import { useMeals } from '@/stores/meals.store';
import { MacroBars } from '../components/MacroBars';

const NOTHING = totalsOf([]);

export function TodayCard() {
  const today = usePhoneDate();
  const totals = useMeals((state) => state.days.find(({ date }) => date === today)?.totals ?? NOTHING);
  const { kcalTarget, proteinTarget } = useTargets(today);
  const eaten = Math.round(totals.kcal);
  const rest = `${formatNumber(Math.abs(kcalTarget - eaten))} ${eaten > kcalTarget ? 'over' : 'left'}`;
  return (
    <Card className="gap-4 pt-5">
      <Ring
        share={eaten / kcalTarget}
        summary={`Today: ${formatNumber(eaten)} of ${formatKcal(kcalTarget)}, ${rest}`}
        footer={
          // Large text would run into the arc's ends.
          <View className={useIsTextLarge() ? 'mt-6 items-center' : 'items-center'}>
            <Text variant="strong" className="font-bold">
              {rest}
            </Text>
            <Text variant="caption">of {formatKcal(kcalTarget)}</Text>
          </View>
        }
      >
        <Text variant="hero">{formatNumber(eaten)}</Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.4}>
          kcal today
        </Text>
      </Ring>
      <MacroBars nutrition={totals} proteinTarget={proteinTarget} />
    </Card>
  );
}
