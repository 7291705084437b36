import type { MealDraft } from '@health-trends/core/meals';
import { MAX_NOTE_LENGTH } from '@health-trends/core/model';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AllowanceNote } from '@/components/AllowanceNote';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { NOTE_HINTS } from '@/format/meals';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';
import { cancelAnalysis, failureOf, setNote, useCapture } from '@/stores/capture.store';
import { useCatalogue } from '@/stores/catalogue.store';
import { usePhoneDate } from '@/stores/clock.store';
import { useIsReachable } from '@/stores/connection.store';
import { useHistory } from '@/stores/mealMemories.store';
import { usePermission } from '@/stores/plan.store';
import { useSettings } from '@/stores/settings.store';
import { MealPhoto } from '../components/MealPhoto';
import { askToDiscard, dropDraft } from '../mealActions';
import { useAnalysis } from './useAnalysis';

export function DraftStep({ draft, shouldAnalyse }: { draft: MealDraft; shouldAnalyse: boolean }) {
  const navigation = useRootNavigation();
  const today = usePhoneDate();
  const permission = usePermission('photo');
  const isReachable = useIsReachable(permission.isAllowed);
  const runningId = useCapture((state) => state.running?.draftId);
  const failure = useCapture((state) => failureOf(state, draft.id));
  // The footer rides on the keyboard, where two rows of buttons would cover the note.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  // With large text they would fill a small screen, so there they scroll with the page.
  const isTextLarge = useIsTextLarge();
  const start = useAnalysis(draft, shouldAnalyse);
  const units = useSettings((settings) => settings.units);
  // Read while the photo is analysed, so that Review opens at once.
  useHistory();
  useCatalogue();

  const isRunning = runningId === draft.id;
  const isBehindAnother = runningId !== undefined && !isRunning;
  const isNotFood = draft.analysis?.isFood === false;
  const isUsedUp = !permission.isAllowed && permission.tier === 'pro';

  const mainAction = isNotFood ? (
    <Button label="Try another photo" onPress={() => void dropDraft(draft)} />
  ) : (
    <Button
      label={isRunning ? 'Analysing…' : failure ? 'Try again' : 'Analyse'}
      icon={permission.isAllowed ? Sparkles : Lock}
      isBusy={isRunning}
      isDisabled={!isReachable || isUsedUp || isBehindAnother}
      onPress={start}
    />
  );
  const otherActions = isRunning ? (
    <Button label="Cancel" variant="tertiary" onPress={() => cancelAnalysis(draft.id)} />
  ) : (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Log by hand"
        variant="tertiary"
        className="grow"
        onPress={() => navigation.replace('Review', { draftId: draft.id })}
      />
      {!isNotFood && (
        <Button
          label="Later"
          spokenLabel="Keep for later"
          variant="tertiary"
          className="grow"
          onPress={navigation.goBack}
        />
      )}
    </View>
  );

  return (
    <Sheet
      title="Your photo"
      onClose={navigation.goBack}
      footer={
        <>
          {mainAction}
          {!isTyping && !isTextLarge && otherActions}
        </>
      }
    >
      {isNotFood && (
        <Notice
          tone="warning"
          title="No food found in this photo"
          message="Nothing was logged, and closing this discards the photo. If it is a meal, log it by hand."
        />
      )}
      {!isReachable && !isNotFood && (
        <OfflineNotice
          message={[failure, 'Keep the photo for later, or log the meal by hand.'].filter(Boolean).join(' ')}
        />
      )}
      {failure && isReachable && <Notice tone="danger" title="The analysis failed" message={failure} />}
      {isBehindAnother && <Notice title="Another photo is being analysed" message="This one can go next." />}
      {!permission.isAllowed && !draft.analysis && (
        <AllowanceNote permission={permission} today={today} onUpgrade={start} />
      )}
      <View>
        <MealPhoto name={draft.photoUri} className="aspect-[8/7] h-auto w-full rounded-3xl" />
        {!isRunning && (
          <View className="absolute right-3 top-3">
            <IconButton icon={Trash} label="Discard photo" onPress={() => void askToDiscard(draft)} />
          </View>
        )}
      </View>
      {!isNotFood && (
        <Card>
          <Field
            label="Note (optional)"
            placeholder={NOTE_HINTS[units]}
            value={draft.note}
            onChangeText={(note) => setNote(draft.id, note)}
            maxLength={MAX_NOTE_LENGTH}
            returnKeyType="done"
          />
        </Card>
      )}
      {permission.isAllowed && <AllowanceNote permission={permission} today={today} />}
      {isTextLarge && otherActions}
    </Sheet>
  );
}
