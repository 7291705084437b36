import { energyIn, figureRule, type EnergyUnit, type FigureFields } from '@health-trends/core/meals';
import { NUTRIENTS, type Nutrient } from '@health-trends/core/model';
import { useState } from 'react';
import { View } from 'react-native';
import { Field, NUMBER_PAD } from '@/components/Field';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { NUTRIENT_NAMES } from '@/format/meals';

interface FigureInputsProps {
  fields: FigureFields;
  errors: Partial<Record<Nutrient, string>>;
  onChange: (nutrient: Nutrient, text: string) => void;
  /** With the energy field's text in that unit. */
  onEnergyUnit: (unit: EnergyUnit, text: string) => void;
}

/** Energy, in kcal or kJ, and the three macros. */
export function FigureInputs({ fields, errors, onChange, onEnergyUnit }: FigureInputsProps) {
  const isTextLarge = useIsTextLarge();
  const { energyUnit } = fields;
  const otherUnit = energyUnit === 'kcal' ? 'kJ' : 'kcal';
  // Someone who types 1820 and then picks kJ meant 1820 kJ. Any other figure is converted.
  const [typedEnergy, setTypedEnergy] = useState<string>();
  const unitSwitch = {
    label: `Type energy in ${otherUnit}`,
    onPress: () =>
      onEnergyUnit(otherUnit, fields.kcal === typedEnergy ? fields.kcal : energyIn(fields, otherUnit)),
  };
  return (
    <View className="flex-row flex-wrap gap-3">
      {NUTRIENTS.map((nutrient) => (
        <Field
          key={nutrient}
          {...NUMBER_PAD}
          label={nutrient === 'kcal' && energyUnit === 'kJ' ? 'Energy' : NUTRIENT_NAMES[nutrient]}
          unit={figureRule(nutrient, energyUnit).unit}
          unitSwitch={nutrient === 'kcal' ? unitSwitch : undefined}
          value={fields[nutrient]}
          onChangeText={(text) => {
            if (nutrient === 'kcal') setTypedEnergy(text);
            onChange(nutrient, text);
          }}
          error={errors[nutrient]}
          className={isTextLarge ? 'basis-full' : 'grow basis-2/5'}
        />
      ))}
    </View>
  );
}
