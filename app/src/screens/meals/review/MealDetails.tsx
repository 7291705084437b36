import { movedTo, typeAfterMove } from '@health-trends/core/meals';
import { MAX_NAME_LENGTH, MEAL_TYPES, NUTRIENTS, type Nutrient } from '@health-trends/core/model';
import type { LocalDate } from '@health-trends/core/time';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { LinkButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { ListSection, SwitchRow } from '@/components/List';
import { Pills } from '@/components/Pills';
import { Text } from '@/components/Text';
import { MEAL_TYPE_NAMES, NUTRIENT_NAMES } from '@/format/meals';
import { useClock } from '@/stores/clock.store';
import { useMeals } from '@/stores/meals.store';
import { favouriteNamed, useOwnFoods } from '@/stores/ownFoods.store';
import { useShowAccess } from '../useShowAccess';
import { TimePicker } from './TimePicker';
import type { MealFormState } from './useMealForm';
import { useMealName } from './useMealName';

const TYPE_OPTIONS = MEAL_TYPES.map((value) => ({ value, label: MEAL_TYPE_NAMES[value] }));

function describeAccess(writable: Nutrient[]): string | undefined {
  if (writable.length === 0) return 'Health does not let this app write yet.';
  const missing = NUTRIENTS.filter((nutrient) => !writable.includes(nutrient));
  if (missing.length === 0) return undefined;
  return `Not allowed, so left out: ${missing.map((nutrient) => NUTRIENT_NAMES[nutrient].toLowerCase()).join(', ')}.`;
}

export function MealDetails({ meal, children }: { meal: MealFormState; children: ReactNode }) {
  const showAccess = useShowAccess();
  const { control } = meal.form;
  const name = useController({ control, name: 'name' });
  const shownName = useMealName(meal);
  const isFavouriteTaken = useOwnFoods(
    ({ ownFoods }) => !!favouriteNamed(ownFoods, shownName.text || shownName.fallback),
  );
  const { field: isFavourite } = useController({ control, name: 'isFavourite' });
  const { field: isTypeChosen } = useController({ control, name: 'isTypeChosen' });
  const time = useController({ control, name: 'time' });
  const { field: mealType } = useController({ control, name: 'mealType' });
  const { field: isForHealth } = useController({ control, name: 'isForHealth' });
  const writable = useMeals((state) => state.writable);
  const access = describeAccess(writable);

  function move(date: LocalDate, minute: number) {
    if (!isTypeChosen.value) mealType.onChange(typeAfterMove(mealType.value, minute));
    time.field.onChange(movedTo(time.field.value, date, minute, useClock.getState().calendar));
  }

  return (
    <>
      <Card>
        <Field
          label="Meal name"
          placeholder={shownName.fallback}
          value={shownName.text}
          onChangeText={name.field.onChange}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          error={name.fieldState.error?.message}
        />
        <Pills
          label="Meal type"
          options={TYPE_OPTIONS}
          selected={mealType.value}
          onSelect={(type) => {
            mealType.onChange(type);
            isTypeChosen.onChange(true);
          }}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="secondary" aria-hidden>
            Eaten
          </Text>
          <TimePicker
            label="Eaten"
            date={time.field.value.date}
            minute={time.field.value.minute}
            onChange={move}
          />
        </View>
        {time.fieldState.error && (
          <Text variant="secondary" tone="danger" role="alert">
            {time.fieldState.error.message}
          </Text>
        )}
        {children}
      </Card>
      <ListSection>
        <SwitchRow
          icon={Star}
          title="Add to favourites"
          description={isFavouriteTaken ? 'Replaces your favourite of this name.' : undefined}
          isOn={isFavourite.value}
          onChange={isFavourite.onChange}
        />
        <SwitchRow
          icon={Heart}
          title="Also save to Health"
          description={access}
          isOn={isForHealth.value}
          isDisabled={writable.length === 0 && !isForHealth.value}
          onChange={isForHealth.onChange}
        />
        {access && (
          <View className="px-4">
            <LinkButton label="Allow access in Settings" onPress={showAccess} />
          </View>
        )}
      </ListSection>
    </>
  );
}
