import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { usePlaceToasts } from '@/components/toastPlace';
import { FooterHeight, Page } from './Page.layout';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** The main action. It stays in view, also above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a virtualised list. */
  hasOwnScroll?: boolean;
}

/** The body of a screen that is presented as a modal. */
export function Sheet({ title, onClose, children, footer, hasOwnScroll = false }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  usePlaceToasts('sheet');
  return (
    <View className="flex-1 bg-background">
      <View className="mt-2 h-1 w-9 self-center rounded-full bg-separator" />
      <View className="flex-row items-center gap-3 py-2 pl-5 pr-4">
        <Text variant="title" role="heading" className="flex-1">
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      <FooterHeight value={footer ? footerHeight : 0}>
        {hasOwnScroll ? children : <Page hasFields>{children}</Page>}
      </FooterHeight>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            className="gap-2 rounded-t-3xl bg-surface p-4 shadow-surface"
            style={{ paddingBottom: bottom + 16 }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottom)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
