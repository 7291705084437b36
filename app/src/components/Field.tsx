import { cn } from 'heroui-native/utils';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColor } from '@/theme/colors';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The decimal pad has no return key. Naming one makes iOS add a Done bar above it. */
export const NUMBER_PAD = {
  inputMode: 'decimal',
  returnKeyType: 'done',
  selectTextOnFocus: true,
  maxLength: 12,
} as const satisfies TextInputProps;

interface FieldProps extends TextInputProps {
  label: string;
  /** Shown after the value, such as "kcal". */
  unit?: string;
  /** Makes the unit a button. */
  unitSwitch?: { label: string; onPress: () => void };
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, unit, unitSwitch, error, className, ...input }: FieldProps) {
  return (
    <View className={cn('gap-1', className)}>
      <Text variant="secondary" aria-hidden>
        {label}
      </Text>
      <View
        className={cn(
          'flex-row items-center rounded-xl border bg-fill outline-accent-ink web:focus-within:outline-2',
          error ? 'border-danger' : 'border-transparent',
        )}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={useColor('muted')}
          maxFontSizeMultiplier={2}
          // `text-base` would set a line height, which pushes typed text off centre on an iPhone.
          className="min-h-11 w-0 flex-1 px-3 py-2 font-normal text-(length:--text-base) text-foreground web:outline-none"
          {...input}
        />
        {unitSwitch && (
          <Tappable
            aria-label={unitSwitch.label}
            onPress={unitSwitch.onPress}
            className="flex-row items-center justify-end gap-0.5 pr-2"
          >
            <Text variant="secondary">{unit}</Text>
            <Icon icon={ChevronsUpDown} color="muted" size={13} />
          </Tappable>
        )}
        {unit && !unitSwitch && (
          <Text variant="secondary" className="pr-3">
            {unit}
          </Text>
        )}
      </View>
      {error && (
        <Text variant="secondary" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}
