import { FOODS } from './catalogue';
import type { Food } from './food.types';
import { fold, isFiller } from './words';

/** A food's name or one of its aliases. */
export interface Label {
  food: Food;
  /** The food's place in the catalogue, where everyday foods come first. */
  place: number;
  isName: boolean;
  words: string[];
}

export interface WordIndex {
  labelsByWord: Map<string, Label[]>;
  words: string[];
}

function buildIndex(): WordIndex {
  const text = FOODS.map((food) => [food.name].concat(food.aliases).join('\n')).join('\n');
  const lines = fold(text).split('\n');
  const labelsByWord = new Map<string, Label[]>();
  let line = 0;
  FOODS.forEach((food, place) => {
    for (let n = 0; n <= food.aliases.length; n++) {
      const words = (lines[line++] ?? '').split(' ').filter((word) => !isFiller(word));
      const label = { food, place, isName: n === 0, words };
      words.forEach((word) => {
        const labels = labelsByWord.get(word);
        if (labels) labels.push(label);
        else labelsByWord.set(word, [label]);
      });
    }
  });
  return { labelsByWord, words: Array.from(labelsByWord.keys()) };
}

let index: WordIndex | undefined;

/** Built on first use, so that starting the app does not pay for it. */
export const wordIndex = (): WordIndex => (index ??= buildIndex());
