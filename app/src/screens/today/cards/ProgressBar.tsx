import { clamp } from '@health-trends/core/numbers';
import { View } from 'react-native';

const COLORS = {
  accent: { track: 'bg-accent/15', fill: 'bg-accent' },
  protein: { track: 'bg-protein/15', fill: 'bg-protein' },
};

export function ProgressBar({ share, color = 'accent' }: { share: number; color?: keyof typeof COLORS }) {
  return (
    <View className={`h-2 overflow-hidden rounded-full ${COLORS[color].track}`}>
      <View
        className={`h-2 rounded-full ${COLORS[color].fill}`}
        style={{ width: `${100 * clamp(share, 0, 1)}%` }}
      />
    </View>
  );
}
