import { foodItemSchema } from '../model';
import { FOODS, itemOf } from '.';

const namesWhere = (isWrong) => FOODS.filter(isWrong).map((food) => food.name);

test('holds at least 600 foods', () => {
  expect(FOODS.length).toBeGreaterThanOrEqual(600);
});

test('no name or alias is used twice', () => {
  const labels = FOODS.flatMap((food) => [food.name, ...food.aliases]).map((label) => label.toLowerCase());
  expect(labels.filter((label, i) => labels.indexOf(label) !== i)).toEqual([]);
});

test("a food's portions have different labels", () => {
  expect(
    namesWhere(({ portions }) => new Set(portions.map(({ label }) => label)).size < portions.length),
  ).toEqual([]);
});

test('every portion makes a valid item of its full weight', () => {
  const fits = (food, grams) => {
    const item = itemOf(food, grams);
    return grams > 0 && item.grams === grams && foodItemSchema.safeParse(item).success;
  };
  expect(namesWhere((food) => !food.portions.every(({ grams }) => fits(food, grams)))).toEqual([]);
});

test('a usual main is a plausible meal', () => {
  const isImplausible = (food) => {
    const { kcal } = itemOf(food, food.portions[0].grams);
    return food.group === 'main' && (kcal < 130 || kcal > 1100);
  };
  expect(namesWhere(isImplausible)).toEqual([]);
});
