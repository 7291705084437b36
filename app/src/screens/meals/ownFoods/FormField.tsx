import { WEIGHT_UNITS } from '@health-trends/core/meals';
import type { Units } from '@health-trends/core/model';
import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Field, NUMBER_PAD } from '@/components/Field';

interface FormFieldProps<Form extends FieldValues, Output> extends ComponentProps<typeof Field> {
  control: Control<Form, unknown, Output>;
  name: FieldPathByValue<Form, string>;
}

export const weightInput = (units: Units) => ({ ...NUMBER_PAD, unit: WEIGHT_UNITS[units].name });

/** A text field that belongs to a form. */
export function FormField<Form extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Form, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      returnKeyType="done"
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
