import type { DayWorkout } from '@health-trends/core/model';
import { dayOn } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card, Divider } from '@/components/Card';
import { Columns, Statistic } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { Later } from '@/components/Later';
import { Text } from '@/components/Text';
import { formatDay } from '@/format/dates';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { useClock, useToday } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { useSettings } from '@/stores/settings.store';
import { DayGate } from '../components/DayGate';
import { formatTimes } from '../night/wording';
import { nameOfSource } from '../wording/inputs';
import { LoadShare } from './LoadShare';
import { iconOfSport, nameOfSport } from './sports';
import { statusOf, workoutFigures } from './wording';

function Facts({ date, workout }: { date: LocalDate; workout: DayWorkout }) {
  const units = useSettings((settings) => settings.units);
  const endMinute = useClock(({ calendar }) => calendar.minuteOf(workout.end));
  const status = statusOf(workout);
  return (
    <Card className="gap-4">
      <View className="items-center gap-1">
        <IconDisc icon={iconOfSport(workout.sport)} isLarge />
        <Text variant="title" role="heading" className="text-center">
          {nameOfSport(workout.sport)}
        </Text>
        <Text variant="secondary" className="text-center">
          {`${formatDay(date, useToday())}, ${formatTimes(workout.startMinute, endMinute)}\n${nameOfSource(workout)}`}
        </Text>
        {status && <Badge {...status} />}
      </View>
      <Divider />
      <Columns>
        {workoutFigures(workout, units).map((figure) => (
          <Statistic key={figure.label} {...figure} />
        ))}
      </Columns>
    </Card>
  );
}

export function WorkoutScreen({ route }: ScreenProps<'Workout'>) {
  const { date, id } = route.params;
  const day = useHealth((state) => dayOn(state.days, date));
  const workout = day?.metrics.workouts.find((other) => other.id === id);
  return (
    <Page>
      <DayGate date={date}>
        {day && workout ? (
          <>
            <Facts date={date} workout={workout} />
            <Later>
              <LoadShare day={day} workout={workout} />
            </Later>
          </>
        ) : (
          <EmptyState
            icon={Timer}
            title="This workout is gone"
            message="It was changed or deleted in Health."
          />
        )}
      </DayGate>
    </Page>
  );
}
