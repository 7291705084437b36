import { mealAnalysisSchema } from '@health-trends/core/contract';
import { diskCatalogue } from '@health-trends/core/foods/disk';
import { sum } from '@health-trends/core/numbers';
import fc from 'fast-check';
import { NOT_FOOD, toMealAnalysis } from './mealAnalysis';

const FOODS = diskCatalogue().plainFoods();
const serving = (name, grams = 100, more = {}) => ({
  food: FOODS.find((food) => food.name === name),
  grams,
  ...more,
});
const analyse = (servings, note = '') => toMealAnalysis({ servings, confidence: 0.5, kcalSpread: 1, note });

test('names a meal after its first items, but not after those that are only presumed', () => {
  const servings = ['White rice', 'Brussels sprouts', 'Lemon'].map((name) => serving(name));
  expect(analyse([serving('Salmon'), serving('Olive oil', 5, { isPresumed: true }), ...servings]).name).toBe(
    'Salmon with white rice and Brussels sprouts',
  );
});

test('merges repeats, and offers only alternatives that are not in the meal', () => {
  const apple = serving('Apple', 100, { alternatives: [serving('Pear').food, serving('Peach').food] });
  expect(analyse([apple, serving('Pear'), apple]).items).toMatchObject([
    { name: 'Apple', foodId: 'plain:apple', grams: 200, alternatives: [{ name: 'Peach', grams: 200 }] },
    { name: 'Pear' },
  ]);
});

test('a note adds to the meal, its name and its range', () => {
  const [plain, noted] = ['', 'with a coke'].map((note) => analyse([serving('Hamburger', 200)], note));
  expect(noted.name).toBe('Hamburger with cola');
  expect(noted.kcalRange.low).toBeGreaterThan(plain.kcalRange.low);
});

test('a weight from the user narrows the range', () => {
  const [guessed, weighed] = ['', '200 g salmon'].map(
    (note) => analyse([serving('Salmon', 200)], note).kcalRange,
  );
  expect(weighed.low).toBeGreaterThan(guessed.low);
  expect(weighed.high).toBeLessThan(guessed.high);
});

test('no servings is not food', () => {
  expect(analyse([])).toEqual(NOT_FOOD);
});

test('every answer keeps the contract, with its total inside its range', () => {
  const food = fc.constantFrom(...FOODS);
  const servings = fc.array(
    fc.record({ food, grams: fc.double({ min: 0, max: 1e6, noNaN: true }), alternatives: fc.array(food) }),
    { minLength: 1 },
  );
  const notes = fc.oneof(fc.constantFrom('', 'half', '350 g', 'plus 2 eggs'), fc.constant(null));
  fc.assert(
    fc.property(servings, notes, (meal, note) => {
      const { items, kcalRange } = mealAnalysisSchema.parse(analyse(meal, note ?? `no ${meal[0].food.name}`));
      const total = sum(items.map(({ kcal }) => kcal));
      expect(kcalRange.low).toBeLessThanOrEqual(total);
      expect(kcalRange.high).toBeGreaterThanOrEqual(total);
    }),
    { seed: 1 },
  );
});
