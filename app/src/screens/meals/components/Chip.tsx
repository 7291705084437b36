import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

interface ChipProps {
  label: string;
  spokenLabel?: string;
  icon?: LucideIcon;
  isAccented?: boolean;
  onPress: () => void;
}

/** A small pill inside a full-sized touch target. */
export function Chip({ label, spokenLabel, icon, isAccented = false, onPress }: ChipProps) {
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      onPress={() => onPress()}
      className="max-w-full justify-center py-1"
    >
      <View
        className={cn(
          'flex-row items-center gap-1.5 rounded-3xl px-3 py-2',
          isAccented ? 'bg-accent/10' : 'bg-fill',
        )}
      >
        {icon && <Icon icon={icon} color={isAccented ? 'accent-ink' : 'muted'} size={14} />}
        <Text
          variant="secondary"
          className={cn('shrink font-medium', isAccented ? 'text-accent-ink' : 'text-foreground')}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** One line of chips that scrolls sideways, from edge to edge of its card. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
