import type { Food } from './old';
import { unitOf, type Amount, type Quantity } from './amount';
import { MEASURES, NOT_WHOLE, PIECES } from './vocabulary';

/** "2 salads" are two servings, but "12 fries" are not twelve. */
const MAX_COUNTED_SERVINGS = 2;
/** Of what the photo shows, the share that stays where the note says that more than all of it was left. */
const LEAST_EATEN = 0.1;

/** Dry grains, pasta and lentils all hold about this much, and cooking adds only water. */
const DRY_KCAL_PER_100G = 360;
const DRY_STAPLES = [
  { name: /^oatmeal$/i, cupGrams: 80 },
  { name: /^(whole wheat )?pasta$|^(rice |glass |soba )?noodles$/i, cupGrams: 100 },
  {
    name: /^(white|brown|wild|sticky) rice$|^(quinoa|couscous|bulgur|barley|polenta|lentils)$/i,
    cupGrams: 185,
  },
];

/** The weight of one egg, slice or cup of a food, or undefined where the catalogue cannot tell. */
function gramsEach(food: Food, unit: string | null, count: number): number | undefined {
  const portions = food.portions.map(({ label, grams }) => {
    const [number = '', ...rest] = label.split(/,? /);
    const [top = 1, bottom = 1] = number.replace('½', '1/2').split('/').map(Number);
    const part = rest.find((word) => NOT_WHOLE.has(word));
    return { each: grams / (top / bottom || 1), unit: rest.map(unitOf).find(Boolean) ?? part };
  });
  const named = portions.find((portion) => portion.unit === unit);
  // "2 toasts" are two slices, but "half a pizza" is not half a slice.
  const isPiece = (name = '') => count >= 1 && PIECES.has(name) && name !== 'bowl';
  const whole = portions.find((portion) => !portion.unit);
  const piece = portions.find((portion) => isPiece(portion.unit));
  const single = unit ? (piece ?? whole) : (whole ?? piece);
  const countsServings = count <= MAX_COUNTED_SERVINGS || unit === 'bowl' || food.group === 'drink';
  const serving = countsServings ? food.portions[0].grams : undefined;
  return named?.each ?? MEASURES.get(unit ?? '') ?? single?.each ?? serving;
}

function servedGrams(quantity: Quantity, food: Food): number | undefined {
  const staple = quantity.isDry && DRY_STAPLES.find(({ name }) => name.test(food.name));
  const swelling = DRY_KCAL_PER_100G / food.per100g.kcal;
  if (quantity.kind === 'weight') return quantity.grams * (staple ? swelling : 1);
  const { unit, count } = quantity;
  const each = staple && unit === 'cup' ? staple.cupGrams * swelling : gramsEach(food, unit, count);
  return each && count * each;
}

/** What was eaten of a food, as served. */
export function gramsFor(amount: Amount, food: Food, seenGrams: number): number {
  if (amount.kind === 'factor') return seenGrams * amount.factor;
  const grams = servedGrams(amount, food);
  if (grams === undefined) return seenGrams;
  return amount.isLeft ? Math.max(seenGrams - grams, seenGrams * LEAST_EATEN) : grams;
}
