import { Card } from '@/components/Card';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { formatTime } from '@/format/dates';
import { useRootNavigation } from '@/routes';
import { useSilentInputs } from '../useSilentInputs';
import { WorkoutRow } from '../workouts/WorkoutRow';
import { AllowAccess } from './AllowAccess';
import type { DayCardProps } from './card.types';
import { CardTitle } from './CardTitle';

export function WorkoutsCard({ day, isToday }: DayCardProps) {
  const navigation = useRootNavigation();
  const silent = useSilentInputs(day.date, ['workouts']);
  const { workouts } = day.metrics;
  return (
    <Card className="gap-2 pb-3.5 pt-1">
      <Tappable
        aria-label="All workouts"
        onPress={() => navigation.navigate('Workouts')}
        className="-mb-3 justify-center"
      >
        <CardTitle title="Workouts" />
      </Tappable>
      {workouts.map((workout, index) => (
        <WorkoutRow key={index} date={day.date} workout={workout} when={formatTime(workout.startMinute)} />
      ))}
      {workouts.length === 0 && silent.length === 0 && (
        <Text variant="secondary">{isToday ? 'None yet today.' : 'None recorded.'}</Text>
      )}
      <AllowAccess inputs={silent} />
    </Card>
  );
}
