import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Sheet } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/routes';
import { draftById } from '@/stores/capture.store';
import { useHistory } from '@/stores/mealMemories.store';
import { useUsersCatalogue, type UsersCatalogue } from '@/stores/ownFoods.store';
import { WithFoodSearch } from './items/WithFoodSearch';
import { MealEditor } from './review/MealEditor';
import { reviewStart, type ReviewStart } from './review/reviewStart';
import { useMealForm } from './review/useMealForm';

function Review({
  start,
  foods,
  onClose,
}: {
  start: ReviewStart;
  foods: UsersCatalogue;
  onClose: () => void;
}) {
  const meal = useMealForm(start, foods.catalogue);
  return (
    <WithFoodSearch
      store={meal.store}
      foods={foods}
      purposes={{ first: start.draft ? 'food' : 'meal', later: 'food' }}
      onClose={onClose}
    >
      <MealEditor start={start} meal={meal} foods={foods} />
    </WithFoodSearch>
  );
}

export function ReviewSheet({ navigation, route: { params } }: ScreenProps<'Review'>) {
  const [draft] = useState(() => draftById(params?.draftId));
  const hasEstimate = draft?.analysis?.isFood ?? false;
  const history = useHistory(hasEstimate);
  const foods = useUsersCatalogue();
  // An estimate is never shown without what will change it a moment later.
  const isReady = !hasEstimate || (history && (!draft?.note.trim() || foods.catalogue || foods.hasFailed));
  const open = () => (isReady ? reviewStart(params, history ?? [], foods.catalogue) : null);
  const [start, setStart] = useState(open);
  if (!start && isReady) setStart(open());

  if (start) return <Review start={start} foods={foods} onClose={navigation.goBack} />;
  return (
    <Sheet title="Review meal" onClose={navigation.goBack}>
      <ActivityIndicator aria-label="Opening the estimate" />
    </Sheet>
  );
}
