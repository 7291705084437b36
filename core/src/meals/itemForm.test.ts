import fc from 'fast-check';
import { NUTRIENTS, foodItemSchema, type Units } from '../model';
import {
  figuresOf,
  itemFormOf,
  scaled,
  swapped,
  withAmount,
  withDensities,
  withFigure,
  type ItemForm,
} from './itemForm';
import { mealOf } from './meal';
import { mealFormSchema } from './mealForm';
import { steppedAmount } from './weight';

const TROUT = { name: 'Trout', grams: 100, kcal: 150, protein: 20, carbs: 0, fat: 7 };
const SALMON = { name: 'Salmon', grams: 150, kcal: 311, protein: 33.1, carbs: 0, fat: 18.5 };
const salmon = (units: Units = 'metric') => itemFormOf({ ...SALMON, alternatives: [TROUT] }, units);

const submit = (items: ItemForm[], units: Units = 'metric') =>
  mealFormSchema(units, 0).safeParse({
    name: '',
    note: '',
    mealType: 'lunch',
    time: { takenAt: 0, date: '1970-01-01', minute: 0 },
    items,
    isForHealth: false,
  });
const stored = (item: ItemForm, units?: Units) => submit([item], units).data?.items[0];
const typing = (item: ItemForm, ...texts: string[]) =>
  texts.reduce((form, text) => withAmount(form, text, 'metric'), item);

test('grams rescale every figure, and what was typed on the way leaves no trace', () => {
  expect(stored(typing(salmon(), '', '0', '3', '30', '300'))).toEqual({
    name: 'Salmon',
    grams: 300,
    kcal: 622,
    protein: 66.2,
    carbs: 0,
    fat: 37,
  });
});

test('a figure typed by hand is stored as typed, and sets the density', () => {
  const item = withFigure(salmon(), 'fat', '13,37');
  expect(stored(item)?.fat).toBe(13.37);
  expect(stored(typing(item, '300'))).toMatchObject({ fat: 26.7, kcal: 622 });
});

test('figures typed before any weight belong to the first weight that is typed', () => {
  const blank = itemFormOf({ ...SALMON, grams: 0, kcal: 0 }, 'metric');
  const weighed = typing(withDensities(withFigure(blank, 'kcal', '200')), '1', '15', '150');
  expect(weighed.kcal).toBe('200');
  expect(typing(withDensities(weighed), '75').kcal).toBe('100');
});

test('an item without a weight can still be halved', () => {
  expect(scaled(itemFormOf({ ...TROUT, grams: 0 }, 'metric'), 0.5, 'metric').kcal).toBe('75');
});

test('halving and doubling comes back to the start', () => {
  expect(stored(scaled(scaled(salmon(), 0.5, 'metric'), 2, 'metric'))).toEqual(SALMON);
});

test('an alternative follows the corrected portion, and swaps back', () => {
  expect(stored(swapped(salmon(), 0))).toEqual(TROUT);
  expect(stored(swapped(scaled(salmon(), 2, 'metric'), 0))).toMatchObject({ grams: 200, kcal: 300 });
  expect(stored(swapped(typing(salmon(), '50'), 0))).toMatchObject({ grams: 50, kcal: 75 });
  expect(swapped(swapped(salmon(), 0), 0)).toEqual(salmon());
});

test('imperial shows ounces, stores grams, and leaves an untouched weight as it was', () => {
  expect(salmon('imperial').amount).toBe('5.29');
  expect(stored(salmon('imperial'), 'imperial')).toEqual(SALMON);
  expect(stored(withAmount(salmon('imperial'), '4', 'imperial'), 'imperial')?.grams).toBe(113.4);
  expect(stored(itemFormOf({ ...SALMON, grams: 2000 }, 'imperial'), 'imperial')?.grams).toBe(2000);
});

test('a limit that scaling passes is reported on its field', () => {
  const issues = submit([scaled(typing(salmon(), '1100'), 2, 'metric')]).error?.issues;
  expect(issues?.map(({ path, message }) => [path.at(-1), message])).toEqual([
    ['amount', 'At most 2000 g'],
    ['kcal', 'At most 3000 kcal'],
  ]);
});

test('steps land on round amounts and stop at the limits', () => {
  expect([0, 47, 50, 153, 200, 2000].map((grams) => steppedAmount(grams, 1, 'metric'))).toEqual([
    5, 50, 60, 160, 225, 2000,
  ]);
  expect([0, 47, 50, 153, 225].map((grams) => steppedAmount(grams, -1, 'metric'))).toEqual([
    0, 45, 45, 150, 200,
  ]);
});

test('after any edits, a form that is accepted stores what it shows, within the limits, and totals are the sum', () => {
  const text = fc.oneof(
    fc.nat(60_000).map((n) => String(n / 100)),
    fc.constantFrom('', '-1', '99999', '0', '1,5'),
  );
  const edit = fc.oneof(
    text.map((typed) => (item: ItemForm, units: Units) => withAmount(withDensities(item), typed, units)),
    fc.tuple(fc.constantFrom(...NUTRIENTS), text).map(
      ([key, typed]) =>
        (item: ItemForm) =>
          withFigure(item, key, typed),
    ),
    fc.constantFrom(0.5, 2).map((factor) => (item: ItemForm, units: Units) => scaled(item, factor, units)),
    fc.constant((item: ItemForm) => swapped(item, 0)),
  );
  const editsOfItems = fc.array(fc.array(edit, { maxLength: 5 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom<Units>('metric', 'imperial'), editsOfItems, (units, edits) => {
      const forms = edits.map((steps) => steps.reduce((item, step) => step(item, units), salmon(units)));
      const values = submit(forms, units).data;
      if (!values) return fc.pre(false);
      const meal = mealOf({ id: 'a', photoUri: null, origin: 'manual', aiConfidence: null }, values, 0);
      expect(meal.items.map((item) => foodItemSchema.parse(item))).toMatchObject(forms.map(figuresOf));
      expect(meal.fat).toBe(meal.items.reduce((total, item) => total + Math.round(item.fat * 100), 0) / 100);
    }),
    { seed: 3, numRuns: 300 },
  );
});
