import { MAX_NOTE_LENGTH } from '@health-trends/core/model';
import { useController } from 'react-hook-form';
import { Field } from '@/components/Field';
import { NOTE_HINTS } from '@/format/meals';
import type { MealFormState } from './useMealForm';

/** A live note changes the estimate as it is typed. Any other is only text. */
export function NoteField({ meal, isLive = false }: { meal: MealFormState; isLive?: boolean }) {
  const { field, fieldState } = useController({ control: meal.form.control, name: 'note' });
  return (
    <Field
      label="Note"
      placeholder={isLive ? NOTE_HINTS[meal.store.getState().units] : undefined}
      value={field.value}
      onChangeText={(note) => {
        field.onChange(note);
        if (isLive) meal.estimate.choose({ note });
      }}
      maxLength={MAX_NOTE_LENGTH}
      multiline={!isLive}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      error={fieldState.error?.message}
    />
  );
}
