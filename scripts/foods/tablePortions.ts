import type { Food, Portion } from '../../core/src/foods/food.types';
import type { Entry } from './sourceTables';

const RICH_KCAL = 350;

/** Where a table has no portion, the offer is a round weight: a smaller one of a rich food. */
function roundWeight({ per100g }: Entry): Portion {
  const grams = per100g.kcal > RICH_KCAL ? 50 : 100;
  return { label: `${grams} g`, grams };
}

const SURVEY_DEFAULT = 'Quantity not specified';
/** Weights, which need no portion, and the survey's aids for coders. */
const USELESS =
  /^(Guideline|Quantity|Topping|Juice of)|100 calorie|surface inch|linear inch|^[\d.]+ (oz|lb)\b(?! (container|can|bottle|bar|bag|package|jar))|dry,? yield|, yields$|reconstituted|crust not eaten/;

const tidy = (label: string) =>
  label
    .replace(/,? \(?(NFS|NS as to [^,)]*|any (size|cut|shape))\)?/g, '')
    .replace(/ \((yield|with ice|no ice)[^)]*\)|,? \(? ?yield.*| \(? ?1 NLEA serving ?\)?/g, '')
    .replace('NLEA serving', 'serving')
    .replace('tablespoon', 'tbsp')
    .replace('teaspoon', 'tsp')
    .replace(/^(?![\d.])/, '1 ')
    .replace(/^(\d+) inch sub/, '1 $1-inch sub')
    .replace(/^(\S+ [a-z]+),? (\d[^()]*)$/, '$1 ($2)')
    .trim();

/** Each label once, with its first weight. */
export const distinctPortions = (portions: readonly Portion[]): Portion[] =>
  portions.filter(({ label }, at) => portions.findIndex((other) => other.label === label) === at);

export const householdPortions = ({ portions }: Entry): Portion[] =>
  distinctPortions(
    portions
      .filter(({ label }) => !USELESS.test(label) && !label.includes('with ice'))
      .flatMap(({ label, grams }) => {
        // SR28 often tells a serving's size in its label: "1 serving (5 sticks)".
        const size = /^1 serving \( ?([\d./]+ (?!oz|g\b|NLEA)[a-z ]+?) ?\)$/.exec(tidy(label))?.[1];
        return [tidy(label), ...(size ? [size] : [])].map((each) => ({ label: each, grams }));
      }),
  );

/** SR28 names no usual amount, so it is the first of these that makes an ordinary helping. */
const LIKELY_USUAL = [
  /serving/,
  /medium/,
  /item|sandwich|bar\b|fruit|can\b|bottle/,
  /^[\d.]+ (?!cup|tbsp|tsp|fl oz|cubic)/,
  /cup/,
  /tbsp/,
  /tsp/,
];
const ORDINARY = { grams: 500, kcal: 800, kcalOfMeasure: 350 };

function usualOf(entry: Entry, portions: Portion[]): Portion {
  const surveyed = entry.portions.find(({ label }) => label === SURVEY_DEFAULT)?.grams;
  if (surveyed) {
    const label = portions.some((portion) => portion.label === '1 serving') ? '1 usual serving' : '1 serving';
    return portions.find(({ grams }) => grams === surveyed) ?? { label, grams: surveyed };
  }
  const isOrdinary = ({ label, grams }: Portion) =>
    grams <= ORDINARY.grams &&
    (grams * entry.per100g.kcal) / 100 <= (label.includes('cup') ? ORDINARY.kcalOfMeasure : ORDINARY.kcal);
  const ordinary = portions.filter(isOrdinary);
  return (
    LIKELY_USUAL.flatMap((kind) => ordinary.filter(({ label }) => kind.test(label)))[0] ?? roundWeight(entry)
  );
}

export function portionsOf(entry: Entry): Food['portions'] {
  const portions = householdPortions(entry);
  const usual = usualOf(entry, portions);
  return [usual, ...portions.filter((portion) => portion !== usual)];
}
