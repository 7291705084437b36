import {
  labelFormSchema,
  perNutrient,
  weightText,
  type LabelFood,
  type LabelForm,
} from '@health-trends/core/meals';
import { MAX_NAME_LENGTH } from '@health-trends/core/model';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FooterError } from '@/components/FooterError';
import { Pills } from '@/components/Pills';
import { Text } from '@/components/Text';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';
import { FigureInputs } from '../components/FigureInputs';
import { FormField, weightInput } from './FormField';
import { useOwnFoodActions, type EditorProps } from './useOwnFoodActions';

const BASES = [
  { value: '100g', label: 'Per 100 g' },
  { value: 'serving', label: 'Per serving' },
] as const;

export function LabelEditor({ own, name, units, takenNames }: EditorProps<LabelFood>) {
  const navigation = useRootNavigation();
  const defaultValues: LabelForm = {
    name,
    // Where people weigh in ounces, labels go by the serving.
    per: own?.per ?? (units === 'imperial' ? 'serving' : '100g'),
    servingWeight: weightText(own?.servingGrams, units),
    energyUnit: 'kcal',
    ...perNutrient((nutrient) => String(own?.figures[nutrient] ?? '')),
  };
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    defaultValues,
    resolver: zodResolver(labelFormSchema(units, takenNames)),
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const values = { ...defaultValues, ...useWatch({ control }) };
  const { failure, save, remove } = useOwnFoodActions(own, isDirty);
  const problem = Object.keys(errors).length > 0 ? 'Not saved yet. Check what is in red.' : failure;

  function change(field: keyof LabelForm, value: string) {
    setValue(field, value, { shouldDirty: true });
    // One field can mend another's error.
    if (isSubmitted) void trigger();
  }

  return (
    <Sheet
      title={own ? 'Edit food' : 'New food'}
      onClose={navigation.goBack}
      footer={
        <>
          {problem && <FooterError message={problem} />}
          <Button label="Save food" isBusy={isSubmitting} onPress={() => void handleSubmit(save)()} />
        </>
      }
    >
      <Card>
        <FormField
          control={control}
          name="name"
          label="Food name"
          maxLength={MAX_NAME_LENGTH}
          autoFocus={!name}
        />
        <FormField
          {...weightInput(units)}
          control={control}
          name="servingWeight"
          label="One serving (optional)"
        />
      </Card>
      <Card>
        <Pills
          label="The label’s figures"
          options={BASES}
          selected={values.per}
          onSelect={(per) => change('per', per)}
        />
        <FigureInputs
          fields={values}
          errors={perNutrient((nutrient) => errors[nutrient]?.message)}
          onChange={change}
          onEnergyUnit={(unit, text) => {
            change('kcal', text);
            change('energyUnit', unit);
          }}
        />
        {errors.per && (
          <Text variant="secondary" tone="danger" role="alert">
            {errors.per.message}
          </Text>
        )}
      </Card>
      {own && <Button label="Delete food" variant="danger-soft" onPress={remove} />}
    </Sheet>
  );
}
