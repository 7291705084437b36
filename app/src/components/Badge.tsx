import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <View
      className={cn('max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1', TONES[tone].ground)}
    >
      {icon && <Icon icon={icon} color={TONES[tone].ink} size={13} strokeWidth={2.5} />}
      <Text variant="caption" tone={tone} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
