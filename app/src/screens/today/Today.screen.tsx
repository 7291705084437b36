import type { LocalDate } from '@health-trends/core/time';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import { memo, useCallback, useEffect, useState } from 'react';
import { IconButton } from '@/components/Button';
import { formatDate } from '@/format/dates';
import { Header } from '@/layouts/Header.layout';
import { Page } from '@/layouts/Page.layout';
import { useRootNavigation, type TabRoutes } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { rereadHealth } from '@/stores/refresh.store';
import { DayView } from './components/DayView';

const HeaderButtons = memo(function HeaderButtons() {
  const navigation = useRootNavigation();
  return (
    <>
      <IconButton icon={CalendarDays} label="Calendar" onPress={() => navigation.navigate('Calendar')} />
      <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
    </>
  );
});

export function TodayScreen({ navigation }: BottomTabScreenProps<TabRoutes, 'Today'>) {
  const today = useToday();
  // A choice lasts only for the day on which it was made, so every morning opens on itself.
  const [choice, setChoice] = useState<{ date: LocalDate; madeOn: LocalDate } | null>(null);
  const [isPulled, setIsPulled] = useState(false);
  const date = choice?.madeOn === today ? choice.date : today;
  const select = useCallback((chosen: LocalDate) => setChoice({ date: chosen, madeOn: today }), [today]);
  useEffect(() => navigation.addListener('tabPress', () => setChoice(null)), [navigation]);

  function onRefresh() {
    setIsPulled(true);
    void rereadHealth().finally(() => setIsPulled(false));
  }

  return (
    <>
      <Header title={date === today ? 'Today' : formatDate(date, 'EEE d')}>
        <HeaderButtons />
      </Header>
      <Page refresh={{ isRefreshing: isPulled, onRefresh }}>
        <DayView date={date} onSelect={select} />
      </Page>
    </>
  );
}
