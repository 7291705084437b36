import { cn } from 'heroui-native/utils';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TOAST_PLACES, useToastPlace } from './toastPlace';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Undoable {
  message: string;
  /** What to say once there are several, such as "3 meals deleted". Changes that share this function add up. */
  describeSeveral: (count: number) => string;
  /** Says so itself where it fails. */
  undo: () => Promise<unknown>;
}

/** The changes that the toast on screen would undo, newest first. */
let undoables: Undoable[] = [];

export function showToast(message: string, action?: ToastAction): void {
  undoables = [];
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'plain', text1: message, props: { action }, visibilityTime: action ? 6000 : 3500 });
}

/** While the toast is up, more changes of the same kind join it, and Undo takes all of them back. */
export function showUndo(change: Undoable): void {
  const changes = [
    change,
    ...undoables.filter((earlier) => earlier.describeSeveral === change.describeSeveral),
  ];
  async function undoAll() {
    for (const { undo } of changes) await undo();
  }
  showToast(changes.length > 1 ? change.describeSeveral(changes.length) : change.message, {
    label: 'Undo',
    onPress: () => void undoAll(),
  });
  undoables = changes;
}

function ToastBody({
  text1,
  props: { action },
  hide,
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>) {
  const { classes } = TOAST_PLACES[useToastPlace()];
  if (!isVisible) return null;
  const act = () => {
    hide();
    action?.onPress();
  };
  return (
    <View
      className={cn(
        'min-h-12 flex-row items-center gap-2 self-stretch rounded-3xl bg-foreground px-4',
        classes,
      )}
    >
      <Text
        variant="secondary"
        maxFontSizeMultiplier={1.3}
        className="flex-1 py-1.5 font-medium text-background"
      >
        {text1}
      </Text>
      {action && (
        <Tappable onPress={act} className="items-center justify-center">
          <Text
            variant="secondary"
            maxFontSizeMultiplier={1.3}
            className="font-bold text-background underline"
          >
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const config = { plain: (params: ToastConfigParams<{ action?: ToastAction }>) => <ToastBody {...params} /> };

export function ToastHost() {
  const topOffset = useSafeAreaInsets().top + TOAST_PLACES[useToastPlace()].top;
  // Moved from outside, since the library keeps the offset with which a toast was shown.
  const toast = (
    <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0" style={{ top: topOffset }}>
      <Toast config={config} position="top" topOffset={0} onHide={() => (undoables = [])} />
    </View>
  );
  // On iPhone a sheet is its own layer, which would cover a toast in the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>
  ) : (
    toast
  );
}
