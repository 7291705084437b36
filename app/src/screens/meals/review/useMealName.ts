import { followedName, mealNameOf } from '@health-trends/core/meals';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useFoodNames } from '../items/itemsStore';
import type { MealFormState } from './useMealForm';

/** What the name's field holds, and what the meal is called where that is nothing. */
export function useMealName({ form, store, named }: MealFormState) {
  const typed = useWatch({ control: form.control, name: 'name' });
  const foods = useFoodNames(store);
  return useMemo(
    () => ({ text: typed ?? (named.name && followedName(named, foods)), fallback: mealNameOf(foods) }),
    [typed, named, foods],
  );
}
