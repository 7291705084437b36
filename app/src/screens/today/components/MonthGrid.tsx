import type { LocalDate } from '@health-trends/core/time';
import type { Month } from '@health-trends/core/today';
import { cn } from 'heroui-native/utils';
import { View, useWindowDimensions } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { useToday } from '@/stores/clock.store';
import { useDayDials } from '../useDayDials';
import { DayDial } from './DayDial';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** Below this, seven thumbs fit only by reaching into the page's margins. */
const ROOMY_WIDTH = 360;

interface MonthGridProps {
  month: Month;
  /** 0 is Sunday. */
  weekStart: number;
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({ month, weekStart, onSelect }: MonthGridProps) {
  const today = useToday();
  const dialOf = useDayDials(onSelect);
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  return (
    <Card className={cn('gap-0 pb-2', isNarrow ? '-mx-2.5 px-0' : 'px-1.5')}>
      <Text variant="cardTitle" role="heading" className="px-2.5 pb-2">
        {formatDate(month.first, 'MMMM yyyy')}
      </Text>
      <View aria-hidden className="flex-row">
        {[...WEEKDAYS.slice(weekStart), ...WEEKDAYS.slice(0, weekStart)].map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            allowFontScaling={false}
            className="flex-1 text-center text-[11px]"
          >
            {weekday}
          </Text>
        ))}
      </View>
      {month.weeks.map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((date, column) =>
            date ? (
              <DayDial key={column} {...dialOf(date)} isSelected={date === today} />
            ) : (
              <View key={column} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}
