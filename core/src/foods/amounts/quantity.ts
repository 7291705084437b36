import { ENERGY_UNITS, JOINS, NARRATIVE, NUTRIENT_WORDS } from '../text/vocabulary';
import type { Word } from '../words/words';
import { addedFractionAt, numberAt } from './numbers';
import {
  ARTICLES,
  INCHES,
  MULTIPLES,
  SIZES,
  TIMES,
  VESSELS,
  VOLUMES,
  WEIGHTS,
  PACKAGING,
  isUnit,
} from './vocabulary';

/** A weight or a volume: `size` grams or millilitres for each of `value`. */
export interface Measured {
  value: number;
  unit: string;
  size: number;
  isVolume: boolean;
}

/** A run of words that is one number with what belongs to it, or one other word. */
export type Part = { words: Word[] } & (
  | { kind: 'count'; value: number; isArticle: boolean; isOfOne: boolean }
  | { kind: 'measured'; measured: Measured }
  | { kind: 'inches'; value: number }
  /** A number that is no amount: a time, a date, a label's energy. */
  | { kind: 'stray' }
  | { kind: 'word'; word: Word }
);

/** More than this is somebody's own weight, or a slip. */
const MAX_GRAMS = 6000;
/** "2%" is a kind of milk. */
const MIN_PERCENT_EATEN = 10;

const isBreak = (word?: Word) => !word || JOINS.has(word.term) || NARRATIVE.has(word.term);

/** Where a label's figure ends that starts here: "30 g of protein", "carbs, 50 g". Not "30 g protein powder". */
function nutrientFigureEnd(words: readonly Word[], at: number): number | null {
  const termAt = (place: number) => words[place]?.term ?? '';
  const isNamedFirst =
    NUTRIENT_WORDS.has(termAt(at)) && (isBreak(words[at - 1]) || WEIGHTS.has(termAt(at - 1)));
  const number = numberAt(words, isNamedFirst ? at + (termAt(at + 1) === ',' ? 2 : 1) : at);
  if (!number || WEIGHTS.get(termAt(number.end))?.unit !== 'g') return null;
  if (isNamedFirst) return number.end + 1;
  const name = number.end + (termAt(number.end + 1) === 'of' ? 2 : 1);
  return NUTRIENT_WORDS.has(termAt(name)) && (isBreak(words[name + 1]) || numberAt(words, name + 1))
    ? name + 1
    : null;
}

function percentAt(words: readonly Word[], at: number): number | null {
  const percent = /^(\d+)%$/.exec(words[at]?.term ?? '');
  const isShare = words[at + 1]?.term === 'of' || (isBreak(words[at - 1]) && isBreak(words[at + 1]));
  return percent && isShare && Number(percent[1]) >= MIN_PERCENT_EATEN ? Number(percent[1]) / 100 : null;
}

function partAt(words: readonly Word[], at: number, word: Word): Part {
  const termAt = (place: number) => words[place]?.term ?? '';
  const through = (end: number) => words.slice(at, end);
  const figureEnd = nutrientFigureEnd(words, at);
  if (figureEnd) return { kind: 'stray', words: through(figureEnd) };
  const percent = percentAt(words, at);
  if (percent) return { kind: 'count', value: percent, isArticle: false, isOfOne: false, words: [word] };

  const isBareUnit =
    (WEIGHTS.has(word.term) || VOLUMES.has(word.term)) && word.term.length > 2 && termAt(at + 1) === 'of';
  const stated = numberAt(words, at);
  const number =
    stated ?? (ARTICLES.has(word.term) || isBareUnit ? { value: 1, end: isBareUnit ? at : at + 1 } : null);
  if (!number)
    return /^\d[\d/:.,]*$/.test(word.term)
      ? { kind: 'stray', words: [word] }
      : { kind: 'word', word, words: [word] };

  const article = termAt(number.end) === 'of' ? number.end + 1 : number.end;
  const isOfOne = number.value < 1 && ARTICLES.has(termAt(article));
  const end = isOfOne ? article + 1 : number.end;
  const next = termAt(end);
  const isPerHundred = number.value === 100 && (termAt(at - 1) === 'per' || ENERGY_UNITS.has(termAt(at - 1)));
  if (ENERGY_UNITS.has(next) || /^([ap]m|oclock|proof|past|minute|min|hour)$/.test(next) || isPerHundred)
    return { kind: 'stray', words: through(end + 1) };
  if (stated && /^(at|stage|number)$/.test(termAt(at - 1)) && !isUnit(next) && !isOfOne)
    return { kind: 'stray', words: through(end) };
  if (INCHES.has(next)) return { kind: 'inches', value: number.value, words: through(end + 1) };

  const more = isUnit(next) ? addedFractionAt(words, end + 1) : null;
  const isOwnHalf = more && (!words[more.end] || termAt(more.end) === 'of');
  const value = number.value + (more && isOwnHalf ? more.value : 0);
  const unit = WEIGHTS.get(next) ?? VOLUMES.get(next);
  const last = more && isOwnHalf ? more.end : unit ? end + 1 : end;
  if (unit)
    return {
      kind: 'measured',
      measured: { ...unit, value, isVolume: VOLUMES.has(next) },
      words: through(last),
    };
  return { kind: 'count', value, isArticle: !stated && value === 1, isOfOne, words: through(last) };
}

