import { FOODS } from './catalogue';
import type { Food } from '../food.types';
import { lettersOf } from './typos';
import { fold, isTelling } from './words';

/** A food's name or one of its aliases. */
export interface Label {
  food: Food;
  /** The food's place in its group, where everyday foods come first. */
  place: number;
  isName: boolean;
  /** Folded, with its filler words. */
  text: string;
  words: string[];
}

export interface Term {
  word: string;
  letters: number;
  labels: Label[];
}

interface WordIndex {
  terms: Term[];
  byWord: Map<string, Term>;
}

function buildIndex(): WordIndex {
  const names = FOODS.map((food) => [food.name].concat(food.aliases).join('\n'));
  const lines = fold(names.join('\n')).split('\n');
  const terms: Term[] = [];
  const byWord = new Map<string, Term>();
  const add = (label: Label) =>
    label.words.forEach((word) => {
      const known = byWord.get(word);
      if (known) {
        known.labels.push(label);
      } else {
        const term = { word, letters: lettersOf(word), labels: [label] };
        terms.push(term);
        byWord.set(word, term);
      }
    });

  let line = 0;
  let place = 0;
  FOODS.forEach((food, i) => {
    place = FOODS[i - 1]?.group === food.group ? place + 1 : 0;
    for (let n = 0; n <= food.aliases.length; n++) {
      const text = lines[line++] ?? '';
      add({ food, place, isName: n === 0, text, words: text.split(' ').filter(isTelling) });
    }
  });
  return { terms, byWord };
}

let index: WordIndex | undefined;

/** Built on first use, so that starting the app does not pay for it. */
export const wordIndex = (): WordIndex => (index ??= buildIndex());
