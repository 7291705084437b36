import { DISCLAIMER } from '@health-trends/core/model';
import { ListRow, ListSection } from '@/components/List';
import { Text } from '@/components/Text';
import { Sheet } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/routes';
import { METHODS, type Entry } from './methods';

const rowsOf = (entries: Entry[]) =>
  entries.map(([title, text]) => <ListRow key={title} title={title} description={text} />);

export function MethodSheet({ route, navigation }: ScreenProps<'Method'>) {
  const { title, purpose, steps, limits } = METHODS[route.params.score];
  return (
    <Sheet title={title} onClose={navigation.goBack}>
      <Text className="px-1">{purpose}</Text>
      <ListSection heading="How this is calculated">{rowsOf(steps)}</ListSection>
      <ListSection heading="Good to know" footnote={DISCLAIMER}>
        {rowsOf(limits)}
      </ListSection>
    </Sheet>
  );
}
