import { View } from 'react-native';
import { LinkButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { allowHealthAccess } from '@/stores/health.store';

export const NEEDS_DATA = 'Needs more data';

export function NeedsData({ title = NEEDS_DATA, reason }: { title?: string; reason: string }) {
  return (
    <View className="gap-0.5">
      <Text variant="figure">{title}</Text>
      <Text variant="secondary">{reason}</Text>
    </View>
  );
}

/** Health does not say whether reading was refused, so any card without readings offers this. */
export function AllowAccess() {
  return (
    <View className="-my-3">
      <LinkButton label="Allow access in Settings" onPress={() => void allowHealthAccess()} />
    </View>
  );
}
