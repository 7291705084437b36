import { stem, stemMap, stemSet } from '../words/stem';

export const GRAMS_PER_OUNCE = 28.349523125;

const UP_TO_NINETEEN =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

export const SPELLED_NUMBERS: ReadonlyMap<string, number> = new Map([
  ...UP_TO_NINETEEN.split(' ').map((word, at) => [stem(word), at + 1] as const),
  ...TENS.split(' ').map((word, at) => [stem(word), 10 * (at + 2)] as const),
]);
export const LOOSE_COUNTS = stemMap({ couple: 2, pair: 2, few: 3, several: 3, dozen: 12 });
export const FRACTIONS = stemMap({ half: 1 / 2, third: 1 / 3, quarter: 1 / 4, fourth: 1 / 4, eighth: 1 / 8 });
export const ARTICLES = stemSet('a an single another');
export const MULTIPLES = stemMap({ double: 2, twice: 2, triple: 3 });

const spelt = (spellings: string, unit: string, size: number) =>
  spellings.split(' ').map((spelling) => [stem(spelling), { unit, size }] as const);

/** Units of weight with their grams, and of volume with their millilitres. Cups and spoons are those of US labels. */
export const WEIGHTS = new Map([
  ...spelt('g gr gm gms gram gramme', 'g', 1),
  ...spelt('kg kgs kilo kilogram', 'kg', 1000),
  ...spelt('oz ozs ounce', 'oz', GRAMS_PER_OUNCE),
  ...spelt('lb lbs pound', 'lb', 16 * GRAMS_PER_OUNCE),
]);
export const VOLUMES = new Map([
  ...spelt('ml mls millilitre milliliter cc', 'ml', 1),
  ...spelt('cl', 'cl', 10),
  ...spelt('dl', 'dl', 100),
  ...spelt('l ltr litre liter', 'l', 1000),
  ...spelt('floz', 'fl oz', 30),
]);
/** Millilitres in a household measure, for a food that has no portion of that name. */
export const MEASURES = stemMap({
  cup: 240,
  tbsp: 15,
  tsp: 5,
  dessertspoon: 10,
  pint: 473,
  quart: 946,
  gallon: 3785,
  cubicinch: 16.4,
});
/** Millilitres in a vessel of a drink, for one that has no portion of that name. */
export const VESSELS = stemMap({
  glass: 250,
  mug: 300,
  can: 355,
  bottle: 500,
  shot: 44,
  carton: 250,
  bowl: 300,
});
/** Grams in a loose measure of any food. */
export const LOOSE_MEASURES = stemMap({
  handful: 30,
  scoop: 30,
  splash: 30,
  dollop: 20,
  knob: 10,
  drizzle: 7,
  pat: 5,
  sprinkle: 3,
  dash: 1,
  pinch: 0.4,
});

/** Units that stand in for one another, where a food has no portion of the one that was said. */
export const KINDRED_UNITS = [
  'slice rasher strip piece wedge',
  'piece slice item square chunk cube wedge strip fillet',
  'package bag pouch box container tub bar',
  'pot container tub carton jar',
  'can bottle',
].map((list) => list.split(' ').map(stem));

export const HELPINGS = stemSet('portion serving helping plate plateful order');
/** Units that are often part of a food's name too. */
export const PIECES = stemSet(
  'slice piece rasher strip wedge square chunk cube fillet bar stick link clove stalk sprig spear sheet ear head bunch item unit',
);
export const PACKAGING = stemSet('package bag pouch box container tub pot jar');

export const SIZES = stemMap({
  funsize: 0.35,
  mini: 0.4,
  personal: 0.5,
  tiny: 0.5,
  small: 0.7,
  thin: 0.7,
  medium: 1,
  regular: 1,
  standard: 1,
  tall: 1,
  grande: 1.33,
  venti: 1.64,
  thick: 1.4,
  large: 1.4,
  heaped: 1.4,
  generous: 1.3,
  extralarge: 1.7,
  kingsize: 1.7,
  sharing: 2,
});
/** Terms that are not spelt as they are shown. */
export const SHOWN_AS = stemMap({
  funsize: 'fun size',
  tiny: 'tiny',
  generous: 'generous',
  extralarge: 'extra large',
  kingsize: 'king size',
  cubicinch: 'cubic inch',
});
export const INCHES = stemSet('inch " ”');
export const TIMES = stemSet('x times');

const UNITS = [WEIGHTS, VOLUMES, MEASURES, VESSELS, LOOSE_MEASURES, HELPINGS, PIECES, PACKAGING];
export const isUnit = (term: string): boolean => UNITS.some((units) => units.has(term));

const COUNTING = [SPELLED_NUMBERS, LOOSE_COUNTS, FRACTIONS, ARTICLES, MULTIPLES, SIZES, INCHES, TIMES];
export const isAmountWord = (term: string): boolean =>
  isUnit(term) || COUNTING.some((known) => known.has(term));
