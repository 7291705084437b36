import { Switch } from 'heroui-native/switch';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/colors';
import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

interface ListSectionProps {
  heading?: string;
  footnote?: string;
  children: ReactNode;
}

export function ListSection({ heading, footnote, children }: ListSectionProps) {
  return (
    <View className="gap-2">
      {heading && (
        <Text variant="secondary" role="heading" className="px-2 font-medium">
          {heading}
        </Text>
      )}
      <Card className="gap-0 p-0">
        {Children.toArray(children).flatMap((row, index) =>
          index > 0 ? [<Divider key={index} />, row] : [row],
        )}
      </Card>
      {footnote && (
        <Text variant="caption" className="px-2">
          {footnote}
        </Text>
      )}
    </View>
  );
}

interface RowContent {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

const ROW = 'flex-row items-center gap-3 p-4';

function RowLabel({ title, description, icon, tone }: RowContent) {
  const isTextLarge = useIsTextLarge();
  return (
    <>
      {icon && !isTextLarge && <Icon icon={icon} color={tone ? TONES[tone].ink : 'foreground'} />}
      <View className="flex-1">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {description && <Text variant="secondary">{description}</Text>}
      </View>
    </>
  );
}

interface ListRowProps extends RowContent {
  onPress?: () => void;
  /** A lock stands in place of the chevron. */
  isLocked?: boolean;
  /** Shown at the right, before the chevron of a row that can be tapped. */
  children?: ReactNode;
}

export function ListRow({ onPress, isLocked = false, children, ...content }: ListRowProps) {
  const body = (
    <>
      <RowLabel {...content} />
      {children}
    </>
  );
  if (!onPress) return <View className={ROW}>{body}</View>;
  return (
    <Tappable accessibilityHint={isLocked ? 'Needs Pro' : undefined} onPress={onPress} className={ROW}>
      {body}
      {isLocked ? (
        <Icon icon={Lock} color="accent-ink" size={18} />
      ) : (
        <Icon icon={ChevronRight} color="muted" />
      )}
    </Tappable>
  );
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, since the switch alone is too small for a thumb. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps) {
  return (
    <Tappable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={ROW}
    >
      <RowLabel {...content} />
      <View aria-hidden pointerEvents="none">
        <Switch
          role="presentation"
          aria-checked={undefined}
          tabIndex={-1}
          isSelected={isOn}
          isDisabled={isDisabled}
        >
          {/* A browser ignores the library's animated offset. */}
          <Switch.Thumb className={isOn ? 'web:left-4.5!' : 'web:left-0.5!'} />
        </Switch>
      </View>
    </Tappable>
  );
}
