import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <IconDisc icon={icon} isLarge />
      <Text variant="cardTitle" role="heading" className="mt-1 text-center">
        {title}
      </Text>
      <Text variant="secondary" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-2 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
