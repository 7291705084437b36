import type { FoodItem } from '../../model';
import { roundTo } from '../../numbers';
import type { Food, FoodGroup, Portion } from '../food.types';
import { wordsOf } from '../words/words';
import { GRAMS_PER_OUNCE, MEASURES, SIZES, VOLUMES, WEIGHTS, isUnit } from './vocabulary';

export interface Unit {
  /** In the singular. */
  name: string;
  grams: number;
}

export interface Amount {
  count: number;
  unit: Unit;
  grams: number;
}

/** One of what a portion counts. */
export interface PortionUnit extends Unit {
  /** How many make the portion. */
  count: number;
  /** Its words, but for those in brackets. */
  terms: string[];
  /** The first of them that is a unit: "slice" in "thick slice". */
  measure: string | undefined;
}

export const GRAM: Unit = { name: 'g', grams: 1 };
const OUNCE: Unit = { name: 'oz', grams: GRAMS_PER_OUNCE };

export const amountIn = (unit: Unit, count: number): Amount => ({ count, unit, grams: count * unit.grams });

/** Changes the word that takes the plural: "slice" in "thin slice, toasted". */
const inflect = (name: string, change: (word: string) => string) =>
  name.replace(/[a-z]+(?=$|,| \(| with| of )/i, change);

const singular = (word: string) =>
  word
    .replace(/(rr|fr|tt|tr)ies$/, '$1y')
    .replace(/(hal|lea|loa)ves$/, '$1f')
    .replace(/(ch|sh|ss|x|to)es$/, '$1')
    .replace(/([^su])s$/, '$1');

function plural(word: string): string {
  const isFixed = /^(oz|tbsp|tsp|whole|shrimp|gyoza|pierogi)$|[^s]s$|ed$/.test(word) || SIZES.has(word);
  if (isFixed || WEIGHTS.has(word) || VOLUMES.has(word)) return word;
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  if (/(hal|lea|loa)f$/.test(word)) return `${word.slice(0, -1)}ves`;
  return /(ch|sh|ss|x|ato)$/.test(word) ? `${word}es` : `${word}s`;
}

export const unitNameFor = (unit: Unit, count: number): string =>
  count > 1 ? inflect(unit.name, plural) : unit.name;

export const formatAmount = ({ count, unit }: Pick<Amount, 'count' | 'unit'>): string =>
  `${roundTo(count, 2)} ${unitNameFor(unit, count)}`;

function unitOf({ label, grams }: Portion): PortionUnit {
  const counted = /^(\d*\.?\d+)(?:\/(\d+))? (.+)$/.exec(label);
  const count = (counted && Number(counted[1]) / Number(counted[2] ?? 1)) || 1;
  const said = counted?.[3] ?? label;
  const name = count > 1 ? inflect(said, singular) : said;
  const terms = wordsOf(name.replace(/\(.*/, '').replace(/\//g, ' ')).map(({ term }) => term);
  return { name, grams: grams / count, count, terms, measure: terms.find(isUnit) };
}

const portionUnits = new WeakMap<Food, PortionUnit[]>();

/** In the order of the food's portions. */
export function portionUnitsOf(food: Food): PortionUnit[] {
  const units = portionUnits.get(food) ?? food.portions.map(unitOf);
  portionUnits.set(food, units);
  return units;
}

export function usualAmount(food: Food): Amount {
  const unit = portionUnitsOf(food)[0] ?? unitOf(food.portions[0]);
  return amountIn({ name: unit.name, grams: unit.grams }, unit.count);
}

/** Drinks lie this close to water, and their labels count a millilitre as a gram. */
const LIKE_WATER = 0.06;

/** Grams in a millilitre, where a portion tells or the food is a liquid. */
export function knownDensityOf(food: Food): number | null {
  const densities = portionUnitsOf(food).flatMap(({ grams, measure = '', terms }) => {
    const millilitres =
      VOLUMES.get(measure)?.size ?? (measure === 'pint' ? undefined : MEASURES.get(measure));
    return millilitres && terms[0] === measure ? grams / millilitres : [];
  });
  const density = densities[0] ?? (food.group === 'drink' || food.group === 'soup' ? 1 : null);
  return density && Math.abs(density - 1) < LIKE_WATER ? 1 : density;
}

const USUAL_DENSITY: Partial<Record<FoodGroup, number>> = {
  protein: 0.6,
  fruit: 0.65,
  vegetable: 0.6,
  side: 0.7,
  bread: 0.25,
  breakfast: 0.5,
  salad: 0.5,
  snack: 0.5,
  dessert: 0.6,
};

export const densityOf = (food: Food): number => knownDensityOf(food) ?? USUAL_DENSITY[food.group] ?? 1;

const MAX_OWN_UNITS = 6;
const SPOONS = ['cup', 'tbsp', 'tsp'];

/** What a food can be measured in: its own portions first, and weights last. */
export function unitsOf(food: Food | null): Unit[] {
  if (!food) return [GRAM, OUNCE];
  const own = portionUnitsOf(food).filter(({ name }) => !WEIGHTS.has(name));
  const density = knownDensityOf(food);
  const spoons = SPOONS.map(
    (name) => own.find(({ terms }) => terms[0] === name)?.grams ?? (density ?? 0) * (MEASURES.get(name) ?? 0),
  ).map((grams, at) => ({ name: SPOONS[at] ?? '', grams }));
  const units = [
    ...own
      .filter(
        ({ terms, measure }, at) => at === 0 || (!SPOONS.includes(terms[0] ?? '') && measure !== 'cubicinch'),
      )
      .slice(0, MAX_OWN_UNITS),
    ...(density ? [...spoons, { name: 'ml', grams: density }] : []),
    GRAM,
    OUNCE,
  ];
  return units
    .filter(({ name }, at) => units.findIndex((other) => other.name === name) === at)
    .map(({ name, grams }) => ({ name, grams }));
}

/** What an item keeps of the way its amount was said. A weight needs nothing but the grams. */
export const measureOf = ({ count, unit }: Amount): Pick<FoodItem, 'measure'> =>
  WEIGHTS.has(unit.name) || count <= 0
    ? {}
    : { measure: { count: roundTo(count, 3) || count, unit: unit.name } };
