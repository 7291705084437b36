import type { Part } from '../amounts/quantity';
import { isAmountWord, isUnit } from '../amounts/vocabulary';
import type { Word } from '../words/words';
import { isContent, wordsIn } from './clauses';
import type { Phrase } from './phrases';
import { SHARES_EATEN } from './vocabulary';

/** The stretches of a text that some of its words cover, as typed. */
export function stretchesOf(text: string, words: readonly Word[]): string[] {
  const stretches: { start: number; end: number }[] = [];
  [...words]
    .sort((a, b) => a.start - b.start)
    .forEach(({ start, end }) => {
      const last = stretches[stretches.length - 1];
      if (last && /^[ /-]*((of|the|an?|and|with) )*$/i.test(text.slice(last.end, Math.max(start, last.end))))
        last.end = Math.max(last.end, end);
      else stretches.push({ start, end });
    });
  return stretches.map(({ start, end }) => text.slice(start, end));
}

function isTellingPart(part: Part): boolean {
  if (part.kind !== 'word') return part.kind !== 'count' || !part.isArticle;
  return isContent(part.word) || isAmountWord(part.word.term) || SHARES_EATEN.has(part.word.term);
}

/** A phrase's words, but for those of the sentence around it: "2 eggs" of "I had 2 eggs today". */
export function tellingWordsOf({ clause, parts }: Pick<Phrase, 'clause' | 'parts'>): Word[] {
  const telling = parts.map(isTellingPart);
  const { rulingOut, joiner } = clause;
  const start = rulingOut && !/^n?or$/.test(joiner) ? [rulingOut] : [];
  return start.concat(
    wordsIn({
      parts: parts.slice(start.length > 0 ? 0 : telling.indexOf(true), telling.lastIndexOf(true) + 1),
    }),
  );
}

/** Numbers in a phrase that are no amount. */
export const straysOf = ({ parts }: Phrase): Word[] =>
  wordsIn({ parts: parts.filter(({ kind }) => kind === 'stray') });

export const amountWordsOf = ({ parts }: Phrase): Word[] =>
  wordsIn({
    parts: parts.filter((part) => (part.kind === 'word' ? isUnit(part.word.term) : part.kind !== 'stray')),
  });
