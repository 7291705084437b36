import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { readFndds } from '../../../scripts/foods/fndds';
import { readGroup } from '../../../scripts/foods/source';
import { FOODS, matchFood } from '.';
import { ROWS } from './catalogue.generated';
import { FOOD_GROUPS } from './food.types';

const fndds = readFndds();

test("every food's figures are those of its FNDDS code", () => {
  for (const { name, code, per100g } of FOODS) {
    const { kcal, protein, carbs, fat } = fndds.food(code);
    expect({ name, ...per100g }).toEqual({ name, kcal, protein, carbs, fat });
  }
});

test.each(FOOD_GROUPS)('the generated %s group is up to date', (group) => {
  expect(ROWS[group]).toEqual(readGroup(group, fndds));
});

test('every Food-101 dish has a food', () => {
  const dishes = parse(readFileSync('../shared/data/meal-photos/dishes/labels.csv'), { columns: true });
  expect(dishes).toHaveLength(101);
  expect(dishes.map(({ dish }) => dish).filter((dish) => !matchFood(dish))).toEqual([]);
});
