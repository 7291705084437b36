import { DISCLAIMER } from '../model';
import { CLAIM_RULES } from './claimRules';
import { splitSentences } from './sentences';

export const isClaim = (sentence: string): boolean =>
  CLAIM_RULES.some((patterns) => patterns.every((pattern) => pattern.test(sentence)));

/**
 * Replaces each sentence that diagnoses, prescribes or raises an alarm by the disclaimer, and leaves the rest
 * as written. Claims that follow one another share one disclaimer.
 */
export function replaceClaims(text: string): string {
  const sentences = splitSentences(text);
  const claims = sentences.map(isClaim);
  return sentences
    .map((sentence, index) => {
      if (!claims[index]) return sentence;
      return claims[index + 1] ? '' : DISCLAIMER + sentence.slice(sentence.trimEnd().length);
    })
    .join('');
}
