import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const IOS_CORNERS = { borderCurve: 'continuous' } as const;

/** HeroUI's surface as one view. Its own component looks the theme up again on every render. */
export function Card({ className, ...props }: Omit<ViewProps, 'style'>) {
  return (
    <View
      className={cn('gap-3 overflow-hidden rounded-3xl bg-surface p-4 shadow-surface', className)}
      style={IOS_CORNERS}
      {...props}
    />
  );
}

interface CardHeadingProps {
  title: string;
  caption?: string;
  /** Marks a card that opens another screen. */
  hasChevron?: boolean;
  /** A badge or a button at the right. */
  children?: ReactNode;
}

export function CardHeading({ title, caption, hasChevron = false, children }: CardHeadingProps) {
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
        {caption && <Text variant="secondary">{caption}</Text>}
      </View>
      {children}
      {hasChevron && (
        <View className="pt-1">
          <Icon icon={ChevronRight} color="muted" />
        </View>
      )}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
