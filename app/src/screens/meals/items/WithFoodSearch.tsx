import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { UsersCatalogue } from '@/stores/ownFoods.store';
import { FoodPicker, type SearchPurpose } from '../search/FoodPicker';
import { takePicked, type ItemsStore } from './itemsStore';

interface WithFoodSearchProps {
  store: ItemsStore;
  foods: UsersCatalogue;
  /** What the search is for until the form has been seen, and from then on. */
  purposes: { first: SearchPurpose; later: SearchPurpose };
  /** Closes the search that the form opened with. */
  onClose: () => void;
  children: ReactNode;
}

/** The search lies over the form, which keeps its values and its place, and no second sheet opens. */
export function WithFoodSearch({ store, foods, purposes, onClose, children }: WithFoodSearchProps) {
  const search = useStore(store, (state) => state.search);
  const [hasShownForm, setHasShownForm] = useState(!search);
  if (!search && !hasShownForm) setHasShownForm(true);
  return (
    <View className="flex-1">
      {hasShownForm && (
        <View aria-hidden={!!search} className={search ? 'flex-1 web:invisible' : 'flex-1'}>
          {children}
        </View>
      )}
      {search && (
        <View className="absolute inset-0">
          <FoodPicker
            foods={foods}
            units={store.getState().units}
            search={search}
            purpose={hasShownForm ? purposes.later : purposes.first}
            onPick={(picked) => takePicked(store, picked)}
            onClose={hasShownForm ? () => store.setState({ search: null }) : onClose}
          />
        </View>
      )}
    </View>
  );
}
