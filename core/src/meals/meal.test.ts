import { MAX_NAME_LENGTH, type MealType } from '../model';
import { logDays } from './logDays';
import { mealOf, recentFoods, recentMeals, repeatOf, type LoggedMeal } from './meal';
import { mealNameOf, namesMissingFood } from './mealName';
import { MACROS, energyShare } from './totals';

const named = (...names: string[]) => names.map((name) => ({ name }));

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

test('a name is stale only when a food that it speaks of has gone', () => {
  expect(namesMissingFood('Rice with salmon', named('Salmon', 'Peas'), named('Trout', 'Peas'))).toBe(true);
  expect(namesMissingFood('Rice with salmon', named('Salmon', 'Peas'), named('Salmon'))).toBe(false);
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
  expect(recentFoods(log).map(({ kcal }) => kcal)).toEqual([300, 100]);
});

test('a day’s total is its meals plus other apps’ food as shown', () => {
  const elsewhere = ['2026-05-02', '2026-05-01'].map((date) => ({
    date,
    kcal: 49.6,
    protein: 0.14,
    carbs: 0,
    fat: 0,
  }));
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
