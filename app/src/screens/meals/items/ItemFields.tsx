import { creditOf, type Food } from '@health-trends/core/foods';
import {
  isSameName,
  withEnergyUnit,
  withFigure,
  withName,
  type ItemErrors,
  type ItemForm,
} from '@health-trends/core/meals';
import { MAX_NAME_LENGTH } from '@health-trends/core/model';
import { View } from 'react-native';
import { Field } from '@/components/Field';
import { SwitchRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useOwnFoods } from '@/stores/ownFoods.store';
import { FigureInputs } from '../components/FigureInputs';

interface ItemFieldsProps {
  item: ItemForm;
  /** Where its figures came from. */
  food: Food | null;
  errors: ItemErrors;
  canKeep: boolean;
  onChange: (item: ItemForm) => void;
}

export function ItemFields({ item, food, errors, canKeep, onChange }: ItemFieldsProps) {
  const isNameTaken = useOwnFoods(({ ownFoods }) => ownFoods.some(({ name }) => isSameName(name, item.name)));
  return (
    <View className="gap-3 py-1">
      <Field
        label="Food name"
        value={item.name}
        onChangeText={(name) => onChange(withName(item, name))}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        error={errors.name}
      />
      <FigureInputs
        fields={item}
        errors={errors}
        onChange={(nutrient, text) => onChange(withFigure(item, nutrient, text))}
        onEnergyUnit={(unit, text) => onChange(withEnergyUnit(item, unit, text))}
      />
      {!item.density && (
        <Text variant="caption">
          These figures are for all of it. The weight is optional, and leaves them as they are.
        </Text>
      )}
      {food?.source.kind === 'table' && <Text variant="caption">{creditOf(food)}</Text>}
      {canKeep && !item.foodId && (
        <View className="-mx-4 -my-3">
          <SwitchRow
            title="Keep in My foods"
            description={isNameTaken ? 'My foods already has this name.' : undefined}
            isOn={item.isKept && !isNameTaken}
            isDisabled={isNameTaken}
            onChange={(isKept) => onChange({ ...item, isKept })}
          />
        </View>
      )}
    </View>
  );
}
