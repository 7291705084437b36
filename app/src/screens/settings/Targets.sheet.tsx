import { targetsFormSchema } from '@health-trends/core/fields';
import type { Targets } from '@health-trends/core/model';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import { useFormExit } from '@/components/useFormExit';
import { Sheet } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/routes';
import { setTargets } from '@/stores/days.store';
import { useSettings } from '@/stores/settings.store';

const FIELDS = [
  { name: 'kcalTarget', label: 'Calories', unit: 'kcal' },
  { name: 'proteinTarget', label: 'Protein', unit: 'g' },
] as const;

export function TargetsSheet({ navigation }: ScreenProps<'Targets'>) {
  const { kcalTarget, proteinTarget } = useSettings();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(targetsFormSchema),
    defaultValues: { kcalTarget: String(kcalTarget), proteinTarget: String(proteinTarget) },
    mode: 'onTouched',
  });
  const finish = useFormExit(formState.isDirty);

  function save(targets: Targets) {
    setTargets(targets);
    finish();
  }

  return (
    <Sheet
      title="Daily targets"
      onClose={navigation.goBack}
      footer={<Button label="Save" onPress={() => void handleSubmit(save)()} />}
    >
      <Card>
        {FIELDS.map(({ name, ...labels }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <Field
                {...labels}
                ref={field.ref}
                value={field.value}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                error={fieldState.error?.message}
                keyboardType="number-pad"
                selectTextOnFocus
              />
            )}
          />
        ))}
      </Card>
      <Text variant="secondary" className="px-2">
        The Log and the Nutrition score compare what you eat with these. A change holds from today on: past
        days keep the targets that they had.
      </Text>
    </Sheet>
  );
}
