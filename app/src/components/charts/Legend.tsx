import { View } from 'react-native';
import { Text } from '../Text';

const SWATCHES = {
  solid: 'size-2.5 rounded-full bg-accent',
  hollow: 'size-2.5 rounded-full border-2 border-accent',
  line: 'h-0.5 w-4 rounded-full bg-foreground',
  band: 'h-2.5 w-4 rounded-xs bg-muted/25',
  tag: 'mx-0.5 size-1.5 rotate-45 bg-foreground',
};

/** Labels by the kind of mark. Those without a label are left out. */
export function Legend(labels: Partial<Record<keyof typeof SWATCHES, string | false | null>>) {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {(['solid', 'hollow', 'line', 'band', 'tag'] as const).map(
        (kind) =>
          labels[kind] && (
            <View key={kind} className="flex-row items-center gap-1.5">
              <View className={SWATCHES[kind]} />
              <Text variant="caption">{labels[kind]}</Text>
            </View>
          ),
      )}
    </View>
  );
}
