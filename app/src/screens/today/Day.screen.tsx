import { addDays } from '@health-trends/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { formatDate } from '@/format/dates';
import { Header } from '@/layouts/Header.layout';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { whenDayOpens } from '@/stores/openDays.store';
import { permissionNow } from '@/stores/plan.store';
import { DayView } from './components/DayView';

const STEPS = [
  { label: 'Previous day', icon: ChevronLeft, days: -1 },
  { label: 'Next day', icon: ChevronRight, days: 1 },
];

/** A day that was opened from a chart or the calendar. */
export function DayScreen({ navigation, route }: ScreenProps<'Day'>) {
  const [date, setDate] = useState(route.params.date);
  const isToday = useToday() === date;
  return (
    <>
      <Header title={isToday ? 'Today' : formatDate(date)} onBack={navigation.goBack}>
        <View className="flex-row rounded-full bg-default">
          {STEPS.map(({ label, icon, days }) => {
            const next = addDays(date, days);
            const isEnd = permissionNow({ date: next }).refusal === 'outOfRange';
            return (
              <Tappable
                key={label}
                isRepeatable
                aria-label={label}
                disabled={isEnd}
                onPress={() => whenDayOpens(navigation, next, () => setDate(next))}
                className={isEnd ? 'items-center justify-center opacity-30' : 'items-center justify-center'}
              >
                <Icon icon={icon} />
              </Tappable>
            );
          })}
        </View>
      </Header>
      <Page>
        <DayView date={date} onSelect={setDate} />
      </Page>
    </>
  );
}
