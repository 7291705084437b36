import type { MealForm } from '@health-trends/core/meals';
import { useFormState, type FieldErrors } from 'react-hook-form';
import { View } from 'react-native';
import { Button, LinkButton } from '@/components/Button';
import { FooterError } from '@/components/FooterError';
import { Text } from '@/components/Text';
import { formatKcal } from '@/format/meals';
import type { MealFormState } from './useMealForm';

/** Names the first place with an error, which may have scrolled out of view. */
function whatToMend(errors: FieldErrors<MealForm>, items: MealForm['items']): string | undefined {
  if (items.length === 0) return 'Add a food first.';
  const food = items.find((_, index) => errors.items?.[index]);
  if (food) return `Check ${food.name.trim() || 'the new food'}.`;
  if (errors.time) return 'Check when it was eaten.';
  return (errors.name ?? errors.note) && 'Check the name and note.';
}

export function SaveBar({ meal, kcal }: { meal: MealFormState; kcal: number }) {
  const { errors, isSubmitted, isSubmitting } = useFormState({ control: meal.form.control });
  const toMend = isSubmitted ? whatToMend(errors, meal.items) : undefined;
  const problem = toMend ? `Not saved yet. ${toMend}` : errors.root?.message;
  return (
    <>
      {meal.removal && (
        <View className="-mb-1 -mt-3 flex-row items-center gap-3 px-2">
          <Text variant="secondary" role="alert" maxFontSizeMultiplier={1.3} className="flex-1">
            {`Removed ${meal.removal.food || 'the new food'}`}
          </Text>
          <LinkButton label="Undo" spokenLabel="Undo the removal" onPress={meal.undoRemoval} />
        </View>
      )}
      {problem && <FooterError message={problem} />}
      <Button label={`Save · ${formatKcal(kcal)}`} isBusy={isSubmitting} onPress={meal.save} />
    </>
  );
}
