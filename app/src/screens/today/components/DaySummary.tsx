import type { ScoredDay } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { daySentence } from '@health-trends/core/today';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { countOf, formatDuration } from '@/format/numbers';
import { useRootNavigation } from '@/routes';
import { useTags } from '@/stores/tags.store';

const FORMATS = { duration: formatDuration, count: countOf };

function TagButton({ date }: { date: LocalDate }) {
  const navigation = useRootNavigation();
  const tags = useTags((state) => state.tags.get(date)) ?? [];
  const [first = 'Add a tag', ...others] = tags;
  return (
    <Tappable
      aria-label={tags.length > 0 ? `Tags: ${tags.join(', ')}` : first}
      onPress={() => navigation.navigate('Tags', { date })}
      className="-my-3 max-w-full flex-row items-center gap-1.5"
    >
      <Icon icon={Tag} color="accent-ink" size={15} />
      <Text variant="secondary" tone="accent" className="shrink font-medium">
        {others.length > 0 ? `${first} +${others.length}` : first}
      </Text>
    </Tappable>
  );
}

interface DaySummaryProps {
  date: LocalDate;
  /** Missing for a date before the first with data. */
  day: ScoredDay | undefined;
  isToday: boolean;
}

/** The date, its tags, and the sentence that joins its cards. */
export function DaySummary({ date, day, isToday }: DaySummaryProps) {
  return (
    <View className="gap-1 px-2 py-0.5">
      <View className="z-10 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <Text variant="label">{formatDate(date, 'EEEE d MMMM')}</Text>
        <TagButton date={date} />
      </View>
      <Text testID="daySentence" variant="cardTitle" className="leading-snug tracking-tight">
        {day ? daySentence(day, isToday, FORMATS) : 'Nothing was recorded on this day.'}
      </Text>
    </View>
  );
}
