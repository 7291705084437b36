import { ROLE } from '../tables/labels';
import type { Shelf } from '../tables/shelf';
import { POSTING } from '../tables/wordIndex';
import { MAX_QUERY_WORDS, type QueryWord } from './query';
import { oppositesOf, type Reading } from './readings';

/** For a label whose noun is the query's. */
const NOUN_GAIN = 1;
const OPPOSITE_COST = 4;
/** The share of a word's importance that a food gains where only its notes hold the word. */
const EXTRA_SHARE = { noun: 0.4, other: 0.65 };

/** Set in a label's nouns, in place of the word's own bit, where the word was only guessed at. */
export const GUESSED_NOUN = 1 << MAX_QUERY_WORDS;

/** What each label gains from a query. This is the hot loop of a keystroke. */
export function scoreLabels(
  query: readonly QueryWord[],
  readingsByWord: Reading[][],
  nounBits: number,
  shelf: Shelf,
) {
  const { index } = shelf;
  const gains = new Float32Array(index.labelCount);
  const found = new Int32Array(index.labelCount);
  const named = new Int32Array(index.labelCount);
  const nouns = new Int32Array(index.labelCount);
  const candidates: number[] = [];
  const { labelShift, roleShift, roleMask, weightMask, weightStep } = POSTING;
  const { extra, naming, noun } = ROLE;

  readingsByWord.forEach((readings, at) => {
    const bit = 1 << at;
    const nounGain = nounBits & bit ? NOUN_GAIN : 0;
    const extraShare = nounBits & bit ? EXTRA_SHARE.noun : EXTRA_SHARE.other;
    readings.forEach(({ id, gain, share, labelLimit, isPart, isGuess }) => {
      const postings = index.postingsOf(id, labelLimit);
      const step = weightStep * share;
      for (let i = 0, count = postings.length; i < count; i++) {
        const posting = postings[i] ?? 0;
        const label = posting >> labelShift;
        const before = found[label] ?? 0;
        if (before & bit && !isPart) continue;
        found[label] = before | bit;
        const role = (posting >> roleShift) & roleMask;
        let gained = role === extra ? gain * extraShare : gain + (posting & weightMask) * step;
        if (role >= naming) {
          const names = named[label] ?? 0;
          if (names === 0) candidates.push(label);
          named[label] = names | bit;
          if (role === noun) {
            gained += nounGain;
            nouns[label] = (nouns[label] ?? 0) | (isGuess ? GUESSED_NOUN : bit);
          }
        }
        gains[label] = (gains[label] ?? 0) + gained;
      }
    });
  });

  query.flatMap(oppositesOf).forEach((term) => {
    const id = query.some((word) => word.term === term) ? null : index.idOf(term);
    const postings = id === null ? [] : index.postingsOf(id);
    for (let i = 0; i < postings.length; i++) {
      const posting = postings[i] ?? 0;
      const label = posting >> labelShift;
      if (found[label] && ((posting >> roleShift) & roleMask) !== extra)
        gains[label] = (gains[label] ?? 0) - OPPOSITE_COST;
    }
  });
  return { gains, found, named, nouns, candidates };
}
