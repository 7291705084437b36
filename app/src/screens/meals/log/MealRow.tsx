import type { LoggedMeal } from '@health-trends/core/meals';
import { NUTRIENTS } from '@health-trends/core/model';
import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton, LinkButton } from '@/components/Button';
import { ask } from '@/components/prompt/ask';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatTime } from '@/format/dates';
import { MEAL_TYPE_NAMES, formatKcal } from '@/format/meals';
import { useRootNavigation } from '@/routes';
import { MealPhoto } from '../components/MealPhoto';
import { deleteWithUndo, repeatMeal, retryHealth } from '../mealActions';
import { KcalFigure } from './DayRows';
import { SwipeToDelete } from './SwipeToDelete';

function badgeOf({ healthSync, healthSampleIds, isForHealth }: LoggedMeal) {
  if (healthSync === 'failed')
    return { label: 'Health sync failed', tone: 'danger', icon: TriangleAlert } as const;
  if (healthSync === 'local') return { label: isForHealth ? 'Saving to Health' : 'Local', icon: Smartphone };
  const label = healthSampleIds.length < NUTRIENTS.length ? 'Partly in Health' : 'Saved to Health';
  return { label, tone: 'success', icon: Check } as const;
}

async function offerActions(meal: LoggedMeal): Promise<void> {
  const choice = await ask({
    title: meal.name,
    choices: [{ label: 'Log again' }, { label: 'Delete', isDestructive: true }],
  });
  if (choice) await (choice === 'Delete' ? deleteWithUndo(meal) : repeatMeal(meal));
}

export function MealRow({ meal }: { meal: LoggedMeal }) {
  const navigation = useRootNavigation();
  const when = `${MEAL_TYPE_NAMES[meal.mealType]} · ${formatTime(meal.minute)}`;
  const badge = badgeOf(meal);
  const isTextLarge = useIsTextLarge();
  return (
    // The list recycles rows, and the next meal must not inherit a swipe.
    <SwipeToDelete key={meal.id} onDelete={() => deleteWithUndo(meal)}>
      {(isSwiping) => (
        <View className="rounded-3xl border border-border bg-surface dark:bg-background">
          <View className="flex-row items-center">
            <Tappable
              aria-label={`${meal.name}, ${when}, ${formatKcal(meal.totalKcal)}, ${badge.label}`}
              accessibilityHint="Edits the meal"
              onPress={() => isSwiping || navigation.navigate('Review', { mealId: meal.id })}
              className="flex-1 flex-row items-center gap-x-3 py-3 pl-3"
            >
              {!isTextLarge && <MealPhoto name={meal.photoUri} mealType={meal.mealType} />}
              <View className="flex-1 items-start">
                <Text variant="strong" className="max-w-full">
                  {meal.name}
                </Text>
                <Text variant="secondary" className="mb-1">
                  {isTextLarge ? `${when}\n${formatKcal(meal.totalKcal)}` : when}
                </Text>
                <Badge {...badge} />
              </View>
              {!isTextLarge && <KcalFigure kcal={meal.totalKcal} />}
            </Tappable>
            <IconButton
              icon={EllipsisVertical}
              label={`More for ${meal.name}`}
              onPress={() => isSwiping || void offerActions(meal)}
              isPlain
            />
          </View>
          {meal.healthSync === 'failed' && (
            <View className={isTextLarge ? 'pl-3' : '-mt-3 pl-18'}>
              <LinkButton
                label="Retry"
                spokenLabel={`Retry Health for ${meal.name}`}
                onPress={() => void retryHealth()}
              />
            </View>
          )}
        </View>
      )}
    </SwipeToDelete>
  );
}
