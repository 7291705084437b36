import type { FoodItem, Units } from '@health-trends/core/model';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { IconDisc } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatKcal, formatWeight } from '@/format/meals';

interface FoodRowProps {
  item: FoodItem;
  /** Such as "1 bowl". */
  portion?: string;
  units: Units;
  /** What a tap does. */
  icon: LucideIcon;
  onPress: () => void;
}

export function FoodRow({ item, portion, units, icon, onPress }: FoodRowProps) {
  const facts = [portion, item.grams > 0 && formatWeight(item.grams, units), formatKcal(item.kcal)].filter(
    Boolean,
  );
  return (
    <Tappable
      aria-label={[item.name, ...facts].join(', ')}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1">
        <Text variant="strong">{item.name}</Text>
        <Text variant="secondary">{facts.join(' · ')}</Text>
      </View>
      {!useIsTextLarge() && <IconDisc icon={icon} />}
    </Tappable>
  );
}
