import { MAX_NAME_LENGTH } from '../../model';
import type { Food } from '../food.types';
import { rankLabels } from './rank';
import { respace } from './readings';
import { isTelling, wordsOf } from './words';

/** No name has more, so further words would only cost time. */
const MAX_WORDS = 6;

/** The foods that a person typing `query` may mean, best first. */
export function searchFoods(query: string, limit = 20): Food[] {
  const typed = wordsOf(query.slice(0, MAX_NAME_LENGTH));
  const telling = typed.filter(isTelling);
  // On its own, "a" is the start of "apple".
  const words = respace(telling.length > 0 ? telling : typed).slice(0, MAX_WORDS);
  const foods = new Set<Food>();
  for (const { label } of rankLabels(words, typed.join(' '))) {
    if (foods.size >= limit) break;
    foods.add(label.food);
  }
  return Array.from(foods);
}
