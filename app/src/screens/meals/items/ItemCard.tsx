import { withoutState, type Catalogue, type Food } from '@health-trends/core/foods';
import {
  MACROS,
  figuresOf,
  gramsOf,
  isWeightUnit,
  savingErrors,
  swapped,
  typingErrors,
  type ItemForm,
} from '@health-trends/core/meals';
import { NUTRIENTS } from '@health-trends/core/model';
import { cn } from 'heroui-native/utils';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatFigure, formatKcal, formatWeight } from '@/format/meals';
import { Chip, ChipRow } from '../components/Chip';
import { AmountRow } from './AmountRow';
import { Ingredients } from './Ingredients';
import { ItemFields } from './ItemFields';
import type { ItemListProps } from './ItemList';
import { changeItem, removeItem } from './itemsStore';

/** An item without an ID borrows only the units of the food that has its name. */
const useFoodOf = ({ foodId, name }: ItemForm, catalogue: Catalogue | null): Food | null =>
  useMemo(
    () => (foodId ? catalogue?.byId(foodId) : catalogue?.match(withoutState(name))) ?? null,
    [catalogue, foodId, name],
  );

export function ItemCard({
  item,
  store,
  catalogue,
  canKeep,
  className,
}: ItemListProps & { item: ItemForm; className?: string }) {
  const isOpen = useStore(store, (state) => state.openKey === item.key);
  const wasSubmitted = useStore(store, (state) => state.wasSubmitted);
  const { units } = store.getState();
  const food = useFoodOf(item, catalogue);
  const errors = wasSubmitted ? savingErrors(item) : typingErrors(item);
  const { kcal, ...figures } = figuresOf(item);
  const name = item.name || 'New food';
  const grams = gramsOf(item);
  const facts = [
    ...(grams > 0 && !isWeightUnit(item.unit) ? [formatWeight(grams, units)] : []),
    ...MACROS.map((macro) => `${formatFigure(figures[macro])}\u00a0g\u00a0${macro}`),
  ].join(' · ');
  const showsFields = isOpen || !!errors.name || NUTRIENTS.some((nutrient) => errors[nutrient]);
  const change = (changed: ItemForm) => changed !== item && changeItem(store, changed);

  return (
    <Card className={cn('gap-2 py-3', className)}>
      <View className="-mr-3 flex-row flex-wrap items-start justify-end">
        <Tappable
          aria-label={`${name}, ${formatKcal(kcal)}, ${facts}`}
          accessibilityHint="Edits its name and figures"
          aria-expanded={showsFields}
          onPress={() => store.setState({ openKey: isOpen ? null : item.key })}
          className={useIsTextLarge() ? 'basis-full pr-3' : 'flex-1'}
        >
          <View className="flex-row items-center gap-1">
            <Text variant="strong" className="min-w-0 shrink font-semibold">
              {name}
            </Text>
            <Icon icon={showsFields ? ChevronUp : ChevronDown} color="muted" size={16} />
          </View>
          <Text variant="caption">{facts}</Text>
        </Tappable>
        <IconButton
          icon={Search}
          label={`Change ${name} by search`}
          onPress={() => store.setState({ search: { replacing: item } })}
          isPlain
        />
        <IconButton icon={X} label={`Remove ${name}`} onPress={() => removeItem(store, item)} isPlain />
      </View>
      <AmountRow item={item} name={name} food={food} units={units} error={errors.amount} onChange={change} />
      {item.foodId && food && <Ingredients food={food} grams={grams} units={units} />}
      {showsFields && (
        <ItemFields
          item={item}
          food={item.foodId ? food : null}
          errors={errors}
          canKeep={canKeep}
          onChange={(changed) => {
            // Fields that an error opened must not close under the keyboard when it is mended.
            if (!isOpen) store.setState({ openKey: item.key });
            change(changed);
          }}
        />
      )}
      {item.alternatives.length > 0 && (
        <ChipRow>
          {item.alternatives.map((other, index) => (
            <Chip
              key={index}
              icon={ArrowLeftRight}
              label={other.name}
              spokenLabel={`Swap ${name} for ${other.name}`}
              onPress={() => change(swapped(item, index))}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
