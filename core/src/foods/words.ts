/** Lower case without accents or apostrophes. Line breaks stay, so that many names can be folded in one call. */
export const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9\n\u00c0-\u1fff\u3040-\ud7ff]/g, ' ');

const FILLERS = new Set(['', 'a', 'an', 'and', 'of', 'the', 'with']);

export const isFiller = (word: string): boolean => FILLERS.has(word);

/** What a word's singular and plural share: "berry" and "berries" are both "berri", "pies" and "pie" "pi". */
export const stem = (word: string): string =>
  word.length < 3
    ? word
    : word
        .replace(/([^s])s$/, '$1')
        .replace(/(i|o|ch|sh)e$/, '$1')
        .replace(/y$/, 'i');
