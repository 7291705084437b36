import { MACROS, figuresOf, swapped, type ItemForm } from '@health-trends/core/meals';
import { NUTRIENTS, type Units } from '@health-trends/core/model';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Columns';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatFigure, formatKcal } from '@/format/meals';
import { Chip, ChipRow } from '../components/Chip';
import { AmountStepper } from './AmountStepper';
import { ItemFields, type ItemErrors } from './ItemFields';

interface ItemCardProps {
  item: ItemForm;
  units: Units;
  errors?: ItemErrors;
  isOpen: boolean;
  onOpen: (isOpen: boolean) => void;
  onChange: (item: ItemForm) => void;
  onSearch: () => void;
  onRemove: () => void;
}

export function ItemCard({
  item,
  units,
  errors,
  isOpen,
  onOpen,
  onChange,
  onSearch,
  onRemove,
}: ItemCardProps) {
  const { kcal, ...figures } = figuresOf(item);
  const name = item.name || 'New food';
  const macros = MACROS.map((macro) => `${formatFigure(figures[macro])}\u00a0g\u00a0${macro}`).join(' · ');
  const showsFields = isOpen || !!errors?.name || NUTRIENTS.some((nutrient) => errors?.[nutrient]);
  return (
    <Card className="gap-2 py-3">
      <View className="-mr-3 flex-row flex-wrap items-start justify-end">
        <Tappable
          aria-label={`${name}, ${formatKcal(kcal)}, ${macros}`}
          accessibilityHint="Edits its name and figures"
          aria-expanded={showsFields}
          onPress={() => onOpen(!isOpen)}
          className={useIsTextLarge() ? 'basis-full pr-3' : 'flex-1'}
        >
          <View className="flex-row items-center gap-1">
            <Text variant="strong" className="min-w-0 shrink font-semibold">
              {name}
            </Text>
            <Icon icon={showsFields ? ChevronUp : ChevronDown} color="muted" size={16} />
          </View>
          <Text variant="caption">{macros}</Text>
        </Tappable>
        <IconButton icon={Search} label={`Change ${name} by search`} onPress={onSearch} isPlain />
        <IconButton icon={X} label={`Remove ${name}`} onPress={onRemove} isPlain />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AmountStepper
          item={item}
          name={name}
          units={units}
          hasError={!!errors?.amount}
          onChange={onChange}
        />
        <Figure figure={formatFigure(kcal)} unit="kcal" />
      </View>
      {errors?.amount && (
        <Text variant="secondary" tone="danger" role="alert">
          {errors.amount.message}
        </Text>
      )}
      {showsFields && (
        <ItemFields
          item={item}
          units={units}
          errors={errors}
          onChange={(changed) => {
            // Fields that an error opened must not close under the keyboard when it is mended.
            onOpen(true);
            onChange(changed);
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
              onPress={() => onChange(swapped(item, index))}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
