import fc from 'fast-check';
import { NUTRIENTS, foodItemSchema, type Units } from '../model';
import { figuresOf } from './figures';
import {
  scaled,
  stepped,
  swapped,
  withAmount,
  withDensity,
  withEnergyUnit,
  withFigure,
  withName,
  withNewEstimate,
  withUnit,
} from './itemEdits';
import {
  blankItem,
  canBeSaved,
  foodItemOf,
  itemFormOf,
  itemFormsOf,
  savingErrors,
  typingErrors,
  type ItemForm,
} from './itemForm';
import { mealOf } from './meal';
import { WEIGHT_UNITS, steppedCount } from './weight';

const TROUT = { name: 'Trout', grams: 100, kcal: 150, protein: 20, carbs: 0, fat: 7 };
const SALMON = { name: 'Salmon', grams: 150, kcal: 311, protein: 33.1, carbs: 0, fat: 18.5 };
const TOAST = {
  name: 'Toast',
  grams: 56,
  kcal: 160,
  protein: 6,
  carbs: 30,
  fat: 2,
  measure: { count: 2, unit: 'slice' },
};
const CUP = { name: 'cup', grams: 136 };

const formOf = (item, units: Units = 'metric') => itemFormOf(item, units, 'key');
const salmon = (units?: Units) => formOf({ ...SALMON, alternatives: [TROUT] }, units);
const byHand = () => formOf(blankItem('Pie'));
const stored = (item: ItemForm) => (canBeSaved(item) ? foodItemOf(item) : savingErrors(item));
const typing = (item: ItemForm, ...texts: string[]) => texts.reduce(withAmount, item);
const stepping = (item: ItemForm, times: number): ItemForm =>
  times ? stepping(stepped(item, 1), times - 1) : item;

test('grams rescale every figure, and what was typed on the way leaves no trace', () => {
  expect(stored(typing(salmon(), '', '0', '3', '30', '300'))).toEqual({
    ...SALMON,
    grams: 300,
    kcal: 622,
    protein: 66.2,
    fat: 37,
  });
});

test('a figure typed by hand is stored as typed, and sets the density', () => {
  const item = withFigure(salmon(), 'fat', '13,37');
  expect(stored(item).fat).toBe(13.37);
  expect(stored(typing(item, '300'))).toMatchObject({ fat: 26.7, kcal: 622 });
});

describe('figures typed before their weight', () => {
  const pie = withFigure(byHand(), 'kcal', '200');

  test('belong to the weight that is typed, once it is finished', () => {
    const weighed = typing(pie, '1', '15', '150');
    expect(stored(weighed)).toMatchObject({ grams: 150, kcal: 200 });
    expect(typing(withDensity(weighed), '75').kcal).toBe('100');
  });

  test('stay as they are while the weight is stepped up from nothing', () => {
    expect(stored(stepping(pie, 10))).toMatchObject({ grams: 50, kcal: 200 });
  });

  test('wait for a weight that they fit', () => {
    const early = withDensity(withFigure(stepping(byHand(), 1), 'kcal', '200'));
    expect(stored(stepping(early, 9))).toMatchObject({ grams: 50, kcal: 200 });
  });

  test('can be saved and halved without one', () => {
    expect(stored(scaled(pie, 0.5))).toMatchObject({ grams: 0, kcal: 100 });
  });

  test('make no error before anything is typed', () => {
    expect(Object.values(typingErrors(formOf(blankItem('')))).filter(Boolean)).toEqual([]);
  });
});

test('figures that no food of the weight can have are refused, and a mended weight keeps them', () => {
  const item = withFigure(typing(byHand(), '10'), 'protein', '400');
  expect(stored(item).amount).toMatch(/weigh more than the food/);
  expect(stored(withFigure(typing(byHand(), '10'), 'kcal', '400')).amount).toMatch(/so many calories/);
  expect(stored(typing(item, '1000'))).toMatchObject({ grams: 1000, protein: 400 });
  expect(canBeSaved(formOf({ name: 'Sugar', grams: 100, kcal: 394, protein: 0, carbs: 105, fat: 0 }))).toBe(
    true,
  );
});

test('a food cannot be saved at 0 g, where it would lose its figures', () => {
  expect(stored(typing(salmon(), '0')).amount).toMatch(/above 0/);
});

test('halving and doubling comes back to the start', () => {
  expect(stored(scaled(scaled(salmon(), 0.5), 2))).toEqual(SALMON);
});

test('an alternative follows the corrected portion, and swaps back', () => {
  expect(stored(swapped(salmon(), 0))).toEqual(TROUT);
  expect(stored(swapped(scaled(salmon(), 2), 0))).toMatchObject({ grams: 200, kcal: 300 });
  expect(stored(swapped(typing(salmon(), '50'), 0))).toMatchObject({ grams: 50, kcal: 75 });
  expect(swapped(swapped(salmon(), 0), 0)).toEqual(salmon());
});

test('imperial shows ounces, stores grams, and leaves an untouched weight as it was', () => {
  expect(salmon('imperial').amount).toBe('5.29');
  expect(stored(salmon('imperial'))).toEqual(SALMON);
  expect(stored(typing(salmon('imperial'), '4')).grams).toBe(113.4);
  expect(stored(formOf({ ...SALMON, grams: 2000 }, 'imperial')).grams).toBe(2000);
});

