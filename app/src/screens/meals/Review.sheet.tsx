import { itemFormOf } from '@health-trends/core/meals';
import type { FoodItem } from '@health-trends/core/model';
import { useState } from 'react';
import type { ScreenProps } from '@/routes';
import { FoodPicker } from './review/FoodPicker';
import { MealEditor } from './review/MealEditor';
import { reviewStart } from './review/reviewStart';
import { useMealForm } from './review/useMealForm';

/** The search is a step of this sheet, so the form outlives it and no second sheet opens. */
export function ReviewSheet({ navigation, route }: ScreenProps<'Review'>) {
  const [start] = useState(() => reviewStart(route.params));
  const meal = useMealForm(start);
  const { items, setItems } = meal;
  /** The place that the searched food will take: an item's, or one past the last. */
  const [searchingFor, setSearchingFor] = useState(items.length === 0 ? 0 : null);
  const [openItem, setOpenItem] = useState<number | null>(null);
  const [hasShownForm, setHasShownForm] = useState(items.length > 0);

  if (searchingFor === null) {
    return (
      <MealEditor
        start={start}
        meal={meal}
        openItem={openItem}
        onOpenItem={setOpenItem}
        onSearch={setSearchingFor}
      />
    );
  }

  const take = (food: FoodItem, needsFigures: boolean) => {
    setItems([
      ...items.slice(0, searchingFor),
      itemFormOf(food, start.units),
      ...items.slice(searchingFor + 1),
    ]);
    setOpenItem(needsFigures ? searchingFor : null);
    setSearchingFor(null);
    setHasShownForm(true);
  };
  return (
    <FoodPicker
      units={start.units}
      replacing={items[searchingFor]}
      isWholeMeal={!hasShownForm && !start.draft}
      onPick={take}
      onClose={hasShownForm ? () => setSearchingFor(null) : navigation.goBack}
    />
  );
}
