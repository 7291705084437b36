import type { MealForm } from '@health-trends/core/meals';
import { useFormState, type FieldErrors } from 'react-hook-form';
import { Button } from '@/components/Button';
import { formatKcal } from '@/format/meals';
import { ItemsFooter } from '../items/ItemsFooter';
import { useTotals } from '../items/itemsStore';
import type { MealFormState } from './useMealForm';

function whatToMend(errors: FieldErrors<MealForm>): string | undefined {
  if (errors.time) return 'Check when it was eaten.';
  return (errors.name ?? errors.note) && 'Check the name and note.';
}

export function SaveBar({ meal }: { meal: MealFormState }) {
  const { errors, isSubmitted, isSubmitting } = useFormState({ control: meal.form.control });
  const { kcal } = useTotals(meal.store);
  return (
    <>
      <ItemsFooter
        store={meal.store}
        toMend={isSubmitted ? whatToMend(errors) : undefined}
        failure={errors.root?.message}
      />
      <Button label={`Save · ${formatKcal(kcal)}`} isBusy={isSubmitting} onPress={meal.save} />
    </>
  );
}
