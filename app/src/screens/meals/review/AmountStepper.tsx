import {
  WEIGHT_RULES,
  steppedAmount,
  withAmount,
  withDensities,
  type ItemForm,
} from '@health-trends/core/meals';
import type { Units } from '@health-trends/core/model';
import { cn } from 'heroui-native/utils';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { NUMBER_PAD } from './ItemFields';

interface AmountStepperProps {
  item: ItemForm;
  name: string;
  units: Units;
  hasError: boolean;
  onChange: (item: ItemForm) => void;
}

export function AmountStepper({ item, name, units, hasError, onChange }: AmountStepperProps) {
  const step = (direction: 1 | -1) =>
    onChange(withAmount(withDensities(item), String(steppedAmount(item.grams, direction, units)), units));
  return (
    <View
      className={cn(
        'flex-row items-center gap-1.5',
        useIsTextLarge() ? 'basis-full' : 'max-w-56 grow basis-44',
      )}
    >
      <IconButton icon={Minus} label={`Less ${name}`} onPress={() => step(-1)} />
      <View
        className={cn(
          'flex-1 flex-row items-center rounded-xl border bg-fill outline-accent-ink web:focus-within:outline-2',
          hasError ? 'border-danger' : 'border-transparent',
        )}
      >
        <TextInput
          {...NUMBER_PAD}
          aria-label={`${units === 'metric' ? 'Grams' : 'Ounces'} of ${name}`}
          value={item.amount}
          onFocus={() => onChange(withDensities(item))}
          onChangeText={(amount) => onChange(withAmount(item, amount, units))}
          maxFontSizeMultiplier={1.5}
          className="min-h-11 w-0 flex-1 rounded-xl pl-3 font-semibold text-(length:--text-base) text-foreground web:outline-none"
        />
        <Text variant="secondary" aria-hidden maxFontSizeMultiplier={1.5} className="pr-3">
          {WEIGHT_RULES[units].unit}
        </Text>
      </View>
      <IconButton icon={Plus} label={`More ${name}`} onPress={() => step(1)} />
    </View>
  );
}
