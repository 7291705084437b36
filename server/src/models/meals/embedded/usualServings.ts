import type { Serving } from '../serving';
import { FAMILY_NAMES } from './families';
import type { Finding } from './findFoods';

/** A lesser food that covers this share of the meal is a whole portion. */
const FULL_PORTION_SHARE = 0.25;
/** Below this chance of the very variant, a meal is named after its family. */
const SURE_OF_VARIANT = 0.8;

/** The foods found, each at its usual portion. */
export const usualServings = (findings: readonly Finding[]): Serving[] =>
  findings.map(({ known, share, guesses }, place) => {
    const isSure = guesses.some((guess) => guess.known === known && guess.probability >= SURE_OF_VARIANT);
    return {
      food: known.food,
      grams: known.habit.grams * (place === 0 ? 1 : Math.min(1, share / FULL_PORTION_SHARE)),
      alternatives: guesses.filter((guess) => guess.known !== known).map((guess) => guess.known.food),
      title: isSure ? undefined : FAMILY_NAMES.get(known.food.id),
    };
  });
