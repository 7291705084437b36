import { View } from 'react-native';
import { Text } from '@/components/Text';

/** A tile's inputs, one to a line. */
export function InputRows({ rows }: { rows: readonly [name: string, value: string][] }) {
  return (
    <View accessible>
      {rows.map(([name, value]) => (
        <View key={name} className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption">{name}</Text>
          <Text variant="caption" className="font-semibold text-foreground">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
