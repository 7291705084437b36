import { useState } from 'react';
import type { ScreenProps } from '@/routes';
import { useOwnFoods } from '@/stores/ownFoods.store';
import { useSettings } from '@/stores/settings.store';
import { LabelEditor } from './ownFoods/LabelEditor';
import { RecipeEditor } from './ownFoods/RecipeEditor';

export function OwnFoodSheet({ route: { params } }: ScreenProps<'OwnFood'>) {
  const [{ ownFoods }] = useState(useOwnFoods.getState);
  const own = ownFoods.find(({ id }) => id === params.id);
  const shared = {
    name: own?.name ?? params.name ?? '',
    units: useSettings((settings) => settings.units),
    takenNames: ownFoods.filter(({ name }) => name !== own?.name).map(({ name }) => name),
  };
  if (own?.kind === 'food') return <LabelEditor {...shared} own={own} />;
  return params.kind === 'food' ? <LabelEditor {...shared} /> : <RecipeEditor {...shared} own={own} />;
}
