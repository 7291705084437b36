import { diskCatalogue } from '../../node/diskCatalogue';
import { foodOf, ownItemsOf, type OwnFood } from './ownFood';
import { labelFormSchema, recipeFormSchema } from './ownFoodForms';
import { readTypedLine } from './typedLine';

const figures = { kcal: 400, protein: 20, carbs: 40, fat: 16 };
const kept = (name: string) => ({ id: `own:${name}`, name, updatedAt: 0 });
const items = [
  { name: 'Lentils', grams: 300, kcal: 1000, protein: 70, carbs: 180, fat: 4 },
  { name: 'Oil', grams: 20, kcal: 200, protein: 0, carbs: 0, fat: 20 },
];
const SKYR: OwnFood = { ...kept('Zorbo'), kind: 'food', per: '100g', figures, servingGrams: 50 };
const BAR: OwnFood = { ...kept('Quixbar'), kind: 'food', per: 'serving', figures, servingGrams: null };
const DAL: OwnFood = { ...kept('Nani dal'), kind: 'recipe', items, servings: 4, cookedGrams: 1200 };
const USUAL: OwnFood = { ...kept('Deskfuel'), kind: 'meal', items };

test.each([
  [SKYR, 50, 200],
  [{ ...SKYR, servingGrams: null }, 100, 400],
  [BAR, 0, 400],
  [DAL, 300, 300],
  [{ ...DAL, servings: null }, 100, 100],
  [{ ...DAL, cookedGrams: null }, 0, 300],
])('the usual amount of %j', (own, grams, kcal) => {
  expect(ownItemsOf(own)).toMatchObject([{ foodId: own.id, grams, kcal }]);
});

describe('in a typed line', () => {
  const own = [SKYR, BAR, DAL, USUAL];
  const catalogue = diskCatalogue().withUser({ ownFoods: own.map(foodOf), timesEaten: new Map() });
  const read = (text: string) => readTypedLine(catalogue, own, text);

  test('own foods take weights and counts, and a favourite comes apart', () => {
    expect(read('150 g nani dal, 2 quixbar, zorbo and deskfuel').items).toMatchObject([
      { grams: 150, kcal: 150 },
      { grams: 0, kcal: 800, measure: { count: 2, unit: 'serving' } },
      { grams: 50, kcal: 200 },
      ...items,
    ]);
  });

  test('a weight of a food that has none is not guessed', () => {
    expect(read('30 g quixbar')).toMatchObject({ items: [], unplaced: [expect.stringContaining('quixbar')] });
  });

  test('tells an amount from a name alone', () => {
    expect(['banana', '3 bananas'].map((text) => read(text).hasAmount)).toEqual([false, true]);
  });
});

describe('the forms', () => {
  const label = {
    name: 'Oats',
    per: '100g',
    servingWeight: '',
    energyUnit: 'kJ',
    kcal: '1569',
    protein: '13,5',
    carbs: '60',
    fat: '',
  };
  const problems = (schema, form) => schema.safeParse(form).error?.issues.map(({ path }) => path[0]);

  test('read a label in kJ, with a comma and a blank', () => {
    expect(labelFormSchema('imperial', []).parse({ ...label, servingWeight: '2' })).toMatchObject({
      servingGrams: 56.7,
      figures: { kcal: 375, protein: 13.5, carbs: 60, fat: 0 },
    });
  });

  test('refuse kJ taken for kcal, a taken name, and a recipe of no size', () => {
    expect(problems(labelFormSchema('metric', []), { ...label, energyUnit: 'kcal' })).toEqual(['kcal']);
    expect(problems(labelFormSchema('metric', ['oats ']), label)).toEqual(['name']);
    expect(
      problems(recipeFormSchema('metric', [], true), { name: 'Dal', servings: '', cookedWeight: '' }),
    ).toEqual(['servings']);
  });
});
