import { datesNamedIn, figuresIn } from './figures';

/** Words that give a figure its meaning. Those of one entry mean the same. */
const QUALIFIERS = [
  'more|longer|above|higher|raised|over(?= \\d)',
  'less|fewer|shorter|below|lower|under',
  'most recent(?:ly)?|latest',
  'highest|longest|hardest|most|peak\\w*',
  'lowest|shortest|fewest|least',
  "no(?! (?:\\w+ )?change)|not|none|neither|never|nothing|\\w+n['’]t",
  'all|both',
  'usual',
  'weekends?',
  'weekdays?',
  'after(?:wards)?',
  'before',
  'earl(?:y|ier)',
  'within',
  'reached',
  'in a row',
  'short',
  'very',
  'high',
  'low',
  'optimal',
];
const QUALIFIER = new RegExp(`\\b(?:${QUALIFIERS.map((words) => `(${words})`).join('|')})\\b`, 'gi');

const qualifiersIn = (text: string) =>
  [...text.matchAll(QUALIFIER)].map(([, ...groups]) => groups.findIndex(Boolean));

/**
 * A passage can hold several figures of one measure, such as Recovery after a hard stretch and on the other
 * mornings. Only their order tells them apart, so a wording must keep it.
 */
export function orderFault(text: string, factText: string): 'wrong_number' | 'wrong_direction' | null {
  const keeps = (read: (words: string) => (number | string)[]) => read(text).join() === read(factText).join();
  if (!keeps(datesNamedIn) || !keeps((words) => figuresIn(words).map(({ value }) => value))) {
    return 'wrong_number';
  }
  return keeps(qualifiersIn) ? null : 'wrong_direction';
}
