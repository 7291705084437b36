import fc from 'fast-check';
import { foodItemSchema } from '../model';
import { diskCatalogue } from '../../node/diskCatalogue';
import { itemOf, withoutState } from '.';

const FOODS = diskCatalogue().plainFoods();

const named = (name) => FOODS.find((food) => food.name === name);

test('scales and rounds as shown', () => {
  const food = { ...named('Apple'), per100g: { kcal: 61, protein: 0.17, carbs: 14.8, fat: 0.15 } };
  expect(itemOf(food, 149.6)).toEqual({
    foodId: 'plain:apple',
    name: 'Apple',
    grams: 150,
    kcal: 92,
    protein: 0.3,
    carbs: 22.2,
    fat: 0.2,
  });
});

test('cuts the weight, and not one figure alone, at a limit', () => {
  expect(itemOf(named('Olive oil'), 1000)).toMatchObject({ grams: 333, kcal: 2997, fat: 333 });
  expect(itemOf(named('Water'), 5000)).toMatchObject({ grams: 2000, kcal: 0 });
});

test('any amount of any food is a valid item whose energy agrees with its weight', () => {
  const amounts = fc.oneof(fc.double(), fc.double({ min: 0, max: 2500 }));
  fc.assert(
    fc.property(fc.constantFrom(...FOODS), amounts, (food, grams) => {
      const item = foodItemSchema.parse(itemOf(food, grams));
      expect(Math.abs(item.kcal - (food.per100g.kcal * item.grams) / 100)).toBeLessThan(0.51);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("an item's name says that rice is cooked, and a meal's name need not", () => {
  const { name } = itemOf(named('White rice'), 100);
  expect([name, withoutState(name)]).toEqual(['White rice (cooked)', 'White rice']);
});
