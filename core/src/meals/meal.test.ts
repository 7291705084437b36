import { MAX_NAME_LENGTH, type MealType } from '../model';
import { logDays } from './logDays';
import { mealOf, recentMeals, repeatOf, type LoggedMeal } from './meal';
import { followedName, mealNameOf } from './mealName';
import { MACROS, energyShare } from './totals';

const named = (...names: string[]) => names;

const meal = (name: string, date: string, mealType: MealType = 'lunch', kcal = 100): LoggedMeal => ({
  ...mealOf(
    { id: `${name} ${date}`, photoUri: 'a.jpg', origin: 'photo', aiConfidence: 0.5 },
    {
      name,
      note: 'shared',
      mealType,
      time: { takenAt: 0, date, minute: 720 },
      items: [{ name, grams: 1, kcal, protein: 0.1, carbs: 0, fat: 0 }],
      isForHealth: true,
    },
    0,
  ),
  healthSync: 'saved',
  healthSampleIds: [],
  isHealthPending: false,
});

test('a meal without a name is named after its foods, within the limit', () => {
  expect(
    [named('A'), named('A', 'B'), named('A', 'B', 'C'), named('A', 'B', 'C', 'D')].map(mealNameOf),
  ).toEqual(['A', 'A and B', 'A, B and C', 'A, B and 2 more']);
  expect(mealNameOf(named('A', 'B'.repeat(MAX_NAME_LENGTH)))).toBe('A and 1 more');
  expect(mealNameOf(named('A'.repeat(MAX_NAME_LENGTH), 'B'))).toHaveLength(MAX_NAME_LENGTH);
});

test('a name changes only when a food that it speaks of has gone', () => {
  const meal = { name: 'Salmon with rice', foods: ['Salmon', 'White rice (cooked)', 'Peas'] };
  expect(followedName(meal, ['Salmon', 'Peas'])).toBe('Salmon and Peas');
  expect(followedName(meal, ['Trout', 'White rice (cooked)'])).toBe('Trout and White rice');
  expect(followedName(meal, ['Salmon', 'Brown rice'])).toBe('Salmon with rice');
  expect(followedName({ name: 'Egg and Toast', foods: ['Egg', 'Toast'] }, ['Egg', 'Toast', 'Tea'])).toBe(
    'Egg, Toast and Tea',
  );
});

test('a repeat goes to Health where it may, whatever the first did, and a late dinner is still dinner', () => {
  const local = { ...meal('Soup', '2026-05-01', 'dinner'), isForHealth: false };
  const time = { takenAt: 9, date: '2026-05-12', minute: 22 * 60 + 30 };
  expect(repeatOf(local, 'new', time, true)).toMatchObject({ isForHealth: true, mealType: 'dinner' });
});

test('a repeat is a new manual meal at the new time', () => {
  const time = { takenAt: 9, date: '2026-05-12', minute: 19 * 60 };
  expect(repeatOf(meal('Soup', '2026-05-01'), 'new', time, false)).toMatchObject({
    ...time,
    id: 'new',
    mealType: 'dinner',
    origin: 'manual',
    aiConfidence: null,
    note: '',
    totalKcal: 100,
    isForHealth: false,
  });
});

test('recents keep the latest of each name, and lead with this time of day', () => {
  const log = [
    meal('Soup', '2026-05-03', 'lunch', 300),
    meal('Oats', '2026-05-02', 'breakfast'),
    meal('soup', '2026-05-01'),
  ];
  expect(recentMeals(log, 8 * 60).map(({ id }) => id)).toEqual(['Oats 2026-05-02', 'Soup 2026-05-03']);
});

test('a day’s total is its meals plus the food of other apps that are on, as shown', () => {
  const food = { app: 'One', kcal: 49.6, protein: 0.14, carbs: null, fat: 0, isMuted: false };
  const foodByApp = [food, { ...food, app: 'Two', isMuted: true }];
  const elsewhere = ['2026-05-02', '2026-05-01'].map((date) => ({ date, foodByApp }));
  const days = logDays([meal('A', '2026-05-01'), meal('B', '2026-05-01')], elsewhere);
  expect(days.map(({ date, totals }) => [date, totals.kcal, totals.protein])).toEqual([
    ['2026-05-02', 50, 0.1],
    ['2026-05-01', 250, 0.3],
  ]);
});

test.each([
  ['a glass of wine', { kcal: 125, protein: 0, carbs: 4, fat: 0 }, [0, 13, 0]],
  ['a day with calories typed alone', { kcal: 2923, protein: 40.2, carbs: 69.8, fat: 35.9 }, [6, 10, 11]],
  ['macros that outweigh the calories', { kcal: 10, protein: 5, carbs: 5, fat: 0 }, [50, 50, 0]],
  ['nothing', { kcal: 0, protein: 0, carbs: 0, fat: 0 }, [0, 0, 0]],
])('the macros’ shares of the calories of %s', (_what, nutrition, percents) => {
  expect(MACROS.map((macro) => Math.round(100 * energyShare(nutrition, macro)))).toEqual(percents);
});
