import { cn } from 'heroui-native/utils';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface PillsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; isLocked?: boolean }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

/** One choice among a few. */
export function Pills<Value extends string | number>({
  label,
  options,
  selected,
  onSelect,
}: PillsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-3xl bg-default p-0.5">
      {options.map((option) => {
        const isSelected = option.value === selected;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.isLocked ? `${option.label}, needs Pro` : option.label}
            onPress={() => onSelect(option.value)}
            className={cn(
              'grow flex-row items-center justify-center gap-1.5 rounded-3xl px-2',
              isSelected && 'bg-segment',
            )}
          >
            <Text variant="secondary" className={cn('font-medium', isSelected && 'text-foreground')}>
              {option.label}
            </Text>
            {option.isLocked && <Icon icon={Lock} color="muted" size={13} strokeWidth={2.5} />}
          </Tappable>
        );
      })}
    </View>
  );
}
