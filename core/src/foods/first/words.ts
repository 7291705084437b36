/** Lower case without accents or punctuation. Line breaks stay, so that many names fold in one call. */
export const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9 \n\u00c0-\u1fff\u3040-\ud7ff]/g, ' ');

export const wordsOf = (text: string): string[] => fold(text).split(/\s/).filter(Boolean);

const FILLERS = new Set(['', 'a', 'an', 'and', 'of', 'the', 'with']);

/** Whether a word helps to tell foods apart. */
export const isTelling = (word: string): boolean => !FILLERS.has(word);

/** What a word's singular and plural share: "berry" and "berries" are both "berri". */
export const stem = (word: string): string =>
  word
    .replace(/([^s])s$/, '$1')
    .replace(/(..(?:i|o|ch|sh))e$/, '$1')
    .replace(/y$/, 'i');

/** A text's telling words, in the form in which names are compared. */
export const stemsOf = (text: string): string[] => wordsOf(text).filter(isTelling).map(stem);
