import type { MealDraft } from '@health-trends/core/meals';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListSection } from '@/components/List';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { formatMealTime } from '@/format/meals';
import { useRootNavigation } from '@/routes';
import { failureOf, useCapture } from '@/stores/capture.store';
import { usePhoneDate } from '@/stores/clock.store';
import { useMealEdits } from '@/stores/mealEdits.store';
import { MealPhoto } from '../components/MealPhoto';

const AT_A_TIME = 5;

function DraftRow({ draft }: { draft: MealDraft }) {
  const navigation = useRootNavigation();
  const progress = useCapture((state) => {
    if (state.running?.draftId === draft.id) return 'Analysing…';
    return failureOf(state, draft.id) ? 'Analysis failed' : 'Not analysed yet';
  });
  const { id: draftId, analysis } = draft;
  const hasEdit = useMealEdits(({ edits }) => edits.some(({ identity }) => identity.id === draftId));
  const answer = analysis && (analysis.isFood ? 'Ready to review' : 'No food found');
  return (
    <Tappable
      onPress={() => navigation.navigate(analysis?.isFood || hasEdit ? 'Review' : 'Capture', { draftId })}
      className="flex-row items-center gap-3 p-3"
    >
      <MealPhoto name={draft.photoUri} />
      <View className="flex-1">
        <Text variant="strong">{hasEdit ? 'Changed, not saved yet' : (answer ?? progress)}</Text>
        <Text variant="secondary">{formatMealTime(draft, usePhoneDate())}</Text>
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Tappable>
  );
}

export function Drafts() {
  const drafts = useCapture((state) => state.drafts);
  const [count, setCount] = useState(AT_A_TIME);
  if (drafts.length === 0) return null;
  return (
    <ListSection heading="Photos to finish" footnote="These count once you save them.">
      {drafts.slice(0, count).map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {drafts.length > count && (
        <View className="px-4">
          <LinkButton label="Show more" onPress={() => setCount(count + AT_A_TIME)} />
        </View>
      )}
    </ListSection>
  );
}
