import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useColor, type ColorName } from '@/theme/colors';
import { ignoreSecondTap } from './doubleTap/ignoreSecondTap';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: { ink: 'accent-foreground', text: 'text-accent-foreground' },
  tertiary: { ink: 'foreground', text: 'text-foreground' },
  'danger-soft': { ink: 'danger-ink', text: 'text-danger-ink' },
} as const satisfies Record<string, { ink: ColorName; text: string }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** For VoiceOver, where the label alone would be ambiguous. */
  spokenLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, spokenLabel, isDisabled, isBusy, className } = props;
  const { ink, text } = LOOKS[variant];
  const spinnerColor = useColor(ink);
  return (
    <HeroButton
      variant={variant}
      isDisabled={isDisabled || isBusy}
      aria-label={spokenLabel ?? label}
      onPress={ignoreSecondTap(onPress)}
      className={cn('h-auto min-h-12 py-2', className)}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text variant="strong" className={cn('shrink text-center', text)}>
        {label}
      </Text>
    </HeroButton>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Without the round ground, for use inside a card. */
  isPlain?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({ icon, label, isPlain = false, ...press }: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      {...press}
      className={cn('size-11 items-center justify-center rounded-full', !isPlain && 'bg-default')}
    >
      <Icon icon={icon} color={isPlain ? 'muted' : 'foreground'} size={isPlain ? 20 : 22} />
    </Tappable>
  );
}

/** A quiet action inside a card or a notice. */
export function LinkButton({
  label,
  onPress,
  spokenLabel,
}: Pick<ButtonProps, 'label' | 'onPress' | 'spokenLabel'>) {
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      className="max-w-full justify-center self-start"
    >
      <Text variant="secondary" tone="accent" className="font-medium">
        {label}
      </Text>
    </Tappable>
  );
}
