import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import { LinkButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { describeBasis, quoted } from '@/format/meals';
import { usePhoneDate } from '@/stores/clock.store';
import type { UsersCatalogue } from '@/stores/ownFoods.store';
import { TONES, type Tone } from '@/theme/colors';
import { NoteField } from './NoteField';
import type { MealFormState } from './useMealForm';

function Outcome({ icon, tone, text }: { icon: LucideIcon; tone: Tone; text: string }) {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon icon={icon} color={TONES[tone].ink} size={16} />
      </View>
      <Text variant="secondary" className="flex-1 text-foreground">
        {text}
      </Text>
    </View>
  );
}

interface SteeringProps {
  meal: MealFormState;
  foods: UsersCatalogue;
  isNoteLive: boolean;
}

/** What made the estimate differ from the photo's own: earlier meals, and the note. */
export function Steering({ meal, foods, isNoteLive }: SteeringProps) {
  const { estimate, isPlain, isNoteWaiting, choose } = meal.estimate;
  const today = usePhoneDate();
  if (!estimate) return null;
  const basis = estimate.basis && describeBasis(estimate.basis, today);
  return (
    <>
      {basis && (
        <Notice
          icon={History}
          tone={isPlain ? 'neutral' : 'accent'}
          title={isPlain ? 'From the photo alone' : basis}
          action={{
            label: isPlain ? 'Use my earlier meals' : 'Use the plain estimate',
            onPress: () => choose({ isPlain: !isPlain }),
          }}
        />
      )}
      {isNoteLive && (
        <Card className="gap-2 py-3">
          <NoteField meal={meal} isLive />
          {estimate.changes.map((change, index) => (
            <Outcome key={index} icon={Check} tone="success" text={change} />
          ))}
          {estimate.unplaced.length > 0 && (
            <Outcome icon={CircleHelp} tone="warning" text={`Not understood: ${quoted(estimate.unplaced)}`} />
          )}
          {isNoteWaiting && foods.hasFailed && (
            <>
              <Outcome
                icon={CircleHelp}
                tone="warning"
                text="Not applied: the food tables could not be opened."
              />
              <LinkButton label="Try again" onPress={foods.retry} />
            </>
          )}
        </Card>
      )}
    </>
  );
}
