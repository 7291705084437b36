import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

/** The heading of a card that opens another screen. Smaller than `CardHeading`, so that tiles fit side by side. */
export function CardTitle({ title }: { title: string }) {
  return (
    <View className="flex-row items-center justify-between">
      <Text variant="strong" role="heading" className="shrink font-semibold">
        {title}
      </Text>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </View>
  );
}
