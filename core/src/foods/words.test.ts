import { stemsOf } from '.';

test('case, accents, fillers and number make no difference', () => {
  expect(stemsOf('Crêpes with Berries, Tomatoes and Peaches')).toEqual(stemsOf('crepe berry tomato peach'));
});

test('different foods stay different', () => {
  expect(new Set(stemsOf('pea pear pie pate pat bass rice')).size).toBe(7);
});
