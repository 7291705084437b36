import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask } from './prompt/ask';

/**
 * Asks before a form with changes is left. On iPhone this also holds its sheet against a swipe down.
 * Returns what closes it without the question, once however often it is called.
 * `onEnd` hears of it when the changes are done with, either way.
 */
export function useFormExit(isDirty: boolean, message?: string, onEnd?: () => void): () => void {
  const navigation = useNavigation();
  const isFinished = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      isFinished.current ||
      (await ask({
        title: 'Discard your changes?',
        message,
        choices: [{ label: 'Discard changes', isDestructive: true }],
        cancelLabel: 'Keep editing',
      }));
    if (!mayLeave) return;
    onEnd?.();
    navigation.dispatch(data.action);
  });

  return () => {
    if (isFinished.current) return;
    isFinished.current = true;
    onEnd?.();
    if (navigation.isFocused()) navigation.goBack();
  };
}
