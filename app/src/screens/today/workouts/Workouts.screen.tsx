import type { DayWorkout } from '@health-trends/core/model';
import { isKnown, sum } from '@health-trends/core/numbers';
import { LIMITS } from '@health-trends/core/plan';
import { daysIn } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { Card } from '@/components/Card';
import { Columns, Statistic } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { formatDay } from '@/format/dates';
import { formatDuration, formatNumber } from '@/format/numbers';
import { useToday } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { useFirstOpenDate } from '@/stores/openDays.store';
import { useTier } from '@/stores/plan.store';
import { LongerWindowRow } from '../components/LongerWindowRow';
import { WorkoutRow } from './WorkoutRow';

const ROWS_IN_SIGHT = 8;
const PADDING = { padding: 16, paddingBottom: 48 };

interface Row {
  date: LocalDate;
  workout: DayWorkout;
}

/** Otherwise newest first. A copy often starts a minute after its original. */
const copiesLast = (a: DayWorkout, b: DayWorkout) => Number(a.isCopy) - Number(b.isCopy) || b.start - a.start;

export function WorkoutsScreen() {
  const days = useHealth((state) => state.days);
  const [first, today] = [useFirstOpenDate(), useToday()];
  const { longestWindow } = LIMITS[useTier()];
  const { rows, minutes } = useMemo(() => {
    const open = daysIn(days, { first, last: today }).filter(isKnown);
    return {
      rows: [...open]
        .reverse()
        .flatMap(({ date, metrics }) =>
          [...metrics.workouts].sort(copiesLast).map((workout): Row => ({ date, workout })),
        ),
      minutes: sum(open.map(({ metrics }) => metrics.workoutMinutes)),
    };
  }, [days, first, today]);
  const count = rows.filter(({ workout }) => !workout.isCopy && !workout.isLeftOut).length;
  const period = `last ${longestWindow} days`;

  return (
    <FlatList
      data={rows}
      initialNumToRender={ROWS_IN_SIGHT}
      renderItem={({ item: { date, workout } }) => (
        <Card className="mt-3 py-3">
          <WorkoutRow date={date} workout={workout} when={formatDay(date, today)} />
        </Card>
      )}
      ListHeaderComponent={
        rows.length > 0 ? (
          <Card>
            <Columns>
              <Statistic
                variant="statistic"
                figure={formatNumber(count)}
                label={count === 1 ? 'Workout' : 'Workouts'}
                note={period}
              />
              <Statistic variant="statistic" figure={formatDuration(minutes)} label="Counted" note={period} />
            </Columns>
          </Card>
        ) : (
          <EmptyState
            icon={Timer}
            title={`No workouts in the ${period}`}
            message="Record one with your watch, or with any app that saves to Health."
          />
        )
      }
      ListFooterComponent={
        <View className="mt-4">
          <LongerWindowRow />
        </View>
      }
      contentContainerStyle={PADDING}
      showsVerticalScrollIndicator={false}
    />
  );
}
