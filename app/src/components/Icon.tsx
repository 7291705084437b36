import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { TONES, useColor, type ColorName, type Tone } from '@/theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth = 2,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={useColor(color)} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconDisc({ icon, tone = 'accent', isLarge = false }: IconDiscProps) {
  return (
    <View
      className={cn(
        'items-center justify-center rounded-full',
        isLarge ? 'size-14' : 'size-9',
        TONES[tone].ground,
      )}
    >
      <Icon icon={icon} color={TONES[tone].ink} size={isLarge ? 26 : 18} />
    </View>
  );
}
