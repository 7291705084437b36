/** How many slips a typed word of this length may hold. */
export const allowedSlips = (word: string): number => (word.length < 4 ? 0 : word.length < 7 ? 1 : 2);

interface Slips {
  /** Between the typed word and the whole of the other. */
  whole: number;
  /** Between the typed word and the closest beginning of the other. */
  start: number;
}

/** Counts added, dropped, wrong and swapped letters, and gives up with null once they pass `max`. */
export function countSlips(typed: string, word: string, max: number): Slips | null {
  const beyond = max + 1;
  let before: number[] = [];
  let above: number[] = [];
  for (let j = 0; j <= max && j <= word.length; j++) above[j] = j;
  let best = 0;
  for (let i = 1; i <= typed.length; i++) {
    const row = [i];
    best = i;
    // Cells further than `max` from the diagonal cannot be within it.
    for (let j = Math.max(1, i - max); j <= i + max && j <= word.length; j++) {
      let slips = Math.min(
        (above[j - 1] ?? beyond) + (typed[i - 1] === word[j - 1] ? 0 : 1),
        (above[j] ?? beyond) + 1,
        (row[j - 1] ?? beyond) + 1,
      );
      if (i > 1 && j > 1 && typed[i - 1] === word[j - 2] && typed[i - 2] === word[j - 1]) {
        slips = Math.min(slips, (before[j - 2] ?? beyond) + 1);
      }
      row[j] = slips;
      if (slips < best) best = slips;
    }
    if (best > max) return null;
    before = above;
    above = row;
  }
  return { whole: above[word.length] ?? beyond, start: best };
}

/** One bit for each letter in the word. */
export function lettersOf(word: string): number {
  let letters = 0;
  for (let i = 0; i < word.length; i++) letters |= 1 << (word.charCodeAt(i) & 31);
  return letters;
}

/** Each typed letter that a word lacks is a slip, which rules out most words before any counting. */
export function lacksOver(typedLetters: number, wordLetters: number, max: number): boolean {
  let lacking = typedLetters & ~wordLetters;
  for (let i = 0; i < max; i++) lacking &= lacking - 1;
  return lacking !== 0;
}
