import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ToastAction {
  label: string;
  onPress: () => void;
}

const ABOVE_TAB_BAR = 96;

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'plain', text1: message, props: { action }, visibilityTime: action ? 6000 : 3500 });
}

export const hideToast = (): void => Toast.hide();

function ToastBody({
  text1,
  props: { action },
  hide,
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>) {
  if (!isVisible) return null;
  const act = () => {
    hide();
    action?.onPress();
  };
  return (
    <View className="mx-4 min-h-12 flex-row items-center gap-3 self-stretch rounded-3xl bg-foreground px-5">
      <Text variant="secondary" className="flex-1 py-3 font-medium text-background">
        {text1}
      </Text>
      {action && (
        <Tappable onPress={act} className="items-center justify-center">
          <Text variant="secondary" className="font-bold text-background underline">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const config = { plain: (params: ToastConfigParams<{ action?: ToastAction }>) => <ToastBody {...params} /> };

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const toast = <Toast config={config} position="bottom" bottomOffset={bottom + ABOVE_TAB_BAR} />;
  // On iPhone a sheet is its own layer, which would cover a toast in the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>
  ) : (
    toast
  );
}
