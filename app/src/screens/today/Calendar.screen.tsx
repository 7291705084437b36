import { firstOpenDate } from '@health-trends/core/plan';
import type { LocalDate } from '@health-trends/core/time';
import { monthsOf } from '@health-trends/core/today';
import { getCalendars } from 'expo-localization';
import { useCallback } from 'react';
import { Later } from '@/components/Later';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { useFirstOpenDate } from '@/stores/openDays.store';
import { CalendarLegend } from './components/CalendarLegend';
import { LongerWindowRow } from './components/LongerWindowRow';
import { MonthGrid } from './components/MonthGrid';

const MONDAY = 1;

/** 0 is Sunday. The library counts from 1. */
function firstWeekday(): number {
  const { firstWeekday: weekday } = getCalendars()[0];
  return weekday ? weekday - 1 : MONDAY;
}

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>) {
  const today = useToday();
  const firstOpen = useFirstOpenDate();
  const open = useCallback((date: LocalDate) => navigation.navigate('Day', { date }), [navigation]);
  const weekStart = firstWeekday();
  // A month of nothing but locks is left out.
  const [newest, ...older] = monthsOf({ first: firstOpenDate('pro', today), last: today }, weekStart)
    .filter(({ first }) => first.slice(0, 7) >= firstOpen.slice(0, 7))
    .reverse()
    .map((month) => <MonthGrid key={month.first} month={month} weekStart={weekStart} onSelect={open} />);

  return (
    <Page>
      <CalendarLegend />
      {newest}
      <Later>
        {older}
        <LongerWindowRow />
      </Later>
    </Page>
  );
}
