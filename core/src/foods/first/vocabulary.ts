const words = (list: string) => new Set(list.split(' '));
const table = (entries: Record<string, number>) => new Map(Object.entries(entries));

const UNITS_AND_TEENS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

export const SPELLED_NUMBERS = new Map([
  ...UNITS_AND_TEENS.split(' ').map((word, at) => [word, at + 1] as const),
  ...TENS.split(' ').map((word, at) => [word, 10 * (at + 2)] as const),
]);

export const COUNTS = new Map([...SPELLED_NUMBERS, ...table({ couple: 2, dozen: 12 })]);

export const FRACTIONS = table({ half: 1 / 2, third: 1 / 3, thirds: 1 / 3, quarter: 1 / 4, quarters: 1 / 4 });

/** Words that change the amount in the photo by a factor. */
export const FACTORS = table({ double: 2, twice: 2, triple: 3, extra: 1.5 });
export const SIZES = table({ small: 0.7, little: 0.7, large: 1.4, big: 1.4 });

const OUNCE = 28.3495;
const POUND = 16 * OUNCE;

/** Grams in each unit, under its singular. A millilitre counts as a gram. */
export const WEIGHTS = table({
  g: 1,
  gr: 1,
  gm: 1,
  gram: 1,
  gramme: 1,
  kg: 1000,
  kilo: 1000,
  kilogram: 1000,
  oz: OUNCE,
  ounce: OUNCE,
  lb: POUND,
  pound: POUND,
  floz: 29.57,
  ml: 1,
  cl: 10,
  dl: 100,
  l: 1000,
  litre: 1000,
  liter: 1000,
});

/** Grams in a household measure, for a food that has no portion of that name. */
export const MEASURES = table({
  tsp: 5,
  tbsp: 15,
  handful: 30,
  cup: 240,
  glass: 250,
  can: 355,
  pint: 473,
  bottle: 500,
});

export const SAME_UNITS = new Map([
  ['teaspoon', 'tsp'],
  ['tablespoon', 'tbsp'],
]);

export const PIECES = words('slice piece scoop bowl strip fillet wedge');
export const HELPINGS = words('portion serving helping plate x times');
/** A portion with one of these words is not one whole piece of its food. */
export const NOT_WHOLE = words('bunch bag half');
export const DRY = words('dry dried raw uncooked');
export const MORE = words('more another extra');
export const MEALS = words('breakfast brunch lunch dinner supper snack homemade leftovers');
export const PREPOSITIONS = words('for on at from in to as instead too');
export const NEGATIONS = words('no not without minus skip skipped hold except didnt left');
/** After these, an amount is what was not eaten. */
export const LEAVINGS = words('left minus didnt less fewer');
export const JOINS = words('and or nor & with but plus + also , ; . ! ? ( ) \n');
/** Joins across which "no" still holds: "without rice or beans". */
export const LIST_JOINS = words('and or nor &');
/** Joins that bring in food from outside the photo. */
export const ADDING_JOINS = words('plus + also');
/** Words that may stand beside an amount and leave it an amount of the whole meal. */
export const PADDING = words(
  'i we ate eat eaten had have only just about around roughly approx a an the of it this that my was is its ' +
    'meal dish total in all size sized finished weighed weighs each less fewer more another maybe',
);
