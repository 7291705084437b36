import { textOf, type Passage } from '@health-trends/core/reports';
import type { ChatMessage } from './reportModel.types';

interface Task {
  instruction: string;
  examples: [facts: string, answer: string][];
}

/**
 * A small model copies from its examples. So those of a reflection are not about health, which makes a copied
 * word easy to catch, and a description has none.
 */
const TASKS: Record<Passage['kind'], Task> = {
  description: {
    instruction:
      'You are an AI writing assistant. Rewrite the text to be friendly and concise, keeping every number. Add no advice and no judgement. Only return the rewritten text.',
    examples: [],
  },
  reflection: {
    instruction: 'Repeat any fact in the note, then ask its question more gently. Add nothing.',
    examples: [
      [
        'You read the most pages on Friday 9 October. What made time for so much reading?',
        'You read the most pages on Friday 9 October. Thinking back to that day, what do you think made time for so much reading?',
      ],
      [
        'What did you like best about painting?',
        'Looking back, what would you say you liked best about painting?',
      ],
      [
        'Your longest call ended on Sunday 4 June. What was the mood like?',
        'Your longest call ended on Sunday 4 June. Can you remember what the mood was like?',
      ],
    ],
  },
};

/** Holds only sentences made from the numbers: no identifier, and no text that a caller wrote. */
export function promptFor({ kind, statements }: Passage): ChatMessage[] {
  const { instruction, examples } = TASKS[kind];
  return [
    { role: 'system', content: instruction },
    ...examples.flatMap(([facts, answer]): ChatMessage[] => [
      { role: 'user', content: facts },
      { role: 'assistant', content: answer },
    ]),
    { role: 'user', content: textOf(statements) },
  ];
}
