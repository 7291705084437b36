import { mealAnalysisSchema } from '@health-trends/core/contract';
import { FOODS } from '@health-trends/core/foods';
import { sum } from '@health-trends/core/numbers';
import fc from 'fast-check';
import { NOT_FOOD, toMealAnalysis } from './mealAnalysis';

const food = (name) => FOODS.find((known) => known.name === name);
const analyse = (...servings) => toMealAnalysis({ servings, confidence: 0.5, kcalSpread: 1 });

test('names a meal after its first items', () => {
  const servings = ['Salmon', 'White rice', 'Brussels sprouts', 'Lemon'].map((name) => ({
    food: food(name),
    grams: 100,
  }));
  expect(analyse(...servings).name).toBe('Salmon with white rice and Brussels sprouts');
});

test('merges repeats, and offers only alternatives that are not in the meal', () => {
  const apple = { food: food('Apple'), grams: 100, alternatives: [food('Pear'), food('Peach')] };
  const { items } = analyse(apple, { food: food('Pear'), grams: 50 }, apple);
  expect(items).toMatchObject([
    { name: 'Apple', grams: 200, alternatives: [{ name: 'Peach', grams: 200 }] },
    { name: 'Pear' },
  ]);
});

test('a weight from the user narrows the range', () => {
  const salmon = { food: food('Salmon'), grams: 200 };
  const [guessed, weighed] = [salmon, { ...salmon, isWeighed: true }].map(
    (serving) => analyse(serving).kcalRange,
  );
  expect(weighed.low).toBeGreaterThan(guessed.low);
  expect(weighed.high).toBeLessThan(guessed.high);
});

test('no servings is not food', () => {
  expect(analyse()).toEqual(NOT_FOOD);
});

test('every answer keeps the contract, with its total inside its range', () => {
  const anyFood = fc.constantFrom(...FOODS);
  const serving = fc.record({
    food: anyFood,
    grams: fc.double({ min: 0, max: 1e6, noNaN: true }),
    alternatives: fc.array(anyFood),
    isWeighed: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(serving, { minLength: 1 }), (servings) => {
      const { items, kcalRange } = mealAnalysisSchema.parse(analyse(...servings));
      const total = sum(items.map(({ kcal }) => kcal));
      expect(kcalRange.low).toBeLessThanOrEqual(total);
      expect(kcalRange.high).toBeGreaterThanOrEqual(total);
    }),
    { seed: 1 },
  );
});
