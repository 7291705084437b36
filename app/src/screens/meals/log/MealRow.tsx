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
import { showUndo } from '@/components/toast';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatTime } from '@/format/dates';
import { MEAL_TYPE_NAMES, formatKcal } from '@/format/meals';
import { useRootNavigation } from '@/routes';
import { addFavourite } from '@/stores/ownFoods.store';
import { MealPhoto } from '../components/MealPhoto';
import { deleteWithUndo, repeatMeal, retryHealth, sendToHealth, tryTo } from '../mealActions';
import { useShowAccess } from '../useShowAccess';
import { KcalFigure } from './DayRows';
import { SwipeToDelete } from './SwipeToDelete';

function badgeOf({ healthSync, healthSampleIds, isForHealth }: LoggedMeal) {
  if (healthSync === 'failed')
    return { label: 'Health sync failed', tone: 'danger', icon: TriangleAlert } as const;
  if (healthSync === 'local') return { label: isForHealth ? 'Saving to Health' : 'Local', icon: Smartphone };
  const label = healthSampleIds.length < NUTRIENTS.length ? 'Partly in Health' : 'Saved to Health';
  return { label, tone: 'success', icon: Check } as const;
}

const describeFavourites = (count: number) => `${count} meals added to favourites`;

const keepAsFavourite = (meal: LoggedMeal) =>
  tryTo('add the favourite', async () => {
    const takeBack = await addFavourite(meal);
    showUndo({
      message: 'Added to favourites',
      describeSeveral: describeFavourites,
      undo: () => tryTo('undo that', takeBack),
    });
  });

async function offerActions(meal: LoggedMeal): Promise<void> {
  const choice = await ask({
    title: meal.name,
    choices: [
      { label: 'Log again' },
      { label: 'Add to favourites' },
      { label: 'Delete', isDestructive: true },
    ],
  });
  const actions = { 'Log again': repeatMeal, 'Add to favourites': keepAsFavourite, Delete: deleteWithUndo };
  if (choice) await actions[choice](meal);
}

/** What would bring the meal into Health. */
function HealthAction({ meal }: { meal: LoggedMeal }) {
  const showAccess = useShowAccess();
  return (
    <View className={useIsTextLarge() ? 'pl-3' : '-mt-3 pl-18'}>
      {meal.isHeldBack ? (
        <LinkButton
          label="Save to Health"
          spokenLabel={`Save to Health: ${meal.name}`}
          onPress={() => void sendToHealth(meal.id, showAccess)}
        />
      ) : (
        <LinkButton
          label="Retry"
          spokenLabel={`Retry Health for ${meal.name}`}
          onPress={() => void retryHealth(showAccess)}
        />
      )}
    </View>
  );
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
          {(meal.healthSync === 'failed' || meal.isHeldBack) && <HealthAction meal={meal} />}
        </View>
      )}
    </SwipeToDelete>
  );
}
