import { figuresOf, scaled, totalsOf } from '@health-trends/core/meals';
import Plus from 'lucide-react-native/icons/plus';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatDay } from '@/format/dates';
import { formatKcal } from '@/format/meals';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { ItemCard } from './ItemCard';
import { MealDetails } from './MealDetails';
import { MealSummary } from './MealSummary';
import type { ReviewStart } from './reviewStart';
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
  const { errors, isSubmitted, isSubmitting } = useFormState({ control: form.control });
  const { date } = useWatch({ control: form.control, name: 'time' });
  const today = useToday();
  const totals = totalsOf(items.map(figuresOf));
  const hasFieldErrors = Object.keys(errors).some((field) => field !== 'root');
  const problem = hasFieldErrors
    ? isSubmitted && 'Not saved yet. Check what is marked in red.'
    : errors.root?.message;

  const footer = (
    <>
      {problem && (
        <Text variant="secondary" tone="danger" role="alert" className="text-center">
          {problem}
        </Text>
      )}
      <Button label={`Save · ${formatKcal(totals.kcal)}`} isBusy={isSubmitting} onPress={meal.save} />
    </>
  );

  return (
    <Sheet title={start.saved ? 'Edit meal' : 'Review meal'} onClose={navigation.goBack} footer={footer}>
      <MealSummary
        start={start}
        totals={totals}
        otherDay={date === today ? null : formatDay(date, today)}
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
            setItems(items.filter((_, place) => place !== index));
          }}
        />
      ))}
      {items.length === 0 && (
        <Text variant="secondary" tone="danger" role="alert" className="text-center">
          {errors.items?.message ?? errors.items?.root?.message}
        </Text>
      )}
      <Button label="Add food" icon={Plus} variant="tertiary" onPress={() => onSearch(items.length)} />
      <MealDetails meal={meal} />
      <Button label={start.saved ? 'Delete meal' : 'Discard'} variant="danger-soft" onPress={meal.discard} />
    </Sheet>
  );
}
