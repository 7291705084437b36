import {
  asShown,
  itemFormsOf,
  perNutrient,
  recipeFormSchema,
  servingsIn,
  weightText,
  type FavouriteMeal,
  type Recipe,
  type RecipeForm,
} from '@health-trends/core/meals';
import { MAX_NAME_LENGTH } from '@health-trends/core/model';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Columns';
import { NUMBER_PAD } from '@/components/Field';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatFigure } from '@/format/meals';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';
import { useUsersCatalogue } from '@/stores/ownFoods.store';
import { MacroBars } from '../components/MacroBars';
import { ItemList } from '../items/ItemList';
import { ItemsFooter, submitItems } from '../items/ItemsFooter';
import { createItemsStore, useTotals, type ItemsStore } from '../items/itemsStore';
import { WithFoodSearch } from '../items/WithFoodSearch';
import { FormField, weightInput } from './FormField';
import { useOwnFoodActions, type EditorProps } from './useOwnFoodActions';

function Totals({ store, servings }: { store: ItemsStore; servings?: number }) {
  const whole = useTotals(store);
  const shown = perNutrient((nutrient) => asShown(nutrient, whole[nutrient] / (servings ?? 1)));
  return (
    <>
      <Figure
        variant="statistic"
        figure={formatFigure(shown.kcal)}
        unit={servings ? 'kcal a serving' : 'kcal in all'}
      />
      <MacroBars nutrition={shown} />
    </>
  );
}

/** A favourite meal is a recipe without servings or a cooked weight. */
export function RecipeEditor({ own, name, units, takenNames }: EditorProps<Recipe | FavouriteMeal>) {
  const navigation = useRootNavigation();
  const foods = useUsersCatalogue();
  const isRecipe = own?.kind !== 'meal';
  const recipe = own?.kind === 'recipe' ? own : undefined;
  const defaultValues: RecipeForm = {
    name,
    servings: String(recipe?.servings ?? ''),
    cookedWeight: weightText(recipe?.cookedGrams, units),
  };
  const { control, formState, handleSubmit, trigger } = useForm({
    defaultValues,
    resolver: zodResolver(recipeFormSchema(units, takenNames, isRecipe)),
  });
  const [firstItems] = useState(() => itemFormsOf(own?.items ?? [], units));
  const [store] = useState(() => createItemsStore({ units, items: firstItems, search: own ? null : {} }));
  const haveItemsChanged = useStore(store, (state) => state.items !== firstItems);
  const { failure, save, remove } = useOwnFoodActions(own, formState.isDirty || haveItemsChanged);
  const servings = servingsIn(useWatch({ control, name: 'servings' }));
  const half = useIsTextLarge() ? 'basis-full' : 'grow basis-2/5';
  const noun = isRecipe ? 'recipe' : 'favourite';

  function submit() {
    const items = submitItems(store);
    void handleSubmit(
      (values) =>
        items &&
        save(isRecipe ? { ...values, kind: 'recipe', items } : { name: values.name, kind: 'meal', items }),
    )();
  }

  const footer = (
    <>
      <ItemsFooter
        store={store}
        toMend={Object.keys(formState.errors).length > 0 ? 'Check the fields at the top.' : undefined}
        failure={failure}
      />
      <Button label={`Save ${noun}`} isBusy={formState.isSubmitting} onPress={submit} />
    </>
  );

  return (
    <WithFoodSearch
      store={store}
      foods={foods}
      purposes={{ first: 'ingredient', later: 'ingredient' }}
      onClose={navigation.goBack}
    >
      <Sheet title={`${own ? 'Edit' : 'New'} ${noun}`} onClose={navigation.goBack} footer={footer}>
        <Card>
          <FormField control={control} name="name" label="Name" maxLength={MAX_NAME_LENGTH} />
          {isRecipe && (
            <>
              <View className="flex-row flex-wrap gap-3">
                <FormField
                  {...NUMBER_PAD}
                  control={control}
                  name="servings"
                  label="Servings"
                  className={half}
                />
                <FormField
                  {...weightInput(units)}
                  control={control}
                  name="cookedWeight"
                  label="Cooked weight"
                  onBlur={() => formState.isSubmitted && void trigger()}
                  className={half}
                />
              </View>
              <Text variant="caption">
                Give either or both. With the weight of the finished dish, you can log it by weight too.
              </Text>
            </>
          )}
          <Totals store={store} servings={servings} />
        </Card>
        <ItemList
          store={store}
          catalogue={foods.catalogue}
          addLabel={isRecipe ? 'Add ingredients' : 'Add food'}
          canKeep={false}
        />
        {own && <Button label={`Delete ${noun}`} variant="danger-soft" onPress={remove} />}
      </Sheet>
    </WithFoodSearch>
  );
}
