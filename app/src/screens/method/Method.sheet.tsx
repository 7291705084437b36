import { DISCLAIMER } from '@health-trends/core/model';
import { View } from 'react-native';
import { ListRow, ListSection } from '@/components/List';
import { Text } from '@/components/Text';
import { Sheet } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/routes';
import { METHODS } from './methods';

export function MethodSheet({ route, navigation }: ScreenProps<'Method'>) {
  const { title, purpose, steps, limits } = METHODS[route.params.score];
  return (
    <Sheet title={title} onClose={navigation.goBack}>
      <Text className="px-1">{purpose}</Text>
      <ListSection heading="How this is calculated">
        {steps.map(([name, text]) => (
          <ListRow key={name} title={name} description={text} />
        ))}
      </ListSection>
      <ListSection heading="Good to know" footnote={DISCLAIMER}>
        {limits.map((limit) => (
          <View key={limit} className="p-4">
            <Text variant="secondary" className="text-foreground">
              {limit}
            </Text>
          </View>
        ))}
      </ListSection>
    </Sheet>
  );
}
