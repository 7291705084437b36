import { MAX_NAME_LENGTH } from '../model';
import type { Food } from './food.types';
import { allowedSlips, countSlips } from './typos';
import { wordIndex, type Label } from './wordIndex';
import { fold, isFiller, stem } from './words';

/** What each way of falling short costs a label. The cheapest label ranks first. */
const COST = { plural: 0.1, alias: 0.5, extraWord: 1, lateStart: 0.4, prefix: 3, slip: 5, missing: 12 };

/** The catalogue's words that a typed word may stand for, each with its cost. */
function readingsOf(typed: string): Map<string, number> {
  const { words } = wordIndex();
  const root = stem(typed);
  const opening = root.slice(0, Math.max(1, root.length - 1));
  const readings = new Map<string, number>();
  words.forEach((word) => {
    if (!word.startsWith(opening)) return;
    if (word === typed) readings.set(word, 0);
    else if (word.length <= root.length + 2 && stem(word) === root) readings.set(word, COST.plural);
    else if (word.startsWith(typed)) readings.set(word, COST.prefix);
  });
  const max = allowedSlips(typed);
  if (readings.size > 0 || max === 0) return readings;
  words.forEach((word) => {
    const slips = word.length + max < typed.length ? null : countSlips(typed, word, max);
    if (slips) readings.set(word, Math.min(slips.whole * COST.slip, slips.start * COST.slip + COST.prefix));
  });
  return readings;
}

export function searchFoods(query: string, limit = 20): Food[] {
  const typed = fold(query.slice(0, MAX_NAME_LENGTH))
    .split(/\s/)
    .filter((word) => !isFiller(word));
  const all = typed.map(readingsOf);
  const labels = new Set<Label>();
  all.forEach((readings) =>
    readings.forEach((_, word) =>
      wordIndex()
        .labelsByWord.get(word)
        ?.forEach((l) => labels.add(l)),
    ),
  );
  const costOf = (label: Label) =>
    all.reduce(
      (total, r) => total + Math.min(...label.words.map((w) => r.get(w) ?? COST.missing)),
      label.words.length + (label.isName ? 0 : COST.alias),
    );
  const ranked = [...labels]
    .map((label) => ({ label, cost: costOf(label) }))
    .sort((a, b) => a.cost - b.cost || a.label.place - b.label.place);
  return [...new Set(ranked.map(({ label }) => label.food))].slice(0, limit);
}

export function matchFood(name: string): Food | null {
  const key = (text: string) =>
    fold(text)
      .split(/\s/)
      .filter((w) => !isFiller(w))
      .map(stem)
      .join(' ');
  const [food] = searchFoods(name, 1);
  return food && [food.name, ...food.aliases].some((label) => key(label) === key(name)) ? food : null;
}
