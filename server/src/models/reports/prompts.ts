import { textOf, type Passage } from '@health-trends/core/reports';
import type { ChatMessage } from './reportModel.types';

interface Task {
  instruction: string;
  examples: [facts: string, answer: string][];
}

/**
 * A small model copies from its examples. So they are not about health, which makes a copied
 * word easy to catch.
 */
const TASKS: Record<Passage['kind'], Task> = {
  description: {
    instruction:
      'Reword the note lightly so that it flows. Keep every number, date and comparison, in the same order. Add nothing.',
    examples: [
      [
        'You read under 20 pages on 3 of 9 evenings. The longest chapter, 2 hours 5 minutes, ended on Sunday 4 June.',
        'You read under 20 pages on 3 of 9 evenings, and your longest chapter, 2 hours 5 minutes, ended on Sunday 4 June.',
      ],
    ],
  },
  reflection: {
    instruction: 'Repeat any fact in the note, then ask its question more gently. Do not answer it.',
    examples: [
      ['Which song stayed with you, and why?', 'Looking back, which song stayed with you, and why?'],
      [
        'Your longest call ended on Sunday 4 June. What was the mood like?',
        'Your longest call ended on Sunday 4 June. Can you remember what the mood was like?',
      ],
      [
        'You read the most pages on Friday 9 October. What made room for so much reading?',
        'You read the most pages on Friday 9 October. What do you think made room for so much reading?',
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
