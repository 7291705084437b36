import { FOODS, type Food } from '@health-trends/core/foods';

const NAMES = [
  'Banana',
  'Oatmeal with milk',
  'Boiled egg',
  'Toast',
  'Latte',
  'Chicken breast',
  'White rice',
  'Garden salad',
];

/** What the search offers someone who has logged nothing yet. */
export const commonFoods = (): Food[] =>
  NAMES.flatMap((common) => FOODS.find(({ name }) => name === common) ?? []);
