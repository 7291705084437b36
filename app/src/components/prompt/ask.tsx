import { Alert } from 'react-native';
import type { Prompt } from './prompt.types';

/** Resolves to the chosen label, or to null when the user cancels. */
export function ask<const Choice extends string>(prompt: Prompt<Choice>): Promise<Choice | null> {
  return new Promise((resolve) => {
    Alert.alert(prompt.title, prompt.message, [
      ...prompt.choices.map(({ label, isDestructive }) => ({
        text: label,
        style: isDestructive ? ('destructive' as const) : ('default' as const),
        onPress: () => resolve(label),
      })),
      { text: prompt.cancelLabel ?? 'Cancel', style: 'cancel', onPress: () => resolve(null) },
    ]);
  });
}

/** The system draws its own alerts. */
export const PromptHost = () => null;
