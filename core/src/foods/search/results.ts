import { NUTRIENTS } from '../../model';
import type { Food } from '../food.types';
import { stemSet } from '../words/stem';
import { bitsOf, type QueryWord } from './query';
import type { Hit, Ranking } from './rank';

/** Of the importance of what was typed, the share that a food must account for: with its noun, and without. */
const MIN_COVERAGE = { withNoun: 0.3, withoutNoun: 0.55, withoutKnownNoun: 0.7 };
/** A food that lacks a typed word must be plainly named by the rest. The more it holds, the more may go unsaid. */
const MAX_UNSAID = { base: -1.75, perImportance: 0.25, moreInSentence: 2.5 };
/** Without one of these, it is another food: cola is no kind of diet cola. */
const BINDING = stemSet('diet meatless quorn nonalcoholic');

/**
 * The hits that are the food sought, or a near kind of it. An unrelated food is worse than none.
 * In a sentence, words that no food holds are not held against a hit, since they are shown to the user.
 */
export function fitting(
  { hits, weigh, nouns, unknown }: Ranking,
  query: readonly QueryWord[],
  isSentence = false,
): Hit[] {
  const counted = isSentence ? ~unknown : ~0;
  const ownNouns = isSentence ? nouns : nouns & bitsOf(query, ({ isNoun }) => isNoun);
  const binding = bitsOf(query, ({ term }) => BINDING.has(term));
  const leastWithoutNoun =
    ownNouns & ~unknown && !isSentence ? MIN_COVERAGE.withoutKnownNoun : MIN_COVERAGE.withoutNoun;
  return hits.filter(({ found, noun, missed, unsaid }) => {
    if (missed === 0) return true;
    const held = weigh(found);
    const least = found & ownNouns ? MIN_COVERAGE.withNoun : leastWithoutNoun;
    const isPlainlyNamed =
      noun === 'said' &&
      unsaid <=
        MAX_UNSAID.base + MAX_UNSAID.perImportance * held + (isSentence ? MAX_UNSAID.moreInSentence : 0);
    return isPlainlyNamed && held >= least * weigh(counted) && (binding & ~found) === 0;
  });
}

const NEAR = { kcal: 8, protein: 2, carbs: 2, fat: 2 };
/** Another table's "Bananas" is the same food, even where its figures differ more than a variety's may. */
const NEAR_SHARE = { variety: 0.12, namesake: 0.3 };
const MAX_UNSAID_OF_NAMESAKE = -0.5;

const isEntryOf = ({ source }: Food, id: string) =>
  source.kind === 'table' && id === `${source.table}:${source.code}`;

function isDuplicateOf({ food: shown, kind, found, unsaid }: Hit, hit: Hit): boolean {
  const { id, name, per100g } = hit.food;
  if (name === shown.name || isEntryOf(shown, id)) return true;
  const share = hit.unsaid <= MAX_UNSAID_OF_NAMESAKE ? NEAR_SHARE.namesake : NEAR_SHARE.variety;
  return (
    (kind === hit.kind || (unsaid <= MAX_UNSAID_OF_NAMESAKE && shown.group === hit.food.group)) &&
    (hit.found & ~found) === 0 &&
    NUTRIENTS.every(
      (key) => Math.abs(shown.per100g[key] - per100g[key]) <= Math.max(NEAR[key], share * shown.per100g[key]),
    )
  );
}

const isTableRow = ({ food }: Hit) => isEntryOf(food, food.id);

/**
 * Leaves out a table's food where a better hit is of its kind and has nearly its figures.
 * One that has a plain name gives its place to that.
 */
export function folded(hits: readonly Hit[], isKept: (hit: Hit) => boolean = () => false): Hit[] {
  const plain = hits.filter((hit) => !isTableRow(hit));
  const shown: Hit[] = [];
  hits.forEach((hit) => {
    const mayFold = isTableRow(hit) && !isKept(hit);
    if (mayFold && shown.some((other) => isDuplicateOf(other, hit))) return;
    const twin = mayFold
      ? plain.find(({ food, found }) => found === hit.found && isEntryOf(food, hit.food.id))
      : undefined;
    if (!shown.includes(twin ?? hit)) shown.push(twin ?? hit);
  });
  return shown;
}
