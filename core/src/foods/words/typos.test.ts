import fc from 'fast-check';
import { countSlips, lacksOver, lettersOf } from './typos';

/** The textbook recursion, too slow for the app and plain enough to trust. */
function distance(a, b) {
  if (!a || !b) return a.length + b.length;
  if (a[0] === b[0]) return distance(a.slice(1), b.slice(1));
  const isSwap = a[0] === b[1] && a[1] === b[0];
  return (
    1 +
    Math.min(
      distance(a.slice(1), b),
      distance(a, b.slice(1)),
      distance(a.slice(1), b.slice(1)),
      isSwap ? distance(a.slice(2), b.slice(2)) : Infinity,
    )
  );
}

test('counts slips as the plain definition does, and never rules out a near word', () => {
  const words = fc.stringMatching(/^[a-d]{3,6}$/);
  fc.assert(
    fc.property(words, words, fc.constantFrom(1, 2), (typed, word, max) => {
      const start = Math.min(...[...word].map((_, i) => distance(typed, word.slice(0, i + 1))));
      const slips = countSlips(typed, word, max);
      if (start > max) return expect(slips).toBeNull();
      expect(slips.start).toBe(start);
      expect(Math.min(slips.whole, max + 1)).toBe(Math.min(distance(typed, word), max + 1));
      expect(lacksOver(lettersOf(typed), lettersOf(word), max)).toBe(false);
    }),
    { seed: 1, numRuns: 500 },
  );
});