export const isPlural = (word: Word | undefined): boolean =>
  word !== undefined && /..[^su]s$/.test(word.text) && !NARRATIVE.has(word.term) && !JOINS.has(word.term);

export function partsOf(words: readonly Word[]): Part[] {
  const parts: Part[] = [];
  for (let at = 0, word = words[0]; word; word = words[at]) {
    const part = partAt(words, at, word);
    parts.push(part);
    at += part.words.length;
  }
  return parts;
}

/** How much, as it was said, before the food is known. */
export interface Quantity {
  /** Null where no number was said. "A" and "an" are one. */
  count: number | null;
  /** A number or a unit was said, and not only "a". */
  isStated: boolean;
  /** "Half an egg" is a share of one, where "half the rice" is a share of what is there. */
  isOfOne: boolean;
  /** "Twice", "x2". */
  isMultiple: boolean;
  /** "Whole pizza", but neither "whole milk" nor "full fat", which shares its term. */
  isWhole: boolean;
  unit: string | null;
  size: string | null;
  inches: number | null;
  measured: Measured | null;
  /** The word after the count: "egg" in "3 egg omelette". */
  counted: string | null;
  /** The food is named in the plural. */
  isPlural: boolean;
  /** Zero, or more than anyone eats. */
  isAbsurd: boolean;
}

const totalOf = ({ value, size }: Measured) => value * size;

/** "2 x 120 g", "two 330 ml cans", "2 cans, 330 ml" and "2 eggs, 60 g each" multiply. "2 fillets, 250 g" does not. */
function measuredOf(parts: readonly Part[], terms: readonly string[], unit: string | null): Measured | null {
  const at = parts.findIndex(({ kind }) => kind === 'measured');
  const [first, second] = [parts[at], parts[at + 1]];
  if (first?.kind !== 'measured') return null;
  const isCompound = second?.kind === 'measured' && second.measured.size < first.measured.size;
  const value = first.measured.value + (isCompound ? totalOf(second.measured) / first.measured.size : 0);
  const countAt = parts.findIndex(({ kind }) => kind === 'count');
  const count = parts[countAt];
  if (count?.kind !== 'count') return { ...first.measured, value };
  const isBeside = parts
    .slice(Math.min(at, countAt) + 1, Math.max(at, countAt))
    .every(
      (part) =>
        part.kind === 'word' &&
        (TIMES.has(part.word.term) || SIZES.has(part.word.term) || part.word.term === 'of'),
    );
  // In "50 ml of 80 proof gin", the later number is no count of the earlier.
  if (countAt > at && !terms.some((term) => TIMES.has(term))) return { ...first.measured, value };
  const isVessel = VESSELS.has(unit ?? '') || PACKAGING.has(unit ?? '');
  const isEach =
    isBeside ||
    terms.some((term) => term === 'each' || TIMES.has(term)) ||
    (isVessel && !terms.includes('total'));
  return { ...first.measured, value: value * (isEach ? count.value : 1) };
}

/** `isName` tells the words that turned out to be part of the food's name: "big" in "big mac". */
export function quantityOf(parts: readonly Part[], isName: (word: Word) => boolean = () => false): Quantity {
  const words = parts.flatMap((part) => (part.kind === 'count' || part.kind === 'word' ? part.words : []));
  const terms = words.filter((word) => !isName(word)).map(({ term }) => term);
  const counts = parts.flatMap((part) => (part.kind === 'count' ? part : []));
  const count = counts.find(({ isArticle }) => !isArticle) ?? counts[0];
  const after = count && parts[parts.indexOf(count) + 1];
  const isCounted = (word: Word) => after?.words[0] === word;
  const units = words.filter(
    (word) => isUnit(word.term) && !WEIGHTS.has(word.term) && !VOLUMES.has(word.term),
  );
  const said = units
    .filter((word) => !isName(word) || (isCounted(word) && isPlural(word)))
    .map(({ term }) => term);
  // In "a one cup serving" and "a serving of rice in a cup", the cup is the measure.
  const unit = said.find((term) => term !== 'serving' && term !== 'portion') ?? said[0] ?? null;
  const multiple = terms.map((term) => MULTIPLES.get(term)).find(Boolean);
  const measured = measuredOf(parts, terms, unit);
  const inches = parts.find((part) => part.kind === 'inches');
  const value = multiple ? multiple * (count?.value ?? 1) : (count?.value ?? null);
  return {
    count: value,
    isStated: Boolean(measured ?? unit ?? multiple ?? (count && !count.isArticle)),
    isOfOne: count?.isOfOne ?? false,
    isMultiple: multiple !== undefined || terms.some((term) => TIMES.has(term)),
    isWhole: words.some((word) => /^(whole|entire)$/.test(word.text) && !isName(word)),
    unit,
    size: terms.find((term) => SIZES.has(term)) ?? null,
    inches: inches?.kind === 'inches' ? inches.value : null,
    measured,
    counted: after?.kind === 'word' ? after.word.term : null,
    isPlural: words.some(isPlural),
    isAbsurd: measured
      ? !(totalOf(measured) > 0 && totalOf(measured) <= MAX_GRAMS)
      : value !== null && !(value > 0 && value <= MAX_GRAMS),
  };
}
