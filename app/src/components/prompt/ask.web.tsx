import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import type { Prompt } from './prompt.types';

interface OpenPrompt extends Prompt<string> {
  answer: (index: number) => void;
}

const useOpenPrompt = create<{ prompt: OpenPrompt | null }>(() => ({ prompt: null }));
const CANCELLED = -1;

export function ask<const Choice extends string>(prompt: Prompt<Choice>): Promise<Choice | null> {
  useOpenPrompt.getState().prompt?.answer(CANCELLED);
  return new Promise((resolve) => {
    const answer = (index: number) => {
      useOpenPrompt.setState({ prompt: null });
      resolve(prompt.choices[index]?.label ?? null);
    };
    useOpenPrompt.setState({ prompt: { ...prompt, answer } });
  });
}

/** Stands in for the system alert, which does nothing in a browser. */
export function PromptHost() {
  const { prompt } = useOpenPrompt();
  if (!prompt) return null;
  return (
    <View className="absolute inset-0 justify-center bg-black/60 p-6">
      <Card
        role="alertdialog"
        aria-modal
        aria-label={prompt.title}
        className="max-h-full overflow-y-auto p-5"
      >
        <Text variant="cardTitle">{prompt.title}</Text>
        {prompt.message && <Text variant="secondary">{prompt.message}</Text>}
        {prompt.choices.map(({ label, isDestructive }, index) => (
          <Button
            key={label}
            label={label}
            variant={isDestructive ? 'danger-soft' : 'primary'}
            onPress={() => prompt.answer(index)}
          />
        ))}
        <Button
          label={prompt.cancelLabel ?? 'Cancel'}
          variant="tertiary"
          onPress={() => prompt.answer(CANCELLED)}
        />
      </Card>
    </View>
  );
}
