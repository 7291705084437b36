import { totalsOf } from '@health-trends/core/meals';
import type { FoodItem, Units } from '@health-trends/core/model';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { IconDisc } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { describeAmounts, formatKcal } from '@/format/meals';

/** What one tap would add. */
export interface Offer {
  name: string;
  items: FoodItem[];
  /** Such as "Estimate". */
  remark?: string;
}

interface FoodRowProps {
  offer: Offer;
  units: Units;
  /** Without one, the row only shows the food. */
  action?: { icon: LucideIcon; onPress: () => void };
}

export function FoodRow({ offer: { name, items, remark }, units, action }: FoodRowProps) {
  const isTextLarge = useIsTextLarge();
  const facts = [
    ...(remark ? [remark] : []),
    ...describeAmounts(items, units),
    formatKcal(totalsOf(items).kcal),
  ];
  const label = [name, ...facts].join(', ');
  const text = (
    <View className="flex-1">
      <Text variant="strong">{name}</Text>
      <Text variant="secondary">{facts.join(' · ')}</Text>
    </View>
  );
  if (!action) {
    return (
      <View accessible className="flex-row px-4 py-3">
        {text}
      </View>
    );
  }
  return (
    <Tappable aria-label={label} onPress={action.onPress} className="flex-row items-center gap-3 px-4 py-3">
      {text}
      {!isTextLarge && <IconDisc icon={action.icon} />}
    </Tappable>
  );
}
