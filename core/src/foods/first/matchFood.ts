import { MAX_NAME_LENGTH } from '../../model';
import type { Food } from '../food.types';
import { rankLabels } from './rank';
import { respace, type Reading } from './readings';
import { isTelling, wordsOf } from './words';

/** Words that leave a food's figures as they are. "Fried", "raw" and "dried" do not. */
const HARMLESS = new Set(
  'boiled bowl chopped cooked cup diced fresh glass homemade organic piece pieces plain plate portion ripe serving side slice sliced slices some steamed'.split(
    ' ',
  ),
);

/** A lone short word is too easily another word: "batter" is not a misspelt "butter". */
const MIN_LONE_TYPO_LENGTH = 7;

/** "Egg and salad" is two foods, and must not become "Egg salad". */
const joinsFoods = (words: string[]): boolean => words.includes('and') || words.includes('with');

function matchWords(typed: string[]): Food | null {
  const words = respace(typed.filter(isTelling));
  const isSafe = ({ term, isWhole, slips }: Reading, word: string) =>
    isWhole &&
    (slips === 0 || (term.word[0] === word[0] && (words.length > 1 || word.length >= MIN_LONE_TYPO_LENGTH)));
  const hit = rankLabels(words, typed.join(' '), isSafe).find(
    ({ label, found }) =>
      found === words.length &&
      found === label.words.length &&
      (!joinsFoods(typed) || joinsFoods(label.text.split(' '))),
  );
  return hit?.label.food ?? null;
}

/** The food with this very name or alias, give or take word order, plurals and a typo. Otherwise null. */
export function matchFood(name: string): Food | null {
  if (name.length > MAX_NAME_LENGTH) return null;
  const typed = wordsOf(name.replace(/ & /g, ' and '));
  return matchWords(typed) ?? matchWords(typed.filter((word) => !HARMLESS.has(word)));
}
