import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/colors';
import { Announcement } from './Announcement';
import { IconButton, LinkButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Notice({ title, message, tone = 'accent', icon = Info, action, onDismiss }: NoticeProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={cn('flex-row gap-3 rounded-2xl p-3.5', TONES[tone].ground)}
    >
      {tone === 'danger' && <Announcement message={[title, message].join('. ')} />}
      {!isTextLarge && <Icon icon={icon} color={TONES[tone].ink} />}
      <View className="flex-1 gap-0.5">
        <Text variant="secondary" className="font-semibold text-foreground">
          {title}
        </Text>
        {message && <Text variant="secondary">{message}</Text>}
        {action && (
          <View className="-mb-3 -mt-1.5">
            <LinkButton {...action} />
          </View>
        )}
      </View>
      {onDismiss && (
        <View className="-m-3 ml-0">
          <IconButton icon={X} label={`Dismiss: ${title}`} onPress={onDismiss} isPlain />
        </View>
      )}
    </View>
  );
}
