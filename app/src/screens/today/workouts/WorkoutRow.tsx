import type { DayWorkout } from '@health-trends/core/model';
import type { LocalDate } from '@health-trends/core/time';
import { measureWorkout } from '@health-trends/core/today';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconDisc } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { NO_BREAK, formatDuration, formatSigned } from '@/format/numbers';
import { useRootNavigation } from '@/routes';
import { useSettings } from '@/stores/settings.store';
import { iconOfSport, nameOfSport } from './sports';
import { distanceFigure, statusOf } from './wording';

interface WorkoutRowProps {
  date: LocalDate;
  workout: DayWorkout;
  /** Its time, or its day. */
  when: string;
}

export function WorkoutRow({ date, workout, when }: WorkoutRowProps) {
  const navigation = useRootNavigation();
  const isStacked = useIsTextLarge();
  const units = useSettings((settings) => settings.units);
  const measures = measureWorkout(workout, units);
  const distance = measures && distanceFigure(measures);
  const name = nameOfSport(workout.sport);
  const facts = [
    when,
    formatDuration(workout.minutes),
    distance && `${distance.figure}${NO_BREAK}${distance.unit}`,
  ].filter(Boolean);
  const status = statusOf(workout);
  const added = `${formatSigned(workout.countedMinutes)} load`;
  const counts = Math.round(workout.countedMinutes) > 0;

  return (
    <Tappable
      aria-label={[name, ...facts, status?.label, added].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Workout', { date, id: workout.id })}
      className={isStacked ? 'items-start gap-1' : 'flex-row items-center gap-3'}
    >
      {!isStacked && <IconDisc icon={iconOfSport(workout.sport)} tone={counts ? 'accent' : 'neutral'} />}
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>
        <Text variant="strong">{name}</Text>
        <Text variant="secondary">{facts.join(' · ')}</Text>
      </View>
      <View className={isStacked ? 'items-start' : 'items-end gap-0.5'}>
        {status && <Badge {...status} />}
        {counts && (
          <Text variant="caption" className="font-semibold">
            {added}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
