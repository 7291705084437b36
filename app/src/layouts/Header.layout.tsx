import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { usePlaceToasts } from '@/components/toastPlace';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  /** A round button at the right. */
  children?: ReactNode;
}

export function Header({ title, onBack, children }: HeaderProps) {
  const { top } = useSafeAreaInsets();
  usePlaceToasts(onBack ? 'page' : 'tab');
  return (
    <View className="bg-background">
      <View className="rounded-b-3xl bg-surface shadow-surface" style={{ paddingTop: top }}>
        <View className={`flex-row items-center gap-3 py-3 pr-4 ${onBack ? 'pl-4' : 'pl-6'}`}>
          {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
          <Text variant={onBack ? 'title' : 'header'} role="heading" className="flex-1">
            {title}
          </Text>
          {children}
        </View>
      </View>
    </View>
  );
}