test('an amount is edited in its own unit, and another unit keeps the weight', () => {
  expect(stored(stepped(formOf(TOAST), 1))).toMatchObject({
    grams: 84,
    kcal: 240,
    measure: { count: 3, unit: 'slice' },
  });
  expect(stored(withUnit(formOf(TOAST), WEIGHT_UNITS.metric))).toEqual({ ...TOAST, measure: undefined });
  expect(stored(withUnit(salmon(), CUP))).toMatchObject(SALMON);
  const cups = stored(typing(withUnit(salmon(), CUP), '1,5'));
  expect(cups).toMatchObject({ grams: 204, kcal: 423, measure: { count: 1.5, unit: 'cup' } });
  expect(formOf(cups)).toMatchObject({ amount: '1.5', unit: CUP });
});

test('a serving without a weight is counted', () => {
  const bar = formOf({ ...TROUT, grams: 0, measure: { count: 1, unit: 'serving' } });
  expect(stored(typing(bar, '2'))).toMatchObject({
    grams: 0,
    kcal: 300,
    measure: { count: 2, unit: 'serving' },
  });
});

test('energy typed in kJ is stored in kcal', () => {
  const item = withEnergyUnit(salmon(), 'kJ');
  expect([item.kcal, stored(item).kcal]).toEqual(['1301', 311]);
  expect(stored(typing(withFigure(item, 'kcal', '1046'), '300')).kcal).toBe(500);
});

test('a renamed food is no longer the table’s', () => {
  expect(stored(withName(formOf({ ...SALMON, foodId: 'plain:salmon' }), 'Tuna')).foodId).toBeUndefined();
});

test('a limit that scaling passes is reported on its field', () => {
  expect(stored(scaled(typing(salmon(), '1100'), 2))).toMatchObject({
    amount: 'At most 2000 g',
    kcal: 'At most 3000 kcal',
  });
});

test('steps land on round amounts and stop at the limits', () => {
  const steps = (counts, direction, unit = WEIGHT_UNITS.metric) =>
    counts.map((count) => steppedCount(count, direction, unit));
  expect(steps([0, 47, 50, 153, 200, 2000], 1)).toEqual([5, 50, 60, 160, 225, 2000]);
  expect(steps([0, 47, 50, 153, 225], -1)).toEqual([0, 45, 45, 150, 200]);
  expect(steps([0.5, 1, 2.4], 1, { name: 'egg', grams: 50 })).toEqual([1, 2, 3]);
});

test('a new estimate keeps what the user swapped, added and removed', () => {
  const estimate = (factor: number) =>
    itemFormsOf([{ ...SALMON, alternatives: [TROUT] }, TOAST], 'metric').map((item) => scaled(item, factor));
  const items = [swapped(estimate(1)[0], 0), formOf({ ...TOAST, name: 'Roll' })];
  const shown = (weighed?: string[]) =>
    withNewEstimate(items, estimate(1), estimate(0.5), weighed).map(({ name, size }) => `${name} ${size}`);
  expect(shown()).toEqual(['Trout 50', 'Roll 56']);
  expect(shown(['Salmon 0'])).toEqual(['Trout 75', 'Roll 56']);
});

test('after any edits, a form that is accepted stores what it shows, within the limits, and totals are the sum', () => {
  const text = fc.oneof(
    fc.nat(6000).map((n) => String(n / 100)),
    fc.constantFrom('', '-1', '99999', '0', '1,5', '400'),
  );
  const edit = fc.oneof(
    text.map((typed) => (item) => withAmount(item, typed)),
    fc.tuple(fc.constantFrom(...NUTRIENTS), text).map(
      ([key, typed]) =>
        (item) =>
          withFigure(item, key, typed),
    ),
    fc.constantFrom(0.5, 2).map((factor) => (item) => scaled(item, factor)),
    fc.constantFrom(
      withDensity,
      (item) => swapped(item, 0),
      (item) => stepped(item, -1),
      (item) => withUnit(item, CUP),
      (item) => withEnergyUnit(item, 'kJ'),
    ),
  );
  const editsOfItems = fc.array(fc.array(edit, { maxLength: 5 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom<Units>('metric', 'imperial'), editsOfItems, (units, edits) => {
      const forms = edits.map((steps) => steps.reduce((item, step) => step(item), salmon(units)));
      fc.pre(forms.every(canBeSaved));
      const time = { takenAt: 0, date: '1970-01-01', minute: 0 };
      const meal = mealOf(
        { id: 'a', photoUri: null, origin: 'manual', aiConfidence: null },
        { name: '', note: '', mealType: 'lunch', time, items: forms.map(foodItemOf), isForHealth: false },
        0,
      );
      expect(meal.items.map((item) => foodItemSchema.parse(item))).toMatchObject(forms.map(figuresOf));
      expect(meal.fat).toBe(meal.items.reduce((total, item) => total + Math.round(item.fat * 100), 0) / 100);
      expect(meal.items.map((item) => foodItemOf(formOf(item, units)))).toEqual(meal.items);
    }),
    { seed: 3, numRuns: 300 },
  );
});
