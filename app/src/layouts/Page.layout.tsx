import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PageProps {
  children: ReactNode;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
}

const ABOVE_KEYBOARD = 96;

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function Page({ children, refresh }: PageProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      style={{ flex: 1 }}
      // So that a keyboard can scroll a page that has no controls.
      tabIndex={0}
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      showsVerticalScrollIndicator={false}
      refreshControl={
        refresh && <RefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.onRefresh} />
      }
    >
      <View className="gap-4 p-4" style={{ paddingBottom: Math.max(bottom, 32) }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
