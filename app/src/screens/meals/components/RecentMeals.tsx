import { recentMeals, type Meal } from '@health-trends/core/meals';
import { cn } from 'heroui-native/utils';
import { useRef } from 'react';
import { View } from 'react-native';
import { ListSection } from '@/components/List';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatDay } from '@/format/dates';
import { formatKcal } from '@/format/meals';
import { useRootNavigation } from '@/routes';
import { useClock } from '@/stores/clock.store';
import { useLoadedMeals } from '@/stores/meals.store';
import { repeatMeal } from '../mealActions';
import { Chip } from './Chip';
import { MealPhoto } from './MealPhoto';

const MOST_SHOWN = 10;

/** For a sheet: "Log again" saves at once and closes it, and the row opens a copy to change first. */
export function RecentMeals() {
  const navigation = useRootNavigation();
  const { now, phoneDate: today, calendar } = useClock();
  const meals = recentMeals(useLoadedMeals(), calendar.minuteOf(now)).slice(0, MOST_SHOWN);
  const isTextLarge = useIsTextLarge();
  const isTaken = useRef(false);

  async function repeat(meal: Meal) {
    if (isTaken.current) return;
    isTaken.current = true;
    if (!(await repeatMeal(meal))) isTaken.current = false;
    else if (navigation.isFocused()) navigation.goBack();
  }

  if (meals.length === 0) return null;
  return (
    <ListSection heading="Recent meals">
      {meals.map((meal) => (
        <View key={meal.name} className="flex-row flex-wrap items-center gap-2 p-3">
          <Tappable
            aria-label={`${meal.name}, ${formatKcal(meal.totalKcal)}`}
            accessibilityHint="Opens a copy to change"
            onPress={() => navigation.replace('Review', { copyOfId: meal.id })}
            className={cn('grow flex-row items-center gap-3', isTextLarge ? 'basis-full' : 'basis-36')}
          >
            {!isTextLarge && <MealPhoto name={meal.photoUri} mealType={meal.mealType} />}
            <View className="flex-1">
              <Text variant="strong">{meal.name}</Text>
              <Text variant="secondary">
                {formatKcal(meal.totalKcal)} · {formatDay(meal.date, today)}
              </Text>
            </View>
          </Tappable>
          <Chip
            label="Log again"
            spokenLabel={`Log again: ${meal.name}`}
            isAccented
            onPress={() => void repeat(meal)}
          />
        </View>
      ))}
    </ListSection>
  );
}
