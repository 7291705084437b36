import Heart from 'lucide-react-native/icons/heart';
import { Notice } from '@/components/Notice';
import { countOf } from '@/format/numbers';
import { keepMealsLocal, loadMeals, useMeals } from '@/stores/meals.store';
import { retryHealth, sendToHealth, tryTo } from '../mealActions';
import { useShowAccess } from '../useShowAccess';

export function ReadingNotices() {
  const didReadFail = useMeals((state) => state.didReadFail);
  const unreadableMeals = useMeals((state) => state.unreadableMeals);
  if (didReadFail) {
    return (
      <Notice
        tone="danger"
        title="The log could not be read"
        message="Nothing has been deleted."
        action={{ label: 'Try again', onPress: () => void loadMeals() }}
      />
    );
  }
  return (
    unreadableMeals > 0 && (
      <Notice
        tone="warning"
        title={`${countOf(unreadableMeals, 'meal')} could not be read`}
        message="Nothing has been deleted, and the rest are shown."
      />
    )
  );
}

export function HealthNotices() {
  const showAccess = useShowAccess();
  const stranded = useMeals((state) => state.strandedMeals);
  // Someone who keeps meals out of Health on purpose is not asked about each.
  const heldBack = useMeals((state) => (state.writable.length > 0 ? state.heldBackMeals : 0));
  return (
    <>
      {heldBack > 0 && (
        <Notice
          icon={Heart}
          title={`${countOf(heldBack, 'meal is', 'meals are')} not in Health`}
          message="Health allows writing now."
          action={{ label: 'Save all to Health', onPress: () => void sendToHealth(null, showAccess) }}
          onDismiss={() => void tryTo('keep them local', keepMealsLocal)}
        />
      )}
      {stranded > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(stranded, 'deleted meal is', 'deleted meals are')} still in Health`}
          message="The app tries again each time it opens."
          action={{ label: 'Retry', onPress: () => void retryHealth(showAccess) }}
        />
      )}
    </>
  );
}
