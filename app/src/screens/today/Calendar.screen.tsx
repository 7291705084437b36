import { LIMITS } from '@health-trends/core/plan';
import { rangeEnding, type LocalDate } from '@health-trends/core/time';
import { monthsOf, type Month } from '@health-trends/core/today';
import { getCalendars } from 'expo-localization';
import { useCallback } from 'react';
import { View } from 'react-native';
import { Later } from '@/components/Later';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { useTier } from '@/stores/plan.store';
import { CalendarLegend } from './components/CalendarLegend';
import { DayDial } from './components/DayDial';
import { useDayDials } from './useDayDials';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONDAY = 1;

/** 0 is Sunday. The library counts from 1. */
function firstWeekday(): number {
  const { firstWeekday: weekday } = getCalendars()[0];
  return weekday ? weekday - 1 : MONDAY;
}

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>) {
  const today = useToday();
  const tier = useTier();
  const dialOf = useDayDials(
    useCallback((date: LocalDate) => navigation.navigate('Day', { date }), [navigation]),
  );
  const weekStart = firstWeekday();
  const months = monthsOf(rangeEnding(today, LIMITS.pro.longestWindow), weekStart).reverse();

  const grid = ({ first, weeks }: Month) => (
    <View key={first} className="-mx-2.5 rounded-3xl bg-surface pb-2 pt-4 shadow-surface">
      <Text variant="cardTitle" role="heading" className="px-4 pb-2">
        {formatDate(first, 'MMMM yyyy')}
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
      {weeks.map((week, row) => (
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
    </View>
  );

  return (
    <Page>
      <CalendarLegend />
      {months.slice(0, 1).map(grid)}
      <Later>
        {months.slice(1).map(grid)}
        <Text variant="caption" className="px-2">
          {tier === 'pro'
            ? `The last ${LIMITS.pro.longestWindow} days open.`
            : `The last ${LIMITS.free.longestWindow} days open, and the last ${LIMITS.pro.longestWindow} with Pro.`}
        </Text>
      </Later>
    </Page>
  );
}
