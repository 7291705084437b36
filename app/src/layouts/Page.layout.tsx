import { createContext, use, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PageProps {
  children: ReactNode;
  /** Keeps the focused field above the keyboard. */
  hasFields?: boolean;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
}

const FIELD_MARGIN = 16;

/** The height of what rides on the keyboard, and would cover a field. */
export const FooterHeight = createContext(0);

const FieldScroller = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={use(FooterHeight) + FIELD_MARGIN} {...props} />
);

/** A scrolling column of cards. */
export function Page({ children, hasFields = false, refresh }: PageProps) {
  const Scroller = hasFields ? FieldScroller : ScrollView;
  const { bottom } = useSafeAreaInsets();
  return (
    <Scroller
      style={{ flex: 1 }}
      // So that a keyboard can scroll a page that has no controls.
      tabIndex={0}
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
    </Scroller>
  );
}
