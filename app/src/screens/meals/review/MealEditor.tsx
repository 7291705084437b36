import { Button } from '@/components/Button';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';
import type { UsersCatalogue } from '@/stores/ownFoods.store';
import { ItemList } from '../items/ItemList';
import { MealDetails } from './MealDetails';
import { MealSummary } from './MealSummary';
import { NoteField } from './NoteField';
import type { ReviewStart } from './reviewStart';
import { SaveBar } from './SaveBar';
import { Steering } from './Steering';
import type { MealFormState } from './useMealForm';

interface MealEditorProps {
  start: ReviewStart;
  meal: MealFormState;
  foods: UsersCatalogue;
}

export function MealEditor({ start, meal, foods }: MealEditorProps) {
  const navigation = useRootNavigation();
  const isNoteLive = !!start.estimateWith && !start.draft?.isNoteInAnalysis;
  return (
    <Sheet
      title={start.saved ? 'Edit meal' : 'Review meal'}
      onClose={navigation.goBack}
      footer={<SaveBar meal={meal} />}
    >
      <MealSummary identity={start.edit.identity} meal={meal} />
      <Steering meal={meal} foods={foods} isNoteLive={isNoteLive} />
      <ItemList store={meal.store} catalogue={foods.catalogue} addLabel="Add food" canKeep />
      <MealDetails meal={meal}>{!isNoteLive && <NoteField meal={meal} />}</MealDetails>
      <Button label={start.saved ? 'Delete meal' : 'Discard'} variant="danger-soft" onPress={meal.discard} />
    </Sheet>
  );
}
