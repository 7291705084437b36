import type { LocalDate } from '@health-trends/core/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { useRootNavigation } from '@/routes';
import { whenDayOpens } from '@/stores/openDays.store';

export function OpenDayLink({ date }: { date: LocalDate }) {
  const navigation = useRootNavigation();
  return (
    <Tappable
      aria-label={`Open day, ${formatDate(date, 'EEEE d MMMM')}`}
      onPress={() => whenDayOpens(navigation, date, () => navigation.push('Day', { date }))}
      className="-my-1 -mr-1 flex-row items-center"
    >
      <Text variant="secondary" tone="accent" className="font-medium">
        Open day
      </Text>
      <Icon icon={ChevronRight} color="accent-ink" size={18} />
    </Tappable>
  );
}
