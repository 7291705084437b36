import type { LocalDate } from '@health-trends/core/time';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { tagIcon } from '@/components/tagIcons';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useRootNavigation } from '@/routes';
import { useTags } from '@/stores/tags.store';
import { CardTitle } from './CardTitle';

export function NoteCard({ date }: { date: LocalDate }) {
  const navigation = useRootNavigation();
  const tags = useTags((state) => state.tags.get(date));
  const note = useTags((state) => state.notes.get(date));
  if (!tags && !note) return null;
  return (
    <Card className="py-3.5">
      <Tappable onPress={() => navigation.navigate('Tags', { date })} className="gap-2">
        <CardTitle title="Tags and note" />
        {tags && (
          <View className="flex-row flex-wrap gap-2">
            {tags.map((tag) => (
              <Badge key={tag} label={tag} icon={tagIcon(tag)} tone="accent" />
            ))}
          </View>
        )}
        {note ? <Text>{note}</Text> : null}
      </Tappable>
    </Card>
  );
}
