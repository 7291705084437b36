import { MAX_DECIMALS } from '@health-trends/core/fields';
import { parseAmount, type Food } from '@health-trends/core/foods';
import {
  countOf,
  figuresOf,
  hasWeight,
  stepped,
  withAmount,
  withDensity,
  withUnit,
  type ItemForm,
} from '@health-trends/core/meals';
import type { Units } from '@health-trends/core/model';
import { roundTo } from '@health-trends/core/numbers';
import { cn } from 'heroui-native/utils';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Figure } from '@/components/Columns';
import { NUMBER_PAD } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatFigure, formatUnit } from '@/format/meals';
import { useColor } from '@/theme/colors';
import { UnitChips } from './UnitChips';

const FIELD_NAMES: Record<string, string | undefined> = { g: 'Grams', oz: 'Ounces' };
const PLAIN_NUMBER = /^[-\d\s.,]*$/;

interface AmountRowProps {
  item: ItemForm;
  name: string;
  food: Food | null;
  units: Units;
  error?: string;
  onChange: (item: ItemForm) => void;
}

export function AmountRow({ item, name, food, units, error, onChange }: AmountRowProps) {
  const [isChoosingUnit, setChoosingUnit] = useState(false);
  /** Text such as "1 1/2 cups", dictated or pasted. It is shown for as long as the item is what it made it. */
  const [said, setSaid] = useState<{ text: string; item: ItemForm } | null>(null);
  const isTextLarge = useIsTextLarge();
  const placeholderColor = useColor('muted');
  const unitName = formatUnit(countOf(item), item.unit.name);
  const canChangeUnit = hasWeight(item.unit);

  function type(text: string) {
    const amount = PLAIN_NUMBER.test(text) || !canChangeUnit ? null : parseAmount(text, food, item.unit);
    if (!amount) return onChange(withAmount(item, text));
    const changed = withAmount(withUnit(item, amount.unit), String(roundTo(amount.count, MAX_DECIMALS)));
    setSaid({ text, item: changed });
    onChange(changed);
  }

  function finishTyping() {
    setSaid(null);
    onChange(withDensity(item));
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View
          className={cn(
            'flex-row items-center gap-1.5',
            isTextLarge ? 'basis-full' : 'max-w-56 grow basis-52',
          )}
        >
          <IconButton
            icon={Minus}
            label={`Less ${name}`}
            onPress={() => onChange(stepped(item, -1))}
            isRepeatable
          />
          <View
            className={cn(
              'flex-1 flex-row flex-wrap items-center justify-end rounded-xl border bg-fill outline-accent-ink web:focus-within:outline-2',
              error ? 'border-danger' : 'border-transparent',
            )}
          >
            <TextInput
              {...NUMBER_PAD}
              maxLength={24}
              placeholder={item.density ? undefined : 'Weight'}
              placeholderTextColor={placeholderColor}
              aria-label={`${FIELD_NAMES[item.unit.name] ?? 'Amount'} of ${name}`}
              value={said?.item === item ? said.text : item.amount}
              onChangeText={type}
              onBlur={finishTyping}
              maxFontSizeMultiplier={1.5}
              className="min-h-11 w-0 min-w-12 grow rounded-xl pl-3 font-semibold text-(length:--text-base) text-foreground web:outline-none"
            />
            <Tappable
              aria-label={`Unit of ${name}: ${unitName}`}
              aria-expanded={isChoosingUnit}
              disabled={!canChangeUnit}
              onPress={() => setChoosingUnit(!isChoosingUnit)}
              className={cn(
                'flex-row items-center justify-end gap-0.5 pr-2',
                isTextLarge ? 'max-w-full' : 'max-w-[62%]',
              )}
            >
              <Text
                variant="secondary"
                maxFontSizeMultiplier={1.5}
                numberOfLines={2}
                className="shrink text-right"
              >
                {unitName}
              </Text>
              {canChangeUnit && <Icon icon={ChevronsUpDown} color="muted" size={13} />}
            </Tappable>
          </View>
          <IconButton
            icon={Plus}
            label={`More ${name}`}
            onPress={() => onChange(stepped(item, 1))}
            isRepeatable
          />
        </View>
        <Figure figure={formatFigure(figuresOf(item).kcal)} unit="kcal" />
      </View>
      {isChoosingUnit && (
        <UnitChips
          food={food}
          name={name}
          units={units}
          selected={item.unit}
          onSelect={(unit) => {
            setChoosingUnit(false);
            onChange(withUnit(item, unit));
          }}
        />
      )}
      {error && (
        <Text variant="secondary" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </>
  );
}
