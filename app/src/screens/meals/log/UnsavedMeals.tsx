import { followedName } from '@health-trends/core/meals';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { ListRow, ListSection } from '@/components/List';
import { formatMealTime } from '@/format/meals';
import { useRootNavigation } from '@/routes';
import { useCapture } from '@/stores/capture.store';
import { usePhoneDate } from '@/stores/clock.store';
import { useMealEdits } from '@/stores/mealEdits.store';

/** What Review held when the app ended. A photo's changes wait with the photo. */
export function UnsavedMeals() {
  const navigation = useRootNavigation();
  const today = usePhoneDate();
  const drafts = useCapture((state) => state.drafts);
  const edits = useMealEdits((state) => state.edits).filter(
    ({ identity }) => !drafts.some(({ id }) => id === identity.id),
  );
  if (edits.length === 0) return null;
  return (
    <ListSection heading="Unsaved changes">
      {edits.map(({ identity, details, named, items }) => {
        const foods = items.map(({ name }) => name);
        return (
          <ListRow
            key={identity.id}
            icon={PencilLine}
            title={details.name || followedName(named, foods) || 'New meal'}
            description={`Not saved yet · ${formatMealTime(details.time, today)}`}
            onPress={() => navigation.navigate('Review', { mealId: identity.id })}
          />
        );
      })}
    </ListSection>
  );
}
