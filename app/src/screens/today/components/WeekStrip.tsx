import { weekAround } from '@health-trends/core/today';
import type { LocalDate } from '@health-trends/core/time';
import { View } from 'react-native';
import { formatDate } from '@/format/dates';
import { useToday } from '@/stores/clock.store';
import { useDayDials } from '../useDayDials';
import { DayDial } from './DayDial';

interface WeekStripProps {
  selected: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ selected, onSelect }: WeekStripProps) {
  const dialOf = useDayDials(onSelect);
  return (
    // Reaches into the page's margins, so that seven thumbs fit on the narrowest phone.
    <View className="-mx-2.5 -mt-2 flex-row">
      {weekAround(selected, useToday()).map((date) => (
        <DayDial
          key={date}
          {...dialOf(date)}
          weekday={formatDate(date, 'EEE')}
          isSelected={date === selected}
        />
      ))}
    </View>
  );
}
