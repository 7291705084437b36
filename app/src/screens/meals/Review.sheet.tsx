import { itemFormOf } from '@health-trends/core/meals';
import type { FoodItem } from '@health-trends/core/model';
import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/routes';
import { FoodPicker } from './review/FoodPicker';
import { MealEditor } from './review/MealEditor';
import { reviewStart } from './review/reviewStart';
import { useMealForm } from './review/useMealForm';

/** The search lies over the form, which keeps its values and its place, and no second sheet opens. */
export function ReviewSheet({ navigation, route }: ScreenProps<'Review'>) {
  const [start] = useState(() => reviewStart(route.params));
  const meal = useMealForm(start);
  const { items, setItems } = meal;
  /** The place that the searched food will take: an item's, or one past the last. */
  const [searchingFor, setSearchingFor] = useState(items.length === 0 ? 0 : null);
  const [openItem, setOpenItem] = useState<number | null>(null);
  const [hasShownForm, setHasShownForm] = useState(items.length > 0);
  const isSearching = searchingFor !== null;

  function take(place: number, food: FoodItem, needsFigures: boolean) {
    setItems([...items.slice(0, place), itemFormOf(food, start.units), ...items.slice(place + 1)]);
    setOpenItem(needsFigures ? place : null);
    setSearchingFor(null);
    setHasShownForm(true);
  }

  return (
    <View className="flex-1">
      {hasShownForm && (
        <View aria-hidden={isSearching} className={isSearching ? 'flex-1 web:invisible' : 'flex-1'}>
          <MealEditor
            start={start}
            meal={meal}
            openItem={openItem}
            onOpenItem={setOpenItem}
            onSearch={setSearchingFor}
          />
        </View>
      )}
      {isSearching && (
        <View className="absolute inset-0">
          <FoodPicker
            units={start.units}
            replacing={items[searchingFor]}
            isWholeMeal={!hasShownForm && !start.draft}
            onPick={(food, needsFigures) => take(searchingFor, food, needsFigures)}
            onClose={hasShownForm ? () => setSearchingFor(null) : navigation.goBack}
          />
        </View>
      )}
    </View>
  );
}
