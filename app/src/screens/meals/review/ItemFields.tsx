import { matchFood } from '@health-trends/core/foods';
import {
  FIGURE_RULES,
  fromGrams,
  withAmount,
  withDensities,
  withFigure,
  type ItemForm,
} from '@health-trends/core/meals';
import { MAX_NAME_LENGTH, NUTRIENTS, type Nutrient, type Units } from '@health-trends/core/model';
import { useMemo } from 'react';
import { View, type TextInputProps } from 'react-native';
import { Field } from '@/components/Field';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { NUTRIENT_NAMES, formatWeight } from '@/format/meals';
import { Chip, ChipRow } from '../components/Chip';

/** The decimal pad has no return key. Naming one makes iOS add a Done bar above it. */
export const NUMBER_PAD = {
  inputMode: 'decimal',
  returnKeyType: 'done',
  selectTextOnFocus: true,
  maxLength: 12,
} as const satisfies TextInputProps;

export type ItemErrors = Partial<Record<Nutrient | 'name' | 'amount', { message?: string }>>;

interface ItemFieldsProps {
  item: ItemForm;
  units: Units;
  errors?: ItemErrors;
  onChange: (item: ItemForm) => void;
}

export function ItemFields({ item, units, errors, onChange }: ItemFieldsProps) {
  const isTextLarge = useIsTextLarge();
  const portions = useMemo(() => matchFood(item.name)?.portions ?? [], [item.name]);
  return (
    <View className="gap-3 py-1">
      <Field
        label="Food name"
        value={item.name}
        onChangeText={(name) => onChange({ ...item, name })}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        error={errors?.name?.message}
      />
      <View className="flex-row flex-wrap gap-3">
        {NUTRIENTS.map((nutrient) => (
          <Field
            key={nutrient}
            {...NUMBER_PAD}
            label={NUTRIENT_NAMES[nutrient]}
            unit={FIGURE_RULES[nutrient].unit}
            value={item[nutrient]}
            onChangeText={(text) => onChange(withFigure(item, nutrient, text))}
            error={errors?.[nutrient]?.message}
            className={isTextLarge ? 'basis-full' : 'grow basis-2/5'}
          />
        ))}
      </View>
      {portions.length > 0 && (
        <ChipRow>
          {portions.map(({ label, grams }) => (
            <Chip
              key={label}
              isAccented
              label={`${label} · ${formatWeight(grams, units)}`}
              onPress={() =>
                onChange(withAmount(withDensities(item), String(fromGrams(grams, units)), units))
              }
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
