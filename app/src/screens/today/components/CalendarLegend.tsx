import { View } from 'react-native';
import { Text } from '@/components/Text';
import { RECOVERY_BANDS } from '@/format/recovery';

const RINGS = { success: 'border-success', accent: 'border-accent', warning: 'border-warning' };

export function CalendarLegend() {
  const entries = [
    ...Object.values(RECOVERY_BANDS).map(({ word, color }) => ({
      word,
      mark: `size-3 rounded-full border-2 ${RINGS[color]}`,
    })),
    { word: 'Tagged', mark: 'size-1.5 rounded-full bg-foreground' },
  ];
  return (
    <View accessible className="gap-1 px-2">
      <Text variant="secondary">The fuller a day’s ring, the higher its Recovery.</Text>
      <View className="flex-row flex-wrap gap-x-4">
        {entries.map(({ word, mark }) => (
          <View key={word} className="flex-row items-center gap-1.5">
            <View className={mark} />
            <Text variant="caption">{word}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
