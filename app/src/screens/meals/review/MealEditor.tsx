import { figuresOf, mealNameOf, scaled, totalsOf } from '@health-trends/core/meals';
import Plus from 'lucide-react-native/icons/plus';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { MEAL_TYPE_NAMES, formatMealTime } from '@/format/meals';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { ItemCard } from './ItemCard';
import { MealDetails } from './MealDetails';
import { MealSummary } from './MealSummary';
import type { ReviewStart } from './reviewStart';
import { SaveBar } from './SaveBar';
import type { MealFormState } from './useMealForm';

interface MealEditorProps {
  start: ReviewStart;
  meal: MealFormState;
  openItem: number | null;
  onOpenItem: (index: number | null) => void;
  onSearch: (index: number) => void;
}

export function MealEditor({ start, meal, openItem, onOpenItem, onSearch }: MealEditorProps) {
  const navigation = useRootNavigation();
  const { form, items, setItems } = meal;
  const { errors } = useFormState({ control: form.control });
  const [name, mealType, time] = useWatch({ control: form.control, name: ['name', 'mealType', 'time'] });
  const today = useToday();
  const totals = totalsOf(items.map(figuresOf));

  return (
    <Sheet
      title={start.saved ? 'Edit meal' : 'Review meal'}
      onClose={navigation.goBack}
      footer={<SaveBar meal={meal} kcal={totals.kcal} />}
    >
      <MealSummary
        start={start}
        totals={totals}
        name={name.trim() || mealNameOf(items)}
        when={`${MEAL_TYPE_NAMES[mealType]} · ${formatMealTime(time, today)}`}
        isToday={time.date === today}
        onScale={(factor) => setItems(items.map((item) => scaled(item, factor, start.units)))}
      />
      {items.map((item, index) => (
        <ItemCard
          key={index}
          item={item}
          units={start.units}
          errors={errors.items?.[index]}
          isOpen={openItem === index}
          onOpen={(isOpen) => onOpenItem(isOpen ? index : null)}
          onChange={(changed) => setItems(items.map((other, place) => (place === index ? changed : other)))}
          onSearch={() => onSearch(index)}
          onRemove={() => {
            onOpenItem(null);
            meal.removeItem(index);
          }}
        />
      ))}
      <Button label="Add food" icon={Plus} variant="tertiary" onPress={() => onSearch(items.length)} />
      <MealDetails meal={meal} />
      <Button label={start.saved ? 'Delete meal' : 'Discard'} variant="danger-soft" onPress={meal.discard} />
    </Sheet>
  );
}
