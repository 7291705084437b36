import fc from 'fast-check';
import { diskCatalogue } from '../../../node/diskCatalogue';
import { formatAmount, parseAmount, unitsOf, usualAmount } from '..';

const catalogue = diskCatalogue();
const food = (id) => catalogue.byId(`plain:${id}`);

test.each([
  ['1.5 cups', 'white-rice', 237],
  ['1,5 cup', 'white-rice', 237],
  ['1 1/2 cups', 'white-rice', 237],
  ['half a cup', 'white-rice', 79],
  ['150', 'white-rice', 150],
  ['5 oz', 'white-rice', 142],
  ['3 slices', 'toast', 75],
  ['2 large eggs', 'boiled-egg', 100],
  ['2 tablespoons', 'olive-oil', 28],
  ['330ml', 'cola', 330],
  ['a can', 'cola', 370],
])('"%s" of %s weighs %d g', (text, id, grams) => {
  expect(Math.round(parseAmount(text, food(id)).grams)).toBe(grams);
});

test.each(['', 'lots', '-5', '2 zorblax', '1/0', '1.2.3', '500 kcal'])('"%s" is no amount', (text) => {
  expect(parseAmount(text, food('white-rice'))).toBeNull();
});

test('without a food, only weights can be told', () => {
  expect(['2 oz', '2 slices'].map((text) => parseAmount(text, null)?.unit.name)).toEqual(['oz', undefined]);
});

test('a bare number is in the unit that the field shows', () => {
  expect(parseAmount('½', food('toast'), { name: 'slice', grams: 25 }).grams).toBe(12.5);
});

test("a food's own units come first, and volumes only where its density is known", () => {
  const names = (id) => unitsOf(food(id)).map(({ name }) => name);
  expect(names('caesar-salad')).toEqual(['bowl', 'g', 'oz']);
  expect(names('oat-milk')).toEqual(expect.arrayContaining(['glass', 'cup', 'tbsp', 'ml', 'g']));
  expect(formatAmount(usualAmount(food('bacon')))).toBe('3 slices');
});

test('any amount in any unit of any plain food reads back as it is shown', () => {
  const count = fc.integer({ min: 1, max: 400 }).map((quarters) => quarters / 4);
  fc.assert(
    fc.property(fc.constantFrom(...catalogue.plainFoods()), fc.nat(), count, (any, at, times) => {
      const units = unitsOf(any);
      const unit = units[at % units.length];
      expect(parseAmount(formatAmount({ count: times, unit }), any)).toEqual({
        count: times,
        unit,
        grams: times * unit.grams,
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('no unit of a plain food has a name that cannot be read', () => {
  const unread = catalogue.plainFoods().flatMap((any) =>
    unitsOf(any)
      .map((unit) => formatAmount({ count: 2, unit }))
      .filter((text) => !parseAmount(text, any)),
  );
  expect(unread).toEqual([]);
});
